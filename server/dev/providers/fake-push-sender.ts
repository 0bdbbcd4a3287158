import type { PushMessage, PushSender } from '../../src/infrastructure/push/push-sender.js';

type FakePushSender = PushSender & {
  /** Oldest first. */
  messages: PushMessage[];
};

/** Records every message and reports it as sent. */
export function createFakePushSender(): FakePushSender {
  const messages: PushMessage[] = [];
  return {
    messages,
    send(message) {
      messages.push(message);
      return Promise.resolve({ status: 'sent' });
    },
  };
}
