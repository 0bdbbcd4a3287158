import { expect } from '@playwright/test';
import {
  confirmVote,
  getFeedPhoto,
  getTab,
  getText,
  getVoteCount,
  waitForStoredText,
} from '../support/app-steps';
import { test } from '../support/flows';
import { getButton, openAppWithSession } from '../support/preview';

test('acceptance check 5: a vote counts once and is final', async ({ page, api }) => {
  const { id, author } = await api.createSubmission(await api.createUser());
  await openAppWithSession(page, await api.createUser(), `/submissions/${id}`);
  await expect(getVoteCount(page, '0 votes')).toBeVisible();

  await confirmVote(page, author.handle);

  await expect(getVoteCount(page, '1 vote')).toBeVisible();
  await expect(getButton(page, 'Voted')).toBeDisabled();
  await page.reload();
  await expect(getVoteCount(page, '1 vote')).toBeVisible();
  await expect(getButton(page, 'Voted')).toBeDisabled();
});

test('acceptance check 6: the Vote button is disabled on the own entry', async ({ page, api }) => {
  const session = await api.createUser();
  await api.createSubmission(session);
  await openAppWithSession(page, session);

  await getButton(page, 'View your entry').click();

  await expect(getButton(page, 'Your pizza')).toBeDisabled();
});

test('acceptance check 11: offline, the cached feed shows and Vote is disabled', async ({
  page,
  api,
  serverUrl,
}) => {
  const session = await api.createUser();
  const [{ id, author }] = (await api.callRoute(session, 'GET /submissions')).items;
  await openAppWithSession(page, session);
  await waitForStoredText(page, 'cache:', id);
  await waitForStoredText(page, 'cache:', 'serverTime');

  await page.route(`${serverUrl}/**`, (route) => route.abort('internetdisconnected'));
  await page.reload();

  await expect(getText(page, /^Offline · showing what was saved/)).toBeVisible();
  await expect(getButton(page, new RegExp(`^Vote for @${author.handle},`))).toBeDisabled();
  await getFeedPhoto(page, author.handle).click();
  await expect(getButton(page, 'Offline')).toBeDisabled();

  await test.step('recover without a restart', async () => {
    await page.unrouteAll();
    await expect(getButton(page, 'Vote')).toBeEnabled();
  });
});

test('acceptance check 10: a vote sends a push, and the push and its row open the entry', async ({
  page,
  api,
}) => {
  const author = await api.createUser();
  const submission = await api.createSubmission(author);
  const registration = page.waitForResponse('**/me/push-token');
  await openAppWithSession(page, author);
  await registration;

  await api.addVotes(submission, 1);

  const push = await api.waitForPush(author, 'vote');
  expect(push.body).toBe('Your pizza got a new vote');
  await expect(getTab(page, 'Notifications, 1 unread')).toBeVisible();

  await test.step('open the entry from the row', async () => {
    await getTab(page, 'Notifications').click();
    await getButton(page, /^Your pizza got 1 new vote/).click();
    await expect(page).toHaveURL(`/submissions/${submission.id}`);
    await expect(getVoteCount(page, '1 vote')).toBeVisible();
    await getButton(page, 'Back').click();
    await expect(page).toHaveURL('/notifications');
  });

  await test.step('open the entry from the push', async () => {
    await page.evaluate(
      (detail) => window.dispatchEvent(new CustomEvent('dev.pushOpen', { detail })),
      push.data,
    );
    await expect(page).toHaveURL(`/submissions/${submission.id}`);
    await expect(getVoteCount(page, '1 vote')).toBeVisible();
  });
});
