import { expect, type Page } from '@playwright/test';
import { buildChallenge } from '../../dev/fake-api/fixtures/builders';
import { getButton, seedLocalStorage } from '../support/preview';
import { test } from '../support/screenshots';

const SUBMIT_LABEL = 'Submit your pizza';
const getPhotoPath = (name: string) => `server/dev/seed/photos/${name}.jpg`;

async function pickPhotos(page: Page, files) {
  const chooser = page.waitForEvent('filechooser');
  await getButton(page, 'Library').click();
  await (await chooser).setFiles(files);
}

async function fillForm(page: Page) {
  await pickPhotos(page, ['margherita-1', 'margherita-2'].map(getPhotoPath));
  await page.getByText('2 of 4').waitFor();
  await page.getByLabel('Ingredients').fill('Tipo 00, San Marzano, fior di latte, basil');
  await page
    .getByLabel('Description')
    .fill('48-hour cold proof, baked on a steel for six minutes.');
  await page.getByRole('radio', { name: 'Home oven' }).click();
}

test('submit: empty and incomplete', async ({ page, openAppAs, capture }) => {
  await openAppAs('jonas', '/submit');
  await getButton(page, SUBMIT_LABEL).waitFor();
  await capture('submit-empty');
  await getButton(page, SUBMIT_LABEL).click();
  await capture('submit-incomplete');
});

test('submit: loading and error', async ({ page, api, openAppAs, capture }) => {
  api.failRoute('GET /challenges/current', 'paused');
  await openAppAs('jonas', '/submit');
  await page.getByRole('progressbar').waitFor();
  await capture('submit-loading');
  api.faults.serverError = true;
  await page.reload();
  await getButton(page, 'Try again').waitFor();
  await capture('submit-error');
});

test('submit: photos', async ({ page, openAppAs, capture }) => {
  await openAppAs('jonas', '/submit');
  await fillForm(page);
  await capture('submit-filled');
  await pickPhotos(page, { name: 'a.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('text') });
  await page.getByLabel('Photo 3 couldn’t be added').waitFor();
  await capture('submit-photo-failed');
  await getButton(page, 'Remove photo 2').click();
  await capture('submit-remove-photo');
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Discard draft').click();
  await capture('submit-discard');
});

test('submit: upload', async ({ page, api, openAppAs, capture }) => {
  await openAppAs('jonas', '/submit');
  await fillForm(page);
  api.failRoute('POST /media', 'timeout', { skipCount: 1, count: 1 });
  await getButton(page, SUBMIT_LABEL).click();
  await page.getByText('Uploading photo 2 of 2').waitFor();
  await capture('submit-uploading');
  await getButton(page, 'Cancel').click();
  api.faults.serverError = true;
  await getButton(page, SUBMIT_LABEL).click();
  await capture('submit-upload-failed');
  api.faults.offline = true;
  await getButton(page, 'Retry').click();
  await capture('submit-offline');
});

test('submit: closed and new week', async ({ page, api, openAppAs, capture }) => {
  await openAppAs('jonas', '/submit');
  await fillForm(page);
  api.state.currentChallenge = buildChallenge({
    weekNumber: 33,
    status: 'open',
    title: 'Green and proud',
  });
  await getButton(page, SUBMIT_LABEL).click();
  await getButton(page, 'Use it for week 33').waitFor();
  await capture('submit-new-week');
  await getButton(page, 'Use it for week 33').click();
  api.state.currentChallenge = null;
  await getButton(page, SUBMIT_LABEL).click();
  await capture('submit-closed');
});

test('submit: already entered', async ({ page, openAppAs, capture }) => {
  await openAppAs('dough_ray', '/submit');
  await page.getByText('You already entered this week.').waitFor();
  await capture('submit-already-entered');
});

test('submit: camera', async ({ page, openAppAs, capture }) => {
  await openAppAs('jonas', '/submit');
  await getButton(page, 'Camera').click();
  await expect(getButton(page, 'Take photo')).toBeEnabled();
  await capture('camera-viewfinder');
  await getButton(page, 'Take photo').click();
  await capture('camera-review');
});

test('submit: permissions denied', async ({ page, openAppAs, capture }) => {
  await seedLocalStorage(page, {
    'dev.cameraPermission': 'denied',
    'dev.libraryPermission': 'denied',
  });
  await openAppAs('jonas', '/submit');
  await getButton(page, 'Camera').click();
  await capture('submit-camera-denied');
  await getButton(page, 'Choose from library').click();
  await capture('submit-library-denied');
});

test('edit entry', async ({ page, api, openAppAs, capture }) => {
  await openAppAs('dough_ray', `/submissions/${api.getSubmission('dough_ray').id}/edit`);
  await page.getByRole('radio', { name: 'Grill' }).click();
  await capture('edit-entry-loaded');
  await getButton(page, 'Close').click();
  await capture('edit-entry-discard');
  await getButton(page, 'Keep editing').click();
  api.state.currentChallenge = null;
  await getButton(page, 'Save changes').click();
  await capture('edit-entry-closed');
});

test('edit entry: unavailable', async ({ page, api, openAppAs, capture }) => {
  await openAppAs('jonas', `/submissions/${api.getSubmission('dough_ray').id}/edit`);
  await page.getByText('You can’t edit this entry').waitFor();
  await capture('edit-entry-unavailable');
});
