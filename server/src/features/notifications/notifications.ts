import type { Database } from '../../infrastructure/database/database.js';
import { isContentVisible } from '../safety/visibility.js';

/** A user's notifications, without those about a hidden comment or one across a block. */
export function selectVisibleNotifications(database: Database, userId: string) {
  return database
    .selectFrom('notifications')
    .leftJoin('comments', 'comments.id', 'notifications.commentId')
    .where('notifications.userId', '=', userId)
    .where((eb) =>
      eb.or([eb('notifications.commentId', 'is', null), isContentVisible(userId, 'comments')]),
    );
}

export async function countUnreadNotifications(database: Database, userId: string) {
  const { count } = await selectVisibleNotifications(database, userId)
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .where('notifications.isRead', '=', false)
    .executeTakeFirstOrThrow();
  return count;
}
