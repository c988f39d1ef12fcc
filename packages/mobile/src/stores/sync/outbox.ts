import type { Outcome, Write } from '@organizer/shared';
import type { KeyValueStore, Pair } from '@/lib/key-value';
import { firstPortion } from './portion';
import { readAction, type QueuedWrite } from './queued-write';

/** At three bytes a character, still under the 2 MB that Android can read back. */
const STORED_VALUE = { count: Infinity, chars: 500_000 };
const ORDER_DIGITS = 15;

const isWaiting = ({ refusal }: QueuedWrite): boolean => refusal === undefined;

/**
 * The writes that the server has not taken. One user action is one stored value under a key of its own,
 * so it is saved whole or not at all, and no tab can overwrite another's.
 */
export class Outbox {
  private actions = new Map<string, QueuedWrite[]>();
  private readonly addedKeys = new Set<string>();
  private readonly settledKeys = new Set<string>();
  private lastOrder = 0;

  constructor(
    private readonly storage: KeyValueStore,
    private readonly prefix: string,
  ) {}

  /** Takes in the stored actions that it does not hold, such as another tab's, and gives their writes. */
  async load(): Promise<Write[]> {
    const stored = new Map(await this.storage.getAll(this.prefix));
    for (const [key, queued] of this.actions) {
      const isDismissedElsewhere = !stored.has(key) && !this.isUnsaved(key) && !queued.some(isWaiting);
      if (isDismissedElsewhere) this.actions.delete(key);
    }
    const found = [...stored]
      .filter(([key]) => !this.actions.has(key) && !this.isUnsaved(key))
      .map(([key, value]): [string, QueuedWrite[]] => [key, readAction(key, value)]);
    for (const [key] of found) {
      this.lastOrder = Math.max(this.lastOrder, Number.parseInt(key.slice(this.prefix.length), 10));
    }
    if (found.length > 0) this.actions = inKeyOrder([...this.actions, ...found]);
    return found.flatMap(([, queued]) => queued.map(({ write }) => write));
  }

  waiting(): Write[] {
    return this.all()
      .filter(isWaiting)
      .map(({ write }) => write);
  }

  refused(): QueuedWrite[] {
    return this.all().filter((queued) => !isWaiting(queued));
  }

  add(queued: QueuedWrite[], now: number): void {
    // The order never steps back, even when the clock does.
    this.insert(queued, () => (this.lastOrder = Math.max(now, this.lastOrder + 1)));
  }

  addInFront(queued: QueuedWrite[]): void {
    let order = 0;
    this.insert(queued, () => order++);
    this.actions = inKeyOrder([...this.actions]);
  }

  settle(outcomes: Outcome[]): void {
    const refusals = new Map(
      outcomes.map((each) => [each.opId, each.status === 'refused' ? each.message : null]),
    );
    for (const [key, queued] of this.actions) {
      if (!queued.some(({ write }) => refusals.has(write.opId))) continue;
      const left = queued.flatMap((each) => {
        const refusal = refusals.get(each.write.opId);
        return refusal === null ? [] : [refusal === undefined ? each : { ...each, refusal }];
      });
      if (left.length > 0) this.actions.set(key, left);
      else this.actions.delete(key);
      this.settledKeys.add(key);
    }
  }

  dismiss(opIds: string[]): void {
    this.settle(opIds.map((opId) => ({ opId, status: 'applied' })));
  }

  saveAdded(): Promise<void> {
    return this.save(this.addedKeys);
  }

  saveSettled(): Promise<void> {
    return this.save(this.settledKeys);
  }

  private all(): QueuedWrite[] {
    return [...this.actions.values()].flat();
  }

  private isUnsaved(key: string): boolean {
    return this.addedKeys.has(key) || this.settledKeys.has(key);
  }

  private insert(queued: QueuedWrite[], nextOrder: () => number): void {
    for (let rest = queued; rest.length > 0;) {
      const part = firstPortion(rest, STORED_VALUE);
      const key = `${this.prefix}${String(nextOrder()).padStart(ORDER_DIGITS, '0')}/${part[0]?.write.opId}`;
      this.actions.set(key, part);
      this.addedKeys.add(key);
      rest = rest.slice(part.length);
    }
  }

  /** What a failed save leaves unsaved is tried again by the next. */
  private async save(keys: Set<string>): Promise<void> {
    const snapshot = [...keys].map((key) => ({ key, queued: this.actions.get(key) }));
    const kept = snapshot.flatMap(({ key, queued }): Pair[] =>
      queued ? [[key, JSON.stringify(queued)]] : [],
    );
    const emptied = snapshot.flatMap(({ key, queued }) => (queued ? [] : [key]));
    if (emptied.length > 0) await this.storage.remove(emptied);
    if (kept.length > 0) await this.storage.set(kept);
    for (const { key, queued } of snapshot) if (this.actions.get(key) === queued) keys.delete(key);
  }
}

function inKeyOrder(actions: [string, QueuedWrite[]][]): Map<string, QueuedWrite[]> {
  return new Map(actions.sort(([a], [b]) => (a < b ? -1 : 1)));
}
