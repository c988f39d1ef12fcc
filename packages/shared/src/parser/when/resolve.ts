import type { Card } from '../../schemas/card.schema';
import { addDaysTo, fromWall, MINUTE_MS, toWall, type WallTime } from '../../time/wall-clock';
import { shiftDay } from './calendar-days';
import { repeatRule } from './repeat-rule';
import { endAfter, minutesOfDayPart, readingsOf, startBefore, type Leaning } from './resolve-clock';
import { resolveDay } from './resolve-day';
import { hasDay, type When } from './when';

/** When and where the words were spoken. */
export interface Setting {
  now: number;
  zone: string;
  country: string;
}

export interface Hints {
  leaning: Leaning;
  /** The moment of the thought before, for "then at 4". */
  after?: WallTime;
}

export type Timing = Required<Pick<Card, 'at'>> & Pick<Card, 'until' | 'zone' | 'repeat' | 'ask'>;

const SMALL_HOURS_END = 4 * 60;
const LAST_YEAR = '3000';
const toInstant = (time: number): string => new Date(time).toISOString();

function startMinutes(when: When, leaning: Leaning): number[] {
  const clock = when.clocks?.[0];
  const end = when.end?.clocks?.[0];
  if (!clock) return when.dayPart ? [minutesOfDayPart(when.dayPart)] : [];
  if (!clock.half && end?.half && !hasDay(when.end ?? {})) return [startBefore(clock, end)];
  return readingsOf(clock, when.dayPart, leaning);
}

/** The days on which it could start, soonest first. A repeat offers the next round too, in case this one has passed. */
function startDays(when: When, today: string, country: string): string[] {
  const choices = when.weekdays?.map((weekday) => ({ ...when, weekdays: [weekday] })) ?? [when];
  if (when.otherDayOfMonth) choices.push({ ...when, dayOfMonth: when.otherDayOfMonth });
  const from = (day: string): string[] => choices.flatMap((choice) => resolveDay(choice, day, country) ?? []);
  const days = when.repeat || !hasDay(when) ? [...from(today), ...from(addDaysTo(today, 1))] : from(today);
  return days.filter((day) => day < LAST_YEAR && day > '1').sort();
}

function wholeDayEnd(when: When, day: string, country: string): string | undefined {
  if (when.end && hasDay(when.end)) return resolveDay(when.end, day, country);
  if (when.length && when.length.minutes === 0) return addDaysTo(shiftDay(day, when.length), -1);
  // "The first week of June".
  return when.nth !== undefined && !when.weekdays ? addDaysTo(day, 6) : undefined;
}

function timedEnd(when: When, start: WallTime, zone: string, country: string): number | undefined {
  const { end, length } = when;
  const clock = end?.clocks?.[0];
  const lastDay = when.repeat ? undefined : wholeDayEnd(when, start.day, country);
  if (lastDay)
    return fromWall(
      { day: lastDay, minutes: (end && startMinutes(end, undefined)[0]) ?? start.minutes },
      zone,
    );
  if (clock) return fromWall({ day: start.day, minutes: endAfter(start.minutes, clock) }, zone);
  return length?.minutes ? fromWall(start, zone) + length.minutes * MINUTE_MS : undefined;
}

function findStart(
  when: When,
  { now, zone: home, country }: Setting,
  { leaning, after }: Hints,
): { day: string; minutes?: number } | undefined {
  const zone = when.zone ?? home;
  const readings = startMinutes(when, leaning);
  if (after && !hasDay(when) && !when.repeat) {
    return { day: after.day, minutes: readings.find((minutes) => minutes >= after.minutes) ?? readings[0] };
  }
  const today = toWall(now, hasDay(when) ? home : zone).day;
  const days = startDays(when, today, country);
  const [firstDay] = days;
  if (!firstDay || readings.length === 0) return firstDay ? { day: firstDay } : undefined;
  // With no day, a bare hour is the next time that the clock shows it; so it is for "today", while there is one.
  const isOpen = !when.repeat && (!hasDay(when) || (when.daysAhead === 0 && !when.shift));
  const starts = days.flatMap((day) =>
    (isOpen ? readings : readings.slice(0, 1)).map((minutes) => ({ day, minutes })),
  );
  return starts.find((start) => fromWall(start, zone) > now) ?? starts[0];
}

function resolveOne(when: When, setting: Setting, hints: Hints): Timing | undefined {
  const { now, country } = setting;
  const zone = when.zone ?? setting.zone;
  const wallNow = toWall(now, setting.zone);
  const tick = when.repeat && { MINUTELY: 1, HOURLY: 60 }[when.repeat.frequency as string];
  const minutesAhead =
    when.shift?.minutes || (tick && !when.clocks ? tick * (when.repeat?.interval ?? 1) : 0);
  const found = findStart(when, setting, hints);
  if (!found) return undefined;
  const { day } = found;
  const lastDay = when.end && hasDay(when.end) ? resolveDay(when.end, day, country) : undefined;
  const repeat = when.repeat && repeatRule(when, when.repeat, day, lastDay);
  const isAfterMidnight = when.daysAhead === 1 && wallNow.minutes < SMALL_HOURS_END;
  const askTomorrow = isAfterMidnight ? 'tomorrow' : undefined;
  if (found.minutes === undefined && !minutesAhead) {
    const until = repeat ? undefined : wholeDayEnd(when, day, country);
    const isUsable = until !== undefined && until > day && until < LAST_YEAR;
    return {
      at: day,
      until: isUsable ? until : undefined,
      repeat,
      ask: day < wallNow.day ? 'past' : askTomorrow,
    };
  }
  const start = { day, minutes: found.minutes ?? wallNow.minutes };
  const isFromNow = found.minutes === undefined && day === wallNow.day;
  const at = (isFromNow ? now - (now % 1000) : fromWall(start, zone)) + minutesAhead * MINUTE_MS;
  const end = timedEnd(when, minutesAhead ? toWall(at, zone) : start, zone, country);
  const until = end !== undefined && end > at ? toInstant(end) : undefined;
  return { at: toInstant(at), until, zone, repeat, ask: at < now - MINUTE_MS ? 'past' : askTomorrow };
}

/** Puts what was said on the calendar. "Saturday and Sunday" and "at 8 and 4" give one timing each. */
export function resolveWhen(spoken: When, setting: Setting, hints: Hints): Timing[] {
  // "Until Friday" with no start is a deadline.
  const isDeadline = spoken.end && !spoken.repeat && !hasDay(spoken) && !spoken.clocks;
  const when = isDeadline ? { ...spoken, ...spoken.end, end: undefined } : spoken;
  const days =
    when.repeat || !when.weekdays
      ? [when]
      : when.weekdays.map((weekday) => ({ ...when, weekdays: [weekday] }));
  return days
    .flatMap((day) => day.clocks?.map((clock) => ({ ...day, clocks: [clock] })) ?? [day])
    .flatMap((one) => resolveOne(one, setting, hints) ?? []);
}
