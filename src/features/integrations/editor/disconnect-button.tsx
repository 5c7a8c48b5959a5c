import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import type { IntegrationSystem } from '@/api/schema';
import { Button } from '@/components/button';
import { ConfirmSheet } from '@/components/confirm-sheet';
import { useTranslation } from '@/locales/use-translation';

import { useDeleteIntegration } from '../queries';

export function DisconnectButton({ system }: { system: IntegrationSystem }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const deleteIntegration = useDeleteIntegration(system);
  const [isConfirming, setIsConfirming] = useState(false);
  function closeSheet(): void {
    deleteIntegration.reset();
    setIsConfirming(false);
  }
  function handleDeleted(): void {
    closeSheet();
    navigation.dispatch(StackActions.popTo('Integrations'));
  }
  return (
    <>
      <Button
        variant="destructiveOutline"
        icon="link-off"
        title={t('integrations.editor.disconnect')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          isDestructive
          title={t('integrations.editor.disconnectTitle')}
          message={t('integrations.editor.disconnectMessage')}
          confirmTitle={t('integrations.editor.disconnect')}
          mutation={deleteIntegration}
          onConfirm={() => deleteIntegration.mutate(undefined, { onSuccess: handleDeleted })}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
