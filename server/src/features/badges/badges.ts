import { sql } from 'kysely';
import type { Database } from '../../infrastructure/database/database.js';
import { BADGE_CODES, type BadgeCode } from '../../infrastructure/database/tables/contest.js';
import { prepareQuery, type Bind } from '../../infrastructure/database/prepared-query.js';
import type { Services } from '../../services.js';
import { getPointsForRank, POINTS } from '../points/points.js';
import {
  BADGE_THRESHOLDS,
  isMilestoneBadge,
  measureProgress,
  type UserActivity,
} from './criteria.js';
import { MAX_NEW_BADGE_COUNT, type BadgeProgress, type NewBadge } from './schemas.js';

const BADGES_WITHOUT_SUBMISSION = new Set<BadgeCode>(['commentCrust', 'tasteTester']);

export async function listBadgeProgress(
  database: Database,
  userId: string,
  activity: UserActivity,
): Promise<BadgeProgress[]> {
  const awards = await database
    .selectFrom('user_badges')
    .innerJoin('challenges', 'challenges.id', 'user_badges.challengeId')
    .select((eb) => [
      'badgeCode',
      eb.fn.countAll<number>().as('awardCount'),
      eb.fn.max('weekNumber').as('weekNumber'),
    ])
    .where('userId', '=', userId)
    .groupBy('badgeCode')
    .execute();
  const progressByCode = measureProgress(activity);

  return BADGE_CODES.map((code) => {
    const { awardCount = 0, weekNumber = null } =
      awards.find((row) => row.badgeCode === code) ?? {};
    if (!isMilestoneBadge(code)) {
      return { code, awardCount, weekNumber, progress: awardCount, threshold: null };
    }
    const threshold = BADGE_THRESHOLDS[code];
    const progress = awardCount > 0 ? threshold : Math.min(progressByCode[code], threshold);
    return { code, awardCount, weekNumber, progress, threshold };
  });
}

function getBadgePoints(code: BadgeCode, finalRank: number | null) {
  if (code === 'firstSlice') return POINTS.submission;
  return isMilestoneBadge(code) ? 0 : getPointsForRank(finalRank);
}

const selectNewBadges = prepareQuery((database, bind: Bind<{ userId: string }>) =>
  database
    .selectFrom('user_badges')
    .leftJoin('submissions', (join) =>
      join
        .onRef('submissions.userId', '=', 'user_badges.userId')
        .onRef('submissions.challengeId', '=', 'user_badges.challengeId')
        .on('submissions.hidden', '=', false),
    )
    .select(['user_badges.id', 'badgeCode', 'submissions.id as submissionId', 'finalRank'])
    .where('user_badges.userId', '=', bind('userId'))
    .where('acknowledgedAt', 'is', null)
    .orderBy('awardedAt')
    // Of two badges from one close, weeklyWinner precedes podium.
    .orderBy('badgeCode', 'desc')
    .limit(sql.lit(MAX_NEW_BADGE_COUNT)),
);

/** The badges that the app has yet to show, oldest first. */
export async function listNewBadges(database: Database, userId: string): Promise<NewBadge[]> {
  const { rows } = await selectNewBadges(database, { userId });
  return rows.map(({ id, badgeCode, submissionId, finalRank }) => ({
    id,
    code: badgeCode,
    points: getBadgePoints(badgeCode, finalRank),
    submissionId: BADGES_WITHOUT_SUBMISSION.has(badgeCode) ? null : submissionId,
  }));
}

export async function acknowledgeBadges(
  { database, clock }: Services,
  userId: string,
  ids: string[],
) {
  if (ids.length === 0) return;
  await database
    .updateTable('user_badges')
    .set({ acknowledgedAt: clock.now() })
    .where('userId', '=', userId)
    .where('id', 'in', ids)
    .where('acknowledgedAt', 'is', null)
    .execute();
}
