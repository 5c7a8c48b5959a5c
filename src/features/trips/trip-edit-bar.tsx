import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { getFieldErrors } from '@/api/api-error';
import type { TripDetail } from '@/api/schema';
import { useIsOnline } from '@/api/use-is-online';
import { Banner, ErrorBanner } from '@/components/banner';
import { Button } from '@/components/button';
import { getFormError } from '@/components/form/field-errors';
import { BottomBar } from '@/components/screen';
import { showToast } from '@/components/toast';
import { useTranslation } from '@/locales/use-translation';

import { useSaveTrip } from './queries';
import { getSavedTripValues } from './trip-form-values';

/** The requester's actions on a draft or rejected trip. */
export function TripEditBar({ trip }: { trip: TripDetail }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const saveTrip = useSaveTrip(trip.id);
  const isDraft = trip.status === 'draft';
  const fieldMessages = Object.values(getFieldErrors(saveTrip.error));

  function submitDraft(): void {
    saveTrip.mutate(
      { ...getSavedTripValues(trip), budget_fen: trip.budget_fen, is_draft: false },
      { onSuccess: () => showToast(t('trips.form.submitted')) },
    );
  }

  function openEditor(): void {
    saveTrip.reset();
    navigation.navigate('TripForm', { tripId: trip.id });
  }

  return (
    <BottomBar>
      {fieldMessages.length > 0 && (
        <Banner tone="error" title={t('trips.detail.editFirst')} message={fieldMessages.join('\n')} />
      )}
      <ErrorBanner error={getFormError(saveTrip.error)} onRetry={submitDraft} />
      <View className="flex-row gap-3">
        <Button
          className="flex-1"
          variant={isDraft ? 'outline' : 'primary'}
          title={t(isDraft ? 'common.edit' : 'trips.detail.editAndResubmit')}
          isDisabled={!isOnline || saveTrip.isPending}
          onPress={openEditor}
        />
        {isDraft && (
          <Button
            className="flex-1"
            title={t('trips.form.submit')}
            isLoading={saveTrip.isPending}
            isDisabled={!isOnline}
            onPress={submitDraft}
          />
        )}
      </View>
    </BottomBar>
  );
}
