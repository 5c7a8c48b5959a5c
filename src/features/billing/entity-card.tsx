import { useNavigation } from '@react-navigation/native';
import { Fragment, type ReactNode } from 'react';

import type { BillDetail } from '@/api/schema';
import { BarRow, getBarScale } from '@/components/bar-row';
import { Card, Divider } from '@/components/card';
import { formatMoney } from '@/lib/money';
import { useTranslation } from '@/locales/use-translation';

import { DownloadButtons } from './download-buttons';

/** Each legal entity's part of the bill, with its statement once the month has closed. */
export function EntityCard({ bill }: { bill: BillDetail }): ReactNode {
  const { t, localize } = useTranslation();
  const navigation = useNavigation();
  const { month, by_legal_entity: subtotals } = bill;
  if (subtotals.length === 0) return null;
  const scale = getBarScale(subtotals.map((subtotal) => subtotal.amount_fen));
  return (
    <Card title={t('billing.entities.title')} className="gap-2">
      {subtotals.map(({ legal_entity_id: id, name, credit_code, amount_fen }, index) => {
        const filter = { legal_entity_id: id ?? 'none' };
        return (
          <Fragment key={filter.legal_entity_id}>
            {index > 0 && bill.can_download && <Divider className="-mx-4 mt-2" />}
            <BarRow
              label={localize(name)}
              value={formatMoney(amount_fen)}
              caption={credit_code}
              fraction={amount_fen / scale}
              onPress={() => navigation.navigate('BillLines', { month, filter, filterName: name })}
            />
            {bill.can_download && <DownloadButtons month={month} legalEntityId={filter.legal_entity_id} />}
          </Fragment>
        );
      })}
    </Card>
  );
}
