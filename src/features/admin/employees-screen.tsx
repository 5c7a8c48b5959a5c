import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/button';
import { PagedList } from '@/components/card-list';
import { SearchBox } from '@/components/form/search-box';
import { Header } from '@/components/header';
import { BottomBar, Screen } from '@/components/screen';
import { Section } from '@/components/section';
import { EmptyState } from '@/components/states';
import { useDebouncedValue } from '@/lib/use-debounced-value';
import { useTranslation } from '@/locales/use-translation';
import type { ScreenProps } from '@/navigation/routes';

import { EmployeeCard } from './employees/employee-card';
import { JoinRequests } from './employees/join-requests';
import { useEmployees, useJoinRequests } from './employees/queries';

export function EmployeesScreen({ navigation }: ScreenProps<'Employees'>): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const search = useDebouncedValue(text.trim());
  const employeesQuery = useEmployees(search);
  const requestsQuery = useJoinRequests();
  const showsRequests = !search && (requestsQuery.isError || Boolean(requestsQuery.data?.length));
  const requests = (
    <View className="gap-4">
      <JoinRequests query={requestsQuery} />
      <Section title={t('admin.employees.title')} />
    </View>
  );

  async function refetchAll(): ReturnType<typeof employeesQuery.refetch> {
    const [employees] = await Promise.all([employeesQuery.refetch(), requestsQuery.refetch()]);
    return employees;
  }

  return (
    <Screen
      header={
        <Header title={t('admin.employees.title')}>
          <SearchBox placeholder={t('common.colleagues.search')} value={text} onChangeText={setText} />
        </Header>
      }
    >
      <View className="flex-1 overflow-hidden">
        <PagedList
          query={{ ...employeesQuery, refetch: refetchAll }}
          header={showsRequests ? requests : undefined}
          empty={
            <EmptyState
              icon="person-search"
              title={t('common.colleagues.empty')}
              message={t('admin.employees.emptyMessage')}
            />
          }
          renderItem={(employee) => <EmployeeCard employee={employee} />}
        />
      </View>
      <BottomBar>
        <Button
          icon="person-add"
          title={t('admin.employees.invite')}
          onPress={() => navigation.navigate('CompanySettings')}
        />
      </BottomBar>
    </Screen>
  );
}
