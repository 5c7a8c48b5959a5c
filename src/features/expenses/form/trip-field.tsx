import type { ReactNode } from 'react';
import { type Control, useController } from 'react-hook-form';

import type { TripReference } from '@/api/schema';
import { SelectField } from '@/components/form/select-field';
import type { Option } from '@/components/option-sheet';
import { QueryErrorBanner } from '@/components/query-error-banner';
import { useTranslation } from '@/locales/use-translation';

import { useClaimableTrips } from '../queries';
import type { ClaimFormValues } from './form-values';

interface TripFieldProps {
  control: Control<ClaimFormValues>;
  savedTrip?: TripReference | null;
}

export function TripField({ control, savedTrip }: TripFieldProps): ReactNode {
  const { t, formatDateRange } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'trip_id' });
  const query = useClaimableTrips();
  const options: Option<string | null>[] = [
    { value: null, label: t('expenses.form.noTrip') },
    ...(query.data?.items ?? []).map((trip) => ({
      value: trip.id,
      label: trip.purpose,
      description: formatDateRange(trip.start_date, trip.end_date),
    })),
  ];
  if (savedTrip && !options.some(({ value }) => value === savedTrip.id)) {
    options.push({ value: savedTrip.id, label: savedTrip.purpose });
  }
  return (
    <>
      <SelectField
        label={t('expenses.fields.trip')}
        options={options}
        value={field.value}
        error={fieldState.error?.message}
        onChange={field.onChange}
      />
      {!query.data && <QueryErrorBanner query={query} />}
    </>
  );
}
