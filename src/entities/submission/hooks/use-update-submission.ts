import { useQueryClient } from '@tanstack/react-query';
import type { Schemas } from '@/shared/api/schemas';
import { useExclusiveMutation } from '@/shared/api/use-exclusive-mutation';
import { updateSubmission } from '../api/submission-api';
import { refreshAfterRejection, storeSubmission } from '../model/submission-cache';

type Variables = { id: string } & Schemas['SubmissionUpdate'];

/** `mutate({ id, ingredients, ovenType, description })`. */
export function useUpdateSubmission() {
  const queryClient = useQueryClient();
  return useExclusiveMutation({
    mutationFn: ({ id, ...fields }: Variables) => updateSubmission(id, fields),
    onSuccess: (submission) => storeSubmission(queryClient, submission),
    onError: (error, { id }) => refreshAfterRejection(queryClient, id, error),
  });
}
