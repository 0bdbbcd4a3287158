import { z } from 'zod';
import { CHALLENGE_STATUSES } from '../../infrastructure/database/tables/contest.js';
import { createListSchema } from '../../infrastructure/http/pagination.js';
import { idSchema, timeSchema } from '../../infrastructure/http/validation.js';

export const challengeSchema = z
  .object({
    id: idSchema,
    weekNumber: z.int(),
    title: z.string(),
    theme: z.string(),
    opensAt: timeSchema,
    closesAt: timeSchema,
    status: z.enum(CHALLENGE_STATUSES),
    submissionCount: z.int(),
  })
  .meta({ id: 'Challenge' });

export const challengeListSchema = createListSchema(challengeSchema).meta({ id: 'ChallengeList' });

export type Challenge = z.output<typeof challengeSchema>;
