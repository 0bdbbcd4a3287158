import { sql, type InferResult } from 'kysely';
import type { Database, Tables } from '../../infrastructure/database/database.js';
import { prepareQuery, type Bind } from '../../infrastructure/database/prepared-query.js';
import { createNotFoundError } from '../../infrastructure/http/api-error.js';
import { parsePhotos } from '../media/schemas.js';
import { isContentVisible, type UserId } from '../safety/visibility.js';
import type { Submission } from './schemas.js';

export type SubmissionIndex = 'PRIMARY' | 'by_id' | 'by_user' | 'by_sequence';

/** Without the hint, the optimizer may scan a challenge from its first row to reach a cursor. */
function forceIndex(index: SubmissionIndex) {
  return sql<Tables['submissions']>`submissions`.as<'submissions'>(
    sql`submissions FORCE INDEX (${sql.raw(index)})`,
  );
}

/** A deleted user's submission remains only as a leaderboard row. */
function selectVisibleSubmissions(database: Database, viewerId: UserId, index: SubmissionIndex) {
  return database
    .selectFrom(forceIndex(index))
    .innerJoin('users', 'users.id', 'submissions.userId')
    .where('users.deletedAt', 'is', null)
    .where(isContentVisible(viewerId, 'submissions'));
}

/** Equals toISOString(), and spares Node the two Dates per row that slow a feed page down. */
function formatIsoTime(column: 'submissions.createdAt' | 'challenges.closesAt') {
  return sql<string>`CONCAT(LEFT(DATE_FORMAT(${sql.ref(column)}, '%Y-%m-%dT%T.%f'), 23), 'Z')`;
}

export function selectSubmissionRows(database: Database, viewerId: UserId, index: SubmissionIndex) {
  return selectVisibleSubmissions(database, viewerId, index)
    .innerJoin('challenges', 'challenges.id', 'submissions.challengeId')
    .select(['submissions.id', 'challengeId', 'weekNumber', 'sequenceNumber', 'shuffleKey'])
    .select(['userId', 'handle', 'avatarKey', 'voteCount', 'commentCount', 'finalRank'])
    .select(['photosJson', 'ingredients', 'ovenType', 'description'])
    .select(formatIsoTime('submissions.createdAt').as('createdAt'))
    .select(formatIsoTime('challenges.closesAt').as('closesAt'))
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
    closesAt: row.closesAt,
    author: { id: row.userId, handle: row.handle, avatarKey: row.avatarKey },
    photos: parsePhotos(row.photosJson),
    ingredients: row.ingredients,
    ovenType: row.ovenType,
    description: row.description,
    voteCount: row.voteCount,
    commentCount: row.commentCount,
    hasVoted: Boolean(row.hasVoted),
    finalRank: row.finalRank,
    createdAt: row.createdAt,
  };
}

type Lookup = { viewerId: string; id: string };

const selectSubmission = prepareQuery((database, bind: Bind<Lookup>) =>
  selectSubmissionRows(database, bind('viewerId'), 'by_id').where(
    'submissions.id',
    '=',
    bind('id'),
  ),
);

export async function getSubmission(database: Database, viewerId: string, id: string) {
  const [row] = (await selectSubmission(database, { viewerId, id })).rows;
  if (!row) throw createNotFoundError('Submission', id);
  return toSubmission(row);
}

const selectReference = prepareQuery((database, bind: Bind<Lookup>) =>
  selectVisibleSubmissions(database, bind('viewerId'), 'by_id')
    .select(['submissions.id', 'challengeId', 'userId'])
    .where('submissions.id', '=', bind('id')),
);

/** Returns the columns that never change, which a write needs before it can take its locks. */
export async function getSubmissionReference(database: Database, viewerId: string, id: string) {
  const [reference] = (await selectReference(database, { viewerId, id })).rows;
  if (!reference) throw createNotFoundError('Submission', id);
  return reference;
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
