import axios from 'axios';
import { getRandomBytes } from 'expo-crypto';
import { Platform } from 'react-native';

import { parsePushData } from '@/modules/push/push-data';
import { createPushEvents } from '@/modules/push/push-events';
import type { PermissionService, PushData, PushService } from '@/shared/services/types';

const POLL_INTERVAL_MS = 2000;

type RecordedPush = { token: string; data: unknown };

function createToken(): string {
  return Array.from(getRandomBytes(32), (byte) => byte.toString(16).padStart(2, '0')).join('');
}

/** Receives the pushes that the dev server's fake sender recorded for this device's token. */
export function createFakePush(apiBaseUrl: string, permission: PermissionService) {
  const events = createPushEvents();
  const token = createToken();
  let pollTimer: ReturnType<typeof setInterval> | undefined;
  const receivedCountByUser = new Map<string, number>();

  async function pollPushes(userId: string) {
    const response = await axios.get<{ items: RecordedPush[] }>(`${apiBaseUrl}/dev/pushes`, {
      params: { userId },
      timeout: POLL_INTERVAL_MS,
    });
    const pushes = response.data.items.filter((push) => push.token === token);
    for (const push of pushes.slice(receivedCountByUser.get(userId))) {
      const data = parsePushData(push.data);
      if (data) events.emitReceive(data);
    }
    receivedCountByUser.set(userId, pushes.length);
  }

  const service: PushService = {
    ...permission,
    onReceive: events.onReceive,
    onOpen: events.onOpen,
    async register({ userId, onToken }) {
      clearInterval(pollTimer);
      // While the server is unreachable, pushes wait for a later poll.
      pollTimer = setInterval(() => void pollPushes(userId).catch(() => null), POLL_INTERVAL_MS);
      onToken({ token, platform: Platform.OS === 'android' ? 'android' : 'ios' });
    },
    unregister: async () => clearInterval(pollTimer),
  };

  return { service, openPush: (data: PushData) => events.emitOpen(data, 0) };
}
