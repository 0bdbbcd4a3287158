import type { Selectable } from 'kysely';
import type { Clock } from '../../infrastructure/clock.js';
import type { Database, Tables, Transaction } from '../../infrastructure/database/database.js';
import { LOCK_CLAUSES, type LockMode } from '../../infrastructure/database/locks.js';
import { prepareQuery, type Bind } from '../../infrastructure/database/prepared-query.js';
import { ApiError, createNotFoundError } from '../../infrastructure/http/api-error.js';
import { toPage } from '../../infrastructure/http/pagination.js';
import { getCatalogue } from '../../locales/catalogue.js';
import type { Locale } from '../../locales/locale.js';
import type { Challenge } from './schemas.js';

export type ChallengeRow = Selectable<Tables['challenges']>;

const PAGE_SIZE = 26;

/** The clock decides along with the status, so a late scheduler admits no late write. */
export function isOpenAt({ status, opensAt, closesAt }: ChallengeRow, now: Date) {
  return status === 'open' && opensAt <= now && now <= closesAt;
}

export function toChallenge(row: ChallengeRow, locale: Locale): Challenge {
  const texts = getCatalogue(locale).themes[row.themeCode];
  return {
    id: row.id,
    weekNumber: row.weekNumber,
    title: row.customTitle ?? texts.title,
    theme: row.customTheme ?? texts.theme,
    opensAt: row.opensAt.toISOString(),
    closesAt: row.closesAt.toISOString(),
    status: row.status,
    submissionCount: row.submissionCount,
  };
}

export function selectChallenges(database: Database) {
  return database.selectFrom('challenges').selectAll();
}

export async function findOpenChallenge(database: Database, now: Date) {
  const challenges = await selectChallenges(database).where('status', '=', 'open').execute();
  return challenges.find((challenge) => isOpenAt(challenge, now));
}

export function findLatestStartedChallenge(database: Database) {
  return selectChallenges(database)
    .where('status', '!=', 'scheduled')
    .orderBy('weekNumber', 'desc')
    .limit(1)
    .executeTakeFirst();
}

function prepareLockQuery(mode: LockMode) {
  return prepareQuery((database, bind: Bind<{ id: string }>) =>
    selectChallenges(database).where('id', '=', bind('id')).modifyEnd(LOCK_CLAUSES[mode]),
  );
}

const LOCK_QUERIES = {
  shared: prepareLockQuery('shared'),
  exclusive: prepareLockQuery('exclusive'),
};

/**
 * The first lock of every transaction that changes a challenge's submissions, votes or awards.
 * Votes share it; whatever adds, removes, hides or ranks submissions takes it exclusively.
 */
export async function lockChallenge(transaction: Transaction, id: string, mode: LockMode) {
  const [challenge] = (await LOCK_QUERIES[mode](transaction, { id })).rows;
  if (!challenge) throw createNotFoundError('Challenge', id);
  return challenge;
}

/** Reads the clock once the lock is held, and returns that time as the time of the write. */
export async function lockOpenChallenge(
  transaction: Transaction,
  challengeId: string,
  mode: LockMode,
  clock: Clock,
) {
  const challenge = await lockChallenge(transaction, challengeId, mode);
  const now = clock.now();
  if (!isOpenAt(challenge, now)) {
    throw new ApiError('challenge_closed', `Challenge ${challengeId} is not open`);
  }
  return { challenge, now };
}

/**
 * Exclusively locks every challenge that holds a submission of the user or can still receive a
 * write. Scheduled ones are included, so that none opens before the transaction ends.
 */
export async function lockChallengesOfUser(transaction: Transaction, userId: string) {
  const enteredIds = transaction
    .selectFrom('submissions')
    .select('challengeId')
    .where('userId', '=', userId);
  const rows = await transaction
    .selectFrom('challenges')
    .select('id')
    .where((eb) => eb.or([eb('status', '!=', 'resulted'), eb('id', 'in', enteredIds)]))
    .orderBy('weekNumber')
    .execute();
  for (const { id } of rows) await lockChallenge(transaction, id, 'exclusive');
}

export async function listFinishedChallenges(
  database: Database,
  locale: Locale,
  beforeWeekNumber: number | undefined,
) {
  let query = selectChallenges(database)
    .where('status', '=', 'resulted')
    .orderBy('weekNumber', 'desc')
    .limit(PAGE_SIZE + 1);
  if (beforeWeekNumber !== undefined) query = query.where('weekNumber', '<', beforeWeekNumber);

  return toPage(
    await query.execute(),
    PAGE_SIZE,
    (row) => row.weekNumber,
    (row) => toChallenge(row, locale),
  );
}
