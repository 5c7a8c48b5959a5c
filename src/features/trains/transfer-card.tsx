import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useIsOnline } from '@/api/use-is-online';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Icon, IconSquare } from '@/components/icon';
import { Text } from '@/components/text';
import { TrainLeg } from '@/features/offers/train-leg';
import { PointsTag, PolicyTag } from '@/features/policy/policy-tags';
import { getLocalDate } from '@/lib/dates';
import { formatMoney } from '@/lib/money';
import { useTranslation } from '@/locales/use-translation';
import { mergeClasses } from '@/theme/merge-classes';

import type { Transfer } from './filter-trains';

function Connection({ transfer }: { transfer: Transfer }): ReactNode {
  const { t, localize, formatDuration, formatDateWithWeekday } = useTranslation();
  const { arrival } = transfer.legs[0].offer.details;
  const { departure } = transfer.legs[1].offer.details;
  const warnings = [
    transfer.is_short_connection && t('trains.transfers.shortConnection'),
    !transfer.is_same_station &&
      t('trains.transfers.stationChange', {
        from: localize(arrival.station.name),
        to: localize(departure.station.name),
      }),
    transfer.is_overnight &&
      t('trains.transfers.overnight', { date: formatDateWithWeekday(getLocalDate(departure.local_time)) }),
  ].filter((warning) => warning !== false);
  const hasWarning = warnings.length > 0;
  return (
    <View
      className={mergeClasses(
        'flex-row gap-2 rounded-tag px-2.5 py-1.5',
        hasWarning ? 'bg-warning/10' : 'bg-muted/10',
      )}
    >
      <Icon
        name={hasWarning ? 'warning' : 'transfer-within-a-station'}
        size={16}
        color={hasWarning ? 'warning' : 'muted'}
      />
      <View className="flex-1 gap-0.5">
        <Text className="font-semibold text-caption">
          {t(transfer.is_same_station ? 'trains.transfers.sameStation' : 'trains.transfers.otherStation', {
            duration: formatDuration(transfer.connection_minutes),
          })}
        </Text>
        {warnings.map((warning) => (
          <Text key={warning} className="font-medium text-caption text-warning">
            {warning}
          </Text>
        ))}
      </View>
    </View>
  );
}

interface TransferCardProps {
  transfer: Transfer;
  onSelect(transferId: string): void;
}

export function TransferCard({ transfer, onSelect }: TransferCardProps): ReactNode {
  const { t, localize, formatDuration } = useTranslation();
  const isOnline = useIsOnline();
  const [first, second] = [transfer.legs[0].offer.details, transfer.legs[1].offer.details];
  const city = localize(transfer.transfer_city.name);
  const seatClasses = new Set([first, second].map((leg) => t(`travel.seatClasses.${leg.seat_class}`)));
  return (
    <Card className="gap-2.5 px-4 py-3">
      <View className="flex-row items-center gap-2.5">
        <IconSquare name="alt-route" />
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
      <Connection transfer={transfer} />
      <TrainLeg train={second} />
      <View className="flex-row items-center gap-2">
        <View className="flex-1 flex-row flex-wrap gap-1.5">
          <PolicyTag verdict={transfer} />
          <PointsTag verdict={transfer} />
        </View>
        <Button
          size="small"
          variant={transfer.in_policy ? 'primary' : 'outline'}
          title={t('trains.transfers.book')}
          accessibilityLabel={t('trains.transfers.bookLabel', {
            first: first.train_number,
            second: second.train_number,
            city,
          })}
          isDisabled={!isOnline}
          onPress={() => onSelect(transfer.id)}
        />
      </View>
    </Card>
  );
}
