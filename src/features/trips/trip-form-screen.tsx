import type { ReactNode } from 'react';

import type { TripDetail } from '@/api/schema';
import { Header } from '@/components/header';
import { QueryContent } from '@/components/query-content';
import { Screen } from '@/components/screen';
import { useTranslation } from '@/locales/use-translation';
import type { ScreenProps } from '@/navigation/routes';

import { useTrip } from './queries';
import { TripEditor } from './trip-editor';

/** Loads the trip that the editor starts from. */
function TripLoader({
  tripId,
  children,
}: {
  tripId: string;
  children(trip: TripDetail): ReactNode;
}): ReactNode {
  return <QueryContent query={useTrip(tripId)}>{children}</QueryContent>;
}

export function TripFormScreen({ route, navigation }: ScreenProps<'TripForm'>): ReactNode {
  const { t } = useTranslation();
  const { tripId, repeatedTripId, prefill } = route.params ?? {};
  const openNewTrip = (id: string): void => navigation.replace('TripDetail', { tripId: id });
  const sourceTripId = tripId ?? repeatedTripId;
  const renderEditor = (trip: TripDetail): ReactNode =>
    tripId ? (
      <TripEditor trip={trip} onSaved={() => navigation.popTo('TripDetail', { tripId })} />
    ) : (
      <TripEditor repeatedTrip={trip} onSaved={openNewTrip} />
    );
  return (
    <Screen header={<Header title={t(tripId ? 'trips.form.editTitle' : 'trips.form.title')} />}>
      {sourceTripId ? (
        <TripLoader tripId={sourceTripId}>{renderEditor}</TripLoader>
      ) : (
        <TripEditor prefill={prefill} onSaved={openNewTrip} />
      )}
    </Screen>
  );
}
