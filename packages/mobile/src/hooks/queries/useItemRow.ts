import type { Item } from '@organizer/shared';
import { useRecords } from '@/stores/records.store';

export function useListName(listId: string | null): string | undefined {
  return useRecords(({ tables }) => {
    const list = listId === null ? undefined : tables.list.get(listId);
    return list?.deletedAt === null ? list.name : undefined;
  });
}

export function useIsPending({ id }: Pick<Item, 'id'>): boolean {
  return useRecords(({ pendingIds }) => pendingIds.has(id));
}
