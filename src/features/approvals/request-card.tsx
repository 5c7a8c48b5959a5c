import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ApprovalDetail } from '@/api/schema';
import { Avatar } from '@/components/avatar';
import { Card, Divider } from '@/components/card';
import { DetailRow } from '@/components/detail-row';
import { Text } from '@/components/text';
import { ViolationList } from '@/features/policy/policy-tags';
import { RequestReason } from '@/features/requests/request-reason';
import { formatMoney } from '@/lib/money';
import { useTranslation } from '@/locales/use-translation';

import { LimitBar, RemainingBudgetBar } from './amount-bars';
import { getAmountLabelKey } from './describe-kind';

/** Who asks for how much, against which limit and budget, and why. */
export function RequestCard({ approval }: { approval: ApprovalDetail }): ReactNode {
  const { t, formatInstant } = useTranslation();
  const { requester, budget, amount_fen: amountFen, limit_fen: limitFen, expires_at: expiresAt } = approval;
  const reason = (approval.amendment?.change ?? approval.orders.find((order) => order.policy_reason))
    ?.policy_reason;
  return (
    <Card className="gap-4">
      <View className="flex-row items-center gap-3">
        <Avatar name={requester.name} />
        <View className="flex-1 gap-0.5">
          <Text className="font-bold text-button">{requester.name}</Text>
          <Text className="text-caption text-muted">
            {t('approvals.requestedAt', { time: formatInstant(approval.created_at) })}
          </Text>
        </View>
      </View>
      <Divider className="-mx-4" />
      <View accessible>
        <Text className="text-caption text-muted">{t(getAmountLabelKey(approval))}</Text>
        <Text isTabular numberOfLines={1} adjustsFontSizeToFit className="font-bold text-hero text-primary">
          {formatMoney(amountFen)}
        </Text>
      </View>
      {limitFen !== null && !approval.is_outdated && <LimitBar amountFen={amountFen} limitFen={limitFen} />}
      <ViolationList violations={approval.violations} />
      {budget && <RemainingBudgetBar amountFen={amountFen} budget={budget} />}
      <RequestReason label={t('approvals.reason')} reason={reason} />
      {approval.can_decide && expiresAt && (
        <DetailRow label={t('approvals.expires')} value={formatInstant(expiresAt)} />
      )}
    </Card>
  );
}
