import { buildChallenge } from '../../dev/fake-api/fixtures/builders';
import { getSubmissionId } from '../../dev/fake-api/fixtures/submissions';
import { catalogues } from '../../src/locales';
import { de } from '../../src/locales/de';
import { getButton } from '../support/preview';
import { test } from '../support/screenshots';

const ENTRY_URL = `/submissions/${getSubmissionId(32, 1)}`;
const VIEWER_HANDLE = 'mozzarella_marathons';
const AUTHOR_HANDLE = 'margherita_massima20';

// The main screens at this size are in contest-layouts.spec.ts and forms-layout.spec.ts.
test.describe('German on a small phone', () => {
  test.use({ locale: 'de-DE', viewport: { width: 320, height: 568 } });

  test.beforeEach(async ({ page, api }) => {
    api.getUserByHandle('ana_bakes').handle = VIEWER_HANDLE;
    api.getUserByHandle('dough_ray').handle = AUTHOR_HANDLE;
    const devtools = await page.context().newCDPSession(page);
    await devtools.send('Emulation.setSafeAreaInsetsOverride', { insets: { top: 20, bottom: 0 } });
  });

  test('home offline', async ({ page, openAppAs, capture }) => {
    await openAppAs(VIEWER_HANDLE);
    await getButton(page, de.home.submit).waitFor();
    await page.context().setOffline(true);
    await capture('de-home-offline');
  });

  test('home between weeks', async ({ page, api, openAppAs, capture }) => {
    const [challenge] = api.state.finishedChallenges;
    api.state.currentChallenge = null;
    api.state.nextChallenge = buildChallenge({ weekNumber: 33 });
    api.state.lastResults = { challenge, podium: api.state.leaderboards[challenge.id].slice(0, 3) };
    await openAppAs(VIEWER_HANDLE);
    await page.getByText(challenge.title).waitFor();
    await capture('de-home-between-weeks');
  });

  test('entry sheets', async ({ page, openAppAs, capture }) => {
    await openAppAs(VIEWER_HANDLE, ENTRY_URL);
    await getButton(page, de.submission.details.show).click();
    await capture('de-entry-details');
    await getButton(page, de.submission.vote.status.available).click();
    await capture('de-entry-vote');
  });

  test('safety menu', async ({ page, openAppAs, capture }) => {
    await openAppAs(VIEWER_HANDLE, ENTRY_URL);
    await getButton(page, de.common.moreOptions).click();
    await capture('de-safety-menu');
  });

  test('badge sheet', async ({ page, openAppAs, capture }) => {
    await openAppAs(VIEWER_HANDLE, '/profile');
    await getButton(page, new RegExp(`^${de.badges.podium.name}`)).click();
    await capture('de-profile-badge-sheet');
  });

  test('language', async ({ page, openAppAs, capture }) => {
    await openAppAs(VIEWER_HANDLE, '/settings/language');
    await page.getByText(de.settings.language.device).waitFor();
    await capture('de-language');
  });
});

for (const locale of ['pt-PT', 'pt-BR', 'it', 'es', 'fr'] as const) {
  const texts = catalogues[locale].translation;

  test.describe(locale, () => {
    test.use({ locale });

    for (const [name, url, readyText] of [
      ['home', '/', texts.home.submit],
      ['entry', ENTRY_URL, texts.submission.vote.status.available],
      ['submit', '/submit', texts.submit.photos.library],
      ['leaderboard', '/leaderboard', texts.leaderboard.live],
      ['profile', '/profile', texts.badges.title],
    ]) {
      test(name, async ({ page, openAppAs, capture }) => {
        await openAppAs('ana_bakes', url);
        await page.getByText(readyText, { exact: true }).waitFor();
        await capture(`${locale}-${name}`);
      });
    }
  });
}

test.describe('the longest tab labels on a small phone', () => {
  test.use({ locale: 'pt-PT', viewport: { width: 320, height: 568 } });

  for (const name of ['leaderboard', 'notifications', 'profile']) {
    test(name, async ({ page, openAppAs, capture }) => {
      await openAppAs('ana_bakes', `/${name}`);
      await page.getByRole('tab', { name: 'Perfil' }).waitFor();
      await capture(`pt-PT-${name}-small`);
    });
  }
});
