import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Tap, type TapProps } from '@/components/ui/Tap';
import { usePalette } from '@/hooks/usePalette';
import { radius, space } from '@/theme/scale';

const SIZES = {
  field: { disc: 56, icon: 24, halo: 0 },
  tab: { disc: 68, icon: 30, halo: 0 },
  hero: { disc: 104, icon: 44, halo: space.md },
};

interface MicProps extends TapProps {
  label: string;
  size: keyof typeof SIZES;
  icon?: IconName;
}

/** The round button that starts or stops listening. */
export function Mic({ label, size, icon = 'mic', style, ...props }: MicProps): ReactElement {
  const palette = usePalette();
  const { disc, icon: iconSize, halo } = SIZES[size];
  return (
    <Tap
      {...props}
      aria-label={label}
      style={[styles.round, { padding: halo, backgroundColor: palette.accentTint }, style]}
    >
      <View style={[styles.round, { width: disc, height: disc, backgroundColor: palette.accent }]}>
        <Icon name={icon} size={iconSize} color="onAccent" />
      </View>
    </Tap>
  );
}

const styles = StyleSheet.create({
  round: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});
