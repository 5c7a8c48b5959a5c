import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';

import type { PolicyRules } from '@/api/schema';
import { Banner, ErrorBanner } from '@/components/banner';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { DiscardGuard } from '@/components/form/discard-guard';
import { getFormError, showFieldErrors } from '@/components/form/field-errors';
import { SwitchRow } from '@/components/form/switch-row';
import { BottomBar } from '@/components/screen';
import { ScrollContent } from '@/components/scroll-content';
import { showToast } from '@/components/toast';
import { useTranslation } from '@/locales/use-translation';

import { createPolicyFormValues, type PolicyFormValues, readPolicyRules } from './form-values';
import { LimitFields } from './limit-fields';
import { useUpdatePolicy } from './queries';

export function PolicyForm({ rules }: { rules: PolicyRules }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // Untouched fields follow `rules`, so that saving does not undo another admin's change.
  const { control, handleSubmit, setError, formState } = useForm<PolicyFormValues>({
    values: createPolicyFormValues(rules),
    resetOptions: { keepDirtyValues: true, keepErrors: true },
  });
  const requireRequest = useController({ control, name: 'require_request' }).field;
  const updatePolicy = useUpdatePolicy();
  const submit = handleSubmit((values) =>
    updatePolicy.mutate(readPolicyRules(values), {
      onSuccess: () => {
        showToast(t('admin.policy.saved'));
        navigation.dispatch(StackActions.popTo('AdminConsole'));
      },
      onError: (error) => showFieldErrors(error, setError),
    }),
  );
  return (
    <>
      <ScrollContent>
        <Banner tone="primary" message={t('admin.policy.note')} />
        <Card>
          <SwitchRow
            label={t('admin.policy.requireRequest')}
            description={t('admin.policy.requireRequestNote')}
            value={requireRequest.value}
            onChange={requireRequest.onChange}
          />
        </Card>
        <LimitFields control={control} />
      </ScrollContent>
      <BottomBar>
        <ErrorBanner error={getFormError(updatePolicy.error)} onRetry={submit} />
        <Button title={t('admin.policy.save')} isLoading={updatePolicy.isPending} onPress={submit} />
      </BottomBar>
      <DiscardGuard hasChanges={Object.keys(formState.dirtyFields).length > 0} />
    </>
  );
}
