import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useEffect, useState } from 'react';

import { useTranslation } from '@/locales/use-translation';

import { ConfirmSheet } from '../confirm-sheet';

/**
 * Asks before the user goes back from unsaved input. It lets other actions pass, so leave a saved form with
 * `replace` or `popTo`.
 */
export function DiscardGuard({ hasChanges }: { hasChanges: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges, ({ data: { action } }) => {
    if (action.type === 'GO_BACK' || action.type === 'POP') setBlockedAction(action);
    else navigation.dispatch(action);
  });
  // A save can finish while the question is open. There is then nothing to discard, so the action proceeds.
  useEffect(() => {
    if (blockedAction && !hasChanges) navigation.dispatch(blockedAction);
  }, [blockedAction, hasChanges, navigation]);

  if (!blockedAction) return null;
  return (
    <ConfirmSheet
      isDestructive
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmTitle={t('common.discard.confirm')}
      cancelTitle={t('common.discard.cancel')}
      onConfirm={() => {
        setBlockedAction(null);
        navigation.dispatch(blockedAction);
      }}
      onClose={() => setBlockedAction(null)}
    />
  );
}
