import type { Database } from '../../infrastructure/database/database.js';
import type { ChallengeRow } from '../challenges/challenges.js';
import {
  ranksBefore,
  selectLeaderboardRows,
  selectRankedSubmissions,
  toLeaderboardRow,
  type RankingKey,
} from './ranking.js';
import type { LeaderboardRow } from './schemas.js';

export const PAGE_SIZE = 50;

export type RankingSnapshot = Awaited<ReturnType<typeof loadRankingSnapshot>>;

/**
 * Holds the order of all submissions, read from the index alone, so that a deep page or a low rank
 * costs no more than the first. Authors and photos are loaded per page, on first use.
 */
export async function loadRankingSnapshot(database: Database, challenge: ChallengeRow) {
  const keys = await selectRankedSubmissions(database, challenge.id)
    .select(['id', 'voteCount', 'createdAt'])
    .execute();
  const pages = new Map<number, Promise<LeaderboardRow[]>>();

  async function loadPage(offset: number) {
    const pageKeys = keys.slice(offset, offset + PAGE_SIZE);
    if (pageKeys.length === 0) return [];

    const ids = pageKeys.map((key) => key.id);
    const rows = await selectLeaderboardRows(database, challenge.id)
      .clearOrderBy()
      .where('submissions.id', 'in', ids)
      .execute();
    return pageKeys.flatMap(({ id, voteCount }, index) => {
      const row = rows.find((candidate) => candidate.id === id);
      return row ? [toLeaderboardRow({ ...row, voteCount }, offset + index + 1)] : [];
    });
  }

  return {
    challenge,
    rowCount: keys.length,

    getPage(offset: number) {
      const page = pages.get(offset) ?? loadPage(offset);
      pages.set(offset, page);
      return page;
    },

    /** `submission` may be newer than the snapshot. */
    getRank(submission: RankingKey) {
      const index = keys.findIndex(
        (key) => key.id === submission.id || !ranksBefore(key, submission),
      );
      return (index === -1 ? keys.length : index) + 1;
    },
  };
}
