import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ClaimItemView } from '@/api/schema';
import { Button } from '@/components/button';
import { Text } from '@/components/text';
import { useCity } from '@/features/cities/queries';
import { formatMoney } from '@/lib/money';
import { useTranslation } from '@/locales/use-translation';

import { CATEGORY_ICONS, getCategoryLabelKey } from '../categories';
import { describeFlags, WarningLines } from '../claim-flags';
import { describeCalculation, describePerDiem } from '../describe-item';
import { ItemHeading } from '../item-heading';
import { ItemThumbnail } from '../receipts/receipt-thumbnail';

export function PerDiemRow({ item }: { item: ClaimItemView }): ReactNode {
  const translator = useTranslation();
  const city = useCity(item.city_id ?? undefined);
  return (
    <View accessible className="gap-0.5 px-4 py-2.5">
      <ItemHeading
        title={[translator.formatDate(item.expense_date), city && translator.localize(city.name)]
          .filter(Boolean)
          .join(' · ')}
        amountFen={item.amount_fen}
      />
      {item.per_diem && (
        <Text className="text-caption text-muted">{describePerDiem(translator, item.per_diem)}</Text>
      )}
    </View>
  );
}

export function ItemRow({ item }: { item: ClaimItemView }): ReactNode {
  const translator = useTranslation();
  const { t, localize, formatDate } = translator;
  const navigation = useNavigation();
  const city = useCity(item.city_id ?? undefined);
  const facts = [
    formatDate(item.expense_date),
    city && localize(city.name),
    item.category === 'hotel' && t('travel.nights', { count: item.unit_count }),
    item.category === 'meal' && t('expenses.diners', { count: item.unit_count }),
  ];
  const captions = [
    facts.filter(Boolean).join(' · '),
    describeCalculation(translator, item),
    item.invoice_number && t('expenses.detail.invoice', { number: item.invoice_number }),
    item.tax_fen > 0 ? t('expenses.detail.inputVat', { amount: formatMoney(item.tax_fen) }) : null,
  ];
  // The two duplicate fields are current and more exact than the stored flag.
  const flags = item.flags.filter((flag) => flag !== 'duplicate');
  const warnings = [
    !item.receipt && !item.mileage && t('expenses.file.missing'),
    item.amount_fen === 0 && t('expenses.detail.amountMissing'),
    ...describeFlags(translator, { ...item, flags }, item.receipt?.invoice),
    item.is_duplicate_file && t('expenses.flags.duplicateFile'),
    item.is_duplicate_invoice && t('expenses.flags.duplicateInvoice'),
  ].filter((warning) => warning !== false);

  return (
    <View className="gap-2 px-4 py-3">
      <View className="flex-row gap-3">
        <ItemThumbnail receipt={item.receipt} icon={CATEGORY_ICONS[item.category]} />
        <View className="flex-1 gap-0.5">
          <ItemHeading
            title={item.company_category?.name ?? t(getCategoryLabelKey(item.category))}
            amountFen={item.amount_fen}
          />
          {item.description ? <Text>{item.description}</Text> : null}
          {captions.filter(Boolean).map((caption) => (
            <Text key={caption} selectable className="text-caption text-muted">
              {caption}
            </Text>
          ))}
        </View>
      </View>
      <WarningLines messages={warnings} />
      {item.duplicate_claim_id && (
        <Button
          variant="link"
          size="small"
          className="-my-2 self-start px-0"
          title={t('expenses.flags.openOther')}
          onPress={() =>
            navigation.dispatch(StackActions.push('ClaimDetail', { claimId: item.duplicate_claim_id }))
          }
        />
      )}
    </View>
  );
}
