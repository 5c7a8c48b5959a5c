import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useIsOnline } from '@/api/use-is-online';
import { useTranslation } from '@/locales/use-translation';

import { Icon } from './icon';
import { Text } from './text';

export interface OfflineBannerProps {
  /** The `dataUpdatedAt` of the cached query that the screen shows. */
  cachedAt?: number;
  /** True on screens that lead to a booking. */
  isBooking?: boolean;
}

/** Continues the header band. */
export function OfflineBanner({ cachedAt, isBooking }: OfflineBannerProps): ReactNode {
  const { t, formatInstant } = useTranslation();
  if (useIsOnline()) return null;
  const cacheMessage = cachedAt
    ? t('common.offline.bannerWithTime', { time: formatInstant(cachedAt) })
    : t('common.offline.banner');
  return (
    <View className="bg-header px-4 pb-3">
      <View role="alert" className="flex-row items-center gap-2 rounded-field bg-warning px-3 py-2">
        <Icon name="cloud-off" size={16} color="on-primary" />
        <Text className="flex-1 font-semibold text-caption text-on-primary">
          {isBooking ? t('common.offline.booking') : cacheMessage}
        </Text>
      </View>
    </View>
  );
}
