import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/text';
import { useIsNarrow } from '@/components/text-scale';
import { BookButton } from '@/features/offers/book-button';
import type { OfferOf } from '@/features/offers/queries';
import { PolicyTag } from '@/features/policy/policy-tags';
import { formatMoney } from '@/lib/money';
import { useTranslation } from '@/locales/use-translation';

import { CarDrawing } from './car-drawing';

interface QuoteRowProps {
  view: OfferOf<'car'>;
  onSelect(offerId: string): void;
}

export function QuoteRow({ view, onSelect }: QuoteRowProps): ReactNode {
  const { t, localize, formatDuration } = useTranslation();
  const isNarrow = useIsNarrow();
  const { offer, verdict } = view;
  const ride = offer.details;
  const price = formatMoney(offer.price_fen);
  const captionParts = [
    t(`travel.vehicleClasses.${ride.vehicle_class}`),
    t('rides.seats', { count: ride.seat_count }),
    !ride.pickup_time && t('rides.wait', { duration: formatDuration(ride.wait_minutes) }),
  ];
  return (
    <View className="flex-row items-center gap-3 border-t border-border py-2.5">
      {!isNarrow && <CarDrawing vehicleClass={ride.vehicle_class} width={52} />}
      <View className="flex-1 gap-0.5">
        <Text className="font-semibold text-row">{localize(offer.supplier.name)}</Text>
        <Text className="text-caption text-muted">{captionParts.filter(Boolean).join(' · ')}</Text>
        <View className="flex-row flex-wrap items-center gap-x-2 pt-0.5">
          <PolicyTag verdict={verdict} />
          {verdict.points > 0 && (
            <Text className="font-semibold text-caption text-accent-text">
              {t('places.points', { count: verdict.points })}
            </Text>
          )}
        </View>
      </View>
      <View className="items-center gap-0.5">
        <BookButton
          isInPolicy={verdict.in_policy}
          title={price}
          accessibilityLabel={t('rides.requestAtPrice', { price })}
          onPress={() => onSelect(view.id)}
        />
        {view.is_lowest_price && (
          <Text
            numberOfLines={1}
            maxFontSizeMultiplier={1}
            className="text-center font-semibold text-caption text-success"
          >
            {t('offers.lowestPrice')}
          </Text>
        )}
      </View>
    </View>
  );
}
