import path from 'node:path';
import { startFakeApi, type FakeApi } from '../../dev/fake-api/start-fake-api';
import { openAppWithSession, seedLocalStorage, test as base } from './preview';

const OUTPUT_DIRECTORY = path.resolve('screenshots');
const IPHONE_INSETS = { top: 47, bottom: 34 };
const SETTLE_TIME_MS = 700;

type Fixtures = {
  api: FakeApi;
  /** Opens the app at `url`, signed in as the fixture user with `handle`. */
  openAppAs: (handle: string, url?: string) => Promise<void>;
  /** Writes `<name>.light.png` and `<name>.dark.png`. */
  capture: (name: string) => Promise<void>;
};

/** Runs the preview on a fresh fake API, whose state and faults can produce every screen state. */
export const test = base.extend<Fixtures>({
  api: [
    async ({ page }, provide) => {
      const api = await startFakeApi({ port: 0 });
      await seedLocalStorage(page, { 'dev.apiBaseUrl': api.baseUrl });
      const devtools = await page.context().newCDPSession(page);
      await devtools.send('Emulation.setSafeAreaInsetsOverride', { insets: IPHONE_INSETS });
      await provide(api);
      await api.close();
    },
    { auto: true },
  ],
  openAppAs: ({ page, api }, provide) =>
    provide((handle, url) => openAppWithSession(page, api.createSession(handle), url)),
  capture: ({ page }, provide) =>
    provide(async (name) => {
      await page.waitForTimeout(SETTLE_TIME_MS);
      for (const colorScheme of ['dark', 'light'] as const) {
        await page.emulateMedia({ colorScheme });
        await page.waitForTimeout(SETTLE_TIME_MS / 2);
        await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${name}.${colorScheme}.png`) });
      }
    }),
});
