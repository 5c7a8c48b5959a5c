import type { ReactNode } from 'react';

import type { FlightDetails, FlightEndpoint } from '@/api/schema';
import { LegDiagram } from '@/features/offers/leg-diagram';
import { useTranslation } from '@/locales/use-translation';

export function FlightLeg({ flight }: { flight: FlightDetails }): ReactNode {
  const { t, localize, formatList } = useTranslation();
  const describeEndpoint = ({
    local_time,
    airport,
    terminal,
  }: FlightEndpoint): { localTime: string; name: string } => ({
    localTime: local_time,
    // The no-break space keeps the terminal from wrapping onto a line of its own.
    name: `${airport.id} ${[localize(airport.name), terminal].filter(Boolean).join('\u00a0')}`,
  });
  const stops = formatList(flight.stops.map((city) => localize(city.name)));
  return (
    <LegDiagram
      departure={describeEndpoint(flight.departure)}
      arrival={describeEndpoint(flight.arrival)}
      durationMinutes={flight.duration_minutes}
      note={stops ? t('travel.via', { cities: stops }) : t('travel.nonstop')}
    />
  );
}
