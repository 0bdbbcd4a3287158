import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../connectivity/use-is-online';
import { MascotMessage } from './mascot-message';

type QueryFallbackProps = {
  query: Pick<UseQueryResult, 'isError'> & { refetch: () => Promise<unknown> };
  skeleton: ReactNode;
};

/** What a screen shows while its query has no data: offline, an error with retry, or loading. */
export function QueryFallback({ query, skeleton }: QueryFallbackProps) {
  const { t } = useTranslation();
  if (!useIsOnline()) {
    return (
      <MascotMessage
        mood="sleeping"
        title={t('common.offline.title')}
        body={t('common.offline.body')}
      />
    );
  }
  if (!query.isError) return skeleton;
  return (
    <MascotMessage
      mood="worried"
      title={t('common.loadError.title')}
      body={t('errors.internal_error')}
      action={{ label: t('common.tryAgain'), icon: 'refresh', onPress: () => void query.refetch() }}
    />
  );
}
