import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ApprovalDetail } from '@/api/schema';
import { Avatar } from '@/components/avatar';
import { Card } from '@/components/card';
import { DetailRow } from '@/components/detail-row';
import { Text } from '@/components/text';
import { ViolationList } from '@/features/policy/policy-tags';
import { useTranslation } from '@/locales/use-translation';

/** Who asks, for which exception, and why. */
export function RequesterCard({ approval }: { approval: ApprovalDetail }): ReactNode {
  const { t, formatInstant } = useTranslation();
  const { requester, expires_at: expiresAt } = approval;
  const reason = (approval.amendment?.change ?? approval.order)?.policy_reason;
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <Avatar name={requester.name} />
        <View className="flex-1 gap-0.5">
          <Text className="font-bold text-button">{requester.name}</Text>
          <Text className="text-caption text-muted">
            {t('approvals.requestedAt', { time: formatInstant(approval.created_at) })}
          </Text>
        </View>
      </View>
      <ViolationList violations={approval.violations} />
      {reason ? (
        <View className="gap-0.5">
          <Text className="text-caption text-muted">{t('approvals.reason')}</Text>
          <Text className="text-row">{reason}</Text>
        </View>
      ) : null}
      {approval.can_decide && expiresAt && (
        <DetailRow label={t('approvals.expires')} value={formatInstant(expiresAt)} />
      )}
    </Card>
  );
}
