import { z } from 'zod';
import type { Database } from '../../infrastructure/database/database.js';

const MIN_LENGTH = 3;
const MAX_LENGTH = 20;
const RESERVED_HANDLES = new Set(['admin', 'moderator', 'support', 'fornada', 'deleted_baker']);

export const handleSchema = z
  .string()
  .overwrite((handle) => handle.trim().replace(/^@/, '').toLowerCase())
  .min(MIN_LENGTH)
  .max(MAX_LENGTH)
  .refine((handle) => /^[a-z0-9_]*$/.test(handle), 'Must contain only a-z, 0-9 and _');

export const handleStatusSchema = z.enum(['available', 'taken', 'invalid']);

/** The detail of a resetHandle audit event. Stored events are matched by it, so it cannot change. */
export function formatResetDetail(previousHandle: string) {
  return `Was @${previousHandle}`;
}

/** True for a reserved handle, and for one that a moderator took from this user. */
export async function isHandleForbidden(database: Database, userId: string, handle: string) {
  if (RESERVED_HANDLES.has(handle)) return true;

  const resetEvent = await database
    .selectFrom('audit_events')
    .select('id')
    .where('targetUserId', '=', userId)
    .where('action', '=', 'resetHandle')
    .where('detail', '=', formatResetDetail(handle))
    .executeTakeFirst();
  return resetEvent !== undefined;
}

/** The viewer's own handle is available to them. */
export async function getHandleStatus(
  database: Database,
  viewerId: string,
  input: string,
): Promise<z.output<typeof handleStatusSchema>> {
  const { data: handle } = handleSchema.safeParse(input);
  if (handle === undefined) return 'invalid';
  if (await isHandleForbidden(database, viewerId, handle)) return 'taken';

  const owner = await database
    .selectFrom('users')
    .select('id')
    .where('handle', '=', handle)
    .executeTakeFirst();
  return owner && owner.id !== viewerId ? 'taken' : 'available';
}
