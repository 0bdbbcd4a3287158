import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { failNextRequest, REQUEST_FAULTS, setConnected } from '../support/faults';
import { limitFeedTo } from '../support/lists';
import { fillField, pressButton, pressWhenEnabled } from '../support/steps';
import { api, launchAppAs, services } from '../support/test-app';

const NEW_TEXT = 'Rye flour and smoked scamorza';
const UPDATE_ROUTE = 'PATCH /submissions/:id';

const getEditPath = () => `/submissions/${api.getSubmission('dough_ray').id}/edit`;

beforeEach(() => limitFeedTo('dough_ray'));

async function expectFormClosed() {
  await waitFor(() =>
    expect(screen.queryByLabelText('Ingredients', { hidden: true })).not.toBeOnTheScreen(),
  );
}

test('another baker’s entry cannot be edited', async () => {
  await launchAppAs('jonas', getEditPath());

  expect(await screen.findByText('You can’t edit this entry')).toBeOnTheScreen();
});

test('an unchanged form closes without a question', async () => {
  await launchAppAs('dough_ray', getEditPath());
  await screen.findByLabelText('Ingredients');

  await pressButton('Close');

  await expectFormClosed();
});

test('saved text shows on Entry Detail', async () => {
  await launchAppAs('dough_ray', `/submissions/${api.getSubmission('dough_ray').id}`);
  await pressButton('More options');
  await pressButton('Edit details');
  await fillField('Ingredients', NEW_TEXT);

  await pressButton('Save changes');
  await pressButton('Show details');

  expect(await screen.findByText(NEW_TEXT)).toBeOnTheScreen();
});

describe('with changed text', () => {
  beforeEach(async () => {
    await launchAppAs('dough_ray', getEditPath());
    await fillField('Ingredients', NEW_TEXT);
  });

  test('blank ingredients are refused', async () => {
    await fillField('Ingredients', '  ');

    await pressButton('Save changes');

    expect(await screen.findByText('Tell us what’s on your pizza.')).toBeOnTheScreen();
    expect(api.getRequests(UPDATE_ROUTE)).toHaveLength(0);
  });

  test('going back asks first, and Keep editing keeps the text', async () => {
    await act(async () => router.back());

    await pressButton('Keep editing');

    expect(await screen.findByLabelText('Ingredients')).toHaveDisplayValue(NEW_TEXT);
  });

  test('Discard changes leaves without saving', async () => {
    await pressButton('Close');

    await pressButton('Discard changes');

    await expectFormClosed();
    expect(api.getRequests(UPDATE_ROUTE)).toHaveLength(0);
  });

  test('a double tap saves once', async () => {
    await pressWhenEnabled('Save changes', 2);

    await expectFormClosed();
    expect(api.getRequests(UPDATE_ROUTE)).toHaveLength(1);
  });

  test.each(REQUEST_FAULTS)('a save that fails with %s can be repeated', async (mode) => {
    failNextRequest(UPDATE_ROUTE, mode);
    await pressButton('Save changes');
    await screen.findByRole('alert');
    await setConnected(true);

    await pressWhenEnabled('Save changes');

    await expectFormClosed();
    expect(api.getSubmission('dough_ray').ingredients).toBe(NEW_TEXT);
  });

  test('a save after the close says so and keeps the text', async () => {
    api.state.currentChallenge = null;

    await pressButton('Save changes');

    expect(await screen.findByText(/can’t be changed any more/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save changes' })).toBeDisabled();
    expect(screen.getByLabelText('Ingredients')).toHaveDisplayValue(NEW_TEXT);
  });

  test('the question does not block the sign-out after a 401', async () => {
    api.state.sessions = {};

    await pressButton('Save changes');

    await expectFormClosed();
    expect(services.controls.secureItems.size).toBe(0);
  });
});
