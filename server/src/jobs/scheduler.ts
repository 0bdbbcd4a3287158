import { lockChallenge } from '../features/challenges/challenges.js';
import { awardResults } from '../features/challenges/results.js';
import { advanceSchedule } from '../features/challenges/schedule.js';
import { startAnnouncement } from '../features/notifications/announcements.js';
import { runTransaction } from '../infrastructure/database/database.js';
import type { Services } from '../services.js';

async function finishChallenge(services: Services, challengeId: string, now: Date) {
  const { database, rankingCache, logger } = services;

  // Committed on its own: it waits for the votes in progress, and later ones fail without waiting.
  await database
    .updateTable('challenges')
    .set({ status: 'closed' })
    .where('id', '=', challengeId)
    .where('status', '=', 'open')
    .execute();

  await runTransaction(database, async (transaction) => {
    const challenge = await lockChallenge(transaction, challengeId, 'exclusive');
    if (challenge.status !== 'closed') return;

    await awardResults(transaction, challengeId, now);
    await transaction
      .updateTable('challenges')
      .set({ status: 'resulted' })
      .where('id', '=', challengeId)
      .execute();
    if (challenge.submissionCount > 0) {
      await startAnnouncement(transaction, 'result', challengeId, challenge.closesAt);
    }
  });
  rankingCache.clear();
  logger.info({ challengeId }, 'Challenge resulted');
}

/**
 * Brings the challenges in line with the clock. Each step derives its work from the database, so
 * a run may fail at any point, and several processes may run at once.
 */
export async function runScheduler(services: Services) {
  const { database, clock } = services;
  const now = clock.now();

  const unfinishedChallenges = await database
    .selectFrom('challenges')
    .select(['id', 'closesAt'])
    .where('status', 'in', ['open', 'closed'])
    .orderBy('weekNumber')
    .execute();
  for (const { id, closesAt } of unfinishedChallenges) {
    if (closesAt >= now) return;
    await finishChallenge(services, id, now);
  }

  await runTransaction(database, async (transaction) => {
    const openedChallengeId = await advanceSchedule(transaction, now);
    if (openedChallengeId)
      await startAnnouncement(transaction, 'challenge', openedChallengeId, now);
  });
}
