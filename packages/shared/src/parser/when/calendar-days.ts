import { addDaysTo, weekdayOf } from '../../time/wall-clock';
import { LAST, type Length } from './when';

export const yearOf = (day: string): number => Number(day.slice(0, 4));
export const monthOf = (day: string): number => Number(day.slice(5, 7));
export const dayOfMonthOf = (day: string): number => Number(day.slice(8));

const daysInMonth = (year: number, month: number): number => new Date(Date.UTC(year, month, 0)).getUTCDate();

/** A month past 12 runs into the next year; a day that the month lacks becomes its last. */
export function dayIn(year: number, month: number, dayOfMonth: number): string {
  const last = daysInMonth(year, month);
  const date = Date.UTC(year, month - 1, dayOfMonth === LAST ? last : Math.min(dayOfMonth, last));
  return new Date(date).toISOString().slice(0, 10);
}

/** The day itself, if it is that weekday. */
export const nextWeekday = (from: string, weekday: number): string =>
  addDaysTo(from, (weekday - weekdayOf(from) + 7) % 7);

export const mondayOf = (day: string): string => addDaysTo(day, -weekdayOf(day));

export function nthWeekday(year: number, month: number, weekday: number, nth: number): string {
  if (nth === LAST) return nextWeekday(addDaysTo(dayIn(year, month, LAST), -6), weekday);
  return addDaysTo(nextWeekday(dayIn(year, month, 1), weekday), 7 * (nth - 1));
}

export function shiftDay(day: string, { months, days, workdays }: Length): string {
  let shifted = addDaysTo(dayIn(yearOf(day), monthOf(day) + months, dayOfMonthOf(day)), days);
  for (let left = Math.abs(workdays); left > 0;) {
    shifted = addDaysTo(shifted, Math.sign(workdays));
    if (weekdayOf(shifted) < 5) left--;
  }
  return shifted;
}
