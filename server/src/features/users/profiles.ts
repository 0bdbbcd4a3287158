import type { Database } from '../../infrastructure/database/database.js';
import { createNotFoundError } from '../../infrastructure/http/api-error.js';
import { toPage } from '../../infrastructure/http/pagination.js';
import { getUserActivity } from '../badges/activity.js';
import { listBadgeProgress } from '../badges/badges.js';
import { parseCoverPhoto } from '../media/schemas.js';
import { isContentVisible, isUserVisible } from '../safety/visibility.js';
import type { Profile } from './schemas.js';

const HISTORY_PAGE_SIZE = 20;

async function getVisibleUser(database: Database, viewerId: string, userId: string) {
  const user = await database
    .selectFrom('users')
    .select(['id', 'handle', 'avatarKey', 'totalPoints', 'createdAt'])
    .where('id', '=', userId)
    .where('deletedAt', 'is', null)
    .where(isUserVisible(viewerId, userId))
    .executeTakeFirst();
  if (!user?.handle) throw createNotFoundError('User', userId);
  return { ...user, handle: user.handle, createdAt: user.createdAt.toISOString() };
}

export async function getProfile(
  database: Database,
  viewerId: string,
  userId: string,
): Promise<Profile> {
  const user = await getVisibleUser(database, viewerId, userId);
  const activity = await getUserActivity(database, userId);
  // A live count of another user's votes would identify them as the voter behind a notification.
  const castVoteCount = viewerId === userId ? activity.castVoteCount : 0;
  const ranks = activity.submissions.flatMap(({ finalRank }) => finalRank ?? []);
  return {
    ...user,
    submissionCount: activity.submissions.length,
    bestRank: ranks.length > 0 ? Math.min(...ranks) : null,
    badges: await listBadgeProgress(database, userId, { ...activity, castVoteCount }),
  };
}

export async function listHistory(
  database: Database,
  viewerId: string,
  userId: string,
  beforeWeekNumber: number | undefined,
) {
  await getVisibleUser(database, viewerId, userId);

  let query = database
    .selectFrom('submissions')
    .innerJoin('challenges', 'challenges.id', 'submissions.challengeId')
    .select(['submissions.id', 'weekNumber', 'photosJson', 'voteCount', 'finalRank', 'hidden'])
    .where('userId', '=', userId)
    .orderBy('weekNumber', 'desc')
    .limit(HISTORY_PAGE_SIZE + 1);
  if (viewerId !== userId) query = query.where(isContentVisible(viewerId, 'submissions'));
  if (beforeWeekNumber !== undefined) query = query.where('weekNumber', '<', beforeWeekNumber);

  return toPage(
    await query.execute(),
    HISTORY_PAGE_SIZE,
    (row) => row.weekNumber,
    ({ id, weekNumber, photosJson, voteCount, finalRank, hidden }) => ({
      submissionId: id,
      weekNumber,
      photo: hidden ? null : parseCoverPhoto(photosJson),
      voteCount,
      finalRank,
      isHidden: Boolean(hidden),
    }),
  );
}
