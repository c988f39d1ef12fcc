import { fromWall, isWholeDay, MINUTE_MS } from '../time/wall-clock';

const WHOLE_DAY_RING_MINUTES = 9 * 60;
const MINUTES_PER_DAY = 24 * 60;

/**
 * When the reminder for something at `moment` rings, or null when that is past.
 * A whole day rings at 09:00, where only whole days of the offset count.
 * When the offset has already passed, it rings at the time itself.
 */
export function reminderTime(moment: string, remindMin: number, zone: string, now: number): number | null {
  const [due, leadMin] = isWholeDay(moment)
    ? [
        fromWall({ day: moment, minutes: WHOLE_DAY_RING_MINUTES }, zone),
        remindMin - (remindMin % MINUTES_PER_DAY),
      ]
    : [Date.parse(moment), remindMin];
  return [due - leadMin * MINUTE_MS, due].find((time) => time > now) ?? null;
}
