import {
  DAY_MS,
  LIMITS,
  syncRequestSchema,
  type Profile,
  type RowKind,
  type SyncResponse,
} from '@organizer/shared';
import { z } from 'zod';
import type { KeyValueStore, Pair } from '@/lib/key-value';
import { parseStored } from '@/lib/stored-json';
import { RowSet } from './row-set';
import { ROW_KINDS, type Row, type RowRef } from './tables';

const PROGRESS = 'progress';

const progressSchema = z.object({
  place: syncRequestSchema.pick({ cursor: true, witness: true }),
  syncedAt: z.number().nullable(),
  /** Of the rows that `place` was saved with; null while they are in doubt. */
  checksum: z.number().nullable(),
});

// Checking every field of 10,000 rows would slow each start; the checksum notices what is missing.
const shelfSchema = z.custom<Row[]>(
  (rows) => Array.isArray(rows) && rows.every((row?: Partial<Row>) => typeof row?.id === 'string'),
);

// Up to 256 values a kind: few enough to load quickly, and each small enough to rewrite on every change.
const shelfOf = (kind: RowKind, id: string): string => `${kind}/${id.slice(0, 2)}`;

const addUp = (parts: number[]): number => parts.reduce((sum, part) => (sum + part) | 0, 0);

const checksumOf = (rows: Row[]): number =>
  addUp(rows.map(({ id, rev }) => Math.imul(Number.parseInt(id.slice(-8), 16) | 1, rev + 1)));

/**
 * The server's rows in the device's storage. Nothing locks it: a kill or a second tab may leave shelves
 * from one moment under a cursor from another. The next start sees that by the checksum, and doubts them.
 */
export class RowCache {
  held = new RowSet();
  /** When the device last had everything that the server had. */
  syncedAt: number | null = null;
  /** The rows are fit to show, but only reading them all again can tell what they lack. */
  isInDoubt = false;
  private unsaved = new Set<string>();
  /** By shelf, so that a save adds up only the rows that it writes. */
  private readonly checksums = new Map<string, number>();

  constructor(
    private readonly storage: KeyValueStore,
    private readonly prefix: string,
  ) {}

  /** `profile` stands in until the server sends one. */
  async load(profile: Profile, now: number): Promise<void> {
    const pairs = await this.storage.getAll(this.prefix).catch((): Pair[] => []);
    const stored = new Map(pairs.map(([key, value]) => [key.slice(this.prefix.length), value]));
    const { rows } = this.held;
    for (const [name, value] of stored) {
      const kind = ROW_KINDS.find((each) => name.startsWith(`${each}/`));
      if (!kind) continue;
      const shelf = parseStored(shelfSchema, value) ?? [];
      for (const row of shelf) rows[kind].set(row.id, row);
      this.checksums.set(name, checksumOf(shelf));
    }
    const progress = parseStored(progressSchema, stored.get(PROGRESS));
    this.held.place = progress?.place ?? this.held.place;
    this.syncedAt = progress?.syncedAt ?? null;
    this.isInDoubt = stored.size > 0 && progress?.checksum !== this.checksum();
    this.forgetItemsDeletedBefore(new Date(now - LIMITS.restoreDays * DAY_MS).toISOString());
    if (rows.profile.size > 0) return;
    rows.profile.set(profile.id, profile);
    this.unsaved.add(shelfOf('profile', profile.id));
  }

  take(response: SyncResponse, now: number): RowRef[] {
    if (!response.hasMore && !this.isInDoubt) this.syncedAt = now;
    return this.markUnsaved(this.held.take(response));
  }

  /** Swaps in rows that were read from the start, and says which rows either set had. */
  replace(fresh: RowSet, now: number): RowRef[] {
    const refs = [...this.held.refs(), ...fresh.refs()];
    this.held = fresh;
    this.syncedAt = now;
    this.isInDoubt = false;
    return this.markUnsaved(refs);
  }

  async save(): Promise<void> {
    const names = this.unsaved;
    if (!names.has(PROGRESS)) return;
    this.unsaved = new Set();
    try {
      await this.storage.set(this.serialize(names));
    } catch (error) {
      for (const name of names) this.unsaved.add(name);
      throw error;
    }
  }

  erase(): Promise<void> {
    this.unsaved = new Set();
    return this.storage.removeAll(this.prefix);
  }

  private forgetItemsDeletedBefore(instant: string): void {
    this.held.rows.item.forEach(({ id, deletedAt }, _, items) => {
      if (deletedAt === null || deletedAt >= instant) return;
      items.delete(id);
      this.unsaved.add(shelfOf('item', id));
    });
  }

  private checksum(): number {
    return addUp([...this.checksums.values()]);
  }

  private markUnsaved(refs: RowRef[]): RowRef[] {
    for (const { kind, rowId } of refs) this.unsaved.add(shelfOf(kind, rowId));
    this.unsaved.add(PROGRESS);
    return refs;
  }

  private serialize(names: Set<string>): Pair[] {
    const { held, syncedAt, isInDoubt } = this;
    const shelfNames = [...names].filter((name) => name !== PROGRESS);
    const shelves = new Map(shelfNames.map((name): [string, Row[]] => [name, []]));
    for (const kind of ROW_KINDS.filter((each) => shelfNames.some((name) => name.startsWith(`${each}/`)))) {
      held.rows[kind].forEach((row) => shelves.get(shelfOf(kind, row.id))?.push(row));
    }
    for (const [name, rows] of shelves) this.checksums.set(name, checksumOf(rows));
    const progress = { place: held.place, syncedAt, checksum: isInDoubt ? null : this.checksum() };
    return [...shelves, [PROGRESS, progress] as const].map(([name, value]) => [
      this.prefix + name,
      JSON.stringify(value),
    ]);
  }
}
