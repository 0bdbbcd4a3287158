import { useQuery } from '@tanstack/react-query';
import { persistedQuery } from '@/shared/api/cache-persistence';
import { queryKeys } from '@/shared/api/query-keys';
import { useLocale } from '@/shared/i18n/language-store';
import { fetchLegal } from '../api/legal-api';

const STALE_TIME_MS = 60 * 60 * 1000;

/** The rules, the privacy policy and the operator's contact details. Needs no session. */
export function useLegal() {
  const locale = useLocale();
  return useQuery({
    ...persistedQuery,
    queryKey: [...queryKeys.legal, locale],
    queryFn: () => fetchLegal(locale),
    staleTime: STALE_TIME_MS,
  });
}
