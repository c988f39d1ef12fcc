module.exports = {
  testTimeout: 60_000,
  // The default would leave one of two cores idle.
  maxWorkers: '100%',
  projects: ['ios', 'android'].map((platform) => ({
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/__tests__/**/*.test.{ts,tsx}'],
    setupFiles: ['./jest.setup.js'],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1', '^chrono-node/en$': 'chrono-node' },
    transformIgnorePatterns: [
      '/node_modules/(?!(\\.pnpm|react-native|@react-native|expo|@expo|@shopify|standard-navigation|uuid))',
    ],
  })),
};
