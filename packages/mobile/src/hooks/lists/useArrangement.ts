import { MINUTE_MS, type List } from '@organizer/shared';
import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { createStore, useStore, type StoreApi } from 'zustand';
import { arrange, follow, isUntidy, type Arrangement } from '@/stores/lists/arrangement';
import { useOwnEdit } from '@/stores/lists/own-edits';
import { isTicked } from '@/stores/lists/things';
import { useRecords } from '@/stores/records.store';

/** Long enough that a phone pocketed between two aisles comes back as it was left. */
const LATER_MS = 15 * MINUTE_MS;

export interface ArrangedList {
  arrangement: Arrangement;
  /** Folds what is ticked into the basket and puts every other row in its place. */
  tidy: () => void;
  toggleBasket: () => void;
}

interface Arranger extends Omit<ArrangedList, 'arrangement'> {
  store: StoreApi<Arrangement>;
  update: (step: typeof follow, before?: Arrangement) => void;
}

function openArrangement(opened: List): Arranger {
  const store = createStore(() => arrange(opened, useRecords.getState().tables));
  const update: Arranger['update'] = (step, before = store.getState()) => {
    const { tables } = useRecords.getState();
    store.setState(step(tables.list.get(opened.id) ?? opened, tables, before), true);
  };
  const tidy = (): void =>
    update(arrange, { ...store.getState(), standingIds: new Set(), isBasketOpen: false });
  const toggleBasket = (): void =>
    update(arrange, { ...store.getState(), isBasketOpen: !store.getState().isBasketOpen });
  return { store, update, tidy, toggleBasket };
}

/** The rows of an open list. A tick changes nothing here, so it redraws only its own row. */
export function useArrangement(list: List): ArrangedList {
  const [{ store, update, tidy, toggleBasket }] = useState(() => openArrangement(list));
  const hasBeenInView = useRef(false);
  useFocusEffect(
    useCallback(() => {
      update(hasBeenInView.current ? arrange : follow);
      hasBeenInView.current = true;
      let leftAt = Infinity;
      const presence = AppState.addEventListener('change', (state) => {
        if (state === 'active' && Date.now() - leftAt >= LATER_MS) tidy();
        leftAt = state === 'active' ? Infinity : Math.min(leftAt, Date.now());
      });
      const stops = [
        useRecords.subscribe((now, before) => now.tables.entry !== before.tables.entry && update(follow)),
        useOwnEdit.subscribe(() => update(arrange)),
        () => presence.remove(),
      ];
      return () => stops.forEach((stop) => stop());
    }, [update, tidy]),
  );
  return { arrangement: useStore(store), tidy, toggleBasket };
}

export function useIsUntidy(arrangement: Arrangement): boolean {
  return useRecords(({ tables }) => isUntidy(arrangement, tables.entry));
}

export function useBasketCount({ basket }: Arrangement): number {
  return useRecords(
    ({ tables }) => basket.filter((placed) => isTicked(tables.entry.get(placed.id) ?? placed)).length,
  );
}
