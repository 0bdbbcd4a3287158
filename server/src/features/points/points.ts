import type { Transaction } from '../../infrastructure/database/database.js';
import type { PointReason } from '../../infrastructure/database/tables/contest.js';

export const POINTS: Record<PointReason, number> = {
  submission: 10,
  place1: 100,
  place2: 60,
  place3: 30,
};

/** The reasons for ranks 1 to 3. */
export const PODIUM_REASONS = ['place1', 'place2', 'place3'] as const;

type PointEventKey = { userId: string; challengeId: string; reason: PointReason };

export function getPointsForRank(rank: number | null) {
  const reason = rank === null ? undefined : PODIUM_REASONS[rank - 1];
  return reason ? POINTS[reason] : 0;
}

function findPointEvent(transaction: Transaction, key: PointEventKey) {
  return transaction
    .selectFrom('point_events')
    .select('points')
    .where((eb) => eb.and(key))
    .executeTakeFirst();
}

async function addToTotalPoints(transaction: Transaction, userId: string, points: number) {
  await transaction
    .updateTable('users')
    .set((eb) => ({ totalPoints: eb('totalPoints', '+', points) }))
    .where('id', '=', userId)
    .execute();
}

/** Idempotent. The caller holds the challenge's exclusive lock. */
export async function grantPoints(transaction: Transaction, key: PointEventKey, now: Date) {
  if (await findPointEvent(transaction, key)) return;

  const points = POINTS[key.reason];
  await addToTotalPoints(transaction, key.userId, points);
  await transaction
    .insertInto('point_events')
    .values({ ...key, points, createdAt: now })
    .execute();
}

/** Idempotent. The caller holds the challenge's exclusive lock. */
export async function withdrawPoints(transaction: Transaction, key: PointEventKey) {
  const event = await findPointEvent(transaction, key);
  if (!event) return;

  await addToTotalPoints(transaction, key.userId, -event.points);
  await transaction
    .deleteFrom('point_events')
    .where((eb) => eb.and(key))
    .execute();
}
