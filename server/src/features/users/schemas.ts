import { z } from 'zod';
import { AUTH_PROVIDERS } from '../../infrastructure/database/tables/accounts.js';
import { createListSchema } from '../../infrastructure/http/pagination.js';
import { allowNull, idSchema, timeSchema } from '../../infrastructure/http/validation.js';
import { localeSchema } from '../../locales/locale.js';
import { badgeProgressSchema } from '../badges/schemas.js';
import { photoKeySchema, photoSchema } from '../media/schemas.js';
import { handleSchema, handleStatusSchema } from './handles.js';

export const userSummarySchema = z
  .object({
    id: idSchema,
    handle: z.string().nullable().describe('Null for a deleted user'),
    avatarKey: z.string().nullable(),
  })
  .meta({ id: 'UserSummary' });

export const accountSchema = z
  .object({
    id: idSchema,
    handle: z.string().nullable().describe('Null until profile setup'),
    avatarKey: z.string().nullable(),
    email: z.string().nullable(),
    authProvider: z.enum(AUTH_PROVIDERS),
    isEmailVerified: z.boolean(),
    locale: localeSchema,
    totalPoints: z.int(),
    createdAt: timeSchema,
  })
  .meta({ id: 'Account' });

export const accountUpdateSchema = z
  .object({
    handle: handleSchema.optional(),
    avatarKey: photoKeySchema.nullable().optional(),
    locale: localeSchema.optional(),
  })
  .meta({ id: 'AccountUpdate' });

export const handleCheckSchema = z
  .object({ status: handleStatusSchema })
  .meta({ id: 'HandleCheck' });

export const profileSchema = z
  .object({
    id: idSchema,
    handle: z.string(),
    avatarKey: z.string().nullable(),
    totalPoints: z.int(),
    submissionCount: z.int(),
    bestRank: z.int().nullable(),
    createdAt: timeSchema,
    badges: z.array(badgeProgressSchema),
  })
  .meta({ id: 'Profile' });

const historyItemSchema = z
  .object({
    submissionId: idSchema,
    weekNumber: z.int(),
    photo: allowNull(photoSchema),
    voteCount: z.int(),
    finalRank: z.int().nullable(),
    isHidden: z.boolean().describe('Hidden submissions are listed to their author only'),
  })
  .meta({ id: 'HistoryItem' });

export const historyListSchema = createListSchema(historyItemSchema).meta({ id: 'HistoryList' });

export type Account = z.output<typeof accountSchema>;
export type AccountUpdate = z.output<typeof accountUpdateSchema>;
export type Profile = z.output<typeof profileSchema>;
