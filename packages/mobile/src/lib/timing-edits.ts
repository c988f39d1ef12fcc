import {
  addDaysTo,
  dayOfMoment,
  daysBetween,
  DEFAULT_EVENT_MINUTES,
  fromWall,
  isWholeDay,
  MINUTE_MS,
  repeatParts,
  toWall,
  weekdayOf,
  type Timing,
  type WallTime,
} from '@organizer/shared';

export const WEEKDAY_CODES = ['MO', 'TU', 'WE', 'TH', 'FR', 'SA', 'SU'] as const;

export type DatedTiming = Timing & { at: string };

export const isDated = (timing: Timing): timing is DatedTiming => timing.at !== null;
export const weekdayCode = (day: string): string => WEEKDAY_CODES[weekdayOf(day)] ?? 'MO';

const instantAt = (wall: WallTime, zone: string): string => new Date(fromWall(wall, zone)).toISOString();

/** A whole day reads as its midnight. */
export function wallOf(moment: string, zone: string): WallTime {
  return isWholeDay(moment) ? { day: moment, minutes: 0 } : toWall(Date.parse(moment), zone);
}

/** When an event ends, be it stated or not. */
export function endOf({ at, until }: DatedTiming): string {
  return (
    until ??
    (isWholeDay(at) ? at : new Date(Date.parse(at) + DEFAULT_EVENT_MINUTES * MINUTE_MS).toISOString())
  );
}

/** The end keeps its distance from the start. */
function startingAt(timing: Timing, at: string): DatedTiming {
  const { at: before, until } = timing;
  if (before === null || until === null || isWholeDay(before) !== isWholeDay(at))
    return { ...timing, at, until: null };
  const end = new Date(Date.parse(at) + Date.parse(until) - Date.parse(before)).toISOString();
  return { ...timing, at, until: end.slice(0, at.length) };
}

/** "Every Monday" moved to a Tuesday becomes "Every Tuesday", and "on the 3rd" follows likewise. */
function repeatOn(repeat: string | null, day: string): string | null {
  if (repeat === null || repeat.includes('BYSETPOS')) return repeat;
  return repeat
    .replace(/BYDAY=[A-Z]{2}(?=;|$)/, `BYDAY=${weekdayCode(day)}`)
    .replace(/BYMONTHDAY=\d+(?=;|$)/, `BYMONTHDAY=${Number(day.slice(8))}`)
    .replace(/BYMONTH=\d+(?=;|$)/, `BYMONTH=${Number(day.slice(5, 7))}`);
}

/** The time of day stays. */
export function withDay(timing: Timing, day: string): DatedTiming {
  const { at, zone, repeat } = timing;
  const moment = at === null || isWholeDay(at) ? day : instantAt({ ...wallOf(at, zone), day }, zone);
  return { ...startingAt(timing, moment), repeat: repeatOn(repeat, day) };
}

/** Null means all day. */
export function withClock(timing: DatedTiming, minutes: number | null): DatedTiming {
  const day = dayOfMoment(timing.at, timing.zone);
  return startingAt(timing, minutes === null ? day : instantAt({ day, minutes }, timing.zone));
}

/** An end that is not after the start means the next day, as for a party from 21:00 to 01:00. */
export function withEnd(timing: DatedTiming, end: WallTime): DatedTiming {
  const { at, zone } = timing;
  if (isWholeDay(at)) return { ...timing, until: end.day > at ? end.day : null };
  const firstDay = dayOfMoment(at, zone);
  const spansDays = daysBetween(firstDay, dayOfMoment(endOf(timing), zone)) > 1;
  const onDay = (day: string): string => instantAt({ ...end, day }, zone);
  const until = onDay(spansDays ? end.day : firstDay);
  return { ...timing, until: until > at ? until : onDay(addDaysTo(firstDay, 1)) };
}

/** The clock keeps its reading: 15:00 in Berlin becomes 15:00 in London. */
export function withZone(timing: DatedTiming, zone: string): DatedTiming {
  const { at } = timing;
  return { ...startingAt(timing, isWholeDay(at) ? at : instantAt(wallOf(at, timing.zone), zone)), zone };
}

/** The start moves on to the first of the rule's weekdays. */
export function withRepeat(timing: DatedTiming, repeat: string | null): DatedTiming {
  const day = dayOfMoment(timing.at, timing.zone);
  const weekdays = repeatParts(repeat ?? '').BYDAY?.split(',') ?? [];
  const first = WEEKDAY_CODES.map((_, ahead) => addDaysTo(day, ahead)).find((each) =>
    weekdays.includes(weekdayCode(each)),
  );
  return { ...withDay(timing, first ?? day), repeat };
}
