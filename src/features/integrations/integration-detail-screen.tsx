import type { ReactNode } from 'react';

import { Header } from '@/components/header';
import { QueryContent } from '@/components/query-content';
import { Screen } from '@/components/screen';
import { EmptyState } from '@/components/states';
import { useTranslation } from '@/locales/use-translation';
import type { ScreenProps } from '@/navigation/routes';

import { DeliveryLog } from './log/delivery-log';
import { findIntegration, useIntegrationCatalog } from './queries';

export function IntegrationDetailScreen({ route, navigation }: ScreenProps<'IntegrationDetail'>): ReactNode {
  const { t } = useTranslation();
  const { system } = route.params;
  const query = useIntegrationCatalog();
  const openEditor = (): void => navigation.navigate('IntegrationEditor', { system });
  // A deep link can name any `system`.
  const isKnownSystem = query.data?.systems.some((view) => view.system === system);
  return (
    <Screen
      header={
        <Header
          title={t(isKnownSystem ? `integrations.systems.${system}.name` : 'admin.integrations.title')}
        />
      }
    >
      <QueryContent query={query}>
        {(catalog) => {
          const integration = findIntegration(catalog, system);
          if (integration)
            return <DeliveryLog system={system} integration={integration} onEdit={openEditor} />;
          return (
            <EmptyState
              icon="link-off"
              title={t('integrations.states.unconnected')}
              message={t('integrations.intro')}
              action={isKnownSystem ? { title: t('integrations.connect'), onPress: openEditor } : undefined}
            />
          );
        }}
      </QueryContent>
    </Screen>
  );
}
