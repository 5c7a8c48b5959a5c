import type { ReactNode } from 'react';

import { Header } from '@/components/header';
import { QueryContent } from '@/components/query-content';
import { Screen } from '@/components/screen';
import { ScrollContent } from '@/components/scroll-content';
import { Text } from '@/components/text';
import { useTranslation } from '@/locales/use-translation';
import type { ScreenProps } from '@/navigation/routes';

import { useIntegrationCatalog } from './queries';
import { SystemCard } from './system-card';

export function IntegrationsScreen({ navigation }: ScreenProps<'Integrations'>): ReactNode {
  const { t } = useTranslation();
  const query = useIntegrationCatalog();
  return (
    <Screen header={<Header title={t('admin.integrations.title')} />}>
      <QueryContent query={query}>
        {({ systems }) => (
          <ScrollContent onRefresh={query.refetch}>
            <Text className="text-muted">{t('integrations.intro')}</Text>
            {systems.map(({ system, integration }) => (
              <SystemCard
                key={system}
                system={system}
                integration={integration}
                actionTitle={integration ? undefined : t('integrations.connect')}
                onPress={() =>
                  navigation.navigate(integration ? 'IntegrationDetail' : 'IntegrationEditor', { system })
                }
              />
            ))}
          </ScrollContent>
        )}
      </QueryContent>
    </Screen>
  );
}
