import { sql, type Expression, type SqlBool } from 'kysely';

/** A user id, or a column or placeholder that holds one. */
export type UserId = string | Expression<string>;

const AUTHOR_COLUMNS = { submissions: 'submissions.userId', comments: 'comments.authorId' };

/** The users for whom isUserVisible is false. */
export function selectBlockedUserIds(viewerId: UserId) {
  return sql<{ userId: string }>`
    SELECT blockedId AS userId FROM blocks WHERE blockerId = ${viewerId}
    UNION ALL
    SELECT blockerId FROM blocks WHERE blockedId = ${viewerId}`;
}

/** True unless either user blocks the other. NOT EXISTS runs once, and spares a lookup per row. */
export function isUserVisible(viewerId: UserId, userId: UserId) {
  const blockedIds = selectBlockedUserIds(viewerId);
  return sql<SqlBool>`(NOT EXISTS (${blockedIds}) OR ${userId} NOT IN (${blockedIds}))`;
}

/** The condition for every read of, and write to, a row of `table` on behalf of a viewer. */
export function isContentVisible(viewerId: UserId, table: keyof typeof AUTHOR_COLUMNS) {
  const isAuthorVisible = isUserVisible(viewerId, sql.ref<string>(AUTHOR_COLUMNS[table]));
  return sql<SqlBool>`(${sql.ref(`${table}.hidden`)} = FALSE AND ${isAuthorVisible})`;
}
