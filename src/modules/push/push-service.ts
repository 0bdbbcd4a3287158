import * as Notifications from 'expo-notifications';

import type { PushRegistration, PushService } from '@/shared/services/types';

import { createPermissionService } from '../permissions';
import { createChannels, displayNotification } from './notification-display';
import { parsePushData } from './push-data';
import { createPushEvents } from './push-events';
import { listenForTaps } from './tap-sources';

// notifee shows foreground pushes, so Expo must not show them as well.
const HIDDEN_BEHAVIOR: Notifications.NotificationBehavior = {
  shouldShowBanner: false,
  shouldShowList: false,
  shouldPlaySound: false,
  shouldSetBadge: false,
};

/** Installs listeners for the life of the process, so call it once, before the first render. */
export function createPushService(): PushService {
  const events = createPushEvents();
  let registration: PushRegistration | undefined;
  let reportedToken: string | undefined;

  // Requesting the token also fires the token listener, so each token arrives twice.
  function reportToken({ type, data }: Notifications.DevicePushToken) {
    const token = String(data);
    if (!registration || token === reportedToken) return;
    reportedToken = token;
    registration.onToken({ token, platform: type === 'ios' ? 'ios' : 'android' });
  }

  function handleForegroundPush(push: Notifications.Notification) {
    const data = parsePushData(push.request.content.data);
    if (!data || data.userId !== registration?.userId) return;
    events.emitReceive(data);
    void displayNotification(push, data);
  }

  Notifications.setNotificationHandler({ handleNotification: async () => HIDDEN_BEHAVIOR });
  Notifications.addNotificationReceivedListener(handleForegroundPush);
  Notifications.addPushTokenListener(reportToken);
  listenForTaps(events.emitOpen);

  return {
    ...createPermissionService(
      Notifications.getPermissionsAsync,
      Notifications.requestPermissionsAsync,
    ),
    onReceive: events.onReceive,
    onOpen: events.onOpen,
    async register(newRegistration) {
      registration = newRegistration;
      reportedToken = undefined;
      await createChannels(newRegistration.channelNames);
      // A token request after a sign-out would register the device again.
      if (registration) reportToken(await Notifications.getDevicePushTokenAsync());
    },
    async unregister() {
      registration = undefined;
      // FCM cannot delete its token offline, and that must not fail a sign-out. The server moves
      // the token away from this user when the next one registers it.
      await Promise.allSettled([
        Notifications.unregisterForNotificationsAsync(),
        Notifications.dismissAllNotificationsAsync(),
      ]);
    },
  };
}
