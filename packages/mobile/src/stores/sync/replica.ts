import type { Profile, SyncRequest, SyncResponse, Write } from '@organizer/shared';
import { v5 as uuidFromName } from 'uuid';
import { hasCode } from '@/api/request-failure';
import { takeTurns } from '@/lib/in-turn';
import type { KeyValueStore } from '@/lib/key-value';
import { Courier } from './courier';
import { Outbox } from './outbox';
import { wordsIn, type QueuedWrite } from './queued-write';
import { rescueWrites } from './rescue';
import { RowCache } from './row-cache';
import { RowSet } from './row-set';
import { copyTables, type Change, type RowRef } from './tables';
import { emptyView, nextPendingIds, nextRefused, nextTables, type ReplicaView } from './view';

export interface ReplicaPorts {
  profile: Profile;
  deviceId: string;
  storage: KeyValueStore;
  exchange: (request: SyncRequest) => Promise<SyncResponse>;
  now: () => number;
  newId: () => string;
  publish: (view: ReplicaView) => void;
}

/** One account's data on one device: it shows edits at once, stores them, and trades them with the server. */
export class Replica {
  private readonly cache: RowCache;
  private readonly outbox: Outbox;
  private readonly courier: Courier;
  /** Storage calls run in turn, so an older state never lands on top of a newer one. */
  private readonly inTurn = takeTurns();
  private view = emptyView();
  private isClosed = false;

  private constructor(private readonly ports: ReplicaPorts) {
    this.cache = new RowCache(ports.storage, `${ports.profile.id}/rows/`);
    this.outbox = new Outbox(ports.storage, `${ports.profile.id}/outbox/`);
    this.courier = new Courier((request) => this.exchange(request), ports.now);
  }

  /** Opens with whatever the device's storage can give; it never fails. */
  static async open(ports: ReplicaPorts): Promise<Replica> {
    const replica = new Replica(ports);
    const [queued] = await Promise.all([replica.loadQueue(), replica.cache.load(ports.profile, ports.now())]);
    replica.view = { ...replica.view, tables: copyTables(replica.cache.held.rows) };
    replica.show(queued);
    return replica;
  }

  /** Shows the changes at once, and resolves to whether they are safe on the device. */
  commit(changes: Change[]): Promise<boolean> {
    const { profile, now, newId } = this.ports;
    // A write replaces its device's earlier ones unseen. Two accounts' queues keep no order, so each is a device.
    const deviceId = uuidFromName(this.ports.deviceId, profile.id);
    const updatedAt = new Date(now()).toISOString();
    const queued = changes.map((change): QueuedWrite => {
      const baseRev = this.cache.held.rows[change.kind].get(change.rowId)?.rev ?? 0;
      const [about] = wordsIn(this.view.tables[change.kind].get(change.rowId));
      return { write: { ...change, opId: newId(), deviceId, updatedAt, baseRev }, about };
    });
    this.outbox.add(queued, now());
    this.show(changes);
    return this.save();
  }

  dismissRefused(opIds: string[]): Promise<boolean> {
    this.outbox.dismiss(opIds);
    this.show([]);
    return this.save();
  }

  /** Sends the queue and pulls until both are empty. Run one at a time. */
  async sync(): Promise<void> {
    // Room may have been made since, and offline nothing else would try again.
    if (this.view.isStorageFailing) await this.save();
    try {
      await this.drain();
    } catch (failure) {
      if (!hasCode(failure, 'history_lost')) throw failure;
      await this.readAgain({ isRescuing: true });
    }
    if (this.cache.isInDoubt) await this.readAgain({ isRescuing: false });
  }

  /** Removes the rows from the device. The queue waits for its author. */
  async close(): Promise<void> {
    this.isClosed = true;
    await this.inTurn(() => Promise.allSettled([this.cache.erase(), this.outbox.saveAdded()]));
  }

  private async drain(): Promise<void> {
    for (let hasMore = true; hasMore || this.outbox.waiting().length > 0;) {
      // Another tab's earlier writes must go out ahead of this one's.
      this.show(await this.loadQueue());
      const waiting = this.outbox.waiting();
      const response = await this.courier.trade(waiting, this.cache.held.place);
      const answered: Write[] = waiting.slice(0, response.outcomes.length);
      this.outbox.settle(response.outcomes);
      this.show([...this.cache.take(response, this.ports.now()), ...answered]);
      await this.save();
      hasMore = response.hasMore;
    }
  }

  /** The old rows stay on screen and in storage until the new ones are all there. */
  private async readAgain({ isRescuing }: { isRescuing: boolean }): Promise<void> {
    const { profile, now, newId } = this.ports;
    const fresh = new RowSet();
    const rescuer = { userId: profile.id, newId, clockErrorMs: 0 };
    for (let hasMore = true; hasMore;) {
      const response = await this.courier.trade([], fresh.place);
      fresh.take(response);
      if (response.serverTime) rescuer.clockErrorMs = now() - Date.parse(response.serverTime);
      hasMore = response.hasMore;
    }
    const lost = isRescuing ? rescueWrites(this.cache.held.rows, fresh.rows, rescuer) : [];
    this.outbox.addInFront(lost.map((write) => ({ write })));
    this.show(this.cache.replace(fresh, now()));
    await this.save();
    if (this.outbox.waiting().length > 0) await this.drain();
  }

  /** Once closed, the session may be someone else's: nothing goes out under it, and no late answer is kept. */
  private async exchange(request: SyncRequest): Promise<SyncResponse> {
    const response = this.isClosed ? null : await this.ports.exchange(request);
    if (response === null || this.isClosed) throw new Error('The account was closed');
    return response;
  }

  /** A queue that cannot be read now stays where it is, and the next sync looks again. */
  private loadQueue(): Promise<Write[]> {
    return this.inTurn(() => this.outbox.load()).catch(() => {
      this.view = { ...this.view, isStorageFailing: true };
      return [];
    });
  }

  /** A write leaves the stored queue only after its row is stored, so a kill at any point only repeats work. */
  private save(): Promise<boolean> {
    return this.inTurn(async () => {
      let isQueueSafe = false;
      let isStorageFailing = false;
      try {
        await this.outbox.saveAdded();
        isQueueSafe = true;
        await this.cache.save();
        await this.outbox.saveSettled();
      } catch {
        isStorageFailing = true;
      }
      if (isStorageFailing !== this.view.isStorageFailing) this.publish({ isStorageFailing });
      return isQueueSafe;
    });
  }

  private show(touched: RowRef[]): void {
    const { tables, pendingIds, refused } = this.view;
    const waiting = this.outbox.waiting();
    this.publish({
      tables: nextTables(tables, touched, {
        rows: this.cache.held.rows,
        waiting,
        userId: this.ports.profile.id,
      }),
      pendingIds: nextPendingIds(pendingIds, waiting),
      refused: nextRefused(refused, this.outbox.refused()),
      syncedAt: this.cache.syncedAt,
    });
  }

  private publish(parts: Partial<ReplicaView>): void {
    this.view = { ...this.view, ...parts };
    if (!this.isClosed) this.ports.publish(this.view);
  }
}
