import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { PolicySimulation, TravellerComparison } from '@/api/schema';
import { Avatar } from '@/components/avatar';
import { Banner } from '@/components/banner';
import { EmptyState } from '@/components/states';
import { Text } from '@/components/text';
import { formatMoney } from '@/lib/money';
import { useTranslation } from '@/locales/use-translation';

import { formatChange, SimulationTotals } from './simulation-totals';

function TravellerRow({ comparison }: { comparison: TravellerComparison }): ReactNode {
  const { t, formatNumber } = useTranslation();
  const { traveller, proposed, change } = comparison;
  const captions = [
    t('policySimulation.travellerOrders', {
      outOfPolicy: formatNumber(proposed.out_of_policy_count),
      orders: formatNumber(comparison.order_count),
    }),
    proposed.excess_fen &&
      t('policySimulation.travellerExcess', { amount: formatMoney(proposed.excess_fen) }),
    proposed.missing_request_count &&
      t('policySimulation.travellerMissingRequest', { orders: formatNumber(proposed.missing_request_count) }),
    change.points &&
      t('policySimulation.travellerPoints', { points: formatChange(change.points, formatNumber) }),
  ];
  return (
    <View accessible className="flex-row items-center gap-3">
      <Avatar name={traveller.name} />
      <View className="flex-1 gap-0.5">
        <Text className="font-semibold text-row">{traveller.name}</Text>
        <Text className="text-caption text-muted">{captions.filter(Boolean).join(' · ')}</Text>
      </View>
    </View>
  );
}

export function SimulationResult({ simulation }: { simulation: PolicySimulation }): ReactNode {
  const { t, formatNumber } = useTranslation();
  const { order_count: orderCount, day_count: days, affected_traveller_count: travellerCount } = simulation;
  if (orderCount === 0) {
    return (
      <EmptyState
        icon="insights"
        title={t('policySimulation.emptyTitle')}
        message={t('policySimulation.emptyMessage', { days })}
      />
    );
  }
  return (
    <>
      <Text className="text-muted">
        {t('policySimulation.scope', { count: orderCount, orders: formatNumber(orderCount), days })}
      </Text>
      <SimulationTotals simulation={simulation} />
      {travellerCount === 0 ? (
        <Banner tone="muted" message={t('policySimulation.noEffect')} />
      ) : (
        <View className="flex-row items-baseline gap-3">
          <Text role="heading" className="flex-1 font-bold text-button">
            {t('policySimulation.mostAffected')}
          </Text>
          <Text className="text-caption text-muted">
            {t('policySimulation.affectedCount', {
              count: travellerCount,
              travellers: formatNumber(travellerCount),
            })}
          </Text>
        </View>
      )}
      {simulation.most_affected.map((comparison) => (
        <TravellerRow key={comparison.traveller.id} comparison={comparison} />
      ))}
      <Text className="text-caption text-muted">{t('policySimulation.note')}</Text>
    </>
  );
}
