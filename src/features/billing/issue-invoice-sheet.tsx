import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { getFieldErrors } from '@/api/api-error';
import type { BillDetail } from '@/api/schema';
import { ConfirmSheet } from '@/components/confirm-sheet';
import { getFormError } from '@/components/form/field-errors';
import { FormTextField } from '@/components/form/form-text-field';
import { showToast } from '@/components/toast';
import { useTranslation } from '@/locales/use-translation';

import { useMarkInvoiceIssued } from './queries';

/** A space is not a separator, because a number may be typed in groups. */
const NUMBER_SEPARATOR = /[\n,，、;；]/;

/** For an issued invoice, corrects the fapiao numbers. */
export function IssueInvoiceSheet({ bill, onClose }: { bill: BillDetail; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const isIssued = bill.status === 'issued';
  const markIssued = useMarkInvoiceIssued(bill.month);
  const { control, formState, handleSubmit, setError } = useForm({
    defaultValues: { fapiao_numbers: bill.fapiao_numbers.join('\n') },
  });
  const submitForm = handleSubmit((values) =>
    markIssued.mutate(
      { fapiao_numbers: values.fapiao_numbers.split(NUMBER_SEPARATOR).filter((number) => number.trim()) },
      {
        onSuccess: () => {
          showToast(t(isIssued ? 'common.saved' : 'billing.invoice.issued'));
          onClose();
        },
        onError: (error) => {
          // An error can name one item, such as `fapiao_numbers.0`.
          const [message] = Object.values(getFieldErrors(error));
          if (message) setError('fapiao_numbers', { message });
        },
      },
    ),
  );
  return (
    <ConfirmSheet
      title={t(isIssued ? 'billing.invoice.editNumbers' : 'billing.invoice.markIssued')}
      message={isIssued ? undefined : t('billing.invoice.issueMessage')}
      confirmTitle={t(isIssued ? 'common.save' : 'billing.invoice.markIssued')}
      mutation={{ isPending: markIssued.isPending, error: getFormError(markIssued.error) }}
      onConfirm={submitForm}
      hasChanges={formState.isDirty}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="fapiao_numbers"
        multiline
        autoCorrect={false}
        keyboardType="numbers-and-punctuation"
        label={t('billing.invoice.fapiaoField')}
        hint={t('billing.invoice.fapiaoHint')}
      />
    </ConfirmSheet>
  );
}
