import { randomBytes, randomUUID } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';
import { addMilliseconds, HOUR_MS } from '../../infrastructure/clock.js';
import { runTransaction, type Database } from '../../infrastructure/database/database.js';
import { hashSha256 } from '../../infrastructure/hash.js';
import type { Services } from '../../services.js';

export const MODERATOR_SESSION_LIFETIME_MS = 12 * HOUR_MS;

type Credentials = { email: string; password: string };

function findModerator(database: Database, email: string) {
  return database
    .selectFrom('moderators')
    .select(['id', 'passwordHash'])
    .where('email', '=', email)
    .executeTakeFirst();
}

async function deleteSessions(database: Database, moderatorId: string) {
  await database.deleteFrom('moderator_sessions').where('moderatorId', '=', moderatorId).execute();
}

/** Creates the moderator, or replaces the password of an existing one and ends their sessions. */
export async function saveModerator(
  database: Database,
  { email, password }: Credentials,
  now: Date,
) {
  const passwordHash = await hash(password);
  return runTransaction(database, async (transaction) => {
    const existing = await findModerator(transaction, email);
    const id = existing?.id ?? randomUUID();
    await transaction
      .insertInto('moderators')
      .values({ id, email, passwordHash, createdAt: now })
      .onDuplicateKeyUpdate({ passwordHash })
      .execute();
    await deleteSessions(transaction, id);
    return { isNew: !existing?.passwordHash };
  });
}

/** Ends the moderator's sessions and sign-in. The row stays, because audit events refer to it. */
export async function removeModerator(database: Database, email: string) {
  await runTransaction(database, async (transaction) => {
    const moderator = await findModerator(transaction, email);
    if (!moderator?.passwordHash) throw new Error(`No moderator has the email ${email}`);

    await transaction
      .updateTable('moderators')
      .set({ passwordHash: null })
      .where('id', '=', moderator.id)
      .execute();
    await deleteSessions(transaction, moderator.id);
  });
}

/** Returns the session token, or undefined for incorrect credentials. */
export async function signInModerator(
  { database, clock }: Services,
  { email, password }: Credentials,
) {
  const moderator = await findModerator(database, email);
  if (!moderator?.passwordHash) {
    // Costs as much as a verification, so the response time does not reveal who is a moderator.
    await hash(password);
    return;
  }
  if (!(await verify(moderator.passwordHash, password))) return;

  const token = randomBytes(32).toString('base64url');
  const expiresAt = addMilliseconds(clock.now(), MODERATOR_SESSION_LIFETIME_MS);
  await database
    .insertInto('moderator_sessions')
    .values({ tokenHash: hashSha256(token), moderatorId: moderator.id, expiresAt })
    .execute();
  return token;
}

export function findSessionModerator({ database, clock }: Services, token: string) {
  return database
    .selectFrom('moderator_sessions')
    .innerJoin('moderators', 'moderators.id', 'moderator_sessions.moderatorId')
    .select(['id', 'email'])
    .where('tokenHash', '=', hashSha256(token))
    .where('expiresAt', '>', clock.now())
    .where('passwordHash', 'is not', null)
    .executeTakeFirst();
}

export async function signOutModerator(database: Database, token: string) {
  await database
    .deleteFrom('moderator_sessions')
    .where('tokenHash', '=', hashSha256(token))
    .execute();
}
