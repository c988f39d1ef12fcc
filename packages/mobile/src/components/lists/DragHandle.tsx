import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Icon } from '@/components/ui/Icon';
import type { EntryLine } from '@/hooks/lists/lines';
import type { RowDragger } from '@/hooks/lists/useRowDrag';
import { size } from '@/theme/scale';

/** Screen readers and keyboards use Move up and Move down instead. */
export function DragHandle({ line, dragger }: { line: EntryLine; dragger: RowDragger }): ReactElement {
  const pan = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onStart(({ absoluteY }) => dragger.lift(line, absoluteY))
    .onUpdate(({ absoluteY }) => dragger.move(absoluteY))
    .onEnd((_event, isFinished) => dragger.release(isFinished));
  return (
    <GestureDetector gesture={pan}>
      <View aria-hidden collapsable={false} testID={`drag ${line.placed.text}`} style={styles.handle}>
        <Icon name="reorder-two" size={24} color="thirdText" />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  handle: { width: size.row, alignItems: 'center', justifyContent: 'center' },
});
