import { scheduleSchema, type ItemType, type Schedule } from '../schemas/item.schema';
import { isWholeDay, MINUTE_MS } from '../time/wall-clock';
import { reminderTime } from './reminder';

export const SCHEDULE_FIELDS = scheduleSchema.keyof().options;
export const DEFAULT_EVENT_MINUTES = 60;

/** A schedule as people say and edit it. `at` and `until` are instants, or `YYYY-MM-DD` for whole days. */
export interface Timing {
  at: string | null;
  until: string | null;
  zone: string;
  repeat: string | null;
  remindMin: number | null;
  keepReminding: boolean;
}

export function noTiming(zone: string): Timing {
  return { at: null, until: null, zone, repeat: null, remindMin: null, keepReminding: false };
}

const toInstant = (moment: string | number): string => new Date(moment).toISOString();

function eventEnd(at: string, until: string | null): string {
  const isUsable = until !== null && isWholeDay(until) === isWholeDay(at) && until > at;
  if (isUsable) return toInstant(until);
  return toInstant(Date.parse(at) + (isWholeDay(at) ? 0 : DEFAULT_EVENT_MINUTES * MINUTE_MS));
}

/** The stored form of a timing. Events start and end, tasks are due, and notes have no time. */
export function toSchedule(type: ItemType, timing: Timing, now: number): Schedule {
  const { at, until, zone, repeat, remindMin, keepReminding } =
    type === 'note' || timing.at === null ? noTiming(timing.zone) : timing;
  const start = at === null ? null : toInstant(at);
  const ringsAt = at === null || remindMin === null ? null : reminderTime(at, remindMin, zone, now);
  return {
    startAt: type === 'event' ? start : null,
    endAt: type === 'event' && at !== null ? eventEnd(at, until) : null,
    dueAt: type === 'task' ? start : null,
    allDay: at !== null && isWholeDay(at),
    zone,
    remindMin,
    reminderAt: ringsAt === null ? null : toInstant(ringsAt),
    keepReminding,
    snoozedUntil: null,
    repeat,
    repeatFrom: repeat === null ? null : start,
  };
}

export function timingOf(schedule: Schedule): Timing {
  const { startAt, endAt, dueAt, allDay, zone, repeat, remindMin, keepReminding } = schedule;
  const toMoment = (instant: string | null): string | null =>
    allDay && instant ? instant.slice(0, 10) : instant;
  return { at: toMoment(startAt ?? dueAt), until: toMoment(endAt), zone, repeat, remindMin, keepReminding };
}

export function scheduleOf(item: Schedule): Schedule {
  return Object.fromEntries(SCHEDULE_FIELDS.map((field) => [field, item[field]])) as Schedule;
}
