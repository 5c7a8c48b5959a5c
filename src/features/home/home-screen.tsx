import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Home } from '@/api/schema';
import { Banner } from '@/components/banner';
import { QueryContent } from '@/components/query-content';
import { Screen } from '@/components/screen';
import { ScrollContent } from '@/components/scroll-content';
import { Section } from '@/components/section';
import { DetailsCard } from '@/features/offers/details-card';
import { TravelTiles } from '@/features/offers/travel-tiles';
import { OrderStatusPill } from '@/features/orders/order-status';
import { NoTripsState } from '@/features/trips/no-trips-state';
import { TripCard } from '@/features/trips/trip-card';
import { useTranslation } from '@/locales/use-translation';
import { useProfile } from '@/session/profile-context';

import { HomeHeader } from './home-header';
import { useHome } from './queries';
import { TaskRows } from './task-rows';

function HomeSections({ home }: { home: Home }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { next_order: nextOrder, upcoming_trips: trips } = home;
  return (
    <View className="grow gap-4 px-4 pt-4">
      <TaskRows home={home} />
      {nextOrder && (
        <Section title={t('home.nextBooking')}>
          <DetailsCard
            details={nextOrder.offer.details}
            trailing={<OrderStatusPill order={nextOrder} />}
            onPress={() => navigation.navigate('OrderDetail', { orderId: nextOrder.id })}
          />
        </Section>
      )}
      {trips.length === 0 ? (
        <NoTripsState />
      ) : (
        <Section
          title={t('home.upcomingTrips')}
          action={{ title: t('trips.newTrip'), onPress: () => navigation.navigate('TripForm') }}
        >
          {trips.map((trip) => (
            <TripCard key={trip.id} trip={trip} />
          ))}
        </Section>
      )}
    </View>
  );
}

export function HomeScreen(): ReactNode {
  const { t } = useTranslation();
  const { company } = useProfile();
  const query = useHome();
  return (
    <Screen header={<HomeHeader home={query.data} />} cachedAt={query.dataUpdatedAt}>
      <ScrollContent onRefresh={query.refetch}>
        <TravelTiles trips={query.data?.upcoming_trips} />
        {!company.is_activated && (
          <Banner
            tone="warning"
            icon="hourglass-top"
            title={t('home.notActivated')}
            message={t('travel.blockers.company_not_activated')}
          />
        )}
        {/* The query's states have their own gutter. */}
        <View className="-mx-4 -mt-4 grow">
          <QueryContent query={query}>{(home) => <HomeSections home={home} />}</QueryContent>
        </View>
      </ScrollContent>
    </Screen>
  );
}
