import { act, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { openProfile } from '@/shared/lib/navigation';
import { buildHistoryItem } from '../../dev/fake-api/fixtures/builders';
import { getAuthor } from '../../dev/fake-api/fixtures/users';
import { limitFeedTo } from '../support/lists';
import { findButton, pressButton, queryButton } from '../support/steps';
import { waitUntilStored } from '../support/stored-cache';
import { api, launchAppAs, restartApp } from '../support/test-app';

const getProfilePath = (handle) => `/users/${getAuthor(handle).id}`;

beforeEach(() => limitFeedTo('dough_ray'));

describe('own profile', () => {
  test('shows the points, pizza count and best finish', async () => {
    await launchAppAs('ana_bakes', '/profile');

    expect(await screen.findByLabelText('240 points')).toBeOnTheScreen();
    expect(screen.getByLabelText('8 pizzas')).toBeOnTheScreen();
    expect(screen.getByLabelText('1st best finish')).toBeOnTheScreen();
  });

  test('an earned badge shows its count and week', async () => {
    await launchAppAs('ana_bakes', '/profile');

    expect(await findButton('Podium ×2, earned. Week 31')).toBeOnTheScreen();
  });

  test('a locked badge opens its criterion and progress', async () => {
    await launchAppAs('ana_bakes', '/profile');
    await pressButton('Streak 4, locked. 4 in a row, 3 of 4');

    expect(await screen.findByText('Enter a pizza 4 weeks in a row.')).toBeOnTheScreen();
    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 75 });
  });

  test('a history tile opens its submission', async () => {
    await launchAppAs('ana_bakes', '/profile');
    await pressButton(/^Week 31, 2nd/);

    expect(await findButton('Show details')).toBeOnTheScreen();
  });

  test('the history loads its later pages', async () => {
    api.state.pageSize = 3;
    await launchAppAs('ana_bakes', '/profile');

    expect(await findButton(/^Week 21,/)).toBeOnTheScreen();
  });

  test('the tile of a hidden submission opens the notice with the contact address', async () => {
    api.getUserByHandle('jonas').history = [buildHistoryItem({ isHidden: true, photo: null })];
    await launchAppAs('jonas', '/profile');
    await pressButton('Week 32, hidden');

    expect(await screen.findByText('hello@example.com')).toBeOnTheScreen();
  });

  test('a new user has no finish and an empty history', async () => {
    await launchAppAs('jonas', '/profile');

    expect(await screen.findByText('No pizzas yet')).toBeOnTheScreen();
    expect(screen.getByLabelText('No finish yet')).toBeOnTheScreen();
  });

  test('Settings stays reachable after a server error', async () => {
    api.failRoute('GET /users/:id', 'serverError');
    await launchAppAs('ana_bakes', '/profile');
    await screen.findByText('That didn’t load');

    expect(queryButton('Settings')).toBeOnTheScreen();
  });

  test('one retry loads both the profile and the history', async () => {
    api.failRouteOnce('GET /users/:id', 'serverError');
    api.failRouteOnce('GET /users/:id/submissions', 'serverError');
    await launchAppAs('ana_bakes', '/profile');
    await pressButton('Try again');

    expect(await findButton(/^Week 31, 2nd/)).toBeOnTheScreen();
  });

  test('shows the stored profile after an offline restart', async () => {
    await launchAppAs('ana_bakes', '/profile');
    await waitUntilStored('ana_bakes', '"bestRank"');
    api.faults.offline = true;
    await restartApp('/profile');

    expect(await screen.findByLabelText('240 points')).toBeOnTheScreen();
  });

  test('a link to the viewer offers Settings and no safety menu', async () => {
    await launchAppAs('ana_bakes', getProfilePath('ana_bakes'));
    await screen.findByText('5 of 9');

    expect(queryButton('Settings')).toBeOnTheScreen();
    expect(queryButton('More options')).toBeNull();
  });
});

describe('another profile', () => {
  test('marks the submission of the open week as live', async () => {
    await launchAppAs('ana_bakes', getProfilePath('dough_ray'));

    expect(await findButton('Week 32, Live, 31 votes')).toBeOnTheScreen();
  });

  test('shows the goal of Taste Tester without its progress', async () => {
    await launchAppAs('ana_bakes', getProfilePath('dough_ray'));

    expect(await findButton('Taste Tester, locked. Cast 50 votes')).toBeOnTheScreen();
  });

  test('Back returns to the profile that another one was opened over', async () => {
    await launchAppAs('ana_bakes', getProfilePath('dough_ray'));
    await screen.findByRole('heading', { name: '@dough_ray' });
    act(() => openProfile(getAuthor('tomas').id));
    await screen.findByRole('heading', { name: '@tomas' });

    await pressButton('Back');

    expect(await screen.findByRole('heading', { name: '@dough_ray' })).toBeOnTheScreen();
  });

  test('shows the handle from the leaderboard before the profile is loaded', async () => {
    api.failRoute('GET /users/:id', 'paused');
    await launchAppAs('ana_bakes', '/leaderboard');
    await pressButton('Profile of @tomas');

    expect(await screen.findByRole('heading', { name: '@tomas' })).toBeOnTheScreen();
  });

  test('a block leaves the screen', async () => {
    await launchAppAs('ana_bakes', '/leaderboard');
    await pressButton('Profile of @tomas');
    await pressButton('More options');
    await pressButton('Block @tomas');
    await pressButton('Block');

    expect(await screen.findByRole('heading', { name: 'Leaderboard' })).toBeOnTheScreen();
  });

  test('a 404 replaces the cached profile', async () => {
    await launchAppAs('ana_bakes', getProfilePath('tomas'));
    await findButton(/^Week 32, Live/);
    api.failRoute('GET /users/:id', 'not_found');
    act(() => screen.UNSAFE_getAllByType(RefreshControl).at(-1).props.onRefresh());

    expect(await screen.findByText('This baker isn’t available')).toBeOnTheScreen();
    expect(screen.queryByText('@tomas')).toBeNull();
  });
});
