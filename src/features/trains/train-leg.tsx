import { memo, type ReactNode } from 'react';

import type { TrainDetails } from '@/api/schema';
import { LegDiagram } from '@/features/offers/leg-diagram';
import { useTranslation } from '@/locales/use-translation';

export const TrainLeg = memo(function TrainLeg({ train }: { train: TrainDetails }): ReactNode {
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
});
