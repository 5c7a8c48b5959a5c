import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import type { EmployeeView } from '@/api/schema';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { ConfirmSheet } from '@/components/confirm-sheet';
import { QueryErrorBanner } from '@/components/query-error-banner';
import { LoadingState } from '@/components/states';
import { showToast } from '@/components/toast';
import { useTranslation } from '@/locales/use-translation';
import { useProfile } from '@/session/profile-context';

import { DeactivationEffects } from './deactivation-effects';
import { useDeactivateEmployee, useDeactivationPreview } from './queries';

function DeactivationSheet({ employee, onClose }: { employee: EmployeeView; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOwnRecord = useProfile().id === employee.id;
  const previewQuery = useDeactivationPreview(employee.id);
  const deactivateEmployee = useDeactivateEmployee(employee.id);
  const { name } = employee;
  const { successMessage, ...texts } =
    employee.status === 'invited'
      ? {
          title: t('employees.invitation.withdrawTitle', { name }),
          message: t('employees.invitation.withdrawMessage'),
          confirmTitle: t('employees.invitation.withdraw'),
          successMessage: t('employees.invitation.withdrawn'),
        }
      : {
          title: t('employees.deactivation.title', { name }),
          message: t(isOwnRecord ? 'employees.deactivation.ownMessage' : 'employees.deactivation.message'),
          confirmTitle: t('employees.deactivation.confirm'),
          successMessage: t('employees.deactivation.done', { name }),
        };

  function returnToList(): void {
    onClose();
    showToast(successMessage);
    navigation.dispatch(StackActions.popTo('Employees'));
  }

  return (
    <ConfirmSheet
      {...texts}
      isDestructive
      isDisabled={!previewQuery.data || previewQuery.data.is_last_admin}
      mutation={deactivateEmployee}
      onConfirm={() => deactivateEmployee.mutate(undefined, { onSuccess: returnToList })}
      onClose={onClose}
    >
      {previewQuery.isLoading && (
        <View className="-m-4">
          <LoadingState cardCount={1} />
        </View>
      )}
      {previewQuery.isPaused && (
        <Banner tone="muted" icon="cloud-off" message={t('common.offline.message')} />
      )}
      <QueryErrorBanner query={previewQuery} />
      {previewQuery.data && <DeactivationEffects preview={previewQuery.data} onNavigate={onClose} />}
    </ConfirmSheet>
  );
}

export function DeactivateButton({ employee }: { employee: EmployeeView }): ReactNode {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  if (employee.status === 'deactivated') return null;
  return (
    <>
      <Button
        variant="destructiveOutline"
        title={t(
          employee.status === 'invited' ? 'employees.invitation.withdraw' : 'employees.deactivation.start',
        )}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && <DeactivationSheet employee={employee} onClose={() => setIsConfirming(false)} />}
    </>
  );
}
