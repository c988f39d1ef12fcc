import { expect, test } from 'vitest';
import {
  agendaOf,
  noTiming,
  toSchedule,
  type ImportedEvent,
  type Item,
  type ItemType,
  type Timing,
} from '../src';

const NEW_YORK = 'America/New_York';

const item = (type: ItemType, title: string, timing: Partial<Timing>, more = {}) =>
  ({
    id: title,
    type,
    title,
    status: 'open',
    deletedAt: null,
    ...toSchedule(type, { ...noTiming(NEW_YORK), ...timing }, 0),
    ...more,
  }) as Item;

/** Each entry from 10 March 2027 on, as "day title from-to", with hours. */
function lines(items: Item[], zone = NEW_YORK, imported: ImportedEvent[] = []) {
  const hours = (minutes: number | null) => (minutes === null ? '' : minutes / 60);
  return agendaOf({ items, imported }, '2027-03-10', 7, zone).flatMap(({ day, entries }) =>
    entries.map(({ row, from, to }) => `${day.slice(8)} ${row.title} ${hours(from)}-${hours(to)}`),
  );
}

test.each(['Pacific/Kiritimati', NEW_YORK, 'Pacific/Pago_Pago'])(
  'whole days are the same dates in %s',
  (zone) => {
    const items = [
      item('event', 'Trip', { at: '2027-03-01', until: '2027-03-11' }),
      item('event', 'Before', { at: '2027-03-09' }),
      item('task', 'Books', { at: '2027-03-16' }),
      item('task', 'After', { at: '2027-03-17' }),
    ];
    expect(lines(items, zone)).toEqual(['10 Trip -', '11 Trip -', '16 Books -']);
  },
);

test('times fall on their day in the home zone, at both edges of the week', () => {
  const items = [
    item('event', 'First', { at: '2027-03-09T10:30:00.000Z' }),
    item('task', 'Last', { at: '2027-03-17T10:30:00.000Z' }),
  ];
  expect(lines(items, 'Pacific/Kiritimati')).toEqual(['10 First 0.5-1.5']);
  expect(lines(items, 'Pacific/Pago_Pago')).toEqual(['16 Last 23.5-']);
});

test('an event over several days is on each, and one that ends at midnight is not on the next', () => {
  const items = [
    item('event', 'Ferry', { at: '2027-03-11T02:00:00.000Z', until: '2027-03-12T12:00:00.000Z' }),
    item('event', 'Film', { at: '2027-03-13T03:00:00.000Z', until: '2027-03-13T05:00:00.000Z' }),
  ];
  expect(lines(items)).toEqual(['10 Ferry 21-', '11 Ferry -', '12 Ferry -7', '12 Film 22-0']);
});

test('a repeat keeps its hour over a change of clocks, and a finished one shows once', () => {
  const timing = { at: '2027-03-13T12:30:00.000Z', repeat: 'FREQ=DAILY;COUNT=3' };
  expect(lines([item('task', 'Lunches', timing)])).toEqual([
    '13 Lunches 7.5-',
    '14 Lunches 7.5-',
    '15 Lunches 7.5-',
  ]);
  expect(lines([item('task', 'Lunches', timing, { status: 'done' })])).toEqual(['13 Lunches 7.5-']);
});

test('imported events are sorted in, whole days first; notes, archived and deleted rows are left out', () => {
  const at = '2027-03-10T15:00:00.000Z';
  const fromGoogle = (title: string, deletedAt: string | null) =>
    ({ title, deletedAt, startAt: '2027-03-10T14:00:00.000Z', endAt: at, allDay: false }) as ImportedEvent;
  const items = [
    item('event', 'Dentist', { at }),
    item('task', 'Rent', { at: '2027-03-10' }),
    item('note', 'Idea', {}),
    item('task', 'Archived', { at }, { status: 'archived' }),
    item('event', 'Deleted', { at }, { deletedAt: at }),
  ];
  expect(lines(items, NEW_YORK, [fromGoogle('Standup', null), fromGoogle('Gone', at)])).toEqual([
    '10 Rent -',
    '10 Standup 9-10',
    '10 Dentist 10-11',
  ]);
});
