import type { Page } from '@playwright/test';
import { getButton, openAppWithSession } from '../support/preview';
import { test } from '../support/screenshots';

const getField = (page: Page, name: string) => page.getByLabel(name, { exact: true });

test('welcome', async ({ page, api, capture }) => {
  await page.goto('/');
  await getButton(page, 'Continue with email').waitFor();
  await capture('welcome-loaded');
  api.failRouteOnce('POST /auth/google', 'account_suspended');
  await getButton(page, 'Continue with Google').click();
  await capture('welcome-suspended');
  await page.context().setOffline(true);
  await capture('welcome-offline');
});

test('email', async ({ page, capture }) => {
  await page.goto('/email');
  await getField(page, 'Email').fill('ana_bakes@example.com');
  await getField(page, 'Password').fill('Margher');
  await capture('email-sign-up');
  await getField(page, 'Password').fill('Margherita1');
  await getButton(page, 'Show password').click();
  await getButton(page, 'Create account').click();
  await capture('email-taken');
  await page.getByRole('tab', { name: 'Sign in' }).click();
  await capture('email-sign-in');
  await page.context().setOffline(true);
  await capture('email-offline');
});

test('password reset', async ({ page, capture }) => {
  await page.goto('/password-reset?email=ana_bakes@example');
  await getButton(page, 'Send code').click();
  await capture('password-reset-request');
  await getField(page, 'Email').fill('ana_bakes@example.com');
  await getButton(page, 'Send code').click();
  await getField(page, '6-digit code').fill('204 817');
  await getField(page, 'New password').fill('Margherita1');
  await getButton(page, 'Save and sign in').click();
  await capture('password-reset-wrong-code');
});

test('profile setup', async ({ page, api, capture }) => {
  const session = api.createSession('jonas');
  api.getUserByHandle('jonas').handle = null;
  await openAppWithSession(page, { ...session, user: { ...session.user, handle: null } });
  await getField(page, 'Handle').waitFor();
  await capture('profile-setup-empty');
  await getField(page, 'Handle').fill('Dough_Ray');
  await capture('profile-setup-taken');
  await getField(page, 'Handle').fill('sourdough_sam');
  await getButton(page, 'Add a photo (optional)').click();
  await capture('profile-setup-photo-menu');
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose from library').click();
  await (await fileChooser).setFiles('assets/welcome/margherita.webp');
  await capture('profile-setup-available');
});

test('verification sheet', async ({ page, api, openAppAs, capture }) => {
  api.getUserByHandle('jonas').isEmailVerified = false;
  await openAppAs('jonas', `/submissions/${api.getSubmission('dough_ray').id}`);
  await getButton(page, 'Vote').click();
  await getButton(page, 'Vote for @dough_ray').click();
  await getField(page, '6-digit code').waitFor();
  await capture('verification-empty');
  await getField(page, '6-digit code').fill('204817');
  await capture('verification-wrong-code');
});

test('settings', async ({ page, api, openAppAs, capture }) => {
  const resumeAccount = api.failRoute('GET /me', 'paused');
  const resumeProfile = api.failRoute('GET /users/:id', 'paused');
  await openAppAs('ana_bakes', '/settings');
  await getButton(page, 'Sign out').waitFor();
  await capture('settings-loading');
  resumeAccount();
  resumeProfile();
  await capture('settings-loaded');
  await page.context().setOffline(true);
  await capture('settings-offline');
  await getButton(page, 'Sign out').click();
  await capture('settings-sign-out');
});

test('edit profile', async ({ page, api, openAppAs, capture }) => {
  const resume = api.failRoute('GET /me', 'paused');
  await openAppAs('ana_bakes', '/settings/profile');
  await capture('edit-profile-loading');
  resume();
  await capture('edit-profile-loaded');
  await getField(page, 'Handle').fill('ana bakes');
  await capture('edit-profile-invalid');
  await getButton(page, 'Back').click();
  await capture('edit-profile-discard');
});

test('language', async ({ page, openAppAs, capture }) => {
  await openAppAs('ana_bakes', '/settings/language');
  await page.getByRole('radio', { name: 'English', exact: true }).click();
  await capture('language-loaded');
});

test('delete account', async ({ page, openAppAs, capture }) => {
  await openAppAs('ana_bakes', '/settings/delete-account');
  await getField(page, 'Type ana_bakes to confirm').fill('ana_bakes');
  await capture('delete-account-confirmed');
});

test('legal', async ({ page, api, capture }) => {
  api.failRouteOnce('GET /legal', 'serverError');
  await page.goto('/legal');
  await getButton(page, 'Try again').waitFor();
  await capture('legal-error');
  const resume = api.failRoute('GET /legal', 'paused');
  await getButton(page, 'Try again').click();
  await capture('legal-loading');
  resume();
  await capture('legal-loaded');
  await getButton(page, 'Contest rules').click();
  await capture('legal-rules');
});
