import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import type { City } from '@/api/schema';
import { Icon, type IconName } from '@/components/icon';
import { Pill } from '@/components/pill';
import { Touchable } from '@/components/touchable';
import { CityField } from '@/features/cities/city-field';
import { useCity } from '@/features/cities/queries';
import { playSelectionHaptic } from '@/lib/haptics';
import { useTranslation } from '@/locales/use-translation';

import type { Route } from './use-route-title';

/** Goes between two search fields, and overlaps both. */
export function SwapButton({ onPress }: { onPress(): void }): ReactNode {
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

interface RouteFieldsProps {
  originIcon: IconName;
  destinationIcon: IconName;
  filter(city: City): boolean;
  /** The tag beside a chosen city, such as its airport codes. */
  getCode?(city: City): string;
}

/** Origin, destination and a swap button. Requires a `FormProvider` whose values extend `Route`. */
export function RouteFields({ originIcon, destinationIcon, filter, getCode }: RouteFieldsProps): ReactNode {
  const { t } = useTranslation();
  const rules = { required: t('offers.cityRequired') };
  const origin = useController<Route>({ name: 'origin_city_id', rules });
  const destination = useController<Route>({ name: 'destination_city_id', rules });
  const [originId, destinationId] = [origin.field.value, destination.field.value];
  const [originCity, destinationCity] = [useCity(originId), useCity(destinationId)];

  function swapCities(): void {
    origin.field.onChange(destinationId);
    destination.field.onChange(originId);
  }

  function renderCode(city: City | undefined, tone: 'primary' | 'accent'): ReactNode {
    return city && getCode && <Pill tone={tone} label={getCode(city)} />;
  }

  // Choosing the city of the other field swaps the two, so they are never equal.
  return (
    <View>
      <CityField
        variant="search"
        label={t('offers.from')}
        icon={originIcon}
        filter={filter}
        value={originId}
        error={origin.fieldState.error?.message}
        trailing={renderCode(originCity, 'primary')}
        onChange={(cityId) => (cityId === destinationId ? swapCities() : origin.field.onChange(cityId))}
      />
      <SwapButton onPress={swapCities} />
      <CityField
        variant="search"
        label={t('offers.to')}
        icon={destinationIcon}
        filter={filter}
        value={destinationId}
        error={destination.fieldState.error?.message}
        trailing={renderCode(destinationCity, 'accent')}
        onChange={(cityId) => (cityId === originId ? swapCities() : destination.field.onChange(cityId))}
      />
    </View>
  );
}
