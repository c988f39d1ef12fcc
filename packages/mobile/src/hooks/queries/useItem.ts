import type { Item } from '@organizer/shared';
import { useCalendar } from '@/stores/calendar.store';
import { useRecords } from '@/stores/records.store';

export type SyncStatus = Exclude<Item['syncState'], 'none'> | 'refused' | 'in-google';

/** Deleted items included. */
export function useItem(id: string | undefined): Item | undefined {
  return useRecords(({ tables }) => (id === undefined ? undefined : tables.item.get(id)));
}

export function useTranscript({ captureId }: Item): string | undefined {
  return useRecords(({ tables }) =>
    captureId === null ? undefined : tables.capture.get(captureId)?.transcript,
  );
}

export function useSyncStatus({ id, syncState, extEventId }: Item): SyncStatus {
  const isLinked = useCalendar(
    ({ state }) => state?.link?.status === 'active' && !state.removedItemIds.includes(id),
  );
  const inGoogle = isLinked && extEventId !== null ? 'in-google' : 'synced';
  const onServer = isLinked && syncState === 'error' ? syncState : inGoogle;
  return useRecords(({ pendingIds, refused }) => {
    if (pendingIds.has(id)) return 'pending';
    return refused.some(({ write }) => write.rowId === id) ? 'refused' : onServer;
  });
}
