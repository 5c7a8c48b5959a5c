import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/card';
import { Text } from '@/components/text';
import { CornerTabs } from '@/features/offers/corner-tabs';
import { FlightLeg } from '@/features/offers/leg-diagram';
import { RateTags } from '@/features/offers/rate-tags';
import { PolicyTag } from '@/features/policy/policy-tags';
import { formatMoney } from '@/lib/money';
import { useTranslation } from '@/locales/use-translation';

import type { FlightOffer } from './filter-flights';

interface FlightCardProps {
  view: FlightOffer;
  onSelect(offerId: string): void;
}

export const FlightCard = memo(function FlightCard({ view, onSelect }: FlightCardProps): ReactNode {
  const { t, localize } = useTranslation();
  const { offer, verdict } = view;
  const flight = offer.details;
  return (
    <Card className="gap-2 px-4 py-3" onPress={() => onSelect(view.id)}>
      <CornerTabs view={view} />
      <View className="flex-row items-center gap-2.5">
        <View aria-hidden className="h-9 w-9 items-center justify-center rounded-[10px] bg-primary/10">
          <Text maxFontSizeMultiplier={1} className="font-bold text-primary">
            {flight.carrier.id}
          </Text>
        </View>
        <View className="flex-1">
          <View className="flex-row items-center justify-between gap-2">
            <Text numberOfLines={1} className="shrink font-semibold text-row">
              {localize(flight.carrier.name)}
            </Text>
            <Text isTabular className="font-bold text-header text-primary">
              {formatMoney(offer.price_fen)}
            </Text>
          </View>
          <View className="flex-row justify-between gap-2">
            <Text numberOfLines={1} className="flex-1 text-caption text-muted">
              {flight.flight_number} · {flight.aircraft}
            </Text>
            <Text numberOfLines={1} className="max-w-[55%] text-caption text-muted">
              {localize(offer.supplier.name)}
            </Text>
          </View>
        </View>
      </View>
      <FlightLeg flight={flight} />
      <View className="flex-row flex-wrap items-center gap-1.5">
        <PolicyTag verdict={verdict} />
        <RateTags offer={offer} />
        {flight.remaining_seat_count !== null && (
          <Text className="ml-auto font-semibold text-caption text-error">
            {t('flights.seatsLeft', { count: flight.remaining_seat_count })}
          </Text>
        )}
      </View>
    </Card>
  );
});
