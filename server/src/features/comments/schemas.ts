import { z } from 'zod';
import { createListSchema } from '../../infrastructure/http/pagination.js';
import { createTextSchema, idSchema, timeSchema } from '../../infrastructure/http/validation.js';
import { userSummarySchema } from '../users/schemas.js';

export const commentSchema = z
  .object({
    id: idSchema,
    submissionId: idSchema,
    author: userSummarySchema,
    body: z.string(),
    createdAt: timeSchema,
  })
  .meta({ id: 'Comment' });

export const commentListSchema = createListSchema(commentSchema).meta({ id: 'CommentList' });

export const commentCreateSchema = z
  .object({
    id: idSchema.optional().describe('A request that repeats an id returns the stored comment'),
    body: createTextSchema({ minLength: 1, maxLength: 300 }),
  })
  .meta({ id: 'CommentCreate' });

export type Comment = z.output<typeof commentSchema>;
export type CommentCreate = z.output<typeof commentCreateSchema>;
