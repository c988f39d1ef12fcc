import { format } from 'date-fns-tz';

export const MINUTE_MS = 60_000;
export const DAY_MS = 24 * 60 * MINUTE_MS;

/** What a clock and calendar on the wall show: `YYYY-MM-DD`, and minutes since midnight. */
export interface WallTime {
  day: string;
  minutes: number;
}

// Only the offset is asked of date-fns-tz: its other conversions pass through the device's own zone.
function lookUpOffset(instant: number, zone: string): number {
  const text = format(new Date(instant), 'xxx', { timeZone: zone });
  const minutes = Number(text.slice(1, 3)) * 60 + Number(text.slice(4, 6));
  return (text.startsWith('-') ? -minutes : minutes) * MINUTE_MS;
}

const midnightOffsets = new Map<string, number>();

function offsetAtUtcMidnight(dayNumber: number, zone: string): number {
  const key = `${zone} ${dayNumber}`;
  const offset = midnightOffsets.get(key) ?? lookUpOffset(dayNumber * DAY_MS, zone);
  midnightOffsets.set(key, offset);
  return offset;
}

/** Milliseconds that the zone is ahead of UTC. Intl is slow on phones, so only a day of change asks it again. */
export function zoneOffset(instant: number, zone: string): number {
  const dayNumber = Math.floor(instant / DAY_MS);
  const offset = offsetAtUtcMidnight(dayNumber, zone);
  return offset === offsetAtUtcMidnight(dayNumber + 1, zone) ? offset : lookUpOffset(instant, zone);
}

export function toWall(instant: number, zone: string): WallTime {
  const shifted = new Date(instant + zoneOffset(instant, zone));
  return {
    day: shifted.toISOString().slice(0, 10),
    minutes: shifted.getUTCHours() * 60 + shifted.getUTCMinutes(),
  };
}

/** A time that daylight saving skips moves forward by the gap; one that it repeats means the first. */
export function fromWall({ day, minutes }: WallTime, zone: string): number {
  const asUtc = Date.parse(day) + minutes * MINUTE_MS;
  const before = zoneOffset(asUtc - DAY_MS, zone);
  const after = zoneOffset(asUtc + DAY_MS, zone);
  const fits = (offset: number): boolean => zoneOffset(asUtc - offset, zone) === offset;
  return asUtc - (!fits(before) && fits(after) ? after : before);
}

export function addDaysTo(day: string, days: number): string {
  return new Date(Date.parse(day) + days * DAY_MS).toISOString().slice(0, 10);
}

export function daysBetween(from: string, to: string): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

/** 0 is Monday. */
export function weekdayOf(day: string): number {
  return (new Date(day).getUTCDay() + 6) % 7;
}

/** A moment is an instant, or `YYYY-MM-DD` for a whole day. */
export function isWholeDay(moment: string): boolean {
  return moment.length === 10;
}

export function dayOfMoment(moment: string, zone: string): string {
  return isWholeDay(moment) ? moment : toWall(Date.parse(moment), zone).day;
}
