import { z } from 'zod';
import { defineRoute } from '../../api/define-route.js';
import { integerCursorSchema } from '../../infrastructure/http/pagination.js';
import { idParamsSchema } from '../../infrastructure/http/validation.js';
import { getAccount, updateAccount } from './accounts.js';
import { getHandleStatus } from './handles.js';
import { getProfile, listHistory } from './profiles.js';
import {
  accountSchema,
  accountUpdateSchema,
  handleCheckSchema,
  historyListSchema,
  profileSchema,
} from './schemas.js';

export const userRoutes = [
  defineRoute({
    method: 'get',
    path: '/me',
    operationId: 'getAccount',
    summary: "Get the viewer's account",
    access: 'session',
    response: accountSchema,
    handle: ({ viewer }, { database }) => getAccount(database, viewer.id),
  }),
  defineRoute({
    method: 'patch',
    path: '/me',
    operationId: 'updateAccount',
    summary: "Change the viewer's handle, avatar or locale",
    access: 'session',
    body: accountUpdateSchema,
    response: accountSchema,
    handle: ({ viewer, body }, services) => updateAccount(services, viewer.id, body),
  }),
  defineRoute({
    method: 'get',
    path: '/handles/check',
    operationId: 'checkHandle',
    summary: 'Check whether the viewer can take a handle',
    access: 'session',
    query: z.object({ h: z.string() }),
    response: handleCheckSchema,
    async handle({ viewer, query }, { database }) {
      return { status: await getHandleStatus(database, viewer.id, query.h) };
    },
  }),
  defineRoute({
    method: 'get',
    path: '/users/:id',
    operationId: 'getProfile',
    summary: "Get a user's profile with badge progress",
    access: 'profile',
    params: idParamsSchema,
    response: profileSchema,
    handle: ({ viewer, params }, { database }) => getProfile(database, viewer.id, params.id),
  }),
  defineRoute({
    method: 'get',
    path: '/users/:id/submissions',
    operationId: 'listHistory',
    summary: "List a user's submissions, latest challenge first",
    access: 'profile',
    params: idParamsSchema,
    query: z.object({ cursor: integerCursorSchema }),
    response: historyListSchema,
    handle: ({ viewer, params, query }, { database }) =>
      listHistory(database, viewer.id, params.id, query.cursor),
  }),
];
