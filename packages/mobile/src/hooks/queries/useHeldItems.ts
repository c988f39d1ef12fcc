import type { Item } from '@organizer/shared';
import { useFocusEffect } from 'expo-router';
import { startTransition, useCallback, useEffect, useRef, useState } from 'react';
import { completeItem } from '@/stores/item-actions';
import { clearNotice } from '@/stores/notice.store';
import { useForeground } from '../useForeground';
import { useToday } from '../useNow';

export interface HeldItems {
  /** Each ticked item as it was before the tick. */
  held: ReadonlyMap<string, Item>;
  toggle: (item: Item) => void;
}

/** Ticked rows stay where they are, and a second tap takes the tick back, until the user leaves the screen or the day ends. */
export function useHeldItems(): HeldItems {
  const [held, setHeld] = useState<ReadonlyMap<string, Item>>(new Map());
  const today = useToday();
  const undos = useRef(new Map<string, () => void>());

  const releaseAll = useCallback(() => {
    if (undos.current.size === 0) return;
    undos.current.clear();
    // In one step with the regrouping, so that no row shows unticked before it goes.
    startTransition(() => setHeld(new Map()));
  }, []);
  useFocusEffect(useCallback(() => releaseAll, [releaseAll]));
  useForeground(releaseAll);
  useEffect(releaseAll, [releaseAll, today]);

  const toggle = useCallback((item: Item) => {
    const undo = undos.current.get(item.id);
    if (undo) {
      clearNotice();
      return undo();
    }
    const release = (): void => {
      undos.current.delete(item.id);
      setHeld((before) => new Map([...before].filter(([id]) => id !== item.id)));
    };
    setHeld((before) => new Map(before).set(item.id, item));
    undos.current.set(item.id, completeItem(item, release));
  }, []);

  return { held, toggle };
}
