import { BATCHES, scoreBatch } from './batches';

for (const batch of BATCHES) {
  const { cases, missed, noEdit, cardsRight } = scoreBatch(batch);
  const shares = `${noEdit.toFixed(1)}% of ${cases} cases need no edit, ${cardsRight.toFixed(1)}% of cards right`;
  console.log(`${batch.padEnd(18)} ${shares}`);
  if (process.argv.includes('--misses') && missed.length > 0) console.log(`  ${missed.join(' ')}`);
}
