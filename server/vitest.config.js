import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/**/*.test.ts'],
    globalSetup: 'test/support/global-setup.ts',
    // The files of one worker share its loaded modules, which cost more than most files' tests.
    isolate: false,
    // Workers mostly wait for the database, and each may hold 16 of its connections.
    maxWorkers: 3,
    restoreMocks: true,
    unstubEnvs: true,
    testTimeout: 180_000,
    hookTimeout: 60_000,
  },
});
