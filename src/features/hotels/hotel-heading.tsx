import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Hotel } from '@/api/schema';
import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { RatingBadge } from '@/features/offers/rate-tags';
import { useTranslation } from '@/locales/use-translation';

/** The name, class and guest rating of a hotel, then its area with `distance`, or else with its chain. */
export function HotelHeading({ hotel, distance }: { hotel: Hotel; distance?: string }): ReactNode {
  const { t, localize, formatNumber } = useTranslation();
  const chainName = hotel.chain ? localize(hotel.chain.name) : t('hotels.kinds.independent');
  const count = hotel.review_count;
  return (
    <View className="gap-1">
      <Text className="font-bold text-button">{localize(hotel.name)}</Text>
      <View className="flex-row flex-wrap items-center gap-x-1.5 gap-y-0.5">
        <RatingBadge rating={hotel.guest_rating} />
        {count ? (
          <Text className="text-caption text-muted">
            {t('hotels.reviews', { count, total: formatNumber(count) })}
          </Text>
        ) : null}
        <View
          accessible
          role="img"
          aria-label={t('hotels.stars', { count: hotel.star_count })}
          className="flex-row"
        >
          {Array.from({ length: hotel.star_count }, (_, index) => (
            <Icon key={index} name="star" size={13} color="accent" />
          ))}
        </View>
      </View>
      <Text numberOfLines={2} className="text-caption text-muted">
        {localize(hotel.district.name)} · {distance ?? chainName}
      </Text>
    </View>
  );
}
