import type { ReactNode } from 'react';

import { Header } from '@/components/header';
import { QueryContent } from '@/components/query-content';
import { Screen } from '@/components/screen';
import { ScrollContent } from '@/components/scroll-content';
import { useTranslation } from '@/locales/use-translation';

import { CompanyNameCard } from './company/company-name-card';
import { DomainsCard } from './company/domains-card';
import { InviteCodeCard } from './company/invite-code-card';
import { useCompanySettings } from './company/queries';

export function CompanySettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useCompanySettings();
  return (
    <Screen header={<Header title={t('admin.company.title')} />}>
      <QueryContent query={query}>
        {(settings) => (
          <ScrollContent onRefresh={query.refetch}>
            <InviteCodeCard settings={settings} />
            <CompanyNameCard settings={settings} />
            <DomainsCard settings={settings} />
          </ScrollContent>
        )}
      </QueryContent>
    </Screen>
  );
}
