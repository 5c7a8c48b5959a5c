import type { ReactNode } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';

import { DateField } from '@/components/form/date-field';
import { SelectField } from '@/components/form/select-field';
import { Header } from '@/components/header';
import { Pill } from '@/components/pill';
import { ScrollContent } from '@/components/scroll-content';
import { CityField } from '@/features/cities/city-field';
import { useCities } from '@/features/cities/queries';
import { useBooking } from '@/features/offers/booking';
import { BookingScreen } from '@/features/offers/booking-screen';
import { MAX_RECENT_SEARCH_COUNT, RecentSearches } from '@/features/offers/recent-searches';
import { getBookableDates } from '@/features/offers/search-dates';
import { SearchForm } from '@/features/offers/search-form';
import { useTranslation } from '@/locales/use-translation';
import type { HotelQuery, ScreenProps } from '@/navigation/routes';
import { createRecentStore } from '@/session/create-recent-store';

import { countNights, getCheckOutBounds, getInitialStay, moveStay, type Stay } from './stay-dates';

interface HotelSearch extends HotelQuery {
  /** Null for any area. */
  districtId: string | null;
}

const recentSearches = createRecentStore<HotelSearch>(
  'recent-hotel-searches',
  MAX_RECENT_SEARCH_COUNT,
  (search) => `${search.city_id} ${search.districtId}`,
);

function getFormValues(search: Partial<HotelSearch> = {}): HotelSearch {
  return { city_id: search.city_id ?? '', districtId: search.districtId ?? null, ...getInitialStay(search) };
}

export function HotelSearchScreen({ navigation, route }: ScreenProps<'HotelSearch'>): ReactNode {
  const { t, localize, formatDateRange } = useTranslation();
  const booking = useBooking();
  const cities = useCities().data;
  const searches = recentSearches.useItems().map((search) => getFormValues(search));
  const { control, handleSubmit, reset, setValue } = useForm<HotelSearch>({
    defaultValues: getFormValues(route.params?.prefill ?? searches[0]),
  });
  const city = useController({ control, name: 'city_id', rules: { required: t('offers.cityRequired') } });
  const [check_in_date, check_out_date, districtId] = useWatch({
    control,
    name: ['check_in_date', 'check_out_date', 'districtId'],
  });
  const stay = { check_in_date, check_out_date };

  function setStay(newStay: Stay): void {
    setValue('check_in_date', newStay.check_in_date);
    setValue('check_out_date', newStay.check_out_date);
  }

  function selectCity(cityId: string): void {
    if (cityId !== city.field.value) setValue('districtId', null);
    city.field.onChange(cityId);
  }

  function listDistrictOptions(cityId: string): { value: string; label: string }[] {
    const districts = cities?.find(({ id }) => id === cityId)?.districts ?? [];
    return districts.map(({ id, name }) => ({ value: id, label: localize(name) }));
  }

  function describeSearch(search: HotelSearch): string {
    const district = listDistrictOptions(search.city_id).find(({ value }) => value === search.districtId);
    const nights = t('travel.nights', { count: countNights(search) });
    return [formatDateRange(search.check_in_date, search.check_out_date), nights, district?.label]
      .filter(Boolean)
      .join(' · ');
  }

  function openResults(search: HotelSearch): void {
    reset(search);
    recentSearches.addItem(search);
    const { districtId: selectedDistrictId, ...query } = search;
    navigation.navigate('HotelResults', { booking, query, districtId: selectedDistrictId ?? undefined });
  }

  return (
    <BookingScreen header={<Header title={t('hotels.title')} subtitle={t('hotels.subtitle')} />}>
      <ScrollContent>
        <SearchForm submitTitle={t('hotels.submit')} onSubmit={handleSubmit(openResults)}>
          <CityField
            variant="search"
            icon="location-city"
            label={t('hotels.city')}
            value={city.field.value}
            error={city.fieldState.error?.message}
            onChange={selectCity}
          />
          <DateField
            variant="search"
            label={t('travel.facts.checkIn')}
            {...getBookableDates()}
            value={check_in_date}
            onChange={(date) => setStay(moveStay(stay, date))}
          />
          <DateField
            variant="search"
            icon="event-available"
            label={t('travel.facts.checkOut')}
            {...getCheckOutBounds(stay)}
            value={check_out_date}
            trailing={<Pill tone="primary" label={t('travel.nights', { count: countNights(stay) })} />}
            onChange={(date) => setValue('check_out_date', date)}
          />
          <SelectField<string | null>
            variant="search"
            icon="place"
            label={t('hotels.area')}
            options={[{ value: null, label: t('hotels.anyArea') }, ...listDistrictOptions(city.field.value)]}
            value={districtId}
            onChange={(id) => setValue('districtId', id)}
          />
        </SearchForm>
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
