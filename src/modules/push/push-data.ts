import { z } from 'zod/v3';

import type { PushData } from '@/shared/services/types';

// `targetId` becomes part of a route, so nothing but a UUID may pass.
const pushDataSchema = z.object({
  notificationId: z.string().uuid(),
  userId: z.string().uuid(),
  type: z.enum(['vote', 'comment', 'challenge', 'result']),
  targetId: z.string().uuid(),
});

/** Returns `undefined` for a payload that this version of the app does not understand. */
export function parsePushData(payload: unknown): PushData | undefined {
  return pushDataSchema.safeParse(payload).data;
}
