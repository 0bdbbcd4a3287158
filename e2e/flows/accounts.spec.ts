import { expect, type Page } from '@playwright/test';
import {
  completeProfileSetup,
  getField,
  getTab,
  getText,
  signUpWithEmail,
} from '../support/app-steps';
import { test } from '../support/flows';
import { getButton, openAppWithSession, seedLocalStorage } from '../support/preview';
import { createHandle } from '../support/server-api';

async function deleteAccount(page: Page, handle: string) {
  await getButton(page, 'Settings').click();
  await getButton(page, 'Delete account').click();
  await expect(getButton(page, 'Delete my account')).toBeDisabled();
  await getField(page, `Type ${handle} to confirm`).fill(handle);
  await getButton(page, 'Delete my account').click();
}

async function expectEmptyProfile(page: Page) {
  await getTab(page, 'Profile').click();
  await expect(page.getByRole('group', { name: '0 points', exact: true })).toBeVisible();
  await expect(getText(page, 'No pizzas yet')).toBeVisible();
}

test('acceptance check 1: the password checklist follows the typing', async ({ page }) => {
  const metRules = page.getByRole('listitem', { name: /: done$/ });
  await page.goto('/');
  await getButton(page, 'Continue with email').click();
  await getField(page, 'Email').fill('new_baker@example.com');

  await getField(page, 'Password').fill('abc');
  await expect(metRules).toHaveText([/A lowercase letter/]);
  await expect(getButton(page, 'Create account')).toBeDisabled();

  await getField(page, 'Password').fill('Abcdefg1');
  await expect(metRules).toHaveCount(5);
  await expect(getButton(page, 'Create account')).toBeEnabled();
});

test('acceptance check 2: a taken handle blocks Continue', async ({ page }) => {
  await page.goto('/');
  await signUpWithEmail(page, `${createHandle()}@example.com`);

  await getField(page, 'Handle').fill('Dough_Ray');

  await expect(getText(page, '@dough_ray is taken. Try another.')).toBeVisible();
  await expect(getButton(page, 'Continue')).toBeDisabled();
});

test('acceptance check 12: a deleted email account starts again empty', async ({ page, api }) => {
  const session = await api.createEmailUser();
  const { handle, email } = session.user;
  await api.createSubmission(session);
  await openAppWithSession(page, session, '/profile');

  await deleteAccount(page, handle);
  await signUpWithEmail(page, email);
  await completeProfileSetup(page, handle);

  await expectEmptyProfile(page);
});

test('acceptance check 12: a deleted Google account starts again empty', async ({ page, api }) => {
  const session = await api.createUser();
  const { handle } = session.user;
  await api.createSubmission(session);
  await seedLocalStorage(page, { 'dev.identitySubject': handle });
  await openAppWithSession(page, session, '/profile');

  await deleteAccount(page, handle);
  await getButton(page, 'Continue with Google').click();
  await completeProfileSetup(page, handle);

  await expectEmptyProfile(page);
});

test('signing in with Apple again returns to the same account', async ({ page }) => {
  const handle = createHandle();
  await seedLocalStorage(page, { 'dev.identitySubject': handle });
  await page.goto('/');
  await getButton(page, 'Continue with Apple').click();
  await completeProfileSetup(page, handle);
  await getTab(page, 'Profile').click();
  await getButton(page, 'Settings').click();
  await getButton(page, 'Sign out').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await getButton(page, 'Continue with Apple').click();

  await getTab(page, 'Profile').click();
  await expect(page.getByRole('heading', { name: `@${handle}` })).toBeVisible();
});

test('a mailed code replaces a forgotten password', async ({ page, api }) => {
  const { email, id } = (await api.createEmailUser()).user;
  const password = 'Marinara22';
  await page.goto('/');
  await getButton(page, 'Continue with email').click();
  await getTab(page, 'Sign in').click();
  await getField(page, 'Email').fill(email);

  await getButton(page, 'Forgot your password?').click();
  await getButton(page, 'Send code').click();
  await getField(page, '6-digit code').fill(await api.waitForMailedCode(email, /password reset/));
  await getField(page, 'New password').fill(password);
  await getButton(page, 'Save and sign in').click();

  await expect(getButton(page, 'Submit your pizza')).toBeVisible();
  const signIn = { authMode: 'signIn', email, password };
  expect((await api.callRoute(null, 'POST /auth/email', signIn)).user.id).toBe(id);
});
