import { type ReactNode, useEffect } from 'react';
import { Controller, useForm } from 'react-hook-form';

import type { TripDetail } from '@/api/schema';
import { Card } from '@/components/card';
import { DiscardGuard } from '@/components/form/discard-guard';
import { showFieldErrors } from '@/components/form/field-errors';
import { FormTextField, readFen } from '@/components/form/form-text-field';
import { ScrollContent } from '@/components/scroll-content';
import { showToast } from '@/components/toast';
import { CostCentreField } from '@/features/cost-centres/cost-centre-field';
import { useHomeCityId } from '@/features/offers/trip-queries';
import { ApprovalBanner } from '@/features/requests/approval-banner';
import { RequestFormBar } from '@/features/requests/request-form-bar';
import { getToday } from '@/lib/dates';
import { useTranslation } from '@/locales/use-translation';
import type { TripPrefill } from '@/navigation/routes';
import { useProfile } from '@/session/profile-context';

import { BudgetField } from './budget-field';
import { PlanFields } from './plan-fields';
import { useSaveTrip } from './queries';
import { TravellersField } from './travellers-field';
import {
  getNewTripValues,
  getRepeatedTripValues,
  getSavedTripValues,
  type TripFormValues,
} from './trip-form-values';

interface TripEditorProps {
  /** The draft or rejected trip to edit. */
  trip?: TripDetail;
  /** The trip to copy to new dates. */
  repeatedTrip?: TripDetail;
  prefill?: TripPrefill;
  onSaved(tripId: string): void;
}

export function TripEditor({ trip, repeatedTrip, prefill, onSaved }: TripEditorProps): ReactNode {
  const { t } = useTranslation();
  const profile = useProfile();
  const saveTrip = useSaveTrip(trip?.id);
  const homeCityId = useHomeCityId();

  function getInitialValues(): TripFormValues {
    if (trip) return getSavedTripValues(trip);
    if (repeatedTrip) return getRepeatedTripValues(repeatedTrip, getToday());
    return getNewTripValues(profile, getToday(), prefill);
  }

  const form = useForm<TripFormValues>({ defaultValues: getInitialValues() });
  const { control, handleSubmit, setError, formState, getValues, resetField } = form;

  useEffect(() => {
    if (homeCityId && !getValues('origin_city_id'))
      resetField('origin_city_id', { defaultValue: homeCityId });
  }, [homeCityId, getValues, resetField]);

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
          <PlanFields form={form} keepsDuration={repeatedTrip !== undefined} />
        </Card>
        <Card className="gap-4">
          <BudgetField form={form} />
          <TravellersField
            control={control}
            initialTravellers={(trip ?? repeatedTrip)?.travellers ?? [profile]}
          />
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
