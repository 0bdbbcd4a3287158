import type { Database } from '../../infrastructure/database/database.js';
import { USER_COLUMNS } from './content.js';

export function selectVoters(database: Database, submissionId: string) {
  return database
    .selectFrom('votes')
    .innerJoin('users', 'users.id', 'votes.voterId')
    .select(USER_COLUMNS)
    .select([
      'votes.createdAt as votedAt',
      'users.createdAt as joinedAt',
      'isFromNewAccount as isNewAccount',
    ])
    .select((eb) =>
      eb
        .selectFrom('votes as castVotes')
        .select((inner) => inner.fn.countAll<number>().as('count'))
        .whereRef('castVotes.voterId', '=', 'users.id')
        .as('castVoteCount'),
    )
    .where('submissionId', '=', submissionId)
    .orderBy('votes.createdAt', 'desc')
    .orderBy('voterId');
}

/** Maps each submission id to its votes from new accounts; ids without any are absent. */
export async function countNewAccountVotes(database: Database, submissionIds: string[]) {
  if (submissionIds.length === 0) return new Map<string, number>();

  const rows = await database
    .selectFrom('votes')
    .select((eb) => ['submissionId', eb.fn.countAll<number>().as('count')])
    .where('submissionId', 'in', submissionIds)
    .where('isFromNewAccount', '=', true)
    .groupBy('submissionId')
    .execute();
  return new Map(rows.map(({ submissionId, count }) => [submissionId, count]));
}
