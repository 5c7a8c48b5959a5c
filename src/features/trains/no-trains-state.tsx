import type { ReactNode } from 'react';

import { EmptyState } from '@/components/states';
import { NoDeparturesState } from '@/features/offers/no-departures-state';
import { addDays, countDays, getLocalDate, getToday } from '@/lib/dates';
import { useTranslation } from '@/locales/use-translation';
import type { TrainQuery } from '@/navigation/routes';

interface NoTrainsStateProps {
  query: TrainQuery;
  /** A local time, if the date is beyond the sales window. */
  salesOpenAt: string | null;
  onChangeQuery(changes: Partial<TrainQuery>): void;
}

/** Says why a search has no result, and offers the nearest search that may have one. */
export function NoTrainsState({ query, salesOpenAt, onChangeQuery }: NoTrainsStateProps): ReactNode {
  const { t, formatDateWithWeekday, formatLocalTime } = useTranslation();
  if (salesOpenAt) {
    const daysUntilSale = Math.max(1, countDays(getToday(), getLocalDate(salesOpenAt)));
    const lastDateOnSale = addDays(query.departure_date, -daysUntilSale);
    return (
      <EmptyState
        icon="schedule"
        title={t('trains.sales.title')}
        message={t('trains.sales.message', {
          date: formatDateWithWeekday(query.departure_date),
          time: formatLocalTime(salesOpenAt),
        })}
        action={{
          title: t('trains.sales.showDate', { date: formatDateWithWeekday(lastDateOnSale) }),
          onPress: () => onChangeQuery({ departure_date: lastDateOnSale }),
        }}
      />
    );
  }

  const allStationsAction = {
    title: t('trains.allStations'),
    onPress: () => onChangeQuery({ origin_station_id: undefined, destination_station_id: undefined }),
  };
  return (
    <NoDeparturesState
      type="train"
      date={query.departure_date}
      action={query.origin_station_id || query.destination_station_id ? allStationsAction : undefined}
      onChangeQuery={onChangeQuery}
    />
  );
}
