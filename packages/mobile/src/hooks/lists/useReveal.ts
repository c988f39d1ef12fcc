import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type RefObject } from 'react';
import { useOwnEdit } from '@/stores/lists/own-edits';
import type { Line } from './lines';

/** Scrolls to the row that the user has just added or moved, if it is out of view. */
export function useReveal(listRef: RefObject<FlashListRef<Line> | null>, lines: Line[]): void {
  const handled = useRef(useOwnEdit.getState());
  useEffect(() => {
    const ownEdit = useOwnEdit.getState();
    if (ownEdit === handled.current) return;
    handled.current = ownEdit;
    const index = lines.findIndex(({ key }) => key === ownEdit.revealId);
    const view = listRef.current;
    if (!view || index < 0) return;
    const { startIndex, endIndex } = view.computeVisibleIndices();
    // The last rows in view may be behind the notice.
    if (index <= startIndex || index >= endIndex - 1) void view.scrollToIndex({ index, viewPosition: 0.5 });
  }, [listRef, lines]);
}
