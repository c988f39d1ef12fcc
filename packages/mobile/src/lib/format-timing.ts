import { dayOfMoment, isWholeDay, toWall, zoneCity, zoneOffset, type Timing } from '@organizer/shared';
import { formatRepeat } from './format-repeat';
import { formatClock, formatNearDay } from './format-time';

export interface Viewpoint {
  homeZone: string;
  today: string;
  /** The day that a heading above already names, so that the line need not. */
  namedDay?: string;
}

function formatDays(
  at: string,
  until: string | null,
  { homeZone, today, namedDay }: Viewpoint,
): string | false {
  const day = dayOfMoment(at, homeZone);
  const first = formatNearDay(day, today);
  if (until !== null && isWholeDay(until) && until > day) return `${first} to ${formatNearDay(until, today)}`;
  return day !== namedDay && first;
}

function formatClocks(instant: number, zone: string, homeZone: string): string[] {
  const atHome = formatClock(toWall(instant, homeZone).minutes);
  if (zoneOffset(instant, zone) === zoneOffset(instant, homeZone)) return [atHome];
  return [atHome, `${formatClock(toWall(instant, zone).minutes)} ${zoneCity(zone)}`];
}

/** A row's second line: "Thu · 2:00 PM", "10:00 AM · 3:00 PM London", "8:00 PM · Every Monday", or "" with no date. */
export function formatTiming(
  { at, until, zone, repeat }: Pick<Timing, 'at' | 'until' | 'zone' | 'repeat'>,
  viewpoint: Viewpoint,
): string {
  if (at === null) return '';
  const clocks = isWholeDay(at) ? [] : formatClocks(Date.parse(at), zone, viewpoint.homeZone);
  return [formatDays(at, until, viewpoint), ...clocks, repeat && formatRepeat(repeat)]
    .filter(Boolean)
    .join(' · ');
}
