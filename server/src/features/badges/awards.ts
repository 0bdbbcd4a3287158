import { randomUUID } from 'node:crypto';
import type { Database, Transaction } from '../../infrastructure/database/database.js';
import type { BadgeCode } from '../../infrastructure/database/tables/contest.js';
import { getUserActivity } from './activity.js';
import {
  BADGE_THRESHOLDS,
  isMilestoneBadge,
  measureProgress,
  type MilestoneBadgeCode,
} from './criteria.js';

/** Who earns a badge, in which challenge and when. */
type Award = { userId: string; challengeId: string; awardedAt: Date };

const SUBMISSION_BADGES = ['firstSlice', 'pizzaEnthusiast', 'streak4', 'ovenExplorer'] as const;

/** Does nothing if the user already holds the badge, or holds a weekly badge for this challenge. */
export async function awardBadge(database: Database, badgeCode: BadgeCode, award: Award) {
  const scope = isMilestoneBadge(badgeCode) ? '' : award.challengeId;
  await database
    .insertInto('user_badges')
    .values({ ...award, id: randomUUID(), badgeCode, scope })
    .onDuplicateKeyUpdate({ scope })
    .execute();
}

export async function awardBadgeAtThreshold(
  database: Database,
  badgeCode: MilestoneBadgeCode,
  progress: number,
  award: Award,
) {
  if (progress >= BADGE_THRESHOLDS[badgeCode]) await awardBadge(database, badgeCode, award);
}

export async function awardSubmissionBadges(transaction: Transaction, award: Award) {
  const progress = measureProgress(await getUserActivity(transaction, award.userId));
  for (const badgeCode of SUBMISSION_BADGES) {
    await awardBadgeAtThreshold(transaction, badgeCode, progress[badgeCode], award);
  }
}

/** Makes `userIds` the only holders. A holder who stays keeps the row and its acknowledgement. */
export async function setWeeklyBadgeHolders(
  transaction: Transaction,
  badgeCode: Exclude<BadgeCode, MilestoneBadgeCode>,
  userIds: string[],
  { challengeId, awardedAt }: Omit<Award, 'userId'>,
) {
  await transaction
    .deleteFrom('user_badges')
    .where('challengeId', '=', challengeId)
    .where('badgeCode', '=', badgeCode)
    .$if(userIds.length > 0, (query) => query.where('userId', 'not in', userIds))
    .execute();
  for (const userId of userIds) {
    await awardBadge(transaction, badgeCode, { userId, challengeId, awardedAt });
  }
}
