import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { TravelType } from '@/api/schema';
import { Chip, ChipBar } from '@/components/chip';
import { TRAVEL_ICONS } from '@/features/offers/travel-types';
import { useTranslation } from '@/locales/use-translation';

import { type OrderFilter, STATUSES_BY_GROUP, type StatusGroup } from './use-order-list';

const TRAVEL_TYPES = Object.keys(TRAVEL_ICONS) as TravelType[];
const STATUS_GROUPS = Object.keys(STATUSES_BY_GROUP) as StatusGroup[];

interface OrderFilterBarProps {
  filter: OrderFilter;
  onChange(filter: OrderFilter): void;
}

export function OrderFilterBar({ filter, onChange }: OrderFilterBarProps): ReactNode {
  const { t } = useTranslation();

  function toggleFilter<Key extends keyof OrderFilter>(key: Key, value: OrderFilter[Key]): void {
    onChange({ ...filter, [key]: filter[key] === value ? undefined : value });
  }

  return (
    <ChipBar>
      <Chip
        label={t('common.all')}
        isSelected={!filter.type && !filter.statusGroup}
        onPress={() => onChange({})}
      />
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
  );
}
