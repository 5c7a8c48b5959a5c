import type { ReactNode } from 'react';

import { Header } from '@/components/header';
import { QueryContent } from '@/components/query-content';
import { Screen } from '@/components/screen';
import { useTranslation } from '@/locales/use-translation';
import type { ScreenProps } from '@/navigation/routes';

import { useTrip } from './queries';
import { TripEditor } from './trip-editor';

function SavedTripEditor({ tripId, onSaved }: { tripId: string; onSaved(): void }): ReactNode {
  return (
    <QueryContent query={useTrip(tripId)}>
      {(trip) => <TripEditor trip={trip} onSaved={onSaved} />}
    </QueryContent>
  );
}

function RepeatedTripEditor({
  tripId,
  onSaved,
}: {
  tripId: string;
  onSaved(tripId: string): void;
}): ReactNode {
  return (
    <QueryContent query={useTrip(tripId)}>
      {(trip) => <TripEditor repeatedTrip={trip} onSaved={onSaved} />}
    </QueryContent>
  );
}

export function TripFormScreen({ route, navigation }: ScreenProps<'TripForm'>): ReactNode {
  const { t } = useTranslation();
  const { tripId, repeatedTripId, prefill } = route.params ?? {};
  const openNewTrip = (id: string): void => navigation.replace('TripDetail', { tripId: id });
  const newTripEditor = repeatedTripId ? (
    <RepeatedTripEditor tripId={repeatedTripId} onSaved={openNewTrip} />
  ) : (
    <TripEditor prefill={prefill} onSaved={openNewTrip} />
  );
  return (
    <Screen header={<Header title={t(tripId ? 'trips.form.editTitle' : 'trips.form.title')} />}>
      {tripId ? (
        <SavedTripEditor tripId={tripId} onSaved={() => navigation.popTo('TripDetail', { tripId })} />
      ) : (
        newTripEditor
      )}
    </Screen>
  );
}
