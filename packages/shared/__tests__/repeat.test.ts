import { describe, expect, test } from 'vitest';
import { currentOccurrence, nextOccurrence, noTiming, occurrencesOnDays, toSchedule } from '../src';

const NEW_YORK = 'America/New_York';
const NOW = Date.parse('2027-03-10T15:00-05:00');
const instant = (text) => new Date(text).toISOString();
const scheduleFor = (type, timing) => toSchedule(type, { ...noTiming(NEW_YORK), ...timing }, 0);
const task = (at, repeat, zone = NEW_YORK) => scheduleFor('task', { at, repeat, zone });
const starts = (schedule, first, last) =>
  occurrencesOnDays(schedule, first, last, schedule.zone).map(({ at }) => at);

describe('occurrences', () => {
  test('keep their wall time across daylight saving', () => {
    expect(starts(task('2027-03-13T07:30-05:00', 'FREQ=DAILY'), '2027-03-01', '2027-03-15')).toEqual(
      ['2027-03-13T12:30Z', '2027-03-14T11:30Z', '2027-03-15T11:30Z'].map(instant),
    );
  });

  test('a skipped time happens once, an hour later, and then returns', () => {
    expect(starts(task('2027-03-13T02:30-05:00', 'FREQ=DAILY'), '2027-03-14', '2027-03-15')).toEqual(
      ['2027-03-14T03:30-04:00', '2027-03-15T02:30-04:00'].map(instant),
    );
  });

  test.each([
    ['2027-03-14', 23],
    ['2027-11-07', 24],
  ])('an hourly repeat never doubles on %s', (day, count) => {
    const found = starts(task('2027-01-01T00:00-05:00', 'FREQ=HOURLY'), day, day);
    expect([found.length, new Set(found).size]).toEqual([count, count]);
  });

  test.each([
    ['2027-01-30', 'FREQ=MONTHLY', '2027-04-01', ['2027-02-28', '2027-03-30']],
    ['2027-01-31', 'FREQ=MONTHLY;BYMONTHDAY=31', '2027-05-01', ['2027-02-28', '2027-03-31', '2027-04-30']],
    ['2028-02-29', 'FREQ=YEARLY', '2030-12-31', ['2029-02-28', '2030-02-28']],
    ['2027-01-29', 'FREQ=MONTHLY;BYDAY=-1FR', '2027-04-01', ['2027-02-26', '2027-03-26']],
    ['2027-03-11', 'FREQ=WEEKLY;BYDAY=MO,TU,WE,TH,FR', '2027-03-15', ['2027-03-12', '2027-03-15']],
    ['2027-03-10', 'FREQ=WEEKLY;INTERVAL=2', '2027-04-07', ['2027-03-24', '2027-04-07']],
    ['2027-03-10', 'FREQ=DAILY;COUNT=3', '2027-12-31', ['2027-03-11', '2027-03-12']],
    ['2027-03-10', 'FREQ=DAILY;UNTIL=20270312', '2027-12-31', ['2027-03-11', '2027-03-12']],
  ])('from %s, %s', (first, repeat, last, later) => {
    expect(starts(task(first, repeat), first, last)).toEqual([first, ...later]);
  });

  test.each(['20270312', '20270312T220000', '20270313T030000Z'])(
    'UNTIL=%s includes that evening',
    (until) => {
      const evening = task('2027-03-10T22:00-05:00', `FREQ=DAILY;UNTIL=${until}`);
      expect(starts(evening, '2027-03-01', '2027-03-31')).toHaveLength(3);
    },
  );

  test.each([
    'FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30',
    'FREQ=HOURLY;INTERVAL=24;BYHOUR=3',
    'FREQ=SECONDLY;BYMONTH=2;BYMONTHDAY=31',
    'FREQ=YEARLY;BYDAY=MO;BYSETPOS=300',
    'FREQ=DAILY;INTERVAL=0',
    'FREQ=DAILY;INTERVAL=99999999999',
    'FREQ=YEARLY;INTERVAL=9000',
    'FREQ=DAILY;UNTIL=Z',
    'FREQ=FORTNIGHTLY',
  ])('the odd rule %s happens once', (repeat) => {
    const schedule = task('2027-03-10T17:00-05:00', repeat);
    expect(starts(schedule, '2027-03-01', '2027-03-31')).toEqual([schedule.dueAt]);
    expect(nextOccurrence(schedule, NOW, NEW_YORK)).toBeNull();
  });

  test('a rule for every second is cut short', () => {
    expect(starts(task('2020-01-01T00:00Z', 'FREQ=SECONDLY'), '2027-03-10', '2027-03-10')).toHaveLength(200);
  });

  test('an event counts on every day that it covers, and keeps its length', () => {
    const camp = scheduleFor('event', { at: '2027-03-05', until: '2027-03-07', repeat: 'FREQ=WEEKLY' });
    expect(occurrencesOnDays(camp, '2027-03-14', '2027-03-14', NEW_YORK)).toMatchObject([
      { at: '2027-03-12', until: '2027-03-14' },
    ]);
    expect(starts(camp, '2027-03-15', '2027-03-18')).toEqual([]);
    expect(
      starts(scheduleFor('event', { at: '2027-03-10T23:00-05:00' }), '2027-03-11', '2027-03-11'),
    ).toEqual([]);
  });

  test.each(['Pacific/Honolulu', 'Pacific/Kiritimati'])('a date stays the same date in %s', (zone) => {
    const books = task('2027-03-12', null);
    expect(occurrencesOnDays(books, '2027-03-12', '2027-03-12', zone)).toHaveLength(1);
    expect(occurrencesOnDays(books, '2027-03-11', '2027-03-11', zone)).toEqual([]);
  });
});

describe('the open row', () => {
  test('a daily task ignored for five days is today’s, and tomorrow’s comes next', () => {
    const log = task('2027-03-05T20:00-05:00', 'FREQ=DAILY');
    expect(currentOccurrence(log, NOW, NEW_YORK)?.at).toBe(instant('2027-03-10T20:00-05:00'));
    expect(nextOccurrence(log, NOW, NEW_YORK)?.at).toBe(instant('2027-03-11T20:00-05:00'));
  });

  test('a missed weekly task waits, and the next is in the future', () => {
    const bins = task('2027-02-22', 'FREQ=WEEKLY');
    expect(currentOccurrence(bins, NOW, NEW_YORK)?.at).toBe('2027-02-22');
    expect(nextOccurrence(bins, NOW, NEW_YORK)?.at).toBe('2027-03-15');
  });

  test('an event stays until it ends, then gives way to the next or leaves', () => {
    const at = '2027-03-10T14:30-05:00';
    const later = NOW + 30 * 60_000;
    expect(currentOccurrence(scheduleFor('event', { at }), NOW, NEW_YORK)?.at).toBe(instant(at));
    expect(currentOccurrence(scheduleFor('event', { at }), later, NEW_YORK)).toBeNull();
    expect(currentOccurrence(scheduleFor('event', { at, repeat: 'FREQ=WEEKLY' }), later, NEW_YORK)?.at).toBe(
      instant('2027-03-17T14:30-04:00'),
    );
  });
});
