import { hasErrorCode, ignoreNotFound } from '@/shared/api/api-error';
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
  return callApi('delete', '/submissions/{id}', { path: { id } }).catch(ignoreNotFound);
}

/** A vote that the server already holds counts as success, and resolves to the current count. */
export async function castVote(id: string): Promise<Schemas['VoteResult']> {
  try {
    return await callApi('post', '/submissions/{id}/votes', { path: { id } });
  } catch (error) {
    if (hasErrorCode(error, 'already_voted')) return fetchSubmission(id);
    throw error;
  }
}
