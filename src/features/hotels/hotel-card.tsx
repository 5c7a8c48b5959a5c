import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/card';
import { CornerTabs } from '@/features/offers/corner-tabs';
import { RateTags } from '@/features/offers/rate-tags';
import { PolicyTag } from '@/features/policy/policy-tags';

import type { HotelOffer } from './filter-hotels';
import { HotelCover } from './hotel-cover';
import { HotelHeading } from './hotel-heading';
import { NightlyPrice } from './nightly-price';

interface HotelCardProps {
  /** The hotel's cheapest offer. */
  view: HotelOffer;
  onSelect(hotelId: string): void;
}

export const HotelCard = memo(function HotelCard({ view, onSelect }: HotelCardProps): ReactNode {
  const { offer, verdict } = view;
  const { hotel } = offer.details;
  return (
    <Card className="grow gap-2.5 px-4 py-3" onPress={() => onSelect(hotel.id)}>
      <CornerTabs view={view} />
      <View className="grow flex-row gap-3">
        <HotelCover hotel={hotel} className="h-[88px] w-[88px] rounded-field" />
        <View className="flex-1">
          <HotelHeading hotel={hotel} />
        </View>
      </View>
      <View className="flex-row items-center gap-2">
        <View className="flex-1 flex-row flex-wrap gap-1.5">
          <PolicyTag verdict={verdict} />
          <RateTags offer={offer} />
        </View>
        <NightlyPrice verdict={verdict} />
      </View>
    </Card>
  );
});
