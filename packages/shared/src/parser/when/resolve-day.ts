import { addDaysTo, weekdayOf } from '../../time/wall-clock';
import {
  dayIn,
  dayOfMonthOf,
  mondayOf,
  monthOf,
  nextWeekday,
  nthWeekday,
  shiftDay,
  yearOf,
} from './calendar-days';
import { holidayIn } from './holidays';
import { LAST, type When } from './when';

const FRIDAY = 4;
const MONTH_FIRST_COUNTRIES = ['US', 'PH', 'CA', 'JP', 'CN', 'KR', 'TW'];

/** The first of `count` candidates that fits. */
function firstThat(
  count: number,
  candidate: (step: number) => string | undefined,
  fits: (day: string) => boolean,
): string | undefined {
  for (let step = 0; step < count; step++) {
    const day = candidate(step);
    if (day && fits(day)) return day;
  }
  return undefined;
}

function dayWithinMonth(when: When, year: number, month: number): string | undefined {
  const { dayOfMonth, nth } = when;
  const weekday = when.weekdays?.[0];
  if (dayOfMonth !== undefined) {
    const day = dayIn(year, month, dayOfMonth);
    return dayOfMonth === LAST || dayOfMonthOf(day) === dayOfMonth ? day : undefined;
  }
  if (weekday !== undefined) return nthWeekday(year, month, weekday, nth ?? 1);
  return nth === LAST
    ? addDaysTo(dayIn(year, month, LAST), -6)
    : dayIn(year, month, 7 * ((nth ?? 1) - 1) + 1);
}

function calendarDate(when: When, today: string): string | undefined {
  const [thisYear, thisMonth] = [yearOf(today), monthOf(today)];
  const year = when.year ?? (when.yearsAhead === undefined ? undefined : thisYear + when.yearsAhead);
  const isAhead = (day: string): boolean => day >= today;
  const isWholeMonth = when.dayOfMonth === undefined && when.nth === undefined;
  const { month, monthsAhead } = when;
  if (isWholeMonth && (monthsAhead === 0 || (month === thisMonth && (year ?? thisYear) === thisYear))) {
    return when.weekdays ? nextWeekday(today, when.weekdays[0] ?? 0) : dayIn(thisYear, thisMonth, LAST);
  }
  if (month !== undefined) {
    if (year !== undefined) return dayWithinMonth(when, year, month);
    return firstThat(9, (step) => dayWithinMonth(when, thisYear + step, month), isAhead);
  }
  const inMonth = (step: number): string | undefined => dayWithinMonth(when, thisYear, thisMonth + step);
  if (monthsAhead !== undefined) return inMonth(monthsAhead);
  // "Friday the 13th" is the 13th that is a Friday, if one is near.
  const agreeing =
    when.weekdays && firstThat(4, inMonth, (day) => isAhead(day) && weekdayOf(day) === when.weekdays?.[0]);
  return agreeing ?? firstThat(4, inMonth, isAhead);
}

function dayOfWeek({ weekdays, weeksAhead }: When, today: string): string {
  const weekday = weekdays?.[0];
  if (weeksAhead === undefined) return nextWeekday(today, weekday ?? weekdayOf(today));
  const day = addDaysTo(mondayOf(today), 7 * weeksAhead + (weekday ?? (weeksAhead === 0 ? FRIDAY : 0)));
  if (day >= today) return day;
  // "This weekend" on a Sunday is today.
  return weekday === undefined || weekday === 5 ? today : nextWeekday(today, weekday);
}

function unshiftedDay(when: When, today: string, country: string): string | undefined {
  const { holiday, month, dayOfMonth } = when;
  if (holiday) {
    const inYear = (step: number): string | undefined =>
      holidayIn(holiday, (when.year ?? yearOf(today) + (when.yearsAhead ?? 0)) + step, country);
    return when.year ? inYear(0) : firstThat(2, inYear, (day) => day >= today);
  }
  if (when.isOrderUnclear && !MONTH_FIRST_COUNTRIES.includes(country)) {
    return calendarDate({ ...when, month: dayOfMonth, dayOfMonth: month }, today);
  }
  if ((month ?? dayOfMonth ?? when.monthsAhead ?? when.nth) !== undefined) return calendarDate(when, today);
  return when.daysAhead === undefined ? dayOfWeek(when, today) : addDaysTo(today, when.daysAhead);
}

/** The day that was meant, counted from `today`; nothing when the calendar has no such day. */
export function resolveDay(when: When, today: string, country: string): string | undefined {
  const { shift, weekdays } = when;
  const day = unshiftedDay(when.isCountedFrom ? { ...when, weekdays: undefined } : when, today, country);
  if (!day || !shift) return day;
  const weekday = weekdays?.[0];
  if (weekday !== undefined && when.isCountedFrom) return nextWeekday(shiftDay(day, shift), weekday);
  if (weekday === undefined || when.daysAhead === undefined) return shiftDay(day, shift);
  // "In two weeks on Tuesday" is that week's Tuesday.
  const shifted = shiftDay(day, shift);
  return nextWeekday(shift.months === 0 ? mondayOf(shifted) : shifted, weekday);
}
