import { sql, type InferResult } from 'kysely';
import type { Database } from '../../infrastructure/database/database.js';
import { getCatalogue } from '../../locales/catalogue.js';
import type { Locale } from '../../locales/locale.js';
import { parseCoverPhoto } from '../media/schemas.js';
import { getPointsForRank } from '../points/points.js';
import { isContentVisible } from '../safety/visibility.js';
import type { Notification } from './schemas.js';

/**
 * Leaves out the notifications of a hidden comment and of one across a block. A block does not
 * change vote notifications, because that would reveal the voter.
 */
export function selectVisibleNotifications(database: Database) {
  const isCommentVisible = isContentVisible(sql.ref<string>('notifications.userId'), 'comments');
  return database
    .selectFrom('notifications')
    .leftJoin('comments', 'comments.id', 'notifications.commentId')
    .where((eb) => eb.or([eb('notifications.commentId', 'is', null), isCommentVisible]));
}

/** `target` is the submission of a vote or comment; `ranked` is the recipient's in a result. */
export function selectNotificationRows(database: Database) {
  return selectVisibleNotifications(database)
    .leftJoin('users as author', 'author.id', 'comments.authorId')
    .leftJoin('challenges', 'challenges.id', 'notifications.targetId')
    .leftJoin('submissions as target', (join) =>
      join.onRef('target.id', '=', 'notifications.targetId').on('target.hidden', '=', false),
    )
    .leftJoin('submissions as ranked', (join) =>
      join
        .onRef('ranked.userId', '=', 'notifications.userId')
        .onRef('ranked.challengeId', '=', 'notifications.targetId')
        .on('ranked.hidden', '=', false),
    )
    .selectAll('notifications')
    .select(['comments.authorId', 'comments.body', 'author.handle', 'author.avatarKey'])
    .select(['weekNumber', 'themeCode', 'customTitle', 'ranked.finalRank'])
    .select((eb) => eb.fn.coalesce('target.photosJson', 'ranked.photosJson').as('photosJson'));
}

type NotificationRow = InferResult<ReturnType<typeof selectNotificationRows>>[number];

/** The joins are optional in SQL, but each notification type has its own. */
function getJoinedColumn<Column extends keyof NotificationRow>(
  row: NotificationRow,
  column: Column,
) {
  const value = row[column];
  if (value === null)
    throw new Error(`Notification ${row.id} of type ${row.type} has no ${column}`);
  return value;
}

export function toNotification(row: NotificationRow, locale: Locale): Notification {
  const { id, type, targetId, handle, avatarKey, finalRank } = row;
  const base = { id, targetId, read: Boolean(row.isRead), createdAt: row.createdAt.toISOString() };
  const photo = row.photosJson === null ? null : parseCoverPhoto(row.photosJson);

  if (type === 'vote') return { ...base, type, voteCount: row.voteCount, photo };
  if (type === 'comment') {
    const author = { id: getJoinedColumn(row, 'authorId'), handle, avatarKey };
    return { ...base, type, author, body: getJoinedColumn(row, 'body'), photo };
  }
  const weekNumber = getJoinedColumn(row, 'weekNumber');
  if (type === 'result') {
    return { ...base, type, weekNumber, finalRank, points: getPointsForRank(finalRank), photo };
  }
  const { title } = getCatalogue(locale).themes[getJoinedColumn(row, 'themeCode')];
  return { ...base, type, weekNumber, title: row.customTitle ?? title };
}
