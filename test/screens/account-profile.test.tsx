import { screen, waitFor } from '@testing-library/react-native';
import { getRelativeTime } from '../../dev/fake-api/fixtures/builders';
import {
  failNextRequest,
  recoverFromFailure,
  REQUEST_FAULTS,
  setConnected,
  WRITE_FAULTS,
} from '../support/faults';
import { clearFeed, limitFeedTo } from '../support/lists';
import {
  fillField,
  findEnabledButton,
  findHomeTab,
  findWelcomeScreen,
  pressWhenEnabled,
} from '../support/steps';
import { api, launchApp, launchAppAs, restartApp, services } from '../support/test-app';

const getHandleChecks = () => api.getRequests('GET /handles/check');
const getContinueButton = () => screen.getByRole('button', { name: 'Continue' });

async function openProfileSetup() {
  api.state.identityTokens['google-token'] = { provider: 'google', subject: 'sam' };
  await launchApp();
  await pressWhenEnabled('Continue with Google');
  await screen.findByText('Who’s baking?');
}

async function pickPhoto() {
  await pressWhenEnabled('Add a photo (optional)');
  await pressWhenEnabled('Choose from library');
  await findEnabledButton('Change photo');
}

describe('Profile Setup', () => {
  beforeEach(clearFeed);

  test('acceptance check 2: a taken handle blocks Continue', async () => {
    await openProfileSetup();
    await fillField('Handle', 'Dough_Ray');
    expect(await screen.findByText('@dough_ray is taken. Try another.')).toBeOnTheScreen();
    expect(getContinueButton()).toBeDisabled();
  });

  test('only the handle typed last is checked, normalized', async () => {
    await openProfileSetup();
    await fillField('Handle', '@Dough');
    await fillField('Handle', '@Dough_Ray ');
    await screen.findByText(/@dough_ray is taken/);
    expect(getHandleChecks()).toMatchObject([{ query: { h: 'dough_ray' } }]);
  });

  test('a late response for an earlier handle is ignored', async () => {
    await openProfileSetup();
    const resume = api.failRoute('GET /handles/check', 'paused', { count: 1 });
    await fillField('Handle', 'dough_ra');
    await waitFor(() => expect(getHandleChecks()).toHaveLength(1));
    await fillField('Handle', 'dough_ray');
    resume();
    await screen.findByText(/@dough_ray is taken/);
    expect(getContinueButton()).toBeDisabled();
  });

  test('an invalid handle is refused without a request', async () => {
    await openProfileSetup();
    await fillField('Handle', '<script>');
    expect(await screen.findByRole('alert')).toHaveTextContent(/Use 3 to 20 characters/);
    expect(getHandleChecks()).toEqual([]);
  });

  test('after a failed check, saving finds that the handle is taken', async () => {
    api.failRoute('GET /handles/check', 'serverError');
    await openProfileSetup();
    await fillField('Handle', 'tomas');
    await screen.findByText(/can’t check this handle/);
    await pressWhenEnabled('Continue');
    expect(await screen.findByText('@tomas is taken. Try another.')).toBeOnTheScreen();
  });

  test('a handle typed offline is checked on reconnection', async () => {
    await openProfileSetup();
    await setConnected(false);
    await fillField('Handle', 'sam');
    await screen.findByText(/can’t check this handle/);
    await setConnected(true);
    expect(await screen.findByText('@sam is available.')).toBeOnTheScreen();
  });

  test('a double tap saves the handle and the photo once', async () => {
    await openProfileSetup();
    await fillField('Handle', 'Sam');
    await pickPhoto();
    await pressWhenEnabled('Continue', 2);
    await findHomeTab();
    expect(api.getRequests('POST /media')).toHaveLength(1);
    expect(api.getRequests('PATCH /me')).toMatchObject([
      { body: { handle: 'sam', avatarKey: expect.any(String) } },
    ]);
  });

  test.each(REQUEST_FAULTS)('a retry after %s reuses the upload', async (fault) => {
    await openProfileSetup();
    await fillField('Handle', 'sam');
    await pickPhoto();
    failNextRequest('PATCH /me', fault);
    await pressWhenEnabled('Continue');
    await recoverFromFailure();
    await pressWhenEnabled('Continue');
    await findHomeTab();
    expect(api.getRequests('POST /media')).toHaveLength(1);
    expect(api.getUserByHandle('sam').avatarKey).toEqual(expect.any(String));
  });

  test('a photo that cannot be converted is reported, and the handle stays', async () => {
    services.controls.failConversion('file:///library/pizza.jpg');
    await openProfileSetup();
    await fillField('Handle', 'sam');
    await pickPhoto();
    await pressWhenEnabled('Continue');
    expect(await screen.findByText(/couldn’t read that photo/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Handle')).toHaveDisplayValue('sam');
  });

  test('a restart returns to the unfinished setup', async () => {
    await openProfileSetup();
    await restartApp();
    expect(await screen.findByText('Who’s baking?')).toBeOnTheScreen();
  });

  test('the user can sign out', async () => {
    await openProfileSetup();
    await pressWhenEnabled('Sign out');
    await findWelcomeScreen();
    await waitFor(() => expect(api.state.sessions).toEqual({}));
  });
});

describe('Edit profile', () => {
  beforeEach(clearFeed);

  test('Settings shows the new handle after saving', async () => {
    await launchAppAs('ana_bakes', '/settings');
    await pressWhenEnabled(/Edit handle and photo/);
    await fillField('Handle', 'ana_pizza');
    await pressWhenEnabled('Save');
    expect(await screen.findByText('@ana_pizza')).toBeOnTheScreen();
  });

  test('Back asks before discarding a change', async () => {
    await launchAppAs('ana_bakes', '/settings');
    await pressWhenEnabled(/Edit handle and photo/);
    await fillField('Handle', 'ana_pizza');
    await pressWhenEnabled('Back');
    await pressWhenEnabled('Discard changes');
    expect(await screen.findByText('@ana_bakes')).toBeOnTheScreen();
  });

  test('the photo can be removed', async () => {
    api.getUserByHandle('ana_bakes').avatarKey = 'margherita-1';
    await launchAppAs('ana_bakes', '/settings/profile');
    await pressWhenEnabled('Change photo');
    await pressWhenEnabled('Remove photo');
    await pressWhenEnabled('Save');
    await screen.findByText('Profile saved');
    expect(api.getUserByHandle('ana_bakes').avatarKey).toBeNull();
  });
});

describe('verification sheet', () => {
  const getCodeRequests = () => api.getRequests('POST /auth/verification-codes');
  const getSubmissionPath = () => `/submissions/${api.getSubmission('dough_ray').id}`;
  const getMailedCode = () => api.getUserByHandle('jonas').emailCode ?? '';

  beforeEach(() => limitFeedTo('dough_ray'));

  async function requestVote() {
    await pressWhenEnabled('Vote');
    await pressWhenEnabled('Vote for @dough_ray');
    await screen.findByRole('button', { name: /^Send a new code in|^Send a new code$/ });
  }

  async function openSheet(accountAgeMinutes: number) {
    const createdAt = getRelativeTime(-accountAgeMinutes / 60);
    Object.assign(api.getUserByHandle('jonas'), {
      isEmailVerified: false,
      emailCode: '123456',
      createdAt,
    });
    await launchAppAs('jonas', getSubmissionPath());
    await requestVote();
  }

  test('a fresh sign-up code is kept, and works when pasted with a space', async () => {
    await openSheet(2);
    await screen.findByText(/jonas@example\.com/);
    await fillField('6-digit code', '123 456');
    expect(await screen.findByRole('button', { name: 'Voted' })).toBeOnTheScreen();
    expect(getCodeRequests()).toEqual([]);
  });

  test('an expired sign-up code is replaced, and the cooldown starts', async () => {
    await openSheet(16);
    expect(await screen.findByRole('button', { name: /new code in \d+ s/ })).toBeDisabled();
    expect(getCodeRequests()).toHaveLength(1);
  });

  test('a replacement code is kept across a restart', async () => {
    await openSheet(16);
    await screen.findByRole('button', { name: /new code in/ });
    await restartApp(getSubmissionPath());
    await requestVote();
    await screen.findByRole('button', { name: /new code in/ });
    expect(getCodeRequests()).toHaveLength(1);
  });

  test('a double tap on resend mails one code', async () => {
    await openSheet(2);
    await pressWhenEnabled('Send a new code', 2);
    await screen.findByRole('button', { name: /new code in/ });
    expect(getCodeRequests()).toHaveLength(1);
  });

  test('a failed send is shown and can be repeated at once', async () => {
    api.failRouteOnce('POST /auth/verification-codes', 'serverError');
    await openSheet(16);
    await screen.findByText(/went wrong on our side/);
    expect(screen.getByRole('button', { name: 'Send a new code' })).toBeEnabled();
  });

  test('a wrong code is refused', async () => {
    await openSheet(2);
    await fillField('6-digit code', '000000');
    expect(await screen.findByText('That code is wrong or has expired.')).toBeOnTheScreen();
  });

  test.each(WRITE_FAULTS)('a retry after %s continues to the vote', async (fault) => {
    await openSheet(2);
    failNextRequest('POST /auth/verification', fault);
    await fillField('6-digit code', getMailedCode());
    await recoverFromFailure();
    await pressWhenEnabled('Confirm');
    expect(await screen.findByRole('button', { name: 'Voted' })).toBeOnTheScreen();
  });
});
