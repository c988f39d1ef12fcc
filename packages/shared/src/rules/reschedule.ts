import type { ItemFields, ItemType, Schedule } from '../schemas/item.schema';
import { fromWall, isWholeDay, toWall } from '../time/wall-clock';
import { currentOccurrence, nextOccurrence, type Occurrence } from './repeat';
import { timingOf, toSchedule, type Timing } from './schedule';

type Scheduled = Schedule & { type: ItemType };

/** The item at another time in the same series: later repeats still count from the first. */
function withinSeries(item: Scheduled, timing: Timing, now: number): Schedule {
  const schedule = toSchedule(item.type, timing, now);
  return { ...schedule, repeatFrom: schedule.repeatFrom && (item.repeatFrom ?? item.startAt ?? item.dueAt) };
}

/** The timing that the user sees and edits: that of the open occurrence. */
export function shownTiming(item: Schedule, now: number, homeZone: string): Timing {
  return currentOccurrence(item, now, homeZone) ?? timingOf(item);
}

/** The schedule after an edit. Only a new time or a new rule starts the series afresh. */
export function retimed(item: Scheduled, timing: Timing, now: number, homeZone: string): Schedule {
  const shown = shownTiming(item, now, homeZone);
  const isSameSeries = timing.at === shown.at && timing.repeat === shown.repeat && timing.zone === shown.zone;
  return isSameSeries ? withinSeries(item, timing, now) : toSchedule(item.type, timing, now);
}

/** What "done" changes: the row moves on to `next`, or closes when there is none. */
export function finished(item: Scheduled, next: Occurrence | null, now: number): Partial<ItemFields> {
  return next ? withinSeries(item, next, now) : { status: 'done' };
}

/**
 * A task moved to `day`, or to no date. It keeps its time of day unless that has passed.
 * A repeat cannot be without a date, so it moves on to its next occurrence.
 */
export function postponed(task: Scheduled, day: string | null, now: number, homeZone: string): Schedule {
  const timing = shownTiming(task, now, homeZone);
  if (day === null)
    return withinSeries(task, nextOccurrence(task, now, homeZone) ?? { ...timing, at: null }, now);
  if (timing.at === null || isWholeDay(timing.at)) return withinSeries(task, { ...timing, at: day }, now);
  const time = fromWall({ ...toWall(Date.parse(timing.at), homeZone), day }, homeZone);
  const at = time > now || timing.repeat !== null ? new Date(time).toISOString() : day;
  return withinSeries(task, { ...timing, at }, now);
}

/**
 * The schedule once the home zone changes, or null when it stays as it is. Repeating tasks keep their
 * wall time, and whole days ring at 09:00 in the new zone. Events and one-off times keep their instant.
 */
export function rezoned(item: Scheduled, from: string, to: string, now: number): Schedule | null {
  const timing = timingOf(item);
  if (timing.at === null) return null;
  if (item.allDay) {
    const mayRing = item.remindMin !== null && (item.repeat !== null || timing.at >= toWall(now, to).day);
    return mayRing && item.zone !== to ? withinSeries(item, { ...timing, zone: to }, now) : null;
  }
  if (item.type !== 'task' || item.repeat === null || item.zone !== from) return null;
  const sameWallTime = (instant: string): string =>
    new Date(fromWall(toWall(Date.parse(instant), from), to)).toISOString();
  const moved = toSchedule('task', { ...timing, at: sameWallTime(timing.at), zone: to }, now);
  return { ...moved, repeatFrom: sameWallTime(item.repeatFrom ?? timing.at) };
}
