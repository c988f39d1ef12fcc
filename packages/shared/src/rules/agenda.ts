import type { ImportedEvent } from '../schemas/calendar.schema';
import type { Item, Schedule } from '../schemas/item.schema';
import { addDaysTo, daysBetween, isWholeDay, toWall } from '../time/wall-clock';
import { occurrencesOnDays, type Occurrence } from './repeat';
import { noTiming, toSchedule } from './schedule';

export type AgendaSource = { kind: 'item'; row: Item } | { kind: 'imported'; row: ImportedEvent };

/** One occurrence on one day. */
export type AgendaEntry = AgendaSource & {
  occurrence: Occurrence;
  /** Minutes since midnight. Null for a whole day, and for what began on an earlier day. */
  from: number | null;
  /** Null for a whole day, for what has no length, and for what goes on into the next day. */
  to: number | null;
  /** Its place among the days of an event that takes several. */
  part: { number: number; of: number } | null;
};

export interface AgendaDay {
  day: string;
  entries: AgendaEntry[];
}

function scheduleToShow(source: AgendaSource, blank: Schedule): Schedule {
  if (source.kind === 'imported') return { ...blank, ...source.row };
  return source.row.status === 'done' ? { ...source.row, repeat: null } : source.row;
}

/** The first and last day that an occurrence takes up, and the times on them. */
function spanOf(
  { at, until }: Occurrence,
  zone: string,
): Record<'firstDay' | 'lastDay', string> & Pick<AgendaEntry, 'from' | 'to'> {
  if (isWholeDay(at)) return { firstDay: at, lastDay: until ?? at, from: null, to: null };
  const start = toWall(Date.parse(at), zone);
  if (until === null || until <= at)
    return { firstDay: start.day, lastDay: start.day, from: start.minutes, to: null };
  // What ends at midnight takes up nothing of the next day.
  const lastDay = toWall(Date.parse(until) - 1, zone).day;
  return { firstDay: start.day, lastDay, from: start.minutes, to: toWall(Date.parse(until), zone).minutes };
}

function byTimeThenTitle(a: AgendaEntry, b: AgendaEntry): number {
  return (
    (a.from ?? -1) - (b.from ?? -1) || Number(a.row.title > b.row.title) - Number(a.row.title < b.row.title)
  );
}

/** The days from `firstDay` on in `zone`, each with its events and dated tasks: whole days first, then by time. */
export function agendaOf(
  rows: { items: Iterable<Item>; imported: Iterable<ImportedEvent> },
  firstDay: string,
  dayCount: number,
  zone: string,
): AgendaDay[] {
  const days = Array.from({ length: dayCount }, (_, index): AgendaDay => ({
    day: addDaysTo(firstDay, index),
    entries: [],
  }));
  const lastDay = addDaysTo(firstDay, dayCount - 1);
  // Comparing text, with a margin for any zone, spares nearly all rows the zone arithmetic.
  const [notBefore, notAfter] = [addDaysTo(firstDay, -1), addDaysTo(lastDay, 2)];
  const isNear = (start: string | null, end: string | null, repeats: boolean): boolean =>
    start !== null && start < notAfter && (repeats || (end ?? start) >= notBefore);
  const sources: AgendaSource[] = [];
  for (const row of rows.items) {
    const isShown = !row.deletedAt && row.status !== 'archived';
    if (isShown && isNear(row.startAt ?? row.dueAt, row.endAt, row.repeat !== null))
      sources.push({ kind: 'item', row });
  }
  for (const row of rows.imported) {
    if (!row.deletedAt && isNear(row.startAt, row.endAt, false)) sources.push({ kind: 'imported', row });
  }

  const blank = toSchedule('event', noTiming(zone), 0);
  for (const source of sources) {
    for (const occurrence of occurrencesOnDays(scheduleToShow(source, blank), firstDay, lastDay, zone)) {
      const span = spanOf(occurrence, zone);
      const of = daysBetween(span.firstDay, span.lastDay) + 1;
      for (const { day, entries } of days) {
        if (day < span.firstDay || day > span.lastDay) continue;
        entries.push({
          ...source,
          occurrence,
          from: day === span.firstDay ? span.from : null,
          to: day === span.lastDay ? span.to : null,
          part: of > 1 ? { number: daysBetween(span.firstDay, day) + 1, of } : null,
        });
      }
    }
  }
  for (const { entries } of days) entries.sort(byTimeThenTitle);
  return days;
}
