import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Home } from '@/api/schema';
import { Banner } from '@/components/banner';
import { ListRow, RowGroup } from '@/components/list-row';
import { QueryContent } from '@/components/query-content';
import { Screen } from '@/components/screen';
import { ScrollContent } from '@/components/scroll-content';
import { Section } from '@/components/section';
import { TravelTiles } from '@/features/offers/travel-tiles';
import { NoTripsState } from '@/features/trips/no-trips-state';
import { TripCard } from '@/features/trips/trip-card';
import { useTranslation } from '@/locales/use-translation';
import { useProfile } from '@/session/profile-context';

import { DisruptionCard } from './disruption-card';
import { HomeHeader } from './home-header';
import { LiveRideCard } from './live-ride-card';
import { useHome } from './queries';
import { TaskRows } from './task-rows';
import { TravelDay } from './travel-day';

function UpcomingTrips({ home }: { home: Home }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openForm = (): void => navigation.navigate('TripForm');
  if (home.upcoming_trips.length > 0) {
    return (
      <Section title={t('home.upcomingTrips')} action={{ title: t('trips.newTrip'), onPress: openForm }}>
        {home.upcoming_trips.map((trip) => (
          <TripCard key={trip.id} trip={trip} />
        ))}
      </Section>
    );
  }
  if (!home.has_trips && !home.next_order) return <NoTripsState />;
  return (
    <RowGroup>
      <ListRow
        icon="luggage"
        title={t('home.noUpcomingTrips')}
        subtitle={t('trips.startRequest')}
        onPress={openForm}
      />
    </RowGroup>
  );
}

function HomeSections({ home }: { home: Home }): ReactNode {
  return (
    <View className="grow gap-4 px-4 pt-4">
      {home.live_ride && <LiveRideCard order={home.live_ride} />}
      {home.disruptions.map((disruption) => (
        <DisruptionCard key={disruption.order.id} disruption={disruption} />
      ))}
      <TaskRows home={home} />
      <TravelDay home={home} />
      <UpcomingTrips home={home} />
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
