import { sql } from 'kysely';
import type { Transaction } from '../../infrastructure/database/database.js';
import { setWeeklyBadgeHolders } from '../badges/awards.js';
import { RANKING_ORDER, selectRankedSubmissions } from '../leaderboard/ranking.js';
import { grantPoints, PODIUM_REASONS, withdrawPoints } from '../points/points.js';

/** A hidden submission has no row in `ranking`, which sets its finalRank to NULL. */
async function writeFinalRanks(transaction: Transaction, challengeId: string) {
  await sql`
    UPDATE submissions
    LEFT JOIN (
      SELECT id, ROW_NUMBER() OVER (ORDER BY ${RANKING_ORDER}) AS rowNumber
      FROM submissions
      WHERE challengeId = ${challengeId} AND hidden = FALSE
    ) AS ranking ON ranking.id = submissions.id
    SET submissions.finalRank = ranking.rowNumber
    WHERE submissions.challengeId = ${challengeId}
  `.execute(transaction);
}

/** A deleted user keeps the rank, and its award goes to nobody. */
async function listPodiumAwards(transaction: Transaction, challengeId: string) {
  const podium = await selectRankedSubmissions(transaction, challengeId)
    .innerJoin('users', 'users.id', 'submissions.userId')
    .select(['userId', 'deletedAt'])
    .limit(PODIUM_REASONS.length)
    .execute();
  return PODIUM_REASONS.flatMap((reason, index) => {
    const row = podium[index];
    return row && !row.deletedAt ? [{ userId: row.userId, challengeId, reason }] : [];
  });
}

/**
 * Sets the final ranks, podium points and weekly badges of a finished challenge from its current
 * submissions. Idempotent: call it again after hiding or restoring one of them. The caller holds
 * the challenge's exclusive lock.
 */
export async function awardResults(transaction: Transaction, challengeId: string, now: Date) {
  await writeFinalRanks(transaction, challengeId);
  const awards = await listPodiumAwards(transaction, challengeId);

  const previousAwards = await transaction
    .selectFrom('point_events')
    .select(['userId', 'challengeId', 'reason'])
    .where('challengeId', '=', challengeId)
    .where('reason', 'in', PODIUM_REASONS)
    .execute();
  for (const previous of previousAwards) {
    const isStillHeld = awards.some(
      ({ userId, reason }) => userId === previous.userId && reason === previous.reason,
    );
    if (!isStillHeld) await withdrawPoints(transaction, previous);
  }
  for (const award of awards) await grantPoints(transaction, award, now);

  const podiumIds = awards.map(({ userId }) => userId);
  const winnerIds = awards.filter(({ reason }) => reason === 'place1').map(({ userId }) => userId);
  const occasion = { challengeId, awardedAt: now };
  await setWeeklyBadgeHolders(transaction, 'podium', podiumIds, occasion);
  await setWeeklyBadgeHolders(transaction, 'weeklyWinner', winnerIds, occasion);
}
