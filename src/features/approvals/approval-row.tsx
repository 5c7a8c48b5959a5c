import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ApprovalStatus, InboxItem } from '@/api/schema';
import { AmountHeading } from '@/components/amount-card';
import { Card } from '@/components/card';
import { IconSquare } from '@/components/icon';
import { Pill } from '@/components/pill';
import { Text } from '@/components/text';
import { useIsNarrow } from '@/components/text-scale';
import { ClaimFlagPills } from '@/features/expenses/claim-flags';
import { TRAVEL_ICONS } from '@/features/offers/travel-types';
import { describeViolation } from '@/features/policy/describe-policy';
import { describeAssignees } from '@/features/requests/approval-path';
import { useTranslation } from '@/locales/use-translation';
import { useProfile } from '@/session/profile-context';
import type { Tone } from '@/theme/tones';

import { describeKind, KIND_ICONS } from './describe-kind';

const STATUS_TONES: Record<ApprovalStatus, Tone> = {
  pending: 'warning',
  approved: 'success',
  rejected: 'error',
  withdrawn: 'muted',
  expired: 'muted',
};

export function ApprovalRow({ approval }: { approval: InboxItem }): ReactNode {
  const translator = useTranslation();
  const { t, localize, formatInstant } = translator;
  const userId = useProfile().id;
  const isNarrow = useIsNarrow();
  const navigation = useNavigation();
  const { status, kind, travel_type: travelType, violations, assignees } = approval;

  const isWithOthers = assignees.length > 0 && !assignees.some(({ id }) => id === userId);
  const pills = [
    status !== 'pending' && (
      <Pill key="status" tone={STATUS_TONES[status]} label={t(`approvals.statuses.${status}`)} />
    ),
    isWithOthers && (
      <Pill
        key="assignees"
        label={t('approvals.with', { names: describeAssignees(translator, assignees) })}
      />
    ),
    ...violations.map((violation, index) => (
      <Pill
        key={index}
        tone="warning"
        icon="warning"
        label={describeViolation(translator, violation).title}
      />
    )),
  ].filter(Boolean);
  return (
    <Card
      onPress={() => navigation.navigate('ApprovalDetail', { approvalId: approval.id })}
      className="flex-row"
    >
      {!isNarrow && (
        <IconSquare name={travelType ? TRAVEL_ICONS[travelType] : KIND_ICONS[kind]} size="card" />
      )}
      <View className="flex-1 gap-0.5">
        <AmountHeading title={approval.requester.name} titleLineCount={2} amountFen={approval.amount_fen} />
        <Text numberOfLines={2}>{localize(approval.title)}</Text>
        <Text className="text-caption text-muted">
          {describeKind(translator, approval)} · {formatInstant(approval.closed_at ?? approval.created_at)}
        </Text>
        {pills.length > 0 && <View className="flex-row flex-wrap gap-1.5 pt-1.5">{pills}</View>}
        <ClaimFlagPills flags={approval.claim_flags} />
      </View>
    </Card>
  );
}
