import { z } from 'zod';
import {
  REPORT_REASONS,
  REPORT_TARGET_TYPES,
} from '../../infrastructure/database/tables/safety.js';
import { createCursorSchema, createListSchema } from '../../infrastructure/http/pagination.js';
import { createTextSchema, idSchema, timeSchema } from '../../infrastructure/http/validation.js';
import { userSummarySchema } from '../users/schemas.js';

export const reportTargetSchema = z.object({
  targetType: z.enum(REPORT_TARGET_TYPES).meta({ id: 'ReportTargetType' }),
  targetId: idSchema,
});

export const reportCreateSchema = reportTargetSchema
  .extend({
    reason: z.enum(REPORT_REASONS).meta({ id: 'ReportReason' }),
    note: createTextSchema({ maxLength: 300 }).optional(),
  })
  .meta({ id: 'ReportCreate' });

export const blockCreateSchema = z.object({ blockedId: idSchema }).meta({ id: 'BlockCreate' });

export const blockCursorSchema = createCursorSchema(
  z.object({ createdAt: timeSchema, id: idSchema }),
);

export const blockedUserListSchema = createListSchema(userSummarySchema).meta({
  id: 'BlockedUserList',
});

export type ReportTarget = z.output<typeof reportTargetSchema>;
export type ReportCreate = z.output<typeof reportCreateSchema>;
export type BlockCursor = z.output<typeof blockCursorSchema>;
