import { focusManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { selectLanguage } from '@/shared/i18n/language-store';
import { endSession, startSession } from '@/shared/session/session-store';
import { buildNewBadge } from '../../dev/fake-api/fixtures/builders';
import { emulateReleaseBuild } from '../support/deep-links';
import { PUSH_TOKEN } from '../support/fake-services';
import { failNextRequest, FAILURE_MESSAGE, REQUEST_FAULTS, setConnected } from '../support/faults';
import { clearFeed, limitFeedTo } from '../support/lists';
import { fillField, openTab, pressButton, pressWhenEnabled } from '../support/steps';
import { api, launchApp, launchAppAs, restartApp, services, user } from '../support/test-app';

const PROMPT_TITLE = 'Hear it while it’s hot';
const PAST_SUBMISSION_TEXT = 'Finished 2nd in week 31';

beforeAll(emulateReleaseBuild);
beforeEach(() => limitFeedTo('dough_ray', 'giulia_forno'));

function buildPushData(type) {
  const { id: userId, notifications } = api.getUserByHandle('ana_bakes');
  const { id: notificationId, targetId } = notifications.find((item) => item.type === type);
  return { notificationId, userId, type, targetId };
}

function tapPush(type) {
  return act(async () => services.controls.openPush(buildPushData(type)));
}

async function launchHome(handle = 'ana_bakes') {
  await launchAppAs(handle);
  await screen.findByText('@dough_ray');
}

function waitForToken(handle) {
  return waitFor(() => expect(api.getUserByHandle(handle).pushToken).toEqual(PUSH_TOKEN));
}

describe('registration', () => {
  test('sends the token once the device is back online', async () => {
    services.controls.setConnected(false);
    await launchAppAs('ana_bakes');
    expect(api.getRequests('PUT /me/push-token')).toHaveLength(0);
    await setConnected(true);

    await waitForToken('ana_bakes');
  });

  test('sends the token again after a server error', async () => {
    api.failRouteOnce('PUT /me/push-token', 'serverError');
    await launchHome();

    await waitForToken('ana_bakes');
  });

  test('sends no request when the device has no token', async () => {
    jest.spyOn(services.push, 'register').mockRejectedValue(new Error('No push service'));
    await launchHome();

    expect(api.getRequests('PUT /me/push-token')).toHaveLength(0);
  });

  test('registers again when the language changes', async () => {
    await launchHome();
    const register = jest.spyOn(services.push, 'register');
    await act(async () => selectLanguage('de'));

    expect(register).toHaveBeenCalledTimes(1);
  });

  test('unregisters when a 401 ends the session', async () => {
    await launchHome();
    api.state.sessions = {};
    await openTab('Notifications');

    await waitFor(() => expect(services.controls.getPushRegistration()).toBeUndefined());
  });

  test('sends the token from Profile Setup, before the user has a handle', async () => {
    api.state.identityTokens['google-token'] = { provider: 'google', subject: 'sam' };
    await launchApp();
    await pressWhenEnabled('Continue with Google');
    await screen.findByText('Who’s baking?');

    await waitFor(() =>
      expect(api.getRequests('PUT /me/push-token')).toMatchObject([{ body: PUSH_TOKEN }]),
    );
  });

  test('moves the token to the next user after an offline sign-out', async () => {
    await launchHome();
    await waitForToken('ana_bakes');
    await setConnected(false);
    await act(async () => endSession());
    await setConnected(true);
    await act(async () => startSession(api.createSession('jonas')));

    await waitForToken('jonas');
    expect(api.getUserByHandle('ana_bakes').pushToken).toBeNull();
  });
});

describe('delivery', () => {
  test('acceptance check 10: a vote push adds a row that opens the entry', async () => {
    const pushData = buildPushData('vote');
    const [voteNotification] = api.getUserByHandle('ana_bakes').notifications.splice(0);
    await launchAppAs('ana_bakes', '/notifications');
    await screen.findByText('Nothing yet.');

    api.getUserByHandle('ana_bakes').notifications.push(voteNotification);
    act(() => services.controls.receivePush(pushData));
    await pressButton(/^Your pizza got 3 new votes/);

    expect(await screen.findByText(PAST_SUBMISSION_TEXT)).toBeOnTheScreen();
  });

  test.each([
    ['comment', PAST_SUBMISSION_TEXT],
    ['result', 'Past weeks'],
  ])('a tap on a %s push opens its target from a cold start', async (type, expectedText) => {
    services.controls.openPush(buildPushData(type));
    await launchAppAs('ana_bakes');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test('a tap on a comment push links to the comments section', async () => {
    await launchHome();
    const navigate = jest.spyOn(router, 'navigate');
    await tapPush('comment');

    expect(navigate.mock.lastCall[0].params).toEqual({ section: 'comments' });
  });

  test('a tap marks the notification as read', async () => {
    await launchHome();
    await tapPush('vote');

    await waitFor(() => expect(api.getUserByHandle('ana_bakes').notifications[0].read).toBe(true));
  });

  test('the same tap delivered twice navigates once', async () => {
    await launchHome();
    await tapPush('vote');
    await screen.findByText(PAST_SUBMISSION_TEXT);
    await pressButton('Back');
    await tapPush('vote');

    expect(router.canGoBack()).toBe(false);
  });

  test('a tap meant for another account is dropped', async () => {
    await launchHome('jonas');
    await tapPush('vote');

    expect(router.canGoBack()).toBe(false);
  });

  test('a tap closes the open sheet', async () => {
    await launchAppAs('ana_bakes', '/settings');
    await pressButton('Sign out');
    await screen.findByText('Sign out?');
    await tapPush('vote');

    await waitFor(() =>
      expect(screen.queryByText('Sign out?', { includeHiddenElements: true })).toBeNull(),
    );
  });

  test('a tap hides the open camera', async () => {
    await launchAppAs('ana_bakes', '/submit');
    await pressButton('Camera');
    await screen.findByTestId('viewfinder');
    await tapPush('vote');

    await screen.findByText(PAST_SUBMISSION_TEXT);
    expect(screen.queryByTestId('viewfinder', { includeHiddenElements: true })).toBeNull();
  });

  test('a tap that opens a tab closes the screens above the tabs', async () => {
    await launchAppAs('ana_bakes', '/settings');
    await screen.findByText('Sign out');
    await tapPush('result');

    await screen.findByText('Past weeks');
    expect(router.canDismiss()).toBe(false);
  });

  test('a tap that opens a tab waits until an unsent comment is discarded', async () => {
    await launchAppAs('ana_bakes', `/submissions/${buildPushData('vote').targetId}`);
    await fillField('Comment', 'Bravo');
    await tapPush('result');
    await pressButton('Discard');

    await screen.findByText('Past weeks');
    expect(router.canDismiss()).toBe(false);
  });
});

describe('permission prompt', () => {
  beforeEach(() => services.controls.setPermission('push', 'undetermined'));

  async function voteFor(handle) {
    await pressButton(new RegExp(`^Vote for @${handle},`));
    await pressButton(`Vote for @${handle}`);
    await screen.findByRole('button', { name: new RegExp(`^Voted for @${handle},`) });
  }

  async function expectNoPrompt() {
    await expect(screen.findByText(PROMPT_TITLE, {}, { timeout: 1800 })).rejects.toThrow();
  }

  test('asks the system after the first vote, once the user agrees', async () => {
    await launchHome();
    await voteFor('dough_ray');
    await screen.findByText(PROMPT_TITLE);
    expect(await services.push.getPermission()).toBe('undetermined');
    await pressButton('Turn on notifications');

    expect(await services.push.getPermission()).toBe('granted');
  });

  test('does not return after "Not now"', async () => {
    await launchHome();
    await voteFor('dough_ray');
    await pressButton('Not now');
    await restartApp();
    await voteFor('giulia_forno');

    await expectNoPrompt();
  });

  test('waits for a badge celebration to close', async () => {
    await launchHome();
    api.getUserByHandle('ana_bakes').newBadges = [
      buildNewBadge({ code: 'tasteTester', points: 0 }),
    ];
    await pressButton(/^Vote for @dough_ray,/);
    await pressButton('Vote for @dough_ray');
    await screen.findByText('Taste Tester');
    await expectNoPrompt();
    await pressButton('Continue');

    expect(await screen.findByText(PROMPT_TITLE)).toBeOnTheScreen();
  });
});

describe('settings', () => {
  beforeEach(clearFeed);

  async function toggleVotes() {
    await user.press(await screen.findByRole('switch', { name: 'Votes' }));
  }

  test('a toggle changes before the server responds, and is stored', async () => {
    const resumeRequest = api.failRoute('PATCH /me/notification-prefs', 'paused');
    await launchAppAs('ana_bakes', '/settings');
    await toggleVotes();
    await screen.findByRole('switch', { name: 'Votes', checked: false });
    resumeRequest();

    await waitFor(() =>
      expect(api.getUserByHandle('ana_bakes').notificationPrefs.votes).toBe(false),
    );
  });

  test.each(REQUEST_FAULTS)('a toggle rolls back on %s', async (mode) => {
    failNextRequest('PATCH /me/notification-prefs', mode);
    await launchAppAs('ana_bakes', '/settings');
    await screen.findByRole('switch', { name: 'Votes' });
    await toggleVotes();

    await screen.findByText(FAILURE_MESSAGE);
    expect(await screen.findByRole('switch', { name: 'Votes', checked: true })).toBeOnTheScreen();
  });

  test('a row asks for an undetermined permission', async () => {
    services.controls.setPermission('push', 'undetermined');
    await launchAppAs('ana_bakes', '/settings');
    await pressButton(/Turn on notifications/);

    expect(await services.push.getPermission()).toBe('granted');
  });

  test('a row opens system settings for a denied permission', async () => {
    services.controls.setPermission('push', 'denied');
    await launchAppAs('ana_bakes', '/settings');
    await pressButton(/Open Settings/);

    expect(services.openSystemSettings).toHaveBeenCalledTimes(1);
  });

  test('the row leaves on a return to the foreground with permission granted', async () => {
    services.controls.setPermission('push', 'denied');
    await launchAppAs('ana_bakes', '/settings');
    await screen.findByText('Open Settings');
    act(() => focusManager.setFocused(false));
    services.controls.setPermission('push', 'granted');
    await act(async () => focusManager.setFocused(true));

    expect(screen.queryByText('Open Settings')).toBeNull();
  });
});
