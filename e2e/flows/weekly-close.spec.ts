import { expect } from '@playwright/test';
import { getTab, getText } from '../support/app-steps';
import { testWithOwnServer as test } from '../support/flows';
import { getButton, openAppWithSession } from '../support/preview';
import type { ServerApi } from '../support/server-api';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const SUBMISSION_POINTS = 10;
const SUBMISSIONS = [
  { hour: 9, voteCount: 1 },
  { hour: 10, voteCount: 5 },
  { hour: 12, voteCount: 5 },
  { hour: 14, voteCount: 9 },
];

/** Closes the seeded week, and returns the empty one that follows it. */
async function openEmptyChallenge(api: ServerApi) {
  const session = await api.createUser();
  await api.setClock(Date.parse((await api.getOpenChallenge(session)).closesAt) + 1);
  return api.getOpenChallenge(session);
}

/** Returns the authors in the order of `SUBMISSIONS`. */
async function createSubmissions(api: ServerApi, challenge) {
  const authors = [];
  for (const { hour, voteCount } of SUBMISSIONS) {
    await api.setClock(Date.parse(challenge.opensAt) + hour * HOUR_MS);
    const author = await api.createUser();
    await api.addVotes(await api.createSubmission(author), voteCount);
    authors.push(author);
  }
  return authors;
}

test('acceptance check 8: the week closes, ranks, awards and reopens while the app is open', async ({
  page,
  api,
}) => {
  const challenge = await openEmptyChallenge(api);
  const [fourth, second, third, first] = await createSubmissions(api, challenge);
  const closesAtMs = Date.parse(challenge.closesAt);
  await api.setClock(closesAtMs - 5 * MINUTE_MS);
  await page.clock.install();
  await openAppWithSession(page, first);
  await expect(page.getByRole('heading', { name: challenge.title })).toBeVisible();

  await api.setClock(closesAtMs + 1);
  await page.clock.fastForward(5 * MINUTE_MS);

  await test.step('the winner receives both weekly badges', async () => {
    await expect(page.getByRole('dialog', { name: 'New badge: Weekly Winner' })).toBeVisible();
    await getButton(page, 'See my pizza').click();
    await expect(page.getByRole('dialog', { name: 'New badge: Podium' })).toBeVisible();
    await getButton(page, 'Continue').click();
    await expect(getText(page, `Finished 1st in week ${challenge.weekNumber}`)).toBeVisible();
    await getButton(page, 'Back').click();
  });

  await test.step('the next challenge opens on Tuesday at 00:00 UTC', async () => {
    const nextChallenge = await api.getOpenChallenge(first);
    expect(nextChallenge.weekNumber).toBe(challenge.weekNumber + 1);
    expect(new Date(nextChallenge.opensAt).toUTCString()).toMatch(/^Tue, .* 00:00:00 GMT$/);
    await expect(page.getByRole('heading', { name: nextChallenge.title })).toBeVisible();
    await expect(getText(page, 'No entries yet — be the first.')).toBeVisible();
  });

  await test.step('the earlier entry wins the tie', async () => {
    await getButton(page, 'See results').click();
    await expect(getTab(page, 'Past weeks')).toHaveAttribute('aria-selected', 'true');
    for (const label of [
      '1st place, your pizza, 9 votes',
      `2nd place, @${second.user.handle}, 5 votes`,
      `3rd place, @${third.user.handle}, 5 votes`,
      `4th place, @${fourth.user.handle}, 1 vote`,
    ]) {
      await expect(getButton(page, label).first()).toBeVisible();
    }
  });

  await test.step('the top three earn 100, 60 and 30 points', async () => {
    const accounts = await Promise.all(
      [first, second, third, fourth].map((author) => api.callRoute(author, 'GET /me')),
    );
    const rankPoints = accounts.map(({ totalPoints }) => totalPoints - SUBMISSION_POINTS);
    expect(rankPoints).toEqual([100, 60, 30, 0]);
    await getTab(page, 'Profile').click();
    await expect(page.getByRole('group', { name: '110 points', exact: true })).toBeVisible();
  });
});
