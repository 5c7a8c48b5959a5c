import { type ReactNode, useState } from 'react';

import { getErrorBody, getFieldErrors } from '@/api/api-error';
import type { ApprovalDetail } from '@/api/schema';
import { Banner } from '@/components/banner';
import { Card } from '@/components/card';
import { DiscardGuard } from '@/components/form/discard-guard';
import { TextField } from '@/components/form/text-field';
import { Header, HeaderButton } from '@/components/header';
import { QueryContent } from '@/components/query-content';
import { Screen } from '@/components/screen';
import { ScrollContent } from '@/components/scroll-content';
import {
  ApprovalPathCard,
  ApprovalStatusBanner,
  EarlierRejectionBanner,
} from '@/features/requests/approval-banner';
import { filterActiveSteps } from '@/features/requests/approval-path';
import { useTranslation } from '@/locales/use-translation';
import type { ScreenProps } from '@/navigation/routes';
import type { Tone } from '@/theme/tones';

import { ApprovalSubject } from './approval-subject';
import { type BookingOutcome, getBookingOutcome } from './booking-outcome';
import { DecidedLines } from './decided-lines';
import { DecisionBar } from './decision-bar';
import { describeKind } from './describe-kind';
import { ForwardSheet } from './forward-sheet';
import { useApproval, useDecideApproval } from './queries';
import { RequestCard } from './request-card';
import { useOpenNextApproval } from './use-next-approval';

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
  const { t, localize } = useTranslation();
  const mutation = useDecideApproval(approval.id);
  const openNextApproval = useOpenNextApproval();
  const [comment, setComment] = useState('');
  // The status banner says all there is about a single step that has ended.
  const showsPath =
    approval.status === 'pending' || approval.steps.length > 1 || approval.steps[0]?.forwarding;
  const closedMessage = (
    getErrorBody(mutation.error, 'approval_closed') ?? getErrorBody(mutation.error, 'not_assigned')
  )?.message;
  return (
    <>
      {/* A new key scrolls back to the top, where the decision's result is. */}
      <ScrollContent key={approval.step_index} onRefresh={onRefresh}>
        {!approval.can_decide && (
          <>
            {closedMessage && <Banner tone="warning" message={closedMessage} />}
            <ApprovalStatusBanner approval={approval} />
            <OutcomeBanner approval={approval} />
          </>
        )}
        {approval.blocker && <Banner tone="warning" message={localize(approval.blocker)} />}
        <EarlierRejectionBanner rejection={approval.earlier_rejection} />
        <RequestCard approval={approval} />
        {approval.is_outdated ? (
          <DecidedLines approval={approval} />
        ) : (
          <ApprovalSubject approval={approval} />
        )}
        {showsPath && <ApprovalPathCard steps={approval.steps} />}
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
        <DecisionBar
          approval={approval}
          mutation={mutation}
          comment={comment}
          onChangeComment={setComment}
          onDecided={openNextApproval}
        />
      )}
      <DiscardGuard hasChanges={approval.can_decide && comment.trim() !== ''} />
    </>
  );
}

export function ApprovalDetailScreen({ route }: ScreenProps<'ApprovalDetail'>): ReactNode {
  const translator = useTranslation();
  const { t } = translator;
  const { approvalId } = route.params;
  const query = useApproval(approvalId);
  const [isForwarding, setIsForwarding] = useState(false);
  const steps = filterActiveSteps(query.data?.steps ?? []);
  const stepNumber = steps.findIndex(({ status }) => status === 'pending') + 1;
  const header = (
    <Header
      title={query.data ? describeKind(translator, query.data) : t('approvals.title')}
      subtitle={
        steps.length > 1 && stepNumber > 0
          ? t('approvals.stepOf', { number: stepNumber, count: steps.length })
          : undefined
      }
      actions={
        query.data?.can_forward && (
          <HeaderButton
            icon="forward-to-inbox"
            label={t('approvals.forwarding.action')}
            onPress={() => setIsForwarding(true)}
          />
        )
      }
    />
  );
  return (
    <Screen header={header}>
      <QueryContent query={query}>
        {(approval) => <ApprovalContent key={approval.id} approval={approval} onRefresh={query.refetch} />}
      </QueryContent>
      {isForwarding && <ForwardSheet approvalId={approvalId} onClose={() => setIsForwarding(false)} />}
    </Screen>
  );
}
