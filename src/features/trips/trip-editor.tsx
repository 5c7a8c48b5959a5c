import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';

import type { TripDetail } from '@/api/schema';
import { Card } from '@/components/card';
import { DiscardGuard } from '@/components/form/discard-guard';
import { showFieldErrors } from '@/components/form/field-errors';
import { FormMoneyField, FormTextField, readFen } from '@/components/form/form-text-field';
import { ScrollContent } from '@/components/scroll-content';
import { showToast } from '@/components/toast';
import { CityField } from '@/features/cities/city-field';
import { CostCentreField } from '@/features/cost-centres/cost-centre-field';
import { ApprovalBanner } from '@/features/requests/approval-banner';
import { RequestFormBar } from '@/features/requests/request-form-bar';
import { getToday } from '@/lib/dates';
import { useTranslation } from '@/locales/use-translation';
import type { TripPrefill } from '@/navigation/routes';
import { useProfile } from '@/session/profile-context';

import { DestinationsField } from './destinations-field';
import { useSaveTrip } from './queries';
import { TravellersField } from './travellers-field';
import { TripDatesField } from './trip-dates-field';
import { getNewTripValues, getSavedTripValues, type TripFormValues } from './trip-form-values';

interface TripEditorProps {
  /** The draft or rejected trip to edit. */
  trip?: TripDetail;
  prefill?: TripPrefill;
  onSaved(tripId: string): void;
}

export function TripEditor({ trip, prefill, onSaved }: TripEditorProps): ReactNode {
  const { t } = useTranslation();
  const profile = useProfile();
  const saveTrip = useSaveTrip(trip?.id);
  const { control, handleSubmit, setError, formState } = useForm<TripFormValues>({
    defaultValues: trip ? getSavedTripValues(trip) : getNewTripValues(profile, getToday(), prefill),
  });

  function submitForm(isDraft: boolean): void {
    void handleSubmit((values) =>
      saveTrip.mutate(
        { ...values, budget_fen: readFen(values.budget_fen), is_draft: isDraft },
        {
          onSuccess: ({ id }) => {
            showToast(t(isDraft ? 'approvals.request.draftSaved' : 'approvals.request.submitted'));
            onSaved(id);
          },
          onError: (error) => showFieldErrors(error, setError),
        },
      ),
    )();
  }

  return (
    <>
      <ScrollContent>
        {trip?.status === 'rejected' && trip.approval && <ApprovalBanner approval={trip.approval} />}
        <Card className="gap-4">
          <FormTextField
            control={control}
            name="purpose"
            isRequired
            label={t('trips.fields.purpose')}
            placeholder={t('trips.form.purposePlaceholder')}
          />
          <Controller
            control={control}
            name="origin_city_id"
            rules={{ required: t('common.errors.required') }}
            render={({ field, fieldState }) => (
              <CityField
                label={t('trips.fields.origin')}
                value={field.value}
                error={fieldState.error?.message}
                onChange={field.onChange}
              />
            )}
          />
          <DestinationsField control={control} />
          <TripDatesField control={control} />
        </Card>
        <Card className="gap-4">
          <FormMoneyField
            control={control}
            name="budget_fen"
            label={t('trips.fields.budget')}
            hint={t('trips.form.budgetHint')}
          />
          <TravellersField control={control} initialTravellers={trip?.travellers ?? [profile]} />
          <Controller
            control={control}
            name="cost_centre_id"
            render={({ field, fieldState }) => (
              <CostCentreField
                label={t('trips.fields.costCentre')}
                value={field.value}
                error={fieldState.error?.message}
                onChange={field.onChange}
              />
            )}
          />
        </Card>
      </ScrollContent>
      <RequestFormBar
        mutation={saveTrip}
        hasFieldErrors={Object.keys(formState.errors).length > 0}
        onSave={submitForm}
      />
      <DiscardGuard hasChanges={formState.isDirty} />
    </>
  );
}
