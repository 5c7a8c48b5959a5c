import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Account } from '@/api/schema';
import { ErrorBanner } from '@/components/banner';
import { Button } from '@/components/button';
import { EmptyState } from '@/components/states';
import { useTranslation } from '@/locales/use-translation';

import { AuthLayout, SignOutLink } from './auth-layout';
import { InvitationList } from './invitation-list';
import { useAccount, useWithdrawJoinRequest } from './queries';

interface JoinPendingScreenProps {
  account: Account;
  companyName: string;
}

export function JoinPendingScreen({
  account: { email, invitations },
  companyName,
}: JoinPendingScreenProps): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const withdrawRequest = useWithdrawJoinRequest();
  return (
    <AuthLayout>
      <EmptyState
        icon="hourglass-top"
        title={t('auth.waiting.title', { company: companyName })}
        message={t('auth.waiting.hint', { email })}
      />
      <InvitationList invitations={invitations} />
      <ErrorBanner error={withdrawRequest.error ?? account.error} />
      <Button title={t('auth.waiting.refresh')} isLoading={account.isFetching} onPress={account.refetch} />
      <View>
        <Button
          variant="link"
          title={t('auth.waiting.withdraw')}
          isLoading={withdrawRequest.isPending}
          onPress={withdrawRequest.mutate}
        />
        <SignOutLink />
      </View>
    </AuthLayout>
  );
}
