import { addDaysTo, currentOccurrence, DAY_MS, fromWall, isOpen, toWall, type Item } from '@organizer/shared';

export type GroupName = 'today' | 'earlier' | 'upcoming' | 'undated' | 'notes';

export interface Placed {
  item: Item;
  /** Null for an event that is over. */
  group: GroupName | null;
  /** Sorts the group. */
  order: number;
  /** When an event ends, and has to be placed again. */
  until: number;
}

export type Groups = Record<GroupName, Placed[]>;

interface Day {
  today: string;
  homeZone: string;
  start: number;
  end: number;
  /** Whole days count from today's start: that is exact where it matters, and needs no zone lookup. */
  wholeDayShift: number;
  /** Where each item was put, by id. An edit makes a new item, so a tick works out one place again and not thousands. */
  places: Map<string, Placed>;
}

let lastDay: Day | undefined;

function dayOf(today: string, homeZone: string): Day {
  if (lastDay?.today === today && lastDay.homeZone === homeZone) return lastDay;
  const startOf = (day: string): number => fromWall({ day, minutes: 0 }, homeZone);
  lastDay = {
    today,
    homeZone,
    start: startOf(today),
    end: startOf(addDaysTo(today, 1)),
    wholeDayShift: startOf(today) - Date.parse(today),
    places: new Map(),
  };
  return lastDay;
}

function place(item: Item, now: number, day: Day): Placed {
  const stored = item.startAt ?? item.dueAt;
  if (item.type === 'note' || stored === null) {
    const group = item.type === 'note' ? 'notes' : 'undated';
    return { item, group, order: -Date.parse(item.createdAt), until: Infinity };
  }
  // Only a repeat pays for working out its occurrence.
  const occurrence =
    item.repeat === null ? { at: stored, until: item.endAt } : currentOccurrence(item, now, day.homeZone);
  if (occurrence === null) return { item, group: null, order: 0, until: Infinity };
  const shift = item.allDay ? day.wholeDayShift : 0;
  const time = Date.parse(occurrence.at) + shift;
  const group = time < (item.allDay ? day.start + DAY_MS : day.end) ? 'today' : 'upcoming';
  if (item.startAt !== null) {
    const end = Date.parse(occurrence.until ?? occurrence.at) + shift;
    const isOver = item.allDay ? end < day.start : end <= now;
    return { item, group: isOver ? null : group, order: time, until: isOver || item.allDay ? Infinity : end };
  }
  // Within a day: whole-day events, then what has a time, then tasks for any time of it.
  const order = item.allDay ? time + DAY_MS - 1 : time;
  return time < day.start
    ? { item, group: 'earlier', order: -order, until: Infinity }
    : { item, group, order, until: Infinity };
}

/** Sorts every open item into its group, each in no order yet. One in `held` stands in for the stored one. */
export function groupItems(
  items: Iterable<Item>,
  now: number,
  homeZone: string,
  held?: ReadonlyMap<string, Item>,
): Groups {
  const groups: Groups = { today: [], earlier: [], upcoming: [], undated: [], notes: [] };
  const day = dayOf(toWall(now, homeZone).day, homeZone);
  for (const stored of items) {
    const item = (stored.deletedAt === null && held?.get(stored.id)) || stored;
    if (!isOpen(item)) continue;
    let placed = day.places.get(item.id);
    if (placed?.item !== item || placed.until <= now)
      day.places.set(item.id, (placed = place(item, now, day)));
    if (placed.group) groups[placed.group].push(placed);
  }
  return groups;
}

function compare(a: Placed, b: Placed): number {
  if (a.order !== b.order) return a.order - b.order;
  if (a.item.title !== b.item.title) return a.item.title < b.item.title ? -1 : 1;
  return a.item.id < b.item.id ? -1 : 1;
}

export const inOrder = (group: Placed[]): Placed[] => [...group].sort(compare);

/** The first `count` in order, without sorting thousands to show four. */
export function firstFew(group: Placed[], count: number): Placed[] {
  let few: Placed[] = [];
  for (const each of group) {
    const last = few[count - 1];
    if (!last || compare(each, last) < 0) few = inOrder([...few, each]).slice(0, count);
  }
  return few;
}
