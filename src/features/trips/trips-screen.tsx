import { useNavigation } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useState } from 'react';

import type { TripStatus, TripView } from '@/api/schema';
import { useIsOnline } from '@/api/use-is-online';
import { CardList, PagedList } from '@/components/card-list';
import { Chip, ChipBar } from '@/components/chip';
import { Header, HeaderButton } from '@/components/header';
import { Screen } from '@/components/screen';
import { EmptyState } from '@/components/states';
import { useTrips } from '@/features/offers/trip-queries';
import { useTranslation } from '@/locales/use-translation';

import { NoTripsState } from './no-trips-state';
import { TripCard } from './trip-card';

const STATUSES: TripStatus[] = ['pending', 'approved', 'draft', 'rejected', 'cancelled'];

function renderTrip(trip: TripView): ReactElement {
  return <TripCard trip={trip} />;
}

export function TripsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const [status, setStatus] = useState<TripStatus | null>(null);
  // Offline, the status filter applies to the cached list of all trips.
  const query = useTrips(isOnline ? status : null);
  const offlineMatches = status && !isOnline && query.data?.filter((trip) => trip.status === status);

  const empty = status ? (
    <EmptyState
      icon="filter-list"
      title={t('trips.noMatches')}
      action={{ title: t('trips.showAll'), variant: 'outline', onPress: () => setStatus(null) }}
    />
  ) : (
    <NoTripsState />
  );
  const newTripButton = (
    <HeaderButton icon="add" label={t('trips.newTrip')} onPress={() => navigation.navigate('TripForm')} />
  );
  return (
    <Screen
      header={<Header isTab title={t('common.tabs.Trips')} actions={newTripButton} />}
      cachedAt={query.dataUpdatedAt}
    >
      <ChipBar>
        {[null, ...STATUSES].map((option) => (
          <Chip
            key={option}
            label={option ? t(`trips.statuses.${option}`) : t('common.all')}
            isSelected={option === status}
            onPress={() => setStatus(option)}
          />
        ))}
      </ChipBar>
      {offlineMatches ? (
        <CardList key={status} items={offlineMatches} renderItem={renderTrip} empty={empty} />
      ) : (
        <PagedList key={status} query={query} renderItem={renderTrip} empty={empty} />
      )}
    </Screen>
  );
}
