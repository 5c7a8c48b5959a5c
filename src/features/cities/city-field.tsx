import { type ReactNode, useState } from 'react';

import { PickerField, type PickerFieldProps } from '@/components/form/picker-field';
import { useTranslation } from '@/locales/use-translation';

import { CityPicker, type CityPickerProps } from './city-picker';
import { useCity } from './queries';

interface CityFieldProps extends Omit<PickerFieldProps, 'text' | 'onPress'>, Pick<CityPickerProps, 'filter'> {
  value: string | undefined;
  onChange(cityId: string): void;
}

export function CityField({ value, onChange, filter, ...field }: CityFieldProps): ReactNode {
  const { t, localize } = useTranslation();
  const city = useCity(value);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        placeholder={t('cities.choose')}
        {...field}
        text={city && localize(city.name)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <CityPicker
          title={field.label}
          filter={filter}
          onSelect={({ id }) => onChange(id)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
