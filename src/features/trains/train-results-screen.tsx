import { type ReactNode, useState } from 'react';

import type { SearchResponse } from '@/api/schema';
import { Banner } from '@/components/banner';
import { QueryContent } from '@/components/query-content';
import { BookingScreen } from '@/features/offers/booking-screen';
import { NoMatchState } from '@/features/offers/filter-sheet';
import { ResultsChipBar } from '@/features/offers/flag-chips';
import { useOffers } from '@/features/offers/queries';
import { getRouteTripPrefill } from '@/features/offers/route-query';
import { RouteResultsHeader } from '@/features/offers/route-results-header';
import { useTranslation } from '@/locales/use-translation';
import type { ScreenProps, TrainQuery } from '@/navigation/routes';

import {
  EMPTY_TRAIN_FILTERS,
  filterResults,
  getTrainResults,
  groupByTrain,
  sortTrains,
  sortTransfers,
  TRAIN_FLAGS,
  TRAIN_SORTS,
  type TrainSort,
} from './filter-trains';
import { NoTrainsState } from './no-trains-state';
import { TrainFilterSheet } from './train-filter-sheet';
import { TrainList } from './train-list';

export function TrainResultsScreen({ navigation, route }: ScreenProps<'TrainResults'>): ReactNode {
  const { t } = useTranslation();
  const { query } = route.params;
  const { changeOrderId } = route.params.booking;
  const search = useOffers({ type: 'train', ...query });
  const [chosenSort, setChosenSort] = useState<TrainSort>();
  const [filters, setFilters] = useState(EMPTY_TRAIN_FILTERS);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const allResults = getTrainResults(search.data, changeOrderId !== undefined);
  const results = filterResults(allResults, filters);
  const hasDirectTrain = allResults.views.length > 0;
  const hasTransfer = allResults.transfers.length > 0;
  const sort = chosenSort ?? (hasTransfer ? 'duration' : 'departure');
  const trains = sortTrains(groupByTrain(results.views), sort);
  const updateQuery = (changes: Partial<TrainQuery>): void =>
    navigation.setParams({ query: { ...query, ...changes } });

  function renderResults(response: SearchResponse): ReactNode {
    const emptyState =
      hasDirectTrain || hasTransfer ? (
        <NoMatchState title={t('trains.filters.empty')} onReset={() => setFilters(EMPTY_TRAIN_FILTERS)} />
      ) : (
        <NoTrainsState query={query} salesOpenAt={response.sales_open_at} onChangeQuery={updateQuery} />
      );
    const incompleteNotice = response.are_transfers_incomplete && !changeOrderId && (
      <Banner
        tone="muted"
        message={t('trains.transfers.incomplete')}
        action={{ title: t('common.retry'), onPress: search.refetch }}
      />
    );
    return (
      <TrainList
        response={response}
        criteria={[query, sort, filters]}
        trains={trains}
        transfers={sortTransfers(results.transfers, sort)}
        hasDirectTrain={hasDirectTrain}
        empty={emptyState}
        extraNotice={incompleteNotice}
        tripPrefill={getRouteTripPrefill(query)}
        onRefetch={search.refetch}
      />
    );
  }

  const header = (
    <RouteResultsHeader
      query={query}
      textGroup="trains"
      summary={hasDirectTrain ? t('trains.count', { count: trains.length }) : t('trains.title')}
      filters={filters}
      onChangeQuery={updateQuery}
      onOpenFilters={() => setIsSheetOpen(true)}
    />
  );
  return (
    <BookingScreen header={header}>
      <ResultsChipBar
        sorts={TRAIN_SORTS}
        sort={sort}
        onSortChange={setChosenSort}
        flags={TRAIN_FLAGS}
        filters={filters}
        onFiltersChange={setFilters}
      />
      <QueryContent query={search}>{renderResults}</QueryContent>
      {isSheetOpen && (
        <TrainFilterSheet
          results={allResults}
          filters={filters}
          onApply={setFilters}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </BookingScreen>
  );
}
