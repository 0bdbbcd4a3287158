import type { TFunction } from 'i18next';
import { ApiError } from '../api/api-error';

/** Returns the text that tells the user why an action failed. */
export function translateError(t: TFunction, error: unknown): string {
  const fallback = t('errors.unknown');
  // A newer server can send a code that this release has no text for.
  return error instanceof ApiError ? t(`errors.${error.code}`, fallback) : fallback;
}
