import type { ReactNode } from 'react';

import { Card, Divider } from '@/components/card';
import { ConfirmSheet } from '@/components/confirm-sheet';
import { DetailRow } from '@/components/detail-row';
import { formatMoney, formatSignedMoney } from '@/lib/money';
import { useTranslation } from '@/locales/use-translation';

interface PriceIncreaseSheetProps {
  requestedFen: number;
  currentFen: number;
  mutation: { isPending: boolean; error: unknown };
  onConfirm(): void;
  onClose(): void;
}

export function PriceIncreaseSheet({
  requestedFen,
  currentFen,
  ...sheet
}: PriceIncreaseSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      title={t('approvals.priceIncrease.title')}
      message={t('approvals.priceIncrease.message')}
      confirmTitle={t('approvals.priceIncrease.confirm', { amount: formatMoney(currentFen) })}
      {...sheet}
    >
      <Card className="bg-background">
        <DetailRow label={t('approvals.priceIncrease.requested')} value={formatMoney(requestedFen)} />
        <DetailRow
          tone="warning"
          label={t('approvals.priceIncrease.increase')}
          value={formatSignedMoney(currentFen - requestedFen)}
        />
        <Divider />
        <DetailRow isTotal label={t('approvals.priceIncrease.current')} value={formatMoney(currentFen)} />
      </Card>
    </ConfirmSheet>
  );
}
