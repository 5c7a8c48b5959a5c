import { type ReactElement, type ReactNode, useCallback, useState } from 'react';

import { Banner } from '@/components/banner';
import { Header, HeaderButton } from '@/components/header';
import { QueryContent } from '@/components/query-content';
import { EmptyState } from '@/components/states';
import { useDevice } from '@/device/device';
import { useCity, useIsInMainland } from '@/features/cities/queries';
import { BookingScreen } from '@/features/offers/booking-screen';
import { FilterButton, NoMatchState } from '@/features/offers/filter-sheet';
import { countActiveFilters } from '@/features/offers/filter-values';
import { ResultsChipBar } from '@/features/offers/flag-chips';
import { formatDistance } from '@/features/offers/format-distance';
import { OfferList } from '@/features/offers/offer-list';
import { type SearchResponseOf, useOffers } from '@/features/offers/queries';
import { SearchNotices } from '@/features/offers/search-notices';
import { useTranslation } from '@/locales/use-translation';
import type { ScreenProps } from '@/navigation/routes';

import {
  EMPTY_HOTEL_FILTERS,
  HOTEL_FLAGS,
  HOTEL_SORTS,
  type HotelOffer,
  type HotelSort,
  listCheapestOffers,
  sortHotels,
} from './filter-hotels';
import { HotelCard } from './hotel-card';
import { HotelFilterSheet } from './hotel-filter-sheet';
import { buildHotelParameters, describeFocus } from './hotel-focus';
import { HotelMap } from './hotel-map';
import { StayBar } from './stay-bar';
import { getStayTripPrefill } from './stay-dates';

export function HotelResultsScreen({ navigation, route }: ScreenProps<'HotelResults'>): ReactNode {
  const translator = useTranslation();
  const { t, localize, formatList } = translator;
  const { booking, query, focus } = route.params;
  const { changeOrderId } = booking;
  const search = useOffers(buildHotelParameters(query, focus));
  const city = useCity(query.city_id);
  const isInMainland = useIsInMainland(query.city_id);
  const hasMap = useDevice().Map !== null;
  const [mapState, setMapState] = useState<'hidden' | 'visible' | 'unavailable'>('hidden');
  const [sort, setSort] = useState<HotelSort>(focus?.place ? 'distance' : 'price');
  const [filters, setFilters] = useState(EMPTY_HOTEL_FILTERS);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const openHotel = useCallback(
    (hotelId: string) => navigation.navigate('HotelDetail', { booking, query, focus, hotelId }),
    [navigation, query, focus, booking],
  );

  const allViews = search.data?.offers ?? [];
  const distances = search.data?.distance_metres_by_hotel_id ?? {};
  const views = sortHotels(listCheapestOffers(allViews, filters), sort, distances);
  const districts = city?.districts ?? [];
  const isMapVisible = mapState === 'visible';

  const cityName = city && localize(city.name);
  const summaryParts = [
    changeOrderId && cityName,
    allViews.length > 0 && t('hotels.count', { count: views.length }),
    formatList(
      districts.filter(({ id }) => filters.districtIds.includes(id)).map(({ name }) => localize(name)),
    ) ||
      describeFocus(translator, focus) ||
      t('hotels.allAreas'),
  ];
  const mapToggle = hasMap && mapState !== 'unavailable' && (
    <HeaderButton
      icon={isMapVisible ? 'format-list-bulleted' : 'map'}
      label={t(isMapVisible ? 'hotels.map.hide' : 'hotels.map.show')}
      onPress={() => setMapState(isMapVisible ? 'hidden' : 'visible')}
    />
  );
  const header = (
    <Header
      title={changeOrderId ? t('hotels.changeTitle') : (cityName ?? t('hotels.title'))}
      subtitle={summaryParts.filter(Boolean).join(' · ')}
      actions={
        <>
          {mapToggle}
          <FilterButton activeCount={countActiveFilters(filters)} onPress={() => setIsSheetOpen(true)} />
        </>
      }
    >
      <StayBar stay={query} onChange={(stay) => navigation.setParams({ query: { ...query, ...stay } })} />
    </Header>
  );

  function renderCard(view: HotelOffer): ReactElement {
    const metres = distances[view.offer.details.hotel.id];
    const distance =
      metres === undefined
        ? undefined
        : t(focus?.place ? 'hotels.distance.fromPlace' : 'hotels.distance.fromCentre', {
            distance: formatDistance(translator, metres),
          });
    return <HotelCard view={view} distance={distance} isOnMap={isMapVisible} onSelect={openHotel} />;
  }

  function renderResults(response: SearchResponseOf<'hotel'>): ReactNode {
    const noticesProps = { response, tripPrefill: getStayTripPrefill(query), onRefetch: search.refetch };
    const criteria = [query, sort, filters];
    if (isMapVisible && views.length > 0) {
      return (
        <HotelMap
          // A new key resets the map's zoom and selection.
          key={JSON.stringify(criteria)}
          views={views}
          header={<SearchNotices {...noticesProps} />}
          isInMainland={isInMainland}
          renderCard={renderCard}
          onUnavailable={() => setMapState('unavailable')}
        />
      );
    }
    return (
      <OfferList
        {...noticesProps}
        criteria={criteria}
        items={views}
        renderItem={renderCard}
        extraNotice={
          mapState === 'unavailable' && <Banner tone="muted" message={t('hotels.map.unavailable')} />
        }
        empty={
          allViews.length > 0 ? (
            <NoMatchState title={t('hotels.filters.empty')} onReset={() => setFilters(EMPTY_HOTEL_FILTERS)} />
          ) : focus?.name ? (
            <EmptyState
              icon="search-off"
              title={t('hotels.focus.noMatch', { name: focus.name })}
              action={{
                title: t('hotels.focus.showAll'),
                onPress: () => navigation.setParams({ focus: undefined }),
              }}
            />
          ) : (
            <EmptyState icon="hotel" title={t('hotels.empty.title')} message={t('hotels.empty.message')} />
          )
        }
      />
    );
  }

  return (
    <BookingScreen header={header}>
      <ResultsChipBar
        sorts={HOTEL_SORTS}
        sort={sort}
        onSortChange={setSort}
        flags={HOTEL_FLAGS}
        filters={filters}
        onFiltersChange={setFilters}
      />
      <QueryContent query={search}>{renderResults}</QueryContent>
      {isSheetOpen && (
        <HotelFilterSheet
          views={allViews}
          districts={districts}
          filters={filters}
          onApply={setFilters}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </BookingScreen>
  );
}
