import { z } from 'zod';
import { createCursorSchema, createListSchema } from '../../infrastructure/http/pagination.js';
import { allowNull, idSchema, timeSchema } from '../../infrastructure/http/validation.js';
import { photoSchema } from '../media/schemas.js';
import { userSummarySchema } from '../users/schemas.js';

const baseSchema = z.object({
  id: idSchema,
  targetId: idSchema.describe('The submission for vote and comment, else the challenge'),
  read: z.boolean(),
  createdAt: timeSchema,
});
const photo = allowNull(photoSchema).describe('Null without a visible submission');

const notificationSchema = z
  .discriminatedUnion('type', [
    baseSchema.extend({ type: z.literal('vote'), voteCount: z.int(), photo }),
    baseSchema.extend({
      type: z.literal('comment'),
      author: userSummarySchema,
      body: z.string(),
      photo,
    }),
    baseSchema.extend({ type: z.literal('challenge'), weekNumber: z.int(), title: z.string() }),
    baseSchema.extend({
      type: z.literal('result'),
      weekNumber: z.int(),
      finalRank: z.int().nullable(),
      points: z.int(),
      photo,
    }),
  ])
  .meta({ id: 'Notification' });

export const notificationListSchema = createListSchema(notificationSchema)
  .extend({ unreadCount: z.int() })
  .meta({ id: 'NotificationList' });

export const notificationCursorSchema = createCursorSchema(
  z.object({ createdAt: timeSchema.transform((time) => new Date(time)), id: idSchema }),
);

export const notificationsReadSchema = z
  .object({ ids: z.array(idSchema).max(1000).optional().describe('Omit to mark all') })
  .meta({ id: 'NotificationsRead' });

export const notificationPrefsSchema = z
  .object({
    votes: z.boolean(),
    comments: z.boolean(),
    challenges: z.boolean(),
    results: z.boolean(),
  })
  .meta({ id: 'NotificationPrefs' });

export const notificationPrefsUpdateSchema = notificationPrefsSchema
  .partial()
  .meta({ id: 'NotificationPrefsUpdate' });

export const pushTokenRequestSchema = z
  .object({
    token: z
      .string()
      .max(512)
      .regex(/^[!-~]+$/, 'Must be printable ASCII without spaces'),
    platform: z.enum(['ios', 'android']),
  })
  .meta({ id: 'PushTokenRequest' });

export type Notification = z.output<typeof notificationSchema>;
export type NotificationCursor = z.output<typeof notificationCursorSchema>;
export type NotificationPrefs = z.output<typeof notificationPrefsSchema>;
export type PushTokenRequest = z.output<typeof pushTokenRequestSchema>;
