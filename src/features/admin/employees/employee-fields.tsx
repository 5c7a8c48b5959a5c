import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';

import type { EmployeeForm, EmployeeView, Role } from '@/api/schema';
import { ErrorBanner } from '@/components/banner';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { DiscardGuard } from '@/components/form/discard-guard';
import { getFormError, showFieldErrors } from '@/components/form/field-errors';
import { FormTextField } from '@/components/form/form-text-field';
import { SelectField } from '@/components/form/select-field';
import { BottomBar } from '@/components/screen';
import { ScrollContent } from '@/components/scroll-content';
import { showToast } from '@/components/toast';
import { useProfile } from '@/features/auth/profile-context';
import { CostCentreField } from '@/features/cost-centres/cost-centre-field';
import { useTranslation } from '@/locales/use-translation';

import { ApproverField } from './approver-field';
import { useUpdateEmployee } from './queries';

const ROLES: Role[] = ['traveller', 'approver', 'admin', 'agent'];

export function EmployeeFields({ employee }: { employee: EmployeeView }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOwnRecord = useProfile().id === employee.id;
  const { control, handleSubmit, setError, formState } = useForm<EmployeeForm>({
    defaultValues: {
      name: employee.name,
      role: employee.role,
      approver_id: employee.approver?.id ?? null,
      department: employee.department,
      cost_centre_id: employee.cost_centre?.id ?? null,
    },
  });
  const role = useController({ control, name: 'role' }).field;
  const approverId = useController({ control, name: 'approver_id' }).field;
  const costCentreId = useController({ control, name: 'cost_centre_id' }).field;
  const updateEmployee = useUpdateEmployee(employee.id);
  const isDemotingSelf = isOwnRecord && role.value !== 'admin';
  const submit = handleSubmit((values) =>
    updateEmployee.mutate(values, {
      onSuccess: () => {
        showToast(t('common.saved'));
        navigation.dispatch(StackActions.popTo(isDemotingSelf ? 'Tabs' : 'Employees'));
      },
      onError: (error) => showFieldErrors(error, setError),
    }),
  );

  return (
    <>
      <ScrollContent>
        <Card className="gap-4">
          <FormTextField
            control={control}
            name="name"
            isRequired
            label={t('admin.employee.name')}
            autoCapitalize="words"
          />
          <FormTextField control={control} name="department" label={t('admin.employee.department')} />
          <CostCentreField
            label={t('admin.employee.costCentre')}
            error={formState.errors.cost_centre_id?.message}
            value={costCentreId.value}
            onChange={costCentreId.onChange}
          />
        </Card>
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
            employeeId={employee.id}
            initialApprover={employee.approver}
            error={formState.errors.approver_id?.message}
            onChange={approverId.onChange}
          />
        </Card>
      </ScrollContent>
      <BottomBar>
        <ErrorBanner error={getFormError(updateEmployee.error)} onRetry={submit} />
        <Button title={t('common.save')} isLoading={updateEmployee.isPending} onPress={submit} />
      </BottomBar>
      <DiscardGuard hasChanges={formState.isDirty} />
    </>
  );
}
