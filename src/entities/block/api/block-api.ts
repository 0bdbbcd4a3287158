import { callApi } from '@/shared/api/call-api';

export function fetchBlockedUsers(cursor: string | undefined) {
  return callApi('get', '/blocks', { query: { cursor } });
}

export function blockUser(blockedId: string) {
  return callApi('post', '/blocks', { body: { blockedId } });
}

export function unblockUser(blockedId: string) {
  return callApi('delete', '/blocks', { query: { blockedId } });
}
