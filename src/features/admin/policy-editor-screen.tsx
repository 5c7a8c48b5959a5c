import type { ReactNode } from 'react';

import { Header } from '@/components/header';
import { QueryContent } from '@/components/query-content';
import { Screen } from '@/components/screen';
import { usePolicy } from '@/features/policy/queries';
import { useTranslation } from '@/locales/use-translation';

import { PolicyForm } from './policy/policy-form';

export function PolicyEditorScreen(): ReactNode {
  const { t } = useTranslation();
  const query = usePolicy();
  return (
    <Screen header={<Header title={t('admin.policy.title')} />}>
      <QueryContent query={query}>{(rules) => <PolicyForm rules={rules} />}</QueryContent>
    </Screen>
  );
}
