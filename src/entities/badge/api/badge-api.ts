import { callApi } from '@/shared/api/call-api';

export function acknowledgeBadges(ids: string[]) {
  return callApi('post', '/me/badge-acknowledgements', { body: { ids } });
}
