import { hasErrorCode } from '@/shared/api/api-error';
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

/** A 404 counts as success: it is the response to a retry after a lost response. */
export async function deleteComment(id: string) {
  try {
    await callApi('delete', '/comments/{id}', { path: { id } });
  } catch (error) {
    if (!hasErrorCode(error, 'not_found')) throw error;
  }
}
