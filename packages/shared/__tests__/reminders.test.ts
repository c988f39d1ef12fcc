import { describe, expect, test } from 'vitest';
import {
  finished,
  nextOccurrence,
  noTiming,
  occurrencesOnDays,
  postponed,
  reminderTime,
  retimed,
  rezoned,
  shownTiming,
  timingOf,
  toSchedule,
  upcomingRings,
} from '../src';

const NEW_YORK = 'America/New_York';
const BERLIN = 'Europe/Berlin';
const NOW = Date.parse('2027-03-10T15:00-05:00');
const instant = (time) => new Date(time).toISOString();
const today = (clock) => Date.parse(`2027-03-10T${clock}-05:00`);

let serial = 0;
function item(type, timing, savedAt = NOW) {
  const schedule = toSchedule(type, { ...noTiming(NEW_YORK), ...timing }, savedAt);
  return { id: `item-${serial++}`, type, status: 'open', deletedAt: null, ...schedule };
}
const task = (timing, savedAt = NOW) => item('task', timing, savedAt);
const ringTimes = (items, now = NOW, answeredAt = {}) =>
  upcomingRings(items, now, answeredAt).map(({ time }) => instant(time));
const done = (open, now, zone = NEW_YORK) => ({
  ...open,
  ...finished(open, nextOccurrence(open, now, zone), now),
});

describe('the reminder time', () => {
  test.each([
    ['the offset before', '2027-03-10T15:10-05:00', 5, '2027-03-10T15:05-05:00'],
    ['the time itself once the offset has passed', '2027-03-10T15:10-05:00', 30, '2027-03-10T15:10-05:00'],
    ['09:00 for a date', '2027-03-12', 10, '2027-03-12T09:00-05:00'],
    ['09:00 on an earlier day, across daylight saving', '2027-03-15', 2 * 24 * 60, '2027-03-13T09:00-05:00'],
  ])('is %s', (_, at, remindMin, expected) => {
    expect(reminderTime(at, remindMin, NEW_YORK, NOW)).toBe(Date.parse(expected));
  });

  test.each(['2027-03-10T15:00-05:00', '2027-03-10'])('is never in the past: %s', (at) => {
    expect(reminderTime(at, 0, NEW_YORK, NOW)).toBeNull();
  });
});

describe('rings', () => {
  test('a reminder that has rung does not ring again at the time itself', () => {
    const once = task({ at: instant(today('15:10')), remindMin: 5 });
    const daily = task({ at: instant(today('15:10')), remindMin: 5, repeat: 'FREQ=DAILY;COUNT=2' });
    expect(ringTimes([once, daily], today('15:06'))).toEqual([instant('2027-03-11T15:05-05:00')]);
  });

  test('a daily reminder keeps its wall time across daylight saving', () => {
    const lunches = task({ at: '2027-03-13T07:30-05:00', remindMin: 0, repeat: 'FREQ=DAILY' });
    expect(ringTimes([lunches]).slice(0, 3)).toEqual(
      ['2027-03-13T12:30Z', '2027-03-14T11:30Z', '2027-03-15T11:30Z'].map(instant),
    );
  });

  test('an ignored repeat goes on ringing', () => {
    const log = task({ at: '2027-03-05', remindMin: 0, repeat: 'FREQ=DAILY' }, 0);
    expect(ringTimes([log], today('08:00')).slice(0, 2)).toEqual(
      ['2027-03-10T09:00-05:00', '2027-03-11T09:00-05:00'].map(instant),
    );
  });

  test('the nearest 60 are chosen from one-off and repeating reminders alike', () => {
    const hourly = task({ at: instant(today('15:30')), remindMin: 0, repeat: 'FREQ=HOURLY' });
    const others = Array.from({ length: 80 }, (_, hours) =>
      task({ at: instant(NOW + (80 - hours) * 3_600_000), remindMin: 0 }),
    );
    expect(ringTimes([hourly, ...others])).toEqual(
      Array.from({ length: 60 }, (_, half) => instant(NOW + (half + 1) * 1_800_000)),
    );
  });

  test('done, archived and deleted items are silent', () => {
    const open = task({ at: instant(today('16:00')), remindMin: 0, repeat: 'FREQ=DAILY' });
    expect(
      ringTimes([
        { ...open, status: 'done' },
        { ...open, status: 'archived' },
        { ...open, deletedAt: instant(NOW) },
      ]),
    ).toEqual([]);
  });

  test('"keep reminding me" rings four more times, and a snooze starts it afresh', () => {
    const pickup = task({ at: instant(today('15:10')), remindMin: 0, keepReminding: true });
    const clocks = (...times) => times.map((time) => instant(today(time)));
    expect(ringTimes([pickup])).toEqual(clocks('15:10', '15:15', '15:20', '15:25', '15:30'));
    expect(ringTimes([pickup], today('15:12'), { [pickup.id]: today('15:11') })).toEqual([]);
    const snoozed = { ...pickup, snoozedUntil: instant(today('15:21')) };
    expect(ringTimes([snoozed], today('15:12'), { [pickup.id]: today('15:11') })).toEqual(
      clocks('15:21', '15:26', '15:31', '15:36', '15:41'),
    );
  });
});

describe('done', () => {
  test('a daily date advances over the night that the clocks change', () => {
    const zone = 'Pacific/Auckland';
    const fish = task({ at: '2027-09-25', zone, repeat: 'FREQ=DAILY' });
    const once = done(fish, Date.parse('2027-09-25T18:00+12:00'), zone);
    const twice = done(once, Date.parse('2027-09-26T18:00+13:00'), zone);
    expect([once, twice].map((each) => timingOf(each).at)).toEqual(['2027-09-26', '2027-09-27']);
  });

  test('a monthly task returns to the 30th after February, also when its reminder was edited there', () => {
    const inFebruary = Date.parse('2027-02-20');
    const february = done(
      task({ at: '2027-01-30', repeat: 'FREQ=MONTHLY' }),
      Date.parse('2027-01-30T12:00-05:00'),
    );
    const edited = {
      ...february,
      ...retimed(february, { ...timingOf(february), remindMin: 0 }, inFebruary, NEW_YORK),
    };
    expect([february, done(edited, inFebruary)].map((each) => timingOf(each).at)).toEqual([
      '2027-02-28',
      '2027-03-30',
    ]);
  });

  test('the last of a counted repeat closes the task', () => {
    const second = done(task({ at: '2027-03-10', repeat: 'FREQ=DAILY;COUNT=2' }), NOW);
    expect([second.status, done(second, NOW).status]).toEqual(['open', 'done']);
  });

  test('a repeating event that was ticked off stays in the calendar', () => {
    const swim = done(item('event', { at: instant(today('17:00')), repeat: 'FREQ=WEEKLY' }), NOW);
    expect(shownTiming(swim, NOW, NEW_YORK).at).toBe(instant('2027-03-17T17:00-04:00'));
    expect(occurrencesOnDays(swim, '2027-03-10', '2027-03-10', NEW_YORK)).toMatchObject([
      { until: instant(today('18:00')) },
    ]);
  });
});

describe('moving a task from earlier', () => {
  test.each([
    ['2027-03-08T17:00-05:00', '2027-03-10', instant(today('17:00'))],
    ['2027-03-08T09:00-05:00', '2027-03-10', '2027-03-10'],
    ['2027-03-08T09:00-05:00', '2027-03-11', instant('2027-03-11T09:00-05:00')],
    ['2027-03-08', '2027-03-11', '2027-03-11'],
    ['2027-03-08', null, null],
  ])('from %s to %s', (at, day, expected) => {
    expect(timingOf(postponed(task({ at }), day, NOW, NEW_YORK)).at).toBe(expected);
  });

  test('a routine keeps its weekday, and is never left without a date', () => {
    const bins = task({ at: '2027-03-08', repeat: 'FREQ=WEEKLY' });
    const moved = { ...bins, ...postponed(bins, '2027-03-11', NOW, NEW_YORK) };
    expect(timingOf(done(moved, NOW)).at).toBe('2027-03-15');
    expect(timingOf(postponed(bins, null, NOW, NEW_YORK))).toMatchObject({
      at: '2027-03-15',
      repeat: 'FREQ=WEEKLY',
    });
  });
});

describe('a new home zone', () => {
  test('a date keeps its day and rings at 09:00 there, not the evening before', () => {
    const books = task({ at: '2027-03-12', zone: 'Pacific/Auckland', remindMin: 10 }, 0);
    const moved = rezoned(books, 'Pacific/Auckland', NEW_YORK, NOW);
    expect(moved).toMatchObject({ dueAt: books.dueAt, reminderAt: instant('2027-03-12T09:00-05:00') });
  });

  test('one-off times, and routines set in a third zone, stay as they are', () => {
    const at = '2027-03-11T08:00-05:00';
    for (const each of [task({ at }), task({ at, zone: 'Europe/London', repeat: 'FREQ=DAILY' })])
      expect(rezoned(each, NEW_YORK, BERLIN, NOW)).toBeNull();
  });
});
