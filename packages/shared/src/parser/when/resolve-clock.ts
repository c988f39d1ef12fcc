import type { Clock, DayPart } from './when';

const HOUR = 60;
export const HALF_DAY = 12 * HOUR;

const DAY_PART_HOURS: Record<DayPart, number> = {
  morning: 9,
  lunchtime: 12,
  afternoon: 15,
  endOfDay: 17,
  evening: 18,
  night: 20,
};

export const minutesOfDayPart = (dayPart: DayPart): number => DAY_PART_HOURS[dayPart] * HOUR;

/** Which half of the day the rest of the thought points to: "dinner", "wake". */
export type Leaning = 'am' | 'pm' | undefined;

/** Minutes after midnight that the time may mean, likeliest first. Past 24 hours is the small hours of the next day. */
export function readingsOf(
  { hour, minute, half }: Clock,
  dayPart: DayPart | undefined,
  leaning: Leaning,
): number[] {
  if (hour > 12) return [hour * HOUR + minute];
  const am = (hour % 12) * HOUR + minute;
  const pm = am + HALF_DAY;
  const isSmallHour = dayPart === 'night' && (hour === 12 || hour < 5);
  if (half === 'pm') return [pm];
  if (isSmallHour) return [pm + HALF_DAY];
  if (half === 'am' || dayPart === 'morning') return [am];
  if (dayPart && dayPart !== 'lunchtime') return [pm];
  if (hour === 12) return [pm];
  if (hour <= 6) return [leaning === 'am' && hour >= 4 ? am : pm];
  if (leaning === 'am' || dayPart) return [am];
  return leaning === 'pm' && hour < 11 ? [pm] : [am, pm];
}

/** The first time after `start` that the clock shows this. */
export function endAfter(start: number, clock: Clock): number {
  const [reading = 0] = readingsOf(clock, undefined, undefined);
  const step = clock.half ? 2 * HALF_DAY : HALF_DAY;
  return start + ((((reading - start) % step) + step) % step || step);
}

/** "From 7 to 9 pm" starts at the last 7 before the end. */
export function startBefore(clock: Clock, end: Clock): number {
  const [endMinutes = 0] = readingsOf(end, undefined, undefined);
  const pm = ((clock.hour % 12) + 12) * HOUR + clock.minute;
  return pm < endMinutes || endMinutes < 5 * HOUR ? pm : pm - HALF_DAY;
}
