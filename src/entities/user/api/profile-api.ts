import { callApi } from '@/shared/api/call-api';

export function fetchProfile(userId: string) {
  return callApi('get', '/users/{id}', { path: { id: userId } });
}

export function fetchHistory(userId: string, cursor: string | undefined) {
  return callApi('get', '/users/{id}/submissions', { path: { id: userId }, query: { cursor } });
}
