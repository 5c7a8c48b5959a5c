import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { SearchResponse } from '@/api/schema';
import { Banner } from '@/components/banner';
import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { describeLimit } from '@/features/policy/describe-policy';
import { ViolationList } from '@/features/policy/policy-tags';
import { formatMoney } from '@/lib/money';
import { useTranslation } from '@/locales/use-translation';
import type { TripPrefill } from '@/navigation/routes';

import { BlockerBanner } from './blocker-banner';
import { useOtherTravellers } from './booking';

export interface SearchNoticesProps {
  response: SearchResponse;
  tripPrefill: TripPrefill;
  /** A `Banner` that follows the others. */
  extraNotice?: ReactNode;
  onRefetch(): Promise<unknown>;
}

/** Heads a result list: the policy limit, the covering trip, and anything that limits the results or booking. */
export function SearchNotices({
  response,
  tripPrefill,
  extraNotice,
  onRefetch,
}: SearchNoticesProps): ReactNode {
  const translator = useTranslation();
  const { t, localize, formatList } = translator;
  const travellers = useOtherTravellers();
  const failedSuppliers = formatList(response.failed_suppliers.map((supplier) => localize(supplier.name)));
  const views = [...response.offers, ...response.transfers.flatMap((transfer) => transfer.legs)];
  const violations = views.flatMap((view) => view.verdict.violations);
  const exceededBudget = violations.find((violation) => violation.kind === 'budget');
  const duplicate = violations.find((violation) => violation.kind === 'duplicate');
  return (
    <View className="gap-3">
      <View className="flex-row gap-1.5">
        <Icon name="verified-user" size={16} />
        <Text numberOfLines={2} className="flex-1 font-medium text-caption text-muted">
          {describeLimit(translator, response.limit, !travellers)}
          {response.trip && <Text className="text-caption text-muted"> · {response.trip.purpose}</Text>}
        </Text>
      </View>
      <BlockerBanner
        blocker={response.blocker}
        traveller={response.blocked_traveller}
        tripPrefill={tripPrefill}
      />
      {duplicate && <ViolationList violations={[duplicate]} />}
      {exceededBudget && (
        <Banner
          tone="muted"
          message={t('travel.remainingBudget', {
            name: exceededBudget.cost_centre_name,
            amount: formatMoney(exceededBudget.remaining_fen),
          })}
        />
      )}
      {failedSuppliers ? (
        <Banner
          tone="muted"
          message={t('travel.partialResults', { suppliers: failedSuppliers })}
          action={{ title: t('common.retry'), onPress: onRefetch }}
        />
      ) : null}
      {extraNotice}
    </View>
  );
}
