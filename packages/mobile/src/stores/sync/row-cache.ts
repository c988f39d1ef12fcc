import type { Cursor, RowKind, Rows } from '@organizer/shared';
import type { KeyValueStore, Pair } from '@/lib/key-value';
import { emptyRowMaps, ROW_KINDS, type Row, type RowRef } from './tables';

interface Progress {
  cursor: Cursor;
  /** When the device last had everything that the server had. */
  syncedAt: number | null;
}

// Up to 256 values a kind: few enough to load quickly, and each small enough to rewrite on every change.
const shelfOf = (id: string): string => id.slice(0, 2);

/** The server's rows as the device last saw them, and how far it has read. */
export class RowCache {
  readonly rows = emptyRowMaps();
  progress: Progress = { cursor: {}, syncedAt: null };
  private unsavedShelves = new Set<string>();

  constructor(
    private readonly storage: KeyValueStore,
    private readonly prefix: string,
  ) {}

  async load(): Promise<void> {
    for (const [key, value] of await this.storage.getAll(this.prefix)) {
      const name = key.slice(this.prefix.length).split('/')[0] as RowKind | 'progress';
      if (name === 'progress') this.progress = JSON.parse(value) as Progress;
      else for (const row of JSON.parse(value) as Row[]) this.rows[name].set(row.id, row);
    }
  }

  /** Takes the rows that are newer than those held, and says which they were. */
  absorb(arrived: Partial<Rows>): RowRef[] {
    return ROW_KINDS.flatMap((kind) =>
      (arrived[kind] ?? []).flatMap((row: Row) => {
        if ((this.rows[kind].get(row.id)?.rev ?? -1) >= row.rev) return [];
        this.rows[kind].set(row.id, row);
        return [this.markUnsaved(kind, row.id)];
      }),
    );
  }

  /** Drops every other list with its entries, and says which rows went. */
  keepOnlyLists(listIds: string[]): RowRef[] {
    const kept = new Set(listIds);
    return (['list', 'entry'] as const).flatMap((kind) =>
      [...this.rows[kind].values()].flatMap((row) => {
        if (kept.has('listId' in row ? (row.listId ?? '') : row.id)) return [];
        this.rows[kind].delete(row.id);
        return [this.markUnsaved(kind, row.id)];
      }),
    );
  }

  /** The cursor is saved after its rows, so a kill in between only repeats a pull. */
  async save(): Promise<void> {
    const shelves = this.unsavedShelves;
    const progress = JSON.stringify(this.progress);
    this.unsavedShelves = new Set();
    try {
      await this.storage.set(this.serialize(shelves));
    } catch (error) {
      for (const shelf of shelves) this.unsavedShelves.add(shelf);
      throw error;
    }
    await this.storage.set([[`${this.prefix}progress`, progress]]);
  }

  /** The cursor goes first, so that it never outlives its rows. */
  async erase(): Promise<void> {
    await this.storage.remove([`${this.prefix}progress`]);
    await this.storage.removeAll(this.prefix);
  }

  private markUnsaved(kind: RowKind, rowId: string): RowRef {
    this.unsavedShelves.add(`${kind}/${shelfOf(rowId)}`);
    return { kind, rowId };
  }

  private serialize(shelves: Set<string>): Pair[] {
    const contents = new Map([...shelves].map((shelf): [string, Row[]] => [shelf, []]));
    for (const kind of ROW_KINDS.filter((each) =>
      [...shelves].some((shelf) => shelf.startsWith(`${each}/`)),
    )) {
      for (const row of this.rows[kind].values()) contents.get(`${kind}/${shelfOf(row.id)}`)?.push(row);
    }
    return [...contents].map(([shelf, rows]) => [this.prefix + shelf, JSON.stringify(rows)]);
  }
}
