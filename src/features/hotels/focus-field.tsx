import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { PickerField } from '@/components/form/picker-field';
import { Icon } from '@/components/icon';
import { Touchable } from '@/components/touchable';
import { PlacePicker } from '@/features/places/place-picker';
import { PickerRow } from '@/features/places/place-row';
import { useTranslation } from '@/locales/use-translation';

import { describeFocus, type HotelFocus } from './hotel-focus';

interface FocusFieldProps {
  cityId: string | undefined;
  value: HotelFocus | undefined;
  onChange(focus: HotelFocus | undefined): void;
}

/** An area, an address or a hotel's name, in one field. */
export function FocusField({ cityId, value, onChange }: FocusFieldProps): ReactNode {
  const translator = useTranslation();
  const { t } = translator;
  const [isOpen, setIsOpen] = useState(false);

  function selectName(name: string): void {
    onChange({ name });
    setIsOpen(false);
  }

  return (
    <View className="justify-center">
      <PickerField
        variant="search"
        icon="place"
        label={t('hotels.focus.label')}
        placeholder={t('hotels.focus.any')}
        text={describeFocus(translator, value)}
        trailing={value && <View className="w-6" />}
        onPress={() => setIsOpen(true)}
      />
      {value && (
        <Touchable
          aria-label={t('common.clear')}
          onPress={() => onChange(undefined)}
          className="absolute right-1 h-11 w-11 items-center justify-center"
        >
          <Icon name="cancel" size={18} />
        </Touchable>
      )}
      {isOpen && (
        <PlacePicker
          allowsAddress
          allowsCurrentLocation
          title={t('hotels.focus.label')}
          placeholder={t('hotels.focus.search')}
          cityId={cityId}
          renderTextRow={(name) => (
            <PickerRow
              icon="hotel"
              title={t('hotels.focus.named', { name })}
              caption={t('hotels.focus.namedHint')}
              onPress={() => selectName(name)}
            />
          )}
          onSelect={(place) => onChange({ place })}
          onClose={() => setIsOpen(false)}
        />
      )}
    </View>
  );
}
