import type { TFunction } from 'i18next';
import { ApiError } from '../api/api-error';

/** Returns the text that tells the user why an action failed. */
export function translateError(t: TFunction, error: unknown): string {
  const fallback = t('errors.unknown');
  if (!(error instanceof ApiError)) return fallback;
  if (error.code === 'rate_limited') return translateRateLimit(t, error.retryAfterSeconds);
  // A newer server can send a code that this release has no text for.
  return t(`errors.${error.code}`, fallback);
}

// Each number is at least 2, so the texts need no singular.
function translateRateLimit(t: TFunction, retryAfterSeconds: number): string {
  const minutes = Math.ceil(retryAfterSeconds / 60);
  if (minutes > 60) return t('errors.retryInHours', { hours: Math.ceil(minutes / 60) });
  return minutes > 1 ? t('errors.retryInMinutes', { minutes }) : t('errors.rate_limited');
}
