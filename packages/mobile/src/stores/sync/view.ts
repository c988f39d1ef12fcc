import type { Write } from '@organizer/shared';
import type { QueuedWrite } from './queued-write';
import { replay } from './replay';
import { emptyRowMaps, type Row, type RowMaps, type RowRef, type Tables } from './tables';

/** Each part is a new object only when it changed, so that nothing else is redrawn. */
export interface ReplicaView {
  /** The server's rows with the queue laid over them. */
  tables: Tables;
  pendingIds: ReadonlySet<string>;
  refused: QueuedWrite[];
  syncedAt: number | null;
  /** The last attempt to store something on the device failed, as on a full disk. */
  isStorageFailing: boolean;
}

export function emptyView(): ReplicaView {
  const tables = emptyRowMaps() as Tables;
  return { tables, pendingIds: new Set(), refused: [], syncedAt: null, isStorageFailing: false };
}

/** Works out again only the rows in `touched`. */
export function nextTables(
  shown: Tables,
  touched: RowRef[],
  { rows, waiting, userId }: { rows: RowMaps; waiting: Write[]; userId: string },
): Tables {
  const next = { ...shown } as RowMaps;
  let isChanged = false;
  const put = ({ kind, rowId }: RowRef, row: Row | undefined): void => {
    if (next[kind].get(rowId) === row) return;
    if (next[kind] === shown[kind]) next[kind] = new Map(next[kind]);
    if (row) next[kind].set(rowId, row);
    else next[kind].delete(rowId);
    isChanged = true;
  };
  for (const ref of touched) put(ref, rows[ref.kind].get(ref.rowId));
  const touchedIds = new Set(touched.map(({ rowId }) => rowId));
  for (const write of waiting) {
    if (touchedIds.has(write.rowId)) put(write, replay(next[write.kind].get(write.rowId), write, userId));
  }
  return isChanged ? (next as Tables) : shown;
}

export function nextPendingIds(shown: ReadonlySet<string>, waiting: Write[]): ReadonlySet<string> {
  const ids = new Set(waiting.map(({ rowId }) => rowId));
  return ids.size === shown.size && waiting.every(({ rowId }) => shown.has(rowId)) ? shown : ids;
}

export function nextRefused(shown: QueuedWrite[], refused: QueuedWrite[]): QueuedWrite[] {
  const isSame = refused.length === shown.length && refused.every((each, index) => each === shown[index]);
  return isSame ? shown : refused;
}
