import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { SavingOpportunity } from '@/api/schema';
import { ListRow, RowGroup } from '@/components/list-row';
import { Section } from '@/components/section';
import { Text } from '@/components/text';
import { useIsNarrow } from '@/components/text-scale';
import { TRAVEL_ICONS } from '@/features/offers/travel-types';
import { formatMoney } from '@/lib/money';
import { useTranslation } from '@/locales/use-translation';

import type { ReportPeriod } from './definition';

interface OpportunitiesProps {
  opportunities: SavingOpportunity[];
  period: ReportPeriod;
}

/** The largest missed savings. Each opens its orders. */
export function Opportunities({ opportunities, period }: OpportunitiesProps): ReactNode {
  const { t, localize } = useTranslation();
  const navigation = useNavigation();
  const isNarrow = useIsNarrow();
  if (opportunities.length === 0) return null;

  function openOrders({ name, travel_type, route_key }: SavingOpportunity): void {
    navigation.navigate('ReportOrders', {
      title: localize(name),
      query: {
        ...period,
        travel_types: [travel_type],
        group_by: 'route',
        group_key: route_key,
        has_missed_savings: true,
      },
    });
  }

  return (
    <Section title={t('reports.opportunities.title')}>
      <RowGroup>
        {opportunities.map((opportunity) => (
          <ListRow
            key={`${opportunity.travel_type} ${opportunity.route_key}`}
            icon={isNarrow ? undefined : TRAVEL_ICONS[opportunity.travel_type]}
            tone="warning"
            title={localize(opportunity.name)}
            subtitle={t('reports.opportunities.orderCount', { count: opportunity.order_count })}
            trailing={
              <Text isTabular className="font-bold text-row text-warning">
                {formatMoney(opportunity.missed_savings_fen)}
              </Text>
            }
            onPress={() => openOrders(opportunity)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
