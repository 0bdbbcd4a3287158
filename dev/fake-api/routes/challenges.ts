import { requireFound } from '../problem';
import {
  countUnreadNotifications,
  findOpenSubmission,
  getOpenChallenge,
  getPage,
  getServerTime,
  isBlocked,
} from '../queries';
import type { Router } from '../router';
import { refreshAuthor } from '../serializers';
import type { FakeState, FakeUser, Schemas } from '../state';

function listVisibleRows(
  state: FakeState,
  viewer: FakeUser,
  rows: Schemas['LeaderboardRow'][] = [],
) {
  return rows
    .filter(({ author }) => !isBlocked(state, viewer, author.id))
    .map((row) => refreshAuthor(state, row));
}

function requireChallenge(state: FakeState, id: string): Schemas['Challenge'] | null {
  const challenges = [
    getOpenChallenge(state) ?? state.currentChallenge,
    ...state.finishedChallenges,
  ];
  return requireFound(challenges.find((challenge) => challenge?.id === id));
}

export function addChallengeRoutes(router: Router, state: FakeState) {
  router.addRoute('get', '/challenges/current', ({ viewer }) => {
    const { nextChallenge, lastResults } = state;
    const challenge = getOpenChallenge(state);
    const submission = challenge && findOpenSubmission(state, viewer.id);
    return {
      challenge,
      serverTime: getServerTime(state),
      nextChallenge,
      lastResults: lastResults && {
        ...lastResults,
        podium: listVisibleRows(state, viewer, lastResults.podium),
      },
      viewer: {
        submission: submission ? { id: submission.id, isHidden: submission.isHidden } : null,
        totalPoints: viewer.totalPoints,
        unreadNotificationCount: countUnreadNotifications(state, viewer),
        newBadges: viewer.newBadges,
      },
    };
  });

  router.addRoute('get', '/challenges', ({ query }) =>
    getPage(state, state.finishedChallenges, query.cursor),
  );

  router.addRoute('get', '/leaderboard', ({ viewer, query: { challengeId, cursor } }) => {
    const challenge = challengeId ? requireChallenge(state, challengeId) : getOpenChallenge(state);
    const rows = challenge ? listVisibleRows(state, viewer, state.leaderboards[challenge.id]) : [];
    const viewerRow = rows.find(({ author }) => author.id === viewer.id) ?? null;
    return { ...getPage(state, rows, cursor), challenge, viewerRow };
  });
}
