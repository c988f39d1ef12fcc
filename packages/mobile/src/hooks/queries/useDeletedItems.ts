import { DAY_MS, LIMITS, type Item } from '@organizer/shared';
import { useMemo } from 'react';
import { useRecords } from '@/stores/records.store';
import { useNow } from '../useNow';

/** The items that can still be restored, last deleted first. */
export function useDeletedItems(): (Item & { deletedAt: string })[] {
  const items = useRecords(({ tables }) => tables.item);
  const purgedBefore = new Date(useNow() - LIMITS.restoreDays * DAY_MS).toISOString();
  return useMemo(
    () =>
      [...items.values()]
        .filter((item): item is Item & { deletedAt: string } => (item.deletedAt ?? '') > purgedBefore)
        .sort((a, b) => (a.deletedAt < b.deletedAt ? 1 : -1)),
    [items, purgedBefore],
  );
}
