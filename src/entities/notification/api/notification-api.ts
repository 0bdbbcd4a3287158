import { callApi } from '@/shared/api/call-api';
import type { Schemas } from '@/shared/api/schemas';

export function fetchNotifications(cursor: string | undefined, signal: AbortSignal) {
  return callApi('get', '/notifications', { query: { cursor }, signal });
}

export function markNotificationsRead(selection: Schemas['NotificationsRead']) {
  return callApi('post', '/notifications/read', { body: selection });
}

export function fetchNotificationPrefs() {
  return callApi('get', '/me/notification-prefs');
}

export function updateNotificationPrefs(update: Schemas['NotificationPrefsUpdate']) {
  return callApi('patch', '/me/notification-prefs', { body: update });
}

export function savePushToken(token: Schemas['PushTokenRequest']) {
  return callApi('put', '/me/push-token', { body: token });
}
