import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { api, pressButton, services } from './test-app';

export const WRITE_FAULTS = ['offline', 'timeout', 'serverError', 'lostResponse'] as const;

export const findButton = (name) => screen.findByRole('button', { name });
export const queryButton = (name) => screen.queryByRole('button', { name });

/** Home is mounted under every pushed screen, and each of its cards slows the test down. */
export function keepFeedSubmissionsOf(...handles: string[]) {
  api.state.submissions = api.state.submissions.filter(
    ({ author, finalRank }) => finalRank !== null || handles.includes(author.handle),
  );
}

export async function pressAfterReconnect(name: string) {
  act(() => services.controls.setConnected(true));
  await waitFor(() => expect(queryButton(name)).toBeEnabled());
  await pressButton(name);
}

/** Presses the backdrop of the open sheet while its request to `route` is pending. */
export async function confirmAndPressBackdrop(name: string, route: string) {
  const resumeRoute = api.failRoute(route, 'paused');
  await pressButton(name);
  await screen.findByRole('button', { name, busy: true });
  await pressButton('Close');
  resumeRoute();
}

export async function pullToRefresh(listTestId: string) {
  await act(async () => screen.getByTestId(listTestId).props.refreshControl.props.onRefresh());
}

export function scrollList(listTestId: string, y: number) {
  fireEvent.scroll(screen.getByTestId(listTestId), {
    nativeEvent: {
      contentOffset: { x: 0, y },
      contentSize: { width: 390, height: 10_000 },
      layoutMeasurement: { width: 390, height: 844 },
    },
  });
}

/** Returns the URLs of the server photos on screen. */
export function listPhotoUrls(): string[] {
  return screen.root
    .findAll(({ type, props }) => typeof type === 'string' && props.source?.[0]?.uri !== undefined)
    .map(({ props }) => props.source[0].uri);
}
