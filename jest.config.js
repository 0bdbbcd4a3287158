function defineProject(platform, testMatch) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/test', '<rootDir>/src'],
    testMatch,
    resolver: '<rootDir>/test/support/jest-resolver.js',
    setupFiles: ['<rootDir>/test/support/native-mocks.ts'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('.pnpm|', '.pnpm|@gorhom|@shopify/flash-list|'),
    ),
  };
}

module.exports = {
  projects: [
    defineProject('ios', ['<rootDir>/test/**/*.test.ts?(x)', '!**/test/android/**']),
    defineProject('android', ['<rootDir>/test/android/**/*.test.ts?(x)']),
  ],
  // Screen tests spend a quarter of their time waiting on timers, so every core gets a worker.
  maxWorkers: '100%',
  // A worker otherwise grows to 2 GB, and can take longer to exit than the 500 ms that Jest allows.
  workerIdleMemoryLimit: '600MB',
  // The first test of a file also compiles the app when Jest's cache is cold.
  testTimeout: 90_000,
};
