import { expect, type Page } from '@playwright/test';
import { getButton } from './preview';
import { PASSWORD } from './server-api';

export async function signInToConsole(page: Page, serverUrl: string) {
  await page.goto(`${serverUrl}/console`);
  await page.getByLabel('Email').fill('moderator@example.com');
  await page.getByLabel('Password').fill(PASSWORD);
  await getButton(page, 'Sign in').click();
  await expect(page.getByRole('heading', { name: 'Reports', level: 1 })).toBeVisible();
}
