import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { BillLineView } from '@/api/schema';
import { AmountCard } from '@/components/amount-card';
import { Pill } from '@/components/pill';
import { TRAVEL_ICONS } from '@/features/offers/travel-types';
import { getLocalDate } from '@/lib/dates';
import { formatMoney } from '@/lib/money';
import { useTranslation } from '@/locales/use-translation';

export function BillLineCard({ line }: { line: BillLineView }): ReactNode {
  const { t, localize, formatDate } = useTranslation();
  const navigation = useNavigation();
  return (
    <AmountCard
      icon={TRAVEL_ICONS[line.travel_type]}
      title={localize(line.order_title)}
      amountFen={line.amount_fen}
      captions={[
        [line.traveller_name, line.cost_centre_name],
        [formatDate(getLocalDate(line.posted_at)), line.order_reference],
        ...(line.estimated_tax_fen
          ? [[t('billing.estimatedVat', { amount: formatMoney(line.estimated_tax_fen) })]]
          : []),
      ]}
      pill={line.kind !== 'charge' && <Pill label={t(`billing.entryKinds.${line.kind}`)} />}
      onPress={() => navigation.navigate('OrderDetail', { orderId: line.order_id })}
    />
  );
}
