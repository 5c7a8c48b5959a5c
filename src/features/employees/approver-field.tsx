import { type ReactNode, useState } from 'react';

import type { Person, Role } from '@/api/schema';
import { Button } from '@/components/button';
import { PickerField } from '@/components/form/picker-field';
import { useTranslation } from '@/locales/use-translation';

import { ColleaguePicker } from './colleague-picker';

const APPROVING_ROLES: Role[] = ['approver', 'finance', 'admin'];

interface ApproverFieldProps {
  /** Undefined for a new employee. */
  employeeId?: string;
  initialApprover: Person | null;
  error?: string;
  onChange(approverId: string | null): void;
}

export function ApproverField({
  employeeId,
  initialApprover,
  error,
  onChange,
}: ApproverFieldProps): ReactNode {
  const { t } = useTranslation();
  const [approver, setApprover] = useState(initialApprover);
  const [isOpen, setIsOpen] = useState(false);
  const label = t('admin.employee.approver');
  function selectApprover(person: Person | null): void {
    setApprover(person);
    onChange(person?.id ?? null);
    setIsOpen(false);
  }
  return (
    <>
      <PickerField
        label={label}
        text={approver?.name ?? t('common.none')}
        hint={t(
          approver && approver.id === employeeId
            ? 'admin.employee.ownApproverHint'
            : 'admin.employee.approverHint',
        )}
        error={error}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ColleaguePicker
          title={label}
          roles={APPROVING_ROLES}
          includesInvited
          control="radio"
          selectedIds={approver ? [approver.id] : []}
          footer={
            <Button
              variant="outline"
              title={t('admin.employee.noApprover')}
              onPress={() => selectApprover(null)}
            />
          }
          onPressColleague={selectApprover}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
