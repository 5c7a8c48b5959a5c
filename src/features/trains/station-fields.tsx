import type { ReactNode } from 'react';
import { type Control, useController } from 'react-hook-form';
import { View } from 'react-native';

import type { IconName } from '@/components/icon';
import { CityField } from '@/features/cities/city-field';
import { SwapButton } from '@/features/offers/route-fields';
import { useTranslation } from '@/locales/use-translation';

/** `cityId` is empty until the user chooses. Without `stationId`, every station of the city is searched. */
interface Endpoint {
  cityId: string;
  stationId?: string;
}

export interface TrainFormValues {
  origin: Endpoint;
  destination: Endpoint;
  departure_date: string;
}

/** Origin and destination, each a city or one of its stations, and a swap button. */
export function StationFields({ control }: { control: Control<TrainFormValues> }): ReactNode {
  const { t } = useTranslation();
  const rules = { validate: ({ cityId }: Endpoint) => cityId !== '' || t('offers.cityRequired') };
  const origin = useController<TrainFormValues, 'origin' | 'destination'>({ control, name: 'origin', rules });
  const destination = useController<TrainFormValues, 'origin' | 'destination'>({
    control,
    name: 'destination',
    rules,
  });

  function swapEndpoints(): void {
    const [originValue, destinationValue] = [origin.field.value, destination.field.value];
    origin.field.onChange(destinationValue);
    destination.field.onChange(originValue);
  }

  function renderField(label: string, icon: IconName, own: typeof origin, other: typeof origin): ReactNode {
    // Choosing the city of the other field reverses the route, so the two cities are never equal.
    function selectEndpoint(cityId: string, stationId?: string): void {
      if (cityId === other.field.value.cityId) other.field.onChange(own.field.value);
      own.field.onChange({ cityId, stationId });
    }
    return (
      <CityField
        showsStations
        variant="search"
        label={label}
        icon={icon}
        filter={(city) => city.stations.length > 0}
        value={own.field.value.cityId}
        stationId={own.field.value.stationId}
        error={own.fieldState.error?.message}
        onChange={selectEndpoint}
      />
    );
  }

  return (
    <View>
      {renderField(t('offers.from'), 'train', origin, destination)}
      <SwapButton onPress={swapEndpoints} />
      {renderField(t('offers.to'), 'place', destination, origin)}
    </View>
  );
}
