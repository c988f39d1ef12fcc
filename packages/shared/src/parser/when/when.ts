export interface Clock {
  hour: number;
  minute: number;
  /** Left out for a bare hour, which the words around it settle. */
  half?: 'am' | 'pm';
}

export type DayPart = 'morning' | 'lunchtime' | 'afternoon' | 'endOfDay' | 'evening' | 'night';

export interface Length {
  months: number;
  days: number;
  workdays: number;
  minutes: number;
}

export interface Repeat {
  frequency: 'MINUTELY' | 'HOURLY' | 'DAILY' | 'WEEKLY' | 'MONTHLY' | 'YEARLY';
  interval: number;
}

/** The last of its kind, as `dayOfMonth` or `nth`. */
export const LAST = -1;

/** What was said about time, before any calendar is consulted. */
export interface When {
  daysAhead?: number;
  /** 0 is Monday. */
  weekdays?: number[];
  weeksAhead?: number;
  monthsAhead?: number;
  yearsAhead?: number;
  year?: number;
  month?: number;
  dayOfMonth?: number;
  /** "The 1st and 15th". */
  otherDayOfMonth?: number;
  /** "3/4": the month and day swap in most locales. */
  isOrderUnclear?: boolean;
  /** Which weekday, or with none which week, of the month. */
  nth?: number;
  holiday?: string;
  /** "A week from …", "in ten minutes". */
  shift?: Length;
  /** The weekday is the first one from the shifted day: "the Sunday before Easter". */
  isCountedFrom?: boolean;
  clocks?: Clock[];
  dayPart?: DayPart;
  zone?: string;
  end?: When;
  length?: Length;
  repeat?: Repeat;
  leadMinutes?: number;
  /** "Last Friday", "two days ago". */
  isPast?: boolean;
  /** "In June", "on Sundays", "Friday's": these often only describe something. */
  isLoose?: boolean;
}

export const DAY_FIELDS = [
  'daysAhead',
  'weekdays',
  'weeksAhead',
  'monthsAhead',
  'year',
  'yearsAhead',
  'month',
  'dayOfMonth',
  'isOrderUnclear',
  'nth',
  'holiday',
  'shift',
] as const;

export const hasDay = (when: When): boolean => DAY_FIELDS.some((field) => when[field] !== undefined);

export const hasTime = (when: When): boolean =>
  when.clocks !== undefined || when.dayPart !== undefined || Boolean(when.shift?.minutes);

/** Whether it says when something happens, and not only how long it lasts or how early to ring. */
export const isDate = (when: When): boolean =>
  !when.isPast && (hasDay(when) || hasTime(when) || when.repeat !== undefined || when.end !== undefined);

const namesOneDay = (when: When): boolean =>
  when.daysAhead !== undefined || when.dayOfMonth !== undefined || when.holiday !== undefined;

const SIMPLE_FIELDS = [
  'weekdays',
  'weeksAhead',
  'monthsAhead',
  'year',
  'month',
  'nth',
  'dayPart',
  'zone',
] as const;

/** Whether the two cannot both describe one moment. */
export function clashes(a: When, b: When): boolean {
  if (namesOneDay(a) && namesOneDay(b)) return true;
  if (a.repeat && b.repeat && a.repeat.frequency !== b.repeat.frequency) return !a.weekdays && !b.weekdays;
  const isSaidTwice = (['clocks', 'shift', 'end', 'length', 'leadMinutes'] as const).some(
    (field) => field in a && field in b,
  );
  return (
    isSaidTwice ||
    SIMPLE_FIELDS.some((field) => field in a && field in b && String(a[field]) !== String(b[field]))
  );
}

/** Said apart from each other, two days are two dates even if they could be one. */
export const competes = (a: When, b: When): boolean => clashes(a, b) || (hasDay(a) && hasDay(b));

export function combine(a: When, b: When): When {
  const both = { ...a, ...b, isLoose: Boolean(a.isLoose && b.isLoose) };
  // "Every other week on Mondays" and "the first Monday, monthly": the stated rule beats the implied one.
  if (a.repeat && b.repeat && b.weekdays && b.repeat.interval === 1) both.repeat = a.repeat;
  return both;
}

/** `better` replaces as much of `first` as it speaks of: "Thursday at 2, no, Friday" keeps the 2. */
export function correct(first: When, better: When): When {
  const onlyRenumbers = better.dayOfMonth !== undefined && better.month === undefined;
  const onlyRenames = better.weekdays !== undefined && better.weeksAhead === undefined;
  const replaced: string[] = [
    ...(hasDay(better) ? DAY_FIELDS : []),
    ...(better.dayPart || better.shift?.minutes ? ['clocks', 'dayPart'] : []),
    ...(better.clocks && first.shift?.minutes ? ['shift'] : []),
  ].filter((field) => !(field === 'month' && onlyRenumbers) && !(field === 'weeksAhead' && onlyRenames));
  const kept: When = Object.fromEntries(Object.entries(first).filter(([field]) => !replaced.includes(field)));
  const [old, clock] = [first.clocks?.[0], better.clocks?.[0]];
  // "7 pm, no, 8" stays in the evening.
  const keepsHalf =
    old?.half &&
    clock &&
    !clock.half &&
    !better.dayPart &&
    Math.abs((old.hour % 12) - (clock.hour % 12)) <= 4;
  return { ...kept, ...better, ...(keepsHalf && { clocks: [{ ...clock, half: old.half }] }), isLoose: false };
}
