import type { Outcome, Write } from '@organizer/shared';
import type { KeyValueStore, Pair } from '@/lib/key-value';

/** Keeps one stored value well under Android's 2 MB. */
const WRITES_PER_KEY = 1000;
const ORDER_DIGITS = 15;

export interface QueuedWrite {
  write: Write;
  /** The server's reason. A refused write is kept, text intact, until the user dismisses it. */
  refusal?: string;
}

/** The writes that the server has not taken. One user action is one stored value, so it is saved whole or not at all. */
export class Outbox {
  private readonly actions = new Map<string, QueuedWrite[]>();
  private readonly unsavedKeys = new Set<string>();
  private lastOrder = 0;

  constructor(
    private readonly storage: KeyValueStore,
    private readonly prefix: string,
  ) {}

  async load(): Promise<void> {
    for (const [key, value] of await this.storage.getAll(this.prefix)) {
      this.actions.set(key, JSON.parse(value) as QueuedWrite[]);
      this.lastOrder = Number.parseInt(key.slice(this.prefix.length), 10);
    }
  }

  all(): QueuedWrite[] {
    return [...this.actions.values()].flat();
  }

  waiting(): Write[] {
    return this.all().flatMap(({ write, refusal }) => (refusal === undefined ? [write] : []));
  }

  add(writes: Write[], now: number): void {
    for (let start = 0; start < writes.length; start += WRITES_PER_KEY) {
      const part = writes.slice(start, start + WRITES_PER_KEY);
      // The order never steps back, even when the clock does; the op id keeps two tabs' keys apart.
      this.lastOrder = Math.max(now, this.lastOrder + 1);
      const key = `${this.prefix}${String(this.lastOrder).padStart(ORDER_DIGITS, '0')}/${part[0]?.opId}`;
      this.actions.set(
        key,
        part.map((write) => ({ write })),
      );
      this.unsavedKeys.add(key);
    }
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
      this.unsavedKeys.add(key);
    }
  }

  dismiss(opIds: string[]): void {
    this.settle(opIds.map((opId) => ({ opId, status: 'applied' })));
  }

  /** What a failed save leaves unsaved is tried again by the next. */
  async save(): Promise<void> {
    const snapshot = [...this.unsavedKeys].map((key) => ({ key, queued: this.actions.get(key) }));
    await this.storage.remove(snapshot.flatMap(({ key, queued }) => (queued ? [] : [key])));
    await this.storage.set(
      snapshot.flatMap(({ key, queued }): Pair[] => (queued ? [[key, JSON.stringify(queued)]] : [])),
    );
    for (const { key, queued } of snapshot)
      if (this.actions.get(key) === queued) this.unsavedKeys.delete(key);
  }
}
