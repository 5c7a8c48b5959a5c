import type { ReactNode } from 'react';

import type { SearchResponse } from '@/api/schema';
import { Header } from '@/components/header';
import { QueryContent } from '@/components/query-content';
import { ScrollContent } from '@/components/scroll-content';
import { Section } from '@/components/section';
import { EmptyState } from '@/components/states';
import { useSelectOffer } from '@/features/offers/booking';
import { BookingScreen } from '@/features/offers/booking-screen';
import { useOffers } from '@/features/offers/queries';
import { SearchNotices } from '@/features/offers/search-notices';
import { useTranslation } from '@/locales/use-translation';
import type { ScreenProps } from '@/navigation/routes';

import { groupRatesByRoom } from './filter-hotels';
import { buildHotelParameters } from './hotel-focus';
import { HotelOverview } from './hotel-overview';
import { RoomCard } from './room-card';
import { StayBar } from './stay-bar';
import { getStayTripPrefill } from './stay-dates';

export function HotelDetailScreen({ navigation, route }: ScreenProps<'HotelDetail'>): ReactNode {
  const { t } = useTranslation();
  const { booking, query, focus, hotelId } = route.params;
  const search = useOffers(buildHotelParameters(query, focus));
  const selectOffer = useSelectOffer();
  const rooms = groupRatesByRoom(search.data?.offers ?? [], hotelId);
  const hotel = rooms[0]?.views[0]?.offer.details.hotel;

  function renderNotices(response: SearchResponse): ReactNode {
    return (
      <SearchNotices response={response} tripPrefill={getStayTripPrefill(query)} onRefetch={search.refetch} />
    );
  }

  const header = (
    <Header title={t(booking.changeOrderId ? 'hotels.changeTitle' : 'hotels.detail.title')}>
      <StayBar stay={query} onChange={(stay) => navigation.setParams({ query: { ...query, ...stay } })} />
    </Header>
  );
  return (
    <BookingScreen header={header}>
      <QueryContent query={search}>
        {(response) => (
          <ScrollContent onRefresh={search.refetch}>
            {hotel ? (
              <>
                <HotelOverview hotel={hotel} />
                <Section title={t('hotels.detail.rooms')}>
                  {renderNotices(response)}
                  {rooms.map((rates) => (
                    <RoomCard
                      key={rates.room.id}
                      {...rates}
                      fetchedAt={search.dataUpdatedAt}
                      onSelect={selectOffer}
                    />
                  ))}
                </Section>
              </>
            ) : (
              <>
                {renderNotices(response)}
                <EmptyState
                  icon="hotel"
                  title={t('hotels.detail.soldOut')}
                  message={t('hotels.detail.soldOutHint')}
                />
              </>
            )}
          </ScrollContent>
        )}
      </QueryContent>
    </BookingScreen>
  );
}
