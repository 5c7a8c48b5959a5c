import type { ReactNode } from 'react';

import { Header } from '@/components/header';
import { useTranslation } from '@/locales/use-translation';

import { useBooking } from './booking';
import { DateStrip, type DateStripProps } from './date-strip';
import { FilterButton } from './filter-sheet';
import { countActiveFilters, type FilterValues } from './filter-values';
import { type RouteQuery, useFormatRoute } from './route-query';
import { getBookableDates } from './search-dates';

interface RouteResultsHeaderProps extends Pick<DateStripProps, 'renderPrice'> {
  textGroup: 'flights' | 'trains';
  query: RouteQuery;
  /** The subtitle. During a change, the route replaces it. */
  summary: string;
  filters: FilterValues;
  onChangeQuery(changes: { departure_date: string }): void;
  onOpenFilters(): void;
}

export function RouteResultsHeader({ textGroup, query, ...props }: RouteResultsHeaderProps): ReactNode {
  const { t } = useTranslation();
  const { changeOrderId, itinerary } = useBooking();
  const routeTitle = useFormatRoute()(query);
  return (
    <Header
      title={changeOrderId ? t(`${textGroup}.changeTitle`) : (routeTitle ?? t(`${textGroup}.title`))}
      subtitle={changeOrderId ? routeTitle : props.summary}
      actions={<FilterButton activeCount={countActiveFilters(props.filters)} onPress={props.onOpenFilters} />}
    >
      <DateStrip
        value={query.departure_date}
        renderPrice={props.renderPrice}
        bounds={getBookableDates(itinerary?.minDate)}
        onChange={(date) => props.onChangeQuery({ departure_date: date })}
      />
    </Header>
  );
}
