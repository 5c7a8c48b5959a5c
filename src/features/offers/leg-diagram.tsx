import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import type { FlightDetails, FlightEndpoint, TrainDetails } from '@/api/schema';
import { Text } from '@/components/text';
import { countDays, formatClockTime, getLocalDate } from '@/lib/dates';
import { useTranslation } from '@/locales/use-translation';

interface Endpoint {
  localTime: string;
  /** An airport or a station. */
  name: string;
}

interface LegDiagramProps {
  departure: Endpoint;
  arrival: Endpoint;
  durationMinutes: number;
  /** Below the line, such as the stops. */
  note?: string;
}

/** Two local times joined by a line. */
export function LegDiagram({ departure, arrival, durationMinutes, note }: LegDiagramProps): ReactNode {
  const { t, formatDuration } = useTranslation();
  const dayOffset = countDays(getLocalDate(departure.localTime), getLocalDate(arrival.localTime));
  const [departureTime, arrivalTime] = [
    formatClockTime(departure.localTime),
    formatClockTime(arrival.localTime),
  ];
  const label = t('travel.leg', {
    origin: departure.name,
    departure: departureTime,
    destination: arrival.name,
    arrival: arrivalTime,
  });
  return (
    <View accessible aria-label={label} className="flex-row gap-2">
      <View className="flex-1">
        <Text isTabular className="font-bold text-figure">
          {departureTime}
        </Text>
        <Text className="text-caption text-muted">{departure.name}</Text>
      </View>
      <View className="w-[26%] min-w-[68px] items-center">
        <Text className="text-caption text-muted">{formatDuration(durationMinutes)}</Text>
        <View className="my-0.5 flex-row items-center self-stretch">
          <View className="h-1.5 w-1.5 rounded-full bg-primary" />
          <View className="h-px flex-1 bg-input-border/60" />
          <View className="h-1.5 w-1.5 rounded-full bg-accent" />
        </View>
        {note ? <Text className="text-center text-caption text-muted">{note}</Text> : null}
      </View>
      <View className="flex-1 items-end">
        <View className="max-w-full flex-row flex-wrap justify-end">
          <Text isTabular className="font-bold text-figure">
            {arrivalTime}
          </Text>
          {dayOffset !== 0 && (
            <Text className="pl-0.5 font-bold text-caption text-accent-text">
              {dayOffset > 0 ? `+${dayOffset}` : dayOffset}
            </Text>
          )}
        </View>
        <Text className="text-right text-caption text-muted">{arrival.name}</Text>
      </View>
    </View>
  );
}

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
