import { type ReactNode, useState } from 'react';

import { Button } from '@/components/button';
import { ConfirmSheet } from '@/components/confirm-sheet';
import { useSignOut } from '@/features/auth/queries';
import { useTranslation } from '@/locales/use-translation';

export function SignOutButton(): ReactNode {
  const { t } = useTranslation();
  const signOut = useSignOut();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        variant="destructiveOutline"
        icon="logout"
        title={t('common.signOut')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          isDestructive
          title={t('profile.signOut.title')}
          message={t('profile.signOut.message')}
          confirmTitle={t('common.signOut')}
          mutation={signOut}
          onConfirm={signOut.mutate}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
