import { useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';
import type { Schemas } from '@/shared/api/schemas';
import { useExclusiveMutation } from '@/shared/api/use-exclusive-mutation';
import { normalizeText } from '@/shared/lib/text';
import { createComment } from '../api/comment-api';
import { addCachedComment } from '../model/comment-cache';

/** `mutate(text)`. A retry of the same text reuses its id, so the server stores one comment. */
export function useCreateComment(submissionId: string) {
  const queryClient = useQueryClient();
  const unconfirmedRequest = useRef<Schemas['CommentCreate']>(null);

  return useExclusiveMutation({
    mutationFn: (text: string) => {
      const body = normalizeText(text);
      if (unconfirmedRequest.current?.body !== body) {
        unconfirmedRequest.current = { id: randomUUID(), body };
      }
      return createComment(submissionId, unconfirmedRequest.current);
    },
    onSuccess: (comment) => {
      unconfirmedRequest.current = null;
      return addCachedComment(queryClient, comment);
    },
  });
}
