import { memo, type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/card';
import { Text } from '@/components/text';
import { useIsNarrow } from '@/components/text-scale';
import { PolicyTag } from '@/features/policy/policy-tags';
import { useTranslation } from '@/locales/use-translation';

import { getCancellationTerms } from './cancellation-terms';
import type { HotelOffer } from './filter-hotels';
import { HotelCover } from './hotel-cover';
import { HotelHeading } from './hotel-heading';
import { NightlyPrice } from './nightly-price';

interface HotelCardProps {
  /** The hotel's cheapest offer. */
  view: HotelOffer;
  /** Such as "1.2 km from Lujiazui". */
  distance: string | undefined;
  /** Omits the cover on a narrow screen, where it would leave no room for the map. */
  isOnMap: boolean;
  onSelect(hotelId: string): void;
}

export const HotelCard = memo(function HotelCard({
  view,
  distance,
  isOnMap,
  onSelect,
}: HotelCardProps): ReactNode {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  const [mountedAt] = useState(Date.now);
  const { offer, verdict } = view;
  const { hotel, has_breakfast } = offer.details;
  const points = verdict.points > 0 && t('places.points', { count: verdict.points });
  const benefits = [
    has_breakfast && t('hotels.benefits.breakfast'),
    getCancellationTerms(offer, mountedAt).kind === 'free' && t('hotels.benefits.freeCancellation'),
  ].filter(Boolean);
  return (
    <Card
      className={isNarrow ? 'grow gap-0 p-0' : 'grow flex-row gap-0 p-0'}
      onPress={() => onSelect(hotel.id)}
    >
      {!(isNarrow && isOnMap) && (
        <View className={isNarrow ? 'h-24' : 'w-[30%]'}>
          <HotelCover hotel={hotel} className="flex-1" />
          {view.is_lowest_price && (
            <View className="absolute left-0 top-0 rounded-br-field bg-success px-1.5 py-0.5">
              <Text className="font-bold text-caption text-on-primary">{t('offers.lowestPrice')}</Text>
            </View>
          )}
        </View>
      )}
      <View className={isNarrow ? 'grow gap-1 p-3' : 'flex-1 gap-1 p-3'}>
        <HotelHeading hotel={hotel} distance={distance} />
        {benefits.length > 0 && (
          <Text className="font-medium text-caption text-success">{benefits.join(' · ')}</Text>
        )}
        <Text className="grow text-caption text-muted">
          {t(`travel.rateTypes.${offer.rate_type}`)}
          {points ? <Text className="font-semibold text-caption text-accent-text"> · {points}</Text> : null}
        </Text>
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <PolicyTag verdict={verdict} />
          <NightlyPrice verdict={verdict} />
        </View>
      </View>
    </Card>
  );
});
