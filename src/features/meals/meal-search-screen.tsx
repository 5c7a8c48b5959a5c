import { type ReactNode, useState } from 'react';

import { getFieldErrors } from '@/api/api-error';
import { Header } from '@/components/header';
import { ScrollContent } from '@/components/scroll-content';
import { EmptyState } from '@/components/states';
import { useBooking } from '@/features/offers/booking';
import { BookingScreen } from '@/features/offers/booking-screen';
import { type OfferOf, useOffers } from '@/features/offers/queries';
import { getBookableDates, getInitialDate } from '@/features/offers/search-dates';
import { SearchCard } from '@/features/offers/search-form';
import { InlineResults } from '@/features/places/inline-results';
import { PlaceField } from '@/features/places/place-field';
import { getPlaceReference } from '@/features/places/place-reference';
import { type Schedule, ScheduleFields } from '@/features/places/schedule-fields';
import { useStartPlace } from '@/features/places/use-start-place';
import { useTranslation } from '@/locales/use-translation';
import type { ScreenProps } from '@/navigation/routes';

import { ExcessSheet } from './excess-sheet';
import { PartyStepper } from './party-stepper';
import { RestaurantCard } from './restaurant-card';

const DEFAULT_TIME = '12:00';
const TIME_STEP_MINUTES = 30;
const FIELD_NAMES = ['place_id', 'dining_date', 'dining_time'];

export function MealSearchScreen({ navigation, route }: ScreenProps<'MealSearch'>): ReactNode {
  const { t } = useTranslation();
  const booking = useBooking();
  const { place: centre, setPlace: setCentre } = useStartPlace({ cityId: route.params?.cityId });
  const [dinerCount, setDinerCount] = useState(1);
  const date = route.params?.date;
  const [schedule, setSchedule] = useState<Schedule | undefined>(
    date ? { date, time: DEFAULT_TIME } : undefined,
  );
  const [overCapView, setOverCapView] = useState<OfferOf<'meal'>>();
  const query = centre && {
    type: 'meal' as const,
    ...getPlaceReference(centre),
    dining_date: schedule?.date,
    dining_time: schedule?.time,
    diner_count: dinerCount,
  };
  const search = useOffers(query);
  const fieldErrors = getFieldErrors(search.error);

  function openCheckout(offerId: string, paysExcess?: boolean): void {
    setOverCapView(undefined);
    navigation.navigate('Checkout', { booking, items: [{ offer_id: offerId, pays_excess: paysExcess }] });
  }

  const emptyState = (
    <EmptyState icon="no-meals" title={t('meals.empty.title')} message={t('meals.empty.message')} />
  );
  return (
    <BookingScreen header={<Header title={t('meals.title')} subtitle={t('meals.subtitle')} />}>
      <ScrollContent onRefresh={query && search.refetch}>
        <SearchCard className="gap-2 p-3">
          <PlaceField
            icon="place"
            label={t('meals.place')}
            placeholder={t('meals.placePlaceholder')}
            cityId={centre?.city.id ?? route.params?.cityId}
            value={centre}
            error={fieldErrors.place_id}
            onChange={setCentre}
          />
          <PartyStepper value={dinerCount} onChange={setDinerCount} />
          <ScheduleFields
            value={schedule}
            getInitialValue={() => ({ date: getInitialDate(date), time: DEFAULT_TIME })}
            bounds={getBookableDates()}
            stepMinutes={TIME_STEP_MINUTES}
            errors={{ date: fieldErrors.dining_date, time: fieldErrors.dining_time }}
            onChange={setSchedule}
          />
        </SearchCard>
        {!query && (
          <EmptyState icon="restaurant" title={t('meals.prompt.title')} message={t('meals.prompt.message')} />
        )}
        {query && !FIELD_NAMES.some((name) => name in fieldErrors) && (
          <InlineResults search={search} empty={emptyState}>
            {({ offers }) =>
              offers.map((view) => (
                <RestaurantCard
                  key={view.id}
                  view={view}
                  onSelect={() => (view.excess_option ? setOverCapView(view) : openCheckout(view.id))}
                />
              ))
            }
          </InlineResults>
        )}
      </ScrollContent>
      {overCapView?.excess_option && (
        <ExcessSheet
          view={overCapView}
          option={overCapView.excess_option}
          onContinue={(paysExcess) => openCheckout(overCapView.id, paysExcess)}
          onClose={() => setOverCapView(undefined)}
        />
      )}
    </BookingScreen>
  );
}
