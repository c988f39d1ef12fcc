import type { Item } from '../schemas/item.schema';
import { DAY_MS, MINUTE_MS } from '../time/wall-clock';
import { timeBefore } from './reminder';
import { currentOccurrence, occurrencesFrom } from './repeat';
import { timingOf } from './schedule';

/** iOS keeps 64 pending notifications and drops the rest. */
export const MOST_RINGS = 60;
export const SNOOZE_MINUTES = 10;
export const KEEP_REMINDING = { everyMinutes: 5, times: 4 } as const;

const FOLLOW_UP_MS = KEEP_REMINDING.everyMinutes * MINUTE_MS;
const LAST_FOLLOW_UP_MS = KEEP_REMINDING.times * FOLLOW_UP_MS;

export interface Ring {
  item: Item;
  /** The occurrence that it is about; null for a snoozed item that has no date. */
  at: string | null;
  time: number;
}

export function isOpen(item: Item): boolean {
  return item.status === 'open' && item.deletedAt === null;
}

/** The first ring of each occurrence, soonest first. It may begin with some that are just past. */
function* firstRings(item: Item, now: number): Generator<Ring, void> {
  const { reminderAt, remindMin, snoozedUntil, repeat, zone } = item;
  const stored = timingOf(item).at;
  const quietUntil = snoozedUntil === null ? 0 : Date.parse(snoozedUntil);
  // The stored time is used as it is: working it out again after it rang would ring once more at the time itself.
  const storedTime = reminderAt === null ? 0 : Date.parse(reminderAt);
  if (storedTime > quietUntil) yield { item, at: stored, time: storedTime };
  if (repeat === null || remindMin === null) return;
  const from =
    Math.max(now - LAST_FOLLOW_UP_MS, quietUntil) + remindMin * MINUTE_MS - (item.allDay ? 2 * DAY_MS : 0);
  for (const { at } of occurrencesFrom(item, from, zone)) {
    const time = timeBefore(at, remindMin, zone);
    if (at !== stored && time > quietUntil) yield { item, at, time };
  }
}

function snoozeRing(item: Item): Ring[] {
  if (item.snoozedUntil === null) return [];
  const time = Date.parse(item.snoozedUntil);
  return [{ item, at: currentOccurrence(item, time, item.zone)?.at ?? timingOf(item).at, time }];
}

/**
 * The nearest rings after `now`, soonest first: reminders, their repeats, snoozes and "keep reminding me".
 * `answeredAt` holds when each item's notification was last opened, which ends its follow-ups.
 */
export function upcomingRings(
  items: Iterable<Item>,
  now: number,
  answeredAt: Partial<Record<string, number>> = {},
  most = MOST_RINGS,
): Ring[] {
  const nearest: Ring[] = [];
  const horizon = (): number => nearest[most - 1]?.time ?? Infinity;
  const add = (ring: Ring): void => {
    if (ring.time <= now || ring.time >= horizon()) return;
    const later = nearest.findIndex(({ time }) => time > ring.time);
    nearest.splice(later < 0 ? nearest.length : later, 0, ring);
    nearest.length = Math.min(nearest.length, most);
  };
  const addWithFollowUps = (ring: Ring): void => {
    add(ring);
    if (!ring.item.keepReminding || ring.time <= (answeredAt[ring.item.id] ?? 0)) return;
    for (let count = 1; count <= KEEP_REMINDING.times; count++)
      add({ ...ring, time: ring.time + count * FOLLOW_UP_MS });
  };

  const longPast = new Date(now - LAST_FOLLOW_UP_MS).toISOString();
  const mayRing = (item: Item): boolean =>
    (item.reminderAt ?? '') > longPast ||
    (item.snoozedUntil ?? '') > longPast ||
    (item.repeat !== null && item.remindMin !== null);
  const repeating: Item[] = [];
  const addItem = (item: Item): void => {
    snoozeRing(item).forEach(addWithFollowUps);
    for (const ring of firstRings(item, now)) {
      if (ring.time >= horizon()) break;
      addWithFollowUps(ring);
    }
  };
  // One-off reminders go first: they bring the horizon near, and that keeps the repeats short.
  let horizonText: string | null = null;
  for (const item of items) {
    if (!mayRing(item) || !isOpen(item)) continue;
    if (item.repeat !== null) repeating.push(item);
    else if (horizonText === null || item.snoozedUntil !== null || (item.reminderAt ?? '') < horizonText) {
      addItem(item);
      if (nearest.length === most) horizonText = new Date(horizon()).toISOString();
    }
  }
  repeating.forEach(addItem);
  return nearest;
}
