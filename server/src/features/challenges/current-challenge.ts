import { sql } from 'kysely';
import { z } from 'zod';
import { HOUR_MS } from '../../infrastructure/clock.js';
import type { Database } from '../../infrastructure/database/database.js';
import { prepareQuery } from '../../infrastructure/database/prepared-query.js';
import { allowNull, idSchema, timeSchema } from '../../infrastructure/http/validation.js';
import type { Services } from '../../services.js';
import type { Viewer } from '../auth/sessions.js';
import { listNewBadges } from '../badges/badges.js';
import { newBadgeSchema } from '../badges/schemas.js';
import { listPodium } from '../leaderboard/leaderboard.js';
import { leaderboardRowSchema } from '../leaderboard/schemas.js';
import { countUnreadNotifications } from '../notifications/notifications.js';
import { findUserSubmission } from '../submissions/submissions.js';
import { isOpenAt, selectChallenges, toChallenge, type ChallengeRow } from './challenges.js';
import { SCHEDULED_CHALLENGE_COUNT } from './schedule.js';
import { challengeSchema } from './schemas.js';

const LAST_RESULTS_WINDOW_MS = 48 * HOUR_MS;
const NEXT_CHALLENGE_WINDOW_MS = 72 * HOUR_MS;

export const currentChallengeSchema = z
  .object({
    challenge: allowNull(challengeSchema).describe('Null between challenges'),
    serverTime: timeSchema,
    nextChallenge: allowNull(challengeSchema).describe(
      'Between challenges and in the last 72 hours',
    ),
    lastResults: allowNull(
      z.object({ challenge: challengeSchema, podium: z.array(leaderboardRowSchema) }),
    ).describe('Between challenges and in the first 48 hours'),
    viewer: z.object({
      submission: allowNull(z.object({ id: idSchema, isHidden: z.boolean() })),
      totalPoints: z.int(),
      unreadNotificationCount: z.int(),
      newBadges: z.array(newBadgeSchema),
    }),
  })
  .meta({ id: 'CurrentChallenge' });

/** Newest first: the scheduled challenges, the latest started one and its predecessor. */
const selectLatestChallenges = prepareQuery((database) =>
  selectChallenges(database)
    .orderBy('weekNumber', 'desc')
    .limit(sql.lit(SCHEDULED_CHALLENGE_COUNT + 2)),
);

/** Returns the open challenge, and its neighbours during the hours in which they are shown. */
async function findChallengesAround(database: Database, now: Date) {
  const { rows } = await selectLatestChallenges(database, {});
  const open = rows.find((row) => isOpenAt(row, now));
  const next = rows.findLast((row) => row.status === 'scheduled');
  const previous = rows.find((row) => row.status !== 'scheduled' && row.closesAt < now);

  const isEarly = !open || now.getTime() - open.opensAt.getTime() < LAST_RESULTS_WINDOW_MS;
  const isLate = !open || open.closesAt.getTime() - now.getTime() < NEXT_CHALLENGE_WINDOW_MS;
  return {
    open,
    next: isLate ? next : undefined,
    previous: isEarly && previous?.status === 'resulted' ? previous : undefined,
  };
}

async function getResults(database: Database, viewer: Viewer, challenge: ChallengeRow) {
  const podium = await listPodium(database, viewer.id, challenge.id);
  return { challenge: toChallenge(challenge, viewer.locale), podium };
}

export async function getCurrentChallenge(
  { database, clock }: Services,
  viewer: Viewer,
): Promise<z.output<typeof currentChallengeSchema>> {
  const now = clock.now();
  const { open, next, previous } = await findChallengesAround(database, now);
  const [lastResults, submission, unreadNotificationCount, newBadges] = await Promise.all([
    previous ? getResults(database, viewer, previous) : null,
    open && findUserSubmission(database, viewer.id, open.id),
    countUnreadNotifications(database, viewer.id),
    listNewBadges(database, viewer.id),
  ]);

  return {
    challenge: open ? toChallenge(open, viewer.locale) : null,
    serverTime: now.toISOString(),
    nextChallenge: next ? toChallenge(next, viewer.locale) : null,
    lastResults,
    viewer: {
      submission: submission ? { id: submission.id, isHidden: Boolean(submission.hidden) } : null,
      totalPoints: viewer.totalPoints,
      unreadNotificationCount,
      newBadges,
    },
  };
}
