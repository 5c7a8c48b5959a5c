import type { ReactNode } from 'react';

import { Header } from '@/components/header';
import { Screen } from '@/components/screen';
import { useTranslation } from '@/locales/use-translation';

import { EmployeeFields } from './employees/employee-fields';

export function NewEmployeeScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen header={<Header title={t('employees.list.add')} />}>
      <EmployeeFields />
    </Screen>
  );
}
