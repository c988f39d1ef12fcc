import { RRuleTemporal } from 'rrule-temporal';
import type { Schedule } from '../schemas/item.schema';
import { addDaysTo, DAY_MS, dayOfMoment, fromWall, MINUTE_MS, toWall, zoneOffset } from '../time/wall-clock';
import { timingOf, type Timing } from './schedule';

/** One time that an item happens. */
export type Occurrence = Timing & { at: string };

/** An impossible rule, such as every 30 February, gives up after this much work. */
const WORK_LIMITS = { maxIterations: 2000, maxCandidateEvaluations: 20_000 };
/** Everyday rules have few dates to try in a period. Limiting those would turn off the library's quick arithmetic. */
const EVERYDAY_PARTS = new Set(['FREQ', 'INTERVAL', 'BYDAY', 'BYMONTHDAY', 'BYMONTH', 'WKST', 'UNTIL']);
const MOST_IN_A_RANGE = 200;
const SHORTEST_MONTH_DAYS = 28;
const END_OF_DATES = Date.UTC(9999, 0);

/** The parts of a rule by name: `FREQ=DAILY;COUNT=3` gives `{ FREQ: 'DAILY', COUNT: '3' }`. */
export function repeatParts(repeat: string): Partial<Record<string, string>> {
  return Object.fromEntries(repeat.split(';').map((part) => part.split('=') as [string, string]));
}

// Rules run on wall times dressed as UTC, so neither daylight saving nor the device's zone can shift them.
const toWallMs = (instant: number, zone: string): number => instant + zoneOffset(instant, zone);
const fromWallMs = (wall: number, zone: string): number => fromWall(toWall(wall, 'UTC'), zone);
const toStamp = (wall: number): string => new Date(wall).toISOString().replace(/[-:]|\.\d+/g, '');

/** RRULE skips a month that lacks the 30th; people mean that month's last day. */
export function shortMonthParts(parts: ReturnType<typeof repeatParts>, start: Date): Record<string, string> {
  const { FREQ, BYDAY, BYSETPOS, BYHOUR, BYMONTH, BYMONTHDAY } = parts;
  const day = Number(BYMONTHDAY ?? start.getUTCDate());
  const isByDate = (FREQ === 'MONTHLY' || FREQ === 'YEARLY') && !(BYDAY ?? BYSETPOS ?? BYHOUR);
  if (!isByDate || BYMONTH?.includes(',') || !(day > SHORTEST_MONTH_DAYS && day <= 31)) return {};
  return {
    BYMONTHDAY: [28, 29, 30, 31].filter((each) => each <= day).join(','),
    BYSETPOS: '-1',
    ...(FREQ === 'YEARLY' && { BYMONTH: BYMONTH ?? String(start.getUTCMonth() + 1) }),
  };
}

function wallUntil(until: string, zone: string): string {
  if (!until.endsWith('Z')) return until.includes('T') ? `${until}Z` : until;
  const instant = Date.parse(until.replace(/(....)(..)(..)T(..)(..)/, '$1-$2-$3T$4:$5:'));
  return toStamp(toWallMs(instant, zone));
}

function compile(repeat: string, wallStart: number, zone: string): RRuleTemporal {
  const parts = repeatParts(repeat);
  const rule = Object.entries({
    ...parts,
    ...shortMonthParts(parts, new Date(wallStart)),
    ...(parts.UNTIL && { UNTIL: wallUntil(parts.UNTIL, zone) }),
  });
  const text = rule.map((part) => part.join('=')).join(';');
  const isEveryday = Object.keys(parts).every((name) => EVERYDAY_PARTS.has(name));
  return new RRuleTemporal({
    rruleString: `DTSTART:${toStamp(wallStart)}\nRRULE:${text}`,
    ...WORK_LIMITS,
    ...(isEveryday && { maxCandidateEvaluations: undefined }),
  });
}

function askRule(rule: RRuleTemporal, after: number, zone: string): number {
  let wall: number | undefined = toWallMs(after, zone);
  // Reminders go by whole minutes, and in the hour that clocks repeat a later wall time can be an earlier instant.
  while ((wall = rule.next(new Date(wall - (wall % MINUTE_MS) + MINUTE_MS), true)?.epochMilliseconds)) {
    if (wall > END_OF_DATES) break;
    const start = fromWallMs(wall, zone);
    if (start > after) return start;
  }
  return Infinity;
}

interface Series {
  rule?: RRuleTemporal;
  /** Stretches with no start in them before `next`. Screens and reminders ask about the same ones at every edit. */
  gaps: { after: number; next: number }[];
}

const knownSeries = new Map<string, Series>();

/** The rule's first start after `after`, both as they are stored. An unusable rule does not repeat. */
function startAfter(
  { repeat, repeatFrom, startAt, dueAt, allDay, zone }: Schedule,
  after: number,
): number | null {
  if (repeat === null) return null;
  const ruleZone = allDay ? 'UTC' : zone;
  const first = repeatFrom ?? startAt ?? dueAt ?? '';
  const key = `${repeat} ${first} ${zone} ${allDay}`;
  const series = knownSeries.get(key) ?? { gaps: [] };
  knownSeries.set(key, series);
  let gap = series.gaps.find((each) => each.after <= after && after < each.next);
  if (!gap) {
    try {
      series.rule ??= compile(repeat, toWallMs(Date.parse(first), ruleZone), zone);
      gap = { after, next: askRule(series.rule, after, ruleZone) };
    } catch {
      gap = { after, next: Infinity };
    }
    series.gaps = [gap, ...series.gaps.slice(0, MOST_IN_A_RANGE)];
  }
  return gap.next === Infinity ? null : gap.next;
}

/**
 * The item's occurrences that start at or after the instant `from`, soonest first; whole days count from
 * the day that `from` falls on in `zone`. The stored one is the first: those before it are done.
 */
export function* occurrencesFrom(
  schedule: Schedule,
  from: number,
  zone: string,
): Generator<Occurrence, void> {
  const stored = schedule.startAt ?? schedule.dueAt;
  if (stored === null) return;
  const timing = timingOf(schedule);
  const toMoment = (time: number): string => new Date(time).toISOString().slice(0, schedule.allDay ? 10 : 24);
  const earliest = schedule.allDay ? Date.parse(toWall(from, zone).day) : from;
  const length = lengthOf(schedule);
  let start: number | null = Date.parse(stored);
  if (start < earliest) start = startAfter(schedule, earliest - 1);
  while (start !== null) {
    yield { ...timing, at: toMoment(start), until: timing.until && toMoment(start + length) };
    start = startAfter(schedule, schedule.allDay ? start + DAY_MS - 1 : start);
  }
}

function lengthOf({ startAt, endAt }: Schedule): number {
  return startAt && endAt ? Math.max(0, Date.parse(endAt) - Date.parse(startAt)) : 0;
}

/** The occurrences that are not over at `instant`. A whole day lasts until midnight in `zone`. */
function occurrencesLastingPast(
  schedule: Schedule,
  instant: number,
  zone: string,
): Generator<Occurrence, void> {
  const length = lengthOf(schedule);
  if (!schedule.allDay) return occurrencesFrom(schedule, instant - Math.max(0, length - 1), zone);
  return occurrencesFrom(schedule, Date.parse(toWall(instant, zone).day) - length, 'UTC');
}

/** A repeating event stays in the calendar on the days that were ticked off. */
function withHistory(schedule: Schedule): Schedule {
  const { startAt, repeatFrom } = schedule;
  if (startAt === null || repeatFrom === null || repeatFrom >= startAt) return schedule;
  const endAt = new Date(Date.parse(repeatFrom) + lengthOf(schedule)).toISOString();
  return { ...schedule, startAt: repeatFrom, endAt };
}

/** Every occurrence that touches the days from `firstDay` to `lastDay` in `zone`, of any item with a date. */
export function occurrencesOnDays(
  schedule: Schedule,
  firstDay: string,
  lastDay: string,
  zone: string,
): Occurrence[] {
  const found: Occurrence[] = [];
  for (const each of occurrencesLastingPast(
    withHistory(schedule),
    fromWall({ day: firstDay, minutes: 0 }, zone),
    zone,
  )) {
    if (dayOfMoment(each.at, zone) > lastDay || found.push(each) === MOST_IN_A_RANGE) break;
  }
  return found;
}

/**
 * The one occurrence that the item's row stands for. An event moves on by itself, and is null once it is over.
 * A task waits to be done, but a missed repeat gives way to today's, so that they never pile up.
 */
export function currentOccurrence(schedule: Schedule, now: number, zone: string): Occurrence | null {
  if (schedule.startAt !== null) return occurrencesLastingPast(schedule, now, zone).next().value ?? null;
  const { at, ...timing } = timingOf(schedule);
  if (at === null) return null;
  const today = toWall(now, zone).day;
  const midnight = fromWall({ day: today, minutes: 0 }, zone);
  // Compared as instants, so that the zone is not looked up for each item's own day.
  const isMissed = schedule.repeat !== null && (schedule.allDay ? at < today : Date.parse(at) < midnight);
  const [fresh] = isMissed ? occurrencesFrom(schedule, midnight, zone) : [];
  return fresh && dayOfMoment(fresh.at, zone) === today ? fresh : { ...timing, at };
}

/** The first occurrence after the one at the moment `at`, or null when the repeat has ended. */
export function occurrenceAfter(schedule: Schedule, at: string): Occurrence | null {
  return (
    occurrencesFrom(schedule, Date.parse(at) + (schedule.allDay ? DAY_MS : 1), 'UTC').next().value ?? null
  );
}

/** What follows once the current occurrence is done: never one in the past, and null when the repeat has ended. */
export function nextOccurrence(schedule: Schedule, now: number, zone: string): Occurrence | null {
  const current = currentOccurrence(schedule, now, zone);
  if (current === null) return null;
  const present = schedule.allDay ? addDaysTo(toWall(now, zone).day, -1) : new Date(now).toISOString();
  return occurrenceAfter(schedule, current.at > present ? current.at : present);
}
