import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import type { Person } from '@/api/schema';
import { useIsOnline } from '@/api/use-is-online';
import { Button } from '@/components/button';
import { PagedList } from '@/components/card-list';
import { SearchBox } from '@/components/form/search-box';
import { Header } from '@/components/header';
import { BottomBar, Screen } from '@/components/screen';
import { EmptyState } from '@/components/states';
import { ColleaguePicker } from '@/features/employees/colleague-picker';
import { OrderCard } from '@/features/orders/order-card';
import { OrderFilterBar } from '@/features/orders/order-filter-bar';
import type { OrderFilter } from '@/features/orders/use-order-list';
import { useDebouncedValue } from '@/lib/use-debounced-value';
import { useTranslation } from '@/locales/use-translation';
import type { ScreenProps } from '@/navigation/routes';

import { useCompanyOrders } from './queries';

export function CompanyOrdersScreen({ navigation }: ScreenProps<'CompanyOrders'>): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [text, setText] = useState('');
  const search = useDebouncedValue(text.trim());
  const [filter, setFilter] = useState<OrderFilter>({});
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const query = useCompanyOrders(search, filter);

  function clearFilters(): void {
    setText('');
    setFilter({});
  }

  function startBooking({ id, name }: Person): void {
    setIsPickerOpen(false);
    navigation.navigate('BookForEmployee', { traveller: { id, name } });
  }

  const empty =
    search || filter.type || filter.statusGroup ? (
      <EmptyState
        icon="search-off"
        title={t('orders.empty.filteredTitle')}
        message={t('companyOrders.noMatchMessage')}
        action={{ title: t('orders.empty.clearFilters'), variant: 'outline', onPress: clearFilters }}
      />
    ) : (
      <EmptyState
        icon="receipt-long"
        title={t('orders.empty.title')}
        message={t('companyOrders.emptyMessage')}
      />
    );

  return (
    <Screen
      isBooking
      header={
        <Header title={t('admin.companyOrders.title')}>
          <SearchBox placeholder={t('companyOrders.search')} value={text} onChangeText={setText} />
        </Header>
      }
    >
      <OrderFilterBar filter={filter} onChange={setFilter} />
      <View className="flex-1 overflow-hidden">
        <PagedList
          key={JSON.stringify([search, filter])}
          query={query}
          empty={empty}
          renderItem={(order) => <OrderCard order={order} showsTraveller />}
        />
      </View>
      <BottomBar>
        <Button
          icon="add"
          title={t('companyOrders.booking.action')}
          isDisabled={!isOnline}
          onPress={() => setIsPickerOpen(true)}
        />
      </BottomBar>
      {isPickerOpen && (
        <ColleaguePicker
          title={t('companyOrders.booking.choose')}
          control="radio"
          selectedIds={[]}
          onPressColleague={startBooking}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Screen>
  );
}
