import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';

import type { PolicyView } from '@/api/schema';
import { ErrorBanner } from '@/components/banner';
import { Button } from '@/components/button';
import { DiscardGuard } from '@/components/form/discard-guard';
import { getFormError, showFieldErrors } from '@/components/form/field-errors';
import { BottomBar } from '@/components/screen';
import { ScrollContent } from '@/components/scroll-content';
import { Sheet } from '@/components/sheet';
import { showToast } from '@/components/toast';
import { useTranslation } from '@/locales/use-translation';

import { AllowanceFields } from './allowance-fields';
import { createPolicyFormValues, type PolicyFormValues, readPolicyRules } from './form-values';
import { LimitFields } from './limit-fields';
import { useSimulatePolicy, useUpdateRules } from '../queries';
import { RequestFields } from './request-fields';
import { SimulationResult } from './simulation-result';

interface PolicyFormProps {
  policy: PolicyView;
  header: ReactNode;
  footer?: ReactNode;
}

export function PolicyForm({ policy, header, footer }: PolicyFormProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // The first `policy` can be stale, so untouched fields follow each refetch.
  const { control, handleSubmit, setError, formState } = useForm<PolicyFormValues>({
    values: createPolicyFormValues(policy.rules),
    resetOptions: { keepDirtyValues: true, keepErrors: true },
  });
  const updatePolicy = useUpdateRules(policy);
  const simulatePolicy = useSimulatePolicy(policy.id);
  const runSimulation = handleSubmit((values) => {
    updatePolicy.reset();
    simulatePolicy.mutate(readPolicyRules(values), { onError: (error) => showFieldErrors(error, setError) });
  });
  const submitForm = handleSubmit((values) => {
    simulatePolicy.reset();
    updatePolicy.mutate(readPolicyRules(values), {
      onSuccess: () => {
        showToast(t('admin.policy.saved'));
        navigation.dispatch(StackActions.popTo(policy.is_default ? 'AdminConsole' : 'PolicyEditor'));
      },
      onError: (error) => showFieldErrors(error, setError),
    });
  });
  return (
    <>
      <ScrollContent>
        {header}
        <RequestFields control={control} />
        <LimitFields control={control} />
        <AllowanceFields control={control} />
        {footer}
      </ScrollContent>
      <BottomBar>
        <ErrorBanner error={getFormError(updatePolicy.error)} onRetry={submitForm} />
        <ErrorBanner error={getFormError(simulatePolicy.error)} onRetry={runSimulation} />
        <View className="flex-row gap-3">
          <Button
            title={t('policySimulation.action')}
            variant="outline"
            className="flex-1 px-2"
            isLoading={simulatePolicy.isPending}
            isDisabled={updatePolicy.isPending}
            onPress={runSimulation}
          />
          <Button
            title={t('admin.policy.save')}
            className="flex-1 px-2"
            isLoading={updatePolicy.isPending}
            onPress={submitForm}
          />
        </View>
      </BottomBar>
      {simulatePolicy.data && (
        <Sheet
          title={t('policySimulation.title')}
          onClose={simulatePolicy.reset}
          footer={<Button title={t('admin.policy.save')} onPress={submitForm} />}
        >
          <SimulationResult simulation={simulatePolicy.data} />
        </Sheet>
      )}
      <DiscardGuard hasChanges={Object.keys(formState.dirtyFields).length > 0} />
    </>
  );
}
