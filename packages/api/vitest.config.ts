import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: [
      '__tests__/*.test.ts',
      ...(process.env.TEST_DATABASE_URL ? ['__tests__/postgres/*.test.ts'] : []),
    ],
    // Every file starts a server of its own; sharing the loaded modules saves seconds on each.
    isolate: false,
    maxWorkers: 2,
    expect: { poll: { timeout: 15_000 } },
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
