import { callApi } from '@/shared/api/call-api';
import type { Schemas } from '@/shared/api/schemas';

export type FeedOrder = 'shuffle' | 'newest';

export function fetchFeedPage(order: FeedOrder, cursor: string | undefined) {
  return callApi('get', '/submissions', { query: { order, cursor } });
}

export function fetchSubmission(id: string, signal?: AbortSignal) {
  return callApi('get', '/submissions/{id}', { path: { id }, signal });
}

export function updateSubmission(id: string, body: Schemas['SubmissionUpdate']) {
  return callApi('patch', '/submissions/{id}', { path: { id }, body });
}

export function deleteSubmission(id: string) {
  return callApi('delete', '/submissions/{id}', { path: { id } });
}

export function castVote(id: string) {
  return callApi('post', '/submissions/{id}/votes', { path: { id } });
}
