import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { TripView } from '@/api/schema';
import { Card, Divider } from '@/components/card';
import { Icon, type IconName } from '@/components/icon';
import { Text } from '@/components/text';
import { useTranslation } from '@/locales/use-translation';

import { BudgetBar } from './budget-bar';
import { formatTripDuration } from './describe-trip';
import { TripHeading } from './trip-heading';

function IconLabel({ icon, label }: { icon: IconName; label: string }): ReactNode {
  return (
    <View className="shrink flex-row items-center gap-1.5">
      <Icon name={icon} size={16} />
      <Text className="shrink font-medium">{label}</Text>
    </View>
  );
}

export function TripCard({ trip }: { trip: TripView }): ReactNode {
  const translator = useTranslation();
  const { t, formatDateRange } = translator;
  const navigation = useNavigation();
  return (
    <Card onPress={() => navigation.navigate('TripDetail', { tripId: trip.id })}>
      <TripHeading isTruncated trip={trip} />
      <View className="flex-row flex-wrap gap-x-4 gap-y-1">
        <IconLabel
          icon="event"
          label={`${formatDateRange(trip.start_date, trip.end_date)} · ${formatTripDuration(translator, trip)}`}
        />
        {trip.travellers.length > 1 && (
          <IconLabel icon="group" label={t('trips.travellerCount', { count: trip.travellers.length })} />
        )}
      </View>
      <Divider className="-mx-4" />
      <BudgetBar trip={trip} />
    </Card>
  );
}
