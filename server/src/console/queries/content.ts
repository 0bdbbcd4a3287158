import type { InferResult } from 'kysely';
import type { Database } from '../../infrastructure/database/database.js';

/** What the console needs to name a user. */
export const USER_COLUMNS = [
  'users.id as userId',
  'handle',
  'avatarKey',
  'suspendedAt',
  'deletedAt',
] as const;

export function selectUsers(database: Database) {
  return database.selectFrom('users').select(USER_COLUMNS);
}

/** Includes hidden submissions. */
export function selectSubmissions(database: Database) {
  return database
    .selectFrom('submissions')
    .innerJoin('users', 'users.id', 'submissions.userId')
    .innerJoin('challenges', 'challenges.id', 'submissions.challengeId')
    .select(USER_COLUMNS)
    .select(['submissions.id', 'photosJson', 'ingredients', 'description', 'hidden'])
    .select(['weekNumber', 'voteCount', 'finalRank']);
}

/** Includes hidden comments. */
export function selectComments(database: Database) {
  return database
    .selectFrom('comments')
    .innerJoin('users', 'users.id', 'comments.authorId')
    .select(USER_COLUMNS)
    .select(['comments.id', 'submissionId', 'body', 'hidden', 'comments.createdAt']);
}

export type UserRow = InferResult<ReturnType<typeof selectUsers>>[number];
export type SubmissionRow = InferResult<ReturnType<typeof selectSubmissions>>[number];
export type CommentRow = InferResult<ReturnType<typeof selectComments>>[number];
