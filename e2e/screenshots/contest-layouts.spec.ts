import { buildChallenge, buildNewBadge } from '../../dev/fake-api/fixtures/builders';
import { getSubmissionId } from '../../dev/fake-api/fixtures/submissions';
import { emulateLargeText } from '../support/large-text';
import { test } from '../support/screenshots';

const LONG_HANDLE = 'sauerteig_weltmeiste';
const IPHONE_SE_INSETS = { top: 20, bottom: 0 };
const SCROLL_DISTANCE = 420;

function addAdjacentWeeks({ state }) {
  const [challenge] = state.finishedChallenges;
  state.lastResults = { challenge, podium: state.leaderboards[challenge.id].slice(0, 3) };
  state.nextChallenge = buildChallenge({
    weekNumber: 33,
    title: 'White pies',
    theme: 'No tomato. Let the cheese lead.',
  });
}

function awardBadge(api) {
  api.getUserByHandle('ana_bakes').newBadges = [buildNewBadge({ code: 'pizzaEnthusiast' })];
}

const screens = [
  { name: 'home', url: '/', isLong: true },
  { name: 'home-adjacent-weeks', url: '/', setUpState: addAdjacentWeeks, isLong: true },
  { name: 'entry', url: `/submissions/${getSubmissionId(32, 1)}`, isLong: true },
  { name: 'leaderboard', url: '/leaderboard' },
  {
    name: 'leaderboard-past',
    url: `/leaderboard?challengeId=${buildChallenge({ weekNumber: 30 }).id}`,
  },
  { name: 'profile', url: '/profile', isLong: true },
  { name: 'badge', url: '/', setUpState: awardBadge },
];

async function openScreen({ api, page, openAppAs }, { url, setUpState }) {
  setUpState?.(api);
  api.getUserByHandle('dough_ray').handle = LONG_HANDLE;
  await openAppAs('ana_bakes', url);
  await page.getByText(/^@/).filter({ visible: true }).first().waitFor();
  await page.waitForLoadState('networkidle');
}

async function scrollDown(page) {
  await page.mouse.move(160, 300);
  await page.mouse.wheel(0, SCROLL_DISTANCE);
}

test.describe('in German at 320 × 568', () => {
  test.use({ locale: 'de-DE', viewport: { width: 320, height: 568 } });

  for (const screen of screens) {
    test(screen.name, async ({ api, page, openAppAs, capture }) => {
      const devtools = await page.context().newCDPSession(page);
      await devtools.send('Emulation.setSafeAreaInsetsOverride', { insets: IPHONE_SE_INSETS });
      await openScreen({ api, page, openAppAs }, screen);
      await capture(`${screen.name}-german`);
      if (!screen.isLong) return;
      await scrollDown(page);
      await capture(`${screen.name}-german-scrolled`);
    });
  }
});

test.describe('at 200% text size', () => {
  for (const screen of screens) {
    test(screen.name, async ({ api, page, openAppAs, capture }) => {
      await openScreen({ api, page, openAppAs }, screen);
      await emulateLargeText(page);
      await capture(`${screen.name}-large-text`);
      if (!screen.isLong) return;
      await scrollDown(page);
      await emulateLargeText(page);
      await capture(`${screen.name}-large-text-scrolled`);
    });
  }
});
