import type { PushPlatform, PushSender } from './push-sender.js';

/** Routes each message to its platform's sender, and rejects it if that platform has none. */
export function createPushDispatcher(
  senders: Partial<Record<PushPlatform, PushSender>>,
): PushSender {
  return {
    async send(message) {
      const sender = senders[message.platform];
      if (!sender) {
        return { status: 'rejected', reason: `No push sender configured for ${message.platform}` };
      }
      return sender.send(message);
    },
    close() {
      senders.ios?.close?.();
      senders.android?.close?.();
    },
  };
}
