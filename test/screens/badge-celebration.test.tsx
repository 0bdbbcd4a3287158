import { focusManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';
import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import { router } from 'expo-router';
import { buildNewBadge } from '../../dev/fake-api/fixtures/builders';
import { setConnected } from '../support/faults';
import { limitFeedTo } from '../support/lists';
import { pressButton } from '../support/steps';
import { waitUntilStored } from '../support/stored-cache';
import { api, launchAppAs, restartApp } from '../support/test-app';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(),
}));

const ACKNOWLEDGE_ROUTE = 'POST /me/badge-acknowledgements';

const findHeading = (name) => screen.findByRole('heading', { name });
const getNewBadges = () => api.getUserByHandle('dough_ray').newBadges;

function awardBadge(overrides = {}) {
  const badge = buildNewBadge(overrides);
  getNewBadges().push(badge);
  return badge;
}

/** Returns to the app a minute later, when the current challenge is stale. */
async function refetchCurrentChallenge() {
  const dateSpy = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 60_000);
  await act(async () => focusManager.onFocus());
  dateSpy.mockRestore();
}

beforeEach(() => limitFeedTo('dough_ray'));

test('celebrates a badge earned while the app was closed', async () => {
  awardBadge();
  await launchAppAs('dough_ray', '/leaderboard');

  expect(await findHeading('First Slice')).toBeOnTheScreen();
  expect(screen.getByText('+10 points')).toBeOnTheScreen();
  expect(screen.getByTestId('confetti', { includeHiddenElements: true })).toBeOnTheScreen();
  expect(notificationAsync).toHaveBeenCalledWith(NotificationFeedbackType.Success);
});

test('acknowledges only the badges that were shown', async () => {
  awardBadge();
  const waitingBadge = awardBadge({ code: 'tasteTester', points: 0 });
  await launchAppAs('dough_ray', '/leaderboard');
  await findHeading('First Slice');

  await waitFor(() => expect(getNewBadges()).toEqual([waitingBadge]));
});

test('shows the points of a win on the first of its two badges only', async () => {
  const submissionId = api.getSubmission('dough_ray').id;
  awardBadge({ code: 'weeklyWinner', points: 100, submissionId });
  awardBadge({ code: 'podium', points: 100, submissionId });
  await launchAppAs('dough_ray', '/leaderboard');
  await screen.findByText('+100 points');
  await pressButton('Close');

  expect(await findHeading('Podium')).toBeOnTheScreen();
  await waitFor(() => expect(screen.queryByText('+100 points')).toBeNull());
});

test('See my pizza opens the submission', async () => {
  awardBadge({ submissionId: api.getSubmission('dough_ray').id });
  await launchAppAs('dough_ray', '/leaderboard');
  await pressButton('See my pizza');

  expect(await screen.findByRole('button', { name: 'Show details' })).toBeOnTheScreen();
});

test('offers Continue when the submission is already on screen', async () => {
  const submissionId = api.getSubmission('dough_ray').id;
  awardBadge({ submissionId });
  await launchAppAs('dough_ray', `/submissions/${submissionId}`);

  expect(await screen.findByRole('button', { name: 'Continue' })).toBeOnTheScreen();
});

test.each(['serverError', 'offline'])(
  'retries an acknowledgement that failed with %s, without showing the badge again',
  async (mode) => {
    awardBadge();
    api.failRouteOnce(ACKNOWLEDGE_ROUTE, mode);
    await launchAppAs('dough_ray', '/leaderboard');
    await pressButton('Continue');
    await waitFor(() => expect(api.getRequests(ACKNOWLEDGE_ROUTE)).toHaveLength(1));
    await setConnected(true);
    await screen.findByText('Live');
    await refetchCurrentChallenge();

    await waitFor(() => expect(getNewBadges()).toEqual([]));
    expect(await findHeading('Leaderboard')).toBeOnTheScreen();
  },
);

test('ignores a badge in the stored cache', async () => {
  const { id } = awardBadge();
  api.failRoute(ACKNOWLEDGE_ROUTE, 'serverError');
  await launchAppAs('dough_ray', '/leaderboard');
  await waitUntilStored('dough_ray', id);
  api.getUserByHandle('dough_ray').newBadges = [];
  await restartApp('/profile');

  expect(await findHeading('@dough_ray')).toBeOnTheScreen();
});

test('waits until another sheet closes', async () => {
  const { id } = awardBadge({ code: 'tasteTester', points: 0 });
  const resumeRoute = api.failRoute('GET /challenges/current', 'paused');
  await launchAppAs('dough_ray', '/profile');
  await pressButton(/^Streak 4/);
  resumeRoute();
  await waitUntilStored('dough_ray', id);
  expect(screen.queryByText('New badge')).toBeNull();

  await pressButton('Done');
  expect(await screen.findByText('New badge')).toBeOnTheScreen();
});

test('waits until the submit screen closes', async () => {
  const badge = buildNewBadge({ code: 'tasteTester', points: 0 });
  api.getUserByHandle('jonas').newBadges = [badge];
  await launchAppAs('jonas', '/submit');
  await waitUntilStored('jonas', badge.id);
  expect(screen.queryByText('New badge')).toBeNull();

  act(() => router.replace('/leaderboard'));
  expect(await screen.findByText('New badge')).toBeOnTheScreen();
});
