import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { getSubmissionId } from '../../dev/fake-api/fixtures/submissions';
import {
  confirmAndPressBackdrop,
  failNextRequest,
  pressAfterReconnect,
  setConnected,
  WRITE_FAULTS,
} from '../support/faults';
import { limitFeedTo } from '../support/lists';
import { pressButton } from '../support/steps';
import { api, launchAppAs, user } from '../support/test-app';

const PATH = `/submissions/${getSubmissionId(32, 1)}`;
const CREATE_ROUTE = 'POST /submissions/:id/comments';
const DELETE_ROUTE = 'DELETE /comments/:id';
const [OLDEST_BODY, MIDDLE_BODY, NEWEST_BODY] = [
  'What a crust! How long did it rest?',
  'Two days cold, then an afternoon out.',
  'I am trying this at the weekend.',
];

const getInput = () => screen.getByLabelText('Comment');
const getButton = (name: string) => screen.getByRole('button', { name });
const listStoredBodies = () => api.state.comments.map(({ body }) => body);

async function openComments(handle = 'ana_bakes') {
  await launchAppAs(handle, PATH);
  await screen.findByText(NEWEST_BODY);
}

async function typeComment(text: string) {
  await openComments();
  fireEvent.changeText(getInput(), text);
}

beforeEach(() => limitFeedTo('dough_ray'));

describe('the list', () => {
  test('shows the newest comment last', async () => {
    await openComments();

    const authors = screen.getAllByRole('button', { name: /^Options for the comment/ });
    expect(authors.map(({ props }) => props.accessibilityLabel ?? props['aria-label'])).toEqual([
      'Options for the comment by @giulia_forno',
      'Options for the comment by @dough_ray',
      'Options for the comment by @tomas',
    ]);
  });

  test('loads earlier comments on request', async () => {
    api.state.pageSize = 2;
    await openComments();
    expect(screen.queryByText(OLDEST_BODY)).toBeNull();
    await pressButton('Show earlier comments');

    expect(await screen.findByText(OLDEST_BODY)).toBeOnTheScreen();
    expect(screen.getByText(MIDDLE_BODY)).toBeOnTheScreen();
  });

  test('scrolls to its end when opened from the comment count of a feed card', async () => {
    jest.mocked(ScrollView.prototype.scrollToEnd).mockClear();
    await launchAppAs('ana_bakes');
    await pressButton('3 comments on the pizza by @dough_ray');

    await waitFor(() => expect(ScrollView.prototype.scrollToEnd).toHaveBeenCalled());
  });

  test.each([
    ['drops blank lines', `a${'\n'.repeat(298)}b`, 'a\nb'],
    ['joins the lines after the fifth', '1\n2\n3\n4\n5\n6\n7\r\n8', '1\n2\n3\n4\n5\n6 7 8'],
  ])('%s of a comment', async (_behaviour, body, expectedText) => {
    api.state.comments[0].body = body;
    await openComments();

    expect(screen.getByText(expectedText, { normalizer: (text) => text })).toBeOnTheScreen();
  });

  test('invites the first comment when it is empty', async () => {
    api.state.comments = [];
    await launchAppAs('ana_bakes', PATH);

    expect(await screen.findByText(/^No comments yet/)).toBeOnTheScreen();
  });

  test('loads on retry after a server error', async () => {
    api.failRouteOnce('GET /submissions/:id/comments', 'serverError');
    await launchAppAs('ana_bakes', PATH);
    await pressButton('Try again');

    expect(await screen.findByText(NEWEST_BODY)).toBeOnTheScreen();
  });

  test('links a handle to its profile', async () => {
    await openComments();
    await user.press(screen.getByRole('link', { name: /@tomas/ }));

    expect(await screen.findByRole('heading', { name: '@tomas' })).toBeOnTheScreen();
  });
});

describe('sending', () => {
  test('shows the comment as typed, markup included, and clears the input', async () => {
    const text = `<script>alert('x')</script> 65% _ {{name}}`;
    await typeComment(text);
    await pressButton('Send comment');

    expect(await screen.findByText(text)).toBeOnTheScreen();
    await waitFor(() => expect(getInput()).toHaveDisplayValue(''));
  });

  test('raises the count in the feed', async () => {
    await typeComment('Bravo');
    await pressButton('Send comment');
    await waitFor(() => expect(getInput()).toHaveDisplayValue(''));
    await pressButton('Back');

    const name = '4 comments on the pizza by @dough_ray';
    expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
  });

  test('stores 300 emoji intact', async () => {
    const text = '🍕'.repeat(300);
    await typeComment(text);
    expect(screen.getByText('300/300')).toBeOnTheScreen();
    await pressButton('Send comment');

    await screen.findByText('4 comments');
    expect(listStoredBodies()).toContain(text);
  });

  test('refuses 301 emoji', async () => {
    await typeComment('🍕'.repeat(301));

    expect(screen.getByText('301/300')).toBeOnTheScreen();
    expect(getButton('Send comment')).toBeDisabled();
  });

  test('refuses whitespace', async () => {
    await typeComment(' \n ');

    expect(getButton('Send comment')).toBeDisabled();
  });

  test('is disabled while offline, and says why', async () => {
    await typeComment('Bravo');
    await setConnected(false);

    expect(await screen.findByText(/You can send this when you’re back/)).toBeOnTheScreen();
    expect(getButton('Send comment')).toBeDisabled();
  });

  test.each(WRITE_FAULTS)(
    'keeps the text after the fault %s, and a retry stores one',
    async (mode) => {
      await typeComment('Bravo');
      failNextRequest(CREATE_ROUTE, mode);
      await pressButton('Send comment');
      await screen.findAllByRole('alert');
      expect(getInput()).toHaveDisplayValue('Bravo');
      await pressAfterReconnect('Send comment');

      await waitFor(() => expect(getInput()).toHaveDisplayValue(''));
      expect(await screen.findByText('4 comments')).toBeOnTheScreen();
      expect(screen.getAllByText('Bravo')).toHaveLength(1);
      expect(listStoredBodies().filter((body) => body === 'Bravo')).toHaveLength(1);
    },
  );

  test('stores a text that was edited after a lost response', async () => {
    await typeComment('Bravo');
    api.failRouteOnce(CREATE_ROUTE, 'lostResponse');
    await pressButton('Send comment');
    await screen.findAllByRole('alert');
    fireEvent.changeText(getInput(), 'Bravissimo');
    await pressAfterReconnect('Send comment');

    expect(await screen.findByText('Bravissimo')).toBeOnTheScreen();
  });

  test('sends one request for a double tap', async () => {
    await typeComment('Bravo');
    const sendButton = getButton('Send comment');
    fireEvent.press(sendButton);
    fireEvent.press(sendButton);

    await screen.findByText('4 comments');
    expect(api.getRequests(CREATE_ROUTE)).toHaveLength(1);
  });

  test('keeps what is typed while the request is pending', async () => {
    await typeComment('Bravo.');
    const resume = api.failRoute(CREATE_ROUTE, 'paused');
    await pressButton('Send comment');
    fireEvent.changeText(getInput(), 'Bravo.Which flour?');
    resume();

    await waitFor(() => expect(getInput()).toHaveDisplayValue('Which flour?'));
  });
});

describe('leaving with an unsent comment', () => {
  test('keeps the text on "Keep writing"', async () => {
    await typeComment('Bravo');
    await pressButton('Back');
    await pressButton('Keep writing');

    expect(await screen.findByDisplayValue('Bravo')).toBeOnTheScreen();
  });

  test('closes the screen on "Discard"', async () => {
    await typeComment('Bravo');
    await pressButton('Back');
    await pressButton('Discard');

    expect(await screen.findByText('Back to basics')).toBeOnTheScreen();
  });
});

describe('deleting your own comment', () => {
  async function openDeleteConfirmation() {
    await openComments('tomas');
    await pressButton('Options for the comment by @tomas');
    await screen.findByText('Delete your comment?');
  }

  test('removes it with one request for a double tap', async () => {
    await openDeleteConfirmation();
    const deleteButton = getButton('Delete comment');
    fireEvent.press(deleteButton);
    fireEvent.press(deleteButton);

    expect(await screen.findByText('2 comments')).toBeOnTheScreen();
    expect(api.getRequests(DELETE_ROUTE)).toHaveLength(1);
  });

  test('reports the deletion although the backdrop was pressed during the request', async () => {
    await openDeleteConfirmation();
    await confirmAndPressBackdrop('Delete comment', DELETE_ROUTE);

    expect(await screen.findByText('Your comment was deleted.')).toBeOnTheScreen();
  });

  test.each(WRITE_FAULTS)('succeeds on retry after the fault %s', async (mode) => {
    await openDeleteConfirmation();
    failNextRequest(DELETE_ROUTE, mode);
    await pressButton('Delete comment');
    await screen.findByRole('alert');
    await pressAfterReconnect('Delete comment');

    expect(await screen.findByText('2 comments')).toBeOnTheScreen();
    expect(listStoredBodies()).not.toContain(NEWEST_BODY);
  });
});
