import { buildComment } from '../../dev/fake-api/fixtures/builders';
import { getSubmissionId } from '../../dev/fake-api/fixtures/submissions';
import { getAuthor } from '../../dev/fake-api/fixtures/users';
import { getButton, seedLocalStorage } from '../support/preview';
import { test } from '../support/screenshots';

const submissionId = getSubmissionId(32, 1);
const url = `/submissions/${submissionId}`;

test('voting', async ({ page, openAppAs, capture }) => {
  await seedLocalStorage(page, { 'dev.pushPermission': 'granted' });
  await openAppAs('ana_bakes', url);
  await page.getByText('I am trying this at the weekend.').waitFor();
  await capture('entry-loaded');
  await getButton(page, 'Show details').click();
  await capture('entry-details');
  await getButton(page, 'Vote').click();
  await capture('entry-vote-confirmation');
  await getButton(page, 'Vote for @dough_ray').click();
  await capture('entry-voted');
});

test('own entry', async ({ page, openAppAs, capture }) => {
  await openAppAs('dough_ray', url);
  await getButton(page, 'Options for the comment by @dough_ray').click();
  await capture('entry-delete-comment');
  await getButton(page, 'Cancel').click();
  await getButton(page, 'More options').click();
  await capture('entry-own-menu');
  await getButton(page, 'Delete entry').click();
  await capture('entry-delete');
});

test('finished week', async ({ page, openAppAs, capture }) => {
  await openAppAs('ana_bakes', `/submissions/${getSubmissionId(31, 1)}`);
  await page.getByText('No comments yet.').waitFor();
  await capture('entry-finished');
});

test('writing a comment', async ({ page, api, openAppAs, capture }) => {
  api.state.pageSize = 3;
  api.state.comments.push(buildComment({ submissionId, author: getAuthor('nonna_lu') }));
  await openAppAs('ana_bakes', url);
  const input = page.getByRole('textbox', { name: 'Comment' });
  await input.fill('That char is perfect. Which flour do you use?');
  api.failRouteOnce('POST /submissions/:id/comments', 'serverError');
  await getButton(page, 'Send comment').click();
  await capture('entry-comment-failed');
  await getButton(page, 'Send comment').click();
  await capture('entry-comment-sent');
});

test('scrolled', async ({ page, api, openAppAs, capture }) => {
  for (const [handle, body] of [
    ['nonna_lu', 'Those little cups of pepperoni are just right.'],
    ['crustpunk', 'Steel or stone?'],
    ['dough_ray', 'Stone, heated for a full hour.'],
    ['marta_b', 'A spoon of hot honey and it would be perfect.'],
    ['jonas', 'Mine always sticks to the peel. Any tips?'],
    ['tomas', 'Semolina, and work fast.'],
  ] as const) {
    api.state.comments.push(buildComment({ submissionId, author: getAuthor(handle), body }));
  }
  await openAppAs('ana_bakes', '/');
  await getButton(page, '9 comments on the pizza by @dough_ray').click();
  await test.expect(page.getByText('Semolina, and work fast.')).toBeInViewport();
  await page.getByRole('textbox', { name: 'Comment' }).fill('Saving this one for Sunday.');
  await getButton(page, 'Send comment').click();
  await capture('entry-scrolled');
  await page.getByRole('textbox', { name: 'Comment' }).fill('One more thing');
  await getButton(page, 'Back').click();
  await capture('entry-discard-comment');
});

test('comment over the length limit', async ({ page, openAppAs, capture }) => {
  await openAppAs('ana_bakes', `/submissions/${getSubmissionId(30, 2)}`);
  await page.getByRole('textbox', { name: 'Comment' }).fill('Bravo! '.repeat(44));
  await capture('entry-comment-too-long');
});

test('offline', async ({ page, api, openAppAs, capture }) => {
  api.failRoute('GET /submissions/:id/comments', 'paused');
  await openAppAs('ana_bakes', url);
  await getButton(page, 'Vote').waitFor();
  await capture('entry-comments-loading');
  await page.context().setOffline(true);
  await getButton(page, 'Offline').waitFor();
  await capture('entry-offline');
});

for (const [name, route, mode] of [
  ['entry-loading', 'GET /submissions/:id', 'paused'],
  ['entry-error', 'GET /submissions/:id', 'serverError'],
  ['entry-unavailable', 'GET /submissions/:id', 'not_found'],
  ['entry-comments-error', 'GET /submissions/:id/comments', 'serverError'],
] as const) {
  test(name, async ({ page, api, openAppAs, capture }) => {
    api.failRoute(route, mode);
    await openAppAs('ana_bakes', `/submissions/${getSubmissionId(31, 2)}`);
    await getButton(page, 'Back').waitFor();
    await capture(name);
  });
}

test('hidden', async ({ page, api, openAppAs, capture }) => {
  api.getSubmission('dough_ray').isHidden = true;
  await openAppAs('dough_ray', url);
  await getButton(page, 'Back').waitFor();
  await capture('entry-hidden');
});

test('photo viewer', async ({ page, openAppAs, capture }) => {
  await openAppAs('ana_bakes', `${url}/photos`);
  await getButton(page, 'Next photo').click();
  await capture('photo-viewer-loaded');
});

test('zoomed photo', async ({ page, openAppAs, capture }) => {
  await openAppAs('ana_bakes', `${url}/photos`);
  await page.getByRole('img', { name: /^Photo 1 of 2/ }).dblclick({ delay: 40 });
  await capture('photo-viewer-zoomed');

  // The capture changes the theme, and that render must not reset the zoom.
  const photoBox = await page.getByTestId('fitted-photo').first().boundingBox();
  test.expect(photoBox?.width).toBeGreaterThan(page.viewportSize()?.width ?? 0);
});
