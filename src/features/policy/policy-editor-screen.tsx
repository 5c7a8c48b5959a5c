import type { ReactNode } from 'react';

import { Header } from '@/components/header';
import { QueryContent } from '@/components/query-content';
import { Screen } from '@/components/screen';
import { useTranslation } from '@/locales/use-translation';

import { PolicyForm } from './editor/policy-form';
import { usePolicy } from './queries';

export function PolicyEditorScreen(): ReactNode {
  const { t } = useTranslation();
  const query = usePolicy();
  return (
    <Screen header={<Header title={t('admin.policy.title')} />}>
      <QueryContent query={query}>{(rules) => <PolicyForm rules={rules} />}</QueryContent>
    </Screen>
  );
}
