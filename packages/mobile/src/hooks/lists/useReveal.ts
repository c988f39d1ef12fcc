import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type RefObject } from 'react';
import { afterPaint } from '@/lib/after-paint';
import { useOwnEdit } from '@/stores/lists/own-edits';
import type { Line } from './lines';

function bringIntoView(view: FlashListRef<Line> | null, index: number): void {
  if (!view) return;
  const { startIndex, endIndex } = view.computeVisibleIndices();
  // The last rows in view may be behind the notice.
  if (index <= startIndex || index >= endIndex - 1) void view.scrollToIndex({ index, viewPosition: 0.5 });
}

/** Scrolls to the row that the user has just added or moved, if it is out of view. */
export function useReveal(listRef: RefObject<FlashListRef<Line> | null>, lines: Line[]): void {
  const handled = useRef(useOwnEdit.getState());
  useEffect(() => {
    const ownEdit = useOwnEdit.getState();
    if (ownEdit === handled.current) return;
    handled.current = ownEdit;
    const index = lines.findIndex(({ key }) => key === ownEdit.revealId);
    // A far jump draws a screenful of rows, so the edit itself is painted first.
    if (index >= 0) afterPaint(() => bringIntoView(listRef.current, index));
  }, [listRef, lines]);
}
