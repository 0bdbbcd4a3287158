import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { openSubmission } from '@/shared/lib/navigation';
import { getSubmissionId } from '../../dev/fake-api/fixtures/submissions';
import {
  confirmAndPressBackdrop,
  failNextRequest,
  pressAfterReconnect,
  WRITE_FAULTS,
} from '../support/faults';
import { limitFeedTo, listPhotoUrls } from '../support/lists';
import { findButton, pressButton } from '../support/steps';
import { api, launchAppAs, user } from '../support/test-app';

const PATH = `/submissions/${getSubmissionId(32, 1)}`;
const PHOTO_LABEL = 'Pizza by @dough_ray, photo 1 of 2';

beforeEach(() => limitFeedTo('dough_ray'));

describe('a submission', () => {
  test('acceptance check 7: Show details lists ingredients, oven and description', async () => {
    const { ingredients, description } = api.getSubmission('dough_ray');
    await launchAppAs('ana_bakes', PATH);
    await pressButton('Show details');

    expect(await screen.findByText(ingredients)).toBeOnTheScreen();
    expect(screen.getByText('Pizza oven')).toBeOnTheScreen();
    expect(screen.getByText(description)).toBeOnTheScreen();
  });

  test('shows markup in the details as typed', async () => {
    const ingredients = `<script>alert('x')</script> 65% _ {{name}}`;
    api.getSubmission('dough_ray').ingredients = ingredients;
    await launchAppAs('ana_bakes', PATH);
    await pressButton('Show details');

    expect(await screen.findByText(ingredients)).toBeOnTheScreen();
  });

  test('opens from the feed before its request is answered', async () => {
    api.failRoute('GET /submissions/:id', 'paused');
    await launchAppAs('ana_bakes');
    await pressButton(PHOTO_LABEL);

    expect(await findButton('Vote')).toBeEnabled();
  });

  test('opens from the leaderboard with its cover photo before the response', async () => {
    const { key } = api.getSubmission('dough_ray').photos[0];
    api.failRoute('GET /submissions/:id', 'paused');
    await launchAppAs('ana_bakes', '/leaderboard');
    await pressButton(/^1st place/);

    await screen.findByRole('progressbar', { name: 'Loading' });
    expect(listPhotoUrls()).toContainEqual(expect.stringContaining(`/${key}/feed`));
  });

  test('is no longer available after a 404, despite its cached copy', async () => {
    await launchAppAs('ana_bakes');
    await findButton(PHOTO_LABEL);
    api.getSubmission('dough_ray').isHidden = true;
    await pressButton(PHOTO_LABEL);

    expect(await screen.findByText('This pizza is no longer available')).toBeOnTheScreen();
  });

  test('leaves the feed after a 404', async () => {
    await launchAppAs('ana_bakes');
    await findButton(PHOTO_LABEL);
    api.getSubmission('dough_ray').isHidden = true;
    await pressButton(PHOTO_LABEL);

    await pressButton('See this week’s pizzas');

    expect(await screen.findByText('No entries yet — be the first.')).toBeOnTheScreen();
  });

  test('shows its author the notice when it is hidden', async () => {
    api.getSubmission('dough_ray').isHidden = true;
    await launchAppAs('dough_ray', PATH);

    expect(await screen.findByText('Your pizza was hidden')).toBeOnTheScreen();
  });

  test('shows its author the notice when it is hidden in a finished week', async () => {
    const [historyItem] = api.getUserByHandle('ana_bakes').history;
    historyItem.isHidden = true;
    api.state.submissions.find(({ id }) => id === historyItem.submissionId).isHidden = true;
    await launchAppAs('ana_bakes', `/submissions/${historyItem.submissionId}`);

    expect(await screen.findByText('Your pizza was hidden')).toBeOnTheScreen();
  });

  test('loads on retry after a server error', async () => {
    api.failRouteOnce('GET /submissions/:id', 'serverError');
    await launchAppAs('ana_bakes', `/submissions/${getSubmissionId(31, 1)}`);
    await pressButton('Try again');

    expect(await findButton('Show details')).toBeOnTheScreen();
  });

  test('of a finished week shows its rank and takes no votes', async () => {
    await launchAppAs('ana_bakes', `/submissions/${getSubmissionId(31, 1)}`);

    expect(await screen.findByText('Finished 1st in week 31')).toBeOnTheScreen();
    expect(await findButton('Voting closed')).toBeDisabled();
  });

  test('links to the profile of its author', async () => {
    await launchAppAs('ana_bakes', `/submissions/${getSubmissionId(31, 1)}`);
    await user.press(await screen.findByRole('link', { name: /@giulia_forno/ }));

    expect(await screen.findByRole('heading', { name: '@giulia_forno' })).toBeOnTheScreen();
  });

  test('closes when its author is blocked', async () => {
    await launchAppAs('ana_bakes', PATH);
    await pressButton('More options');
    await pressButton('Block @dough_ray');
    await pressButton('Block');

    expect(await screen.findByText('Back to basics')).toBeOnTheScreen();
  });
});

describe('the submission of the viewer', () => {
  const DELETE_ROUTE = 'DELETE /submissions/:id';

  async function openDeleteConfirmation() {
    await launchAppAs('dough_ray', PATH);
    await pressButton('More options');
    await pressButton('Delete entry');
    await screen.findByText(/Its votes, its comments and the points/);
  }

  test('opens its edit form from the menu', async () => {
    await launchAppAs('dough_ray', PATH);
    await pressButton('More options');
    await pressButton('Edit details');

    const { ingredients } = api.getSubmission('dough_ray');
    expect(await screen.findByDisplayValue(ingredients)).toBeOnTheScreen();
  });

  test('cannot be changed after the close', async () => {
    await launchAppAs('ana_bakes', `/submissions/${getSubmissionId(31, 2)}`);
    await pressButton('More options');

    expect(await screen.findByText(/can’t be changed any more/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Delete entry' })).toBeNull();
  });

  test('is deleted once by a double tap, and Home offers to submit again', async () => {
    await openDeleteConfirmation();
    const deleteButton = await findButton('Delete entry');
    fireEvent.press(deleteButton);
    fireEvent.press(deleteButton);

    expect(await findButton('Submit your pizza')).toBeOnTheScreen();
    expect(api.getRequests(DELETE_ROUTE)).toHaveLength(1);
  });

  test('closes after a deletion during which the backdrop was pressed', async () => {
    await openDeleteConfirmation();
    await confirmAndPressBackdrop('Delete entry', DELETE_ROUTE);

    expect(await findButton('Submit your pizza')).toBeOnTheScreen();
  });

  test.each(WRITE_FAULTS)('is deleted by a retry after the fault %s', async (mode) => {
    await openDeleteConfirmation();
    failNextRequest(DELETE_ROUTE, mode);
    await pressButton('Delete entry');
    await screen.findByRole('alert');
    await pressAfterReconnect('Delete entry');

    expect(await screen.findByText('Your entry was deleted.')).toBeOnTheScreen();
  });
});

describe('navigation', () => {
  test('Back returns to the submission that another one was opened over', async () => {
    await launchAppAs('ana_bakes', PATH);
    await findButton('Vote');
    act(() => openSubmission(getSubmissionId(31, 1)));
    await screen.findByText('Finished 1st in week 31');

    await pressButton('Back');

    expect(await findButton('Vote')).toBeOnTheScreen();
  });

  test('a double tap opens one screen', async () => {
    await launchAppAs('ana_bakes');
    const photo = await findButton(PHOTO_LABEL);
    fireEvent.press(photo);
    fireEvent.press(photo);

    await pressButton('Back');

    expect(await screen.findByRole('heading', { name: 'Back to basics' })).toBeOnTheScreen();
  });
});

describe('the photo viewer', () => {
  test('opens on a tap and closes back to the submission', async () => {
    await launchAppAs('ana_bakes', PATH);
    await pressButton(PHOTO_LABEL);
    await screen.findByRole('img', { name: 'Photo 1 of 2 of the pizza by @dough_ray' });
    await pressButton('Close');

    expect(await findButton('Show details')).toBeOnTheScreen();
  });

  test('starts at the tapped photo and pages without a swipe', async () => {
    await launchAppAs('ana_bakes', `${PATH}/photos?photoIndex=1`);
    expect(await findButton('Next photo')).toBeDisabled();
    await pressButton('Previous photo');

    expect(await screen.findByText('1 of 2')).toBeOnTheScreen();
  });

  test.each([
    { width: 2048, height: 341 },
    { width: 300, height: 200 },
    { width: 341, height: 2048 },
  ])('shows a $width × $height photo whole', async (photoSize) => {
    const submission = api.getSubmission('dough_ray');
    submission.photos = [{ ...submission.photos[0], ...photoSize }];
    await launchAppAs('ana_bakes', `${PATH}/photos`);

    const { width, height } = (await screen.findByTestId('fitted-photo')).props.style;
    const window = Dimensions.get('window');
    expect(width / height).toBeCloseTo(photoSize.width / photoSize.height);
    expect(Math.max(width / window.width, height / window.height)).toBeCloseTo(1);
  });
});
