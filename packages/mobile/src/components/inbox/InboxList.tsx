import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Inbox, InboxLine } from '@/hooks/queries/useInbox';
import { size, space } from '@/theme/scale';
import { InboxLineView } from './InboxLineView';

/** Keeps the last row clear of "Type instead" and a notice above it. */
const FOOT_ROOM = 2 * size.row + space.md;

/** Scrolls no further than it takes to show the rows from `first` to `last`; the first wins when they do not fit. */
function reveal(list: FlashListRef<InboxLine>, first: number, last: number): void {
  const [top, bottom] = [list.getLayout(first), list.getLayout(last)];
  if (!top || !bottom) return;
  const lastInView = bottom.y + bottom.height + FOOT_ROOM - list.getWindowSize().height;
  const offset = Math.min(top.y - size.row, lastInView) + list.getFirstItemOffset();
  list.scrollToOffset({ offset: Math.max(0, offset), animated: false });
}

interface InboxListProps {
  inbox: Inbox;
  lines: InboxLine[];
  header: ReactElement;
}

export function InboxList({ inbox, lines, header }: InboxListProps): ReactElement {
  const list = useRef<FlashListRef<InboxLine>>(null);
  const revealed = useRef<unknown>(null);
  const { justSaved } = inbox;

  useEffect(() => {
    if (revealed.current === justSaved) return;
    const places = lines.flatMap(({ key }, index) => (justSaved.has(key) ? [index] : []));
    if (places.length === 0) return;
    // A frame later the new rows have been measured.
    const frame = requestAnimationFrame(() => {
      revealed.current = justSaved;
      if (list.current) reveal(list.current, Math.min(...places), Math.max(...places));
    });
    return () => cancelAnimationFrame(frame);
  }, [lines, justSaved]);

  return (
    <FlashList
      ref={list}
      data={lines}
      keyExtractor={({ key }) => key}
      getItemType={({ kind }) => kind}
      renderItem={({ item }) => <InboxLineView line={item} inbox={inbox} />}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={header}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({ content: { paddingHorizontal: space.gutter, paddingBottom: FOOT_ROOM } });
