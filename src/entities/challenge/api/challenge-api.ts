import { callApi } from '@/shared/api/call-api';

export async function fetchCurrentChallenge() {
  const current = await callApi('get', '/challenges/current');
  // Stored with the response, so that a phone with a wrong clock counts down correctly offline too.
  return { ...current, clockOffsetMs: Date.parse(current.serverTime) - Date.now() };
}

export function fetchFinishedChallenges(cursor: string | undefined) {
  return callApi('get', '/challenges', { query: { cursor } });
}
