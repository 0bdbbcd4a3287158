import { callApi } from '@/shared/api/call-api';
import type { Schemas } from '@/shared/api/schemas';

export function fetchAccount() {
  return callApi('get', '/me');
}

export function updateAccount(body: Schemas['AccountUpdate']) {
  return callApi('patch', '/me', { body });
}

export function deleteOwnAccount() {
  return callApi('delete', '/me');
}

export function checkHandle(handle: string, signal: AbortSignal) {
  return callApi('get', '/handles/check', { query: { h: handle }, signal });
}
