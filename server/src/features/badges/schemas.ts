import { z } from 'zod';
import { BADGE_CODES } from '../../infrastructure/database/tables/contest.js';
import { idSchema } from '../../infrastructure/http/validation.js';

export const MAX_NEW_BADGE_COUNT = 100;

const badgeCodeSchema = z.enum(BADGE_CODES).meta({ id: 'BadgeCode' });

export const newBadgeSchema = z
  .object({
    id: idSchema,
    code: badgeCodeSchema,
    points: z.int().describe('The points that came with the badge'),
    submissionId: idSchema.nullable(),
  })
  .meta({ id: 'NewBadge' });

export const badgeProgressSchema = z
  .object({
    code: badgeCodeSchema,
    awardCount: z.int().describe('0 while the badge is locked'),
    weekNumber: z.int().nullable().describe('The week of the latest award'),
    progress: z.int(),
    threshold: z.int().nullable().describe('Null for a badge that is awarded per challenge'),
  })
  .meta({ id: 'BadgeProgress' });

export const badgeAcknowledgementSchema = z
  .object({ ids: z.array(idSchema).max(MAX_NEW_BADGE_COUNT) })
  .meta({ id: 'BadgeAcknowledgement' });

export type NewBadge = z.output<typeof newBadgeSchema>;
export type BadgeProgress = z.output<typeof badgeProgressSchema>;
