import { sql, type Expression, type SqlBool } from 'kysely';
import type { Database } from '../../infrastructure/database/database.js';

/** A user id, or a column that holds one. */
type UserId = string | Expression<string>;

const AUTHOR_COLUMNS = { submissions: 'submissions.userId', comments: 'comments.authorId' };

function selectBlockedUserIds(viewerId: UserId) {
  return sql<{ userId: string }>`
    SELECT blockedId AS userId FROM blocks WHERE blockerId = ${viewerId}
    UNION ALL
    SELECT blockerId FROM blocks WHERE blockedId = ${viewerId}`;
}

/** True unless either user blocks the other. */
export function isUserVisible(viewerId: UserId, userId: UserId) {
  return sql<SqlBool>`(${userId} NOT IN (${selectBlockedUserIds(viewerId)}))`;
}

/** The condition for every read of, and write to, a row of `table` on behalf of a viewer. */
export function isContentVisible(viewerId: UserId, table: keyof typeof AUTHOR_COLUMNS) {
  const isAuthorVisible = isUserVisible(viewerId, sql.ref<string>(AUTHOR_COLUMNS[table]));
  return sql<SqlBool>`(${sql.ref(`${table}.hidden`)} = FALSE AND ${isAuthorVisible})`;
}

/** The users for whom isUserVisible is false, to filter rows that are cached for all viewers. */
export async function getInvisibleUserIds(database: Database, viewerId: string) {
  const { rows } = await selectBlockedUserIds(viewerId).execute(database);
  return new Set(rows.map((row) => row.userId));
}
