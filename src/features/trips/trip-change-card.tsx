import type { PropsWithChildren, ReactNode } from 'react';

import type { TripChangeView, TripLeg } from '@/api/schema';
import { Card, Divider } from '@/components/card';
import { DetailRow } from '@/components/detail-row';
import { RequestReason } from '@/features/requests/request-reason';
import { formatMoney } from '@/lib/money';
import { useTranslation } from '@/locales/use-translation';

import { LegRow } from './leg-row';

function subtractLegs(legs: TripLeg[], otherLegs: TripLeg[]): TripLeg[] {
  const getKey = ({ date, origin, destination }: TripLeg): string => [date, origin.id, destination.id].join();
  return legs.filter((leg) => !otherLegs.map(getKey).includes(getKey(leg)));
}

/** Only what differs from the approved trip. */
export function TripChangeCard({
  change,
  children,
}: PropsWithChildren<{ change: TripChangeView }>): ReactNode {
  const { t } = useTranslation();
  const removedLegs = subtractLegs(change.previous_legs, change.legs);
  const addedLegs = subtractLegs(change.legs, change.previous_legs);
  const budgets = [...new Set([change.previous_budget_fen, change.budget_fen])];
  return (
    <Card title={t('trips.change.requested')}>
      {removedLegs.map((leg, index) => (
        <LegRow key={index} leg={leg} difference="removed" />
      ))}
      {addedLegs.map((leg, index) => (
        <LegRow key={index} leg={leg} difference="added" />
      ))}
      {removedLegs.length + addedLegs.length > 0 && <Divider className="-mx-4" />}
      <DetailRow
        label={t('trips.fields.budget')}
        value={budgets.map((amountFen) => formatMoney(amountFen)).join(' → ')}
      />
      <RequestReason label={t('trips.change.reason')} reason={change.reason} />
      {children}
    </Card>
  );
}
