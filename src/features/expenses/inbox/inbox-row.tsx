import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { InboxReceipt } from '@/api/schema';
import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { toCalendarDate } from '@/lib/dates';
import { useTranslation } from '@/locales/use-translation';

import { getCategoryLabelKey } from '../categories';
import { ItemHeading } from '../item-heading';
import { ReceiptThumbnail } from '../receipts/receipt-thumbnail';

const ACTIONS = {
  add: { icon: 'add-circle', color: 'primary' },
  delete: { icon: 'delete-outline', color: 'muted' },
} as const;

interface InboxRowProps {
  receipt: InboxReceipt;
  action: keyof typeof ACTIONS;
  onPress(): void;
}

export function InboxRow({ receipt, action, onPress }: InboxRowProps): ReactNode {
  const { t, formatDate } = useTranslation();
  const { suggestion } = receipt;
  const title = t(suggestion ? getCategoryLabelKey(suggestion.category) : 'expenses.viewer.title');
  const date = formatDate(suggestion?.expense_date ?? toCalendarDate(new Date(receipt.created_at)));
  return (
    <View className="flex-row items-center gap-3 py-3 pl-3 pr-1">
      {/* The key closes the viewer if a list recycles this row for another receipt. */}
      <ReceiptThumbnail key={receipt.id} receipt={receipt} />
      <View accessible className="flex-1 gap-0.5">
        <ItemHeading title={title} amountFen={suggestion?.amount_fen ?? 0} />
        <Text numberOfLines={1} className="text-caption text-muted">
          {[date, suggestion ? suggestion.description : t('expenses.inbox.nothingRead')]
            .filter(Boolean)
            .join(' · ')}
        </Text>
      </View>
      <Touchable
        aria-label={t(`expenses.inbox.${action}`, { name: `${title}, ${date}` })}
        onPress={onPress}
        className="-ml-2 h-11 w-11 items-center justify-center"
      >
        <Icon name={ACTIONS[action].icon} size={24} color={ACTIONS[action].color} />
      </Touchable>
    </View>
  );
}
