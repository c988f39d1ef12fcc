import { expect, test } from 'vitest';
import {
  buildSearchIndex,
  noTiming,
  search,
  type SearchQuery,
  type SearchTables,
  type Timing,
  toSchedule,
} from '../src';

const ZONE = 'America/New_York';
const MADE = '2027-01-05T12:00:00.000Z';
const row = (id: string, more = {}) => ({ id, updatedAt: MADE, createdAt: MADE, deletedAt: null, ...more });

const item = (title: string, more = {}) =>
  row(title, {
    ...toSchedule('task', noTiming(ZONE), 0),
    type: 'task',
    title,
    status: 'open',
    listId: null,
    ...more,
  });
const event = (title: string, timing: Partial<Timing>) =>
  item(title, { type: 'event', ...toSchedule('event', { ...noTiming(ZONE), ...timing }, 0) });

function finder(rows: Partial<Record<keyof SearchTables, { id: string }[]>>) {
  const table = (kind: keyof SearchTables) => [kind, new Map(rows[kind]?.map((each) => [each.id, each]))];
  const index = buildSearchIndex(
    Object.fromEntries((['item', 'entry', 'list', 'capture'] as const).map(table)),
  );
  return (query: Partial<SearchQuery>) => search(index, { q: '', ...query }, ZONE).map((hit) => hit.row.id);
}

test('words match in any order, case and accent, with titles before bodies before transcripts', () => {
  const find = finder({
    capture: [row('said', { transcript: 'book the café with Zoë' })],
    item: [
      item('Book a table', { captureId: 'said' }),
      item('Birthday', { body: 'CAFE, ask zoe' }),
      item('Done: Zoë, café', { status: 'done' }),
      item('Zoë’s café'),
      item('Café alone'),
    ],
  });
  expect(find({ q: '  CAFE zoé ' })).toEqual(['Zoë’s café', 'Done: Zoë, café', 'Birthday', 'Book a table']);
  expect(find({ q: "zoe's" })).toEqual(['Zoë’s café']);
  expect(find({ q: 'c.f' })).toEqual([]);
});

test('nothing deleted is found, nor anything through a deleted list or transcript', () => {
  const gone = { deletedAt: MADE };
  const find = finder({
    list: [row('kept'), row('binned', gone)],
    capture: [row('said', { transcript: 'tea', ...gone })],
    item: [item('Tea', gone), item('Drinks', { captureId: 'said' })],
    entry: [
      row('shown', { listId: 'kept', text: 'Tea' }),
      row('deleted', { listId: 'kept', text: 'Tea', ...gone }),
      row('on a deleted list', { listId: 'binned', text: 'Tea' }),
    ],
  });
  expect(find({ q: 'tea' })).toEqual(['shown']);
});

test('a date range counts days in the home zone, with long events and repeats', () => {
  const find = finder({
    item: [
      event('late', { at: '2027-03-11T04:00:00.000Z' }),
      event('trip', { at: '2027-03-11', until: '2027-03-13' }),
      event('weekly', { at: '2027-03-01T15:00:00.000Z', repeat: 'FREQ=WEEKLY' }),
      item('undated'),
    ],
  });
  const on = (day: string) => find({ from: day, to: day });
  expect(on('2027-03-10')).toEqual(['late']);
  expect(on('2027-03-11')).toEqual(['trip']);
  expect(on('2027-03-13')).toEqual(['trip']);
  expect(on('2027-03-14')).toEqual([]);
  expect(on('2027-03-15')).toEqual(['weekly']);
  expect(find({ to: '2027-02-28' })).toEqual(['undated']);
  expect(find({ from: '2027-04-01' })).toEqual(['weekly']);
});
