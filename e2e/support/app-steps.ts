import { expect, type Page } from '@playwright/test';
import { getButton } from './preview';
import { PASSWORD, PHOTO_PATH, RECIPE } from './server-api';

export function getField(page: Page, name: string) {
  return page.getByRole('textbox', { name, exact: true });
}

/** Ignores the screens that stay mounted below the current one. */
export function getText(page: Page, text: string | RegExp) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export function getTab(page: Page, name: string) {
  return page.getByRole('tab', { name });
}

export function getFeedPhoto(page: Page, handle: string) {
  return getButton(page, new RegExp(`^Pizza by @${handle}\\b`));
}

export function getVoteCount(page: Page, label: string) {
  return page.getByRole('img', { name: label, exact: true });
}

export async function signUpWithEmail(page: Page, email: string) {
  await getButton(page, 'Continue with email').click();
  await getTab(page, 'Create account').click();
  await getField(page, 'Email').fill(email);
  await getField(page, 'Password').fill(PASSWORD);
  await getButton(page, 'Create account').click();
}

export async function completeProfileSetup(page: Page, handle: string) {
  await getField(page, 'Handle').fill(handle);
  await expect(getText(page, `@${handle} is available.`)).toBeVisible();
  await getButton(page, 'Continue').click();
}

export async function pickLibraryPhoto(page: Page, buttonName: string) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, buttonName).click();
  await (await fileChooser).setFiles(PHOTO_PATH);
}

/** Adds one photo from the camera and one from the library, and types `RECIPE`. */
export async function fillSubmissionForm(page: Page) {
  await getButton(page, 'Camera').click();
  await getButton(page, 'Take photo').click();
  await getButton(page, 'Use photo').click();
  await expect(getText(page, '1 of 4')).toBeVisible();
  await pickLibraryPhoto(page, 'Library');
  await expect(getText(page, '2 of 4')).toBeVisible();
  await getField(page, 'Ingredients').fill(RECIPE.ingredients);
  await page.getByRole('radio', { name: 'Wood-fired' }).click();
  await page.getByRole('textbox', { name: 'Description' }).fill(RECIPE.description);
}

/** Goes from Home, through the form and the First Slice celebration, back to Home. */
export async function submitFirstPizza(page: Page) {
  await getButton(page, 'Submit your pizza').click();
  await fillSubmissionForm(page);
  await getButton(page, 'Submit your pizza').click();
  await expect(page.getByRole('dialog', { name: 'New badge: First Slice' })).toBeVisible();
  await getButton(page, 'Continue').click();
  await expect(getButton(page, 'Your pizza')).toBeVisible();
  await getButton(page, 'Back').click();
}

export async function confirmVote(page: Page, handle: string) {
  await getButton(page, 'Vote').click();
  await expect(getText(page, 'Votes are final. Vote for this pizza?')).toBeVisible();
  await getButton(page, `Vote for @${handle}`).click();
}

/** Waits until the app's throttled write to a key that starts with `keyPrefix` contains `text`. */
export async function waitForStoredText(page: Page, keyPrefix: string, text: string) {
  await page.waitForFunction(
    ([prefix, expected]) =>
      Object.entries(localStorage).some(
        ([key, value]) => key.startsWith(prefix) && value.includes(expected),
      ),
    [keyPrefix, text],
  );
}
