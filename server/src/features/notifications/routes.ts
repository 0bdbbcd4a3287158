import { z } from 'zod';
import { defineRoute } from '../../api/define-route.js';
import { listNotifications, markNotificationsRead } from './notifications.js';
import { getNotificationPrefs, registerPushToken, updateNotificationPrefs } from './prefs.js';
import {
  notificationCursorSchema,
  notificationListSchema,
  notificationPrefsSchema,
  notificationPrefsUpdateSchema,
  notificationsReadSchema,
  pushTokenRequestSchema,
} from './schemas.js';

export const notificationRoutes = [
  defineRoute({
    method: 'get',
    path: '/notifications',
    operationId: 'listNotifications',
    summary: "List the viewer's notifications, newest first",
    access: 'profile',
    query: z.object({ cursor: notificationCursorSchema }),
    response: notificationListSchema,
    handle: ({ viewer, query }, { database }) => listNotifications(database, viewer, query.cursor),
  }),
  defineRoute({
    method: 'post',
    path: '/notifications/read',
    operationId: 'markNotificationsRead',
    summary: "Mark some or all of the viewer's notifications as read",
    access: 'profile',
    body: notificationsReadSchema,
    handle: ({ viewer, body }, { database }) =>
      markNotificationsRead(database, viewer.id, body.ids),
  }),
  defineRoute({
    method: 'get',
    path: '/me/notification-prefs',
    operationId: 'getNotificationPrefs',
    summary: 'Get the notification types that are pushed to the viewer',
    access: 'profile',
    response: notificationPrefsSchema,
    handle: ({ viewer }, { database }) => getNotificationPrefs(database, viewer.id),
  }),
  defineRoute({
    method: 'patch',
    path: '/me/notification-prefs',
    operationId: 'updateNotificationPrefs',
    summary: 'Turn the pushes of a notification type on or off',
    access: 'profile',
    body: notificationPrefsUpdateSchema,
    response: notificationPrefsSchema,
    handle: ({ viewer, body }, { database }) => updateNotificationPrefs(database, viewer.id, body),
  }),
  defineRoute({
    method: 'put',
    path: '/me/push-token',
    operationId: 'registerPushToken',
    summary: "Register the device's APNs or FCM token for the lifetime of the current session",
    // Allowed before profile setup, so that the phone's previous user stops receiving pushes on it.
    access: 'session',
    body: pushTokenRequestSchema,
    handle: ({ viewer, body }, { database }) => registerPushToken(database, viewer, body),
  }),
];
