import type { ReactNode } from 'react';

import { useIsOnline } from '@/api/use-is-online';
import { Banner, ErrorBanner } from '@/components/banner';
import { Header } from '@/components/header';
import { Screen } from '@/components/screen';
import { ScrollContent } from '@/components/scroll-content';
import { LoadingState } from '@/components/states';
import { useAccount } from '@/features/auth/queries';
import { IntegrationFailureBanner } from '@/features/integrations/failure-banner';
import { useTranslation } from '@/locales/use-translation';
import { usePermissionCheck, useProfile } from '@/session/profile-context';

import { ConsoleMenu } from './console-menu';
import { useAdminOverview, useFinanceOverview } from './queries';
import { SetupChecklistCard } from './setup-checklist-card';
import { WaitingWork } from './waiting-work';

/** The menu stays usable if an overview fails. It waits for their first responses, which would push it down. */
export function AdminConsoleScreen(): ReactNode {
  const { t } = useTranslation();
  const { company } = useProfile();
  const isAdmin = usePermissionCheck()('manage_company');
  const isOnline = useIsOnline();
  const accountQuery = useAccount();
  const financeQuery = useFinanceOverview();
  const adminQuery = useAdminOverview(isAdmin);
  const queries = isAdmin ? [financeQuery, adminQuery] : [financeQuery];
  const error = queries.find((query) => query.isError)?.error;
  const overview = isAdmin ? adminQuery.data : undefined;
  const refetchAll = (): Promise<unknown> =>
    Promise.all([accountQuery, ...queries].map((query) => query.refetch()));
  const title = t(isAdmin ? 'admin.console.title' : 'admin.console.financeTitle');
  return (
    <Screen header={<Header title={title} subtitle={company.name} />}>
      {isOnline && queries.some((query) => query.isLoading) ? (
        <LoadingState />
      ) : (
        <ScrollContent onRefresh={refetchAll}>
          {isOnline && <ErrorBanner error={error} onRetry={refetchAll} />}
          {!company.is_activated && (
            <Banner
              tone="warning"
              title={t('admin.console.notActivatedTitle')}
              message={t('admin.console.notActivatedMessage')}
            />
          )}
          {overview && <IntegrationFailureBanner flaggedCount={overview.flagged_delivery_count} />}
          {financeQuery.data && queries.every((query) => query.data) && (
            <WaitingWork counts={{ ...overview, ...financeQuery.data }} />
          )}
          {overview && <SetupChecklistCard checklist={overview.setup_checklist} />}
          <ConsoleMenu />
        </ScrollContent>
      )}
    </Screen>
  );
}
