import { expect, type Page } from '@playwright/test';
import { getFeedPhoto, getTab, getText } from '../support/app-steps';
import { signInToConsole } from '../support/console-steps';
import { test } from '../support/flows';
import { getButton, openAppWithSession } from '../support/preview';

async function reportSubmission(page: Page, note: string) {
  await getButton(page, 'More options').click();
  await getButton(page, 'Report this pizza').click();
  await page.getByRole('radio', { name: 'Other' }).click();
  await page.getByRole('textbox', { name: 'What’s wrong?' }).fill(note);
  await getButton(page, 'Send report').click();
  await expect(getText(page, 'Thank you')).toBeVisible();
}

test('acceptance check 9: a blocked baker leaves the feed and no longer notifies', async ({
  page,
  api,
}) => {
  const [blocker, blocked] = await Promise.all([api.createUser(), api.createUser()]);
  const { handle } = blocked.user;
  const commentRoute = `POST /submissions/${(await api.createSubmission(blocker)).id}/comments`;
  await api.createSubmission(blocked);
  await api.callRoute(blocked, commentRoute, { body: 'Before the block' });
  await openAppWithSession(page, blocker);
  await expect(getTab(page, 'Notifications, 1 unread')).toBeVisible();
  await getTab(page, 'Newest').click();

  await getButton(page, `More options for the pizza by @${handle}`).click();
  await getButton(page, `Block @${handle}`).click();
  await getButton(page, 'Block').click();

  await expect(getText(page, `@${handle} is blocked.`)).toBeVisible();
  await expect(getFeedPhoto(page, blocker.user.handle)).toBeVisible();
  await expect(getFeedPhoto(page, handle)).toBeHidden();
  await expect(api.callRoute(blocked, commentRoute, { body: 'After the block' })).rejects.toThrow(
    'not_found',
  );
  await getTab(page, 'Notifications').click();
  await expect(getText(page, 'Nothing yet.')).toBeVisible();
});

test('a reported entry that a moderator hides is gone for everyone', async ({
  page,
  api,
  serverUrl,
}) => {
  const note = '<img src=x onerror=alert(1)> <b>From a menu</b> & not homemade';
  const olderSubmission = await api.createSubmission(await api.createUser());
  const author = await api.createUser();
  const { handle } = author.user;
  const submissionPath = `/submissions/${(await api.createSubmission(author)).id}`;

  await test.step('a baker reports it', async () => {
    await openAppWithSession(page, await api.createUser(), submissionPath);
    await reportSubmission(page, note);
  });

  await test.step('a moderator reads the note as text and hides the entry', async () => {
    const consolePage = await page.context().newPage();
    await signInToConsole(consolePage, serverUrl);
    const report = consolePage.getByRole('article').filter({ hasText: `@${handle}` });
    await expect(report).toContainText(note);
    await report.getByRole('button', { name: 'Hide' }).click();
    await expect(consolePage.getByRole('status')).toContainText('Hidden for everyone.');
    await consolePage.close();
  });

  await test.step('the reporter can no longer open it', async () => {
    await page.reload();
    await expect(getText(page, 'This pizza is no longer available')).toBeVisible();
  });

  await test.step('another baker’s feed omits it', async () => {
    await openAppWithSession(page, await api.createUser());
    await getTab(page, 'Newest').click();
    await expect(getButton(page, /^Pizza by @/).first()).toHaveAccessibleName(
      `Pizza by @${olderSubmission.author.handle}`,
    );
    await expect(getFeedPhoto(page, handle)).toBeHidden();
  });

  await test.step('its author sees a notice', async () => {
    await openAppWithSession(page, author);
    await expect(getText(page, 'Your pizza was hidden')).toBeVisible();
  });
});
