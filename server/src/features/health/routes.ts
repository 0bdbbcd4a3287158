import { sql } from 'kysely';
import { z } from 'zod';
import { defineRoute } from '../../api/define-route.js';

const healthSchema = z.object({ status: z.literal('ok') }).meta({ id: 'Health' });
const HEALTHY = { status: 'ok' } as const;

export const healthRoutes = [
  defineRoute({
    method: 'get',
    path: '/health/live',
    operationId: 'checkLiveness',
    summary: 'Succeeds while the process serves requests',
    access: 'public',
    response: healthSchema,
    handle: () => Promise.resolve(HEALTHY),
  }),
  defineRoute({
    method: 'get',
    path: '/health/ready',
    operationId: 'checkReadiness',
    summary: 'Succeeds while the database answers',
    access: 'public',
    response: healthSchema,
    async handle(_input, { database }) {
      await sql`SELECT 1`.execute(database);
      return HEALTHY;
    },
  }),
];
