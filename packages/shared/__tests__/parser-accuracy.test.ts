import { expect, test } from 'vitest';
import { BATCHES, scoreBatch, targetOf } from '../accuracy/batches';
import { fits } from '../accuracy/compare';

// These miss their targets, as docs/parser.md says, and must not fall further.
const BELOW_TARGET = {
  'rambles-9.jsonl': { noEdit: 67, cardsRight: 90.6 },
  'spoken-6.jsonl': { noEdit: 78, cardsRight: 80.5 },
};

test.each(Object.entries(BELOW_TARGET))('%s keeps its score', { timeout: 60_000 }, (batch, floor) => {
  const { noEdit, cardsRight } = scoreBatch(batch);
  expect(noEdit).toBeGreaterThanOrEqual(floor.noEdit);
  expect(cardsRight).toBeGreaterThanOrEqual(floor.cardsRight);
});

test.each(BATCHES.filter((batch) => !(batch in BELOW_TARGET)))(
  '%s meets its target',
  { timeout: 60_000 },
  (batch) => {
    const { noEdit, cardsRight, missed } = scoreBatch(batch);
    expect(noEdit, `missed ${missed.join(' ')}`).toBeGreaterThanOrEqual(targetOf(batch));
    if (batch.startsWith('rambles')) expect(cardsRight).toBeGreaterThanOrEqual(93);
  },
);

test('the scorer forgives articles and spelling, and no wrong type, title or date', () => {
  const card = { type: 'task', title: 'Post the two letters', at: '2027-01-07T19:00:00.000Z' };
  const label = { type: 'task', title: 'post 2 letters', at: '2027-01-07T14:00' };
  const changes = [{}, { type: 'event' }, { title: 'post the parcel' }, { at: '2027-01-07' }, { at: null }];
  const verdicts = changes.map((change) => fits({ ...label, ...change }, card, 'America/New_York'));
  expect(verdicts).toEqual([true, false, false, false, false]);
});
