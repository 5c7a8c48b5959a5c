import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { AdminOverview } from '@/api/schema';
import { useIsOnline } from '@/api/use-is-online';
import { Banner, ErrorBanner } from '@/components/banner';
import { Header } from '@/components/header';
import { Screen } from '@/components/screen';
import { ScrollContent } from '@/components/scroll-content';
import { LoadingState } from '@/components/states';
import { useAccount } from '@/features/auth/queries';
import { IntegrationFailureBanner } from '@/features/integrations/failure-banner';
import { useTranslation } from '@/locales/use-translation';
import { useProfile } from '@/session/profile-context';

import { ConsoleMenu } from './console-menu';
import { OverviewTiles } from './overview-tiles';
import { useAdminOverview } from './queries';
import { SetupChecklistCard } from './setup-checklist-card';

function Overview({ overview }: { overview: AdminOverview }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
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
    </>
  );
}

/** The menu stays usable if the overview fails. It waits for a first response, which would push it down. */
export function AdminConsoleScreen(): ReactNode {
  const { t } = useTranslation();
  const { company } = useProfile();
  const isOnline = useIsOnline();
  const accountQuery = useAccount();
  const query = useAdminOverview();
  return (
    <Screen header={<Header title={t('admin.console.title')} subtitle={company.name} />}>
      {query.isLoading && isOnline ? (
        <LoadingState />
      ) : (
        <ScrollContent onRefresh={() => Promise.all([query.refetch(), accountQuery.refetch()])}>
          {isOnline && <ErrorBanner error={query.error} onRetry={query.refetch} />}
          {!company.is_activated && (
            <Banner
              tone="warning"
              title={t('admin.console.notActivatedTitle')}
              message={t('admin.console.notActivatedMessage')}
            />
          )}
          {query.data && <Overview overview={query.data} />}
          <ConsoleMenu />
        </ScrollContent>
      )}
    </Screen>
  );
}
