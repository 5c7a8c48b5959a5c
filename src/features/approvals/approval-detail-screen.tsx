import { type ReactNode, useState } from 'react';

import { getErrorBody, getFieldErrors } from '@/api/api-error';
import type { ApprovalDetail } from '@/api/schema';
import { Banner } from '@/components/banner';
import { Card } from '@/components/card';
import { DiscardGuard } from '@/components/form/discard-guard';
import { TextField } from '@/components/form/text-field';
import { Header } from '@/components/header';
import { QueryContent } from '@/components/query-content';
import { Screen } from '@/components/screen';
import { ScrollContent } from '@/components/scroll-content';
import { ApprovalBanner } from '@/features/requests/approval-banner';
import { useTranslation } from '@/locales/use-translation';
import type { ScreenProps } from '@/navigation/routes';
import type { Tone } from '@/theme/tones';

import { ApprovalSubject } from './approval-subject';
import { type BookingOutcome, getBookingOutcome } from './booking-outcome';
import { DecisionBar } from './decision-bar';
import { useApproval, useDecideApproval } from './queries';
import { RequesterCard } from './requester-card';

const OUTCOME_TONES: Record<BookingOutcome, Tone> = {
  succeeded: 'success',
  processing: 'primary',
  waitlisted: 'accent',
  partial: 'warning',
  failed: 'error',
};

/** Says whether an approved order or change was booked. */
function OutcomeBanner({ approval }: { approval: ApprovalDetail }): ReactNode {
  const { t } = useTranslation();
  const outcome = getBookingOutcome(approval);
  if (!outcome) return null;
  const kind = approval.amendment ? 'change' : 'order';
  const key = outcome === 'waitlisted' || outcome === 'partial' ? outcome : (`${kind}.${outcome}` as const);
  const isSoldOut =
    outcome === 'failed' && (approval.amendment ?? approval.order)?.failure_reason === 'sold_out';
  return (
    <Banner
      tone={OUTCOME_TONES[outcome]}
      icon={outcome === 'succeeded' ? 'confirmation-number' : undefined}
      title={t(isSoldOut ? 'approvals.outcomes.soldOut' : `approvals.outcomes.${key}`)}
      message={t(`approvals.outcomes.${key}Hint`, { name: approval.requester.name })}
    />
  );
}

interface ApprovalContentProps {
  approval: ApprovalDetail;
  onRefresh(): Promise<unknown>;
}

function ApprovalContent({ approval, onRefresh }: ApprovalContentProps): ReactNode {
  const { t } = useTranslation();
  const mutation = useDecideApproval(approval.id);
  const [comment, setComment] = useState('');
  const closedMessage = getErrorBody(mutation.error, 'approval_closed')?.message;
  return (
    <>
      {/* A new key scrolls back to the top, where the decision's result is. */}
      <ScrollContent key={approval.status} onRefresh={onRefresh}>
        {!approval.can_decide && (
          <>
            {closedMessage && <Banner tone="warning" message={closedMessage} />}
            <ApprovalBanner approval={approval} />
            <OutcomeBanner approval={approval} />
          </>
        )}
        <RequesterCard approval={approval} />
        <ApprovalSubject approval={approval} />
        {approval.can_decide && (
          <Card>
            <TextField
              label={t('approvals.comment')}
              placeholder={t('approvals.commentPlaceholder')}
              error={
                mutation.variables?.decision === 'approve'
                  ? getFieldErrors(mutation.error).comment
                  : undefined
              }
              value={comment}
              onChangeText={setComment}
            />
          </Card>
        )}
      </ScrollContent>
      {approval.can_decide && (
        <DecisionBar approval={approval} mutation={mutation} comment={comment} onChangeComment={setComment} />
      )}
      <DiscardGuard hasChanges={approval.can_decide && comment.trim() !== ''} />
    </>
  );
}

export function ApprovalDetailScreen({ route }: ScreenProps<'ApprovalDetail'>): ReactNode {
  const { t } = useTranslation();
  const query = useApproval(route.params.approvalId);
  return (
    <Screen
      header={<Header title={t(query.data ? `approvals.kinds.${query.data.kind}` : 'approvals.title')} />}
    >
      <QueryContent query={query}>
        {(approval) => <ApprovalContent approval={approval} onRefresh={query.refetch} />}
      </QueryContent>
    </Screen>
  );
}
