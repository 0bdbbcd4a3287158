import { defineRoute } from '../../api/define-route.js';
import { acknowledgeBadges } from './badges.js';
import { badgeAcknowledgementSchema } from './schemas.js';

export const badgeRoutes = [
  defineRoute({
    method: 'post',
    path: '/me/badge-acknowledgements',
    operationId: 'acknowledgeBadges',
    summary: 'Mark new badges as shown',
    access: 'profile',
    body: badgeAcknowledgementSchema,
    handle: ({ viewer, body }, services) => acknowledgeBadges(services, viewer.id, body.ids),
  }),
];
