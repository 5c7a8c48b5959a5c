import type { UseMutationResult } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';

import { getErrorBody, getFieldErrors } from '@/api/api-error';
import type { Alternative, Person } from '@/api/schema';
import { useIsOnline } from '@/api/use-is-online';
import { Banner, ErrorBanner } from '@/components/banner';
import { Button } from '@/components/button';
import { DiscardGuard } from '@/components/form/discard-guard';
import { PriceBar } from '@/components/price-bar';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { AlternativeCard } from '@/features/offers/alternative-card';
import { AmountComparison } from '@/features/orders/amount-comparison';
import { type TranslationKey, useTranslation } from '@/locales/use-translation';

import type { CheckoutVerdict } from './checkout-terms';
import { getReasonGroup, ReasonFields, type ReasonValues } from './reason-fields';
import { useLeavingNotice } from './use-leaving-notice';

interface SubmitBarProps<Body, Result> {
  /** Negative if the company gets money back. */
  amountFen: number;
  /** The excess of a meal, which the diner pays. */
  travellerPaidFen?: number;
  /** Above the amount, instead of who pays it. */
  caption?: string;
  /** Names the amount in a fresh quote, if it is not the offer's price. */
  amountLabel?: string;
  verdict: CheckoutVerdict;
  assignees: Person[];
  /** Offered in the reason sheet. */
  alternative?: Alternative | null;
  isBlocked: boolean;
  /** True if the screen holds typed text besides the policy reason. */
  hasChanges?: boolean;
  /** The button's title for an offer in policy. */
  title: string;
  /** On an expiry error, it must replace the quote from which the other props derive. */
  mutation: UseMutationResult<Result, Error, Body>;
  buildBody(policyReason: string): Body;
  onSubmitted(result: Result): void;
  onChooseAlternative?(offerId: string): void;
}

function isExpiryError(error: unknown): boolean {
  return Boolean(getErrorBody(error, 'offer_expired') ?? getErrorBody(error, 'quote_expired'));
}

interface Amounts {
  amountFen: number;
  travellerPaidFen: number;
}

function getSheetTitle(expired: Amounts | null, current: Amounts, verdict: CheckoutVerdict): TranslationKey {
  if (expired === null) return `checkout.${getReasonGroup(verdict)}.title`;
  if (expired.amountFen !== current.amountFen) return 'checkout.requote.changedTitle';
  return expired.travellerPaidFen === current.travellerPaidFen
    ? 'checkout.requote.unchangedTitle'
    : 'checkout.requote.shareChangedTitle';
}

function FreshQuote({
  expired,
  current,
  label,
}: {
  expired: Amounts;
  current: Amounts;
  label?: string;
}): ReactNode {
  const { t } = useTranslation();
  const hasShareChanged = expired.travellerPaidFen !== current.travellerPaidFen;
  return (
    <>
      <Text className="text-row text-muted">{t('checkout.requote.message')}</Text>
      {hasShareChanged && (
        <>
          <Text className="font-semibold">{t('checkout.price.travellerPays')}</Text>
          <AmountComparison previousFen={expired.travellerPaidFen} currentFen={current.travellerPaidFen} />
          <Text className="font-semibold">{t('checkout.price.companyPays')}</Text>
        </>
      )}
      {label ? <Text className="font-semibold">{label}</Text> : null}
      <AmountComparison previousFen={expired.amountFen} currentFen={current.amountFen} />
    </>
  );
}

/**
 * Submits an order or a change. One sheet asks for the policy reason and confirms a fresh quote, because a
 * re-quote can need both.
 */
export function SubmitBar<Body, Result>({
  amountFen,
  travellerPaidFen = 0,
  verdict,
  mutation,
  ...props
}: SubmitBarProps<Body, Result>): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const form = useForm<ReasonValues>({ defaultValues: { policy_reason: '' } });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const amounts = { amountFen, travellerPaidFen };
  const [expiredAmounts, setExpiredAmounts] = useState<Amounts | null>(null);
  const watchSubmission = useLeavingNotice();
  // The server can require a reason although `verdict` is in policy, if the policy changed after the quote.
  const [wasReasonRefused, setWasReasonRefused] = useState(false);
  const needsReason = !verdict.in_policy || wasReasonRefused;

  function sendBody(body: Body): void {
    watchSubmission(mutation.mutateAsync(body), {
      onSuccess(result) {
        setIsSheetOpen(false);
        props.onSubmitted(result);
      },
      onError(error) {
        const reasonError = getFieldErrors(error).policy_reason;
        if (reasonError) {
          form.setError('policy_reason', { message: reasonError });
          setWasReasonRefused(true);
        }
        if (getErrorBody(error, 'supplier_rejected')) {
          // The fresh quote no longer holds.
          setExpiredAmounts(null);
          if (!needsReason) setIsSheetOpen(false);
        }
        if (isExpiryError(error)) setExpiredAmounts(amounts);
        if (reasonError || isExpiryError(error)) setIsSheetOpen(true);
      },
    });
  }

  const submitWithReason = form.handleSubmit((values) => sendBody(props.buildBody(values.policy_reason)));
  const submitWithoutReason = (): void => sendBody(props.buildBody(''));
  const isShownElsewhere = isExpiryError(mutation.error) || 'policy_reason' in getFieldErrors(mutation.error);
  // The idempotency key covers the body, so a retry repeats the original one.
  const errorBanner = mutation.isError && !isShownElsewhere && (
    <ErrorBanner error={mutation.error} onRetry={isOnline ? () => sendBody(mutation.variables) : undefined} />
  );
  const approvalCaption = verdict.exemptNames?.length
    ? 'checkout.totalIfApproved'
    : 'checkout.paidIfApproved';
  const defaultCaption = t(needsReason ? approvalCaption : 'common.paidByCompany');
  const buttonState = { isLoading: mutation.isPending, isDisabled: !isOnline || props.isBlocked };

  const { alternative } = props;
  const alternativeCard = alternative && (
    <AlternativeCard title={t('alternatives.offered')} alternative={alternative}>
      <Button
        size="small"
        variant="outline"
        title={t('alternatives.choose')}
        isDisabled={!isOnline || mutation.isPending}
        onPress={() => {
          setIsSheetOpen(false);
          props.onChooseAlternative?.(alternative.id);
        }}
      />
    </AlternativeCard>
  );

  const sheetFooter = (
    <>
      {isOnline ? (
        errorBanner
      ) : (
        <Banner tone="warning" icon="cloud-off" message={t('common.offline.booking')} />
      )}
      <Button
        {...buttonState}
        title={needsReason ? t('checkout.reason.submit') : props.title}
        onPress={needsReason ? submitWithReason : submitWithoutReason}
      />
    </>
  );

  return (
    <>
      <PriceBar
        amountFen={Math.abs(amountFen)}
        caption={amountFen < 0 ? t('orders.refund.backToCompany') : (props.caption ?? defaultCaption)}
        button={{
          ...buttonState,
          title: needsReason ? t('checkout.requestApproval') : props.title,
          onPress: needsReason ? () => setIsSheetOpen(true) : submitWithoutReason,
        }}
      >
        {!isSheetOpen && errorBanner}
      </PriceBar>
      {isSheetOpen && (
        <Sheet
          title={t(getSheetTitle(expiredAmounts, amounts, verdict))}
          footer={sheetFooter}
          onClose={() => setIsSheetOpen(false)}
        >
          {expiredAmounts && (
            <FreshQuote expired={expiredAmounts} current={amounts} label={props.amountLabel} />
          )}
          {needsReason && (
            <ReasonFields form={form} verdict={verdict} assignees={props.assignees}>
              {alternativeCard}
            </ReasonFields>
          )}
        </Sheet>
      )}
      <DiscardGuard
        hasChanges={(form.formState.isDirty || Boolean(props.hasChanges)) && !mutation.isPending}
      />
    </>
  );
}
