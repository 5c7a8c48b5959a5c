import { type ReactNode, useState } from 'react';

import { PickerField, type PickerFieldProps } from '@/components/form/picker-field';
import { useTranslation } from '@/locales/use-translation';

import { CityPicker, type CityPickerProps } from './city-picker';
import { useCity } from './queries';

interface CityFieldProps
  extends
    Omit<PickerFieldProps, 'text' | 'onPress'>,
    Pick<CityPickerProps, 'filter' | 'needsAirport' | 'showsStations'> {
  value: string | undefined;
  /** The chosen station of the city `value`. */
  stationId?: string;
  onChange(cityId: string, stationId?: string): void;
}

export function CityField({
  value,
  stationId,
  onChange,
  filter,
  needsAirport,
  showsStations,
  ...field
}: CityFieldProps): ReactNode {
  const { t, localize } = useTranslation();
  const city = useCity(value);
  const station = city?.stations.find(({ id }) => id === stationId);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        placeholder={t('cities.choose')}
        {...field}
        text={station ? t('cities.station', { name: localize(station.name) }) : city && localize(city.name)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <CityPicker
          title={field.label}
          filter={filter}
          needsAirport={needsAirport}
          showsStations={showsStations}
          onSelect={({ id }, chosenStationId) => onChange(id, chosenStationId)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
