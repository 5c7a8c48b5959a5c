import { type ReactNode, useState } from 'react';

import type { Person, Role } from '@/api/schema';
import { Button } from '@/components/button';
import type { FieldProps } from '@/components/form/field';
import { PickerField } from '@/components/form/picker-field';
import { useTranslation } from '@/locales/use-translation';

import { ColleaguePicker } from './colleague-picker';

export const APPROVING_ROLES: Role[] = ['approver', 'finance', 'admin'];

interface ApproverFieldProps extends FieldProps {
  /** The title of the button that chooses nobody. */
  clearTitle: string;
  initialApprover: Person | null;
  onChange(approverId: string | null): void;
}

/** Chooses a colleague who can decide requests. */
export function ApproverField({
  clearTitle,
  initialApprover,
  onChange,
  ...field
}: ApproverFieldProps): ReactNode {
  const { t } = useTranslation();
  const [approver, setApprover] = useState(initialApprover);
  const [isOpen, setIsOpen] = useState(false);
  function selectApprover(person: Person | null): void {
    setApprover(person);
    onChange(person?.id ?? null);
    setIsOpen(false);
  }
  return (
    <>
      <PickerField {...field} text={approver?.name ?? t('common.none')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <ColleaguePicker
          title={field.label}
          roles={APPROVING_ROLES}
          includesInvited
          control="radio"
          selectedIds={approver ? [approver.id] : []}
          footer={<Button variant="outline" title={clearTitle} onPress={() => selectApprover(null)} />}
          onPressColleague={selectApprover}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
