import { expect } from '@playwright/test';
import { buildChallenge, buildSubmission } from '../../dev/fake-api/fixtures/builders';
import { buildPhoto } from '../../dev/fake-api/fixtures/photos';
import { getAuthor } from '../../dev/fake-api/fixtures/users';
import { getButton, seedLocalStorage } from '../support/preview';
import { test } from '../support/screenshots';

const nextChallenge = buildChallenge({
  weekNumber: 33,
  title: 'White pies',
  theme: 'No tomato. Let the cheese lead.',
});

function getResults({ state }, challenge) {
  return { challenge, podium: state.leaderboards[challenge.id].slice(0, 3) };
}

test('feed and its sheets', async ({ page, openAppAs, capture }) => {
  await seedLocalStorage(page, { 'dev.pushPermission': 'granted' });
  await openAppAs('ana_bakes');
  await page.getByText('@dough_ray').waitFor();
  await capture('home-loaded');

  await page.getByText('@giulia_forno').evaluate((element) => element.scrollIntoView());
  await capture('home-scrolled');

  await getButton(page, 'Show details of the pizza by @giulia_forno').click();
  await capture('home-details');

  await getButton(page, 'Vote').click();
  await getButton(page, 'Vote for @giulia_forno').click();
  await getButton(page, /^Voted for @giulia_forno/).waitFor();
  await capture('home-voted');
});

test('a swipe pages the photos and does not open the submission', async ({
  page,
  openAppAs,
  capture,
}) => {
  await openAppAs('ana_bakes');
  await getButton(page, 'Pizza by @dough_ray, photo 1 of 2').hover();

  await page.mouse.move(340, 550);
  await page.mouse.down();
  await page.mouse.move(40, 550, { steps: 10 });
  await page.mouse.up();

  await capture('home-second-photo');
  await expect(getButton(page, 'Pizza by @dough_ray, photo 2 of 2')).toBeVisible();
  await expect(page).toHaveURL('/');
});

const stateSetups = {
  empty: (api) => (api.state.submissions = []),
  loading: (api) => {
    api.failRoute('GET /challenges/current', 'paused');
    api.failRoute('GET /submissions', 'paused');
  },
  error: (api) => (api.faults.serverError = true),
  'feed-error': (api) => api.failRoute('GET /submissions', 'serverError'),
  'offline-empty': (api) => (api.faults.offline = true),
  entered: (api) =>
    api.state.submissions.push(
      buildSubmission({ author: getAuthor('ana_bakes'), photos: [buildPhoto('bianca-2')] }),
    ),
  hidden: (api) =>
    api.state.submissions.push(buildSubmission({ author: getAuthor('ana_bakes'), isHidden: true })),
  'last-week': (api) => (api.state.lastResults = getResults(api, api.state.finishedChallenges[0])),
  'next-theme': (api) => (api.state.nextChallenge = nextChallenge),
  'between-weeks': (api) => {
    const challenge = { ...api.state.currentChallenge, status: 'resulted', submissionCount: 6 };
    api.state.finishedChallenges.unshift(challenge);
    const lastResults = getResults(api, challenge);
    Object.assign(api.state, { currentChallenge: null, nextChallenge, lastResults });
  },
  'before-first-week': (api) => Object.assign(api.state, { currentChallenge: null, nextChallenge }),
};

for (const [name, setUpState] of Object.entries(stateSetups)) {
  test(name, async ({ page, api, openAppAs, capture }) => {
    setUpState(api);
    await openAppAs('ana_bakes');
    await page.getByText('Fornada', { exact: true }).waitFor();
    await capture(`home-${name}`);
  });
}

test('offline', async ({ page, api, openAppAs, capture }) => {
  await openAppAs('ana_bakes');
  await page.getByText('@dough_ray').waitFor();
  await page.context().setOffline(true);
  api.faults.offline = true;
  await page.getByText(/^Offline/).waitFor();
  await capture('home-offline');
});

test('closed', async ({ page, api, openAppAs, capture }) => {
  await openAppAs('ana_bakes');
  await page.getByText('@dough_ray').waitFor();
  api.failRoute('GET /challenges/current', 'paused');
  await page.clock.setSystemTime(Date.parse(api.state.currentChallenge.closesAt) + 60_000);
  await page.getByText('Voting has closed').waitFor();
  await capture('home-closed');
});
