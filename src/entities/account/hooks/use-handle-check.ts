import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { queryKeys } from '@/shared/api/query-keys';
import type { Schemas } from '@/shared/api/schemas';
import { useIsOnline } from '@/shared/connectivity/use-is-online';
import { checkHandle } from '../api/account-api';
import { isValidHandle } from '../model/input-rules';

const DEBOUNCE_MS = 400;

/** `unknown`: the check failed or the app is offline. Saving the handle checks it again. */
export type HandleStatus =
  Schemas['HandleCheck']['status'] | 'empty' | 'unchanged' | 'checking' | 'unknown';

/** Checks a normalized `handle` once typing pauses. A result only ever describes that handle. */
export function useHandleCheck(handle: string, savedHandle: string | null): HandleStatus {
  const isOnline = useIsOnline();
  const isSettled = useDebouncedValue(handle, DEBOUNCE_MS) === handle;
  const { data, isError } = useQuery({
    queryKey: [...queryKeys.handleCheck, handle],
    queryFn: ({ signal }) => checkHandle(handle, signal),
    enabled: isSettled && isValidHandle(handle) && handle !== savedHandle,
    gcTime: 0,
  });

  if (handle === '') return 'empty';
  if (handle === savedHandle) return 'unchanged';
  if (!isSettled) return 'checking';
  if (!isValidHandle(handle)) return 'invalid';
  if (data) return data.status;
  return isError || !isOnline ? 'unknown' : 'checking';
}

function useDebouncedValue(value: string, delayMs: number): string {
  const [debouncedValue, setDebouncedValue] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedValue(value), delayMs);
    return () => clearTimeout(timer);
  }, [value, delayMs]);
  return debouncedValue;
}
