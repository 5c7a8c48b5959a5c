import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { IntegrationSystem } from '@/api/schema';
import { Button } from '@/components/button';
import { ConfirmSheet } from '@/components/confirm-sheet';
import { useConfirmation } from '@/components/use-confirmation';
import { useTranslation } from '@/locales/use-translation';

import { useDeleteIntegration } from '../queries';

export function DisconnectButton({ system }: { system: IntegrationSystem }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { openSheet, sheetProps } = useConfirmation(useDeleteIntegration(system), undefined, () =>
    navigation.dispatch(StackActions.popTo('Integrations')),
  );
  return (
    <>
      <Button
        variant="destructiveOutline"
        icon="link-off"
        title={t('integrations.editor.disconnect')}
        onPress={openSheet}
      />
      {sheetProps && (
        <ConfirmSheet
          isDestructive
          title={t('integrations.editor.disconnectTitle')}
          message={t('integrations.editor.disconnectMessage')}
          confirmTitle={t('integrations.editor.disconnect')}
          {...sheetProps}
        />
      )}
    </>
  );
}
