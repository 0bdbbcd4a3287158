import { ignoreNotFound } from '@/shared/api/api-error';
import { callApi } from '@/shared/api/call-api';
import type { Schemas } from '@/shared/api/schemas';

export function fetchComments(submissionId: string, cursor: string | undefined) {
  return callApi('get', '/submissions/{id}/comments', {
    path: { id: submissionId },
    query: { cursor },
  });
}

export function createComment(submissionId: string, body: Schemas['CommentCreate']) {
  return callApi('post', '/submissions/{id}/comments', { path: { id: submissionId }, body });
}

export function deleteComment(id: string) {
  return callApi('delete', '/comments/{id}', { path: { id } }).catch(ignoreNotFound);
}
