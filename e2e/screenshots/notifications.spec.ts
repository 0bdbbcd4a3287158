import { getRelativeTime } from '../../dev/fake-api/fixtures/builders';
import { getAuthor } from '../../dev/fake-api/fixtures/users';
import { getButton, seedLocalStorage } from '../support/preview';
import { test } from '../support/screenshots';

test('notifications', async ({ page, api, openAppAs, capture }) => {
  const { notifications } = api.getUserByHandle('ana_bakes');
  const [vote, comment, , result] = notifications;
  const older = { read: true, createdAt: getRelativeTime(-24 * 9) };
  notifications.push(
    {
      ...comment,
      ...older,
      id: 'older-comment',
      author: getAuthor('nonna_lu'),
      body: 'Bravissima.',
    },
    { ...vote, ...older, id: 'older-vote', voteCount: 1 },
    { ...result, ...older, id: 'older-result', weekNumber: 30, finalRank: 7, points: 0 },
  );
  await openAppAs('ana_bakes', '/notifications');
  await getButton(page, 'Mark all read').waitFor();
  await capture('notifications-loaded');

  api.faults.offline = true;
  await page.reload();
  await page.getByText(/^Offline/).waitFor();
  await capture('notifications-offline');
});

test('notifications, empty', async ({ page, openAppAs, capture }) => {
  await openAppAs('jonas', '/notifications');
  await page.getByText('Nothing yet.').waitFor();
  await capture('notifications-empty');
});

for (const [state, mode] of [
  ['loading', 'paused'],
  ['error', 'serverError'],
] as const) {
  test(`notifications, ${state}`, async ({ page, api, openAppAs, capture }) => {
    api.failRoute('GET /notifications', mode);
    await openAppAs('ana_bakes', '/notifications');
    await page.getByRole('heading', { name: 'Notifications' }).waitFor();
    await capture(`notifications-${state}`);
  });
}

test('push prompt', async ({ page, openAppAs, capture }) => {
  await seedLocalStorage(page, { 'dev.pushPermission': 'undetermined' });
  await openAppAs('ana_bakes');
  await getButton(page, /^Vote for @dough_ray,/).click();
  await getButton(page, 'Vote for @dough_ray').click();
  await getButton(page, 'Not now').waitFor();
  await capture('push-prompt');
});

for (const permission of ['undetermined', 'denied']) {
  test(`settings, push ${permission}`, async ({ page, openAppAs, capture }) => {
    await seedLocalStorage(page, { 'dev.pushPermission': permission });
    await openAppAs('ana_bakes', '/settings');
    await page.getByRole('switch', { name: 'Results' }).click();
    await capture(`settings-push-${permission}`);
  });
}
