import { type ReactNode, useState } from 'react';

import type { Person, Role } from '@/api/schema';
import { PickerField } from '@/components/form/picker-field';
import { ColleaguePicker } from '@/features/employees/colleague-picker';

interface ColleagueFieldProps {
  label: string;
  roles?: Role[];
  excludedId?: string;
  value: Person | null;
  error?: string;
  onChange(person: Person): void;
}

export function ColleagueField({
  label,
  value,
  error,
  onChange,
  ...filters
}: ColleagueFieldProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);

  function selectPerson({ id, name }: Person): void {
    onChange({ id, name });
    setIsOpen(false);
  }

  return (
    <>
      <PickerField label={label} text={value?.name} error={error} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <ColleaguePicker
          title={label}
          {...filters}
          control="radio"
          selectedIds={value ? [value.id] : []}
          onPressColleague={selectPerson}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
