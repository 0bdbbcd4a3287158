import { addMilliseconds, SECOND_MS } from '../../infrastructure/clock.js';
import { batchQuery } from '../../infrastructure/database/batched-query.js';
import { runTransaction } from '../../infrastructure/database/database.js';
import { prepareQuery, type Bind } from '../../infrastructure/database/prepared-query.js';
import { enqueueJob } from '../../jobs/outbox.js';
import type { Services } from '../../services.js';
import { sendPushes } from './pushes.js';

const PUSH_INTERVAL_MS = 30 * SECOND_MS;

/** `lastPushedAt` covers the submission's read groups too, so reading does not reset the interval. */
const loadUnpushedGroups = batchQuery(
  (database, ids: readonly string[]) =>
    database
      .selectFrom('notifications')
      .select((eb) => [
        'id',
        'voteCount',
        eb
          .selectFrom('notifications as sibling')
          .select(({ fn }) => fn.max('sibling.pushedAt').as('pushedAt'))
          .whereRef('sibling.userId', '=', 'notifications.userId')
          .whereRef('sibling.type', '=', 'notifications.type')
          .whereRef('sibling.targetId', '=', 'notifications.targetId')
          .as('lastPushedAt'),
      ])
      .where('id', 'in', ids)
      .where('isRead', '=', false)
      .where('unpushedVoteCount', '>', 0)
      .execute(),
  (group, id) => group.id === id,
);

const clearUnpushedCount = prepareQuery(
  (database, bind: Bind<{ id: string; pushedVoteCount: number }>) =>
    database
      .updateTable('notifications')
      .set({ unpushedVoteCount: 0 })
      .where('id', '=', bind('id'))
      .where('voteCount', '=', bind('pushedVoteCount')),
);

/** Votes that arrived during the send enqueued no job of their own, so this enqueues theirs. */
async function markVotesPushed({ database, clock }: Services, id: string, pushedVoteCount: number) {
  const { numAffectedRows } = await clearUnpushedCount(database, { id, pushedVoteCount });
  if (numAffectedRows) return;

  await runTransaction(database, async (transaction) => {
    await transaction
      .updateTable('notifications')
      .set((eb) => ({ unpushedVoteCount: eb('voteCount', '-', pushedVoteCount) }))
      .where('id', '=', id)
      .execute();
    const [group] = await loadUnpushedGroups(transaction, id);
    if (group) await enqueueJob(transaction, 'pushVotes', { notificationId: id }, clock.now());
  });
}

/** Pushes a vote group, or reschedules itself when the submission's last push is too recent. */
export async function pushVotes(services: Services, notificationId: string) {
  const { database, clock } = services;
  const [group] = await loadUnpushedGroups(database, notificationId);
  if (!group) return;

  const dueAt = group.lastPushedAt && addMilliseconds(group.lastPushedAt, PUSH_INTERVAL_MS);
  if (dueAt && dueAt > clock.now()) {
    await enqueueJob(database, 'pushVotes', { notificationId }, dueAt);
    return;
  }
  await sendPushes(services, [notificationId]);
  await markVotesPushed(services, notificationId, group.voteCount);
}
