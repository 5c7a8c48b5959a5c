import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ClaimFlag, Invoice, ItemAssessment } from '@/api/schema';
import { Icon } from '@/components/icon';
import { Pill } from '@/components/pill';
import { Text } from '@/components/text';
import { formatMoney } from '@/lib/money';
import { type Translator, useTranslation } from '@/locales/use-translation';

/** A claim's flags in a list row. */
export function ClaimFlagPills({ flags }: { flags: ClaimFlag[] }): ReactNode {
  const { t } = useTranslation();
  if (flags.length === 0) return null;
  return (
    <View className="flex-row flex-wrap gap-1.5 pt-1.5">
      {flags.map((flag) => (
        <Pill key={flag} tone="warning" icon="warning" label={t(`expenses.flags.labels.${flag}`)} />
      ))}
    </View>
  );
}

export function describeFlags(
  { t }: Translator,
  item: ItemAssessment,
  invoice: Invoice | null | undefined,
): string[] {
  const values = {
    excess: formatMoney(item.excess_fen),
    cap: formatMoney(item.cap_fen ?? 0),
    total: formatMoney(invoice?.total_fen ?? 0),
    buyer: [invoice?.buyer_name, invoice?.buyer_tax_id].filter(Boolean).join(' '),
    passenger: invoice?.passenger_name ?? '',
  };
  return item.flags.map((flag) => t(`expenses.flags.messages.${flag}`, values));
}

export function WarningLines({ messages }: { messages: string[] }): ReactNode {
  if (messages.length === 0) return null;
  return (
    <View className="gap-1 rounded-tag bg-warning/10 px-2.5 py-2">
      {messages.map((message) => (
        <View key={message} className="flex-row gap-1.5">
          <Icon name="warning" size={16} color="warning" />
          <Text className="flex-1 font-medium text-caption text-warning">{message}</Text>
        </View>
      ))}
    </View>
  );
}
