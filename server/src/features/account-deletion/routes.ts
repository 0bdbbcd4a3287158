import { defineRoute } from '../../api/define-route.js';
import { deleteAccount } from './account-deletion.js';

export const accountDeletionRoutes = [
  defineRoute({
    method: 'delete',
    path: '/me',
    operationId: 'deleteAccount',
    summary: "Delete the viewer's account; finished challenges keep an anonymous rank",
    access: 'session',
    handle: ({ viewer }, services) => deleteAccount(services, viewer.id),
  }),
];
