import { randomUUID } from 'node:crypto';
import { Prisma } from '../../generated/client';
import type { Change } from '../rows/change';
import type { Stored } from '../rows/row-tables';
import type { Period, RemoteEvent } from './calendar-provider';

type Imported = Stored<'imported'>;

export function loadImported(change: Change, userId: string): Promise<Imported[]> {
  return change.load('imported', Prisma.sql`t."userId" = ${userId}::uuid AND t."deletedAt" IS NULL`);
}

/** Leaves only enough for devices to drop their copy. */
export function dropImported(change: Change, row: Imported, now: string): void {
  change.put('imported', {
    ...row,
    eventId: '',
    title: '',
    updatedAt: now,
    deletedAt: now,
    contenders: null,
  });
}

interface Import {
  userId: string;
  events: RemoteEvent[];
  period: Period;
  /** The events are all that the period holds, so whatever they lack is gone. */
  isWhole: boolean;
  now: string;
}

/** Makes the user's read-only rows match Google's events. A row that is the same keeps its revision. */
export async function importEvents(
  change: Change,
  { userId, events, period, isWhole, now }: Import,
): Promise<void> {
  if (events.length === 0 && !isWhole) return;
  const held = new Map((await loadImported(change, userId)).map((row) => [row.eventId, row]));
  const listed = new Set(events.map(({ id }) => id));
  const shown = new Set<string>();
  for (const { id: eventId, content, isHidden } of events) {
    if (!content || isHidden || content.times.endAt < period.from || content.times.startAt > period.to)
      continue;
    shown.add(eventId);
    const { startAt, endAt, allDay } = content.times;
    const fields = { title: content.title, startAt, endAt, allDay };
    const row = held.get(eventId);
    if (row && Object.entries(fields).every(([name, value]) => row[name as keyof Imported] === value))
      continue;
    const stamps = { rev: 0, updatedAt: now, deletedAt: null, contenders: {} };
    change.put('imported', { id: row?.id ?? randomUUID(), userId, eventId, ...fields, ...stamps });
  }
  // A deleted series may be named alone, without its occurrences.
  const deleted = new Set(events.filter(({ content }) => !content).map(({ id }) => id));
  for (const [eventId, row] of held) {
    const isNamed = listed.has(eventId) || deleted.has(eventId.replace(/_\d{8}\w*$/, ''));
    if ((isWhole || isNamed) && !shown.has(eventId)) dropImported(change, row, now);
  }
}
