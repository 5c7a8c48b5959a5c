import type { ReactNode } from 'react';
import { Keyboard, View } from 'react-native';

import { Field, type FieldProps, getOutlineClasses } from '@/components/form/field';
import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { useTranslation } from '@/locales/use-translation';
import { mergeClasses } from '@/theme/merge-classes';

interface SelectionFieldProps extends FieldProps {
  names: string[];
  addLabel: string;
  onAdd(): void;
  onRemove(index: number): void;
}

/** A field with several values: a removable row for each, then a row that opens a picker. */
export function SelectionField({
  names,
  addLabel,
  onAdd,
  onRemove,
  ...field
}: SelectionFieldProps): ReactNode {
  const { t } = useTranslation();
  function openPicker(): void {
    Keyboard.dismiss();
    onAdd();
  }
  return (
    <Field {...field}>
      <View className={mergeClasses(getOutlineClasses(field), 'flex-col items-stretch gap-0 px-0')}>
        {names.map((name, index) => (
          <View key={index} className="ml-3 min-h-12 flex-row items-center border-b border-border">
            <Text className="flex-1 py-2 text-button">{name}</Text>
            <Touchable
              aria-label={t('trips.form.remove', { name })}
              onPress={() => onRemove(index)}
              className="h-11 w-11 items-center justify-center"
            >
              <Icon name="close" size={18} />
            </Touchable>
          </View>
        ))}
        <Touchable
          aria-label={addLabel}
          onPress={openPicker}
          className="min-h-12 flex-row items-center gap-2 px-3"
        >
          <Text className="flex-1 font-medium text-row text-primary">{addLabel}</Text>
          <Icon name="add" color="primary" />
        </Touchable>
      </View>
    </Field>
  );
}
