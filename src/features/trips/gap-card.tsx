import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import type { HotelGap, RouteGap } from '@/api/schema';
import { useIsOnline } from '@/api/use-is-online';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Pill } from '@/components/pill';
import { Text } from '@/components/text';
import { useTranslation } from '@/locales/use-translation';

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

function RouteGapCard({ gap: { kind, origin, destination, date } }: { gap: RouteGap }): ReactNode {
  const { t, localize } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const query = { origin_city_id: origin.id, destination_city_id: destination.id, departure_date: date };
  return (
    <GapFrame
      title={t(`trips.itinerary.${kind}.title`)}
      subtitle={`${localize(origin.name)} → ${localize(destination.name)}`}
    >
      <Button
        {...BUTTON_PROPS}
        icon="flight"
        title={t('travel.types.flight')}
        accessibilityLabel={t(`trips.itinerary.${kind}.flight`)}
        isDisabled={!isOnline}
        onPress={() =>
          navigation.navigate('FlightResults', { booking: {}, query: { ...query, cabin: 'economy' } })
        }
      />
      <Button
        {...BUTTON_PROPS}
        icon="train"
        title={t('travel.types.train')}
        accessibilityLabel={t(`trips.itinerary.${kind}.train`)}
        isDisabled={!isOnline}
        onPress={() => navigation.navigate('TrainResults', { booking: {}, query })}
      />
    </GapFrame>
  );
}

function HotelGapCard({ gap: { city, date, check_out_date, night_count } }: { gap: HotelGap }): ReactNode {
  const { t, localize, formatDateRange } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const query = { city_id: city.id, check_in_date: date, check_out_date };
  return (
    <GapFrame
      title={t('trips.itinerary.hotel', { city: localize(city.name) })}
      subtitle={`${formatDateRange(date, check_out_date)} · ${t('travel.nights', { count: night_count })}`}
    >
      <Button
        {...BUTTON_PROPS}
        icon="hotel"
        title={t('trips.itinerary.findHotel')}
        isDisabled={!isOnline}
        onPress={() => navigation.navigate('HotelResults', { booking: {}, query })}
      />
    </GapFrame>
  );
}

/** What the traveller has yet to book, with the searches that fill it. */
export function GapCard({ gap }: { gap: RouteGap | HotelGap }): ReactNode {
  return gap.kind === 'hotel' ? <HotelGapCard gap={gap} /> : <RouteGapCard gap={gap} />;
}
