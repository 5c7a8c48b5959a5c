import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { getErrorBody, getFieldErrors } from '@/api/api-error';
import type { ApprovalDetail, Decision, DecisionConflict } from '@/api/schema';
import { useIsOnline } from '@/api/use-is-online';
import { ErrorBanner } from '@/components/banner';
import { Button } from '@/components/button';
import { ConfirmSheet } from '@/components/confirm-sheet';
import { DetailRow } from '@/components/detail-row';
import { getFormError } from '@/components/form/field-errors';
import { TextField } from '@/components/form/text-field';
import { BottomBar } from '@/components/screen';
import { formatMoney } from '@/lib/money';
import { useTranslation } from '@/locales/use-translation';

import { getAmountLabelKey } from './describe-kind';
import { PriceIncreaseSheet } from './price-increase-sheet';
import type { DecisionMutation } from './queries';
import { SuggestionSwitch } from './suggestion-switch';

type OpenSheet = { name: 'rejection' } | { name: 'priceIncrease'; amountFen: number };

function getIncreasedAmount(error: unknown): number | undefined {
  return getErrorBody<DecisionConflict>(error, 'price_increased')?.price_increase?.amount_fen;
}

interface DecisionBarProps {
  approval: ApprovalDetail;
  mutation: DecisionMutation;
  comment: string;
  onChangeComment(comment: string): void;
  onDecided(approval: ApprovalDetail): void;
}

export function DecisionBar({
  approval,
  mutation,
  comment,
  onChangeComment,
  onDecided,
}: DecisionBarProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const [suggestsAlternative, setSuggestsAlternative] = useState(false);
  const { isPending } = mutation;
  // A price increase is shown by its sheet, and a field error beside the comment.
  const error = getIncreasedAmount(mutation.error) === undefined ? getFormError(mutation.error) : null;

  function sendDecision(decision: Decision, amountFen = approval.amount_fen): void {
    mutation.mutate(
      {
        decision,
        comment,
        amount_fen: amountFen,
        step_index: approval.step_index,
        suggests_alternative: suggestsAlternative,
      },
      {
        onSuccess: onDecided,
        onError: (decisionError) => {
          const increasedFen = getIncreasedAmount(decisionError);
          if (increasedFen !== undefined) setSheet({ name: 'priceIncrease', amountFen: increasedFen });
        },
      },
    );
  }

  function changeSheet(nextSheet: OpenSheet | null): void {
    if (isPending) return;
    mutation.reset();
    setSheet(nextSheet);
  }

  return (
    <BottomBar>
      {!sheet && <ErrorBanner error={error} onRetry={() => sendDecision('approve')} />}
      <DetailRow isTotal label={t(getAmountLabelKey(approval))} value={formatMoney(approval.amount_fen)} />
      <View className="flex-row gap-3">
        <Button
          className="flex-1"
          variant="destructiveOutline"
          title={t('approvals.reject')}
          isDisabled={!isOnline || isPending}
          onPress={() => changeSheet({ name: 'rejection' })}
        />
        <Button
          className="flex-1"
          title={t('approvals.approve')}
          isLoading={isPending && !sheet}
          isDisabled={!isOnline || isPending || approval.blocker !== null}
          onPress={() => sendDecision('approve')}
        />
      </View>
      {sheet?.name === 'rejection' && (
        <ConfirmSheet
          isDestructive
          title={t('approvals.rejection.title')}
          confirmTitle={t('approvals.rejection.confirm')}
          mutation={{ isPending, error }}
          onConfirm={() => sendDecision('reject')}
          onClose={() => changeSheet(null)}
        >
          {approval.alternative && (
            <SuggestionSwitch
              alternative={approval.alternative}
              value={suggestsAlternative}
              isDisabled={isPending}
              onChange={setSuggestsAlternative}
            />
          )}
          <TextField
            multiline
            autoFocus
            label={t('approvals.rejection.comment')}
            hint={t('approvals.rejection.hint', { name: approval.requester.name })}
            error={getFieldErrors(mutation.error).comment}
            value={comment}
            onChangeText={onChangeComment}
          />
        </ConfirmSheet>
      )}
      {sheet?.name === 'priceIncrease' && (
        <PriceIncreaseSheet
          requestedFen={approval.amount_fen}
          currentFen={sheet.amountFen}
          mutation={{ isPending, error }}
          onConfirm={() => sendDecision('approve', sheet.amountFen)}
          onClose={() => changeSheet(null)}
        />
      )}
    </BottomBar>
  );
}
