import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import type { PolicyView } from '@/api/schema';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { ConfirmSheet } from '@/components/confirm-sheet';
import { Header } from '@/components/header';
import { RowGroup } from '@/components/list-row';
import { QueryContent } from '@/components/query-content';
import { Screen } from '@/components/screen';
import { showToast } from '@/components/toast';
import { useConfirmation } from '@/components/use-confirmation';
import { useTranslation } from '@/locales/use-translation';
import type { ScreenProps } from '@/navigation/routes';

import { PolicyForm } from './editor/policy-form';
import { PolicyRow } from './editor/policy-row';
import { ScopeSheet } from './editor/scope-sheet';
import { useDeletePolicy, usePolicyView } from './queries';

function PolicyScope({ policy }: { policy: PolicyView }): ReactNode {
  const { t } = useTranslation();
  const [isEditing, setIsEditing] = useState(false);
  const closeSheet = (): void => setIsEditing(false);
  return (
    <>
      <RowGroup>
        <PolicyRow policy={policy} onPress={() => setIsEditing(true)} />
      </RowGroup>
      <Banner tone="primary" message={t('policies.gradeNote')} />
      {isEditing && <ScopeSheet policy={policy} onSaved={closeSheet} onClose={closeSheet} />}
    </>
  );
}

function DeleteButton({ policy }: { policy: PolicyView }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { openSheet, sheetProps } = useConfirmation(useDeletePolicy(policy.id), undefined, () => {
    showToast(t('policies.deleted'));
    navigation.dispatch(StackActions.popTo('PolicyEditor'));
  });

  return (
    <>
      <Button variant="destructiveOutline" title={t('policies.deletion.action')} onPress={openSheet} />
      {sheetProps && (
        <ConfirmSheet
          isDestructive
          title={t('policies.deletion.title', { name: policy.name })}
          message={t('policies.deletion.message')}
          confirmTitle={t('policies.deletion.confirm')}
          {...sheetProps}
        />
      )}
    </>
  );
}

export function GradePolicyEditorScreen({ route }: ScreenProps<'GradePolicyEditor'>): ReactNode {
  const { t } = useTranslation();
  const query = usePolicyView(route.params.policyId);
  return (
    <Screen header={<Header title={t('admin.policy.title')} subtitle={query.data?.name} />}>
      <QueryContent query={query}>
        {(policy) => (
          <PolicyForm
            policy={policy}
            header={<PolicyScope policy={policy} />}
            footer={<DeleteButton policy={policy} />}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
