import type { FieldPath, FieldValues, UseFormSetError } from 'react-hook-form';

import { getFieldErrors } from '@/api/api-error';

/** Puts the server's messages beside their fields. A form names its fields as the API does. */
export function showFieldErrors<Values extends FieldValues>(
  error: unknown,
  setError: UseFormSetError<Values>,
): void {
  for (const [name, message] of Object.entries(getFieldErrors(error))) {
    setError(name as FieldPath<Values>, { message }, { shouldFocus: true });
  }
}

/** Returns `error` unless its messages are shown beside fields, for a form's `ErrorBanner`. */
export function getFormError(error: unknown): unknown {
  return Object.keys(getFieldErrors(error)).length > 0 ? null : error;
}
