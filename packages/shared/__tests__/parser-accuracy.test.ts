import { expect, test } from 'vitest';
import { BATCHES, scoreBatch, targetOf } from '../accuracy/batches';
import { fits } from '../accuracy/compare';

test.each(BATCHES)('%s meets its target', { timeout: 60_000 }, (batch) => {
  const { noEdit, cardsRight, missed } = scoreBatch(batch);
  expect(noEdit, `missed ${missed.join(' ')}`).toBeGreaterThanOrEqual(targetOf(batch));
  if (batch.startsWith('rambles')) expect(cardsRight).toBeGreaterThanOrEqual(93);
});

test('the scorer forgives articles and spelling, and no wrong type, title or date', () => {
  const card = { type: 'task', title: 'Post the two letters', at: '2027-01-07T19:00:00.000Z' };
  const label = { type: 'task', title: 'post 2 letters', at: '2027-01-07T14:00' };
  const changes = [{}, { type: 'event' }, { title: 'post the parcel' }, { at: '2027-01-07' }, { at: null }];
  const verdicts = changes.map((change) => fits({ ...label, ...change }, card, 'America/New_York'));
  expect(verdicts).toEqual([true, false, false, false, false]);
});
