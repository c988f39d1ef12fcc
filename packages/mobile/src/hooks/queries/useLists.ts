import { foldText, type Aisle, type Entry, type Item, type List } from '@organizer/shared';
import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { liveLists, usualTarget } from '@/stores/list-target';
import { grouped } from '@/stores/lists/order';
import { entriesOf, isLive, isOpen, isTicked } from '@/stores/lists/things';
import { useRecords } from '@/stores/records.store';

export function useLists(): List[] {
  const lists = useRecords(({ tables }) => tables.list);
  return useMemo(
    () => liveLists(lists).sort((a, b) => (foldText(a.name) < foldText(b.name) ? -1 : 1)),
    [lists],
  );
}

/** Undefined once the list is deleted or no longer shared with the user. */
export function useList(id: string): List | undefined {
  const list = useRecords(({ tables }) => tables.list.get(id));
  return list && isLive(list) ? list : undefined;
}

export function useEntry(id: string): Entry | undefined {
  return useRecords(({ tables }) => tables.entry.get(id));
}

export function useFiledItem(id: string): Item | undefined {
  return useRecords(({ tables }) => tables.item.get(id));
}

export function useEntryCounts(listId: string): { open: number; ticked: number } {
  return useRecords(
    useShallow(({ tables }) => {
      const entries = entriesOf(tables.entry, listId);
      return { open: entries.filter(isOpen).length, ticked: entries.filter(isTicked).length };
    }),
  );
}

/** The list that spoken groceries go to. */
export function useSpeechListId(): string {
  return useRecords(({ tables }) => usualTarget(tables, 'grocery').id);
}

/** The aisles that the list has ever needed, in the shop's order. */
export function useAislesInUse(list: List): Aisle[] {
  const entries = useRecords(({ tables }) => tables.entry);
  return useMemo(
    () => grouped(list, entriesOf(entries, list.id)).flatMap(({ aisle }) => aisle ?? []),
    [list, entries],
  );
}

export { aislesOf } from '@/stores/lists/order';
export { aisleOfEntry, partsOf } from '@/stores/lists/things';
export { capitalized, fewNames, inSentence } from '@/stores/lists/wording';
