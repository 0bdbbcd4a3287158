import type { PushData, Unsubscribe } from '@/shared/services/types';

type Listener = (data: PushData) => void;

/** Delivers received and tapped pushes to the app's listeners. */
export function createPushEvents() {
  const receiveListeners = new Set<Listener>();
  const openListeners = new Set<Listener>();
  const openedDeliveries = new Set<string>();
  let pendingOpen: PushData | undefined;

  function flushPendingOpen() {
    const data = pendingOpen;
    if (!data || openListeners.size === 0) return;
    pendingOpen = undefined;
    openListeners.forEach((listener) => listener(data));
  }

  return {
    onReceive: (listener: Listener): Unsubscribe => {
      receiveListeners.add(listener);
      return () => void receiveListeners.delete(listener);
    },
    onOpen: (listener: Listener): Unsubscribe => {
      openListeners.add(listener);
      flushPendingOpen();
      return () => void openListeners.delete(listener);
    },
    emitReceive: (data: PushData) => receiveListeners.forEach((listener) => listener(data)),
    /**
     * Grouped votes push one `notificationId` several times, so only a tap with the same
     * `deliveredAt` too is a repeat.
     */
    emitOpen: (data: PushData, deliveredAt: number) => {
      const deliveryKey = `${data.notificationId}:${deliveredAt}`;
      if (openedDeliveries.has(deliveryKey)) return;
      openedDeliveries.add(deliveryKey);
      pendingOpen = data;
      flushPendingOpen();
    },
  };
}
