import { callApi } from '@/shared/api/call-api';
import type { Locale } from '@/shared/i18n/locales';

export function fetchLegal(locale: Locale) {
  return callApi('get', '/legal', { query: { locale } });
}
