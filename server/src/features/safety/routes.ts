import { z } from 'zod';
import { defineRoute } from '../../api/define-route.js';
import { idSchema } from '../../infrastructure/http/validation.js';
import { blockUser, listBlockedUsers, unblockUser } from './blocks.js';
import { createReport } from './reports.js';
import {
  blockCreateSchema,
  blockCursorSchema,
  blockedUserListSchema,
  reportCreateSchema,
} from './schemas.js';

export const safetyRoutes = [
  defineRoute({
    method: 'post',
    path: '/reports',
    operationId: 'createReport',
    summary: 'Report a submission, comment or user; repeating an open report updates it',
    access: 'profile',
    rateLimit: 'reportPerUser',
    body: reportCreateSchema,
    handle: ({ viewer, body }, services) => createReport(services, viewer.id, body),
  }),
  defineRoute({
    method: 'get',
    path: '/blocks',
    operationId: 'listBlockedUsers',
    summary: 'List the users that the viewer blocks, latest first',
    access: 'profile',
    query: z.object({ cursor: blockCursorSchema }),
    response: blockedUserListSchema,
    handle: ({ viewer, query }, { database }) =>
      listBlockedUsers(database, viewer.id, query.cursor),
  }),
  defineRoute({
    method: 'post',
    path: '/blocks',
    operationId: 'blockUser',
    summary: 'Block a user, in both directions; idempotent',
    access: 'profile',
    rateLimit: 'blockPerUser',
    body: blockCreateSchema,
    handle: ({ viewer, body }, services) => blockUser(services, viewer.id, body.blockedId),
  }),
  defineRoute({
    method: 'delete',
    path: '/blocks',
    operationId: 'unblockUser',
    summary: "Remove the viewer's block of a user; idempotent",
    access: 'profile',
    query: z.object({ blockedId: idSchema }),
    handle: ({ viewer, query }, { database }) => unblockUser(database, viewer.id, query.blockedId),
  }),
];
