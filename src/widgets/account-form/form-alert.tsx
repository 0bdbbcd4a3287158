import { useTranslation } from 'react-i18next';
import { useLegal } from '@/entities/legal';
import { hasErrorCode } from '@/shared/api/api-error';
import { InlineAlert } from '@/shared/components/inline-alert';
import { useIsOnline } from '@/shared/connectivity/use-is-online';
import { translateError } from '@/shared/i18n/error-message';

/** Says why a form cannot be sent while offline, or else why its last request failed. */
export function FormAlert({ error }: { error: Error | null }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  if (!isOnline) {
    return <InlineAlert tone="info" icon="cloud-offline-outline" message={t('errors.offline')} />;
  }
  if (hasErrorCode(error, 'account_suspended')) return <SuspensionAlert />;
  if (hasErrorCode(error, 'offline')) return <InlineAlert message={t('auth.connectionLost')} />;
  return error && <InlineAlert message={translateError(t, error)} />;
}

function SuspensionAlert() {
  const { t } = useTranslation();
  const email = useLegal().data?.contactEmail;
  return (
    <InlineAlert message={email ? t('auth.suspended', { email }) : t('errors.account_suspended')} />
  );
}
