import type { ReactNode } from 'react';

import { Header } from '@/components/header';
import { QueryContent } from '@/components/query-content';
import { Screen } from '@/components/screen';
import { useTranslation } from '@/locales/use-translation';
import type { ScreenProps } from '@/navigation/routes';

import { IntegrationFields } from './editor/integration-fields';
import { useIntegrationCatalog } from './queries';

export function IntegrationEditorScreen({ route }: ScreenProps<'IntegrationEditor'>): ReactNode {
  const { t } = useTranslation();
  const { system } = route.params;
  const query = useIntegrationCatalog();
  return (
    <Screen
      header={
        <Header title={t('integrations.editor.title')} subtitle={t(`integrations.systems.${system}.name`)} />
      }
    >
      <QueryContent query={query}>
        {(catalog) => <IntegrationFields system={system} catalog={catalog} />}
      </QueryContent>
    </Screen>
  );
}
