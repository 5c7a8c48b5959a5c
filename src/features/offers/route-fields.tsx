import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import type { City } from '@/api/schema';
import { DateField } from '@/components/form/date-field';
import { Icon, type IconName } from '@/components/icon';
import { Pill } from '@/components/pill';
import { Touchable } from '@/components/touchable';
import { CityField } from '@/features/cities/city-field';
import { useCity } from '@/features/cities/queries';
import { playSelectionHaptic } from '@/lib/haptics';
import { useTranslation } from '@/locales/use-translation';

import type { RouteEndpoint, RouteFormValues } from './route-query';
import { getBookableDates } from './search-dates';

type EndpointName = 'origin' | 'destination';
type RouteType = 'flight' | 'train';

const ICONS: Record<RouteType, Record<EndpointName, IconName>> = {
  flight: { origin: 'flight-takeoff', destination: 'flight-land' },
  train: { origin: 'train', destination: 'place' },
};

const hasStation = (city: City): boolean => city.stations.length > 0;

function AirportCodes({ cityId, endpoint }: { cityId: string; endpoint: EndpointName }): ReactNode {
  const codes = useCity(cityId)?.airports.map((airport) => airport.id);
  return codes && <Pill tone={endpoint === 'origin' ? 'primary' : 'accent'} label={codes.join(' · ')} />;
}

/** Goes between two search fields, and overlaps both. */
function SwapButton({ onPress }: { onPress(): void }): ReactNode {
  const { t } = useTranslation();
  function handlePress(): void {
    playSelectionHaptic();
    onPress();
  }
  return (
    <Touchable
      aria-label={t('offers.swap')}
      onPress={handlePress}
      className="z-10 -my-4 mr-3 h-11 w-11 items-center justify-center self-end rounded-full border-4 border-surface bg-primary"
    >
      <Icon name="swap-vert" color="on-primary" />
    </Touchable>
  );
}

/** Origin, destination and date. Requires a `FormProvider` whose values extend `RouteFormValues`. */
export function RouteFields({ type }: { type: RouteType }): ReactNode {
  const { t } = useTranslation();
  const rules = { validate: ({ cityId }: RouteEndpoint) => cityId !== '' || t('offers.cityRequired') };
  const origin = useController<RouteFormValues, EndpointName>({ name: 'origin', rules });
  const destination = useController<RouteFormValues, EndpointName>({ name: 'destination', rules });
  const date = useController<RouteFormValues, 'departureDate'>({ name: 'departureDate' }).field;

  function swapEndpoints(): void {
    const [originValue, destinationValue] = [origin.field.value, destination.field.value];
    origin.field.onChange(destinationValue);
    destination.field.onChange(originValue);
  }

  function renderEndpoint({ field, fieldState }: typeof origin, opposite: typeof origin.field): ReactNode {
    // Choosing the city of the opposite field reverses the route, so the two cities are never equal.
    function selectEndpoint(cityId: string, stationId?: string): void {
      if (cityId === opposite.value.cityId) opposite.onChange(field.value);
      field.onChange({ cityId, stationId });
    }
    return (
      <CityField
        variant="search"
        label={t(`offers.${field.name}`)}
        icon={ICONS[type][field.name]}
        filter={type === 'train' ? hasStation : undefined}
        needsAirport={type === 'flight'}
        showsStations={type === 'train'}
        value={field.value.cityId}
        stationId={field.value.stationId}
        error={fieldState.error?.message}
        trailing={type === 'flight' && <AirportCodes cityId={field.value.cityId} endpoint={field.name} />}
        onChange={selectEndpoint}
      />
    );
  }

  return (
    <>
      <View>
        {renderEndpoint(origin, destination.field)}
        <SwapButton onPress={swapEndpoints} />
        {renderEndpoint(destination, origin.field)}
      </View>
      <DateField
        variant="search"
        label={t('offers.date')}
        {...getBookableDates()}
        value={date.value}
        onChange={date.onChange}
      />
    </>
  );
}
