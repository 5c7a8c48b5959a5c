import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { api } from '@/api/client';
import type { TripDetail } from '@/api/schema';
import { useIsOnline } from '@/api/use-is-online';
import { Button } from '@/components/button';
import { BottomBar } from '@/components/screen';
import { ShareButton } from '@/components/share-button';
import { useTranslation } from '@/locales/use-translation';
import { useProfile } from '@/session/profile-context';

const BUTTON_PROPS = { variant: 'outline', size: 'small', className: 'grow px-3' } as const;

export function TripActions({ trip }: { trip: TripDetail }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const userId = useProfile().id;
  const isOwnTrip = [trip.requester, ...trip.travellers].some(({ id }) => id === userId);
  if (!isOwnTrip || !['approved', 'cancelled'].includes(trip.status)) return null;
  return (
    <View className="flex-row flex-wrap gap-2">
      {trip.can_change && (
        <Button
          {...BUTTON_PROPS}
          icon="edit-calendar"
          title={t('trips.change.title')}
          isDisabled={!isOnline}
          onPress={() => navigation.navigate('TripChange', { tripId: trip.id })}
        />
      )}
      <Button
        {...BUTTON_PROPS}
        icon="repeat"
        title={t('trips.detail.repeat')}
        isDisabled={!isOnline}
        onPress={() => navigation.navigate('TripForm', { repeatedTripId: trip.id })}
      />
    </View>
  );
}

export function CalendarButton({ tripId }: { tripId: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <ShareButton
      title={t('trips.detail.shareCalendar')}
      downloadFile={() => api.download('/trips/{trip_id}/calendar', { path: { trip_id: tripId } })}
    />
  );
}

export function BookTripBar({ trip }: { trip: TripDetail }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  return (
    <BottomBar>
      <Button
        icon="bolt"
        title={t(trip.orders.length > 0 ? 'trips.proposal.openRest' : 'trips.proposal.title')}
        isDisabled={!isOnline}
        onPress={() => navigation.navigate('TripProposal', { tripId: trip.id })}
      />
    </BottomBar>
  );
}
