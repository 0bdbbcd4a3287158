import { act, fireEvent, screen } from '@testing-library/react-native';
import { api, launchApp, services, shortenRequestTimeout, user } from './test-app';

export const REQUEST_FAULTS = ['offline', 'timeout', 'serverError'] as const;
const FAILURE_MESSAGE = /You’re offline\. Check|connection dropped|went wrong on our side/;

/** Home renders below every signed-in screen, and its feed slows down each role query. */
export function limitFeedTo(...handles: string[]) {
  api.state.submissions = api.state.submissions.filter(
    ({ challengeId, author }) =>
      challengeId !== api.state.currentChallenge.id || handles.includes(author.handle),
  );
}

export function clearFeed() {
  limitFeedTo();
}

export async function fillField(label: string, text: string) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

export function findEnabledButton(name: string | RegExp) {
  return screen.findByRole('button', { name, disabled: false });
}

export async function pressWhenEnabled(name: string | RegExp, pressCount = 1) {
  const button = await findEnabledButton(name);
  await act(async () => {
    for (let index = 0; index < pressCount; index += 1) fireEvent.press(button);
  });
}

export async function signIn(email: string, password = 'Fornada1') {
  await launchApp('/email');
  await user.press(await screen.findByRole('tab', { name: 'Sign in' }));
  await fillField('Email', email);
  await fillField('Password', password);
  await pressWhenEnabled('Sign in');
}

export function failNextRequest(...[route, mode]: Parameters<typeof api.failRouteOnce>) {
  if (mode === 'timeout') shortenRequestTimeout();
  api.failRouteOnce(route, mode);
}

export async function setConnected(isConnected: boolean) {
  api.faults.offline = !isConnected;
  await act(async () => services.controls.setConnected(isConnected));
}

/** Waits for the failure's message, then lets the app notice at once that the server responds. */
export async function recoverFromFailure() {
  await screen.findByText(FAILURE_MESSAGE);
  await setConnected(true);
}

export function findHomeTab() {
  return screen.findByRole('tab', { name: 'Challenge' });
}

export function findWelcomeScreen() {
  return screen.findByRole('button', { name: 'Continue with email' });
}
