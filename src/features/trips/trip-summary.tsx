import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { TripView } from '@/api/schema';
import { Card, Divider } from '@/components/card';
import { FactRow } from '@/components/detail-row';
import { Text } from '@/components/text';
import { useTranslation } from '@/locales/use-translation';
import { mergeClasses } from '@/theme/merge-classes';

import { BudgetBar } from './budget-bar';
import { formatTripDuration } from './describe-trip';
import { LegRow } from './leg-row';
import { TripHeading } from './trip-heading';

function TripDates({ trip }: { trip: TripView }): ReactNode {
  const translator = useTranslation();
  const { t, formatDate, formatDateWithWeekday, formatPattern } = translator;
  const renderDate = (label: string, date: string, className?: string): ReactNode => (
    <View accessible aria-label={`${label}: ${formatDateWithWeekday(date)}`} className="shrink">
      <Text className={mergeClasses('text-caption text-muted', className)}>{formatPattern(date, 'ddd')}</Text>
      <Text className={mergeClasses('font-bold text-header text-primary', className)}>
        {formatDate(date)}
      </Text>
    </View>
  );
  return (
    <View className="flex-row items-center gap-2 rounded-field bg-background p-3">
      {renderDate(t('trips.fields.startDate'), trip.start_date)}
      <View className="grow items-center gap-1">
        <Text className="text-caption text-muted">{formatTripDuration(translator, trip)}</Text>
        <View className="h-px self-stretch bg-input-border/60" />
      </View>
      {renderDate(t('trips.fields.endDate'), trip.end_date, 'text-right')}
    </View>
  );
}

/** All of a trip's facts, on its own screen and on its approval. */
export function TripSummary({ trip, hidesBudget }: { trip: TripView; hidesBudget?: boolean }): ReactNode {
  const { t, formatList } = useTranslation();
  const { requester, travellers, cost_centre: costCentre, legs } = trip;
  const facts = [
    { label: t('trips.fields.travellers'), value: formatList(travellers.map(({ name }) => name)) },
  ];
  if (travellers.some(({ id }) => id !== requester.id))
    facts.push({ label: t('trips.fields.requester'), value: requester.name });
  if (costCentre?.is_active) facts.push({ label: t('trips.fields.costCentre'), value: costCentre.name });
  return (
    <Card>
      <TripHeading trip={trip} />
      <TripDates trip={trip} />
      {trip.destinations.length > 1 && legs.map((leg, index) => <LegRow key={index} leg={leg} />)}
      <FactRow facts={facts} />
      {!hidesBudget && (
        <>
          <Divider className="-mx-4" />
          <BudgetBar showsBalance trip={trip} />
        </>
      )}
    </Card>
  );
}
