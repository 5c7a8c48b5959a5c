import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';

import type { SearchResponse } from '@/api/schema';
import { Banner } from '@/components/banner';
import { Chip, ChipBar } from '@/components/chip';
import { Header } from '@/components/header';
import { QueryContent } from '@/components/query-content';
import { Screen } from '@/components/screen';
import { DateStrip } from '@/features/offers/date-strip';
import { FilterButton, NoMatchState } from '@/features/offers/filter-sheet';
import { countActiveFilters } from '@/features/offers/filter-values';
import { useOffers } from '@/features/offers/queries';
import { getBookableDates } from '@/features/offers/search-dates';
import { SearchNotices } from '@/features/offers/search-notices';
import { useTranslation } from '@/locales/use-translation';
import type { ScreenProps, TrainQuery } from '@/navigation/routes';

import {
  EMPTY_TRAIN_FILTERS,
  filterResults,
  getTrainResults,
  groupByTrain,
  sortTrains,
  sortTransfers,
  TRAIN_SORTS,
  type TrainSort,
} from './filter-trains';
import { NoTrainsState } from './no-trains-state';
import { TrainFilterSheet, TrainFlagChips } from './train-filter-sheet';
import { TrainList } from './train-list';
import { useFormatRoute } from './use-format-route';

export function TrainResultsScreen({ navigation, route }: ScreenProps<'TrainResults'>): ReactNode {
  const { t } = useTranslation();
  const { query, changeOrderId } = route.params;
  const search = useOffers({ type: 'train', ...query });
  const routeTitle = useFormatRoute()(query);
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

  const countText = hasDirectTrain ? t('trains.count', { count: trains.length }) : t('trains.title');
  const header = (
    <Header
      title={changeOrderId ? t('trains.changeTitle') : (routeTitle ?? t('trains.title'))}
      subtitle={changeOrderId ? routeTitle : countText}
      actions={
        <FilterButton activeCount={countActiveFilters(filters)} onPress={() => setIsSheetOpen(true)} />
      }
    >
      <DateStrip
        value={query.departure_date}
        bounds={getBookableDates()}
        onChange={(date) => updateQuery({ departure_date: date })}
      />
    </Header>
  );

  function renderNotices(response: SearchResponse): ReactElement {
    const tripPrefill = {
      origin_city_id: query.origin_city_id,
      destination_city_ids: [query.destination_city_id],
      start_date: query.departure_date,
      end_date: query.departure_date,
    };
    return (
      <View className="gap-3">
        <SearchNotices response={response} tripPrefill={tripPrefill} onRetry={search.refetch} />
        {response.are_transfers_incomplete && !changeOrderId && (
          <Banner
            tone="muted"
            message={t('trains.transfers.incomplete')}
            action={{ title: t('common.retry'), onPress: search.refetch }}
          />
        )}
      </View>
    );
  }

  function renderEmptyState(response: SearchResponse): ReactElement {
    if (hasDirectTrain || hasTransfer) {
      return (
        <NoMatchState title={t('trains.filters.empty')} onReset={() => setFilters(EMPTY_TRAIN_FILTERS)} />
      );
    }
    return <NoTrainsState query={query} salesOpenAt={response.sales_open_at} onChangeQuery={updateQuery} />;
  }

  return (
    <Screen isBooking header={header}>
      <ChipBar>
        {TRAIN_SORTS.map((option) => (
          <Chip
            key={option}
            label={t(`trains.sorts.${option}`)}
            isSelected={option === sort}
            onPress={() => setChosenSort(option)}
          />
        ))}
        <TrainFlagChips filters={filters} onChange={setFilters} />
      </ChipBar>
      <QueryContent query={search}>
        {(response) => (
          <TrainList
            // A new key resets the scroll offset.
            key={JSON.stringify([query, sort, filters])}
            trains={trains}
            transfers={sortTransfers(results.transfers, sort)}
            hasDirectTrain={hasDirectTrain}
            changeOrderId={changeOrderId}
            header={renderNotices(response)}
            empty={renderEmptyState(response)}
            onRefresh={search.refetch}
          />
        )}
      </QueryContent>
      {isSheetOpen && (
        <TrainFilterSheet
          results={allResults}
          filters={filters}
          onApply={setFilters}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Screen>
  );
}
