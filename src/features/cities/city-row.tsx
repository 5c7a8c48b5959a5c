import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import type { City, NearestAirport } from '@/api/schema';
import { Chip, ChipGroup } from '@/components/chip';
import { Pill } from '@/components/pill';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { useTranslation } from '@/locales/use-translation';

import { useCity } from './queries';

export interface CitySelection {
  /** Offers each station of a city that has several, instead of showing airport codes. */
  showsStations?: boolean;
  onSelect(city: City, stationId?: string): void;
}

export const CityRow = memo(function CityRow({
  city,
  showsStations,
  onSelect,
}: CitySelection & { city: City }): ReactNode {
  const { t, language, localize } = useTranslation();
  const otherName = city.name[language === 'en' ? 'zh' : 'en'];
  const hasStationChoice = showsStations && city.stations.length > 1;
  return (
    <View className="border-b border-border">
      <Touchable onPress={() => onSelect(city)} className="min-h-14 flex-row items-center gap-1.5 py-2">
        <View className="flex-1">
          <Text className="font-medium text-row">{localize(city.name)}</Text>
          <Text className="text-caption text-muted">
            {otherName} · {localize(city.region)}
          </Text>
        </View>
        {!showsStations && city.airports.map((airport) => <Pill key={airport.id} label={airport.id} />)}
        {hasStationChoice && <Pill label={t('cities.allStations')} />}
      </Touchable>
      {hasStationChoice && (
        <View className="-mt-1 pb-2">
          <ChipGroup>
            {city.stations.map(({ id, name }) => (
              <Chip
                key={id}
                label={t('cities.station', { name: localize(name) })}
                onPress={() => onSelect(city, id)}
              />
            ))}
          </ChipGroup>
        </View>
      )}
    </View>
  );
});

interface NearestAirportRowProps extends Pick<CitySelection, 'onSelect'> {
  city: City;
  airport: NearestAirport;
}

/** A city without an airport. Pressing it chooses the city of `airport`. */
export function NearestAirportRow({ city, airport, onSelect }: NearestAirportRowProps): ReactNode {
  const { t, localize } = useTranslation();
  const airportCity = useCity(airport.city_id);
  if (!airportCity) return null;
  return (
    <Touchable
      onPress={() => onSelect(airportCity)}
      className="min-h-14 flex-row items-center gap-1.5 border-b border-border py-2"
    >
      <View className="flex-1">
        <Text className="font-medium text-row">{localize(city.name)}</Text>
        <Text className="text-caption text-muted">
          {t('cities.nearestAirport', { city: localize(airportCity.name), distance: airport.distance_km })}
        </Text>
      </View>
      <Pill tone="primary" icon="near-me" label={airport.id} />
    </Touchable>
  );
}
