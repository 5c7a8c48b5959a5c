import type { ReactNode } from 'react';
import { View } from 'react-native';

import { api } from '@/api/client';
import type { PayoutQueue, PayoutStatus } from '@/api/schema';
import { Card } from '@/components/card';
import { IconSquare } from '@/components/icon';
import { ShareButton } from '@/components/share-button';
import { Text } from '@/components/text';
import { formatMoney } from '@/lib/money';
import { useTranslation } from '@/locales/use-translation';

export function PayoutTotals({ status, totals }: { status: PayoutStatus; totals: PayoutQueue }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      <View accessible className="flex-row items-center gap-3">
        <View className="flex-1 gap-0.5">
          <Text className="text-muted">
            {t(`expenses.payouts.totals.${status}`)} ·{' '}
            {t('expenses.payouts.claimCount', { count: totals.claim_count })}
          </Text>
          <Text isTabular className="font-bold text-hero text-primary">
            {formatMoney(totals.reimbursable_fen)}
          </Text>
        </View>
        <IconSquare name="payments" size="card" tone={status === 'paid' ? 'success' : 'primary'} />
      </View>
      {status === 'approved' && (
        <ShareButton
          size="small"
          title={t('expenses.payouts.export')}
          downloadFile={() => api.download('/admin/expenses/payouts.csv', {})}
        />
      )}
    </Card>
  );
}
