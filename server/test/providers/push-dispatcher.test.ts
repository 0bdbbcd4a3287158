import { describe, expect, it, vi } from 'vitest';
import { createFakePushSender } from '../../dev/providers/fake-push-sender.js';
import { createPushDispatcher } from '../../src/infrastructure/push/push-dispatcher.js';
import { buildPushMessage } from './push-fixtures.js';

describe('push dispatcher', () => {
  it('routes each message to the sender of its platform', async () => {
    const senders = { ios: createFakePushSender(), android: createFakePushSender() };
    const dispatcher = createPushDispatcher(senders);

    await dispatcher.send(buildPushMessage({ platform: 'ios' }));
    await dispatcher.send(buildPushMessage({ platform: 'android' }));

    expect(senders.ios.messages).toMatchObject([{ platform: 'ios' }]);
    expect(senders.android.messages).toMatchObject([{ platform: 'android' }]);
  });

  it('rejects a message for an unconfigured platform', async () => {
    const dispatcher = createPushDispatcher({ ios: createFakePushSender() });

    expect(await dispatcher.send(buildPushMessage({ platform: 'android' }))).toEqual({
      status: 'rejected',
      reason: 'No push sender configured for android',
    });
  });

  it('closes the configured senders', () => {
    const close = vi.fn();
    const ios = { ...createFakePushSender(), close };

    createPushDispatcher({ ios, android: undefined }).close?.();

    expect(close).toHaveBeenCalledOnce();
  });
});
