import { useMutation } from '@tanstack/react-query';
import { hasErrorCode } from '@/shared/api/api-error';
import { savePushToken } from '../api/notification-api';

const MAX_RETRY_COUNT = 3;

/** Retries a server error with backoff, since no user sees this request fail. */
export function useSavePushToken() {
  return useMutation({
    mutationFn: savePushToken,
    retry: (failureCount, error) =>
      hasErrorCode(error, 'internal_error', 'service_unavailable') &&
      failureCount < MAX_RETRY_COUNT,
  });
}
