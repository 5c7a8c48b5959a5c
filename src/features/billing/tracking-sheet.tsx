import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import type { TicketBatchView } from '@/api/schema';
import { ConfirmSheet } from '@/components/confirm-sheet';
import { getFormError, showFieldErrors } from '@/components/form/field-errors';
import { FormTextField } from '@/components/form/form-text-field';
import { useTranslation } from '@/locales/use-translation';

import { useRecordTracking } from './queries';

export function TrackingSheet({ batch, onClose }: { batch: TicketBatchView; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const recordTracking = useRecordTracking(batch.id);
  const { control, formState, handleSubmit, setError } = useForm({
    defaultValues: { carrier: batch.carrier, tracking_number: batch.tracking_number ?? '' },
  });
  const submitForm = handleSubmit((values) =>
    recordTracking.mutate(values, {
      onSuccess: onClose,
      onError: (error) => showFieldErrors(error, setError),
    }),
  );
  return (
    <ConfirmSheet
      title={t(batch.tracking_number ? 'billing.batches.editTracking' : 'billing.batches.addTracking')}
      confirmTitle={t('common.save')}
      mutation={{ isPending: recordTracking.isPending, error: getFormError(recordTracking.error) }}
      onConfirm={submitForm}
      hasChanges={formState.isDirty}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="tracking_number"
        isRequired
        label={t('billing.batches.trackingNumber')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <FormTextField control={control} name="carrier" label={t('billing.batches.carrierField')} />
    </ConfirmSheet>
  );
}
