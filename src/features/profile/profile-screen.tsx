import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Button } from '@/components/button';
import { ConfirmSheet } from '@/components/confirm-sheet';
import { ListRow, RowGroup } from '@/components/list-row';
import { CountBadge } from '@/components/pill';
import { Screen } from '@/components/screen';
import { ScrollContent } from '@/components/scroll-content';
import { Text } from '@/components/text';
import { useConfirmation } from '@/components/use-confirmation';
import { useAccount, useSignOut } from '@/features/auth/queries';
import { useHome } from '@/features/home/queries';
import { useWallet } from '@/features/points/queries';
import { formatMoney } from '@/lib/money';
import { useTranslation } from '@/locales/use-translation';
import { usePermissionCheck, useProfile } from '@/session/profile-context';

import { InvoiceTitleRow } from './invoice-title-row';
import { LanguageRow } from './language-row';
import { ProfileHeader } from './profile-header';
import { SupportRows } from './support-rows';

function SignOutButton(): ReactNode {
  const { t } = useTranslation();
  const { openSheet, sheetProps } = useConfirmation(useSignOut(), undefined);
  return (
    <>
      <Button variant="destructiveOutline" icon="logout" title={t('common.signOut')} onPress={openSheet} />
      {sheetProps && (
        <ConfirmSheet
          {...sheetProps}
          isDestructive
          title={t('profile.signOut.title')}
          message={t('profile.signOut.message')}
          confirmTitle={t('common.signOut')}
        />
      )}
    </>
  );
}

const UNKNOWN_FIGURE = '–';

export function ProfileScreen(): ReactNode {
  const { t, formatNumber } = useTranslation();
  const navigation = useNavigation();
  const profile = useProfile();
  const accountQuery = useAccount();
  const homeQuery = useHome();
  const walletQuery = useWallet();
  const hasPermission = usePermissionCheck();
  const hasConsole = hasPermission('manage_finance');
  const canApprove = hasPermission('decide_requests');
  const invoiceTitle = profile.invoice_title;
  const approvalCount = homeQuery.data?.pending_approval_count;
  const unreadCount = homeQuery.data?.unread_notification_count;
  const inboxCount = canApprove ? approvalCount : unreadCount;
  const figures = [
    { label: t('profile.figures.points'), value: formatNumber(profile.points_balance) },
    {
      label: t('profile.figures.worth'),
      value: walletQuery.data ? formatMoney(walletQuery.data.value_fen) : UNKNOWN_FIGURE,
    },
    {
      label: t(canApprove ? 'profile.figures.toApprove' : 'profile.figures.unread'),
      value: inboxCount === undefined ? UNKNOWN_FIGURE : formatNumber(inboxCount),
    },
  ];

  return (
    <Screen header={<ProfileHeader figures={figures} />} cachedAt={accountQuery.dataUpdatedAt}>
      <ScrollContent
        onRefresh={() => Promise.all([accountQuery.refetch(), homeQuery.refetch(), walletQuery.refetch()])}
      >
        {canApprove && (
          <RowGroup>
            <ListRow
              icon="fact-check"
              title={t('profile.approvals')}
              trailing={<CountBadge count={approvalCount ?? 0} />}
              onPress={() => navigation.navigate('Approvals')}
            />
            {!hasConsole && (
              <ListRow
                icon="insights"
                title={t('reports.teamTitle')}
                onPress={() => navigation.navigate('Reports')}
              />
            )}
            {hasConsole && (
              <ListRow
                icon="admin-panel-settings"
                title={t(
                  hasPermission('manage_company') ? 'admin.console.title' : 'admin.console.financeTitle',
                )}
                onPress={() => navigation.navigate('AdminConsole')}
              />
            )}
          </RowGroup>
        )}
        <RowGroup>
          <ListRow
            icon="stars"
            tone="accent"
            title={t('points.title')}
            onPress={() => navigation.navigate('Points')}
          />
          <ListRow
            icon="badge"
            title={t('profile.details.title')}
            onPress={() => navigation.navigate('TravellerDetails')}
          />
          <ListRow
            icon="account-balance"
            title={t('payments.account.title')}
            onPress={() => navigation.navigate('BankAccount')}
          />
          <ListRow
            icon="how-to-reg"
            title={t('travellers.arrangers.title')}
            onPress={() => navigation.navigate('Arrangers')}
          />
          <ListRow
            icon="policy"
            title={t('profile.policy.title')}
            onPress={() => navigation.navigate('TravelPolicy')}
          />
          {invoiceTitle.credit_code ? <InvoiceTitleRow title={invoiceTitle} /> : null}
        </RowGroup>
        <RowGroup>
          <ListRow
            icon="notifications"
            title={t('profile.notifications')}
            trailing={<CountBadge count={unreadCount ?? 0} />}
            onPress={() => navigation.navigate('Notifications')}
          />
          <LanguageRow />
        </RowGroup>
        <SupportRows />
        <SignOutButton />
        <Text className="text-center text-caption text-muted">
          {t('profile.signedInAs', { email: profile.email })}
        </Text>
      </ScrollContent>
    </Screen>
  );
}
