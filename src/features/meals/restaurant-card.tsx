import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { OfferView, Restaurant } from '@/api/schema';
import { Card } from '@/components/card';
import { Text } from '@/components/text';
import { BookButton } from '@/features/offers/book-button';
import { CornerTabs } from '@/features/offers/corner-tabs';
import { formatDistance } from '@/features/offers/format-distance';
import type { OfferOf } from '@/features/offers/queries';
import { RatingBadge } from '@/features/offers/rate-tags';
import { PolicyTag } from '@/features/policy/policy-tags';
import { formatMoney } from '@/lib/money';
import { type Translator, useTranslation } from '@/locales/use-translation';

import { RestaurantCover } from './restaurant-cover';

function describeHours({ t }: Translator, { opening_time, closing_time }: Restaurant): string {
  if (opening_time === closing_time) return t('meals.alwaysOpen');
  return t('meals.hours', { opening: opening_time.slice(0, 5), closing: closing_time.slice(0, 5) });
}

function describeCompanyShare({ t }: Translator, view: OfferView): string {
  const price = formatMoney(view.company_paid_fen);
  if (view.verdict.in_policy) return t('meals.companyPays', { price });
  if (!view.excess_option?.in_policy) return t('meals.companyPaysIfApproved', { price });
  return t('meals.companyPaysUpTo', {
    price: formatMoney(view.excess_option.company_paid_fen),
    total: formatMoney(view.offer.price_fen),
  });
}

export function RestaurantCard({ view, onSelect }: { view: OfferOf<'meal'>; onSelect(): void }): ReactNode {
  const translator = useTranslation();
  const { t, localize } = translator;
  const { restaurant, distance_metres } = view.offer.details;
  const name = localize(restaurant.name);
  return (
    <Card className="gap-2.5 px-4 py-3">
      <CornerTabs view={view} />
      <View className="flex-row gap-3">
        <RestaurantCover restaurant={restaurant} />
        <View className="flex-1 gap-1">
          <Text className="font-bold text-button">{name}</Text>
          <View className="flex-row items-center gap-2">
            <RatingBadge rating={restaurant.guest_rating} />
            <Text className="flex-1 text-caption text-muted">
              {localize(restaurant.cuisine.name)} · {formatDistance(translator, distance_metres)}
            </Text>
          </View>
          <View className="flex-row flex-wrap items-baseline justify-between gap-x-2">
            <Text className="text-caption text-muted">{describeHours(translator, restaurant)}</Text>
            <Text isTabular className="font-bold text-figure text-primary">
              {formatMoney(view.verdict.unit_price_fen)}
              <Text className="text-caption text-muted">{t('meals.perPerson')}</Text>
            </Text>
          </View>
        </View>
      </View>
      <View className="flex-row items-center gap-2">
        <View className="flex-1 items-start gap-1">
          <PolicyTag verdict={view.verdict} />
          <Text className="font-medium text-caption">{describeCompanyShare(translator, view)}</Text>
        </View>
        <BookButton
          isInPolicy={view.verdict.in_policy}
          title={t('meals.book')}
          accessibilityLabel={t('meals.bookLabel', { name })}
          onPress={onSelect}
        />
      </View>
    </Card>
  );
}
