import { callApi } from '@/shared/api/call-api';

export function fetchLeaderboard(challengeId: string | undefined, cursor: string | undefined) {
  return callApi('get', '/leaderboard', { query: { challengeId, cursor } });
}
