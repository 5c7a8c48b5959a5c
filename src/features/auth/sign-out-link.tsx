import type { ReactNode } from 'react';

import { Button } from '@/components/button';
import { useTranslation } from '@/locales/use-translation';

import { useSignOut } from './queries';

export function SignOutLink(): ReactNode {
  const { t } = useTranslation();
  const signOut = useSignOut();
  return (
    <Button
      variant="link"
      title={t('common.signOut')}
      isLoading={signOut.isPending}
      onPress={signOut.mutate}
    />
  );
}
