import { sql, type InferResult } from 'kysely';
import type { Database, Tables } from '../../infrastructure/database/database.js';
import { createNotFoundError } from '../../infrastructure/http/api-error.js';
import { parsePhotos } from '../media/schemas.js';
import { isContentVisible } from '../safety/visibility.js';
import type { Submission } from './schemas.js';

export type SubmissionIndex = 'PRIMARY' | 'by_user' | 'by_sequence' | 'by_shuffle';

/** Without the hint, the optimizer may scan a challenge from its first row to reach a cursor. */
function forceIndex(index: SubmissionIndex) {
  return sql<Tables['submissions']>`submissions`.as<'submissions'>(
    sql`submissions FORCE INDEX (${sql.raw(index)})`,
  );
}

/** A deleted user's submission remains only as a leaderboard row. */
function selectVisibleSubmissions(database: Database, viewerId: string, index: SubmissionIndex) {
  return database
    .selectFrom(forceIndex(index))
    .innerJoin('users', 'users.id', 'submissions.userId')
    .where('users.deletedAt', 'is', null)
    .where(isContentVisible(viewerId, 'submissions'));
}

export function selectSubmissionRows(database: Database, viewerId: string, index: SubmissionIndex) {
  return selectVisibleSubmissions(database, viewerId, index)
    .innerJoin('challenges', 'challenges.id', 'submissions.challengeId')
    .selectAll('submissions')
    .select(['handle', 'avatarKey', 'weekNumber', 'closesAt'])
    .select((eb) => {
      // As a LEFT JOIN, this can make the optimizer buffer and sort the whole challenge.
      const ownVote = eb
        .selectFrom('votes')
        .select('voterId')
        .whereRef('submissionId', '=', 'submissions.id')
        .where('voterId', '=', viewerId);
      return eb.exists(ownVote).as('hasVoted');
    });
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
    hasVoted: Boolean(row.hasVoted),
    finalRank: row.finalRank,
    createdAt: row.createdAt.toISOString(),
  };
}

export async function getSubmission(database: Database, viewerId: string, id: string) {
  const row = await selectSubmissionRows(database, viewerId, 'PRIMARY')
    .where('submissions.id', '=', id)
    .executeTakeFirstOrThrow(() => createNotFoundError('Submission', id));
  return toSubmission(row);
}

/** Returns the columns that never change, which a write needs before it can take its locks. */
export function getSubmissionReference(database: Database, viewerId: string, id: string) {
  return selectVisibleSubmissions(database, viewerId, 'PRIMARY')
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
