import type { ReactNode } from 'react';

import { Header } from '@/components/header';
import { QueryContent } from '@/components/query-content';
import { Screen } from '@/components/screen';
import { useTranslation } from '@/locales/use-translation';
import type { ScreenProps } from '@/navigation/routes';

import { EmployeeFields } from './employee-fields';
import { useEmployee } from './queries';

export function EmployeeEditorScreen({ route }: ScreenProps<'EmployeeEditor'>): ReactNode {
  const { t } = useTranslation();
  const query = useEmployee(route.params.employeeId);
  return (
    <Screen header={<Header title={t('admin.employee.title')} subtitle={query.data?.email} />}>
      <QueryContent query={query}>{(employee) => <EmployeeFields employee={employee} />}</QueryContent>
    </Screen>
  );
}

export function NewEmployeeScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen header={<Header title={t('employees.list.add')} />}>
      <EmployeeFields />
    </Screen>
  );
}
