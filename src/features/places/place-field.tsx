import { type ReactNode, useState } from 'react';

import { PickerField, type PickerFieldProps } from '@/components/form/picker-field';
import { useTranslation } from '@/locales/use-translation';

import { type ChosenPlace, describePlace } from './chosen-place';
import { PlacePicker, type PlacePickerProps } from './place-picker';

interface PlaceFieldProps
  extends
    Omit<PickerFieldProps, 'text' | 'onPress' | 'variant'>,
    Pick<PlacePickerProps, 'cityId' | 'allowsCurrentLocation'> {
  value: ChosenPlace | undefined;
  onChange(choice: ChosenPlace): void;
}

export function PlaceField({
  value,
  cityId,
  allowsCurrentLocation,
  onChange,
  ...field
}: PlaceFieldProps): ReactNode {
  const translator = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        {...field}
        variant="search"
        text={value && describePlace(translator, value)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PlacePicker
          title={field.label}
          cityId={cityId}
          allowsCurrentLocation={allowsCurrentLocation}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
