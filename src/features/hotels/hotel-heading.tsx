import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Hotel } from '@/api/schema';
import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { RatingBadge } from '@/features/offers/rate-tags';
import { useTranslation } from '@/locales/use-translation';

/** The name, class, guest rating, area and chain of a hotel. */
export function HotelHeading({ hotel }: { hotel: Hotel }): ReactNode {
  const { t, localize } = useTranslation();
  const chainName = hotel.chain ? localize(hotel.chain.name) : t('hotels.kinds.independent');
  return (
    <View className="gap-1">
      <Text className="font-bold text-title">{localize(hotel.name)}</Text>
      <View className="flex-row items-center gap-2">
        <View
          accessible
          role="img"
          aria-label={t('hotels.stars', { count: hotel.star_count })}
          className="flex-row"
        >
          {Array.from({ length: hotel.star_count }, (_, index) => (
            <Icon key={index} name="star" size={15} color="accent" />
          ))}
        </View>
        <RatingBadge rating={hotel.guest_rating} />
      </View>
      <Text className="text-caption text-muted">
        {localize(hotel.district.name)} · {chainName}
      </Text>
    </View>
  );
}
