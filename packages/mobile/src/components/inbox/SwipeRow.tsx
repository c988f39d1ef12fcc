import { useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { themedStyles } from '@/hooks/usePalette';
import { feelTick } from '@/lib/haptics';
import { space } from '@/theme/scale';

const STARTS_AT = 16;
const ACTS_AT = 96;

interface SwipeRowProps {
  doneLabel: string;
  onDone: () => void;
  onDelete: () => void;
  children: ReactNode;
}

/** Right for done, left for delete. The row acts on release and never stays open, so it is safe to recycle. */
export function SwipeRow({ doneLabel, onDone, onDelete, children }: SwipeRowProps): ReactElement {
  const styles = useStyles();
  const [offset] = useState(() => new Animated.Value(0));
  const [side, setSide] = useState<'done' | 'delete' | null>(null);
  const wasFarEnough = useRef(false);

  const pan = useMemo(
    () =>
      Gesture.Pan()
        .withTestId('swipe')
        .runOnJS(true)
        .activeOffsetX([-STARTS_AT, STARTS_AT])
        .failOffsetY([-STARTS_AT, STARTS_AT])
        .onUpdate(({ translationX }) => {
          const isFarEnough = Math.abs(translationX) >= ACTS_AT;
          if (isFarEnough !== wasFarEnough.current) feelTick();
          wasFarEnough.current = isFarEnough;
          offset.setValue(translationX);
          setSide(translationX > 0 ? 'done' : 'delete');
        })
        .onEnd(({ translationX }, isReleased) => {
          if (isReleased && Math.abs(translationX) >= ACTS_AT) (translationX > 0 ? onDone : onDelete)();
        })
        .onFinalize(() => {
          offset.setValue(0);
          setSide(null);
          wasFarEnough.current = false;
        }),
    [offset, onDone, onDelete],
  );

  return (
    <View>
      {side && (
        <View aria-hidden style={[StyleSheet.absoluteFill, styles.behind, styles[side]]}>
          <Icon
            name={side === 'done' ? 'checkmark' : 'trash-outline'}
            color={side === 'done' ? 'accent' : 'secondText'}
          />
          <Text variant="detail" strong color={side === 'done' ? 'accent' : 'secondText'}>
            {side === 'done' ? doneLabel : 'Delete'}
          </Text>
        </View>
      )}
      <GestureDetector gesture={pan} touchAction="pan-y">
        <Animated.View style={[styles.front, { transform: [{ translateX: offset }] }]}>
          {children}
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  front: { backgroundColor: palette.surface },
  behind: { alignItems: 'center', gap: space.sm, paddingHorizontal: space.lg },
  done: { flexDirection: 'row', backgroundColor: palette.accentTint },
  delete: { flexDirection: 'row-reverse', backgroundColor: palette.quietSurface },
}));
