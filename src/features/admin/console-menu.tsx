import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Card } from '@/components/card';
import { IconSquare } from '@/components/icon';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { useTranslation } from '@/locales/use-translation';
import { usePermissionCheck } from '@/session/profile-context';

/** An item's `key` names the group of `admin` strings that holds its `title` and `summary`. */
const GROUPS = [
  {
    name: 'finance',
    permission: 'manage_finance',
    tone: 'accent',
    items: [
      { key: 'payouts', icon: 'payments', route: 'Payouts' },
      { key: 'bills', icon: 'receipt-long', route: 'Bills' },
      { key: 'monthEnd', icon: 'event-available', route: 'MonthEnd' },
      { key: 'accountMapping', icon: 'menu-book', route: 'AccountMapping' },
      { key: 'expenseCategories', icon: 'label', route: 'ExpenseCategories' },
      { key: 'exchangeRates', icon: 'currency-exchange', route: 'ExchangeRates' },
      { key: 'reports', icon: 'insights', route: 'Reports' },
      { key: 'ticketBatches', icon: 'local-shipping', route: 'TicketBatches' },
    ],
  },
  {
    name: 'travel',
    permission: 'manage_company',
    tone: 'primary',
    items: [
      { key: 'companyOrders', icon: 'confirmation-number', route: 'CompanyOrders' },
      { key: 'locator', icon: 'travel-explore', route: 'TravellerLocator' },
      { key: 'orphanedOrders', icon: 'savings', route: 'OrphanedOrders' },
      { key: 'policy', icon: 'policy', route: 'PolicyEditor' },
      { key: 'approvalChains', icon: 'rule', route: 'ApprovalChains' },
      { key: 'agreements', icon: 'handshake', route: 'Agreements' },
      { key: 'ratings', icon: 'star-half', route: 'SupplierRatings' },
    ],
  },
  {
    name: 'organisation',
    permission: 'manage_company',
    tone: 'success',
    items: [
      { key: 'employees', icon: 'groups', route: 'Employees' },
      { key: 'departments', icon: 'lan', route: 'Departments' },
      { key: 'grades', icon: 'military-tech', route: 'Grades' },
      { key: 'costCentres', icon: 'account-tree', route: 'CostCentres' },
      { key: 'legalEntities', icon: 'account-balance', route: 'LegalEntities' },
    ],
  },
  {
    name: 'company',
    permission: 'manage_company',
    tone: 'muted',
    items: [
      { key: 'company', icon: 'apartment', route: 'CompanySettings' },
      { key: 'support', icon: 'support-agent', route: 'SupportSettings' },
      { key: 'integrations', icon: 'hub', route: 'Integrations' },
      { key: 'audit', icon: 'history', route: 'AuditLog' },
    ],
  },
] as const;

/** The width that the longest word of an English title needs, at the normal text size. */
const MIN_ITEM_WIDTH = 104;
const HORIZONTAL_INSET = 40;

export function ConsoleMenu(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasPermission = usePermissionCheck();
  const { width, fontScale } = useWindowDimensions();
  const columnCount = Math.max(2, Math.floor((width - HORIZONTAL_INSET) / (MIN_ITEM_WIDTH * fontScale)));
  return GROUPS.filter(({ permission }) => hasPermission(permission)).map(({ name, tone, items }) => (
    <Card key={name} title={t(`admin.console.sections.${name}`)} className="gap-1 pb-2">
      <View className="-mx-3 flex-row flex-wrap">
        {items.map(({ key, icon, route }) => (
          <View key={key} style={{ width: `${Math.floor(100 / columnCount)}%` }}>
            <Touchable
              aria-label={`${t(`admin.${key}.title`)}: ${t(`admin.${key}.summary`)}`}
              onPress={() => navigation.navigate(route)}
              className="items-center gap-1.5 px-1 py-2.5"
            >
              <IconSquare name={icon} tone={tone} size="card" />
              <Text className="text-center font-medium text-caption">{t(`admin.${key}.title`)}</Text>
            </Touchable>
          </View>
        ))}
      </View>
    </Card>
  ));
}
