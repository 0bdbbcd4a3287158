import { useMemo } from 'react';
import { useCurrentChallenge } from '@/entities/challenge';
import { useFeed, type FeedOrder } from '@/entities/submission';
import { flattenPages } from '@/shared/api/pagination';

/**
 * Joins the current challenge and its feed. `submissions` is undefined until both have data of the
 * same week, so that last week's submissions never show under this week's header.
 */
export function useChallengeFeed(order: FeedOrder) {
  const current = useCurrentChallenge();
  const feed = useFeed(order);
  const challengeId = current.data?.challenge?.id;

  const submissions = useMemo(() => {
    if (!feed.data || !challengeId) return undefined;
    const items = flattenPages(feed.data);
    const weekItems = items.filter((item) => item.challengeId === challengeId);
    return items.length > 0 && weekItems.length === 0 ? undefined : weekItems;
  }, [feed.data, challengeId]);

  const combinedQuery = {
    isError: current.isError || feed.isError,
    refetch: () => Promise.all([current.refetch(), feed.refetch()]),
  };
  return { current, feed, submissions, combinedQuery };
}
