import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import type { Schemas } from '@/shared/api/schemas';

type Comment = Schemas['Comment'];

/** `scrollToComment` scrolls to the end of the list once the given new comment has rendered. */
export function useScrollToComment(comments: Comment[] | undefined) {
  const listRef = useRef<FlashListRef<Comment>>(null);
  const isMotionReduced = useReducedMotion();
  const [targetComment, scrollToComment] = useState<Comment>();
  const listedTargetId = comments?.find(({ id }) => id === targetComment?.id)?.id;

  useEffect(() => {
    if (listedTargetId) listRef.current?.scrollToEnd({ animated: !isMotionReduced });
  }, [listedTargetId, isMotionReduced]);

  return { listRef, scrollToComment };
}
