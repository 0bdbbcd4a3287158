import { addMilliseconds, WEEK_MS } from '../../infrastructure/clock.js';
import { batchQuery } from '../../infrastructure/database/batched-query.js';
import type { PushMessage } from '../../infrastructure/push/push-sender.js';
import { RetryJobError } from '../../jobs/outbox.js';
import type { Services } from '../../services.js';
import { selectNotificationRows, toNotification } from './notification-rows.js';
import { clearPushToken } from './prefs.js';
import { composePushMessage } from './push-messages.js';

const PREF_BY_TYPE = {
  vote: 'votes',
  comment: 'comments',
  challenge: 'challenges',
  result: 'results',
} as const;

/** Ends the retries when a provider keeps refusing, as it does with a revoked key. */
const MAX_DELIVERY_DELAY_MS = WEEK_MS;

/** Reads visibility, preferences and the device token as they are at the time of sending. */
const loadPushRows = batchQuery(
  (database, ids: readonly string[]) =>
    selectNotificationRows(database)
      .innerJoin('users as recipient', 'recipient.id', 'notifications.userId')
      .innerJoin('notification_prefs as prefs', 'prefs.userId', 'notifications.userId')
      .innerJoin('sessions', 'sessions.tokenHash', 'prefs.pushSessionTokenHash')
      .select(['recipient.locale', 'pushToken', 'pushPlatform', 'sessions.expiresAt'])
      .select(['prefs.votes', 'prefs.comments', 'prefs.challenges', 'prefs.results'])
      .where('notifications.id', 'in', ids)
      .where('isRead', '=', false)
      .where((eb) => eb('pushedAt', 'is', null).or('unpushedVoteCount', '>', 0))
      // A hidden or deleted submission joins neither table.
      .where((eb) => eb('target.id', 'is not', null).or('challenges.id', 'is not', null))
      .execute(),
  (row, id) => row.id === id,
);

async function loadMessages({ database, clock }: Services, notificationIds: string[]) {
  const now = clock.now();
  const minCreatedAt = addMilliseconds(now, -MAX_DELIVERY_DELAY_MS);
  const rows = await Promise.all(notificationIds.map((id) => loadPushRows(database, id)));

  return rows.flat().flatMap((row) => {
    if (row.createdAt <= minCreatedAt || row.expiresAt <= now) return [];
    const { pushToken: token, pushPlatform: platform, userId, locale } = row;
    if (!token || !platform || !row[PREF_BY_TYPE[row.type]]) return [];
    return composePushMessage(toNotification(row, locale), { token, platform, userId, locale });
  });
}

async function sendMessage({ database, pushSender, logger }: Services, message: PushMessage) {
  const { notificationId } = message.data;
  const result = await pushSender.send(message);
  if (result.status === 'invalidToken') await clearPushToken(database, 'pushToken', message.token);
  if (result.status === 'rejected') {
    logger.info({ notificationId, reason: result.reason }, 'Push dropped');
  }
  return { notificationId, ...result };
}

/** Sends concurrently and throws if any push needs a retry, which then repeats only those. */
export async function sendPushes(services: Services, notificationIds: string[]) {
  const messages = await loadMessages(services, notificationIds);
  const results = await Promise.all(messages.map((message) => sendMessage(services, message)));

  const finishedIds = results
    .filter((result) => result.status !== 'retry')
    .map((result) => result.notificationId);
  if (finishedIds.length > 0) {
    await services.database
      .updateTable('notifications')
      .set({ pushedAt: services.clock.now() })
      .where('id', 'in', finishedIds)
      .execute();
  }

  const failures = results.filter((result) => result.status === 'retry');
  if (!failures[0]) return;
  const error = new Error(
    `${failures.length} of ${results.length} pushes failed: ${failures[0].reason}`,
  );
  const delayMs = Math.max(...failures.map((failure) => failure.retryAfterMs ?? 0));
  throw delayMs > 0 ? new RetryJobError(delayMs, { cause: error }) : error;
}
