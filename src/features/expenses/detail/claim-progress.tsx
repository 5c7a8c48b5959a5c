import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ClaimDetail } from '@/api/schema';
import { ProgressBar } from '@/components/progress-bar';
import { Text } from '@/components/text';
import { toCalendarDate } from '@/lib/dates';
import { useTranslation } from '@/locales/use-translation';

/** The steps from submission to payment, with the date of each completed one. */
export function ClaimProgress({ claim }: { claim: ClaimDetail }): ReactNode {
  const { t, formatDate } = useTranslation();
  if (claim.status === 'draft' || claim.status === 'rejected') return null;
  const steps = [
    { name: 'submission', completedAt: claim.submitted_at },
    { name: 'approval', completedAt: claim.status === 'submitted' ? null : claim.approval?.closed_at },
    { name: 'payment', completedAt: claim.paid_at },
  ] as const;
  return (
    <View className="flex-row gap-1">
      {steps.map(({ name, completedAt }) => (
        <View key={name} accessible className="flex-1 gap-0.5">
          <ProgressBar className="mb-1" tone="success" fraction={completedAt ? 1 : 0} />
          <Text
            numberOfLines={1}
            adjustsFontSizeToFit
            className={completedAt ? 'font-semibold text-caption' : 'text-caption text-muted'}
          >
            {t(`expenses.detail.steps.${name}`)}
          </Text>
          {completedAt ? (
            <Text className="text-caption text-muted">
              {formatDate(toCalendarDate(new Date(completedAt)))}
            </Text>
          ) : null}
        </View>
      ))}
    </View>
  );
}
