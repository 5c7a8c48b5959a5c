import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { AdminOverview } from '@/api/schema';
import { Card } from '@/components/card';
import { IconSquare } from '@/components/icon';
import { Text } from '@/components/text';
import { useTranslation } from '@/locales/use-translation';

const TILES = [
  {
    field: 'employee_count',
    label: 'admin.employees.title',
    icon: 'groups',
    tone: 'primary',
    route: 'Employees',
  },
  {
    field: 'pending_approval_count',
    label: 'admin.console.pendingApprovals',
    icon: 'fact-check',
    tone: 'warning',
    route: 'Approvals',
  },
  {
    field: 'cost_centre_count',
    label: 'admin.costCentres.title',
    icon: 'account-tree',
    tone: 'primary',
    route: 'CostCentres',
  },
  {
    field: 'agreement_count',
    label: 'admin.agreements.title',
    icon: 'handshake',
    tone: 'success',
    route: 'Agreements',
  },
] as const;

export function OverviewTiles({ overview }: { overview: AdminOverview }): ReactNode {
  const { t, formatNumber } = useTranslation();
  const navigation = useNavigation();
  return (
    <View className="flex-row flex-wrap gap-3">
      {TILES.map(({ field, label, icon, tone, route }) => (
        <Card
          key={field}
          className="grow basis-[40%] gap-2 rounded-button"
          accessibilityLabel={`${t(label)}: ${formatNumber(overview[field])}`}
          onPress={() => navigation.navigate(route)}
        >
          <View className="flex-row items-center justify-between gap-2">
            <Text isTabular className="shrink font-bold text-display text-primary">
              {formatNumber(overview[field])}
            </Text>
            <IconSquare name={icon} tone={tone} />
          </View>
          <Text className="text-muted">{t(label)}</Text>
        </Card>
      ))}
    </View>
  );
}
