import { useEffect, useEffectEvent, useRef } from 'react';

import { isRetryable } from '@/api/api-error';
import { showWarningToast } from '@/components/toast';
import { useTranslation } from '@/locales/use-translation';

interface SubmissionHandlers<Result> {
  onSuccess(result: Result): void;
  onError(error: unknown): void;
}

/**
 * Returns a function that passes a submission's result to its handlers while the component is mounted. If the
 * user leaves first, a toast says that the submission continues, and another if it then fails.
 */
export function useLeavingNotice(): <Result>(
  submission: Promise<Result>,
  handlers: SubmissionHandlers<Result>,
) => void {
  const { t, getErrorMessage } = useTranslation();
  // Cleared when the submission settles or the component unmounts.
  const isAwaiting = useRef(false);
  const handleUnmount = useEffectEvent(() => {
    if (isAwaiting.current) showWarningToast(t('checkout.leaving.continues'));
    isAwaiting.current = false;
  });
  useEffect(() => () => handleUnmount(), []);

  function stopAwaiting(): boolean {
    const wasAwaiting = isAwaiting.current;
    isAwaiting.current = false;
    return wasAwaiting;
  }

  return (submission, { onSuccess, onError }) => {
    if (isAwaiting.current) {
      // A double tap joins the pending request, whose result is already handled.
      submission.catch(() => undefined);
      return;
    }
    isAwaiting.current = true;
    submission.then(
      (result) => stopAwaiting() && onSuccess(result),
      (error: unknown) => {
        if (stopAwaiting()) onError(error);
        else if (isRetryable(error)) showWarningToast(t('checkout.leaving.unknown'));
        else showWarningToast(t('checkout.leaving.refused', { reason: getErrorMessage(error) }));
      },
    );
  };
}
