import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { TextInput } from 'react-native';
import { failNextRequest, recoverFromFailure, setConnected, WRITE_FAULTS } from '../support/faults';
import { clearFeed } from '../support/lists';
import {
  fillField,
  findHomeTab,
  findWelcomeScreen,
  pressWhenEnabled,
  signIn,
} from '../support/steps';
import { api, launchApp, launchAppAs, restartApp, services, user } from '../support/test-app';

beforeEach(() => {
  clearFeed();
  jest.mocked(TextInput.prototype.focus).mockClear();
});

const findProfileSetup = () => screen.findByText('Who’s baking?');

function getLastFocusedLabel() {
  return jest.mocked(TextInput.prototype.focus).mock.contexts.at(-1)?.props['aria-label'];
}

async function fillSignUp(email = 'sam@example.com') {
  await launchApp('/email');
  await fillField('Email', email);
  await fillField('Password', 'Abcdefg1');
}

describe('Welcome', () => {
  test.each(['apple', 'google'] as const)(
    '%s leads a new user to Profile Setup',
    async (provider) => {
      api.state.identityTokens[`${provider}-token`] = { provider, subject: 'sam' };
      await launchApp();
      await pressWhenEnabled(new RegExp(provider, 'i'), 2);
      expect(await findProfileSetup()).toBeOnTheScreen();
      expect(api.getRequests(`POST /auth/${provider}`)).toMatchObject([{ body: { locale: 'en' } }]);
    },
  );

  test('only available providers have a button', async () => {
    services.identity.availableProviders = ['google'];
    await launchApp();
    await screen.findByRole('button', { name: 'Continue with Google' });
    expect(screen.queryByRole('button', { name: 'Continue with Apple' })).toBeNull();
  });

  test('a cancelled provider dialog shows no error', async () => {
    services.controls.setSignInOutcome('cancel');
    await launchApp();
    await pressWhenEnabled('Continue with Apple');
    await screen.findByRole('button', { name: 'Continue with Apple', busy: false });
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('a provider failure is shown and reported', async () => {
    services.controls.setSignInOutcome('failure');
    await launchApp();
    await pressWhenEnabled('Continue with Google');
    expect(await screen.findByRole('alert')).toHaveTextContent(/Something went wrong/);
    expect(services.crashReporter.reportError).toHaveBeenCalledTimes(1);
  });

  test('the rules are readable before sign-in', async () => {
    await launchApp();
    await user.press(await screen.findByRole('link', { name: 'contest rules' }));
    expect(await screen.findByText(/Enter one pizza a week/)).toBeOnTheScreen();
  });
});

describe('sign-up', () => {
  test('acceptance check 1: the checklist follows the password and gates the button', async () => {
    await launchApp();
    await pressWhenEnabled('Continue with email');
    await fillField('Password', 'abc');
    expect(screen.getByLabelText(/: done$/)).toHaveTextContent(/A lowercase letter/);
    expect(screen.getByRole('button', { name: 'Create account' })).toBeDisabled();

    await fillField('Password', 'Abcdefg1');
    expect(screen.getAllByLabelText(/: done$/)).toHaveLength(5);
    expect(screen.getByRole('button', { name: 'Create account' })).toBeEnabled();
  });

  test('a double tap sends one request', async () => {
    await fillSignUp();
    await pressWhenEnabled('Create account', 2);
    await findProfileSetup();
    expect(api.getRequests('POST /auth/email')).toHaveLength(1);
  });

  test('the password can be shown', async () => {
    await fillSignUp();
    await pressWhenEnabled('Show password');
    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
  });

  test.each([
    ['sam@example', /doesn’t look like an email/],
    ['jonas@example.com', /already has an account/],
  ])('the email %s is refused at its field', async (email, message) => {
    await fillSignUp(email);
    await pressWhenEnabled('Create account');
    await screen.findByText(message);
    expect(screen.getByLabelText('Email').props.accessibilityHint).toMatch(message);
    expect(getLastFocusedLabel()).toBe('Email');
  });

  test('offline, the button is disabled with a reason', async () => {
    await fillSignUp();
    await setConnected(false);
    expect(screen.getByRole('alert')).toHaveTextContent(/You’re offline/);
    expect(screen.getByRole('button', { name: 'Create account' })).toBeDisabled();
  });

  test.each(WRITE_FAULTS)('a retry after %s succeeds with the typed values', async (fault) => {
    await fillSignUp();
    failNextRequest('POST /auth/email', fault);
    await pressWhenEnabled('Create account');
    await recoverFromFailure();
    await pressWhenEnabled('Create account');
    expect(await findProfileSetup()).toBeOnTheScreen();
  });
});

describe('sign-in', () => {
  test('an email with spaces and capitals signs in', async () => {
    api.getUserByHandle('ana_bakes').email = 'ana@example.com';
    await signIn(' Ana@Example.com ');
    expect(await findHomeTab()).toBeOnTheScreen();
    expect(api.getRequests('POST /auth/email')[0].body).toMatchObject({ email: 'ana@example.com' });
  });

  test('a wrong password is refused', async () => {
    await signIn('jonas@example.com', 'wrong');
    expect(await screen.findByText('Wrong email or password.')).toBeOnTheScreen();
  });

  test('a rate limit asks the user to wait', async () => {
    api.failRoute('POST /auth/email', 'rate_limited');
    await signIn('jonas@example.com');
    expect(await screen.findByText(/Wait a little/)).toBeOnTheScreen();
  });

  test('a suspended account is given the contact address', async () => {
    api.getUserByHandle('jonas').isSuspended = true;
    await signIn('jonas@example.com');
    expect(await screen.findByText(/suspended.*hello@example\.com/)).toBeOnTheScreen();
  });

  test('the session survives a restart', async () => {
    await signIn('jonas@example.com');
    await findHomeTab();
    await restartApp();
    expect(await findHomeTab()).toBeOnTheScreen();
  });

  test('a 401 returns to Welcome', async () => {
    api.failRoute('GET /challenges/current', 'session_invalid');
    await launchAppAs('jonas');
    expect(await findWelcomeScreen()).toBeOnTheScreen();
  });
});

describe('password reset', () => {
  async function fillNewPassword() {
    await launchApp('/password-reset?email=jonas@example.com');
    await pressWhenEnabled('Send code');
    await fillField('New password', 'Margherita1');
    await fillField('6-digit code', api.getUserByHandle('jonas').emailCode ?? '');
  }

  test('the sign-in form passes its email on', async () => {
    await signIn('jonas@example.com', 'wrong');
    await screen.findByText('Wrong email or password.');
    await pressWhenEnabled('Forgot your password?');
    await pressWhenEnabled('Send code', 2);
    expect(await screen.findByText(/If jonas@example\.com has an account/)).toBeOnTheScreen();
    expect(api.getRequests('POST /auth/password-reset-codes')).toHaveLength(1);
  });

  test('the mailed code sets the password and signs in', async () => {
    await fillNewPassword();
    await pressWhenEnabled('Save and sign in', 2);
    await findHomeTab();
    expect(api.getRequests('POST /auth/password-reset')).toHaveLength(1);
    expect(api.getUserByHandle('jonas').password).toBe('Margherita1');
  });

  test('going back from the code returns to the typed email', async () => {
    await fillNewPassword();
    await act(async () => router.back());
    expect(await screen.findByLabelText('Email')).toHaveDisplayValue('jonas@example.com');
  });

  describe('after a wrong code', () => {
    beforeEach(async () => {
      await fillNewPassword();
      api.getUserByHandle('jonas').emailCode = null;
      await pressWhenEnabled('Save and sign in');
      await screen.findByText('That code is wrong or has expired.');
    });

    test('the new password is kept', () => {
      expect(screen.getByLabelText('New password')).toHaveDisplayValue('Margherita1');
    });

    test('the code field is focused', () => {
      expect(getLastFocusedLabel()).toBe('6-digit code');
    });

    test('the same code cannot be sent again', () => {
      expect(screen.getByRole('button', { name: 'Save and sign in' })).toBeDisabled();
    });
  });

  test.each(WRITE_FAULTS)('a retry after %s signs in', async (fault) => {
    await fillNewPassword();
    failNextRequest('POST /auth/password-reset', fault);
    await pressWhenEnabled('Save and sign in');
    await recoverFromFailure();
    await pressWhenEnabled('Save and sign in');
    expect(await findHomeTab()).toBeOnTheScreen();
  });
});
