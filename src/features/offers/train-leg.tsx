import type { ReactNode } from 'react';

import type { TrainDetails } from '@/api/schema';
import { useTranslation } from '@/locales/use-translation';

import { LegDiagram } from './leg-diagram';

export function TrainLeg({ train }: { train: TrainDetails }): ReactNode {
  const { localize } = useTranslation();
  const { departure, arrival } = train;
  return (
    <LegDiagram
      departure={{ localTime: departure.local_time, name: localize(departure.station.name) }}
      arrival={{ localTime: arrival.local_time, name: localize(arrival.station.name) }}
      durationMinutes={train.duration_minutes}
      note={train.train_number}
    />
  );
}
