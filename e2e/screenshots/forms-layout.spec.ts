import { de } from '../../src/locales/de';
import { en } from '../../src/locales/en';
import { emulateLargeText } from '../support/large-text';
import { getButton, openAppWithSession } from '../support/preview';
import { test } from '../support/screenshots';

const HANDLE = 'margherita_massima20';
const PHOTO_PATHS = ['margherita-1', 'margherita-2', 'diavola-1'].map(
  (name) => `server/dev/seed/photos/${name}.jpg`,
);

const VARIANTS = [
  {
    suffix: 'german-narrow',
    texts: de,
    options: { locale: 'de-DE', viewport: { width: 320, height: 568 } },
    insets: { top: 20, bottom: 0 },
  },
  { suffix: 'large-text', texts: en, options: {}, insets: { top: 47, bottom: 34 } },
];

for (const { suffix, texts, options, insets } of VARIANTS) {
  const { auth, common, notifications, safety, settings, submit } = texts;

  const variantTest = test.extend<{ captureVariant: (name: string) => Promise<void> }>({
    captureVariant: ({ page, capture }, provide) =>
      provide(async (name) => {
        if (suffix === 'large-text') await emulateLargeText(page);
        await capture(`${name}-${suffix}`);
      }),
  });

  variantTest.describe(suffix, () => {
    variantTest.use(options);
    variantTest.beforeEach(async ({ page, api }) => {
      const devtools = await page.context().newCDPSession(page);
      await devtools.send('Emulation.setSafeAreaInsetsOverride', { insets });
      api.getUserByHandle('ana_bakes').handle = HANDLE;
    });

    variantTest('sign-up', async ({ page, captureVariant }) => {
      await page.goto('/');
      await getButton(page, auth.welcome.email).waitFor();
      await captureVariant('welcome');
      await getButton(page, auth.welcome.email).click();
      await page.getByLabel(auth.email.label, { exact: true }).fill('jonas@example.com');
      await page.getByLabel(auth.password.label, { exact: true }).fill('Margherita1');
      await getButton(page, auth.signUp.action).click();
      await page.getByRole('alert').waitFor();
      await captureVariant('email');
    });

    variantTest('new password', async ({ page, captureVariant }) => {
      await page.goto('/password-reset?email=jonas@example.com');
      await getButton(page, auth.passwordReset.sendCode).click();
      await page.getByText(auth.passwordReset.title).waitFor();
      await captureVariant('new-password');
    });

    variantTest('profile setup', async ({ page, api, captureVariant }) => {
      const session = api.createSession('jonas');
      await openAppWithSession(page, { ...session, user: { ...session.user, handle: null } });
      await page.getByLabel(auth.handle.label, { exact: true }).fill(HANDLE);
      await page.getByRole('alert').waitFor();
      await captureVariant('profile-setup');
    });

    variantTest('submit', async ({ page, api, openAppAs, captureVariant }) => {
      await openAppAs(HANDLE, '/submit');
      const chooser = page.waitForEvent('filechooser');
      await getButton(page, submit.photos.library).click();
      await (await chooser).setFiles(PHOTO_PATHS);
      await page
        .getByLabel(texts.submission.details.ingredients)
        .fill('Tipo 00, San Marzano, basil');
      await page.getByRole('radio').first().click();
      api.failRoute('POST /media', 'serverError');
      await getButton(page, texts.home.submit).click();
      await page.getByRole('alert').waitFor();
      await captureVariant('submit');
      await getButton(page, submit.photos.camera).click();
      await getButton(page, submit.camera.shutter).waitFor();
      await captureVariant('camera');
    });

    variantTest('settings', async ({ page, openAppAs, captureVariant }) => {
      await openAppAs(HANDLE, '/settings');
      await page.getByRole('switch').first().waitFor();
      await captureVariant('settings');
      await getButton(page, settings.deleteAccount.action).click();
      await page.getByText(settings.deleteAccount.title).waitFor();
      await captureVariant('delete-account');
    });

    variantTest('notifications', async ({ page, openAppAs, captureVariant }) => {
      await openAppAs(HANDLE, '/notifications');
      await getButton(page, notifications.markAllRead).waitFor();
      await captureVariant('notifications');
    });

    variantTest('safety', async ({ page, api, openAppAs, captureVariant }) => {
      await openAppAs('jonas', `/users/${api.getUserByHandle(HANDLE).id}`);
      await getButton(page, common.moreOptions).click();
      await getButton(page, safety.report.title.user).click();
      await page.getByRole('radio', { name: safety.report.reasons.other }).click();
      await captureVariant('report');
      await getButton(page, safety.report.send).click();
      await getButton(page, safety.block.action.replace('{{handle}}', `@${HANDLE}`)).click();
      await page.getByText(safety.block.title).waitFor();
      await captureVariant('block');
      await getButton(page, safety.block.confirm).click();
      await getButton(page, common.cancel).waitFor({ state: 'hidden' });
      await page.goto('/settings/blocked');
      await page.getByText(`@${HANDLE}`).waitFor();
      await captureVariant('blocked-users');
    });
  });
}
