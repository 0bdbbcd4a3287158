import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { openResults } from '@/shared/lib/navigation';
import { buildLeaderboardRow, buildUserSummary } from '../../dev/fake-api/fixtures/builders';
import { getAuthor } from '../../dev/fake-api/fixtures/users';
import { setConnected } from '../support/faults';
import { listPhotoUrls, pullToRefresh, scrollList } from '../support/lists';
import { findButton, openTab, pressButton, queryButton } from '../support/steps';
import { api, launchAppAs, user } from '../support/test-app';

const LEADER_LABEL = '1st place, @dough_ray, 31 votes';

const getLiveRows = () => api.state.leaderboards[api.state.currentChallenge.id];
const getChallengeId = (weekNumber) =>
  api.state.finishedChallenges.find((challenge) => challenge.weekNumber === weekNumber).id;

async function launchLeaderboard(handle = 'ana_bakes') {
  await launchAppAs(handle, '/leaderboard');
  await screen.findByText('Live');
}

function loadNextPage() {
  fireEvent(screen.getByTestId('standings'), 'endReached');
}

function scrollRowIntoView(handle) {
  const item = getLiveRows().find(({ author }) => author.handle === handle);
  const viewableItems = [{ key: item.submissionId, item }];
  fireEvent(screen.getByTestId('standings'), 'viewableItemsChanged', { viewableItems });
}

describe('this week', () => {
  test('lists every submission with its rank and votes', async () => {
    await launchLeaderboard();

    expect(queryButton(LEADER_LABEL)).toBeOnTheScreen();
    expect(queryButton('6th place, @marta_b, 14 votes')).toBeOnTheScreen();
  });

  test('loads thumbnails only', async () => {
    await launchLeaderboard();

    expect(listPhotoUrls()).toEqual(Array(6).fill(expect.stringMatching(/\/thumbnail$/)));
  });

  test('a row opens its submission', async () => {
    await launchLeaderboard();
    await pressButton(/^4th place/);

    expect(await findButton('Show details')).toBeOnTheScreen();
  });

  test('a handle opens its profile', async () => {
    await launchLeaderboard();
    await pressButton('Profile of @nonna_lu');

    expect(await screen.findByRole('heading', { name: '@nonna_lu' })).toBeOnTheScreen();
  });

  test('pins the row of the viewer when it is beyond the loaded page', async () => {
    api.state.pageSize = 4;
    await launchLeaderboard('marta_b');

    const pinnedRow = within(screen.getByTestId('pinned-row'));
    expect(pinnedRow.getByLabelText('6th place, your pizza, 14 votes')).toBeOnTheScreen();
  });

  test('unpins the row of the viewer while the list shows it', async () => {
    await launchLeaderboard('marta_b');
    scrollRowIntoView('marta_b');

    expect(screen.queryByTestId('pinned-row')).toBeNull();
  });

  test('does not pin the row of the viewer when the podium shows it', async () => {
    await launchLeaderboard('dough_ray');

    expect(screen.queryByTestId('pinned-row')).toBeNull();
  });

  test('scrolling re-renders no row', async () => {
    await launchLeaderboard('marta_b');
    const propsBefore = queryButton(/^4th place/).props;

    scrollRowIntoView('marta_b');

    expect(queryButton(/^4th place/).props === propsBefore).toBe(true);
  });

  test('keeps the true ranks when a block removes the leader', async () => {
    const [blockerId, blockedId] = [getAuthor('ana_bakes').id, getAuthor('dough_ray').id];
    api.state.blocks.push({ blockerId, blockedId });
    await launchLeaderboard();

    expect(queryButton(/^1st place/)).toBeNull();
    expect(queryButton(/^4th place, @nonna_lu/)).toBeOnTheScreen();
  });

  test('marks a podium rank that is occupied but not visible', async () => {
    getLiveRows().splice(0, 1);
    await launchLeaderboard();

    expect(screen.getByText('Not shown')).toBeOnTheScreen();
  });

  test('lists a submission once when it falls from one page to the next', async () => {
    api.state.pageSize = 5;
    await launchLeaderboard();
    getLiveRows().unshift(buildLeaderboardRow());
    loadNextPage();

    await findButton(/place, @marta_b/);
    expect(screen.getAllByRole('button', { name: /place, @crustpunk/ })).toHaveLength(1);
  });

  test('loads the next page when the end is reached during a refresh', async () => {
    api.state.pageSize = 5;
    await launchLeaderboard();
    const resumeRoute = api.failRoute('GET /leaderboard', 'paused');
    await pullToRefresh('standings');
    await waitFor(() => expect(api.getRequests('GET /leaderboard')).toHaveLength(2));

    loadNextPage();
    resumeRoute();

    expect(await findButton(/place, @marta_b/)).toBeOnTheScreen();
  });

  test('invites more submissions below an incomplete podium', async () => {
    getLiveRows().splice(1);
    await launchLeaderboard();

    expect(screen.getAllByRole('button', { name: /place/ })).toHaveLength(1);
    expect(screen.getByText('There’s room for more')).toBeOnTheScreen();
  });

  test('shows the empty state without submissions', async () => {
    getLiveRows().splice(0);
    await launchLeaderboard();

    expect(screen.getByText('The podium is wide open')).toBeOnTheScreen();
  });

  test('offers the latest results between weeks', async () => {
    api.state.currentChallenge = null;
    await launchAppAs('ana_bakes', '/leaderboard');
    await pressButton('See the results');

    expect(await findButton(/Showing week 31/)).toBeOnTheScreen();
  });

  test('loads on retry after a server error', async () => {
    api.failRouteOnce('GET /leaderboard', 'serverError');
    await launchAppAs('ana_bakes', '/leaderboard');
    await pressButton('Try again');

    expect(await findButton(LEADER_LABEL)).toBeOnTheScreen();
  });

  test('keeps the rows offline, without the Live pill', async () => {
    await launchLeaderboard();
    await setConnected(false);

    expect(await screen.findByText(/^Offline/)).toBeOnTheScreen();
    expect(queryButton(LEADER_LABEL)).toBeOnTheScreen();
    expect(screen.queryByText('Live')).toBeNull();
  });
});

describe('polling', () => {
  const pollCallbacks = new Map();

  // Records the 30-second intervals, because the fake API needs real timers.
  beforeEach(() => {
    const { setInterval, clearInterval } = globalThis;
    jest.spyOn(globalThis, 'setInterval').mockImplementation((callback, delay) => {
      const timer = setInterval(callback, delay);
      if (delay === 30_000) pollCallbacks.set(timer, callback);
      return timer;
    });
    jest.spyOn(globalThis, 'clearInterval').mockImplementation((timer) => {
      pollCallbacks.delete(timer);
      clearInterval(timer);
    });
  });

  afterEach(() => {
    jest.mocked(setInterval).mockRestore();
    jest.mocked(clearInterval).mockRestore();
    focusManager.setFocused(undefined);
    pollCallbacks.clear();
  });

  const elapsePollInterval = () => act(async () => pollCallbacks.forEach((callback) => callback()));
  const countRequests = () => api.getRequests('GET /leaderboard').length;

  test('shows new votes after 30 seconds', async () => {
    await launchLeaderboard();
    getLiveRows()[0].voteCount = 40;
    await elapsePollInterval();

    expect(await findButton('1st place, @dough_ray, 40 votes')).toBeOnTheScreen();
  });

  test('requests one page once the list is back at the top', async () => {
    api.state.pageSize = 5;
    await launchLeaderboard();
    loadNextPage();
    await findButton(/place, @marta_b/);
    scrollList('standings', 0);
    getLiveRows()[0].voteCount = 40;
    const previousRequestCount = countRequests();

    await elapsePollInterval();

    await findButton('1st place, @dough_ray, 40 votes');
    expect(countRequests() - previousRequestCount).toBe(1);
  });

  test('pauses while more than four pages are loaded', async () => {
    api.state.pageSize = 1;
    await launchLeaderboard();

    for (const { author } of getLiveRows().slice(1, 5)) {
      loadNextPage();
      await screen.findByText(`@${author.handle}`);
    }

    await waitFor(() => expect(pollCallbacks.size).toBe(0));
  });

  test('sends no request while another tab is open, and one on return', async () => {
    await launchLeaderboard();
    await openTab('Profile');
    await elapsePollInterval();
    await screen.findByText('5 of 9');
    expect(countRequests()).toBe(1);

    await openTab('Leaderboard');
    await waitFor(() => expect(countRequests()).toBe(2));
  });

  test('refreshes on return from the background', async () => {
    await launchLeaderboard();
    act(() => focusManager.setFocused(false));
    getLiveRows()[0].voteCount = 40;
    act(() => focusManager.setFocused(true));

    expect(await findButton('1st place, @dough_ray, 40 votes')).toBeOnTheScreen();
  });
});

describe('past weeks', () => {
  test('starts at the latest finished week', async () => {
    await launchLeaderboard();
    await openTab('Past weeks');

    expect(await screen.findByText('You made the podium')).toBeOnTheScreen();
    expect(queryButton(/Showing week 31, From the garden/)).toBeOnTheScreen();
  });

  test('the picker opens a week from its second page', async () => {
    api.state.pageSize = 2;
    await launchLeaderboard();
    await openTab('Past weeks');
    await pressButton(/Showing week 31/);
    await pressButton('Show earlier weeks');
    await user.press(await screen.findByRole('radio', { name: /Say cheese/ }));

    expect(await findButton(/Showing week 29/)).toBeOnTheScreen();
  });

  test('a link opens its week', async () => {
    await launchAppAs('ana_bakes', `/leaderboard?challengeId=${getChallengeId(30)}`);

    expect(await screen.findByText('You won this one')).toBeOnTheScreen();
  });

  test('the same link opens its week again on the mounted tab', async () => {
    await launchLeaderboard();
    act(() => openResults(getChallengeId(30)));
    await screen.findByText('You won this one');
    await openTab('This week');
    await screen.findByText('Live');
    act(() => openResults(getChallengeId(30)));

    expect(await screen.findByText('You won this one')).toBeOnTheScreen();
  });

  test('the row of a deleted user opens nothing', async () => {
    const author = buildUserSummary({ handle: null });
    api.state.leaderboards[getChallengeId(31)] = [buildLeaderboardRow({ author, photo: null })];
    await launchAppAs('ana_bakes', `/leaderboard?challengeId=${getChallengeId(31)}`);

    expect(await findButton(/^1st place, deleted baker/)).toBeDisabled();
    expect(queryButton('Profile of deleted baker')).toBeDisabled();
  });

  test('shows the empty state before the first week has finished', async () => {
    api.state.finishedChallenges = [];
    await launchLeaderboard();
    await openTab('Past weeks');

    expect(await screen.findByText('No results yet')).toBeOnTheScreen();
    expect(queryButton(LEADER_LABEL)).toBeNull();
  });
});
