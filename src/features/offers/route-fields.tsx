import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import type { City } from '@/api/schema';
import { Icon, type IconName } from '@/components/icon';
import { Pill } from '@/components/pill';
import { useIsNarrow } from '@/components/text-scale';
import { Touchable } from '@/components/touchable';
import { CityField } from '@/features/cities/city-field';
import { useCity } from '@/features/cities/queries';
import { playSelectionHaptic } from '@/lib/haptics';
import { useTranslation } from '@/locales/use-translation';

import type { RouteEndpoint } from './route-query';
import type { RouteSearchValues } from './route-search';

type EndpointName = 'origin' | 'destination';
type EndpointPath = `legs.${number}.${EndpointName}`;
export type RouteType = 'flight' | 'train';

const ICONS: Record<RouteType, Record<EndpointName, IconName>> = {
  flight: { origin: 'flight-takeoff', destination: 'flight-land' },
  train: { origin: 'train', destination: 'place' },
};

export function isServedCity(type: RouteType, city: City): boolean {
  return (type === 'train' ? city.stations : city.airports).length > 0;
}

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

/** The origin and destination of one leg. Requires a `FormProvider` of `RouteSearchValues`. */
export function RouteFields({ type, legIndex }: { type: RouteType; legIndex: number }): ReactNode {
  const { t } = useTranslation();
  const showsCodes = !useIsNarrow() && type === 'flight';
  const rules = { validate: ({ cityId }: RouteEndpoint) => cityId !== '' || t('offers.cityRequired') };
  const origin = useController<RouteSearchValues, EndpointPath>({ name: `legs.${legIndex}.origin`, rules });
  const destination = useController<RouteSearchValues, EndpointPath>({
    name: `legs.${legIndex}.destination`,
    rules,
  });

  function swapEndpoints(): void {
    const [originValue, destinationValue] = [origin.field.value, destination.field.value];
    origin.field.onChange(destinationValue);
    destination.field.onChange(originValue);
  }

  function renderEndpoint(
    name: EndpointName,
    { field, fieldState }: typeof origin,
    opposite: typeof origin.field,
  ): ReactNode {
    // Choosing the city of the opposite field reverses the route, so the two cities are never equal.
    function selectEndpoint(cityId: string, stationId?: string): void {
      if (cityId === opposite.value.cityId) opposite.onChange(field.value);
      field.onChange({ cityId, stationId });
    }
    return (
      <CityField
        variant="search"
        isProminent
        label={t(`offers.${name}`)}
        icon={ICONS[type][name]}
        filter={type === 'train' ? (city) => isServedCity(type, city) : undefined}
        needsAirport={type === 'flight'}
        showsStations={type === 'train'}
        value={field.value.cityId}
        stationId={field.value.stationId}
        error={fieldState.error?.message}
        trailing={showsCodes && <AirportCodes cityId={field.value.cityId} endpoint={name} />}
        onChange={selectEndpoint}
      />
    );
  }

  return (
    <View>
      {renderEndpoint('origin', origin, destination.field)}
      <SwapButton onPress={swapEndpoints} />
      {renderEndpoint('destination', destination, origin.field)}
    </View>
  );
}
