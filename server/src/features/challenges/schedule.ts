import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { addMilliseconds, WEEK_MS } from '../../infrastructure/clock.js';
import type { Transaction } from '../../infrastructure/database/database.js';
import { acquireLock } from '../../infrastructure/database/locks.js';
import { THEME_CODES } from '../../locales/theme-codes.js';
import { findLatestStartedChallenge } from './challenges.js';

export const SCHEDULED_CHALLENGE_COUNT = 4;
const FIRST_TUESDAY_MS = Date.UTC(1970, 0, 6);

/** Returns the latest Tuesday 00:00:00.000 UTC at or before `time`. */
export function getWeekStart(time: Date) {
  return addMilliseconds(time, -((time.getTime() - FIRST_TUESDAY_MS) % WEEK_MS));
}

function planChallenge(weekNumber: number, opensAt: Date) {
  return {
    id: randomUUID(),
    weekNumber,
    opensAt,
    closesAt: addMilliseconds(opensAt, WEEK_MS - 1),
    themeCode: THEME_CODES[(weekNumber - 1) % THEME_CODES.length] ?? THEME_CODES[0],
    status: 'scheduled' as const,
  };
}

/**
 * Opens the challenge of the week that contains `now`, unless that has happened, and schedules the
 * following ones. After downtime the scheduled challenges move to later dates, so no challenge
 * exists that nobody could enter and week numbers have no gaps. Returns the id of the
 * challenge that it opened, if any.
 */
export async function advanceSchedule(transaction: Transaction, now: Date) {
  await acquireLock(transaction, 'schedule');
  const latest = await findLatestStartedChallenge(transaction);
  if (latest && now <= latest.closesAt) return;

  const weekNumber = (latest?.weekNumber ?? 0) + 1;
  const challenges = Array.from({ length: SCHEDULED_CHALLENGE_COUNT + 1 }, (_, index) =>
    planChallenge(weekNumber + index, addMilliseconds(getWeekStart(now), index * WEEK_MS)),
  );
  await transaction
    .insertInto('challenges')
    .values(challenges)
    .onDuplicateKeyUpdate({ opensAt: sql`VALUES(opensAt)`, closesAt: sql`VALUES(closesAt)` })
    .execute();
  await transaction
    .updateTable('challenges')
    .set({ status: 'open' })
    .where('weekNumber', '=', weekNumber)
    .execute();
  return (await findLatestStartedChallenge(transaction))?.id;
}
