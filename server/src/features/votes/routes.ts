import { z } from 'zod';
import { defineRoute } from '../../api/define-route.js';
import { ApiError } from '../../infrastructure/http/api-error.js';
import { idParamsSchema } from '../../infrastructure/http/validation.js';
import { castVote } from './votes.js';

export const voteRoutes = [
  defineRoute({
    method: 'post',
    path: '/submissions/:id/votes',
    operationId: 'castVote',
    summary: "Vote for another user's submission in the open challenge",
    access: 'profile',
    params: idParamsSchema,
    response: z.object({ voteCount: z.int() }).meta({ id: 'VoteResult' }),
    status: 201,
    handle({ viewer, params }, services) {
      if (!viewer.isEmailVerified) {
        throw new ApiError('email_unverified', 'Verify the address with POST /auth/verification');
      }
      return castVote(services, viewer.id, params.id);
    },
  }),
  defineRoute({
    method: 'delete',
    path: '/submissions/:id/votes',
    operationId: 'deleteVote',
    summary: 'Always answers 405, because votes are final',
    access: 'profile',
    params: idParamsSchema,
    openApi: { responses: {} },
    handle() {
      throw new ApiError('method_not_allowed', 'Votes are final', { headers: { Allow: 'POST' } });
    },
  }),
];
