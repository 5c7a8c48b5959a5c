import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import type { EmployeeStatus } from '@/api/schema';
import { Button } from '@/components/button';
import { PagedList } from '@/components/card-list';
import { Chip, ChipBar } from '@/components/chip';
import { SearchBox } from '@/components/form/search-box';
import { Header, HeaderButton } from '@/components/header';
import { BottomBar, Screen } from '@/components/screen';
import { Section } from '@/components/section';
import { EmptyState } from '@/components/states';
import { useDebouncedValue } from '@/lib/use-debounced-value';
import { useTranslation } from '@/locales/use-translation';
import type { ScreenProps } from '@/navigation/routes';

import { EmployeeCard } from './employee-card';
import { JoinRequests } from './join-requests';
import { useEmployees, useJoinRequests } from './queries';

const STATUS_FILTERS = [undefined, 'active', 'invited', 'deactivated'] as const;

export function EmployeesScreen({ navigation }: ScreenProps<'Employees'>): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const search = useDebouncedValue(text.trim());
  const [status, setStatus] = useState<EmployeeStatus>();
  const employeesQuery = useEmployees(search, status);
  const requestsQuery = useJoinRequests();
  // If the list failed too, its own state reports the error and retries both queries.
  const hasRequestsError = requestsQuery.isError && employeesQuery.isSuccess;
  const showsRequests = !search && !status && (hasRequestsError || Boolean(requestsQuery.data?.length));
  const requests = (
    <View className="gap-4">
      <JoinRequests query={requestsQuery} />
      <Section title={t('admin.employees.title')} />
    </View>
  );
  const empty = search ? (
    <EmptyState
      icon="person-search"
      title={t('common.colleagues.empty')}
      message={t('admin.employees.emptyMessage')}
    />
  ) : (
    <EmptyState
      icon="groups"
      title={t(status === 'invited' ? 'employees.list.noneInvited' : 'employees.list.noneDeactivated')}
      action={{ variant: 'outline', title: t('employees.list.showAll'), onPress: () => setStatus(undefined) }}
    />
  );

  async function refetchAll(): ReturnType<typeof employeesQuery.refetch> {
    const [employees] = await Promise.all([employeesQuery.refetch(), requestsQuery.refetch()]);
    return employees;
  }

  return (
    <Screen
      header={
        <Header
          title={t('admin.employees.title')}
          actions={
            <HeaderButton
              icon="vpn-key"
              label={t('employees.list.inviteCode')}
              onPress={() => navigation.navigate('CompanySettings')}
            />
          }
        >
          <SearchBox placeholder={t('common.colleagues.search')} value={text} onChangeText={setText} />
        </Header>
      }
    >
      <ChipBar>
        {STATUS_FILTERS.map((value) => (
          <Chip
            key={value ?? 'all'}
            label={t(value ? `employees.statuses.${value}` : 'common.all')}
            isSelected={value === status}
            onPress={() => setStatus(value)}
          />
        ))}
      </ChipBar>
      <View className="flex-1 overflow-hidden">
        <PagedList
          query={{ ...employeesQuery, refetch: refetchAll }}
          header={showsRequests ? requests : undefined}
          empty={empty}
          renderItem={(employee) => <EmployeeCard employee={employee} />}
        />
      </View>
      <BottomBar>
        <View className="flex-row gap-3">
          <Button
            variant="outline"
            className="flex-1 px-2"
            title={t('employees.list.import')}
            onPress={() => navigation.navigate('EmployeeImport')}
          />
          <Button
            className="flex-1 px-2"
            title={t('employees.list.add')}
            onPress={() => navigation.navigate('NewEmployee')}
          />
        </View>
      </BottomBar>
    </Screen>
  );
}
