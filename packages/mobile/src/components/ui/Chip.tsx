import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '@/hooks/usePalette';
import { radius, space } from '@/theme/scale';
import { Icon, type IconName } from './Icon';
import { Tap, type TapProps } from './Tap';
import { Text } from './Text';

interface ChipProps extends TapProps {
  label: string;
  icon?: IconName;
  /** Tinted when it holds a value; grey when it offers to add one. */
  isSet?: boolean;
}

/** A small pill inside a full-size target. */
export function Chip({ label, icon, isSet = false, style, ...props }: ChipProps): ReactElement {
  const palette = usePalette();
  const ink = isSet ? 'accent' : 'secondText';
  return (
    <Tap {...props} style={[styles.target, style]}>
      <View style={[styles.pill, { backgroundColor: isSet ? palette.accentTint : palette.quietSurface }]}>
        {icon && <Icon name={icon} size={16} color={ink} />}
        <Text variant="detail" strong color={ink} style={styles.label}>
          {label}
        </Text>
      </View>
    </Tap>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', maxWidth: '100%', paddingVertical: space.xs },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    borderRadius: radius.sheet,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  label: { flexShrink: 1 },
});
