import { z } from 'zod';

import type { PushData } from '@/shared/services/types';

// `targetId` becomes part of a route, so nothing but a UUID may pass.
const pushDataSchema = z.object({
  notificationId: z.guid(),
  userId: z.guid(),
  type: z.enum(['vote', 'comment', 'challenge', 'result']),
  targetId: z.guid(),
});

/** Returns `undefined` for a payload that this version of the app does not understand. */
export function parsePushData(payload: unknown): PushData | undefined {
  return pushDataSchema.safeParse(payload).data;
}
