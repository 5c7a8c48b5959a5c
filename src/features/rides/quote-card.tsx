import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { VehicleClass } from '@/api/schema';
import { Card } from '@/components/card';
import { type IconName, IconSquare } from '@/components/icon';
import { Pill } from '@/components/pill';
import { Text } from '@/components/text';
import { BookButton } from '@/features/offers/book-button';
import { CornerTabs } from '@/features/offers/corner-tabs';
import type { OfferOf } from '@/features/offers/queries';
import { PolicyTag } from '@/features/policy/policy-tags';
import { formatMoney } from '@/lib/money';
import { useTranslation } from '@/locales/use-translation';

const ICONS: Record<VehicleClass, IconName> = {
  economy: 'local-taxi',
  comfort: 'directions-car',
  business: 'business-center',
  van: 'airport-shuttle',
};

interface QuoteCardProps {
  view: OfferOf<'car'>;
  onSelect(offerId: string): void;
}

export function QuoteCard({ view, onSelect }: QuoteCardProps): ReactNode {
  const { t, localize, formatDuration } = useTranslation();
  const { offer, verdict } = view;
  const ride = offer.details;
  const price = formatMoney(offer.price_fen);
  return (
    <Card className="gap-2 px-4 py-3">
      <CornerTabs view={view} />
      <View className="flex-row items-center gap-2.5">
        <IconSquare name={ICONS[ride.vehicle_class]} />
        <View className="flex-1">
          <Text className="font-semibold text-row">{localize(offer.supplier.name)}</Text>
          <Text className="text-caption text-muted">
            {t(`travel.vehicleClasses.${ride.vehicle_class}`)} ·{' '}
            {t('rides.seats', { count: ride.seat_count })}
          </Text>
        </View>
        <Text isTabular className="font-bold text-figure text-primary">
          {price}
        </Text>
      </View>
      <View className="flex-row items-center gap-2">
        <View className="flex-1 flex-row flex-wrap gap-1.5">
          <PolicyTag verdict={verdict} />
          <Pill icon="schedule" label={t('rides.wait', { duration: formatDuration(ride.wait_minutes) })} />
        </View>
        <BookButton
          isInPolicy={verdict.in_policy}
          title={t('rides.request')}
          accessibilityLabel={t('rides.requestAtPrice', { price })}
          onPress={() => onSelect(view.id)}
        />
      </View>
    </Card>
  );
}
