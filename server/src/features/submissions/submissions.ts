import type { InferResult } from 'kysely';
import type { Database } from '../../infrastructure/database/database.js';
import { createNotFoundError } from '../../infrastructure/http/api-error.js';
import { parsePhotos } from '../media/schemas.js';
import { isContentVisible } from '../safety/visibility.js';
import type { Submission } from './schemas.js';

/** A deleted user's submission remains only as a leaderboard row. */
function selectVisibleSubmissions(database: Database, viewerId: string) {
  return database
    .selectFrom('submissions')
    .innerJoin('users', 'users.id', 'submissions.userId')
    .where('users.deletedAt', 'is', null)
    .where(isContentVisible(viewerId, 'submissions'));
}

export function selectSubmissionRows(database: Database, viewerId: string) {
  return selectVisibleSubmissions(database, viewerId)
    .innerJoin('challenges', 'challenges.id', 'submissions.challengeId')
    .leftJoin('votes', (join) =>
      join.onRef('votes.submissionId', '=', 'submissions.id').on('votes.voterId', '=', viewerId),
    )
    .selectAll('submissions')
    .select(['handle', 'avatarKey', 'weekNumber', 'closesAt', 'voterId']);
}

export type SubmissionRow = InferResult<ReturnType<typeof selectSubmissionRows>>[number];

export function toSubmission(row: SubmissionRow): Submission {
  return {
    id: row.id,
    challengeId: row.challengeId,
    weekNumber: row.weekNumber,
    closesAt: row.closesAt.toISOString(),
    author: { id: row.userId, handle: row.handle, avatarKey: row.avatarKey },
    photos: parsePhotos(row.photosJson),
    ingredients: row.ingredients,
    ovenType: row.ovenType,
    description: row.description,
    voteCount: row.voteCount,
    commentCount: row.commentCount,
    hasVoted: row.voterId !== null,
    finalRank: row.finalRank,
    createdAt: row.createdAt.toISOString(),
  };
}

export async function getSubmission(database: Database, viewerId: string, id: string) {
  const row = await selectSubmissionRows(database, viewerId)
    .where('submissions.id', '=', id)
    .executeTakeFirstOrThrow(() => createNotFoundError('Submission', id));
  return toSubmission(row);
}

/** Returns the columns that never change, which a write needs before it can take its locks. */
export function getSubmissionReference(database: Database, viewerId: string, id: string) {
  return selectVisibleSubmissions(database, viewerId)
    .select(['submissions.id', 'challengeId', 'userId'])
    .where('submissions.id', '=', id)
    .executeTakeFirstOrThrow(() => createNotFoundError('Submission', id));
}

/** Includes a hidden submission, which still counts as the user's one for the challenge. */
export function findUserSubmission(database: Database, userId: string, challengeId: string) {
  return database
    .selectFrom('submissions')
    .select(['id', 'hidden'])
    .where('userId', '=', userId)
    .where('challengeId', '=', challengeId)
    .executeTakeFirst();
}
