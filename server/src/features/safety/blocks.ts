import { sql, type SqlBool } from 'kysely';
import { runTransaction, type Database } from '../../infrastructure/database/database.js';
import { createFieldError } from '../../infrastructure/http/api-error.js';
import { toPage } from '../../infrastructure/http/pagination.js';
import type { Services } from '../../services.js';
import type { BlockCursor } from './schemas.js';
import { lockActiveUser, lockUser } from './user-locks.js';

const PAGE_SIZE = 50;

export async function blockUser(
  { database, clock }: Services,
  blockerId: string,
  blockedId: string,
) {
  if (blockedId === blockerId) {
    throw createFieldError('validation_failed', 'blockedId', "Must not be the viewer's own id");
  }
  await runTransaction(database, async (transaction) => {
    await lockActiveUser(transaction, blockerId);
    await lockUser(transaction, blockedId, 'shared');
    await transaction
      .insertInto('blocks')
      .values({ blockerId, blockedId, createdAt: clock.now() })
      .onDuplicateKeyUpdate({ blockerId })
      .execute();
  });
}

export async function unblockUser(database: Database, blockerId: string, blockedId: string) {
  await database
    .deleteFrom('blocks')
    .where((eb) => eb.and({ blockerId, blockedId }))
    .execute();
}

export async function listBlockedUsers(database: Database, blockerId: string, cursor: BlockCursor) {
  let query = database
    .selectFrom('blocks')
    .innerJoin('users', 'users.id', 'blocks.blockedId')
    .select(['id', 'handle', 'avatarKey', 'blocks.createdAt'])
    .where('blockerId', '=', blockerId)
    .orderBy('blocks.createdAt', 'desc')
    .orderBy('blockedId', 'desc')
    .limit(PAGE_SIZE + 1);
  if (cursor) {
    query = query.where(
      sql<SqlBool>`(blocks.createdAt, blockedId) < (${new Date(cursor.createdAt)}, ${cursor.id})`,
    );
  }
  return toPage(
    await query.execute(),
    PAGE_SIZE,
    ({ createdAt, id }) => ({ createdAt, id }),
    ({ id, handle, avatarKey }) => ({ id, handle, avatarKey }),
  );
}
