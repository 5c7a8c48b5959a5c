import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { Home } from '@/api/schema';
import { ListRow, RowGroup } from '@/components/list-row';
import { CountBadge } from '@/components/pill';
import { QueryErrorBanner } from '@/components/query-error-banner';
import { useAdminOverview, useFinanceOverview } from '@/features/admin/queries';
import { WaitingWork } from '@/features/admin/waiting-work';
import { useTranslation } from '@/locales/use-translation';
import { usePermissionCheck } from '@/session/profile-context';

/** Leads an admin to the console until its checklist is done or hidden. */
function SetupRow(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const checklist = useAdminOverview().data?.setup_checklist;
  if (!checklist?.is_visible) return null;
  return (
    <RowGroup>
      <ListRow
        icon="checklist"
        title={t('home.setUpCompany')}
        subtitle={t('employees.checklist.progress', {
          doneCount: checklist.done_count,
          stepCount: checklist.items.length,
        })}
        onPress={() => navigation.navigate('AdminConsole')}
      />
    </RowGroup>
  );
}

/** A finance member's claims to pay and invoices to issue, and the link to their console. */
function FinanceWork(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data, error, refetch } = useFinanceOverview();
  return (
    <>
      {data ? <WaitingWork counts={data} /> : <QueryErrorBanner query={{ data, error, refetch }} />}
      <RowGroup>
        <ListRow
          icon="admin-panel-settings"
          title={t('admin.console.financeTitle')}
          onPress={() => navigation.navigate('AdminConsole')}
        />
      </RowGroup>
    </>
  );
}

/** The work that awaits the user: approvals, unread tickets, and the company's setup or finances. */
export function TaskRows({ home }: { home: Home }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasPermission = usePermissionCheck();
  const { pending_approval_count: approvalCount, unread_inbox_ticket_count: ticketCount } = home;
  return (
    <>
      {(approvalCount > 0 || ticketCount > 0) && (
        <RowGroup>
          {approvalCount > 0 && (
            <ListRow
              icon="fact-check"
              tone="accent"
              title={t('home.approvals')}
              subtitle={t('home.pendingApprovals', { count: approvalCount })}
              trailing={<CountBadge count={approvalCount} />}
              onPress={() => navigation.navigate('Approvals')}
            />
          )}
          {ticketCount > 0 && (
            <ListRow
              icon="support-agent"
              tone="accent"
              title={t('support.inbox.title')}
              subtitle={t('home.unreadTickets', { count: ticketCount })}
              trailing={<CountBadge count={ticketCount} />}
              onPress={() => navigation.navigate('SupportInbox')}
            />
          )}
        </RowGroup>
      )}
      {hasPermission('manage_company') ? <SetupRow /> : hasPermission('manage_finance') && <FinanceWork />}
    </>
  );
}
