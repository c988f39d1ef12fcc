import type { ReactElement } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { pressOnSpace } from '@/lib/space-key';
import { size } from '@/theme/scale';

export interface TapProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => unknown;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a role, a thumb-sized target, and a visible press. */
export function Tap({ role = 'button', onPress, disabled, style, ...props }: TapProps): ReactElement {
  const press = (): void => void onPress();
  return (
    <Pressable
      {...props}
      {...(role !== 'button' && !disabled && pressOnSpace(press))}
      role={role}
      disabled={disabled}
      onPress={press}
      style={({ pressed }) => [styles.target, style, (pressed || disabled) && styles.dimmed]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: size.target, minWidth: size.target },
  dimmed: { opacity: 0.6 },
});
