import { z } from 'zod';
import { createListSchema } from '../../infrastructure/http/pagination.js';
import { allowNull, idSchema } from '../../infrastructure/http/validation.js';
import { challengeSchema } from '../challenges/schemas.js';
import { photoSchema } from '../media/schemas.js';
import { userSummarySchema } from '../users/schemas.js';

export const leaderboardRowSchema = z
  .object({
    rank: z.int().describe('The true rank: rows across a block are left out, not renumbered'),
    submissionId: idSchema,
    voteCount: z.int(),
    author: userSummarySchema,
    photo: allowNull(photoSchema).describe('Null for a deleted user'),
  })
  .meta({ id: 'LeaderboardRow' });

export const leaderboardSchema = createListSchema(leaderboardRowSchema)
  .extend({ challenge: allowNull(challengeSchema), viewerRow: allowNull(leaderboardRowSchema) })
  .meta({ id: 'Leaderboard' });

export type LeaderboardRow = z.output<typeof leaderboardRowSchema>;
export type Leaderboard = z.output<typeof leaderboardSchema>;
