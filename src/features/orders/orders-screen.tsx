import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import type { TravelType } from '@/api/schema';
import { PagedList } from '@/components/card-list';
import { Chip, ChipBar } from '@/components/chip';
import { Header } from '@/components/header';
import { Screen } from '@/components/screen';
import { EmptyState } from '@/components/states';
import { TRAVEL_ICONS } from '@/features/offers/travel-types';
import { useTranslation } from '@/locales/use-translation';

import { OrderCard } from './order-card';
import { type OrderFilter, STATUSES_BY_GROUP, type StatusGroup, useOrderList } from './use-order-list';

const TRAVEL_TYPES = Object.keys(TRAVEL_ICONS) as TravelType[];
const STATUS_GROUPS = Object.keys(STATUSES_BY_GROUP) as StatusGroup[];

export function OrdersScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [filter, setFilter] = useState<OrderFilter>({});
  const query = useOrderList(filter);
  const isFiltered = Boolean(filter.type ?? filter.statusGroup);

  function toggleFilter<Key extends keyof OrderFilter>(key: Key, value: OrderFilter[Key]): void {
    setFilter({ ...filter, [key]: filter[key] === value ? undefined : value });
  }

  const empty = isFiltered ? (
    <EmptyState
      icon="filter-list"
      title={t('orders.empty.filteredTitle')}
      message={t('orders.empty.filteredMessage')}
      action={{ title: t('orders.empty.clearFilters'), variant: 'outline', onPress: () => setFilter({}) }}
    />
  ) : (
    <EmptyState
      icon="receipt-long"
      title={t('orders.empty.title')}
      message={t('orders.empty.message')}
      action={{ title: t('orders.empty.action'), onPress: () => navigation.navigate('FlightSearch') }}
    />
  );

  return (
    <Screen header={<Header isTab title={t('orders.title')} />} cachedAt={query.dataUpdatedAt}>
      <ChipBar>
        <Chip label={t('common.all')} isSelected={!isFiltered} onPress={() => setFilter({})} />
        {TRAVEL_TYPES.map((type) => (
          <Chip
            key={type}
            label={t(`travel.types.${type}`)}
            isSelected={filter.type === type}
            onPress={() => toggleFilter('type', type)}
          />
        ))}
        <View className="h-5 w-px bg-input-border/50" />
        {STATUS_GROUPS.map((group) => (
          <Chip
            key={group}
            label={t(`orders.filters.${group}`)}
            isSelected={filter.statusGroup === group}
            onPress={() => toggleFilter('statusGroup', group)}
          />
        ))}
      </ChipBar>
      <PagedList
        key={`${filter.type} ${filter.statusGroup}`}
        query={query}
        renderItem={(order) => <OrderCard order={order} />}
        empty={empty}
      />
    </Screen>
  );
}
