import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';

import type { EmployeeView, Role } from '@/api/schema';
import { Card } from '@/components/card';
import { showFieldErrors } from '@/components/form/field-errors';
import { FormTextField } from '@/components/form/form-text-field';
import { SaveBar } from '@/components/form/save-bar';
import { SelectField } from '@/components/form/select-field';
import { ScrollContent } from '@/components/scroll-content';
import { showToast } from '@/components/toast';
import { useTranslation } from '@/locales/use-translation';
import { useProfile } from '@/session/profile-context';

import { AccessCard } from './access-card';
import { ApproverField } from './approver-field';
import { DeactivateButton } from './deactivate-button';
import { PlacementCard } from './placement-card';
import { createEmployeeForm, useSaveEmployee } from './queries';

const ROLES: Role[] = ['traveller', 'approver', 'finance', 'admin', 'agent'];

/** Without `employee`, the form invites a new one. */
export function EmployeeFields({ employee }: { employee?: EmployeeView }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOwnRecord = useProfile().id === employee?.id;
  const { control, handleSubmit, setError, formState } = useForm({
    defaultValues: createEmployeeForm(employee),
  });
  const role = useController({ control, name: 'role' }).field;
  const approverId = useController({ control, name: 'approver_id' }).field;
  const saveEmployee = useSaveEmployee(employee);
  const isDemotingSelf = isOwnRecord && role.value !== 'admin';
  const submitForm = handleSubmit((values) =>
    saveEmployee.mutate(values, {
      onSuccess: ({ email }) => {
        showToast(employee ? t('common.saved') : t('employees.invitation.sent', { email }));
        navigation.dispatch(StackActions.popTo(isDemotingSelf ? 'Tabs' : 'Employees'));
      },
      onError: (error) => showFieldErrors(error, setError),
    }),
  );

  return (
    <>
      <ScrollContent>
        {employee && <AccessCard employee={employee} />}
        <Card className="gap-4">
          {!employee && (
            <FormTextField
              control={control}
              name="email"
              isRequired
              label={t('employees.invitation.email')}
              hint={t('employees.invitation.emailHint')}
              inputMode="email"
              autoCapitalize="none"
              autoCorrect={false}
            />
          )}
          <FormTextField
            control={control}
            name="name"
            isRequired
            label={t('admin.employee.name')}
            autoCapitalize="words"
          />
          <FormTextField
            control={control}
            name="employee_number"
            label={t('admin.employee.number')}
            autoCapitalize="characters"
            autoCorrect={false}
          />
          <FormTextField control={control} name="mobile" label={t('admin.employee.mobile')} inputMode="tel" />
        </Card>
        <PlacementCard control={control} />
        <Card className="gap-4">
          <SelectField
            label={t('admin.employee.role')}
            hint={t(
              isDemotingSelf ? 'admin.employee.ownRoleWarning' : `admin.employee.roleNotes.${role.value}`,
            )}
            error={formState.errors.role?.message}
            options={ROLES.map((value) => ({
              value,
              label: t(`common.roles.${value}`),
              description: t(`admin.employee.roleNotes.${value}`),
            }))}
            value={role.value}
            onChange={role.onChange}
          />
          <ApproverField
            label={t('admin.employee.approver')}
            hint={t(
              approverId.value === employee?.id
                ? 'admin.employee.ownApproverHint'
                : 'admin.employee.approverHint',
            )}
            clearTitle={t('admin.employee.noApprover')}
            initialApprover={employee?.approver ?? null}
            error={formState.errors.approver_id?.message}
            onChange={approverId.onChange}
          />
        </Card>
        {employee && <DeactivateButton employee={employee} />}
      </ScrollContent>
      <SaveBar
        title={employee ? undefined : t('employees.invitation.send')}
        mutation={saveEmployee}
        hasChanges={formState.isDirty}
        onSave={submitForm}
      />
    </>
  );
}
