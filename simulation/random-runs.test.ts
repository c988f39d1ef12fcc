import { inject, test } from 'vitest';
import { checkNothingVanished, checkWinners } from './support/checks';
import { runAtRandom } from './support/random-run';
import { useServer } from './support/scene';

const server = useServer();

test.each(inject('seeds'))('seed %i: all devices converge and no write vanishes', async (seed) => {
  const world = await runAtRandom(server(), seed);
  await checkNothingVanished(world);
  await checkWinners(world);
});
