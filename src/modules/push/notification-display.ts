import notifee, { AndroidImportance } from '@notifee/react-native';
import type { Notification } from 'expo-notifications';
import { Platform } from 'react-native';

import type { PushData, PushRegistration } from '@/shared/services/types';

// The server names these channels in its FCM messages.
const ACTIVITY_CHANNEL_ID = 'activity';
const CONTEST_CHANNEL_ID = 'contest';

/** Creating an existing channel renames it, which applies a language change. No effect on iOS. */
export async function createChannels(names: PushRegistration['channelNames']): Promise<void> {
  await notifee.createChannels([
    {
      id: ACTIVITY_CHANNEL_ID,
      name: names.activity,
      importance: AndroidImportance.HIGH,
      sound: 'default',
    },
    {
      id: CONTEST_CHANNEL_ID,
      name: names.contest,
      importance: AndroidImportance.LOW,
      vibration: false,
    },
  ]);
}

/** notifee renders text as HTML on Android, and a comment must show as it was typed. */
function escapeText(text: string | null): string | undefined {
  if (Platform.OS !== 'android') return text ?? undefined;
  return text?.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('>', '&gt;');
}

export async function displayNotification(push: Notification, data: PushData): Promise<void> {
  const { title, body } = push.request.content;
  const isActivity = data.type === 'vote' || data.type === 'comment';
  await notifee.displayNotification({
    // A notification replaces the one shown with the same id.
    id: data.type === 'vote' ? `vote-${data.targetId}` : data.notificationId,
    title: escapeText(title),
    body: escapeText(body),
    data: { ...data, deliveredAt: String(push.date) },
    android: {
      channelId: isActivity ? ACTIVITY_CHANNEL_ID : CONTEST_CHANNEL_ID,
      // The expo-notifications config plugin generates this drawable.
      smallIcon: 'notification_icon',
      pressAction: { id: 'default' },
    },
    ios: isActivity ? { sound: 'default' } : {},
  });
}
