import { useMutation, type UseMutationOptions } from '@tanstack/react-query';
import { useRef } from 'react';

/**
 * `useMutation`, except that `mutate` does nothing while an earlier call is pending. Both taps of
 * a double tap can arrive before `isPending` has disabled the button.
 */
export function useExclusiveMutation<Data, Variables = void, Context = unknown>(
  options: UseMutationOptions<Data, Error, Variables, Context>,
) {
  const isRunning = useRef(false);
  const mutation = useMutation({
    ...options,
    onSettled: (...settledArguments) => {
      isRunning.current = false;
      return options.onSettled?.(...settledArguments);
    },
  });

  const mutateOnce: typeof mutation.mutate = (...mutateArguments) => {
    if (isRunning.current) return;
    isRunning.current = true;
    mutation.mutate(...mutateArguments);
  };
  return { ...mutation, mutate: mutateOnce };
}
