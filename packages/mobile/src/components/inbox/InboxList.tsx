import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { memo, useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { LIST_DRAWING } from '@/components/common/list-drawing';
import type { InboxLine } from '@/hooks/queries/useInbox';
import { size, space } from '@/theme/scale';
import { InboxLineView } from './InboxLineView';

/** Keeps the last row clear of "Type instead" and a notice above it. */
const FOOT_ROOM = 2 * size.row + space.md;
/** Time enough to answer the permission prompt. */
const BANNER_FOLLOWS_MS = 20_000;

/** Scrolls no further than it takes to show the rows from `first` to `last`; the first wins when they do not fit. */
function reveal(list: FlashListRef<InboxLine>, first: number, last: number, height: number): void {
  const [top, bottom] = [list.getLayout(first), list.getLayout(last)];
  if (!top || !bottom) return;
  const lastInView = bottom.y + bottom.height + FOOT_ROOM - height;
  const offset = Math.min(top.y - size.row, lastInView);
  list.scrollToOffset({ offset: Math.max(0, offset), animated: false });
}

const renderLine = ({ item }: { item: InboxLine }): ReactElement => <InboxLineView line={item} />;

interface InboxListProps {
  justSaved: ReadonlySet<string>;
  lines: InboxLine[];
}

export const InboxList = memo(function InboxList({ lines, justSaved }: InboxListProps): ReactElement {
  const list = useRef<FlashListRef<InboxLine>>(null);
  const [revealed, setRevealed] = useState<{ ids: ReadonlySet<string>; at: number } | null>(null);
  const height = useRef(0);

  useEffect(() => {
    if (revealed?.ids === justSaved) return;
    const places = lines.flatMap(({ key }, index) => (justSaved.has(key) ? [index] : []));
    if (places.length === 0) return;
    // A frame later the new rows have been measured.
    const frame = requestAnimationFrame(() => {
      setRevealed({ ids: justSaved, at: Date.now() });
      if (list.current) reveal(list.current, Math.min(...places), Math.max(...places), height.current);
    });
    return () => cancelAnimationFrame(frame);
  }, [lines, justSaved, revealed]);

  // A save can bring a banner after it, which would push the new rows out of view again.
  const onLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent): void => {
    const isSoonAfterSave = revealed !== null && Date.now() - revealed.at < BANNER_FOLLOWS_MS;
    if (isSoonAfterSave && layout.height < height.current) setRevealed(null);
    height.current = layout.height;
  };

  return (
    <View onLayout={onLayout} style={styles.frame}>
      <FlashList
        ref={list}
        data={lines}
        keyExtractor={({ key }) => key}
        // FlashList can ask about a row that has just gone.
        getItemType={(line) => line?.kind}
        renderItem={renderLine}
        {...LIST_DRAWING}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  frame: { flex: 1 },
  content: { paddingHorizontal: space.gutter, paddingBottom: FOOT_ROOM },
});
