import { type ReactNode, useState } from 'react';
import { type Control, useController } from 'react-hook-form';

import type { Person } from '@/api/schema';
import { Button } from '@/components/button';
import { ColleaguePicker } from '@/features/employees/colleague-picker';
import { useTranslation } from '@/locales/use-translation';

import { SelectionField } from './selection-field';
import type { TripFormValues } from './trip-form-values';

interface TravellersFieldProps {
  control: Control<TripFormValues>;
  /** The people of the form's default `traveller_ids`. */
  initialTravellers: Person[];
}

export function TravellersField({ control, initialTravellers }: TravellersFieldProps): ReactNode {
  const { t } = useTranslation();
  const [travellers, setTravellers] = useState(initialTravellers);
  const [isOpen, setIsOpen] = useState(false);
  const { field, fieldState } = useController({
    control,
    name: 'traveller_ids',
    rules: { required: t('common.errors.required') },
  });

  function updateTravellers(people: Person[]): void {
    setTravellers(people);
    field.onChange(people.map((person) => person.id));
  }

  function toggleTraveller(person: Person): void {
    const others = travellers.filter(({ id }) => id !== person.id);
    updateTravellers(others.length < travellers.length ? others : [...travellers, person]);
  }

  return (
    <>
      <SelectionField
        label={t('trips.fields.travellers')}
        error={fieldState.error?.message}
        names={travellers.map((traveller) => traveller.name)}
        addLabel={t('trips.form.addTraveller')}
        onAdd={() => setIsOpen(true)}
        onRemove={(removedIndex) => updateTravellers(travellers.filter((_, index) => index !== removedIndex))}
      />
      {isOpen && (
        <ColleaguePicker
          title={t('trips.fields.travellers')}
          control="checkbox"
          selectedIds={travellers.map((traveller) => traveller.id)}
          onPressColleague={toggleTraveller}
          onClose={() => setIsOpen(false)}
          footer={<Button title={t('common.done')} onPress={() => setIsOpen(false)} />}
        />
      )}
    </>
  );
}
