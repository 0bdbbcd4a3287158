import { useMutationState, type MutationKey } from '@tanstack/react-query';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useCurrentChallenge } from '@/entities/challenge';
import { mutationKeys } from '@/shared/api/mutation-keys';
import { useHasOpenSheet } from '@/shared/components/sheet-provider';

function useHasSucceeded(mutationKey: MutationKey): boolean {
  const successes = useMutationState({
    filters: { mutationKey, status: 'success' },
    select: ({ mutationId }) => mutationId,
  });
  return successes.length > 0;
}

/** True after a vote or a submission, while no sheet, keyboard or new badge has priority. */
export function useIsPromptDue(): boolean {
  const hasVoted = useHasSucceeded(mutationKeys.castVote);
  const hasSubmitted = useHasSucceeded(mutationKeys.createSubmission);
  const hasOpenSheet = useHasOpenSheet();
  const isTyping = useKeyboardState((keyboard) => keyboard.isVisible);
  const { data, isFetching } = useCurrentChallenge();
  // The refetch that follows the write may bring a badge.
  const mayHaveNewBadge = isFetching || data?.viewer.newBadges.length !== 0;
  return (hasVoted || hasSubmitted) && !hasOpenSheet && !isTyping && !mayHaveNewBadge;
}
