import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { TravelType, TripView } from '@/api/schema';
import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { BAR_LABEL_PROPS } from '@/components/text-scale';
import { Touchable } from '@/components/touchable';
import { getToday } from '@/lib/dates';
import { useTranslation } from '@/locales/use-translation';
import type { Booking, MainParamList } from '@/navigation/routes';
import { RAISED_SHADOW } from '@/theme/tokens';

import { TRAVEL_ICONS } from './travel-types';

const TILES = [
  { type: 'flight', routeName: 'FlightSearch' },
  { type: 'hotel', routeName: 'HotelSearch' },
  { type: 'train', routeName: 'TrainSearch' },
  { type: 'car', routeName: 'RideSearch' },
  { type: 'meal', routeName: 'MealSearch' },
] as const satisfies { type: TravelType; routeName: keyof MainParamList }[];

/** The first destination of the approved trip that is under way. */
function findTripCityId(trips: TripView[]): string | undefined {
  const today = getToday();
  const trip = trips.find(
    ({ status, start_date, end_date }) => status === 'approved' && start_date <= today && today <= end_date,
  );
  return trip?.destinations[0]?.id;
}

/** The raised card, with the lower end of the header band behind it. */
export function TravelTiles({ trips = [], booking }: { trips?: TripView[]; booking?: Booking }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function openSearch(routeName: (typeof TILES)[number]['routeName']): void {
    const startsFromPlace = routeName === 'RideSearch' || routeName === 'MealSearch';
    if (startsFromPlace) navigation.navigate(routeName, { booking, cityId: findTripCityId(trips) });
    else navigation.navigate(routeName, { booking });
  }

  return (
    <View className="-mx-4 -mt-4 px-4 pt-2.5">
      <View className="absolute inset-x-0 top-0 h-16 bg-header" />
      <View
        className="flex-row rounded-raised border border-border bg-surface px-1.5"
        style={{ boxShadow: RAISED_SHADOW }}
      >
        {TILES.map(({ type, routeName }) => (
          <Touchable
            key={type}
            aria-label={t(`travel.types.${type}`)}
            onPress={() => openSearch(routeName)}
            className="flex-1 items-center gap-2 py-4"
          >
            <View className="aspect-square w-4/5 max-w-12 items-center justify-center rounded-button bg-primary/10">
              <Icon name={TRAVEL_ICONS[type]} size={26} color="primary" />
            </View>
            <Text {...BAR_LABEL_PROPS} className="px-0.5 font-semibold">
              {t(`travel.types.${type}`)}
            </Text>
          </Touchable>
        ))}
      </View>
    </View>
  );
}
