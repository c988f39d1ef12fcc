import type { Entry } from '@organizer/shared';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Icon } from '@/components/ui/Icon';
import type { RowDragger } from '@/hooks/lists/useRowDrag';
import { size, space } from '@/theme/scale';

/** Shows where to take hold of a row. The rail over it does the dragging. */
export function DragHandle(): ReactElement {
  return (
    <View style={styles.handle}>
      <Icon name="reorder-two" size={24} color="thirdText" />
    </View>
  );
}

/**
 * An unseen strip over the handles. A gesture on a row itself would be cut off when the list recycles that row.
 * Screen readers and keyboards use Move up and Move down instead.
 */
export function DragRail({ card, dragger }: { card: Entry[]; dragger: RowDragger }): ReactElement {
  const pan = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onBegin(({ y }) => dragger.lift(card, y))
    .onUpdate(({ y }) => dragger.move(y))
    .onFinalize((_event, isFinished) => dragger.release(isFinished));
  return (
    <GestureDetector gesture={pan}>
      <View aria-hidden collapsable={false} style={styles.rail} />
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  handle: { width: size.row, alignItems: 'center', justifyContent: 'center' },
  rail: { position: 'absolute', top: 0, bottom: 0, right: space.gutter, width: size.row },
});
