import type { Item } from '@organizer/shared';
import { useRecords } from '@/stores/records.store';

export type SyncStatus = Item['syncState'] | 'refused';

/** Deleted items included. */
export function useItem(id: string | undefined): Item | undefined {
  return useRecords(({ tables }) => (id === undefined ? undefined : tables.item.get(id)));
}

export function useTranscript({ captureId }: Item): string | undefined {
  return useRecords(({ tables }) =>
    captureId === null ? undefined : tables.capture.get(captureId)?.transcript,
  );
}

export function useSyncStatus({ id, syncState }: Item): SyncStatus {
  return useRecords(({ pendingIds, refused }) => {
    if (pendingIds.has(id)) return 'pending';
    return refused.some(({ write }) => write.rowId === id) ? 'refused' : syncState;
  });
}
