import { once } from 'node:events';
import path from 'node:path';
import { test as base, type Page } from '@playwright/test';
import express from 'express';

const PREVIEW_DIRECTORY = path.resolve(process.env.PREVIEW_DIRECTORY ?? 'dev/dist');

/**
 * Chromium omits a media query's change event when `matches` is read before the next frame, which
 * any render does. Reading it from a second query keeps the event, so a theme change always arrives.
 */
function isolateMediaQueryReads() {
  const matchMedia = window.matchMedia.bind(window);
  window.matchMedia = (query) =>
    Object.defineProperty(matchMedia(query), 'matches', { get: () => matchMedia(query).matches });
}

/** Serves the exported browser preview at `baseURL`, and fails a test on an uncaught page error. */
export const test = base.extend<object, { previewUrl: string }>({
  previewUrl: [
    async ({}, provide) => {
      const server = express()
        .use(express.static(PREVIEW_DIRECTORY, { dotfiles: 'allow' }))
        .use((_request, response) => response.sendFile('index.html', { root: PREVIEW_DIRECTORY }))
        .listen(0, '127.0.0.1');
      await once(server, 'listening');
      await provide(`http://127.0.0.1:${server.address().port}`);
      server.close();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ previewUrl }, provide) => provide(previewUrl),
  page: async ({ page }, provide) => {
    await page.addInitScript(isolateMediaQueryReads);
    await provide(page);
    base.expect(await page.pageErrors()).toEqual([]);
  },
});

/** Stores `items` in localStorage before the app first starts. The app may change them later. */
export async function seedLocalStorage(page: Page, items: Record<string, string>) {
  await page.addInitScript((entries) => {
    for (const [key, value] of entries) {
      if (sessionStorage.getItem(key) === value) continue;
      sessionStorage.setItem(key, value);
      localStorage.setItem(key, value);
    }
  }, Object.entries(items));
}

/** Opens the app at `url`, signed in with the response of an `/auth` route. */
export async function openAppWithSession(page: Page, { token, user }, url = '/') {
  const session = { token, userId: user.id, hasProfile: user.handle !== null };
  await seedLocalStorage(page, {
    'secure.session': JSON.stringify(session),
    [`synced-locale:${user.id}`]: user.locale,
  });
  await page.goto(url);
}

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}
