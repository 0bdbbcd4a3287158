import { useEffect, useState } from 'react';
import { useAcknowledgeBadges } from '@/entities/badge';
import { useCurrentChallenge } from '@/entities/challenge';
import type { Schemas } from '@/shared/api/schemas';

type NewBadge = Schemas['NewBadge'];

/** Presents the viewer's new badges one at a time, each once. `isPaused` holds back the next. */
export function useBadgeQueue(isPaused: boolean) {
  const { data } = useCurrentChallenge();
  const { mutate: acknowledgeBadges } = useAcknowledgeBadges();
  const [shownBadges, setShownBadges] = useState<NewBadge[]>([]);
  const [activeBadge, setActiveBadge] = useState<NewBadge | null>(null);

  // A response restored from storage can list badges that an earlier run has shown.
  const [restoredServerTime] = useState(data?.serverTime);
  const freshData = data?.serverTime === restoredServerTime ? undefined : data;

  const nextBadge = freshData?.viewer.newBadges.find((badge) => !hasBadge(shownBadges, badge));
  if (nextBadge && !activeBadge && !isPaused) {
    setActiveBadge(removeRepeatedPoints(nextBadge, shownBadges));
    setShownBadges([...shownBadges, nextBadge]);
  }

  // Runs for every response, which retries a failed acknowledgement.
  useEffect(() => {
    const badges = freshData?.viewer.newBadges.filter((badge) => hasBadge(shownBadges, badge));
    if (badges?.length) acknowledgeBadges(badges.map(({ id }) => id));
  }, [freshData, shownBadges, acknowledgeBadges]);

  return { activeBadge, dismissBadge: () => setActiveBadge(null) };
}

function hasBadge(badges: NewBadge[], { id }: NewBadge): boolean {
  return badges.some((badge) => badge.id === id);
}

/** `weeklyWinner` and `podium` both carry the points of first rank, which are awarded once. */
function removeRepeatedPoints(badge: NewBadge, shownBadges: NewBadge[]): NewBadge {
  const isRepeated = shownBadges.some(
    ({ submissionId, points }) => submissionId === badge.submissionId && points === badge.points,
  );
  return isRepeated ? { ...badge, points: 0 } : badge;
}
