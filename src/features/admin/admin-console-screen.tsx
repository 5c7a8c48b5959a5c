import type { ReactNode } from 'react';

import { Banner } from '@/components/banner';
import { Header } from '@/components/header';
import { ListRow, RowGroup } from '@/components/list-row';
import { QueryContent } from '@/components/query-content';
import { Screen } from '@/components/screen';
import { ScrollContent } from '@/components/scroll-content';
import { Section } from '@/components/section';
import { useProfile } from '@/features/auth/profile-context';
import { useAccount } from '@/features/auth/queries';
import { IntegrationFailureBanner } from '@/features/integrations/failure-banner';
import { useTranslation } from '@/locales/use-translation';
import type { ScreenProps } from '@/navigation/routes';

import { OverviewTiles } from './console/overview-tiles';
import { useAdminOverview } from './console/queries';
import { SetupChecklistCard } from './console/setup-checklist-card';

/** `key` names the group of `admin` strings that holds the row's `title` and `summary`. */
const ROWS = [
  { key: 'companyOrders', icon: 'confirmation-number', route: 'CompanyOrders' },
  { key: 'orphanedOrders', icon: 'savings', route: 'OrphanedOrders' },
  { key: 'payouts', icon: 'payments', route: 'Payouts' },
  { key: 'reports', icon: 'insights', route: 'Reports' },
  { key: 'bills', icon: 'receipt-long', route: 'Bills' },
  { key: 'ticketBatches', icon: 'local-shipping', route: 'TicketBatches' },
  { key: 'policy', icon: 'policy', route: 'PolicyEditor' },
  { key: 'employees', icon: 'groups', route: 'Employees' },
  { key: 'costCentres', icon: 'account-tree', route: 'CostCentres' },
  { key: 'agreements', icon: 'handshake', route: 'Agreements' },
  { key: 'ratings', icon: 'star-half', route: 'SupplierRatings' },
  { key: 'support', icon: 'support-agent', route: 'SupportSettings' },
  { key: 'integrations', icon: 'hub', route: 'Integrations' },
  { key: 'company', icon: 'apartment', route: 'CompanySettings' },
  { key: 'audit', icon: 'history', route: 'AuditLog' },
] as const;

export function AdminConsoleScreen({ navigation }: ScreenProps<'AdminConsole'>): ReactNode {
  const { t } = useTranslation();
  const { company } = useProfile();
  const accountQuery = useAccount();
  const query = useAdminOverview();
  return (
    <Screen header={<Header title={t('admin.console.title')} subtitle={company.name} />}>
      <QueryContent query={query}>
        {(overview) => (
          <ScrollContent onRefresh={() => Promise.all([query.refetch(), accountQuery.refetch()])}>
            {!company.is_activated && (
              <Banner
                tone="warning"
                title={t('admin.console.notActivatedTitle')}
                message={t('admin.console.notActivatedMessage')}
              />
            )}
            <IntegrationFailureBanner flaggedCount={overview.flagged_delivery_count} />
            {overview.join_request_count > 0 && (
              <Banner
                tone="primary"
                icon="person-add"
                message={t('admin.console.joinRequests', { count: overview.join_request_count })}
                action={{ title: t('admin.console.review'), onPress: () => navigation.navigate('Employees') }}
              />
            )}
            <SetupChecklistCard checklist={overview.setup_checklist} />
            <OverviewTiles overview={overview} />
            <Section title={t('admin.console.manage')}>
              <RowGroup>
                {ROWS.map(({ key, icon, route }) => (
                  <ListRow
                    key={key}
                    icon={icon}
                    title={t(`admin.${key}.title`)}
                    subtitle={t(`admin.${key}.summary`)}
                    onPress={() => navigation.navigate(route)}
                  />
                ))}
              </RowGroup>
            </Section>
          </ScrollContent>
        )}
      </QueryContent>
    </Screen>
  );
}
