import { runTransaction, type Database } from '../../infrastructure/database/database.js';
import { prepareQuery, type Bind } from '../../infrastructure/database/prepared-query.js';
import { toPage } from '../../infrastructure/http/pagination.js';
import type { Viewer } from '../auth/sessions.js';
import {
  selectNotificationRows,
  selectVisibleNotifications,
  toNotification,
} from './notification-rows.js';
import type { NotificationCursor } from './schemas.js';

const PAGE_SIZE = 30;

const selectUnreadCount = prepareQuery((database, bind: Bind<{ userId: string }>) =>
  selectVisibleNotifications(database)
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .where('notifications.userId', '=', bind('userId'))
    .where('notifications.isRead', '=', false),
);

export async function countUnreadNotifications(database: Database, userId: string) {
  const { rows } = await selectUnreadCount(database, { userId });
  return rows[0]?.count ?? 0;
}

export async function listNotifications(
  database: Database,
  viewer: Viewer,
  cursor: NotificationCursor,
) {
  let query = selectNotificationRows(database)
    .where('notifications.userId', '=', viewer.id)
    .orderBy('notifications.createdAt', 'desc')
    .orderBy('notifications.id', 'desc')
    .limit(PAGE_SIZE + 1);
  if (cursor) {
    query = query
      .where('notifications.createdAt', '<=', cursor.createdAt)
      .where((eb) =>
        eb('notifications.createdAt', '<', cursor.createdAt).or('notifications.id', '<', cursor.id),
      );
  }

  const [rows, unreadCount] = await Promise.all([
    query.execute(),
    countUnreadNotifications(database, viewer.id),
  ]);
  const page = toPage(
    rows,
    PAGE_SIZE,
    ({ createdAt, id }) => ({ createdAt, id }),
    (row) => toNotification(row, viewer.locale),
  );
  return { ...page, unreadCount };
}

/** Marks all of the user's notifications when `ids` is undefined. */
export async function markNotificationsRead(database: Database, userId: string, ids?: string[]) {
  if (ids?.length === 0) return;

  // A transaction for its deadlock retry: a vote reaches the same row through another index.
  await runTransaction(database, (transaction) => {
    const query = transaction
      .updateTable('notifications')
      .set({ isRead: true })
      .where('userId', '=', userId)
      .where('isRead', '=', false);
    return (ids ? query.where('id', 'in', ids) : query).execute();
  });
}
