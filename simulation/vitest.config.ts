import { availableParallelism } from 'node:os';
import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

const folder = (path: string) => fileURLToPath(new URL(path, import.meta.url));

export default defineConfig(({ mode }) => {
  const isFull = mode === 'full';
  const firstSeed = Number(process.env.FIRST_SEED ?? 1);
  const seeds = Number(process.env.SEEDS ?? (isFull ? 10_000 : 40));
  const shards = Number(process.env.SHARDS ?? (isFull ? availableParallelism() : 1));
  const project = (name: string, include: string[], provide = {}) => ({
    root: folder('.'),
    resolve: { alias: { '@': folder('../packages/mobile/src') } },
    test: { name, include, provide, testTimeout: 600_000, hookTimeout: 120_000 },
  });
  const everySeed = Array.from({ length: seeds }, (_, index) => firstSeed + index);
  const randomRuns = Array.from({ length: shards }, (_, shard) =>
    project(`seeds-${shard + 1}`, ['random-runs.test.ts'], {
      seeds: everySeed.filter((seed) => seed % shards === shard),
    }),
  );
  return {
    test: {
      maxWorkers: Math.max(shards, 2),
      projects: isFull ? randomRuns : [...randomRuns, project('scenarios', ['*.scenarios.test.ts'])],
    },
  };
});
