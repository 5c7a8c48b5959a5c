import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { TransferView } from '@/api/schema';
import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { getLocalDate } from '@/lib/dates';
import { useTranslation } from '@/locales/use-translation';
import { mergeClasses } from '@/theme/merge-classes';

/** The time between a transfer's legs, with its warnings. */
export function ConnectionNotice({ transfer }: { transfer: TransferView }): ReactNode {
  const { t, localize, formatDuration, formatDateWithWeekday } = useTranslation();
  const [first, second] = transfer.legs.map((leg) => leg.offer.details);
  if (first?.type !== 'train' || second?.type !== 'train') return null;
  const [arrival, departure] = [first.arrival, second.departure];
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
