import type { ReactNode } from 'react';

import type { TripView } from '@/api/schema';
import { Card, Divider } from '@/components/card';
import { DetailRow } from '@/components/detail-row';
import { useTranslation } from '@/locales/use-translation';

import { BudgetBar } from './budget-bar';
import { describeTripDates } from './describe-trip';
import { LegRow } from './leg-row';
import { TripHeading } from './trip-heading';

/** All of a trip's facts, on its own screen and on its approval. */
export function TripSummary({ trip }: { trip: TripView }): ReactNode {
  const translator = useTranslation();
  const { t, formatList } = translator;
  const { requester, travellers, cost_centre: costCentre, legs } = trip;
  return (
    <Card>
      <TripHeading trip={trip} />
      {trip.destinations.length > 1 && legs.map((leg, index) => <LegRow key={index} leg={leg} />)}
      <Divider className="-mx-4" />
      <DetailRow label={t('trips.fields.dates')} value={describeTripDates(translator, trip)} />
      <DetailRow
        label={t('trips.fields.travellers')}
        value={formatList(travellers.map(({ name }) => name))}
      />
      {travellers.some(({ id }) => id !== requester.id) && (
        <DetailRow label={t('trips.fields.requester')} value={requester.name} />
      )}
      {costCentre?.is_active && <DetailRow label={t('trips.fields.costCentre')} value={costCentre.name} />}
      <Divider className="-mx-4" />
      <BudgetBar showsBalance trip={trip} />
    </Card>
  );
}
