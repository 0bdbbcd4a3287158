import { randomBytes } from 'node:crypto';
import { addMilliseconds, DAY_MS } from '../../infrastructure/clock.js';
import { batchQuery } from '../../infrastructure/database/batched-query.js';
import {
  runTransaction,
  type Database,
  type Transaction,
} from '../../infrastructure/database/database.js';
import { hashSha256 } from '../../infrastructure/hash.js';
import { ApiError } from '../../infrastructure/http/api-error.js';
import type { Locale } from '../../locales/locale.js';
import type { Services } from '../../services.js';
import { clearPushToken } from '../notifications/prefs.js';
import { getAccount } from '../users/accounts.js';

const SESSION_LIFETIME_MS = 90 * DAY_MS;
const EXTENSION_INTERVAL_MS = DAY_MS;

/** The user behind a request. */
export type Viewer = {
  id: string;
  handle: string | null;
  locale: Locale;
  totalPoints: number;
  isEmailVerified: boolean;
  tokenHash: string;
};

/** The last step of every sign-in method. Refuses a suspended user. */
export async function startSession({ database, clock }: Services, userId: string) {
  const { suspendedAt } = await database
    .selectFrom('users')
    .select('suspendedAt')
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  if (suspendedAt) throw new ApiError('account_suspended', 'The account is suspended');

  const token = randomBytes(32).toString('base64url');
  const createdAt = clock.now();
  const expiresAt = addMilliseconds(createdAt, SESSION_LIFETIME_MS);
  await database
    .insertInto('sessions')
    .values({ tokenHash: hashSha256(token), userId, createdAt, expiresAt })
    .execute();
  return { token, user: await getAccount(database, userId) };
}

const loadSessions = batchQuery(
  (database, tokenHashes: readonly string[]) =>
    database
      .selectFrom('sessions')
      .innerJoin('users', 'users.id', 'sessions.userId')
      .select(['tokenHash', 'expiresAt', 'id', 'handle', 'locale', 'totalPoints'])
      .select(['emailVerifiedAt', 'suspendedAt', 'deletedAt'])
      .where('tokenHash', 'in', tokenHashes)
      .execute(),
  (session, tokenHash) => session.tokenHash === tokenHash,
);

/** Extends the session at most once a day, so that a read request rarely writes. */
export async function findViewer(
  { database, clock }: Services,
  token: string,
): Promise<Viewer | undefined> {
  const now = clock.now();
  const tokenHash = hashSha256(token);
  const [session] = await loadSessions(database, tokenHash);
  if (!session || session.expiresAt <= now || session.suspendedAt || session.deletedAt) return;

  const expiresAt = addMilliseconds(now, SESSION_LIFETIME_MS);
  if (expiresAt.getTime() - session.expiresAt.getTime() >= EXTENSION_INTERVAL_MS) {
    await database
      .updateTable('sessions')
      .set({ expiresAt })
      .where('tokenHash', '=', tokenHash)
      .execute();
  }
  const { id, handle, locale, totalPoints, emailVerifiedAt } = session;
  return { id, handle, locale, totalPoints, isEmailVerified: emailVerifiedAt !== null, tokenHash };
}

/** Also clears the push token, if this session registered it. */
export async function revokeSession(database: Database, tokenHash: string) {
  await runTransaction(database, async (transaction) => {
    await clearPushToken(transaction, 'pushSessionTokenHash', tokenHash);
    await transaction.deleteFrom('sessions').where('tokenHash', '=', tokenHash).execute();
  });
}

/** Also clears the user's push token. */
export async function revokeUserSessions(transaction: Transaction, userId: string) {
  await clearPushToken(transaction, 'userId', userId);
  await transaction.deleteFrom('sessions').where('userId', '=', userId).execute();
}
