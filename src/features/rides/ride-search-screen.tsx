import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { getFieldErrors } from '@/api/api-error';
import { Banner } from '@/components/banner';
import { Header } from '@/components/header';
import { EmptyState } from '@/components/states';
import { Text } from '@/components/text';
import { useDevice } from '@/device/device';
import { useIsInMainland } from '@/features/cities/queries';
import { useSelectOffer } from '@/features/offers/booking';
import { BookingScreen } from '@/features/offers/booking-screen';
import { formatDistance } from '@/features/offers/format-distance';
import { useOffers } from '@/features/offers/queries';
import { InlineResults } from '@/features/places/inline-results';
import { useLikelyCityId } from '@/features/places/known-places';
import { PlacePicker } from '@/features/places/place-picker';
import { type Schedule, ScheduleFields } from '@/features/places/schedule-fields';
import { useStartPlace } from '@/features/places/use-start-place';
import { useTranslation } from '@/locales/use-translation';
import type { ScreenProps } from '@/navigation/routes';

import { DestinationChips } from './destination-chips';
import { MapSheet, type SheetSize } from './map-sheet';
import { useRideFeatures } from './queries';
import { QuoteRow } from './quote-row';
import {
  buildRideQuery,
  getInitialSchedule,
  getPickupDates,
  type StopName,
  TIME_STEP_MINUTES,
} from './ride-query';
import { RouteMap } from './route-map';
import { StopFields } from './stop-fields';

const FIELD_NAMES = ['place_id', 'drop_off_place_id', 'pickup_date', 'pickup_time', 'flight_arrival_time'];

export function RideSearchScreen({ route: { params = {} } }: ScreenProps<'RideSearch'>): ReactNode {
  const translator = useTranslation();
  const { t, formatDuration, formatLocalTime } = translator;
  const selectOffer = useSelectOffer();
  const features = useRideFeatures();
  const likelyCityId = useLikelyCityId();
  const start = useStartPlace({ initialPlace: params.pickup, cityId: params.cityId });
  const [dropOff, setDropOff] = useState(params.dropOff);
  const [schedule, setSchedule] = useState<Schedule>();
  const [picker, setPicker] = useState<{ stopName: StopName; isOnMap?: boolean }>();
  const [sheetSize, setSheetSize] = useState<SheetSize>('large');
  const [isMapUnavailable, setIsMapUnavailable] = useState(false);

  const hasMap = useDevice().Map !== null && !isMapUnavailable;
  const allowsAddress = features.includes('addresses');
  const stops = { pickup: start.place, dropOff };
  // Another pickup is no longer the flight's.
  const flight = start.place === params.pickup ? params.flight : undefined;
  const query = buildRideQuery(stops, { schedule, flight });
  const search = useOffers(query);
  const errors = getFieldErrors(search.error);
  const hasResults = query !== undefined && !FIELD_NAMES.some((name) => name in errors);
  const cityId = (start.place ?? dropOff)?.city.id ?? params.cityId ?? likelyCityId;
  const isInMainland = useIsInMainland(cityId);
  const placePin =
    hasMap && allowsAddress ? (stopName: StopName) => setPicker({ stopName, isOnMap: true }) : undefined;

  const ride = search.data?.offers[0]?.offer.details;
  const subtitle = ride
    ? t('rides.route', {
        distance: formatDistance(translator, ride.distance_metres),
        duration: formatDuration(ride.duration_minutes),
      })
    : t('rides.subtitle');
  const emptyState = (
    <EmptyState
      icon="local-taxi"
      title={t('rides.empty.title')}
      message={t('rides.empty.message')}
      action={{ title: t('common.retry'), onPress: search.refetch }}
    />
  );
  const map = hasMap ? (
    <RouteMap
      stops={stops}
      cityId={cityId}
      onSelectStop={placePin}
      onUnavailable={() => setIsMapUnavailable(true)}
    />
  ) : null;
  return (
    <BookingScreen
      header={<Header title={t(flight ? 'rides.airportPickup.title' : 'rides.title')} subtitle={subtitle} />}
    >
      <MapSheet map={map} size={hasResults ? sheetSize : 'content'} onResize={setSheetSize}>
        {flight && (
          <Banner
            tone="primary"
            icon="flight-land"
            title={t('rides.airportPickup.flight', {
              number: flight.number,
              time: formatLocalTime(flight.arrivalTime),
            })}
            message={t('rides.airportPickup.hint')}
          />
        )}
        {!flight && features.includes('scheduling') && (
          <ScheduleFields
            value={schedule}
            getInitialValue={() => getInitialSchedule(isInMainland)}
            bounds={getPickupDates()}
            stepMinutes={TIME_STEP_MINUTES}
            errors={{ date: errors.pickup_date, time: errors.pickup_time }}
            onChange={setSchedule}
          />
        )}
        <StopFields
          stops={stops}
          isLocating={start.isLocating}
          error={errors.place_id ?? errors.drop_off_place_id ?? errors.flight_arrival_time}
          onChoose={(stopName) => setPicker({ stopName })}
          onPlacePin={placePin}
        />
        {!dropOff && (
          <DestinationChips
            cityId={cityId}
            pickup={start.place}
            allowsAddress={allowsAddress}
            onSelect={setDropOff}
          />
        )}
        {hasResults && (
          <InlineResults search={search} empty={emptyState}>
            {({ offers }) => (
              <View>
                {offers.map((view) => (
                  <QuoteRow key={view.id} view={view} onSelect={selectOffer} />
                ))}
                <Text className="pt-2 text-center text-caption text-muted">{t('rides.estimate')}</Text>
              </View>
            )}
          </InlineResults>
        )}
      </MapSheet>
      {picker && (
        <PlacePicker
          title={t(`rides.${picker.stopName}`)}
          cityId={cityId}
          allowsAddress={allowsAddress}
          allowsCurrentLocation={picker.stopName === 'pickup'}
          initialPin={picker.isOnMap ? stops[picker.stopName] : undefined}
          onSelect={picker.stopName === 'pickup' ? start.setPlace : setDropOff}
          onClose={() => setPicker(undefined)}
        />
      )}
    </BookingScreen>
  );
}
