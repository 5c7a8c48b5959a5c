import type { UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';

interface Confirmation {
  openSheet(): void;
  /** The props of a `ConfirmSheet`. Null while it is closed. */
  sheetProps: { mutation: { isPending: boolean; error: unknown }; onConfirm(): void; onClose(): void } | null;
}

/** Runs `mutation` with `variables` once the user confirms. Closing the sheet clears the mutation's error. */
export function useConfirmation<Data, Variables>(
  mutation: UseMutationResult<Data, Error, Variables>,
  variables: Variables,
  onSuccess?: () => void,
): Confirmation {
  const [isOpen, setIsOpen] = useState(false);

  function closeSheet(): void {
    mutation.reset();
    setIsOpen(false);
  }

  function runMutation(): void {
    mutation.mutate(variables, {
      onSuccess() {
        closeSheet();
        onSuccess?.();
      },
    });
  }

  return {
    openSheet: () => setIsOpen(true),
    sheetProps: isOpen ? { mutation, onConfirm: runMutation, onClose: closeSheet } : null,
  };
}
