import { z } from 'zod';
import { defineRoute } from '../../api/define-route.js';
import { integerCursorSchema } from '../../infrastructure/http/pagination.js';
import { idSchema } from '../../infrastructure/http/validation.js';
import { getLeaderboard } from './leaderboard.js';
import { leaderboardSchema } from './schemas.js';

export const leaderboardRoutes = [
  defineRoute({
    method: 'get',
    path: '/leaderboard',
    operationId: 'getLeaderboard',
    summary: 'List the ranking of a challenge, by default the open one',
    access: 'profile',
    query: z.object({ challengeId: idSchema.optional(), cursor: integerCursorSchema }),
    response: leaderboardSchema,
    handle: ({ viewer, query }, services) => getLeaderboard(services, viewer, query),
  }),
];
