import type { ReactNode } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';

import type { TripLeg } from '@/api/schema';
import { DateField } from '@/components/form/date-field';
import { Header } from '@/components/header';
import { Pill } from '@/components/pill';
import { ScrollContent } from '@/components/scroll-content';
import { useIsNarrow } from '@/components/text-scale';
import { CityField } from '@/features/cities/city-field';
import { useBooking } from '@/features/offers/booking';
import { BookingScreen } from '@/features/offers/booking-screen';
import { MAX_RECENT_SEARCH_COUNT, RecentSearches } from '@/features/offers/recent-searches';
import { SearchForm } from '@/features/offers/search-form';
import { type TripShortcut, TripShortcuts } from '@/features/offers/trip-shortcuts';
import { TravellersField } from '@/features/travellers/travellers-field';
import { useTranslation } from '@/locales/use-translation';
import type { HotelQuery, ScreenProps } from '@/navigation/routes';
import { createRecentStore } from '@/session/create-recent-store';

import { FocusField } from './focus-field';
import { describeFocus, type HotelFocus } from './hotel-focus';
import {
  countNights,
  getCheckInBounds,
  getCheckOutBounds,
  getInitialStay,
  moveStay,
  type Stay,
} from './stay-dates';

interface HotelSearch extends HotelQuery {
  focus?: HotelFocus;
}

const recentSearches = createRecentStore<HotelSearch>(
  'recent-hotel-searches',
  MAX_RECENT_SEARCH_COUNT,
  (search) => JSON.stringify([search.city_id, search.focus]),
);

function getFormValues(search: Partial<HotelSearch> = {}): HotelSearch {
  return { city_id: search.city_id ?? '', focus: search.focus, ...getInitialStay(search) };
}

export function HotelSearchScreen({ navigation, route }: ScreenProps<'HotelSearch'>): ReactNode {
  const isNarrow = useIsNarrow();
  const translator = useTranslation();
  const { t, localize, formatDateRange } = translator;
  const booking = useBooking();
  const searches = recentSearches.useItems().map((search) => getFormValues(search));
  const { control, handleSubmit, reset, setValue } = useForm<HotelSearch>({
    defaultValues: getFormValues(route.params?.prefill ?? searches[0]),
  });
  const city = useController({ control, name: 'city_id', rules: { required: t('offers.cityRequired') } });
  const [check_in_date, check_out_date, focus] = useWatch({
    control,
    name: ['check_in_date', 'check_out_date', 'focus'],
  });
  const stay = { check_in_date, check_out_date };

  function setStay(newStay: Stay): void {
    setValue('check_in_date', newStay.check_in_date);
    setValue('check_out_date', newStay.check_out_date);
  }

  function selectCity(cityId: string): void {
    if (cityId !== city.field.value) setValue('focus', undefined);
    city.field.onChange(cityId);
  }

  function selectFocus(newFocus: HotelFocus | undefined): void {
    setValue('focus', newFocus);
    if (newFocus?.place) city.field.onChange(newFocus.place.city.id);
  }

  function describeSearch(search: HotelSearch): string {
    const nights = t('travel.nights', { count: countNights(search) });
    return [
      formatDateRange(search.check_in_date, search.check_out_date),
      nights,
      describeFocus(translator, search.focus),
    ]
      .filter(Boolean)
      .join(' · ');
  }

  function openResults(search: HotelSearch): void {
    reset(search);
    recentSearches.addItem(search);
    const { focus: searchFocus, ...query } = search;
    navigation.navigate('HotelResults', { booking, query, focus: searchFocus });
  }

  /** A stay lasts from one leg to the next. */
  function listStayShortcuts(legs: TripLeg[]): TripShortcut[] {
    return legs.flatMap(({ destination, date }, index) => {
      const nextDate = legs[index + 1]?.date ?? date;
      if (nextDate === date) return [];
      const search = getFormValues({
        city_id: destination.id,
        check_in_date: date,
        check_out_date: nextDate,
      });
      return {
        title: localize(destination.name),
        dates: describeSearch(search),
        onPress: () => openResults(search),
      };
    });
  }

  return (
    <BookingScreen header={<Header title={t('hotels.title')} subtitle={t('hotels.subtitle')} />}>
      <ScrollContent>
        <SearchForm submitTitle={t('hotels.submit')} onSubmit={handleSubmit(openResults)}>
          <CityField
            variant="search"
            isProminent
            icon="location-city"
            label={t('hotels.city')}
            value={city.field.value}
            error={city.fieldState.error?.message}
            onChange={selectCity}
          />
          <DateField
            variant="search"
            label={t('travel.facts.checkIn')}
            {...getCheckInBounds()}
            value={check_in_date}
            onChange={(date) => setStay(moveStay(stay, date))}
          />
          <DateField
            variant="search"
            icon="event-available"
            label={t('travel.facts.checkOut')}
            {...getCheckOutBounds(stay)}
            value={check_out_date}
            trailing={
              !isNarrow && <Pill tone="primary" label={t('travel.nights', { count: countNights(stay) })} />
            }
            onChange={(date) => setValue('check_out_date', date)}
          />
          <FocusField cityId={city.field.value || undefined} value={focus} onChange={selectFocus} />
          <TravellersField />
        </SearchForm>
        <TripShortcuts icon="hotel" listShortcuts={listStayShortcuts} />
        <RecentSearches
          searches={searches}
          getCityIds={(search) => [search.city_id]}
          describeSearch={describeSearch}
          onSelect={openResults}
        />
      </ScrollContent>
    </BookingScreen>
  );
}
