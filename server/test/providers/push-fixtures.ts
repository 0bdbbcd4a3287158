import type { PushMessage } from '../../src/infrastructure/push/push-sender.js';

export function buildPushMessage(overrides: Partial<PushMessage> = {}): PushMessage {
  return {
    token: 'ab12'.repeat(16),
    platform: 'ios',
    title: 'New vote',
    body: 'Someone voted for your pizza.',
    data: {
      notificationId: '0b0e6a52-6a3f-4c56-9d0c-1f6f3f1c0001',
      userId: '0b0e6a52-6a3f-4c56-9d0c-1f6f3f1c0002',
      type: 'vote',
      targetId: '0b0e6a52-6a3f-4c56-9d0c-1f6f3f1c0003',
    },
    collapseId: 'vote:0b0e6a52-6a3f-4c56-9d0c-1f6f3f1c0003',
    silent: false,
    ...overrides,
  };
}

/** JSON encodes a control character in 6 bytes, the maximum for one code point. */
export const OVERSIZED_TEXT = '\u0001'.repeat(5000);
