import { getButton } from '../support/preview';
import { test } from '../support/screenshots';

test('report and block', async ({ page, api, openAppAs, capture }) => {
  await openAppAs('ana_bakes', `/submissions/${api.getSubmission('dough_ray').id}`);
  await getButton(page, 'More options').click();
  await capture('safety-menu');

  await getButton(page, 'Report this pizza').click();
  await page.getByRole('radio', { name: 'Not homemade' }).click();
  await capture('report-reasons');

  await page.getByRole('radio', { name: 'Other' }).click();
  await page.getByLabel('What’s wrong?').fill('This photo is on the menu of a pizzeria near me.');
  await capture('report-note');

  api.failRouteOnce('POST /reports', 'serverError');
  await getButton(page, 'Send report').click();
  await capture('report-error');

  await getButton(page, 'Send report').click();
  await page.getByText('Thank you').waitFor();
  await capture('report-thanks');

  await getButton(page, 'Block @dough_ray').click();
  await capture('block-confirmation');
});

test('blocked users', async ({ page, api, openAppAs, capture }) => {
  const blockerId = api.getUserByHandle('ana_bakes').id;
  const blockedUsers = ['tomas', 'crustpunk', 'marta_b'].map((handle) =>
    api.getUserByHandle(handle),
  );
  blockedUsers[2].handle = 'margherita_massima20';
  api.state.blocks = blockedUsers.map(({ id }) => ({ blockerId, blockedId: id }));
  await openAppAs('ana_bakes', '/settings/blocked');
  await getButton(page, 'Unblock @tomas').waitFor();
  await capture('blocked-users-loaded');
});

for (const [state, mode] of [
  ['empty', null],
  ['loading', 'paused'],
  ['error', 'serverError'],
  ['offline', 'offline'],
] as const) {
  test(`blocked users, ${state}`, async ({ page, api, openAppAs, capture }) => {
    if (mode) api.failRoute('GET /blocks', mode);
    await openAppAs('ana_bakes', '/settings/blocked');
    await page.getByRole('heading', { name: 'Blocked bakers' }).waitFor();
    await capture(`blocked-users-${state}`);
  });
}
