import { z } from 'zod';
import { OVEN_TYPES } from '../../infrastructure/database/tables/contest.js';
import { createListSchema, integerCursorSchema } from '../../infrastructure/http/pagination.js';
import { createTextSchema, idSchema, timeSchema } from '../../infrastructure/http/validation.js';
import { photoKeySchema, photoSchema } from '../media/schemas.js';
import { userSummarySchema } from '../users/schemas.js';

const MAX_PHOTO_COUNT = 4;

const ovenTypeSchema = z.enum(OVEN_TYPES).meta({ id: 'OvenType' });

const detailsSchema = z.object({
  ingredients: createTextSchema({ minLength: 1, maxLength: 500 }),
  ovenType: ovenTypeSchema,
  description: createTextSchema({ maxLength: 1000 })
    .nullable()
    .overwrite((description) => description || null)
    .optional(),
});

export const submissionCreateSchema = z
  .object({
    challengeId: idSchema,
    photoKeys: z
      .array(photoKeySchema)
      .min(1)
      .max(MAX_PHOTO_COUNT)
      .refine((keys) => new Set(keys).size === keys.length, 'Must not repeat a key'),
    ...detailsSchema.shape,
  })
  .meta({ id: 'SubmissionCreate' });

export const submissionUpdateSchema = detailsSchema.partial().meta({ id: 'SubmissionUpdate' });

export const feedQuerySchema = z.object({
  challengeId: idSchema.optional(),
  order: z.enum(['shuffle', 'newest']).optional(),
  cursor: integerCursorSchema,
});

export const submissionSchema = z
  .object({
    id: idSchema,
    challengeId: idSchema,
    weekNumber: z.int(),
    closesAt: timeSchema,
    author: userSummarySchema,
    photos: z.array(photoSchema),
    ingredients: z.string(),
    ovenType: ovenTypeSchema,
    description: z.string().nullable(),
    voteCount: z.int(),
    commentCount: z.int(),
    hasVoted: z.boolean(),
    finalRank: z.int().nullable(),
    createdAt: timeSchema,
  })
  .meta({ id: 'Submission' });

export const submissionListSchema = createListSchema(submissionSchema).meta({
  id: 'SubmissionList',
});

export type Submission = z.output<typeof submissionSchema>;
export type SubmissionCreate = z.output<typeof submissionCreateSchema>;
export type SubmissionUpdate = z.output<typeof submissionUpdateSchema>;
export type FeedQuery = z.output<typeof feedQuerySchema>;
