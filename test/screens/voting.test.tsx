import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';
import { getSubmissionId } from '../../dev/fake-api/fixtures/submissions';
import {
  confirmAndPressBackdrop,
  failNextRequest,
  pressAfterReconnect,
  setConnected,
  WRITE_FAULTS,
} from '../support/faults';
import { limitFeedTo } from '../support/lists';
import { findButton, pressButton } from '../support/steps';
import { api, launchAppAs, restartApp, user } from '../support/test-app';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(),
}));

const PATH = `/submissions/${getSubmissionId(32, 1)}`;
const VOTE_ROUTE = 'POST /submissions/:id/votes';
const COUNTED_MESSAGE = 'Your vote is in. This pizza has 32 votes.';
const CONFIRM_LABEL = 'Vote for @dough_ray';

beforeEach(() => {
  limitFeedTo('dough_ray');
  jest.mocked(Haptics.notificationAsync).mockClear();
  jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();
});

async function openConfirmation() {
  await launchAppAs('ana_bakes', PATH);
  await pressButton('Vote');
  await screen.findByText('Votes are final. Vote for this pizza?');
}

async function confirmVote() {
  await openConfirmation();
  await pressButton(CONFIRM_LABEL);
}

test('acceptance check 5: a confirmed vote raises the count and is final', async () => {
  await confirmVote();

  expect(await findButton('Voted')).toBeDisabled();
  expect(screen.getByRole('img', { name: '32 votes' })).toBeOnTheScreen();

  await restartApp(PATH);
  expect(await findButton('Voted')).toBeDisabled();
});

test('acceptance check 6: the Vote button is disabled on your own entry', async () => {
  await launchAppAs('dough_ray', PATH);

  expect(await findButton('Your pizza')).toBeDisabled();
});

test('a vote gives a success haptic and announces the new count', async () => {
  await confirmVote();
  await findButton('Voted');

  expect(jest.mocked(Haptics.notificationAsync).mock.calls).toEqual([['success']]);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(COUNTED_MESSAGE);
});

test('"Not yet" casts no vote', async () => {
  await openConfirmation();
  await pressButton('Not yet');

  expect(await findButton('Vote')).toBeEnabled();
  expect(api.getRequests(VOTE_ROUTE)).toEqual([]);
});

test('the Vote button of the details sheet asks for confirmation', async () => {
  await launchAppAs('ana_bakes', PATH);
  await pressButton('Show details');
  await pressButton('Vote');

  expect(await findButton(CONFIRM_LABEL)).toBeEnabled();
});

test('the Vote button is disabled while offline', async () => {
  await launchAppAs('ana_bakes', PATH);
  await findButton('Vote');
  await setConnected(false);

  expect(await findButton('Offline')).toBeDisabled();
});

test('a vote that arrives after the close shows the closed state', async () => {
  await openConfirmation();
  api.state.clockOffsetMs = 3 * 24 * 60 * 60 * 1000;
  await pressButton(CONFIRM_LABEL);

  expect(await findButton('Voting closed')).toBeDisabled();
  expect(screen.getByRole('img', { name: '31 votes' })).toBeOnTheScreen();
});

test('an unverified account enters its code and the vote continues', async () => {
  api.getUserByHandle('ana_bakes').isEmailVerified = false;
  await confirmVote();
  const codeInput = await screen.findByLabelText(/digit code/i);
  await waitFor(() => expect(api.getUserByHandle('ana_bakes').emailCode).not.toBeNull());
  await user.paste(codeInput, api.getUserByHandle('ana_bakes').emailCode);

  expect(await findButton('Voted')).toBeDisabled();
  expect(api.state.votes).toHaveLength(1);
});

test.each(WRITE_FAULTS)('a retry after the fault %s counts one vote', async (mode) => {
  await openConfirmation();
  failNextRequest(VOTE_ROUTE, mode);
  await pressButton(CONFIRM_LABEL);
  await screen.findByRole('alert');
  await pressAfterReconnect(CONFIRM_LABEL);

  expect(await screen.findByRole('img', { name: '32 votes' })).toBeOnTheScreen();
  expect(api.state.votes).toHaveLength(1);
});

test('a double tap sends one vote', async () => {
  await openConfirmation();
  const confirmButton = await findButton(CONFIRM_LABEL);
  fireEvent.press(confirmButton);
  fireEvent.press(confirmButton);

  await findButton('Voted');
  expect(api.getRequests(VOTE_ROUTE)).toHaveLength(1);
});

test('the confirmation stays open until a pending vote is answered', async () => {
  await openConfirmation();
  await confirmAndPressBackdrop(CONFIRM_LABEL, VOTE_ROUTE);

  await waitFor(() =>
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(COUNTED_MESSAGE),
  );
});
