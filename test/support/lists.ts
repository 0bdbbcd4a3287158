import { act, fireEvent, screen } from '@testing-library/react-native';
import { api } from './test-app';

/** Home is mounted under every signed-in screen, and each of its cards slows the test down. */
export function limitFeedTo(...handles: string[]) {
  api.state.submissions = api.state.submissions.filter(
    ({ author, finalRank }) => finalRank !== null || handles.includes(author.handle),
  );
}

export function clearFeed() {
  limitFeedTo();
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
