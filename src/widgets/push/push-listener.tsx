import { useQueryClient, type QueryKey } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { createTargetLink, openLink, useMarkRead } from '@/entities/notification';
import { invalidateKeys } from '@/shared/api/query-client';
import { queryKeys } from '@/shared/api/query-keys';
import { closeOpenSheets } from '@/shared/components/sheet-provider';
import { useServices } from '@/shared/services/services-context';
import type { PushData } from '@/shared/services/types';
import { useViewerId } from '@/shared/session/session-store';
import { usePushRegistration } from './use-push-registration';

const { comments, feed, finishedChallenges, history, leaderboard, profile, submission } = queryKeys;

const STALE_KEYS: Record<PushData['type'], QueryKey[]> = {
  vote: [submission, feed, leaderboard, history],
  comment: [submission, feed, comments],
  challenge: [feed, leaderboard],
  result: [submission, leaderboard, finishedChallenges, profile, history],
};

/** Mount once while signed in. A tap from a cold start is delivered when this mounts. */
export function PushListener() {
  const { push } = useServices();
  const queryClient = useQueryClient();
  const viewerId = useViewerId();
  const markRead = useMarkRead();
  usePushRegistration();

  const refreshQueries = useEffectEvent(({ type }: PushData) => {
    const { notifications, currentChallenge } = queryKeys;
    invalidateKeys(queryClient, notifications, currentChallenge, ...STALE_KEYS[type]);
  });

  const openTarget = useEffectEvent((data: PushData) => {
    if (data.userId !== viewerId) return;
    refreshQueries(data);
    markRead.mutate({ ids: [data.notificationId] });
    closeOpenSheets();
    openLink(createTargetLink(data));
  });

  useEffect(() => push.onReceive((data) => refreshQueries(data)), [push]);
  useEffect(() => push.onOpen((data) => openTarget(data)), [push]);

  return null;
}
