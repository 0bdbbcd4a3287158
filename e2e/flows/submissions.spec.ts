import { expect } from '@playwright/test';
import {
  fillSubmissionForm,
  getFeedPhoto,
  getField,
  getTab,
  getText,
  submitFirstPizza,
  waitForStoredText,
} from '../support/app-steps';
import { test } from '../support/flows';
import { getButton, openAppWithSession } from '../support/preview';
import { RECIPE } from '../support/server-api';

test('acceptance check 3: an entry reaches the feed and earns First Slice and 10 points', async ({
  page,
  api,
}) => {
  const session = await api.createUser();
  await openAppWithSession(page, session);

  await submitFirstPizza(page);

  await expect(getButton(page, `Pizza by @${session.user.handle}, photo 1 of 2`)).toBeVisible();
  await expect(getButton(page, 'View your entry')).toBeVisible();
  await getTab(page, 'Profile').click();
  await expect(getButton(page, /^First Slice, earned/)).toBeVisible();
  await expect(page.getByRole('group', { name: '10 points', exact: true })).toBeVisible();
});

test('acceptance check 4: a second entry in one week is rejected', async ({ page, api }) => {
  const session = await api.createUser();
  await openAppWithSession(page, session, '/submit');
  await fillSubmissionForm(page);
  // The first entry arrives from another device while the form is open.
  await api.createSubmission(session);

  await getButton(page, 'Submit your pizza').click();

  await expect(getText(page, 'You already entered this week.')).toBeVisible();
  const history = await api.callRoute(session, `GET /users/${session.user.id}/submissions`);
  expect(history.items).toHaveLength(1);
});

test('acceptance check 7: Show details lists ingredients, oven and description', async ({
  page,
  api,
}) => {
  const submission = await api.createSubmission(await api.createUser());
  await openAppWithSession(page, await api.createUser(), `/submissions/${submission.id}`);

  await getButton(page, 'Show details').click();

  const sheet = page.getByRole('dialog');
  await expect(sheet.getByText(RECIPE.ingredients)).toBeVisible();
  await expect(sheet.getByText('Wood-fired')).toBeVisible();
  await expect(sheet.getByText(RECIPE.description)).toBeVisible();
});

test('a draft survives a restart and can then be submitted', async ({ page, api }) => {
  const session = await api.createUser();
  await openAppWithSession(page, session, '/submit');
  await fillSubmissionForm(page);
  await waitForStoredText(page, 'draft:', RECIPE.description);

  await page.reload();

  await expect(getText(page, '2 of 4')).toBeVisible();
  await expect(getField(page, 'Ingredients')).toHaveValue(RECIPE.ingredients);
  await getButton(page, 'Submit your pizza').click();
  await getButton(page, 'Continue').click();
  await expect(getFeedPhoto(page, session.user.handle)).toHaveAccessibleName(/photo 1 of 2$/);
  const [submission] = (await api.callRoute(session, 'GET /submissions')).items;
  expect(submission).toMatchObject(RECIPE);
});

test('a comment with markup and emoji shows as typed', async ({ page, api }) => {
  const body = `<b>Che bella</b> <script>alert('100%')</script> {{name}} & co 🍕👩🏽‍🍳`;
  const author = await api.createUser();
  const submission = await api.createSubmission(author);
  const commenter = await api.createUser();
  await openAppWithSession(page, commenter, `/submissions/${submission.id}`);

  await getField(page, 'Comment').fill(body);
  await getButton(page, 'Send comment').click();

  await expect(getField(page, 'Comment')).toBeEmpty();
  await expect(getText(page, body)).toBeVisible();
  await openAppWithSession(page, author, '/notifications');
  await expect(getText(page, `@${commenter.user.handle}: ${body}`)).toBeVisible();
});
