import { addDaysTo, currentOccurrence, DAY_MS, fromWall, isOpen, type Item } from '@organizer/shared';

export type GroupName = 'today' | 'earlier' | 'upcoming' | 'undated' | 'notes';

/** `order` sorts the group. */
export interface Placed {
  item: Item;
  order: number;
}

export type Groups = Record<GroupName, Placed[]>;

/** Sorts every open item into its group, each in no order yet. Events that are over are in none. */
export function groupItems(items: Iterable<Item>, now: number, today: string, homeZone: string): Groups {
  const groups: Groups = { today: [], earlier: [], upcoming: [], undated: [], notes: [] };
  const midnights = new Map<string, number>();
  const startOf = (day: string): number => {
    const midnight = midnights.get(day) ?? fromWall({ day, minutes: 0 }, homeZone);
    midnights.set(day, midnight);
    return midnight;
  };
  const [todayStart, tomorrowStart] = [startOf(today), startOf(addDaysTo(today, 1))];
  const [nowText, todayText] = [new Date(now).toISOString(), `${today}T00:00:00.000Z`];

  // This runs over every item, so only a repeat pays for working out its occurrence.
  const startText = (item: Item): string | null => {
    if (item.repeat !== null) return currentOccurrence(item, now, homeZone)?.at ?? null;
    if (item.startAt === null) return item.dueAt;
    const end = item.endAt ?? item.startAt;
    return (item.allDay ? end >= todayText : end > nowText) ? item.startAt : null;
  };

  for (const item of items) {
    if (!isOpen(item)) continue;
    if (item.type === 'note' || (item.startAt ?? item.dueAt) === null) {
      groups[item.type === 'note' ? 'notes' : 'undated'].push({ item, order: -Date.parse(item.createdAt) });
      continue;
    }
    const start = startText(item);
    if (start === null) continue;
    const time = item.allDay ? startOf(start.slice(0, 10)) : Date.parse(start);
    const isTask = item.startAt === null;
    // Within a day: whole-day events, then what has a time, then tasks for any time of it.
    const order = item.allDay && isTask ? time + DAY_MS - 1 : time;
    if (isTask && time < todayStart) groups.earlier.push({ item, order: -order });
    else groups[time < tomorrowStart ? 'today' : 'upcoming'].push({ item, order });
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
