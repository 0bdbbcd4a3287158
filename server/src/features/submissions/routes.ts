import { defineRoute } from '../../api/define-route.js';
import { idParamsSchema } from '../../infrastructure/http/validation.js';
import { listFeed } from './feed.js';
import {
  feedQuerySchema,
  submissionCreateSchema,
  submissionListSchema,
  submissionSchema,
  submissionUpdateSchema,
} from './schemas.js';
import { createSubmission, deleteSubmission, updateSubmission } from './submission-writes.js';
import { getSubmission } from './submissions.js';

// Each write locks the challenge exclusively, so an unlimited one could stall every vote.
export const submissionRoutes = [
  defineRoute({
    method: 'get',
    path: '/submissions',
    operationId: 'listSubmissions',
    summary: 'List the feed of a challenge, by default the open one in shuffle order',
    access: 'profile',
    query: feedQuerySchema,
    response: submissionListSchema,
    handle: ({ viewer, query }, services) => listFeed(services, viewer.id, query),
  }),
  defineRoute({
    method: 'post',
    path: '/submissions',
    operationId: 'createSubmission',
    summary: 'Enter the open challenge',
    access: 'profile',
    rateLimit: 'submissionWritePerUser',
    body: submissionCreateSchema,
    response: submissionSchema,
    status: 201,
    handle: ({ viewer, body }, services) => createSubmission(services, viewer.id, body),
  }),
  defineRoute({
    method: 'get',
    path: '/submissions/:id',
    operationId: 'getSubmission',
    summary: 'Get a submission',
    access: 'profile',
    params: idParamsSchema,
    response: submissionSchema,
    handle: ({ viewer, params }, { database }) => getSubmission(database, viewer.id, params.id),
  }),
  defineRoute({
    method: 'patch',
    path: '/submissions/:id',
    operationId: 'updateSubmission',
    summary: "Edit the details of the viewer's submission while its challenge is open",
    access: 'profile',
    rateLimit: 'submissionWritePerUser',
    params: idParamsSchema,
    body: submissionUpdateSchema,
    response: submissionSchema,
    handle: ({ viewer, params, body }, services) =>
      updateSubmission(services, viewer.id, params.id, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/submissions/:id',
    operationId: 'deleteSubmission',
    summary: "Delete the viewer's submission while its challenge is open",
    access: 'profile',
    rateLimit: 'submissionWritePerUser',
    params: idParamsSchema,
    handle: ({ viewer, params }, services) => deleteSubmission(services, viewer.id, params.id),
  }),
];
