import type { Transaction } from '../../infrastructure/database/database.js';

/** Returns the number of removed votes. The caller holds the challenge's exclusive lock. */
export async function removeVotesOfUser(
  transaction: Transaction,
  voterId: string,
  challengeId: string,
) {
  const votes = await transaction
    .selectFrom('votes')
    .innerJoin('submissions', 'submissions.id', 'votes.submissionId')
    .select('submissionId')
    .where('voterId', '=', voterId)
    .where('challengeId', '=', challengeId)
    .execute();
  const submissionIds = votes.map((vote) => vote.submissionId);
  if (submissionIds.length === 0) return 0;

  await transaction
    .updateTable('submissions')
    .set((eb) => ({ voteCount: eb('voteCount', '-', 1) }))
    .where('id', 'in', submissionIds)
    .execute();
  await transaction
    .deleteFrom('votes')
    .where('voterId', '=', voterId)
    .where('submissionId', 'in', submissionIds)
    .execute();
  return submissionIds.length;
}
