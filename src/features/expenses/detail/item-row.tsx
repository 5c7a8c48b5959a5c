import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ClaimItemView } from '@/api/schema';
import { Button } from '@/components/button';
import { Icon } from '@/components/icon';
import { Pill } from '@/components/pill';
import { Text } from '@/components/text';
import { useCity } from '@/features/cities/queries';
import { formatMoney } from '@/lib/money';
import { useTranslation } from '@/locales/use-translation';

import { CATEGORY_ICONS, getCategoryLabelKey } from '../categories';
import { ReceiptThumbnail, THUMBNAIL_CLASSES } from '../receipts/receipt-thumbnail';

export function ItemRow({ item }: { item: ClaimItemView }): ReactNode {
  const { t, localize, formatDate } = useTranslation();
  const navigation = useNavigation();
  const city = useCity(item.city_id ?? undefined);
  const facts = [
    formatDate(item.expense_date),
    city && localize(city.name),
    item.category === 'hotel' && t('travel.nights', { count: item.unit_count }),
    item.category === 'meal' && t('expenses.diners', { count: item.unit_count }),
  ];
  const flags = [
    !item.receipt && t('expenses.file.missing'),
    item.excess_fen > 0 &&
      t('expenses.flags.overCap', {
        excess: formatMoney(item.excess_fen),
        cap: formatMoney(item.cap_fen ?? 0),
      }),
    item.is_duplicate_file && t('expenses.flags.duplicateFile'),
    item.is_duplicate_invoice && t('expenses.flags.duplicateInvoice'),
  ].filter((flag) => flag !== false);

  return (
    <View className="flex-row gap-3 px-4 py-3">
      {item.receipt ? (
        <ReceiptThumbnail receipt={item.receipt} />
      ) : (
        <View className={THUMBNAIL_CLASSES}>
          <Icon name={CATEGORY_ICONS[item.category]} size={24} />
        </View>
      )}
      <View className="flex-1 gap-0.5">
        <View accessible className="flex-row items-baseline gap-3">
          <Text className="flex-1 font-medium text-row">{t(getCategoryLabelKey(item.category))}</Text>
          <Text isTabular className="font-semibold text-row">
            {formatMoney(item.amount_fen)}
          </Text>
        </View>
        {item.description ? <Text>{item.description}</Text> : null}
        <Text className="text-caption text-muted">{facts.filter(Boolean).join(' · ')}</Text>
        {item.invoice_number ? (
          <Text selectable className="text-caption text-muted">
            {t('expenses.detail.invoice', { number: item.invoice_number })}
          </Text>
        ) : null}
        {flags.map((flag) => (
          <View key={flag} className="max-w-full self-start pt-1">
            <Pill tone="warning" icon="warning" label={flag} />
          </View>
        ))}
        {item.duplicate_claim_id && (
          <Button
            variant="link"
            size="small"
            className="-mb-2 self-start px-0"
            title={t('expenses.flags.openOther')}
            onPress={() =>
              navigation.dispatch(StackActions.push('ClaimDetail', { claimId: item.duplicate_claim_id }))
            }
          />
        )}
      </View>
    </View>
  );
}
