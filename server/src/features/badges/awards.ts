import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import type { Database, Transaction } from '../../infrastructure/database/database.js';
import { prepareQuery, type Bind } from '../../infrastructure/database/prepared-query.js';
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

/** The vote that reaches the threshold, unless the user holds the badge. */
const selectTasteTesterVote = prepareQuery((database, bind: Bind<{ userId: string }>) => {
  const heldBadge = database
    .selectFrom('user_badges')
    .select('id')
    .where('userId', '=', bind('userId'))
    .where('badgeCode', '=', 'tasteTester');
  return database
    .selectFrom('votes')
    .select('voterId')
    .where('voterId', '=', bind('userId'))
    .where((eb) => eb.not(eb.exists(heldBadge)))
    .limit(sql.lit(1))
    .offset(sql.lit(BADGE_THRESHOLDS.tasteTester - 1));
});

/** Runs after every vote, so it writes only when the badge is due. */
export async function awardTasteTester(database: Database, award: Award) {
  const { rows } = await selectTasteTesterVote(database, { userId: award.userId });
  if (rows.length > 0) await awardBadge(database, 'tasteTester', award);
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
