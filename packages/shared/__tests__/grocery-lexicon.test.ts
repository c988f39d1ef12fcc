import { readFileSync } from 'node:fs';
import { expect, it } from 'vitest';
import { aisleOf, splitAmount, splitGroceries } from '../src';
import { forEachName } from '../src/groceries/lexicon';
import { AISLE_WORDS } from '../src/groceries/lexicon/aisles';

it.each(AISLE_WORDS.map(([aisle, source]) => ({ aisle, source })))(
  'reads every name under $aisle as one thing of that aisle',
  ({ aisle, source }) => {
    const misread = [];
    forEachName(source, (name) => {
      const isWhole = splitGroceries(name).length === 1 && splitAmount(name).amount === null;
      if (!isWhole || aisleOf(name) !== aisle) misread.push(name);
    });
    expect(misread).toEqual([]);
  },
);

it.each(['products-1', 'products-2'])('puts 95%% of %s in a sensible aisle', (batch) => {
  const lines = readFileSync(new URL(`../accuracy/${batch}.jsonl`, import.meta.url), 'utf8')
    .trim()
    .split('\n');
  const products = lines.map((line) => JSON.parse(line));
  const placed = products.filter(({ name, aisles }) => aisles.includes(aisleOf(name)));
  expect(placed.length / products.length).toBeGreaterThanOrEqual(0.95);
});
