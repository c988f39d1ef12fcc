import { LIMITS, type Profile, type SyncRequest, type SyncResponse, type Write } from '@organizer/shared';
import type { KeyValueStore } from '@/lib/key-value';
import { Outbox, type QueuedWrite } from './outbox';
import { replay } from './replay';
import { RowCache } from './row-cache';
import { emptyRowMaps, ROW_KINDS, type Change, type RowMaps, type RowRef, type Tables } from './tables';

export interface ReplicaView {
  /** The server's rows with the queue laid over them. */
  tables: Tables;
  pendingIds: ReadonlySet<string>;
  refused: QueuedWrite[];
  syncedAt: number | null;
  /** The last attempt to store something on the device failed, as on a full disk. */
  isStorageFailing: boolean;
}

export interface ReplicaPorts {
  profile: Profile;
  deviceId: string;
  storage: KeyValueStore;
  exchange: (request: SyncRequest) => Promise<SyncResponse>;
  now: () => number;
  newId: () => string;
  publish: (view: Partial<ReplicaView>) => void;
}

/** One account's data on one device: it shows edits at once, stores them, and trades them with the server. */
export class Replica {
  private readonly cache: RowCache;
  private readonly outbox: Outbox;
  private shown = emptyRowMaps();
  private saving: Promise<unknown> = Promise.resolve();
  private isClosed = false;

  private constructor(private readonly ports: ReplicaPorts) {
    this.cache = new RowCache(ports.storage, `${ports.profile.id}/rows/`);
    this.outbox = new Outbox(ports.storage, `${ports.profile.id}/outbox/`);
  }

  static async open(ports: ReplicaPorts): Promise<Replica> {
    const replica = new Replica(ports);
    const { cache, outbox } = replica;
    await Promise.all([cache.load(), outbox.load()]);
    cache.absorb({ profile: [ports.profile] });
    for (const kind of ROW_KINDS) replica.shown[kind] = new Map(cache.rows[kind]);
    replica.show(outbox.waiting());
    return replica;
  }

  /** Shows the changes at once, and resolves to whether they are safe on the device. */
  commit(changes: Change[]): Promise<boolean> {
    const { deviceId, now, newId } = this.ports;
    const updatedAt = new Date(now()).toISOString();
    const writes = changes.map((change): Write => {
      const baseRev = this.cache.rows[change.kind].get(change.rowId)?.rev ?? 0;
      return { ...change, opId: newId(), deviceId, updatedAt, baseRev };
    });
    this.outbox.add(writes, now());
    this.show(writes);
    return this.store(() => this.outbox.save());
  }

  dismissRefused(opIds: string[]): Promise<boolean> {
    this.outbox.dismiss(opIds);
    this.show([]);
    return this.store(() => this.outbox.save());
  }

  /** Sends the queue and pulls until both are empty. Run one at a time. */
  async sync(): Promise<void> {
    let hasMore = true;
    while (!this.isClosed && (hasMore || this.outbox.waiting().length > 0)) {
      const writes = this.outbox.waiting().slice(0, LIMITS.writesPerBatch);
      const sentAt = new Date(this.ports.now()).toISOString();
      const response = await this.ports.exchange({ sentAt, writes, cursor: this.cache.progress.cursor });
      if (this.isClosed) return;
      await this.receive(response, writes);
      hasMore = response.hasMore;
    }
  }

  /** Removes the rows from the device. The queue waits for its author. */
  async close(): Promise<void> {
    this.isClosed = true;
    await this.store(() => this.cache.erase());
  }

  private async receive(
    { rows, listIds, cursor, hasMore, outcomes }: SyncResponse,
    sent: Write[],
  ): Promise<void> {
    const changed = [...this.cache.absorb(rows), ...this.cache.keepOnlyLists(listIds)];
    this.cache.progress = { cursor, syncedAt: hasMore ? this.cache.progress.syncedAt : this.ports.now() };
    this.outbox.settle(outcomes);
    this.show([...changed, ...sent]);
    // Rows first: a kill before the queue is saved only repeats writes, which the server recognises.
    await this.store(async () => {
      await this.cache.save();
      await this.outbox.save();
    });
  }

  /** Works out again only the rows named, so that every other row keeps its identity and is not redrawn. */
  private show(touched: RowRef[]): void {
    const waiting = this.outbox.waiting();
    const next: RowMaps = { ...this.shown };
    const put = ({ kind, rowId }: RowRef, row: ReturnType<typeof replay>): void => {
      if (next[kind] === this.shown[kind]) next[kind] = new Map(next[kind]);
      if (row) next[kind].set(rowId, row);
      else next[kind].delete(rowId);
    };
    for (const ref of touched) put(ref, this.cache.rows[ref.kind].get(ref.rowId));
    const touchedIds = new Set(touched.map(({ rowId }) => rowId));
    for (const write of waiting.filter(({ rowId }) => touchedIds.has(rowId))) {
      put(write, replay(next[write.kind].get(write.rowId), write, this.ports.profile.id));
    }
    if (touched.length > 0) this.shown = next;
    this.ports.publish({
      tables: this.shown as Tables,
      pendingIds: new Set(waiting.map(({ rowId }) => rowId)),
      refused: this.outbox.all().filter(({ refusal }) => refusal !== undefined),
      syncedAt: this.cache.progress.syncedAt,
    });
  }

  /** Storage calls run in turn, so an older state never lands on top of a newer one. */
  private store(save: () => Promise<void>): Promise<boolean> {
    const attempt = this.saving.then(save).then(
      () => true,
      () => false,
    );
    this.saving = attempt.then((isStored) => this.ports.publish({ isStorageFailing: !isStored }));
    return attempt;
  }
}
