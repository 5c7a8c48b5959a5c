import { useMutation, type UseMutationOptions, type UseMutationResult } from '@tanstack/react-query';
import { useRef } from 'react';

/**
 * A mutation whose `mutate` does nothing while an earlier call is pending, since a double tap can precede the
 * render that disables its button. For uploads, pickers and share sheets; `api` joins other writes itself.
 */
export function useExclusiveMutation<Data, Variables = void>(
  options: Omit<UseMutationOptions<Data, Error, Variables>, 'onSettled'>,
): UseMutationResult<Data, Error, Variables> {
  const isPendingRef = useRef(false);
  const mutation = useMutation({ ...options, onSettled: () => void (isPendingRef.current = false) });
  return {
    ...mutation,
    mutate(...parameters) {
      if (isPendingRef.current) return;
      isPendingRef.current = true;
      mutation.mutate(...parameters);
    },
  };
}
