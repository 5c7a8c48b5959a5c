import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { TripStatus, TripView } from '@/api/schema';
import { Pill } from '@/components/pill';
import { Text } from '@/components/text';
import { useIsNarrow } from '@/components/text-scale';
import { useTranslation } from '@/locales/use-translation';
import { mergeClasses } from '@/theme/merge-classes';
import type { Tone } from '@/theme/tones';

const STATUS_TONES: Record<TripStatus, Tone> = {
  draft: 'muted',
  pending: 'warning',
  approved: 'success',
  rejected: 'error',
  cancelled: 'muted',
};

/** A trip's route, purpose and status. `isTruncated` limits the purpose to two lines. */
export function TripHeading({ trip, isTruncated }: { trip: TripView; isTruncated?: boolean }): ReactNode {
  const { t, localize } = useTranslation();
  const isNarrow = useIsNarrow();
  return (
    <View className="gap-0.5">
      <View className={mergeClasses('flex-row items-start gap-x-3 gap-y-1', isNarrow && 'flex-wrap')}>
        <Text className="shrink grow font-bold text-title">
          {[trip.origin, ...trip.destinations].map((city) => localize(city.name)).join(' → ')}
        </Text>
        <Pill tone={STATUS_TONES[trip.status]} label={t(`trips.statuses.${trip.status}`)} />
      </View>
      <Text numberOfLines={isTruncated ? 2 : undefined} className="text-muted">
        {trip.purpose}
      </Text>
    </View>
  );
}
