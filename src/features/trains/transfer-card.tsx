import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/card';
import { IconSquare } from '@/components/icon';
import { Text } from '@/components/text';
import { useIsNarrow } from '@/components/text-scale';
import { BookButton } from '@/features/offers/book-button';
import { ConnectionNotice } from '@/features/offers/connection-notice';
import { TrainLeg } from '@/features/offers/leg-diagram';
import { PointsTag, PolicyTag } from '@/features/policy/policy-tags';
import { formatMoney } from '@/lib/money';
import { useTranslation } from '@/locales/use-translation';

import type { Transfer } from './filter-trains';

interface TransferCardProps {
  transfer: Transfer;
  onSelect(transfer: Transfer): void;
}

export const TransferCard = memo(function TransferCard({ transfer, onSelect }: TransferCardProps): ReactNode {
  const { t, localize, formatDuration } = useTranslation();
  const [first, second] = [transfer.legs[0].offer.details, transfer.legs[1].offer.details];
  const isNarrow = useIsNarrow();
  const city = localize(transfer.transfer_city.name);
  const seatClasses = new Set([first, second].map((leg) => t(`travel.seatClasses.${leg.seat_class}`)));
  return (
    <Card className="gap-2.5 px-4 py-3">
      <View className="flex-row items-center gap-2.5">
        {!isNarrow && <IconSquare name="alt-route" />}
        <View className="flex-1">
          <Text className="font-semibold text-row">{t('trains.transfers.via', { city })}</Text>
          <Text className="text-caption text-muted">
            {t('trains.transfers.duration', { duration: formatDuration(transfer.duration_minutes) })} ·{' '}
            {[...seatClasses].join(' + ')}
          </Text>
        </View>
        <Text isTabular className="font-bold text-header text-primary">
          {formatMoney(transfer.price_fen)}
        </Text>
      </View>
      <TrainLeg train={first} />
      <ConnectionNotice transfer={transfer} />
      <TrainLeg train={second} />
      <View className="flex-row flex-wrap items-center justify-end gap-2">
        <View className="shrink grow flex-row flex-wrap gap-1.5">
          <PolicyTag verdict={transfer} />
          <PointsTag verdict={transfer} />
        </View>
        <BookButton
          isInPolicy={transfer.in_policy}
          title={t('trains.transfers.book')}
          accessibilityLabel={t('trains.transfers.bookLabel', {
            first: first.train_number,
            second: second.train_number,
            city,
          })}
          onPress={() => onSelect(transfer)}
        />
      </View>
    </Card>
  );
});
