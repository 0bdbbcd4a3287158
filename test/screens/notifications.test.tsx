import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { getRelativeTime } from '../../dev/fake-api/fixtures/builders';
import { emulateReleaseBuild } from '../support/deep-links';
import { failNextRequest, FAILURE_MESSAGE, REQUEST_FAULTS, setConnected } from '../support/faults';
import { clearFeed } from '../support/lists';
import { openTab, pressButton } from '../support/steps';
import { api, launchAppAs, services } from '../support/test-app';

const VOTE_MESSAGE = 'Your pizza got 3 new votes';
const UNREAD_ROW = { name: /unread$/ };

beforeAll(emulateReleaseBuild);
beforeEach(clearFeed);

function getNotification(type) {
  return api.getUserByHandle('ana_bakes').notifications.find((item) => item.type === type);
}

function addVoteNotification() {
  const notification = { ...getNotification('vote'), id: 'new-vote', voteCount: 7 };
  api.getUserByHandle('ana_bakes').notifications.unshift(notification);
}

async function openNotifications() {
  await launchAppAs('ana_bakes', '/notifications');
  await screen.findByText(VOTE_MESSAGE);
}

describe('list', () => {
  test('shows a row of each type with push permission denied', async () => {
    services.controls.setPermission('push', 'denied');
    await openNotifications();

    expect(screen.getByText('@tomas: Did you grill the courgettes first?')).toBeOnTheScreen();
    expect(screen.getByText('Week 32 is open: Back to basics')).toBeOnTheScreen();
    expect(screen.getByText('You finished 2nd in week 31 and earned 60 points')).toBeOnTheScreen();
  });

  test('groups rows by age', async () => {
    getNotification('vote').createdAt = getRelativeTime(0);
    getNotification('result').createdAt = getRelativeTime(-24 * 9);
    await openNotifications();

    for (const name of ['Today', 'This week', 'Earlier']) {
      expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
    }
  });

  test('shows markup and placeholders in a comment as typed', async () => {
    const body = '<b>hi</b> <script> {{name}} {{handle}} $t(common.done) $& 100%';
    getNotification('comment').body = body;
    await openNotifications();

    expect(screen.getByText(`@tomas: ${body}`)).toBeOnTheScreen();
  });

  test('shows a comment with line breaks as one paragraph', async () => {
    getNotification('comment').body = 'a\n\n\nb';
    await openNotifications();

    expect(screen.getByText('@tomas: a b', { normalizer: (text) => text })).toBeOnTheScreen();
  });

  test('says "Nothing yet." without notifications', async () => {
    await launchAppAs('jonas', '/notifications');

    expect(await screen.findByText('Nothing yet.')).toBeOnTheScreen();
  });

  test('loads on retry after a server error', async () => {
    const clearFault = api.failRoute('GET /notifications', 'serverError');
    await launchAppAs('ana_bakes', '/notifications');
    await screen.findByText('That didn’t load');
    clearFault();
    await pressButton('Try again');

    expect(await screen.findByText(VOTE_MESSAGE)).toBeOnTheScreen();
  });

  test('loads the next page at the end of the list', async () => {
    api.state.pageSize = 2;
    await openNotifications();

    expect(await screen.findByText(/^You finished 2nd/)).toBeOnTheScreen();
  });

  test('refetches on pull to refresh', async () => {
    await openNotifications();
    addVoteNotification();
    fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');

    expect(await screen.findByText('Your pizza got 7 new votes')).toBeOnTheScreen();
  });

  test('updates the tab dot when the tab regains focus', async () => {
    await openNotifications();
    await openTab('Challenge');
    addVoteNotification();
    await openTab('Notifications');

    expect(await screen.findByRole('tab', { name: 'Notifications, 3 unread' })).toBeOnTheScreen();
  });

  test('disables "Mark all read" under the banner while offline', async () => {
    await openNotifications();
    await setConnected(false);

    expect(screen.getByText(/^Offline/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Mark all read' })).toBeDisabled();
  });
});

describe('opening a row', () => {
  test('marks only that row as read', async () => {
    await openNotifications();
    await pressButton(/new votes/);
    await screen.findByText('Show details');
    await pressButton('Back');

    expect(await screen.findByRole('tab', { name: 'Notifications, 1 unread' })).toBeOnTheScreen();
    await waitFor(() => expect(getNotification('vote').read).toBe(true));
  });

  test('marks a second row while the first request is pending', async () => {
    api.failRoute('POST /notifications/read', 'paused', { count: 1 });
    await openNotifications();
    await pressButton(/new votes/);
    await screen.findByText('Show details');
    await pressButton('Back');
    await pressButton(/^@tomas/);

    await waitFor(() => expect(getNotification('comment').read).toBe(true));
  });

  test.each([
    ['comment', /^@tomas/, 'Finished 2nd in week 31'],
    ['challenge', /^Week 32 is open/, 'Submit your pizza'],
    ['result', /^You finished/, 'Past weeks'],
  ])('a %s row opens its target', async (_type, rowName, expectedText) => {
    await openNotifications();
    await pressButton(rowName);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test('says when the submission is gone', async () => {
    api.state.submissions = [];
    await openNotifications();
    await pressButton(/new votes/);

    expect(await screen.findByText('This pizza is no longer available')).toBeOnTheScreen();
  });
});

describe('"Mark all read"', () => {
  test('clears the unread marks and the tab dot before the server responds', async () => {
    api.failRoute('POST /notifications/read', 'paused');
    await openNotifications();
    await screen.findByRole('tab', { name: 'Notifications, 2 unread' });
    await pressButton('Mark all read');

    await waitFor(() => expect(screen.queryAllByRole('button', UNREAD_ROW)).toHaveLength(0));
    expect(screen.queryByRole('tab', UNREAD_ROW)).toBeNull();
  });

  test('sends one request for a double tap', async () => {
    await openNotifications();
    const button = screen.getByRole('button', { name: 'Mark all read' });
    fireEvent.press(button);
    fireEvent.press(button);

    await waitFor(() => expect(getNotification('comment').read).toBe(true));
    expect(api.getRequests('POST /notifications/read')).toHaveLength(1);
  });

  test.each(REQUEST_FAULTS)('rolls back on %s', async (mode) => {
    await openNotifications();
    failNextRequest('POST /notifications/read', mode);
    api.failRoute('GET /notifications', 'serverError');
    await pressButton('Mark all read');

    await screen.findByText(FAILURE_MESSAGE);
    await waitFor(() => expect(screen.getAllByRole('button', UNREAD_ROW)).toHaveLength(2));
  });
});
