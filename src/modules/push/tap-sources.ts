import notifee, { EventType, type Event, type Notification } from '@notifee/react-native';
import * as Notifications from 'expo-notifications';

import type { PushData } from '@/shared/services/types';

import { parsePushData } from './push-data';

/**
 * expo-notifications reports taps on pushes that the system showed, and notifee taps on those
 * that the app showed. A tap that launches the app can be reported twice.
 */
export function listenForTaps(onTap: (data: PushData, deliveredAt: number) => void): void {
  function reportSystemTap({ notification }: Notifications.NotificationResponse) {
    // Otherwise the response would be read again after a JavaScript reload.
    Notifications.clearLastNotificationResponse();
    const data = parsePushData(notification.request.content.data);
    if (data) onTap(data, notification.date);
  }

  function reportNotifeeTap(notification: Notification | undefined) {
    const data = parsePushData(notification?.data);
    if (data) onTap(data, Number(notification?.data?.deliveredAt));
  }

  function handleNotifeeEvent({ type, detail }: Event) {
    if (type === EventType.PRESS) reportNotifeeTap(detail.notification);
  }

  Notifications.addNotificationResponseReceivedListener(reportSystemTap);
  notifee.onForegroundEvent(handleNotifeeEvent);
  notifee.onBackgroundEvent(async (event) => handleNotifeeEvent(event));

  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) reportSystemTap(launchResponse);
  void notifee.getInitialNotification().then((launch) => reportNotifeeTap(launch?.notification));
}
