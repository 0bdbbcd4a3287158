import { z } from 'zod';
import { defineRoute } from '../../api/define-route.js';
import { integerCursorSchema } from '../../infrastructure/http/pagination.js';
import { idParamsSchema } from '../../infrastructure/http/validation.js';
import { createComment, deleteComment } from './comment-writes.js';
import { listComments } from './comments.js';
import { commentCreateSchema, commentListSchema, commentSchema } from './schemas.js';

export const commentRoutes = [
  defineRoute({
    method: 'get',
    path: '/submissions/:id/comments',
    operationId: 'listComments',
    summary: 'List the latest comments, oldest first; nextCursor leads to earlier ones',
    access: 'profile',
    params: idParamsSchema,
    query: z.object({ cursor: integerCursorSchema }),
    response: commentListSchema,
    handle: ({ viewer, params, query }, { database }) =>
      listComments(database, viewer.id, params.id, query.cursor),
  }),
  defineRoute({
    method: 'post',
    path: '/submissions/:id/comments',
    operationId: 'createComment',
    summary: 'Comment on a submission of any challenge',
    access: 'profile',
    rateLimit: 'commentPerUser',
    params: idParamsSchema,
    body: commentCreateSchema,
    response: commentSchema,
    status: 201,
    handle: ({ viewer, params, body }, services) =>
      createComment(services, viewer.id, params.id, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/comments/:id',
    operationId: 'deleteComment',
    summary: "Delete one of the viewer's comments",
    access: 'profile',
    params: idParamsSchema,
    handle: ({ viewer, params }, services) => deleteComment(services, viewer.id, params.id),
  }),
];
