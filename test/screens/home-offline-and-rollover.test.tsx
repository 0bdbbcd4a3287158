import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';
import { Settings } from 'luxon';
import { AccessibilityInfo } from 'react-native';
import { endSession, startSession } from '@/shared/session/session-store';
import { buildChallenge, buildSubmission } from '../../dev/fake-api/fixtures/builders';
import { getAuthor } from '../../dev/fake-api/fixtures/users';
import { setConnected } from '../support/faults';
import { limitFeedTo, pullToRefresh } from '../support/lists';
import { pressButton } from '../support/steps';
import { waitUntilStored } from '../support/stored-cache';
import { api, launchAppAs, restartApp } from '../support/test-app';

const OFFLINE_BANNER = /^Offline · showing what was saved/;
const VOTE_BUTTON = { name: 'Vote for @dough_ray, 31 votes' };

async function launchAndFillCache() {
  await launchAppAs('ana_bakes');
  await waitUntilStored('ana_bakes', 'dough_ray');
  await waitUntilStored('ana_bakes', 'Back to basics');
}

function publishResults() {
  const challenge = { ...api.state.currentChallenge, status: 'resulted', submissionCount: 6 };
  api.state.currentChallenge = null;
  api.state.finishedChallenges.unshift(challenge);
  api.state.lastResults = { challenge, podium: api.state.leaderboards[challenge.id].slice(0, 3) };
}

function openNextWeek() {
  api.state.currentChallenge = buildChallenge({
    weekNumber: 33,
    title: 'White pies',
    status: 'open',
  });
  api.state.nextChallenge = null;
  api.state.submissions.push(buildSubmission({ weekNumber: 33, author: getAuthor('jonas') }));
}

beforeEach(() => limitFeedTo('dough_ray'));

describe('offline', () => {
  test('acceptance check 11: a cold start offline shows the cached feed, the banner and a disabled Vote', async () => {
    await launchAndFillCache();
    await setConnected(false);

    await restartApp();

    expect(await screen.findByText(OFFLINE_BANNER)).toBeOnTheScreen();
    expect(screen.getByText('@dough_ray')).toBeOnTheScreen();
    expect(screen.getByRole('button', VOTE_BUTTON)).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Submit your pizza' })).toBeDisabled();
  });

  test('a first start without a response recovers by itself', async () => {
    api.faults.offline = true;
    await launchAppAs('ana_bakes');
    await screen.findByText('You’re offline');

    api.faults.offline = false;

    expect(await screen.findByRole('button', VOTE_BUTTON)).toBeEnabled();
    expect(screen.queryByText(/^Offline/)).toBeNull();
  });

  test('a lost connection is announced once', async () => {
    await launchAppAs('ana_bakes');
    await screen.findByText('@dough_ray');
    jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();

    await setConnected(false);

    await screen.findByText(OFFLINE_BANNER);
    expect(jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls).toEqual([
      ['You’re offline'],
    ]);
  });

  test('a 500 is an error with a retry, not Offline', async () => {
    api.faults.serverError = true;
    await launchAppAs('ana_bakes');
    await screen.findByText('That didn’t load');
    expect(screen.queryByText(/offline/i)).toBeNull();

    api.faults.serverError = false;
    await pressButton('Try again');

    expect(await screen.findByText('@dough_ray')).toBeOnTheScreen();
  });

  test('a cold start draws cached content before any request answers', async () => {
    await launchAndFillCache();
    api.failRoute('GET /challenges/current', 'paused');
    api.failRoute('GET /submissions', 'paused');

    await restartApp();

    expect(await screen.findByText('@dough_ray')).toBeOnTheScreen();
    expect(screen.getByText('Back to basics')).toBeOnTheScreen();
  });

  test('the next account sees nothing of the previous one', async () => {
    await launchAndFillCache();
    await act(async () => endSession());
    api.failRoute('GET /challenges/current', 'paused');
    api.failRoute('GET /submissions', 'paused');

    await act(async () => startSession(api.createSession('jonas')));

    expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
    expect(screen.queryByText(/240|@dough_ray/)).toBeNull();
  });

  test('the end of a session erases its stored cache', async () => {
    await launchAndFillCache();

    await act(async () => endSession());

    expect(await AsyncStorage.getItem(`cache:${api.getUserByHandle('ana_bakes').id}`)).toBeNull();
  });
});

describe('rollover', () => {
  let dateSpy;

  afterEach(() => {
    dateSpy?.mockRestore();
    Settings.defaultZone = 'system';
  });

  test('Home shows the local closing time', async () => {
    Settings.defaultZone = 'America/Sao_Paulo';
    api.state.currentChallenge.closesAt = '2096-12-31T23:59:59.999Z';
    await launchAppAs('ana_bakes');

    expect(await screen.findByText(/^Closes Monday at 8:59\sPM$/)).toBeOnTheScreen();
  });

  test('between weeks, Home shows the results and the local opening time', async () => {
    Settings.defaultZone = 'America/Sao_Paulo';
    publishResults();
    api.state.nextChallenge = buildChallenge({ weekNumber: 33, opensAt: '2097-01-01T00:00:00Z' });
    await launchAppAs('ana_bakes');

    expect(await screen.findByText('Week 32 results')).toBeOnTheScreen();
    expect(await screen.findByText('@nonna_lu')).toBeOnTheScreen();
    expect(screen.getByText('Next challenge opens Monday')).toBeOnTheScreen();
    expect(screen.getByText(/^at 9:00\sPM your time$/)).toBeOnTheScreen();
  });

  test('at zero the results replace the countdown, then the new week starts', async () => {
    await launchAppAs('ana_bakes');
    await screen.findByText('@dough_ray');
    api.state.clockOffsetMs = Date.parse(api.state.currentChallenge.closesAt) - Date.now() - 1_500;
    await pullToRefresh('feed');
    await screen.findByText(/^0m \ds$|^Voting has closed$/);

    publishResults();
    api.state.nextChallenge = buildChallenge({
      weekNumber: 33,
      opensAt: api.state.lastResults.challenge.closesAt,
    });
    await screen.findByText('Week 32 results');
    openNextWeek();

    expect(await screen.findByText('@jonas')).toBeOnTheScreen();
    expect(screen.getByText('Week 33')).toBeOnTheScreen();
    expect(screen.getByText('Last week’s top three')).toBeOnTheScreen();
  });

  test('voting closes at zero without a response from the server', async () => {
    await launchAndFillCache();
    api.failRoute('GET /challenges/current', 'paused');

    const closesAt = Date.parse(api.state.currentChallenge.closesAt);
    dateSpy = jest.spyOn(Date, 'now').mockImplementation(() => closesAt + 60_000);

    expect(await screen.findByText('Voting has closed')).toBeOnTheScreen();
    expect(screen.getByRole('button', VOTE_BUTTON)).toBeDisabled();
  });

  test('a vote refused after the close brings the results', async () => {
    await launchAppAs('ana_bakes');
    await pressButton(VOTE_BUTTON.name);
    publishResults();

    await pressButton('Vote for @dough_ray');

    expect(await screen.findByText('Week 32 results')).toBeOnTheScreen();
  });

  test('a cached feed of last week never shows under the new header', async () => {
    await launchAndFillCache();
    openNextWeek();
    api.failRoute('GET /submissions', 'paused');

    await pullToRefresh('feed');

    expect(await screen.findByText('White pies')).toBeOnTheScreen();
    expect(screen.queryByText('@dough_ray')).toBeNull();
  });
});
