import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import type { HotelDetails, HotelGap, RouteGap } from '@/api/schema';
import { useIsOnline } from '@/api/use-is-online';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Pill } from '@/components/pill';
import { Text } from '@/components/text';
import { getLocalDate } from '@/lib/dates';
import { useTranslation } from '@/locales/use-translation';

import { describeHotelGap } from './describe-trip';
import { useExtendStay } from './use-extend-stay';

const BUTTON_PROPS = { variant: 'outline', size: 'small', className: 'flex-1 px-2' } as const;

function GapFrame({
  title,
  subtitle,
  children,
}: PropsWithChildren<{ title: string; subtitle: string }>): ReactNode {
  const { t } = useTranslation();
  return (
    <Card className="border-dashed border-input-border bg-background p-3">
      <View className="gap-0.5">
        <View className="flex-row items-center gap-2">
          <Text className="flex-1 font-bold text-row">{title}</Text>
          <Pill tone="warning" label={t('trips.itinerary.notBooked')} />
        </View>
        <Text className="text-caption text-muted">{subtitle}</Text>
      </View>
      <View className="flex-row gap-2">{children}</View>
    </Card>
  );
}

function RouteGapCard({ gap }: { gap: RouteGap }): ReactNode {
  const { t, localize } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { kind, origin, destination, date, flight_route: flightRoute, has_rail_route: hasRailRoute } = gap;
  const route = { origin_city_id: origin.id, destination_city_id: destination.id };
  return (
    <GapFrame
      title={t(`trips.itinerary.${kind}.title`)}
      subtitle={`${localize(origin.name)} → ${localize(destination.name)}`}
    >
      {flightRoute && (
        <Button
          {...BUTTON_PROPS}
          icon="flight"
          title={t('travel.types.flight')}
          accessibilityLabel={t(`trips.itinerary.${kind}.flight`)}
          isDisabled={!isOnline}
          onPress={() =>
            navigation.navigate('FlightResults', {
              booking: {},
              query: { ...flightRoute, departure_date: date, cabin: 'economy' },
            })
          }
        />
      )}
      {hasRailRoute && (
        <Button
          {...BUTTON_PROPS}
          icon="train"
          title={t('travel.types.train')}
          accessibilityLabel={t(`trips.itinerary.${kind}.train`)}
          isDisabled={!isOnline}
          onPress={() =>
            navigation.navigate('TrainResults', { booking: {}, query: { ...route, departure_date: date } })
          }
        />
      )}
      {!flightRoute && !hasRailRoute && (
        <Button
          {...BUTTON_PROPS}
          icon="local-taxi"
          title={t('trips.itinerary.ride')}
          isDisabled={!isOnline}
          onPress={() => navigation.navigate('RideSearch', { cityId: origin.id })}
        />
      )}
    </GapFrame>
  );
}

function HotelGapCard({ gap, stays }: { gap: HotelGap; stays: HotelDetails[] }): ReactNode {
  const translator = useTranslation();
  const { t } = translator;
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const extendStay = useExtendStay();
  const { city, date, check_out_date } = gap;
  const previousStay = stays.find(
    (stay) => stay.hotel.city.id === city.id && getLocalDate(stay.check_out_time) === date,
  );
  const query = { city_id: city.id, check_in_date: date, check_out_date };
  return (
    <GapFrame {...describeHotelGap(translator, gap)}>
      {previousStay && (
        <Button
          {...BUTTON_PROPS}
          title={t('trips.itinerary.extendStay')}
          isDisabled={!isOnline}
          onPress={() => extendStay(previousStay, check_out_date)}
        />
      )}
      <Button
        {...BUTTON_PROPS}
        icon={previousStay ? undefined : 'hotel'}
        title={t('trips.itinerary.findHotel')}
        isDisabled={!isOnline}
        onPress={() => navigation.navigate('HotelResults', { booking: {}, query })}
      />
    </GapFrame>
  );
}

/** What the traveller has yet to book, with the searches that fill it. `stays` are the traveller's own. */
export function GapCard({
  gap,
  stays = [],
}: {
  gap: RouteGap | HotelGap;
  stays?: HotelDetails[];
}): ReactNode {
  return gap.kind === 'hotel' ? <HotelGapCard gap={gap} stays={stays} /> : <RouteGapCard gap={gap} />;
}
