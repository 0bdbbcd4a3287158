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

export function isHandleReserved(handle: string) {
  return RESERVED_HANDLES.has(handle);
}

/** The viewer's own handle is available to them. */
export async function getHandleStatus(
  database: Database,
  viewerId: string,
  input: string,
): Promise<z.output<typeof handleStatusSchema>> {
  const { data: handle } = handleSchema.safeParse(input);
  if (handle === undefined) return 'invalid';
  if (isHandleReserved(handle)) return 'taken';

  const owner = await database
    .selectFrom('users')
    .select('id')
    .where('handle', '=', handle)
    .executeTakeFirst();
  return owner && owner.id !== viewerId ? 'taken' : 'available';
}
