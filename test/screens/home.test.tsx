import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { saveDraft } from '@/entities/draft/api/draft-storage';
import { EMPTY_DRAFT } from '@/entities/draft/model/draft';
import {
  buildChallenge,
  buildSubmission,
  getRelativeTime,
} from '../../dev/fake-api/fixtures/builders';
import { buildPhoto } from '../../dev/fake-api/fixtures/photos';
import { getAuthor } from '../../dev/fake-api/fixtures/users';
import { clearFeed, limitFeedTo, listPhotoUrls, pullToRefresh } from '../support/lists';
import { pressButton } from '../support/steps';
import { api, launchAppAs, user } from '../support/test-app';

const HOUR_MS = 3_600_000;

const findPhoto = (handle) =>
  screen.findByRole('button', { name: new RegExp(`^Pizza by @${handle}`) });

const getFeedHandles = () => screen.getAllByText(/^@/).map(({ props }) => props.children);

const getImagesOf = ({ key }) =>
  screen.root.findAll(
    ({ type, props }) => typeof type === 'string' && props.source?.[0]?.uri?.includes(`/${key}/`),
  );

function addOwnSubmission(overrides = {}) {
  api.state.submissions.push(buildSubmission({ author: getAuthor('ana_bakes'), ...overrides }));
}

beforeEach(() => limitFeedTo('dough_ray', 'giulia_forno'));

describe('header', () => {
  test('shows the week, its theme, the submission count and the points', async () => {
    await launchAppAs('ana_bakes');

    expect(await screen.findByRole('heading', { name: 'Back to basics' })).toBeOnTheScreen();
    expect(screen.getByText('Week 32')).toBeOnTheScreen();
    expect(screen.getByText('A few toppings and your best dough.')).toBeOnTheScreen();
    expect(screen.getByText('2 pizzas')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: '240 points' })).toBeOnTheScreen();
  });

  test('counts down on the server clock', async () => {
    api.state.clockOffsetMs = 24 * HOUR_MS;
    await launchAppAs('ana_bakes');

    expect(await screen.findByText('1d 14h')).toBeOnTheScreen();
  });

  test('offers the submission of the viewer instead of a second submission', async () => {
    addOwnSubmission();
    await launchAppAs('ana_bakes');

    expect(await screen.findByRole('button', { name: 'View your entry' })).toBeEnabled();
    expect(screen.queryByRole('button', { name: 'Submit your pizza' })).toBeNull();
  });

  test('shows the contact address instead of a hidden submission', async () => {
    addOwnSubmission({ isHidden: true });
    await launchAppAs('ana_bakes');

    expect(await screen.findByText(new RegExp(api.state.legal.contactEmail))).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /View your entry|Submit your pizza/ })).toBeNull();
  });

  test('mentions a waiting draft', async () => {
    await saveDraft(api.getUserByHandle('ana_bakes').id, { ...EMPTY_DRAFT, ingredients: 'Flour' });
    await launchAppAs('ana_bakes');

    expect(await screen.findByText('Your draft is saved and waiting for you.')).toBeOnTheScreen();
  });

  test('loads thumbnails only for the podium of last week', async () => {
    clearFeed();
    const [challenge] = api.state.finishedChallenges;
    api.state.lastResults = { challenge, podium: api.state.leaderboards[challenge.id].slice(0, 3) };
    await launchAppAs('ana_bakes');
    await screen.findByText('Last week’s top three');

    expect(listPhotoUrls()).toEqual(Array(3).fill(expect.stringMatching(/\/thumbnail$/)));
  });

  test('previews the next theme', async () => {
    api.state.nextChallenge = buildChallenge({ weekNumber: 33, title: 'White pies' });
    await launchAppAs('ana_bakes');

    expect(await screen.findByText('White pies')).toBeOnTheScreen();
  });
});

describe('feed', () => {
  test('requests the challenge and the feed in parallel, and reads nothing else', async () => {
    api.failRoute('GET /challenges/current', 'paused');
    api.failRoute('GET /submissions', 'paused');
    await launchAppAs('ana_bakes');

    const getReadPaths = () =>
      api.requests.filter(({ method }) => method === 'GET').map(({ path }) => path);
    await waitFor(() =>
      expect(getReadPaths().sort()).toEqual(['/challenges/current', '/submissions']),
    );
    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  test('invites the first submission when empty', async () => {
    api.state.submissions = [];
    await launchAppAs('ana_bakes');

    expect(await screen.findByText('No entries yet — be the first.')).toBeOnTheScreen();
  });

  test('Newest puts the latest submission first', async () => {
    api.getSubmission('giulia_forno').createdAt = getRelativeTime(0);
    await launchAppAs('ana_bakes');
    await findPhoto('dough_ray');

    await user.press(screen.getByRole('tab', { name: 'Newest' }));

    await waitFor(() => expect(getFeedHandles()[0]).toBe('@giulia_forno'));
  });

  test('loads further pages at the end of the list', async () => {
    api.state.pageSize = 1;
    await launchAppAs('ana_bakes');

    expect(await findPhoto('giulia_forno')).toBeOnTheScreen();
  });

  test('pull to refresh shows new counts', async () => {
    await launchAppAs('ana_bakes');
    await findPhoto('dough_ray');
    api.getSubmission('dough_ray').voteCount = 40;

    await pullToRefresh('feed');

    expect(await screen.findByRole('button', { name: /@dough_ray, 40 votes/ })).toBeOnTheScreen();
  });
});

describe('card', () => {
  test('a tap on the photo opens the submission', async () => {
    await launchAppAs('ana_bakes');

    await user.press(await findPhoto('dough_ray'));

    expect(await screen.findByRole('button', { name: 'Vote' })).toBeOnTheScreen();
  });

  test('Show details lists the ingredients', async () => {
    await launchAppAs('ana_bakes');

    await pressButton('Show details of the pizza by @dough_ray');

    expect(await screen.findByText(api.getSubmission('dough_ray').ingredients)).toBeOnTheScreen();
  });

  test('a vote changes its card and re-renders no other', async () => {
    await launchAppAs('ana_bakes');
    const otherPhoto = await findPhoto('giulia_forno');
    const propsBefore = otherPhoto.props;

    await pressButton('Vote for @dough_ray, 31 votes');
    await pressButton('Vote for @dough_ray');

    const heart = await screen.findByRole('button', { name: 'Voted for @dough_ray, 32 votes' });
    expect(heart).toBeDisabled();
    expect(otherPhoto.props === propsBefore).toBe(true);
  });

  test('a countdown tick re-renders no card', async () => {
    api.state.clockOffsetMs = 62 * HOUR_MS;
    await launchAppAs('ana_bakes');
    const photo = await findPhoto('giulia_forno');
    const propsBefore = photo.props;
    const timeLeft = screen.getByText(/^\d+m \d+s$/).props.children;

    await waitFor(() => expect(screen.queryByText(timeLeft)).toBeNull());

    expect(photo.props === propsBefore).toBe(true);
  });

  test('the submission of the viewer cannot be voted for', async () => {
    addOwnSubmission({ voteCount: 3 });
    await launchAppAs('ana_bakes');

    expect(await screen.findByRole('button', { name: 'Your pizza, 3 votes' })).toBeDisabled();
  });

  test.each([
    ['ana_bakes', 'Delete entry'],
    ['dough_ray', /^Report/],
  ])('the menu of the submission by %s offers %s', async (handle, action) => {
    addOwnSubmission();
    await launchAppAs('ana_bakes');

    await pressButton(`More options for the pizza by @${handle}`);

    expect(await screen.findByRole('button', { name: action })).toBeOnTheScreen();
  });

  test('a screen reader can page the photos', async () => {
    await launchAppAs('ana_bakes');
    const photo = await findPhoto('dough_ray');

    fireEvent(photo, 'accessibilityAction', { nativeEvent: { actionName: 'nextPhoto' } });

    await waitFor(() => expect(photo).toHaveAccessibleName('Pizza by @dough_ray, photo 2 of 2'));
  });

  test('a touch loads only the next photo, and only after the visible photo', async () => {
    const photos = ['first', 'second', 'third'].map((key) => ({ ...buildPhoto(), key }));
    api.getSubmission('dough_ray').photos = photos;
    const getImageCounts = () => photos.map((photo) => getImagesOf(photo).length);
    await launchAppAs('ana_bakes');
    fireEvent(await findPhoto('dough_ray'), 'pressIn');
    expect(getImageCounts()).toEqual([1, 0, 0]);

    fireEvent(getImagesOf(photos[0])[0], 'load', { nativeEvent: {} });

    await waitFor(() => expect(getImageCounts()).toEqual([1, 1, 0]));
  });
});
