import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { invalidateKeys } from '@/shared/api/query-client';
import { queryKeys } from '@/shared/api/query-keys';
import { useViewerId } from '@/shared/session/session-store';
import { getPollInterval, getPollJitter, MAX_POLL_INTERVAL_MS } from '../model/poll-interval';
import { currentChallengeQuery } from './use-current-challenge';

/** Polls the current challenge, and refreshes what depends on the week. Mount it once. */
export function useChallengeSync() {
  const queryClient = useQueryClient();
  const viewerId = useViewerId();
  const jitterMs = viewerId ? getPollJitter(viewerId) : 0;
  const { data } = useQuery({
    ...currentChallengeQuery,
    select: ({ challenge, lastResults }) => ({
      openId: challenge?.id,
      resultsId: lastResults?.challenge.id,
    }),
    refetchInterval: ({ state }) =>
      state.data
        ? getPollInterval(state.data, Date.now() + state.data.clockOffsetMs, jitterMs)
        : MAX_POLL_INTERVAL_MS,
  });
  const previousData = useRef(data);

  // Structural sharing gives `data` a new identity only when one of its ids changes.
  useEffect(() => {
    const previous = previousData.current;
    previousData.current = data;
    if (!previous || !data || previous === data) return;

    if (previous.openId !== data.openId) {
      void queryClient.resetQueries({ queryKey: queryKeys.feed });
      void queryClient.resetQueries({ queryKey: queryKeys.leaderboard });
    }
    invalidateKeys(
      queryClient,
      queryKeys.finishedChallenges,
      queryKeys.submission,
      queryKeys.profile,
      queryKeys.history,
      queryKeys.notifications,
    );
  }, [data, queryClient]);
}
