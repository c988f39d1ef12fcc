import { addDaysTo, fromWall, isWholeDay, MINUTE_MS } from '../time/wall-clock';

const WHOLE_DAY_RING_MINUTES = 9 * 60;
const MINUTES_PER_DAY = 24 * 60;

/** The time `remindMin` before `moment`. A whole day rings at 09:00, where only whole days of the offset count. */
export function timeBefore(moment: string, remindMin: number, zone: string): number {
  if (!isWholeDay(moment)) return Date.parse(moment) - remindMin * MINUTE_MS;
  const day = addDaysTo(moment, -Math.floor(remindMin / MINUTES_PER_DAY));
  return fromWall({ day, minutes: WHOLE_DAY_RING_MINUTES }, zone);
}

/**
 * When the reminder for something at `moment` rings, or null when that is past.
 * When the offset has already passed, it rings at the time itself.
 */
export function reminderTime(moment: string, remindMin: number, zone: string, now: number): number | null {
  return [remindMin, 0].map((offset) => timeBefore(moment, offset, zone)).find((time) => time > now) ?? null;
}
