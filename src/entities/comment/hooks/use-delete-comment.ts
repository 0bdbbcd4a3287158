import { useQueryClient } from '@tanstack/react-query';
import type { Schemas } from '@/shared/api/schemas';
import { useExclusiveMutation } from '@/shared/api/use-exclusive-mutation';
import { deleteComment } from '../api/comment-api';
import { removeCachedComment } from '../model/comment-cache';

export function useDeleteComment() {
  const queryClient = useQueryClient();
  return useExclusiveMutation({
    mutationFn: (comment: Schemas['Comment']) => deleteComment(comment.id),
    onSuccess: (_response, comment) => removeCachedComment(queryClient, comment),
  });
}
