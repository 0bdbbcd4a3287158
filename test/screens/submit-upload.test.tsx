import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { buildBadges, buildChallenge, buildSubmission } from '../../dev/fake-api/fixtures/builders';
import { getAuthor } from '../../dev/fake-api/fixtures/users';
import { failNextRequest, setConnected } from '../support/faults';
import { clearFeed } from '../support/lists';
import { fillField, openTab, pressButton, pressWhenEnabled } from '../support/steps';
import { expectFormIntact, fillForm, INGREDIENTS, SUBMIT_LABEL } from '../support/submit-form';
import { api, launchApp, launchAppAs, restartApp, services } from '../support/test-app';

const STOPPED_MESSAGE = /^The upload stopped. Your draft is safe/;
const ALREADY_SUBMITTED_MESSAGE = 'You already entered this week.';

const countUploads = () => api.getRequests('POST /media').length;
const listOwnSubmissions = () =>
  api.state.submissions.filter(
    ({ author, weekNumber }) => author.handle === 'jonas' && weekNumber >= 32,
  );

async function expectSubmissionDetail() {
  expect(await screen.findByRole('button', { name: 'Your pizza' })).toBeDisabled();
}

async function submitUntilStopped() {
  await pressButton(SUBMIT_LABEL);
  await screen.findByText(STOPPED_MESSAGE);
}

async function retryAfterReconnecting() {
  await setConnected(true);
  await pressWhenEnabled('Retry');
}

function submitFromAnotherDevice() {
  const challengeId = api.state.currentChallenge.id;
  api.state.submissions.push(buildSubmission({ author: getAuthor('jonas'), challengeId }));
}

beforeEach(clearFeed);

test('acceptance check 3: an entry appears in the feed, earns points and a badge, and changes the button', async () => {
  await launchAppAs('jonas');
  await pressButton(SUBMIT_LABEL);
  await fillForm();
  Object.assign(api.getUserByHandle('jonas'), {
    totalPoints: 10,
    badges: buildBadges({ firstSlice: { awardCount: 1, weekNumber: 32, progress: 1 } }),
  });

  await pressButton(SUBMIT_LABEL);
  await expectSubmissionDetail();
  await pressButton('Back');

  expect(await screen.findByRole('button', { name: 'View your entry' })).toBeOnTheScreen();
  expect(await screen.findByLabelText('Your pizza, 0 votes')).toBeOnTheScreen();
  await openTab('Profile');
  expect(await screen.findByLabelText(/^First Slice, earned/)).toBeOnTheScreen();
  expect(screen.getByLabelText('10 points')).toBeOnTheScreen();
});

describe('with a complete form', () => {
  beforeEach(async () => {
    await launchAppAs('jonas', '/submit');
    await fillForm();
  });

  test('acceptance check 4: a second entry in one week is rejected', async () => {
    submitFromAnotherDevice();

    await pressButton(SUBMIT_LABEL);

    expect(await screen.findByRole('button', { name: 'View your entry' })).toBeOnTheScreen();
    expect(screen.getByText(ALREADY_SUBMITTED_MESSAGE)).toBeOnTheScreen();
    expect(listOwnSubmissions()).toHaveLength(1);
    await expectFormIntact();
  });

  test('a rejected second entry links to the first', async () => {
    submitFromAnotherDevice();
    await pressButton(SUBMIT_LABEL);

    await pressButton('View your entry');

    await expectSubmissionDetail();
  });

  test('text is sent trimmed, and a blank description as null', async () => {
    await fillField('Ingredients', '  <b>00</b> & {{name}} ');
    await fillField('Description', ' \n');

    await pressButton(SUBMIT_LABEL);

    await expectSubmissionDetail();
    expect(api.getRequests('POST /submissions')[0].body).toMatchObject({
      ingredients: '<b>00</b> & {{name}}',
      ovenType: 'woodFired',
      description: null,
    });
  });

  test('success erases the draft and its photos', async () => {
    await pressButton(SUBMIT_LABEL);
    await expectSubmissionDetail();

    await restartApp('/submit');

    expect(await screen.findByLabelText('Ingredients')).toHaveDisplayValue('');
    expect(services.controls.savedPhotos.size).toBe(0);
  });

  test('a double tap submits once', async () => {
    await pressWhenEnabled(SUBMIT_LABEL, 2);

    await expectSubmissionDetail();
    expect(countUploads()).toBe(2);
    expect(api.getRequests('POST /submissions')).toHaveLength(1);
  });

  test('during the upload the last button, where Submit was, is disabled', async () => {
    api.failRoute('POST /media', 'timeout');

    await pressButton(SUBMIT_LABEL);

    await screen.findByRole('progressbar');
    expect(screen.getAllByRole('button').at(-1)).toBeDisabled();
  });

  test('a screen opened during the upload is not replaced when the upload ends', async () => {
    const resumeRequest = api.failRoute('POST /submissions', 'paused');
    await pressButton(SUBMIT_LABEL);
    await act(async () => router.navigate('/settings'));
    resumeRequest();
    await waitFor(() => expect(services.controls.savedPhotos.size).toBe(0));

    await screen.findByText('Sign out');
    await pressButton('Back');

    await expectSubmissionDetail();
  });

  test('Cancel stops the upload and keeps the draft', async () => {
    api.failRoute('POST /media', 'timeout', { skipCount: 1 });
    await pressButton(SUBMIT_LABEL);
    await screen.findByRole('progressbar', { name: 'Uploading photo 2 of 2' });

    await pressButton('Cancel');

    expect(await screen.findByRole('button', { name: SUBMIT_LABEL })).toBeEnabled();
    expect(listOwnSubmissions()).toHaveLength(0);
    await expectFormIntact();
  });

  test.each([
    ['POST /media', 'offline', 3],
    ['POST /media', 'serverError', 3],
    ['POST /submissions', 'offline', 2],
    ['POST /submissions', 'timeout', 2],
    ['POST /submissions', 'serverError', 2],
    ['POST /submissions', 'lostResponse', 2],
  ] as const)('Retry after %s fails with %s enters once', async (route, mode, uploadCount) => {
    failNextRequest(route, mode);
    await submitUntilStopped();
    await expectFormIntact();

    await retryAfterReconnecting();

    await expectSubmissionDetail();
    expect(listOwnSubmissions()).toHaveLength(1);
    expect(countUploads()).toBe(uploadCount);
    expect(services.controls.savedPhotos.size).toBe(0);
  });

  test('after a restart only the missing photo is uploaded', async () => {
    api.failRoute('POST /media', 'serverError', { skipCount: 1, count: 1 });
    await submitUntilStopped();
    await restartApp('/submit');

    await pressButton(SUBMIT_LABEL);

    await expectSubmissionDetail();
    expect(countUploads()).toBe(3);
  });

  test('expired uploads are uploaded again', async () => {
    api.failRouteOnce('POST /submissions', 'serverError');
    await submitUntilStopped();
    api.state.uploads = [];

    await pressButton('Retry');

    await expectSubmissionDetail();
    expect(countUploads()).toBe(4);
  });

  test('a photo that the server refuses is named', async () => {
    api.failRoute('POST /media', 'unsupported_image', { skipCount: 1 });

    await pressButton(SUBMIT_LABEL);

    expect(await screen.findByText(/^We couldn’t accept photo 2/)).toBeOnTheScreen();
  });

  test('removing the refused photo clears the message that names its position', async () => {
    api.failRoute('POST /media', 'unsupported_image');
    await pressButton(SUBMIT_LABEL);
    await screen.findByText(/^We couldn’t accept photo 1/);

    await pressButton('Remove photo 1');
    await pressButton('Remove photo');

    await screen.findByText('1 of 4');
    expect(screen.queryByText(/^We couldn’t accept/)).toBeNull();
  });

  test('a draft edited after a lost response is kept', async () => {
    api.failRouteOnce('POST /submissions', 'lostResponse');
    await submitUntilStopped();
    await fillField('Description', 'Added later');

    await retryAfterReconnecting();

    await screen.findByRole('button', { name: 'View your entry' });
    expect(screen.getByLabelText('Description')).toHaveDisplayValue('Added later');
    await expectFormIntact();
  });

  test('Home erases a draft that was entered by a lost response', async () => {
    api.failRouteOnce('POST /submissions', 'lostResponse');
    await submitUntilStopped();
    await screen.unmountAsync();
    // Without its cache the app asks for the current challenge at once, as it does after a while.
    await AsyncStorage.removeItem(`cache:${api.getUserByHandle('jonas').id}`);

    await launchApp();

    await screen.findByRole('button', { name: 'View your entry' });
    await waitFor(() => expect(services.controls.savedPhotos.size).toBe(0));
  });

  test('a submit after the close keeps the draft and says so', async () => {
    api.state.currentChallenge = null;

    await pressButton(SUBMIT_LABEL);

    await screen.findByRole('button', { name: SUBMIT_LABEL, disabled: true });
    expect(screen.getByText(/has closed. Your draft is safe for the next one/)).toBeOnTheScreen();
    await expectFormIntact();
  });

  test('a draft from a closed week is offered for the new one', async () => {
    api.state.currentChallenge = buildChallenge({ weekNumber: 33, status: 'open' });
    await pressButton(SUBMIT_LABEL);

    await pressButton('Use it for week 33');
    await pressButton(SUBMIT_LABEL);

    await expectSubmissionDetail();
    expect(listOwnSubmissions()).toMatchObject([{ weekNumber: 33, ingredients: INGREDIENTS }]);
  });

  test('offline disables Submit and leaves the draft editable', async () => {
    await setConnected(false);

    await fillField('Description', 'Typed offline');

    expect(screen.getByRole('button', { name: SUBMIT_LABEL })).toBeDisabled();
    expect(screen.getByText(/^You’re offline/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Description')).toHaveDisplayValue('Typed offline');
  });

  test('a 401 keeps the draft for the next sign-in', async () => {
    api.state.sessions = {};
    await pressButton(SUBMIT_LABEL);
    await waitFor(() => expect(services.controls.secureItems.size).toBe(0));
    await screen.unmountAsync();

    await launchAppAs('jonas', '/submit');

    await expectFormIntact();
  });
});
