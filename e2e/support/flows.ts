import { runWithDevServer } from './dev-server';
import { seedLocalStorage, test as base } from './preview';
import { createServerApi, type ServerApi } from './server-api';

const SERVER_START_TIMEOUT_MS = 120_000;

/** Runs the preview on a real dev server, which the tests of one worker share. */
export const test = base.extend<{ serverUrl: string; api: ServerApi }, { sharedServerUrl: string }>(
  {
    sharedServerUrl: [
      ({}, provide) => runWithDevServer(provide),
      { scope: 'worker', timeout: SERVER_START_TIMEOUT_MS },
    ],
    serverUrl: ({ sharedServerUrl }, provide) => provide(sharedServerUrl),
    api: ({ serverUrl }, provide) => provide(createServerApi(serverUrl)),
    page: async ({ page, serverUrl }, provide) => {
      // With the permission undetermined, a timed prompt would follow each vote and submission.
      await seedLocalStorage(page, {
        'dev.apiBaseUrl': serverUrl,
        'dev.pushPermission': 'granted',
      });
      await provide(page);
    },
  },
);

/** Gives each test a server of its own: a closed week never reopens. */
export const testWithOwnServer = test.extend({
  serverUrl: [({}, provide) => runWithDevServer(provide), { timeout: SERVER_START_TIMEOUT_MS }],
});
