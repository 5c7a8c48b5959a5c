import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { OrderView } from '@/api/schema';
import { Card } from '@/components/card';
import { DetailRow } from '@/components/detail-row';
import { Text } from '@/components/text';
import { describeLimit } from '@/features/policy/describe-policy';
import { PolicyTag, ViolationList } from '@/features/policy/policy-tags';
import { RequestReason } from '@/features/requests/request-reason';
import { formatMoney } from '@/lib/money';
import { useTranslation } from '@/locales/use-translation';
import { useProfile } from '@/session/profile-context';

/** The policy verdict on the order's whole cost, with the reason given for a violation. */
export function VerdictCard({ order }: { order: OrderView }): ReactNode {
  const translator = useTranslation();
  const { t } = translator;
  const { verdict, traveller } = order;
  const isOwnOrder = useProfile().id === traveller.id;
  return (
    <Card>
      <View className="flex-row items-center justify-between gap-3">
        <Text role="heading" className="shrink font-bold text-button">
          {t('orders.detail.policy')}
        </Text>
        <PolicyTag verdict={verdict} />
      </View>
      {verdict.in_policy && (
        <Text className="text-muted">{describeLimit(translator, verdict.limit, isOwnOrder)}</Text>
      )}
      {verdict.limit.policy_name ? (
        <DetailRow label={t('policies.bookedUnder')} value={verdict.limit.policy_name} />
      ) : null}
      {verdict.fees_fen > 0 && (
        <Text className="text-muted">
          {t('orders.change.feesCounted', { fees: formatMoney(verdict.fees_fen) })}
        </Text>
      )}
      <ViolationList violations={verdict.violations} />
      <RequestReason label={t('orders.detail.reason')} reason={order.policy_reason} />
    </Card>
  );
}
