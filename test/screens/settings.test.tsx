import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor, within } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { i18n } from '@/shared/i18n/i18n';
import { selectLanguage } from '@/shared/i18n/language-store';
import {
  failNextRequest,
  recoverFromFailure,
  REQUEST_FAULTS,
  setConnected,
} from '../support/faults';
import { clearFeed } from '../support/lists';
import {
  fillField,
  findHomeTab,
  findWelcomeScreen,
  pressWhenEnabled,
  signIn,
} from '../support/steps';
import { waitUntilStored } from '../support/stored-cache';
import { api, launchApp, launchAppAs, restartApp, services, user } from '../support/test-app';

beforeEach(() => {
  clearFeed();
});

test('Settings counts the blocked users', async () => {
  api.state.blocks.push({
    blockerId: api.getUserByHandle('jonas').id,
    blockedId: api.getUserByHandle('tomas').id,
  });
  await launchAppAs('jonas', '/settings');
  const row = await screen.findByRole('button', { name: 'Blocked bakers' });
  expect(await within(row).findByText('1')).toBeOnTheScreen();
});

test('Settings shows the profile’s handle while the account fails to load', async () => {
  api.failRoute('GET /me', 'serverError');
  await launchAppAs('jonas', '/settings');
  expect(await screen.findByText('@jonas')).toBeOnTheScreen();
});

describe('language', () => {
  const getLocaleUpdates = () => api.getRequests('PATCH /me');
  const waitForServerLocale = (locale: string) =>
    waitFor(() => expect(api.getUserByHandle('jonas').locale).toBe(locale));

  async function chooseLanguage(name: string) {
    await user.press(await screen.findByRole('radio', { name }));
  }

  test('a choice applies at once', async () => {
    await launchAppAs('jonas', '/settings/language');
    await chooseLanguage('Deutsch');
    expect(screen.getByRole('radio', { name: 'Deutsch' })).toBeChecked();
    expect(i18n.language).toBe('de');
  });

  test('the challenge is fetched again once the server has the locale', async () => {
    await launchAppAs('jonas', '/settings/language');
    await chooseLanguage('Italiano');
    await waitForServerLocale('it');
    await waitFor(() => {
      const paths = api.requests.map(({ path }) => path);
      expect(paths.lastIndexOf('/challenges/current')).toBeGreaterThan(paths.indexOf('/me'));
    });
  });

  test('a choice made offline reaches the server on reconnection', async () => {
    await launchAppAs('jonas', '/settings/language');
    await setConnected(false);
    await chooseLanguage('Français');
    await setConnected(true);
    await waitForServerLocale('fr');
  });

  test('a choice that the server failed to store is sent at the next launch', async () => {
    await launchAppAs('jonas', '/settings/language');
    api.failRouteOnce('PATCH /me', 'serverError');
    await chooseLanguage('Español');
    await waitFor(() => expect(getLocaleUpdates()).toHaveLength(1));
    await restartApp('/settings/language');
    await waitForServerLocale('es');
  });

  test('sign-up sends the interface locale', async () => {
    selectLanguage('pt-BR');
    await launchApp('/email');
    await fillField(i18n.t('auth.email.label'), 'sam@example.com');
    await fillField(i18n.t('auth.password.label'), 'Abcdefg1');
    await pressWhenEnabled(i18n.t('auth.signUp.action'));
    await screen.findByText(i18n.t('auth.profileSetup.title'));
    expect(api.state.users.at(-1)?.locale).toBe('pt-BR');
  });

  test('a cold start in the same locale sends no update', async () => {
    await signIn('jonas@example.com');
    await findHomeTab();
    await restartApp('/settings');
    await screen.findByRole('switch', { name: 'Votes' });
    expect(getLocaleUpdates()).toEqual([]);
  });
});

describe('legal', () => {
  test('the texts are requested in the interface locale', async () => {
    selectLanguage('pt-PT');
    await launchApp('/legal/privacy');
    await screen.findByText('What we keep');
    expect(api.getRequests('GET /legal')).toMatchObject([{ query: { locale: 'pt-PT' } }]);
  });

  test('the contact row opens a mail to the operator', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await launchAppAs('jonas', '/settings');
    await pressWhenEnabled('Rules, privacy and contact');
    await pressWhenEnabled(/Write to us/);
    expect(openUrl).toHaveBeenCalledWith('mailto:hello@example.com');
  });

  test('a text that was read opens offline after a restart', async () => {
    await launchAppAs('jonas', '/legal/rules');
    await waitUntilStored('jonas', 'Enter one pizza a week');
    await setConnected(false);
    await restartApp('/legal/rules');
    expect(await screen.findByText(/Enter one pizza a week/)).toBeOnTheScreen();
  });

  test('a failed load can be retried', async () => {
    api.failRouteOnce('GET /legal', 'serverError');
    await launchApp('/legal/rules');
    await pressWhenEnabled('Try again');
    expect(await screen.findByText(/Enter one pizza a week/)).toBeOnTheScreen();
  });
});

describe('sign-out', () => {
  async function signOut() {
    await pressWhenEnabled('Sign out');
    await screen.findByText('Sign out?');
    await pressWhenEnabled('Sign out', 2);
    await findWelcomeScreen();
  }

  test('the session is revoked and its token erased', async () => {
    await launchAppAs('jonas', '/settings');
    await signOut();
    await waitFor(() => expect(services.controls.secureItems.size).toBe(0));
    expect(api.state.sessions).toEqual({});
  });

  test('offline, it succeeds and the session is revoked on reconnection', async () => {
    await launchAppAs('jonas', '/settings');
    await setConnected(false);
    await signOut();
    await setConnected(true);
    await waitFor(() => expect(api.state.sessions).toEqual({}));
  });

  test('a failed revocation is repeated at the next launch', async () => {
    api.failRouteOnce('DELETE /auth/session', 'serverError');
    await launchAppAs('jonas', '/settings');
    await signOut();
    await waitFor(() => expect(api.getRequests('DELETE /auth/session')).toHaveLength(1));
    await restartApp();
    await waitFor(() => expect(api.state.sessions).toEqual({}));
  });
});

describe('account deletion', () => {
  const DELETED_MESSAGE = 'Your account has been deleted.';

  async function typeConfirmation(text = 'jonas') {
    await launchAppAs('jonas', '/settings/delete-account');
    await fillField('Type jonas to confirm', text);
  }

  async function signUpWithEmail() {
    await pressWhenEnabled('Continue with email');
    await fillField('Email', 'jonas@example.com');
    await fillField('Password', 'Fornada1');
    await pressWhenEnabled('Create account');
  }

  test.each([
    ['email', signUpWithEmail],
    ['google', () => pressWhenEnabled('Continue with Google')],
  ] as const)(
    'acceptance check 12: after deletion, the same %s identity gets a new empty account',
    async (authProvider, signInAgain) => {
      const oldUser = api.getUserByHandle('jonas');
      Object.assign(oldUser, { authProvider, subject: 'jonas', totalPoints: 10 });
      api.state.identityTokens['google-token'] = { provider: 'google', subject: 'jonas' };
      await typeConfirmation();
      await pressWhenEnabled('Delete my account');
      await findWelcomeScreen();
      await signInAgain();
      expect(await screen.findByText('Who’s baking?')).toBeOnTheScreen();
      expect(api.state.users).not.toContain(oldUser);
      expect(api.state.users.at(-1)).toMatchObject({ handle: null, totalPoints: 0 });
    },
  );

  test('another handle does not confirm', async () => {
    await typeConfirmation('jona');
    expect(screen.getByRole('button', { name: 'Delete my account' })).toBeDisabled();
  });

  test('a double tap sends one request', async () => {
    await typeConfirmation('@Jonas ');
    await pressWhenEnabled('Delete my account', 2);
    await findWelcomeScreen();
    expect(api.getRequests('DELETE /me')).toHaveLength(1);
  });

  test('only the deleted user’s draft photos are erased', async () => {
    await services.photoFiles.savePhoto(api.getUserByHandle('jonas').id, 'file:///own.jpg');
    await services.photoFiles.savePhoto(api.getUserByHandle('tomas').id, 'file:///other.jpg');
    await typeConfirmation();
    await pressWhenEnabled('Delete my account');
    await screen.findByText(DELETED_MESSAGE);
    expect([...services.controls.savedPhotos.values()]).toEqual(['file:///other.jpg']);
  });

  async function requestDeletionWithDraft(fault) {
    await services.photoFiles.savePhoto(api.getUserByHandle('jonas').id, 'file:///own.jpg');
    await typeConfirmation();
    failNextRequest('DELETE /me', fault);
    await pressWhenEnabled('Delete my account');
    await screen.findByText(/You’re offline/);
  }

  test('after a lost response, the draft is erased on reconnection', async () => {
    await requestDeletionWithDraft('lostResponse');
    await setConnected(true);
    await screen.findByText(DELETED_MESSAGE);
    expect(services.controls.savedPhotos.size).toBe(0);
  });

  test('after a request that never arrived, a later 401 keeps the draft', async () => {
    await requestDeletionWithDraft('offline');
    await setConnected(true);
    await waitFor(async () => expect(await AsyncStorage.getItem('deleted-user-id')).toBeNull());
    api.state.sessions = {};
    await restartApp('/notifications');
    await findWelcomeScreen();
    expect(services.controls.savedPhotos.size).toBe(1);
  });

  test.each(REQUEST_FAULTS)('after %s the user stays signed in and can retry', async (fault) => {
    await typeConfirmation();
    failNextRequest('DELETE /me', fault);
    await pressWhenEnabled('Delete my account');
    await recoverFromFailure();
    await pressWhenEnabled('Delete my account');
    expect(await screen.findByText(DELETED_MESSAGE)).toBeOnTheScreen();
  });
});
