import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { BillDetail } from '@/api/schema';
import { BarRow, getBarScale } from '@/components/bar-row';
import { formatMoney } from '@/lib/money';
import { useTranslation } from '@/locales/use-translation';

import type { BillLineFilter } from './routes';

type Subtotal = Pick<BillDetail['by_travel_type'][number], 'name' | 'amount_fen'>;

interface SubtotalRowsProps<Item> {
  month: string;
  subtotals: Item[];
  hasBars?: boolean;
  /** Returns null if the API has no filter for the subtotal's lines. */
  createFilter(subtotal: Item): BillLineFilter | null;
}

export function SubtotalRows<Item extends Subtotal>({
  month,
  subtotals,
  hasBars,
  createFilter,
}: SubtotalRowsProps<Item>): ReactNode {
  const { localize } = useTranslation();
  const navigation = useNavigation();
  const scale = getBarScale(subtotals.map((subtotal) => subtotal.amount_fen));
  return (
    <View className="-my-1.5">
      {subtotals.map((subtotal) => {
        const filter = createFilter(subtotal);
        return (
          <BarRow
            key={JSON.stringify(filter)}
            label={localize(subtotal.name)}
            value={formatMoney(subtotal.amount_fen)}
            fraction={hasBars ? subtotal.amount_fen / scale : undefined}
            onPress={
              filter
                ? () => navigation.navigate('BillLines', { month, filter, filterName: subtotal.name })
                : undefined
            }
          />
        );
      })}
    </View>
  );
}
