import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { FlightDetails, FlightStatus, TrainDetails } from '@/api/schema';
import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { countDays, formatClockTime, getLocalDate } from '@/lib/dates';
import { type Translator, useTranslation } from '@/locales/use-translation';
import { mergeClasses } from '@/theme/merge-classes';

/** A larger city name or time would not fit its column on a small phone. */
const MAX_COLUMN_FONT_SCALE = 1.15;

type Leg = FlightDetails | TrainDetails;

interface EndpointColumnProps {
  endpoint: Leg['departure'];
  estimatedTime?: string;
  /** The date printed on the ticket, which the time's day offset is counted from. */
  ticketDate: string;
  isArrival?: boolean;
}

function describeStop({ localize }: Translator, endpoint: Leg['departure']): string {
  if (!('airport' in endpoint)) return localize(endpoint.station.name);
  // The no-break space keeps the terminal from wrapping onto a line of its own.
  return `${endpoint.airport.id} ${[localize(endpoint.airport.name), endpoint.terminal].filter(Boolean).join('\u00a0')}`;
}

function EndpointColumn({ endpoint, estimatedTime, ticketDate, isArrival }: EndpointColumnProps): ReactNode {
  const translator = useTranslation();
  const { localize } = translator;
  const time = estimatedTime ?? endpoint.local_time;
  const isMoved = Date.parse(time) !== Date.parse(endpoint.local_time);
  const dayOffset = countDays(ticketDate, getLocalDate(time));
  const alignment = isArrival && 'text-right';
  return (
    <View className={mergeClasses('flex-1', isArrival && 'items-end')}>
      <Text
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={MAX_COLUMN_FONT_SCALE}
        className={mergeClasses('max-w-full font-semibold text-row', alignment)}
      >
        {localize(endpoint.city.name)}
      </Text>
      <View className={mergeClasses('flex-row flex-wrap', isArrival && 'justify-end')}>
        <Text
          isTabular
          maxFontSizeMultiplier={MAX_COLUMN_FONT_SCALE}
          className={mergeClasses('font-bold text-hero', isMoved && 'text-warning')}
        >
          {formatClockTime(time)}
        </Text>
        {dayOffset !== 0 && (
          <Text className="pl-0.5 font-bold text-caption text-accent-text">
            {dayOffset > 0 ? `+${dayOffset}` : dayOffset}
          </Text>
        )}
      </View>
      {isMoved && (
        <Text isTabular className="text-caption text-muted line-through">
          {formatClockTime(endpoint.local_time)}
        </Text>
      )}
      <Text
        maxFontSizeMultiplier={MAX_COLUMN_FONT_SCALE}
        className={mergeClasses('text-caption text-muted', alignment)}
      >
        {describeStop(translator, endpoint)}
      </Text>
    </View>
  );
}

/** The two ends of a flight or train, at the times that `status` expects. */
export function TicketLeg({ leg, status }: { leg: Leg; status?: FlightStatus }): ReactNode {
  const translator = useTranslation();
  const { t, localize, formatDuration, formatList } = translator;
  const ticketDate = getLocalDate(leg.departure.local_time);
  const stops = leg.type === 'flight' ? formatList(leg.stops.map((city) => localize(city.name))) : '';
  const label = t('travel.leg', {
    origin: describeStop(translator, leg.departure),
    departure: formatClockTime(status?.estimated_departure_time ?? leg.departure.local_time),
    destination: describeStop(translator, leg.arrival),
    arrival: formatClockTime(status?.estimated_arrival_time ?? leg.arrival.local_time),
  });
  return (
    <View accessible aria-label={label} className="flex-row gap-1">
      <EndpointColumn
        endpoint={leg.departure}
        estimatedTime={status?.estimated_departure_time}
        ticketDate={ticketDate}
      />
      <View className="w-[24%] items-center px-1 pt-3">
        <Text
          numberOfLines={1}
          adjustsFontSizeToFit
          className="self-stretch text-center text-caption text-muted"
        >
          {formatDuration(leg.duration_minutes)}
        </Text>
        <View className="flex-row items-center self-stretch">
          <View className="h-1.5 w-1.5 rounded-full bg-primary" />
          <View className="h-px flex-1 bg-input-border/60" />
          <View className="-ml-2">
            <Icon name="chevron-right" size={18} color="accent-text" />
          </View>
        </View>
        {stops ? (
          <Text className="text-center text-caption text-muted">{t('travel.via', { cities: stops })}</Text>
        ) : null}
      </View>
      <EndpointColumn
        isArrival
        endpoint={leg.arrival}
        estimatedTime={status?.estimated_arrival_time}
        ticketDate={ticketDate}
      />
    </View>
  );
}
