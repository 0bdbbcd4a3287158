import type { FlashListRef } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import type { Schemas } from '@/shared/api/schemas';

type Comment = Schemas['Comment'];

/**
 * Scrolls to the end of the list when the comment passed to `scrollToComment` has rendered, and
 * after the first fetch when the link has `?section=comments`.
 */
export function useCommentScroll({ data, isFetchedAfterMount }: UseInfiniteQueryResult<Comment[]>) {
  const listRef = useRef<FlashListRef<Comment>>(null);
  const isMotionReduced = useReducedMotion();
  const { section } = useLocalSearchParams<{ section?: string }>();
  const isLinkTargetReady = section === 'comments' && isFetchedAfterMount;
  const [targetComment, scrollToComment] = useState<Comment>();
  const listedTargetId = data?.find(({ id }) => id === targetComment?.id)?.id;

  useEffect(() => {
    if (isLinkTargetReady) listRef.current?.scrollToEnd({ animated: !isMotionReduced });
  }, [isLinkTargetReady, isMotionReduced]);

  useEffect(() => {
    if (listedTargetId) listRef.current?.scrollToEnd({ animated: !isMotionReduced });
  }, [listedTargetId, isMotionReduced]);

  return { listRef, scrollToComment };
}
