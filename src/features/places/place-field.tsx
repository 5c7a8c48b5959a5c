import { type ReactNode, useState } from 'react';

import type { Location } from '@/api/schema';
import { PickerField, type PickerFieldProps } from '@/components/form/picker-field';
import { useTranslation } from '@/locales/use-translation';

import { PlacePicker } from './place-picker';

interface PlaceFieldProps extends Omit<PickerFieldProps, 'text' | 'onPress' | 'variant'> {
  cityId: string | undefined;
  value: Location | undefined;
  onChange(place: Location): void;
}

export function PlaceField({ value, cityId, onChange, ...field }: PlaceFieldProps): ReactNode {
  const { localize } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        {...field}
        variant="search"
        text={value && localize(value.name)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PlacePicker
          allowsAddress
          allowsCurrentLocation
          title={field.label}
          cityId={cityId}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
