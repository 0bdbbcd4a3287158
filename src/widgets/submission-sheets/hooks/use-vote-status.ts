import { useHasPassed } from '@/entities/challenge';
import type { Schemas } from '@/shared/api/schemas';
import { useIsOnline } from '@/shared/connectivity/use-is-online';
import { useViewerId } from '@/shared/session/session-store';

export type VoteStatus = 'available' | 'own' | 'voted' | 'closed' | 'offline';

/** Whether the viewer can vote, or else the most permanent reason why not. */
export function useVoteStatus(submission: Schemas['Submission']): VoteStatus {
  const viewerId = useViewerId();
  const isClosed = useHasPassed(submission.closesAt);
  const isOnline = useIsOnline();

  if (submission.author.id === viewerId) return 'own';
  if (submission.hasVoted) return 'voted';
  if (isClosed) return 'closed';
  return isOnline ? 'available' : 'offline';
}
