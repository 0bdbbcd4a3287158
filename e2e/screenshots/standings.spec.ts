import {
  buildHistoryItem,
  buildLeaderboardRow,
  buildNewBadge,
  buildUserSummary,
} from '../../dev/fake-api/fixtures/builders';
import { buildPhoto } from '../../dev/fake-api/fixtures/photos';
import { getAuthor } from '../../dev/fake-api/fixtures/users';
import { getButton } from '../support/preview';
import { test } from '../support/screenshots';

const LOWER_ROWS = [
  ['pedro_massa', 'quattro-formaggi-1', 13],
  ['levain_lea', 'ortolana-2', 12],
  ['jonas_backt', 'pan-pizza-1', 12],
  ['sofia_slices', 'pesto-1', 10],
  ['hot_stone', 'heart-shaped-2', 9],
  ['bia_forno', 'marinara-2', 9],
  ['kneadful', 'funghi-2', 8],
] as const;

const getLiveRows = (api) => api.state.leaderboards[api.state.currentChallenge.id];

test('leaderboard', async ({ api, page, openAppAs, capture }) => {
  const author = getAuthor('ana_bakes');
  const rows = getLiveRows(api);
  for (const [handle, photoName, voteCount] of LOWER_ROWS) {
    const row = { author: buildUserSummary({ handle }), photo: buildPhoto(photoName), voteCount };
    rows.push(buildLeaderboardRow({ ...row, rank: rows.length + 1 }));
  }
  rows.push(buildLeaderboardRow({ rank: 14, voteCount: 7, author, photo: buildPhoto('bianca-1') }));
  await openAppAs('ana_bakes', '/leaderboard');
  await page.getByText('Live').waitFor();
  await capture('leaderboard-loaded');
  await getButton(page, /^13th place/).hover();
  await page.mouse.wheel(0, 1000);
  await capture('leaderboard-scrolled');
});

test('leaderboard, offline', async ({ page, openAppAs, capture }) => {
  await openAppAs('ana_bakes', '/leaderboard');
  await page.getByText('Live').waitFor();
  await page.context().setOffline(true);
  await capture('leaderboard-offline');
});

test('leaderboard of past weeks', async ({ api, page, openAppAs, capture }) => {
  const { id } = api.state.finishedChallenges[0];
  const deletedRow = { author: buildUserSummary({ handle: null }), photo: null };
  Object.assign(api.state.leaderboards[id][2], deletedRow);
  await openAppAs('ana_bakes', `/leaderboard?challengeId=${id}`);
  await page.getByText('Final').waitFor();
  await capture('leaderboard-past');
  await getButton(page, /^Choose a week/).click();
  await capture('leaderboard-week-picker');
});

const stateSetups = {
  'leaderboard-one-entry': (api) => getLiveRows(api).splice(1),
  'leaderboard-blocked-leader': (api) => getLiveRows(api).splice(0, 1),
  'leaderboard-empty': (api) => getLiveRows(api).splice(0),
  'leaderboard-between-weeks': (api) => (api.state.currentChallenge = null),
  'leaderboard-loading': (api) => api.failRoute('GET /leaderboard', 'paused'),
  'leaderboard-error': (api) => api.failRoute('GET /leaderboard', 'serverError'),
  'profile-loading': (api) => api.failRoute('GET /users/:id', 'paused'),
  'profile-error': (api) => api.failRoute('GET /users/:id', 'serverError'),
  'profile-empty': () => undefined,
};

for (const [name, setUpState] of Object.entries(stateSetups)) {
  test(name, async ({ api, page, openAppAs, capture }) => {
    setUpState(api);
    await openAppAs('jonas', `/${name.split('-')[0]}`);
    await page.getByRole('tab', { name: 'Profile' }).waitFor();
    await capture(name);
  });
}

test('profile', async ({ page, openAppAs, capture }) => {
  await openAppAs('ana_bakes', '/profile');
  await page.getByText('5 of 9').waitFor();
  await capture('profile-loaded');
  await getButton(page, /^Podium/).click();
  await capture('profile-earned-badge');
  await getButton(page, 'Done').click();
  await getButton(page, /^Taste Tester/).click();
  await capture('profile-locked-badge');
  await getButton(page, 'Done').click();
  await page.context().setOffline(true);
  await capture('profile-offline');
});

test('profile with a hidden entry', async ({ api, page, openAppAs, capture }) => {
  api
    .getUserByHandle('ana_bakes')
    .history.unshift(buildHistoryItem({ isHidden: true, photo: null }));
  await openAppAs('ana_bakes', '/profile');
  await getButton(page, 'Week 32, hidden').waitFor();
  await capture('profile-hidden-entry');
  await getButton(page, 'Week 32, hidden').click();
  await capture('profile-hidden-notice');
});

test('profile of another user', async ({ page, openAppAs, capture }) => {
  await openAppAs('ana_bakes', `/users/${getAuthor('dough_ray').id}`);
  await getButton(page, 'More options').waitFor();
  await capture('profile-other');
});

test('screens opened from the leaderboard, loading', async ({ api, page, openAppAs, capture }) => {
  api.failRoute('GET /users/:id', 'paused');
  api.failRoute('GET /submissions/:id', 'paused');
  await openAppAs('ana_bakes', '/leaderboard');
  await getButton(page, 'Profile of @tomas').click();
  await capture('profile-loading-from-list');
  await getButton(page, 'Back').click();
  await getButton(page, /^1st place/).click();
  await capture('entry-loading-from-list');
});

test('unavailable profile', async ({ page, openAppAs, capture }) => {
  await openAppAs('ana_bakes', `/users/${buildUserSummary().id}`);
  await getButton(page, 'Go back').waitFor();
  await capture('profile-unavailable');
});

test('badge celebration', async ({ api, page, openAppAs, capture }) => {
  const submissionId = api.getSubmission('dough_ray').id;
  api.getUserByHandle('dough_ray').newBadges = [
    buildNewBadge({ submissionId }),
    buildNewBadge({ code: 'weeklyWinner', points: 100, submissionId }),
  ];
  await openAppAs('dough_ray', '/');
  await getButton(page, 'See my pizza').waitFor();
  await capture('badge-first-slice');
  await getButton(page, 'Close').click({ position: { x: 20, y: 100 } });
  await capture('badge-weekly-winner');
});
