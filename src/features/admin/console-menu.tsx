import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { ListRow, RowGroup } from '@/components/list-row';
import { Section } from '@/components/section';
import { useTranslation } from '@/locales/use-translation';

/** A row's `key` names the group of `admin` strings that holds its `title` and `summary`. */
const SECTIONS = [
  {
    name: 'travel',
    rows: [
      { key: 'companyOrders', icon: 'confirmation-number', route: 'CompanyOrders' },
      { key: 'orphanedOrders', icon: 'savings', route: 'OrphanedOrders' },
      { key: 'policy', icon: 'policy', route: 'PolicyEditor' },
      { key: 'agreements', icon: 'handshake', route: 'Agreements' },
      { key: 'ratings', icon: 'star-half', route: 'SupplierRatings' },
    ],
  },
  {
    name: 'finance',
    rows: [
      { key: 'reports', icon: 'insights', route: 'Reports' },
      { key: 'payouts', icon: 'payments', route: 'Payouts' },
      { key: 'bills', icon: 'receipt-long', route: 'Bills' },
      { key: 'ticketBatches', icon: 'local-shipping', route: 'TicketBatches' },
      { key: 'costCentres', icon: 'account-tree', route: 'CostCentres' },
    ],
  },
  {
    name: 'company',
    rows: [
      { key: 'employees', icon: 'groups', route: 'Employees' },
      { key: 'company', icon: 'apartment', route: 'CompanySettings' },
      { key: 'support', icon: 'support-agent', route: 'SupportSettings' },
      { key: 'integrations', icon: 'hub', route: 'Integrations' },
      { key: 'audit', icon: 'history', route: 'AuditLog' },
    ],
  },
] as const;

export function ConsoleMenu(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return SECTIONS.map(({ name, rows }) => (
    <Section key={name} title={t(`admin.console.sections.${name}`)}>
      <RowGroup>
        {rows.map(({ key, icon, route }) => (
          <ListRow
            key={key}
            icon={icon}
            title={t(`admin.${key}.title`)}
            subtitle={t(`admin.${key}.summary`)}
            onPress={() => navigation.navigate(route)}
          />
        ))}
      </RowGroup>
    </Section>
  ));
}
