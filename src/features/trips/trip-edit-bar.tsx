import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { TripDetail } from '@/api/schema';
import { showToast } from '@/components/toast';
import { RequestEditBar } from '@/features/approvals/request-edit-bar';
import { useTranslation } from '@/locales/use-translation';

import { useSaveTrip } from './queries';
import { getSavedTripValues } from './trip-form-values';

/** The requester's actions on a draft or rejected trip. */
export function TripEditBar({ trip }: { trip: TripDetail }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const saveTrip = useSaveTrip(trip.id);

  function submitDraft(): void {
    saveTrip.mutate(
      { ...getSavedTripValues(trip), budget_fen: trip.budget_fen, is_draft: false },
      { onSuccess: () => showToast(t('approvals.request.submitted')) },
    );
  }

  return (
    <RequestEditBar
      isDraft={trip.status === 'draft'}
      mutation={saveTrip}
      onEdit={() => navigation.navigate('TripForm', { tripId: trip.id })}
      onSubmit={submitDraft}
    />
  );
}
