import { useQueryClient } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { currentChallengeQuery } from './use-current-challenge';

const TICK_INTERVAL_MS = 500;

function subscribeToTicks(onTick: () => void) {
  const timer = setInterval(onTick, TICK_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** Returns `select` of the server's time in epoch ms, and re-renders only when that changes. */
export function useServerClock<Value extends string | number | boolean>(
  select: (serverTimeMs: number) => Value,
): Value {
  const queryClient = useQueryClient();
  return useSyncExternalStore(subscribeToTicks, () => {
    const current = queryClient.getQueryData(currentChallengeQuery.queryKey);
    return select(Date.now() + (current?.clockOffsetMs ?? 0));
  });
}

export function useHasPassed(isoTime: string | undefined): boolean {
  return useServerClock((timeMs) => isoTime !== undefined && timeMs > Date.parse(isoTime));
}
