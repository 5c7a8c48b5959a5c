import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { FlightDetails, FlightEndpoint, TrainDetails } from '@/api/schema';
import { Text } from '@/components/text';
import { countDays, formatClockTime, getLocalDate } from '@/lib/dates';
import { type Translator, useTranslation } from '@/locales/use-translation';
import { mergeClasses } from '@/theme/merge-classes';

export interface Endpoint {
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
  /** For a row of a result list, where `note` is a warning below the names. */
  isCompact?: boolean;
}

/** Two local times joined by a line. */
export function LegDiagram({
  departure,
  arrival,
  durationMinutes,
  note,
  isCompact,
}: LegDiagramProps): ReactNode {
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
  const duration = formatDuration(durationMinutes);
  return (
    <View accessible aria-label={label} aria-valuetext={[duration, note].filter(Boolean).join(', ')}>
      <View className="flex-row items-center">
        <Text isTabular className="font-bold text-figure">
          {departureTime}
        </Text>
        <View className={mergeClasses('flex-1 items-center', isCompact ? 'px-1.5' : 'px-3')}>
          <Text numberOfLines={1} adjustsFontSizeToFit className="text-caption text-muted">
            {duration}
          </Text>
          <View className="my-0.5 w-full max-w-32 flex-row items-center">
            <View className="h-1.5 w-1.5 rounded-full bg-primary" />
            <View className="h-px flex-1 bg-input-border/60" />
            <View className="h-1.5 w-1.5 rounded-full bg-accent" />
          </View>
          {note && !isCompact ? <Text className="text-center text-caption text-muted">{note}</Text> : null}
        </View>
        <Text isTabular className="font-bold text-figure">
          {arrivalTime}
        </Text>
        {dayOffset !== 0 && (
          <Text className="pl-0.5 font-bold text-caption text-accent-text">
            {dayOffset > 0 ? `+${dayOffset}` : dayOffset}
          </Text>
        )}
      </View>
      <View className="flex-row justify-between gap-2">
        <Text className="shrink text-caption text-muted">{departure.name}</Text>
        <Text className="shrink text-right text-caption text-muted">{arrival.name}</Text>
      </View>
      {note && isCompact ? <Text className="text-caption text-warning">{note}</Text> : null}
    </View>
  );
}

export function describeStops({ t, localize, formatList }: Translator, flight: FlightDetails): string {
  const cities = formatList(flight.stops.map((city) => localize(city.name)));
  return cities ? t('travel.via', { cities }) : t('travel.nonstop');
}

export function FlightLeg({ flight }: { flight: FlightDetails }): ReactNode {
  const translator = useTranslation();
  const { localize } = translator;
  const describeEndpoint = ({ local_time, airport, terminal }: FlightEndpoint): Endpoint => ({
    localTime: local_time,
    // The no-break space keeps the terminal from wrapping onto a line of its own.
    name: `${airport.id} ${[localize(airport.name), terminal].filter(Boolean).join('\u00a0')}`,
  });
  return (
    <LegDiagram
      departure={describeEndpoint(flight.departure)}
      arrival={describeEndpoint(flight.arrival)}
      durationMinutes={flight.duration_minutes}
      note={describeStops(translator, flight)}
    />
  );
}

export function TrainLeg({ train, isCompact }: { train: TrainDetails; isCompact?: boolean }): ReactNode {
  const { localize } = useTranslation();
  const { departure, arrival } = train;
  return (
    <LegDiagram
      departure={{ localTime: departure.local_time, name: localize(departure.station.name) }}
      arrival={{ localTime: arrival.local_time, name: localize(arrival.station.name) }}
      durationMinutes={train.duration_minutes}
      note={isCompact ? undefined : train.train_number}
      isCompact={isCompact}
    />
  );
}
