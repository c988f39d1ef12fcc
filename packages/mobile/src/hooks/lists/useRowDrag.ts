import type { Entry } from '@organizer/shared';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useState, type RefObject } from 'react';
import { Animated } from 'react-native';
import { feelTick } from '@/lib/haptics';
import { size } from '@/theme/scale';
import { reorder } from '../mutations/entry-actions';
import type { Drag, Line } from './lines';

const FRAME_MS = 16;
/** The share of its depth into the edge that the list scrolls by in a frame. */
const SCROLL_RATE = 0.2;

export interface RowDragger {
  /** Where the lifted row floats, from the top of the list's window. */
  top: Animated.Value;
  /** Takes hold of the row of `card` that is under the finger, which is also measured from there. */
  lift: (card: Entry[], fingerY: number) => void;
  move: (fingerY: number) => void;
  /** Ends the drag, and keeps the new order unless the gesture was cut short. */
  release: (isKept: boolean) => void;
}

function rowInWindow(view: FlashListRef<Line>, index: number): { top: number; height: number } {
  const { y = NaN, height = 0 } = view.getLayout(index) ?? {};
  return { top: y + view.getFirstItemOffset() - view.getAbsoluteLastScrollOffset(), height };
}

function createDragger(
  listRef: RefObject<FlashListRef<Line> | null>,
  show: (drag: Drag | null) => void,
): RowDragger {
  const top = new Animated.Value(0);
  let held: { drag: Drag; grip: number; height: number; fingerY: number } | null = null;
  let frames: ReturnType<typeof setInterval> | undefined;

  // It runs on a clock, because a finger resting at the edge must keep the list scrolling.
  function step(view: FlashListRef<Line>): void {
    if (!held) return;
    const { drag, grip, height, fingerY } = held;
    const rowTop = fingerY - grip;
    const scrolled = view.getAbsoluteLastScrollOffset();
    const pastBottom = rowTop + height + size.row - view.getWindowSize().height;
    const depth = Math.min(rowTop - size.row, 0) + Math.max(pastBottom, 0);
    if (depth !== 0)
      view.scrollToOffset({ offset: Math.max(scrolled + depth * SCROLL_RATE, 0), animated: false });

    const middleOf = (place: number): number => {
      const row = rowInWindow(view, place);
      return row.top + row.height / 2;
    };
    let { to } = drag;
    while (to < drag.card.length - 1 && rowTop + height > middleOf(to + 1)) to += 1;
    while (to <= drag.to && to > 0 && rowTop < middleOf(to - 1)) to -= 1;
    if (to === drag.to) return;
    feelTick();
    show((held.drag = { ...drag, to }));
  }

  return {
    top,
    lift(card, fingerY) {
      const view = listRef.current;
      if (!view || held) return;
      const place = card.findIndex((_, index) => {
        const row = rowInWindow(view, index);
        return row.top <= fingerY && fingerY < row.top + row.height;
      });
      if (place < 0) return;
      const row = rowInWindow(view, place);
      held = { drag: { card, from: place, to: place }, grip: fingerY - row.top, height: row.height, fingerY };
      top.setValue(row.top);
      frames = setInterval(() => step(view), FRAME_MS);
      feelTick();
      show(held.drag);
    },
    move(fingerY) {
      if (!held) return;
      held.fingerY = fingerY;
      top.setValue(fingerY - held.grip);
    },
    release(isKept) {
      if (isKept && listRef.current) step(listRef.current);
      const drag = held?.drag;
      held = null;
      clearInterval(frames);
      if (drag && isKept && drag.to !== drag.from) reorder(drag.card, drag.from, drag.to);
      show(null);
    },
  };
}

export function useRowDrag(listRef: RefObject<FlashListRef<Line> | null>): {
  drag: Drag | null;
  dragger: RowDragger;
} {
  const [drag, setDrag] = useState<Drag | null>(null);
  const dragger = useMemo(() => createDragger(listRef, setDrag), [listRef]);
  useEffect(() => () => dragger.release(false), [dragger]);
  return { drag, dragger };
}
