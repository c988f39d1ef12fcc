import { useRef, type ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { pressOnSpace } from '@/lib/space-key';
import { size } from '@/theme/scale';

/** Farther than a thumb slips during a tap, even on the move. */
const SWIPE_POINTS = 16;

type Touch = GestureResponderEvent['nativeEvent'];

/** A press from a keyboard or a screen reader has no place. */
function isSwipe(start: Touch | null, end: Touch | undefined): boolean {
  if (!start || !end?.pageX) return false;
  return Math.hypot(end.pageX - start.pageX, end.pageY - start.pageY) > SWIPE_POINTS;
}

export interface TapProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => unknown;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a role, a thumb-sized target, and a visible press. A swipe across it is no press. */
export function Tap({ role = 'button', onPress, disabled, style, ...props }: TapProps): ReactElement {
  const press = (): void => void onPress();
  const touchStart = useRef<Touch>(null);
  return (
    <Pressable
      {...props}
      {...(role !== 'button' && !disabled && pressOnSpace(press))}
      role={role}
      disabled={disabled}
      onStartShouldSetResponderCapture={({ nativeEvent }) => {
        touchStart.current = nativeEvent;
        return false;
      }}
      onPress={(event?: GestureResponderEvent) => {
        if (!isSwipe(touchStart.current, event?.nativeEvent)) press();
        touchStart.current = null;
      }}
      style={({ pressed }) => [styles.target, style, (pressed || disabled) && styles.dimmed]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: size.target, minWidth: size.target },
  dimmed: { opacity: 0.6 },
});
