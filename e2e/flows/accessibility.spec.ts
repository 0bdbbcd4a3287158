import { expect, type Locator } from '@playwright/test';
import { expectNoSeriousViolations } from '../support/accessibility';
import {
  fillSubmissionForm,
  getField,
  getTab,
  getText,
  signUpWithEmail,
} from '../support/app-steps';
import { signInToConsole } from '../support/console-steps';
import { test } from '../support/flows';
import { getButton, openAppWithSession } from '../support/preview';
import { createHandle } from '../support/server-api';

// A fade in progress would be measured as low contrast.
test.use({ contextOptions: { reducedMotion: 'reduce' } });

/** Scans the page once `readyElement` shows that its content has loaded. */
async function scanScreen(screenName: string, readyElement: Locator) {
  await expect(readyElement.first()).toBeVisible();
  await expectNoSeriousViolations(readyElement.page(), screenName);
}

test('the sign-up screens have no serious accessibility finding', async ({ page }) => {
  await page.goto('/');
  await scanScreen('Welcome', getButton(page, 'Continue with email'));
  await getButton(page, 'Continue with email').click();
  await getField(page, 'Password').fill('abc');
  await scanScreen('Sign-up', getButton(page, 'Create account'));
  await page.goto('/');
  await signUpWithEmail(page, `${createHandle()}@example.com`);
  await getField(page, 'Handle').fill('dough_ray');
  await scanScreen('Profile Setup', getText(page, /is taken/));
});

test('the tabs and Settings have no serious accessibility finding', async ({ page, api }) => {
  await openAppWithSession(page, await api.signInWithEmail('ana_bakes'));
  await scanScreen('Home', getButton(page, /^Pizza by/));
  await getTab(page, 'Leaderboard').click();
  await scanScreen('Leaderboard', getButton(page, /^1st place/));
  await getTab(page, 'Notifications').click();
  await scanScreen('Notifications', getButton(page, 'Mark all read'));
  await getTab(page, 'Profile').click();
  await scanScreen('Profile', getButton(page, /^Week \d+, Live/));
  await getButton(page, 'Settings').click();
  await scanScreen('Settings', page.getByRole('switch', { name: 'Results', checked: true }));
});

test('an entry and its sheets have no serious accessibility finding', async ({ page, api }) => {
  const session = await api.createEmailUser();
  const { items } = await api.callRoute(session, 'GET /submissions');
  const { id, author } = items.find(({ commentCount }) => commentCount > 1);
  await openAppWithSession(page, session, `/submissions/${id}`);
  await scanScreen('Entry Detail', getButton(page, /^Options for the comment/));

  await getButton(page, 'Show details').click();
  await scanScreen('Details sheet', getText(page, 'How it was made'));
  await page.getByRole('dialog').getByRole('button', { name: 'Vote' }).click();
  await scanScreen('Vote sheet', getButton(page, 'Not yet'));
  await getButton(page, `Vote for @${author.handle}`).click();
  await scanScreen('Verification sheet', getField(page, '6-digit code'));

  await page.reload();
  await getButton(page, 'More options').click();
  await scanScreen('Safety menu', getButton(page, 'Report this pizza'));
  await getButton(page, 'Report this pizza').click();
  await page.getByRole('radio', { name: 'Other' }).click();
  await scanScreen('Report sheet', page.getByRole('textbox', { name: 'What’s wrong?' }));
});

test('submitting has no serious accessibility finding', async ({ page, api }) => {
  await openAppWithSession(page, await api.createUser(), '/submit');
  await fillSubmissionForm(page);
  await scanScreen('Submit Entry', getButton(page, 'Submit your pizza'));
  await getButton(page, 'Submit your pizza').click();
  await scanScreen('Badge sheet', getButton(page, 'Continue'));
});

test.describe('on a desktop', () => {
  test.use({ viewport: { width: 1280, height: 800 } });

  test('the console has no serious accessibility finding', async ({ page, api, serverUrl }) => {
    const session = await api.signInWithEmail('crustpunk');
    const { viewer } = await api.callRoute(session, 'GET /challenges/current');
    await page.goto(`${serverUrl}/console`);
    await scanScreen('Console sign-in', getButton(page, 'Sign in'));
    await signInToConsole(page, serverUrl);

    for (const path of [
      '/console',
      '/console/entries',
      `/console/entries/${viewer.submission.id}`,
      '/console/bakers',
      `/console/bakers/${session.user.id}`,
      '/console/hidden',
      '/console/weeks',
      '/console/audit',
    ]) {
      expect((await page.goto(serverUrl + path)).status()).toBe(200);
      await scanScreen(path, page.getByRole('navigation', { name: 'Console' }));
    }
    await page.goto(`${serverUrl}/console/unknown`);
    await scanScreen('Console error page', page.getByRole('heading'));
  });
});

test('the public pages have no serious accessibility finding', async ({ page, serverUrl }) => {
  for (const path of ['/rules', '/privacy', '/delete-account']) {
    expect((await page.goto(serverUrl + path)).status()).toBe(200);
    await scanScreen(path, page.getByRole('heading'));
  }
});
