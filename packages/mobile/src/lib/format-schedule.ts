import { dayOfMoment, isWholeDay, toWall, zoneCity, zoneOffset, type ItemType } from '@organizer/shared';
import { deviceLocale } from './device';
import { formatClock, formatDate } from './format-time';
import { endOf, wallOf, type DatedTiming } from './timing-edits';

export const MINUTES_PER_DAY = 24 * 60;

const LEAD_UNITS = [
  ['week', 7 * MINUTES_PER_DAY],
  ['day', MINUTES_PER_DAY],
  ['hour', 60],
] as const;

const zoneNames = new Map<string, string>();

/** "EST" where the locale has such a name, else the city. */
function nameZone(instant: number, zone: string): string {
  const key = `${zone} ${zoneOffset(instant, zone)}`;
  const options = { timeZone: zone, hour: 'numeric', timeZoneName: 'short' } as const;
  const name =
    zoneNames.get(key) ??
    /\b[A-Z]{3,4}$/.exec(new Intl.DateTimeFormat(deviceLocale(), options).format(instant))?.[0] ??
    zoneCity(zone);
  zoneNames.set(key, name);
  return name;
}

/** "2–3 PM", "11:30 AM–1 PM" or "14:00–15:00". */
export function formatClockRange(from: number, to: number): string {
  const brief = (minutes: number): string => formatClock(minutes).replace(/:00(?=\s[AP]\.?M)/i, '');
  const [first, last] = [brief(from), brief(to)];
  const half = /\s[AP]\.?M\.?$/i.exec(last)?.[0];
  return `${half && first.endsWith(half) && from < to ? first.slice(0, -half.length) : first}–${last}`;
}

/** A date chip's words, in the home zone: "Thu, Jan 7 · 2–3 PM EST". */
export function formatSchedule(type: ItemType, timing: DatedTiming, homeZone: string, today: string): string {
  const [start, end] = [wallOf(timing.at, homeZone), wallOf(endOf(timing), homeZone)];
  const date = formatDate(start.day, today);
  if (isWholeDay(timing.at)) {
    return type === 'event' && end.day > start.day ? `${date} to ${formatDate(end.day, today)}` : date;
  }
  const clock = type === 'event' ? formatClockRange(start.minutes, end.minutes) : formatClock(start.minutes);
  return `${date} · ${clock} ${nameZone(Date.parse(timing.at), homeZone)}`;
}

/** "3:00 PM in London is 4:00 PM in Berlin", or null when the two zones agree. */
export function formatBothZones({ at, zone }: DatedTiming, homeZone: string, today: string): string | null {
  const instant = Date.parse(at);
  if (isWholeDay(at) || zoneOffset(instant, zone) === zoneOffset(instant, homeZone)) return null;
  const isSameDay = dayOfMoment(at, zone) === dayOfMoment(at, homeZone);
  const reading = (where: string): string => {
    const { day, minutes } = toWall(instant, where);
    return `${isSameDay ? '' : `${formatDate(day, today)}, `}${formatClock(minutes)} in ${zoneCity(where)}`;
  };
  return `${reading(zone)} is ${reading(homeZone)}`;
}

/** "10 min before". Something that lasts all day rings in the morning, and only whole days count. */
export function formatLead(remindMin: number, isAllDay: boolean): string {
  const lead = isAllDay ? remindMin - (remindMin % MINUTES_PER_DAY) : remindMin;
  if (lead === 0) return isAllDay ? 'That morning' : 'At the time';
  const [unit, minutes] = LEAD_UNITS.find(([, length]) => lead % length === 0) ?? [];
  return minutes ? `${lead / minutes} ${unit}${lead === minutes ? '' : 's'} before` : `${lead} min before`;
}
