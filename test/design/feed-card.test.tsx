import { fireEvent, renderAsync, screen } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { FeedCard } from '@/pages/home/components/feed-card';
import '@/shared/i18n/i18n';
import { buildSubmission } from '../../dev/fake-api/fixtures/builders';
import { buildPhoto } from '../../dev/fake-api/fixtures/photos';
import { getAuthor } from '../../dev/fake-api/fixtures/users';

function buildCard(handle, overrides = {}) {
  const submission = {
    ...buildSubmission({ id: handle, author: getAuthor(handle) }),
    photos: [buildPhoto('pesto-1'), buildPhoto('pesto-2')],
    commentCount: 0,
    hasVoted: false,
    ...overrides,
  };
  return (
    <GestureHandlerRootView>
      <FeedCard submission={submission} isViewable isVotingOpen onAction={jest.fn()} />
    </GestureHandlerRootView>
  );
}

const getCarousel = () => screen.getByRole('button', { name: /^Pizza by/ });

// A list recycles a row by rendering the mounted card with another submission.
test('a recycled card starts at its first photo', async () => {
  await renderAsync(buildCard('tomas'));
  fireEvent(getCarousel(), 'accessibilityAction', { nativeEvent: { actionName: 'nextPhoto' } });
  expect(getCarousel()).toHaveAccessibleName('Pizza by @tomas, photo 2 of 2');

  await screen.rerenderAsync(buildCard('jonas'));

  expect(getCarousel()).toHaveAccessibleName('Pizza by @jonas, photo 1 of 2');
});

test('a card keeps its photo when its submission gets a vote', async () => {
  await renderAsync(buildCard('tomas'));
  fireEvent(getCarousel(), 'accessibilityAction', { nativeEvent: { actionName: 'nextPhoto' } });

  await screen.rerenderAsync(buildCard('tomas', { voteCount: 1, hasVoted: true }));

  expect(getCarousel()).toHaveAccessibleName('Pizza by @tomas, photo 2 of 2');
});
