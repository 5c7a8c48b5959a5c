import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import type { FlightDetails, FlightEndpoint } from '@/api/schema';
import { Text } from '@/components/text';
import { useIsInMainland } from '@/features/cities/queries';
import { DepartureRow } from '@/features/offers/departure-row';
import { describeStops, type Endpoint, LegDiagram } from '@/features/offers/leg-diagram';
import { getFirst } from '@/lib/lists';
import { useTranslation } from '@/locales/use-translation';

import type { Flight } from './filter-flights';
import { FlightFareTile, LowestFareTile } from './flight-fare-tiles';

const FlightSummary = memo(function FlightSummary({ flight }: { flight: FlightDetails }): ReactNode {
  const translator = useTranslation();
  const { language, localize } = translator;
  const isDomestic = [
    useIsInMainland(flight.departure.city.id),
    useIsInMainland(flight.arrival.city.id),
  ].every(Boolean);
  function describeEndpoint({ local_time, airport, terminal }: FlightEndpoint): Endpoint {
    // In Chinese, the mainland's airport names are as short as their codes, and better known.
    const name = language === 'zh' && isDomestic ? localize(airport.name) : airport.id;
    return { localTime: local_time, name: [name, terminal].filter(Boolean).join(' ') };
  }
  return (
    <>
      <LegDiagram
        isCompact
        departure={describeEndpoint(flight.departure)}
        arrival={describeEndpoint(flight.arrival)}
        durationMinutes={flight.duration_minutes}
        note={flight.stops.length > 0 ? describeStops(translator, flight) : undefined}
      />
      <View className="flex-row items-center gap-1.5">
        <View
          aria-hidden
          className="h-[18px] min-w-6 items-center justify-center rounded-md bg-primary px-0.5"
        >
          <Text maxFontSizeMultiplier={1} className="font-bold text-caption text-on-primary">
            {flight.carrier.id}
          </Text>
        </View>
        <Text numberOfLines={1} className="shrink font-medium text-caption">
          {localize(flight.carrier.name)}
        </Text>
        <Text className="font-medium text-caption">{flight.flight_number}</Text>
      </View>
    </>
  );
});

function FlightNote({ flight }: { flight: FlightDetails }): ReactNode {
  const translator = useTranslation();
  const { t, localize } = translator;
  const airports = `${localize(flight.departure.airport.name)} → ${localize(flight.arrival.airport.name)}`;
  const parts = [airports, describeStops(translator, flight), flight.aircraft];
  if (flight.has_meal) parts.push(t('checkout.inclusions.meal'));
  return <Text className="px-3 pt-2 text-caption text-muted">{parts.join(' · ')}</Text>;
}

interface FlightRowProps {
  flight: Flight;
  onSelect(offerId: string): void;
}

/** Filtering regroups the offers into new `Flight`s, so the parts are memoized instead of the row. */
export function FlightRow({ flight: { id, views }, onSelect }: FlightRowProps): ReactNode {
  const { t } = useTranslation();
  const lowest = getFirst(views);
  return (
    <DepartureRow
      id={id}
      summary={<FlightSummary flight={lowest.offer.details} />}
      caption={t(`travel.rateTypes.${lowest.offer.rate_type}`)}
      verdict={lowest.verdict}
      expandLabel={t('flights.fareCount', { count: views.length })}
      leadTile={<LowestFareTile view={lowest} onSelect={onSelect} />}
      renderNote={() => <FlightNote flight={lowest.offer.details} />}
      renderTiles={() =>
        views.map((view) => <FlightFareTile key={view.id} view={view} onSelect={onSelect} />)
      }
    />
  );
}
