import type { ReactNode } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';

import type { ExchangeRateView } from '@/api/schema';
import { ErrorBanner } from '@/components/banner';
import { Button } from '@/components/button';
import { ConfirmSheet } from '@/components/confirm-sheet';
import { DateField } from '@/components/form/date-field';
import { getFormError, showFieldErrors } from '@/components/form/field-errors';
import { FormTextField } from '@/components/form/form-text-field';
import { Sheet } from '@/components/sheet';
import { getToday } from '@/lib/dates';
import { useTranslation } from '@/locales/use-translation';

import { CurrencyField } from '../currency-field';
import { useDeleteExchangeRate, useSaveExchangeRate } from './queries';

export function NewRateSheet({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const mutation = useSaveExchangeRate();
  const { control, formState, handleSubmit, setError } = useForm({
    defaultValues: { currency: 'USD', valid_from: getToday(), yuan_per_unit: '' },
  });
  const currency = useWatch({ control, name: 'currency' });
  const submit = handleSubmit((values) =>
    mutation.mutate(values, { onSuccess: onClose, onError: (error) => showFieldErrors(error, setError) }),
  );
  const footer = (
    <>
      <ErrorBanner error={getFormError(mutation.error)} onRetry={submit} />
      <Button title={t('common.save')} isLoading={mutation.isPending} onPress={submit} />
    </>
  );
  return (
    <Sheet title={t('expenses.rates.add')} footer={footer} hasChanges={formState.isDirty} onClose={onClose}>
      <Controller
        control={control}
        name="currency"
        render={({ field }) => (
          <CurrencyField code={field.value} onChange={(next) => field.onChange(next?.code)} />
        )}
      />
      <FormTextField
        control={control}
        name="yuan_per_unit"
        isRequired
        prefix="¥"
        inputMode="decimal"
        label={t('expenses.rates.rate', { currency })}
      />
      <Controller
        control={control}
        name="valid_from"
        render={({ field, fieldState }) => (
          <DateField
            showsYear
            label={t('expenses.rates.validFrom')}
            hint={t('expenses.rates.validFromHint')}
            value={field.value}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
    </Sheet>
  );
}

export function RateDeletionSheet({ rate, onClose }: { rate: ExchangeRateView; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const deletion = useDeleteExchangeRate(rate.id);
  return (
    <ConfirmSheet
      isDestructive
      title={t('expenses.rates.deletionTitle', { currency: rate.currency })}
      message={t('expenses.rates.deletionMessage')}
      confirmTitle={t('common.delete')}
      mutation={deletion}
      onConfirm={() => deletion.mutate(undefined, { onSuccess: onClose })}
      onClose={onClose}
    />
  );
}
