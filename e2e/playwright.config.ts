import { defineConfig } from '@playwright/test';
import which from 'which';

export default defineConfig({
  outputDir: '.output',
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  forbidOnly: true,
  // Each worker of the flows seeds a server of its own, which outweighs the gain from more.
  workers: 2,
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Lisbon',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
      args: ['--disable-quic'],
    },
  },
  projects: [
    { name: 'flows', testDir: 'flows', fullyParallel: true },
    {
      name: 'screenshots',
      testDir: 'screenshots',
      fullyParallel: true,
      use: { deviceScaleFactor: 2 },
    },
  ],
});
