import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import {
  confirmAndPressBackdrop,
  failNextRequest,
  FAILURE_MESSAGE,
  REQUEST_FAULTS,
  setConnected,
} from '../support/faults';
import { limitFeedTo } from '../support/lists';
import { openTab, pressButton, pressWhenEnabled } from '../support/steps';
import { api, launchAppAs, user } from '../support/test-app';

const NOTE_LABEL = 'What’s wrong?';

beforeEach(() => limitFeedTo('dough_ray', 'tomas'));

async function openFeedMenu(handle) {
  await pressButton(`More options for the pizza by @${handle}`);
}

async function selectReason(name) {
  await user.press(await screen.findByRole('radio', { name }));
}

async function typeReportNote(note) {
  await launchAppAs('ana_bakes');
  await openFeedMenu('dough_ray');
  await pressButton('Report this pizza');
  await selectReason('Other');
  fireEvent.changeText(await screen.findByLabelText(NOTE_LABEL), note);
}

async function confirmBlock(handle) {
  await pressButton(`Block @${handle}`);
  await pressButton('Block');
  await screen.findByText(`@${handle} is blocked.`);
}

/** Fails every request after the block, so that only the cache update can remove content. */
async function blockWithoutRefetch(handle) {
  const routes = ['/submissions', '/submissions/:id', '/submissions/:id/comments', '/users/:id'];
  for (const route of [...routes, '/leaderboard', '/notifications', '/challenges/current']) {
    api.failRoute(`GET ${route}`, 'serverError');
  }
  await confirmBlock(handle);
}

function waitForRemoval(text) {
  return waitFor(() =>
    expect(screen.queryAllByText(text, { includeHiddenElements: true })).toHaveLength(0),
  );
}

describe('report', () => {
  test('sends the note of the reason Other and thanks the user', async () => {
    await typeReportNote('  A stock photo <b>{{name}}</b> ');
    await pressButton('Send report');

    await screen.findByText('Thank you');
    expect(api.getRequests('POST /reports')[0].body).toEqual({
      targetType: 'submission',
      targetId: api.getSubmission('dough_ray').id,
      reason: 'other',
      note: 'A stock photo <b>{{name}}</b>',
    });
  });

  test('omits the note for another reason', async () => {
    await typeReportNote('Changed my mind');
    await pressButton('Choose another reason');
    await selectReason('Spam');
    await pressButton('Send report');

    await screen.findByText('Thank you');
    expect(api.state.reports[0]).not.toHaveProperty('note');
  });

  test('reports a comment', async () => {
    await launchAppAs('ana_bakes', `/submissions/${api.getSubmission('dough_ray').id}`);
    await pressButton('Options for the comment by @giulia_forno');
    await pressButton('Report this comment');
    await selectReason('Offensive');
    await pressButton('Send report');

    await screen.findByText('Thank you');
    expect(api.state.reports).toMatchObject([
      { targetType: 'comment', targetId: api.state.comments[0].id },
    ]);
  });

  test.each([
    [300, false],
    [301, true],
  ])('a note of %i emoji sets the button to disabled=%s', async (length, disabled) => {
    await typeReportNote('🍕'.repeat(length));

    expect(await screen.findByRole('button', { name: 'Send report', disabled })).toBeOnTheScreen();
  });

  test('restores the note after a dismissal', async () => {
    await typeReportNote('A stock photo');
    await pressButton('Close');
    await openFeedMenu('dough_ray');
    await pressButton('Report this pizza');

    expect(await screen.findByDisplayValue('A stock photo')).toBeOnTheScreen();
  });

  test.each(REQUEST_FAULTS)('keeps the note on %s', async (mode) => {
    failNextRequest('POST /reports', mode);
    await typeReportNote('A stock photo');
    await pressButton('Send report');

    await screen.findByText(FAILURE_MESSAGE);
    expect(screen.getByDisplayValue('A stock photo')).toBeOnTheScreen();
  });

  test('sends one request for a double tap', async () => {
    await typeReportNote('A stock photo');
    await pressWhenEnabled('Send report', 2);

    await screen.findByText('Thank you');
    expect(api.getRequests('POST /reports')).toHaveLength(1);
  });

  test('thanks the user although the backdrop was pressed during the request', async () => {
    await typeReportNote('A stock photo');
    await confirmAndPressBackdrop('Send report', 'POST /reports');

    expect(await screen.findByText('Thank you')).toBeOnTheScreen();
  });

  test('offers to block after the report', async () => {
    await typeReportNote('A stock photo');
    await pressButton('Send report');
    await screen.findByText('Thank you');
    await confirmBlock('dough_ray');

    expect(api.state.blocks).toHaveLength(1);
  });
});

describe('block', () => {
  test('acceptance check 9: the blocked user leaves the feed and the notifications', async () => {
    await launchAppAs('ana_bakes', '/notifications');
    await screen.findByText(/^@tomas: /);
    await openTab('Challenge');
    await openFeedMenu('tomas');
    await blockWithoutRefetch('tomas');

    await screen.findByText('@dough_ray');
    await waitForRemoval(/@tomas(:|$)/);
  });

  test('removes the user from the cached leaderboard and last podium', async () => {
    const [challenge] = api.state.finishedChallenges;
    const podium = api.state.leaderboards[api.state.currentChallenge.id].slice(0, 3);
    api.state.lastResults = { challenge, podium };
    await launchAppAs('ana_bakes', '/leaderboard');
    await screen.findByText('@dough_ray');
    await openTab('Challenge');
    await openFeedMenu('dough_ray');
    await blockWithoutRefetch('dough_ray');

    await waitForRemoval('@dough_ray');
  });

  test('removes the user’s comments', async () => {
    await launchAppAs('ana_bakes', `/submissions/${api.getSubmission('dough_ray').id}`);
    await pressButton('Options for the comment by @giulia_forno');
    await blockWithoutRefetch('giulia_forno');

    await screen.findByText('I am trying this at the weekend.');
    await waitForRemoval(/What a crust/);
  });

  test('removes the user’s submission from the screen below their profile', async () => {
    await launchAppAs('ana_bakes', `/submissions/${api.getSubmission('dough_ray').id}`);
    await screen.findByText('Show details');
    act(() => router.navigate(`/users/${api.getUserByHandle('dough_ray').id}`));
    await screen.findByText(/^Baking since/);
    await pressButton('More options');
    await blockWithoutRefetch('dough_ray');

    await screen.findByText('That didn’t load');
    await waitForRemoval('@dough_ray');
  });

  test.each(REQUEST_FAULTS)('keeps the content on %s', async (mode) => {
    failNextRequest('POST /blocks', mode);
    await launchAppAs('ana_bakes');
    await openFeedMenu('dough_ray');
    await pressButton('Block @dough_ray');
    await pressButton('Block');
    await screen.findByText(FAILURE_MESSAGE);
    await pressButton('Cancel');

    expect(await screen.findByText('@dough_ray')).toBeOnTheScreen();
  });

  test('the sheet stays open until the server responds', async () => {
    const resumeRequest = api.failRoute('POST /blocks', 'paused');
    await launchAppAs('ana_bakes');
    await openFeedMenu('dough_ray');
    await pressButton('Block @dough_ray');
    await pressButton('Block');
    await screen.findByRole('button', { name: 'Block', busy: true });
    await pressButton('Close');
    resumeRequest();

    expect(await screen.findByText('@dough_ray is blocked.')).toBeOnTheScreen();
  });

  test('sends one request for a double tap', async () => {
    await launchAppAs('ana_bakes');
    await openFeedMenu('dough_ray');
    await pressButton('Block @dough_ray');
    await pressWhenEnabled('Block', 2);

    await screen.findByText('@dough_ray is blocked.');
    expect(api.getRequests('POST /blocks')).toHaveLength(1);
  });
});

describe('blocked users', () => {
  beforeEach(async () => {
    const blockerId = api.getUserByHandle('ana_bakes').id;
    api.state.blocks = [{ blockerId, blockedId: api.getUserByHandle('tomas').id }];
    await launchAppAs('ana_bakes', '/settings/blocked');
    await screen.findByText('@tomas');
  });

  test('unblocking the last user shows the empty state', async () => {
    await pressButton('Unblock @tomas');

    expect(await screen.findByText('Nobody is blocked')).toBeOnTheScreen();
    expect(api.state.blocks).toEqual([]);
  });

  test('a double tap sends one request', async () => {
    await pressWhenEnabled('Unblock @tomas', 2);

    await screen.findByText('@tomas is unblocked.');
    expect(api.getRequests('DELETE /blocks')).toHaveLength(1);
  });

  test.each(REQUEST_FAULTS)('the row stays on %s', async (mode) => {
    failNextRequest('DELETE /blocks', mode);
    await pressButton('Unblock @tomas');

    await screen.findByText(FAILURE_MESSAGE);
    expect(screen.getByText('@tomas')).toBeOnTheScreen();
  });

  test('Unblock is disabled while offline', async () => {
    await setConnected(false);

    expect(screen.getByRole('button', { name: 'Unblock @tomas' })).toBeDisabled();
  });
});
