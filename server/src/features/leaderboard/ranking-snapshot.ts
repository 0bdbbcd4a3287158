import type { Database } from '../../infrastructure/database/database.js';
import { selectChallenges } from '../challenges/challenges.js';
import {
  selectLeaderboardRows,
  selectRankedSubmissions,
  selectTopRows,
  toLeaderboardRow,
} from './ranking.js';
import type { LeaderboardRow } from './schemas.js';

export const PAGE_SIZE = 50;

type RankingPage = { items: LeaderboardRow[]; hasNextPage: boolean };

/** The challenge and its first page, at a cost that does not depend on the number of entries. */
export async function loadRankingHead(database: Database, challengeId: string) {
  const [challenge, rows] = await Promise.all([
    selectChallenges(database)
      .where('id', '=', challengeId)
      .where('status', '!=', 'scheduled')
      .executeTakeFirst(),
    selectTopRows(database, challengeId, PAGE_SIZE + 1).execute(),
  ]);
  if (!challenge) return;

  const keys = rows.slice(0, PAGE_SIZE);
  const items = keys.map((row, index) => toLeaderboardRow(row, index + 1));
  return { challenge, keys, page: { items, hasNextPage: rows.length > PAGE_SIZE } };
}

/**
 * Holds the order of all submissions, read from the index alone, so that a deep page or a low rank
 * costs no more than the first. Authors and photos are loaded per page, on first use.
 */
export async function loadRankingOrder(database: Database, challengeId: string) {
  const keys = await selectRankedSubmissions(database, challengeId)
    .select(['id', 'voteCount', 'createdAt'])
    .execute();
  const pages = new Map<number, Promise<RankingPage>>();

  async function loadPage(offset: number): Promise<RankingPage> {
    const pageKeys = keys.slice(offset, offset + PAGE_SIZE);
    if (pageKeys.length === 0) return { items: [], hasNextPage: false };

    const ids = pageKeys.map((key) => key.id);
    const rows = await selectLeaderboardRows(database).where('submissions.id', 'in', ids).execute();
    const items = pageKeys.flatMap(({ id, voteCount }, index) => {
      const row = rows.find((candidate) => candidate.id === id);
      return row ? [toLeaderboardRow({ ...row, voteCount }, offset + index + 1)] : [];
    });
    return { items, hasNextPage: offset + PAGE_SIZE < keys.length };
  }

  return {
    keys,

    getPage(offset: number) {
      const page = pages.get(offset) ?? loadPage(offset);
      pages.set(offset, page);
      return page;
    },
  };
}
