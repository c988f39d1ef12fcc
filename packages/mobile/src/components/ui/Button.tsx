import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { usePalette } from '@/hooks/usePalette';
import type { ColorName } from '@/theme/palette';
import { radius, size, space } from '@/theme/scale';
import { Icon, type IconName } from './Icon';
import { Tap, type TapProps } from './Tap';
import { Text } from './Text';

const LOOKS = {
  main: { fill: 'accent', ink: 'onAccent' },
  quiet: { fill: 'quietSurface', ink: 'text' },
  destructive: { fill: 'danger', ink: 'onAccent' },
  link: { fill: null, ink: 'accent' },
} satisfies Record<string, { fill: ColorName | null; ink: ColorName }>;

interface ButtonProps extends TapProps {
  label: string;
  variant?: keyof typeof LOOKS;
  icon?: IconName;
}

export function Button({ label, variant = 'main', icon, style, ...props }: ButtonProps): ReactElement {
  const palette = usePalette();
  const { fill, ink } = LOOKS[variant];
  return (
    <Tap
      {...props}
      style={[styles.button, fill && [styles.filled, { backgroundColor: palette[fill] }], style]}
    >
      {icon && <Icon name={icon} size={20} color={ink} />}
      <Text strong centered color={ink} style={styles.label}>
        {label}
      </Text>
    </Tap>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.sm },
  filled: {
    minHeight: size.row,
    borderRadius: radius.card,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  label: { flexShrink: 1 },
});
