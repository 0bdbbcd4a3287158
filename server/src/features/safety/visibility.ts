import { sql, type Expression, type SqlBool } from 'kysely';
import { batchQuery } from '../../infrastructure/database/batched-query.js';
import type { Database } from '../../infrastructure/database/database.js';

/** A user id, or a column or placeholder that holds one. */
export type UserId = string | Expression<string>;

const AUTHOR_COLUMNS = { submissions: 'submissions.userId', comments: 'comments.authorId' };

const loadBlocks = batchQuery(
  (database, viewerIds: readonly string[]) => {
    const blocks = database.selectFrom('blocks').select(['blockerId', 'blockedId']);
    return blocks
      .where('blockerId', 'in', viewerIds)
      .unionAll(blocks.where('blockedId', 'in', viewerIds))
      .execute();
  },
  (block, viewerId) => block.blockerId === viewerId || block.blockedId === viewerId,
);

/** The users for whom isUserVisible is false, to filter rows that are shared between viewers. */
export async function listBlockedUserIds(database: Database, viewerId: string) {
  const blocks = await loadBlocks(database, viewerId);
  const userIds = blocks.flatMap(({ blockerId, blockedId }) => [blockerId, blockedId]);
  return [...new Set(userIds)].filter((userId) => userId !== viewerId);
}

/** True unless either user blocks the other. NOT EXISTS runs once, and spares a lookup per row. */
export function isUserVisible(viewerId: UserId, userId: UserId) {
  const blockedIds = sql`
    SELECT blockedId FROM blocks WHERE blockerId = ${viewerId}
    UNION ALL
    SELECT blockerId FROM blocks WHERE blockedId = ${viewerId}`;
  return sql<SqlBool>`(NOT EXISTS (${blockedIds}) OR ${userId} NOT IN (${blockedIds}))`;
}

/** The condition for every read of, and write to, a row of `table` on behalf of a viewer. */
export function isContentVisible(viewerId: UserId, table: keyof typeof AUTHOR_COLUMNS) {
  const isAuthorVisible = isUserVisible(viewerId, sql.ref<string>(AUTHOR_COLUMNS[table]));
  return sql<SqlBool>`(${sql.ref(`${table}.hidden`)} = FALSE AND ${isAuthorVisible})`;
}
