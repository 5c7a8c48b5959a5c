import { useIsRestoring } from '@tanstack/react-query';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { useIsOnline } from '@/api/use-is-online';
import { Logo } from '@/components/logo';
import { ErrorState, OfflineState } from '@/components/states';
import { ProfileContext } from '@/session/profile-context';

import { AuthLayout, SignOutLink } from './auth-layout';
import { CompanySetupScreen } from './company-setup-screen';
import { JoinPendingScreen } from './join-pending-screen';
import { useAccount } from './queries';

/** Renders `children` once the signed-in address belongs to a company. */
export function AccountGate({ children }: PropsWithChildren): ReactNode {
  const isRestoring = useIsRestoring();
  const isOnline = useIsOnline();
  const { data: account, error, isFetching, refetch } = useAccount();

  if (account?.profile) return <ProfileContext value={account.profile}>{children}</ProfileContext>;
  if (account?.requested_company_name) {
    return <JoinPendingScreen account={account} companyName={account.requested_company_name} />;
  }
  if (account) return <CompanySetupScreen account={account} />;
  if (isRestoring || isFetching) {
    return (
      <View className="flex-1 items-center justify-center bg-header">
        <Logo size={130} />
      </View>
    );
  }
  return (
    <AuthLayout>
      {isOnline ? <ErrorState error={error} onRetry={refetch} /> : <OfflineState />}
      <SignOutLink />
    </AuthLayout>
  );
}
