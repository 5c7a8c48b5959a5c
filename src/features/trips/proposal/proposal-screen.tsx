import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import type { TripProposal } from '@/api/schema';
import { useIsOnline } from '@/api/use-is-online';
import { Banner } from '@/components/banner';
import { Card } from '@/components/card';
import { DetailRow } from '@/components/detail-row';
import { Header } from '@/components/header';
import { PriceBar } from '@/components/price-bar';
import { QueryContent } from '@/components/query-content';
import { Screen } from '@/components/screen';
import { ScrollContent } from '@/components/scroll-content';
import { EmptyState } from '@/components/states';
import { formatMoney } from '@/lib/money';
import { useTranslation } from '@/locales/use-translation';
import type { ScreenProps } from '@/navigation/routes';

import { useTripProposal } from '../queries';
import { hasLegConflict } from './leg-conflicts';
import { ProposalItemCard } from './proposal-item-card';

function ProposalContent({
  proposal,
  onRefresh,
}: {
  proposal: TripProposal;
  onRefresh(): Promise<unknown>;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const [choices, setChoices] = useState(() =>
    proposal.items.map(({ options: [best] }) => (best?.in_policy ? best : undefined)),
  );
  const options = choices.filter((option) => option !== undefined);
  const totalFen = options.reduce((sum, option) => sum + option.price_fen, 0);
  const points = options.reduce((sum, option) => sum + option.points, 0);
  const balanceFen = proposal.remaining_budget_fen - totalFen;
  const hasAnyConflict = choices.some((option, itemIndex) => hasLegConflict(choices, itemIndex, option));

  function openCheckout(): void {
    const items = options.flatMap(({ offers }) =>
      offers.map(({ id }, index) => ({ offer_id: id, is_connection: index > 0 })),
    );
    navigation.navigate('Checkout', { booking: {}, items });
  }

  if (proposal.items.length === 0) return <EmptyState icon="task-alt" title={t('trips.proposal.complete')} />;
  return (
    <>
      <ScrollContent onRefresh={onRefresh}>
        {proposal.items.some((item) => item.has_failed_search) && (
          <Banner
            tone="warning"
            message={t('trips.proposal.incomplete')}
            action={{ title: t('common.retry'), onPress: () => void onRefresh() }}
          />
        )}
        {proposal.items.map((item, itemIndex) => (
          <ProposalItemCard
            key={itemIndex}
            item={item}
            option={choices[itemIndex]}
            hasConflict={(option) => hasLegConflict(choices, itemIndex, option)}
            onChange={(option) =>
              setChoices(choices.map((choice, index) => (index === itemIndex ? option : choice)))
            }
          />
        ))}
        <Card>
          <DetailRow label={t('trips.proposal.budget')} value={formatMoney(proposal.remaining_budget_fen)} />
          <DetailRow
            label={t('trips.proposal.afterBooking')}
            tone={balanceFen < 0 ? 'warning' : undefined}
            value={t(balanceFen < 0 ? 'trips.budget.exceeded' : 'trips.budget.remaining', {
              amount: formatMoney(Math.abs(balanceFen)),
            })}
          />
          <DetailRow
            label={t('trips.proposal.points')}
            value={t('travel.points', { count: points, points })}
          />
        </Card>
      </ScrollContent>
      <PriceBar
        amountFen={totalFen}
        caption={
          hasAnyConflict ? t('trips.proposal.conflict') : t('trips.proposal.total', { count: options.length })
        }
        button={{
          title: t('trips.proposal.review'),
          isDisabled: !isOnline || options.length === 0 || hasAnyConflict,
          onPress: openCheckout,
        }}
      />
    </>
  );
}

export function ProposalScreen({ route }: ScreenProps<'TripProposal'>): ReactNode {
  const { t } = useTranslation();
  const query = useTripProposal(route.params.tripId);
  return (
    <Screen
      isBooking
      header={<Header title={t('trips.proposal.title')} subtitle={t('trips.proposal.subtitle')} />}
    >
      <QueryContent query={query}>
        {(proposal) => (
          <ProposalContent key={query.dataUpdatedAt} proposal={proposal} onRefresh={query.refetch} />
        )}
      </QueryContent>
    </Screen>
  );
}
