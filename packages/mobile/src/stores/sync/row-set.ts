import type { Rows, SyncRequest, SyncResponse } from '@organizer/shared';
import { emptyRowMaps, ROW_KINDS, type Row, type RowRef } from './tables';

/** How far a device has read, in the server's terms. */
export type Place = Pick<SyncRequest, 'cursor' | 'witness'>;

/** The server's rows as read up to `place`. */
export class RowSet {
  readonly rows = emptyRowMaps();
  place: Place = { cursor: {} };

  /** Takes in a page, and says which rows came, changed or went. */
  take({ rows, listIds, cursor, witness }: SyncResponse): RowRef[] {
    // Replaced whole: a list that is dropped takes its number along, so it is read from the start if it returns.
    this.place = { cursor, witness };
    return [...this.absorb(rows), ...this.keepOnlyLists(new Set(listIds))];
  }

  refs(): RowRef[] {
    return ROW_KINDS.flatMap((kind) => [...this.rows[kind].keys()].map((rowId) => ({ kind, rowId })));
  }

  private absorb(arrived: Rows): RowRef[] {
    return ROW_KINDS.flatMap((kind) =>
      arrived[kind].flatMap((row: Row) => {
        if ((this.rows[kind].get(row.id)?.rev ?? -1) >= row.rev) return [];
        this.rows[kind].set(row.id, row);
        return [{ kind, rowId: row.id }];
      }),
    );
  }

  private keepOnlyLists(listIds: Set<string>): RowRef[] {
    const dropped: RowRef[] = [];
    for (const kind of ['list', 'entry'] as const) {
      this.rows[kind].forEach((row, rowId, table) => {
        if (listIds.has('listId' in row ? (row.listId ?? '') : rowId)) return;
        table.delete(rowId);
        dropped.push({ kind, rowId });
      });
    }
    return dropped;
  }
}
