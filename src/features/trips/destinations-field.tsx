import { type ReactNode, useState } from 'react';
import { type Control, useController } from 'react-hook-form';

import { CityPicker } from '@/features/cities/city-picker';
import { useCities } from '@/features/cities/queries';
import { useTranslation } from '@/locales/use-translation';

import { SelectionField } from './selection-field';
import type { TripFormValues } from './trip-form-values';

export function DestinationsField({ control }: { control: Control<TripFormValues> }): ReactNode {
  const { t, localize } = useTranslation();
  const cities = useCities().data;
  const [isOpen, setIsOpen] = useState(false);
  const { field, fieldState } = useController({
    control,
    name: 'destination_city_ids',
    rules: { required: t('common.errors.required') },
  });
  const { value: cityIds, onChange } = field;

  function getCityName(cityId: string): string {
    const city = cities?.find(({ id }) => id === cityId);
    return city ? localize(city.name) : t('common.loading');
  }

  return (
    <>
      <SelectionField
        label={t('trips.fields.destinations')}
        error={fieldState.error?.message}
        names={cityIds.map(getCityName)}
        addLabel={t('trips.form.addDestination')}
        onAdd={() => setIsOpen(true)}
        onRemove={(removedIndex) => onChange(cityIds.filter((_, index) => index !== removedIndex))}
      />
      {isOpen && (
        <CityPicker
          title={t('trips.form.addDestination')}
          filter={(city) => !cityIds.includes(city.id)}
          onSelect={(city) => onChange([...cityIds, city.id])}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
