import { z } from 'zod';
import { defineRoute } from '../../api/define-route.js';
import { integerCursorSchema } from '../../infrastructure/http/pagination.js';
import { listFinishedChallenges } from './challenges.js';
import { currentChallengeSchema, getCurrentChallenge } from './current-challenge.js';
import { challengeListSchema } from './schemas.js';

export const challengeRoutes = [
  defineRoute({
    method: 'get',
    path: '/challenges/current',
    operationId: 'getCurrentChallenge',
    summary: "Get the open challenge, its neighbours and the viewer's state",
    access: 'profile',
    response: currentChallengeSchema,
    handle: ({ viewer }, services) => getCurrentChallenge(services, viewer),
  }),
  defineRoute({
    method: 'get',
    path: '/challenges',
    operationId: 'listFinishedChallenges',
    summary: 'List the challenges that have results, latest first',
    access: 'profile',
    query: z.object({ cursor: integerCursorSchema }),
    response: challengeListSchema,
    handle: ({ viewer, query }, { database }) =>
      listFinishedChallenges(database, viewer.locale, query.cursor),
  }),
];
