export { useMarkAllRead, useMarkRead } from './hooks/use-mark-read';
export { useNotificationPrefs, useUpdateNotificationPrefs } from './hooks/use-notification-prefs';
export { useNotifications } from './hooks/use-notifications';
export { usePushPermission } from './hooks/use-push-permission';
export { useSavePushToken } from './hooks/use-save-push-token';
export { getUnreadCount } from './model/notification-cache';
export { createTargetLink, openLink } from './model/target-link';
