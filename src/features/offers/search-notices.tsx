import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { SearchResponse } from '@/api/schema';
import { Banner } from '@/components/banner';
import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { describeLimit } from '@/features/policy/describe-policy';
import { useTranslation } from '@/locales/use-translation';
import type { TripPrefill } from '@/navigation/routes';

import { BlockerBanner } from './blocker-banner';

interface SearchNoticesProps {
  response: SearchResponse;
  tripPrefill: TripPrefill;
  onRetry(): void;
}

/** Heads a result list: the policy limit, the covering trip, and anything that limits the results or booking. */
export function SearchNotices({ response, tripPrefill, onRetry }: SearchNoticesProps): ReactNode {
  const translator = useTranslation();
  const { t, localize, formatList } = translator;
  const failedSuppliers = formatList(response.failed_suppliers.map((supplier) => localize(supplier.name)));
  return (
    <View className="gap-3">
      <View className="flex-row items-center gap-1.5">
        <Icon name="verified-user" size={16} />
        <Text className="font-medium text-caption text-muted">
          {describeLimit(translator, response.limit)}
        </Text>
        {response.trip && (
          <Text numberOfLines={1} className="flex-1 text-caption text-muted">
            · {response.trip.purpose}
          </Text>
        )}
      </View>
      <BlockerBanner blocker={response.blocker} tripPrefill={tripPrefill} />
      {failedSuppliers ? (
        <Banner
          tone="muted"
          message={t('travel.partialResults', { suppliers: failedSuppliers })}
          action={{ title: t('common.retry'), onPress: onRetry }}
        />
      ) : null}
    </View>
  );
}
