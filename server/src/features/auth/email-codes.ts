import { randomInt } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';
import { addMilliseconds, DAY_MS, HOUR_MS, MINUTE_MS } from '../../infrastructure/clock.js';
import { runTransaction, type Transaction } from '../../infrastructure/database/database.js';
import type { CodePurpose } from '../../infrastructure/database/tables/accounts.js';
import { createFieldError } from '../../infrastructure/http/api-error.js';
import { createRateLimitError } from '../../infrastructure/http/rate-limiter.js';
import { enqueueJob } from '../../jobs/outbox.js';
import { getCatalogue } from '../../locales/catalogue.js';
import type { Services } from '../../services.js';

export const CODE_LENGTH = 6;
const CODE_LIFETIME_MINUTES = 15;
const MAX_CODES_PER_HOUR = 5;
const MAX_FAILURES_PER_CODE = 5;
const MAX_FAILURES_PER_DAY = 10;
/** Ends the retries for an address that the mail server keeps refusing. */
const MAX_DELIVERY_DELAY_MS = 3 * DAY_MS;

type CodeScope = { userId: string; purpose: CodePurpose };

export const createInvalidCodeError = () =>
  createFieldError('code_invalid', 'code', 'Incorrect, expired or already used');

const getExpiry = (now: Date) => addMilliseconds(now, CODE_LIFETIME_MINUTES * MINUTE_MS);

/** Returns the last day's codes, newest first. The lock makes the limits hold under concurrency. */
async function lockRecentCodes(transaction: Transaction, userId: string, now: Date) {
  await transaction.selectFrom('users').select('id').where('id', '=', userId).forUpdate().execute();
  return transaction
    .selectFrom('email_codes')
    .selectAll()
    .where('userId', '=', userId)
    .where('expiresAt', '>', addMilliseconds(now, -DAY_MS))
    .orderBy('id', 'desc')
    .execute();
}

function enforceDailyFailureLimit(codes: Awaited<ReturnType<typeof lockRecentCodes>>, now: Date) {
  let failureCount = 0;
  for (const { failedAttemptCount, expiresAt } of codes) {
    failureCount += failedAttemptCount;
    if (failureCount >= MAX_FAILURES_PER_DAY) {
      throw createRateLimitError(expiresAt.getTime() + DAY_MS - now.getTime());
    }
  }
}

async function invalidateCodes(transaction: Transaction, scope: CodeScope, now: Date) {
  await transaction
    .updateTable('email_codes')
    .set({ consumedAt: now })
    .where((eb) => eb.and(scope))
    .where('consumedAt', 'is', null)
    .execute();
}

/** Replaces the user's code for this purpose and queues its mail, or throws rate_limited. */
export async function issueCode(transaction: Transaction, scope: CodeScope, now: Date) {
  const recentCodes = await lockRecentCodes(transaction, scope.userId, now);
  enforceDailyFailureLimit(recentCodes, now);
  const limitingCode = recentCodes[MAX_CODES_PER_HOUR - 1];
  const waitMs = limitingCode ? limitingCode.createdAt.getTime() + HOUR_MS - now.getTime() : 0;
  if (waitMs > 0) throw createRateLimitError(waitMs);

  await invalidateCodes(transaction, scope, now);
  const { insertId } = await transaction
    .insertInto('email_codes')
    .values({ ...scope, createdAt: now, expiresAt: getExpiry(now) })
    .executeTakeFirstOrThrow();
  await enqueueJob(transaction, 'mailCode', { codeId: Number(insertId) }, now);
}

/**
 * Generates the digits at each delivery attempt. The outbox therefore never holds a code, and a
 * mail that an outage delayed is valid for its whole lifetime.
 */
export async function mailCode({ database, clock, mailSender }: Services, codeId: number) {
  const now = clock.now();
  const request = await database
    .selectFrom('email_codes')
    .innerJoin('users', 'users.id', 'email_codes.userId')
    .select(['purpose', 'email', 'locale'])
    .where('email_codes.id', '=', codeId)
    .where('consumedAt', 'is', null)
    .where('email_codes.createdAt', '>', addMilliseconds(now, -MAX_DELIVERY_DELAY_MS))
    .executeTakeFirst();
  if (!request?.email) return;

  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  await database
    .updateTable('email_codes')
    .set({ codeHash: await hash(code), expiresAt: getExpiry(now) })
    .where('id', '=', codeId)
    .execute();
  const composeMail = getCatalogue(request.locale).mail[request.purpose];
  await mailSender.send({ to: request.email, ...composeMail(code, CODE_LIFETIME_MINUTES) });
}

async function findCodeToAttempt(transaction: Transaction, scope: CodeScope, now: Date) {
  const codes = await lockRecentCodes(transaction, scope.userId, now);
  enforceDailyFailureLimit(codes, now);
  return codes.find(
    ({ purpose, consumedAt, expiresAt, failedAttemptCount }) =>
      purpose === scope.purpose &&
      consumedAt === null &&
      expiresAt > now &&
      failedAttemptCount < MAX_FAILURES_PER_CODE,
  );
}

/**
 * Consumes `code`, marks the address as verified and runs `onRedeemed` in the same transaction.
 * Throws code_invalid, or rate_limited after too many failures in a day.
 */
export async function redeemCode(
  { database, clock }: Services,
  scope: CodeScope,
  code: string,
  onRedeemed?: (transaction: Transaction) => Promise<void>,
) {
  const isRedeemed = await runTransaction(database, async (transaction) => {
    const now = clock.now();
    const stored = await findCodeToAttempt(transaction, scope, now);
    if (!stored?.codeHash) return false;

    if (!(await verify(stored.codeHash, code))) {
      await transaction
        .updateTable('email_codes')
        .set({ failedAttemptCount: stored.failedAttemptCount + 1 })
        .where('id', '=', stored.id)
        .execute();
      return false;
    }
    await invalidateCodes(transaction, scope, now);
    await transaction
      .updateTable('users')
      .set({ emailVerifiedAt: now })
      .where('id', '=', scope.userId)
      .execute();
    await onRedeemed?.(transaction);
    return true;
  });
  // Thrown after the commit, because a rollback would undo the count of the failed attempt.
  if (!isRedeemed) throw createInvalidCodeError();
}
