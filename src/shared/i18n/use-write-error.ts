import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '@/shared/api/api-error';
import { useIsOnline } from '@/shared/connectivity/use-is-online';
import { translateError } from '@/shared/i18n/error-message';

/** Returns why a write cannot be sent now, or else why it last failed. */
export function useWriteError(error: Error | null): string | undefined {
  const { t } = useTranslation();
  if (!useIsOnline()) return t('errors.offline');
  if (hasErrorCode(error, 'offline')) return t('errors.unknown');
  return error ? translateError(t, error) : undefined;
}
