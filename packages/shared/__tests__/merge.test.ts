import fc from 'fast-check';
import { expect, test } from 'vitest';
import { DAY_MS, type Mergeable, mergeWrite, writeTime } from '../src';

const iso = (time: number) => new Date(time).toISOString();
const blank: Mergeable & { text?: string } = { rev: 0, updatedAt: iso(0), deletedAt: null, contenders: {} };

test('a write is timed by its age, whatever the clock of its device says', () => {
  const now = 10 * DAY_MS;
  expect(writeTime(iso(now + DAY_MS - 5000), iso(now + DAY_MS), now)).toBe(now - 5000);
  expect(writeTime(iso(now + 5000), iso(now), now)).toBe(now);
  expect(writeTime(iso(0), iso(20 * DAY_MS), now)).toBe(0);
});

test('writes that have not seen each other give the same row in any order of arrival', () => {
  const fields = fc.record(
    { text: fc.string(), checked: fc.boolean(), deleted: fc.boolean() },
    { requiredKeys: [] },
  );
  const writes = fc.uniqueArray(fc.record({ time: fc.nat(30_000), fields }), {
    selector: ({ time }) => time,
  });
  const twoOrders = writes.chain((all) =>
    fc.tuple(fc.constant(all), fc.shuffledSubarray(all, { minLength: all.length })),
  );
  fc.assert(
    fc.property(twoOrders, (orders) => {
      const [first, second] = orders.map((order) => {
        const row = order.reduce(
          (merged, { time, fields }) =>
            mergeWrite(merged, fields, { time, device: `${time}`, baseRev: 0 }, merged.rev + 1),
          blank,
        );
        return { ...row, contenders: null };
      });
      expect(second).toEqual(first);
    }),
  );
});

test('a write replaces what it has seen even when its time is earlier, and rivals do not pile up', () => {
  let row = blank;
  for (let rev = 1; rev <= 500; rev++) {
    row = mergeWrite(row, { text: `${rev}` }, { time: rev, device: `${rev}`, baseRev: 0 }, rev);
  }
  expect(row.text).toBe('500');
  expect(row.contenders!.text!.length).toBeLessThan(100);
  row = mergeWrite(row, { text: 'seen' }, { time: 1, device: 'other', baseRev: 500 }, 501);
  expect(row).toMatchObject({ text: 'seen', contenders: { text: [{ value: 'seen' }] } });
});
