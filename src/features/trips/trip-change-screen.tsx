import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';

import { getFieldErrors } from '@/api/api-error';
import type { TripDetail } from '@/api/schema';
import { Banner } from '@/components/banner';
import { Card } from '@/components/card';
import { showFieldErrors } from '@/components/form/field-errors';
import { readFen } from '@/components/form/form-text-field';
import { SaveBar } from '@/components/form/save-bar';
import { TextField } from '@/components/form/text-field';
import { Header } from '@/components/header';
import { QueryContent } from '@/components/query-content';
import { Screen } from '@/components/screen';
import { ScrollContent } from '@/components/scroll-content';
import { showToast } from '@/components/toast';
import { useTranslation } from '@/locales/use-translation';
import type { ScreenProps } from '@/navigation/routes';

import { BudgetField } from './budget-field';
import { PlanFields } from './plan-fields';
import { pickPlan } from './plan-values';
import { useChangeTrip, useTrip } from './queries';
import { getChangedTripValues, getSavedTripValues, type TripFormValues } from './trip-form-values';

function TripChangeEditor({ trip, onSaved }: { trip: TripDetail; onSaved(): void }): ReactNode {
  const { t } = useTranslation();
  const changeTrip = useChangeTrip(trip.id);
  // A new change replaces the pending one, so it starts from that.
  const pendingChange = trip.approval?.status === 'pending' ? trip.change : null;
  const initialReason = pendingChange?.reason ?? '';
  const form = useForm<TripFormValues>({
    defaultValues: pendingChange ? getChangedTripValues(trip, pendingChange) : getSavedTripValues(trip),
  });
  const [reason, setReason] = useState(initialReason);

  const submitChange = form.handleSubmit((values) =>
    changeTrip.mutate(
      { ...pickPlan(values), budget_fen: readFen(values.budget_fen), reason },
      {
        onSuccess: ({ approval }) => {
          showToast(
            t(approval?.status === 'pending' ? 'approvals.request.submitted' : 'trips.change.applied'),
          );
          onSaved();
        },
        onError: (error) => showFieldErrors(error, form.setError),
      },
    ),
  );

  return (
    <>
      <ScrollContent>
        <Banner tone="primary" icon="verified" message={t('trips.change.hint')} />
        <Card className="gap-4">
          <PlanFields form={form} />
        </Card>
        <Card className="gap-4">
          <BudgetField form={form} />
          <TextField
            multiline
            label={t('trips.change.reason')}
            placeholder={t('trips.change.reasonPlaceholder')}
            value={reason}
            error={getFieldErrors(changeTrip.error).reason}
            onChangeText={setReason}
          />
        </Card>
      </ScrollContent>
      <SaveBar
        title={t('trips.change.submit')}
        mutation={changeTrip}
        hasChanges={form.formState.isDirty || reason !== initialReason}
        onSave={() => void submitChange()}
      />
    </>
  );
}

export function TripChangeScreen({ route, navigation }: ScreenProps<'TripChange'>): ReactNode {
  const { t } = useTranslation();
  const { tripId } = route.params;
  return (
    <Screen header={<Header title={t('trips.change.title')} />}>
      <QueryContent query={useTrip(tripId)}>
        {(trip) => (
          <TripChangeEditor trip={trip} onSaved={() => navigation.popTo('TripDetail', { tripId })} />
        )}
      </QueryContent>
    </Screen>
  );
}
