import { type ReactNode, useState } from 'react';

import { getFieldErrors } from '@/api/api-error';
import { Card } from '@/components/card';
import { Header } from '@/components/header';
import { ScrollContent } from '@/components/scroll-content';
import { EmptyState } from '@/components/states';
import { Text } from '@/components/text';
import { useSelectOffer } from '@/features/offers/booking';
import { BookingScreen } from '@/features/offers/booking-screen';
import { formatDistance } from '@/features/offers/format-distance';
import { useOffers } from '@/features/offers/queries';
import { type ChosenPlace, getSearchPoint } from '@/features/places/chosen-place';
import { InlineResults } from '@/features/places/inline-results';
import { PlaceField } from '@/features/places/place-field';
import { RouteMap } from '@/features/places/route-map';
import { useTranslation } from '@/locales/use-translation';
import type { ScreenProps } from '@/navigation/routes';

import { QuoteCard } from './quote-card';

export function RideSearchScreen({ route }: ScreenProps<'RideSearch'>): ReactNode {
  const translator = useTranslation();
  const { t, formatDuration } = translator;
  const selectOffer = useSelectOffer();
  const [pickup, setPickup] = useState<ChosenPlace>();
  const [dropOff, setDropOff] = useState<ChosenPlace>();
  const query = pickup &&
    dropOff && { type: 'car' as const, ...getSearchPoint(pickup), drop_off_place_id: dropOff.place.id };
  const search = useOffers(query);
  const fieldErrors = getFieldErrors(search.error);
  const cityId = (pickup ?? dropOff)?.place.city.id ?? route.params?.cityId;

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
  return (
    <BookingScreen header={<Header title={t('rides.title')} subtitle={subtitle} />}>
      <ScrollContent onRefresh={query && search.refetch}>
        <Card className="gap-2 p-3">
          <PlaceField
            allowsCurrentLocation
            icon="trip-origin"
            label={t('rides.pickup')}
            placeholder={t('rides.pickupPlaceholder')}
            cityId={cityId}
            value={pickup}
            error={fieldErrors.place_id}
            onChange={setPickup}
          />
          <PlaceField
            icon="place"
            label={t('rides.dropOff')}
            placeholder={t('rides.dropOffPlaceholder')}
            cityId={cityId}
            value={dropOff}
            error={fieldErrors.drop_off_place_id}
            onChange={setDropOff}
          />
          <RouteMap pickup={pickup} dropOff={dropOff} />
        </Card>
        {query ? (
          <InlineResults search={search} fieldNames={['place_id', 'drop_off_place_id']} empty={emptyState}>
            {({ offers }) => (
              <>
                {offers.map((view) => (
                  <QuoteCard key={view.id} view={view} onSelect={selectOffer} />
                ))}
                <Text className="text-center text-caption text-muted">{t('rides.estimate')}</Text>
              </>
            )}
          </InlineResults>
        ) : (
          <EmptyState icon="local-taxi" title={t('rides.prompt.title')} message={t('rides.prompt.message')} />
        )}
      </ScrollContent>
    </BookingScreen>
  );
}
