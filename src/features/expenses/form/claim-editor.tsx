import { type ReactNode, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { getFieldErrors } from '@/api/api-error';
import type { ClaimDetail, InboxReceipt } from '@/api/schema';
import { Card } from '@/components/card';
import { DiscardGuard } from '@/components/form/discard-guard';
import { showFieldErrors } from '@/components/form/field-errors';
import { FormTextField } from '@/components/form/form-text-field';
import { ScrollContent } from '@/components/scroll-content';
import { useIsNarrow } from '@/components/text-scale';
import { showToast } from '@/components/toast';
import { ApprovalBanner } from '@/features/requests/approval-banner';
import { RequestFormBar } from '@/features/requests/request-form-bar';
import { useKeyboardHeight } from '@/lib/use-keyboard';
import { useTranslation } from '@/locales/use-translation';

import { ClaimTotals } from '../claim-totals';
import { useSaveClaim } from '../queries';
import {
  type ClaimFormValues,
  createClaimBody,
  createReceiptItemValues,
  getReceiptChanges,
  getSavedClaimValues,
} from './form-values';
import { ItemsField } from './items-field';
import { OrdersField } from './orders-field';
import { PerDiemField } from './per-diem-field';
import { TripField } from './trip-field';
import { getItemAmountFen, useItemAssessments } from './use-item-assessments';
import { useOrderSelection, usePerDiemSelection } from './use-selection';
import { isReturned, ReturnBanner } from '../detail/claim-return';
import { isInProgress, useReceiptUploads } from '../receipts/use-receipt-uploads';

interface ClaimEditorProps {
  /** The draft or rejected claim to edit. */
  claim?: ClaimDetail;
  initialTripId?: string;
  initialReceipts?: InboxReceipt[];
  onSaved(claimId: string): void;
}

function sumAmounts(amountsFen: number[]): number {
  return amountsFen.reduce((sum, amountFen) => sum + amountFen, 0);
}

export function ClaimEditor({
  initialTripId,
  initialReceipts = [],
  onSaved,
  ...props
}: ClaimEditorProps): ReactNode {
  const { t } = useTranslation();
  const [claim] = useState(props.claim);
  const [defaultValues] = useState<ClaimFormValues>(() =>
    claim
      ? getSavedClaimValues(claim)
      : { purpose: '', trip_id: initialTripId ?? null, items: initialReceipts.map(createReceiptItemValues) },
  );
  const saveClaim = useSaveClaim(claim?.id);
  const form = useForm({ defaultValues });
  const { control, formState } = form;
  const [tripId, items] = useWatch({ control, name: ['trip_id', 'items'] });
  const orders = useOrderSelection(claim, tripId);
  const perDiem = usePerDiemSelection(claim, tripId);
  const assessments = useItemAssessments(tripId, items);
  const [expandedItemKey, setExpandedItemKey] = useState<string>();
  const uploads = useReceiptUploads(attachReceipt);
  const isNarrow = useIsNarrow();
  const hasKeyboard = useKeyboardHeight() > 0;
  const serverErrors = getFieldErrors(saveClaim.error);
  const isUploading = items.some(({ itemKey }) => isInProgress(uploads.uploadsByKey[itemKey]));
  // Saving without the trip's days would remove them from the claim.
  const isLoading = orders.query.isLoading || (tripId !== null && !perDiem.query.data);

  function attachReceipt(itemKey: string, receipt: InboxReceipt): void {
    const index = form.getValues('items').findIndex((item) => item.itemKey === itemKey);
    if (index < 0) return;
    const item = form.getValues(`items.${index}`);
    const changes = getReceiptChanges(item, receipt);
    form.setValue(`items.${index}`, { ...item, ...changes }, { shouldDirty: true });
    form.clearErrors(`items.${index}.receipt_id`);
    // An item that the invoice completed needs no input.
    if (changes.amount_fen) setExpandedItemKey((key) => (key === itemKey ? undefined : key));
  }

  function expandFirstInvalidItem(): void {
    const invalidItem = form
      .getValues('items')
      .find((_, index) => form.getFieldState(`items.${index}`).invalid);
    if (invalidItem) setExpandedItemKey(invalidItem.itemKey);
  }

  function submitForm(isDraft: boolean): void {
    const fields = {
      order_ids: orders.selectedLines.map(({ id }) => id),
      per_diem_dates: perDiem.selectedLines.map((day) => day.expense_date),
      is_draft: isDraft,
    };
    // Validation does not clear server errors of fields without an input, such as `order_ids`.
    form.clearErrors();
    saveClaim.reset();
    void form.handleSubmit(
      (values) =>
        saveClaim.mutate(createClaimBody(values, fields), {
          onSuccess: ({ id }) => {
            showToast(t(isDraft ? 'approvals.request.draftSaved' : 'approvals.request.submitted'));
            onSaved(id);
          },
          onError: (error) => {
            showFieldErrors(error, form.setError);
            expandFirstInvalidItem();
          },
        }),
      expandFirstInvalidItem,
    )();
  }

  return (
    <>
      {/* On a narrow screen, the totals and the keyboard would leave no room for the focused field. */}
      <View className="bg-header px-4 pb-3" style={{ display: isNarrow && hasKeyboard ? 'none' : 'flex' }}>
        <ClaimTotals
          isOnHeader
          label={t('expenses.youGetBack')}
          reimbursableFen={sumAmounts([
            ...items.map((item) => getItemAmountFen(item, assessments)),
            ...perDiem.selectedLines.map((day) => day.amount_fen),
          ])}
          companyPaidFen={sumAmounts(orders.selectedLines.map((order) => order.net_cost_fen))}
        />
      </View>
      <ScrollContent className="gap-3">
        {claim && <ReturnBanner claim={claim} />}
        {claim?.status === 'rejected' && claim.approval && !isReturned(claim) && (
          <ApprovalBanner approval={claim.approval} />
        )}
        <ItemsField
          control={control}
          tripId={tripId}
          items={items}
          assessments={assessments}
          uploads={uploads}
          expandedItemKey={expandedItemKey}
          onExpand={setExpandedItemKey}
        />
        <Card className="gap-4">
          <TripField control={control} savedTrip={claim?.trip} />
          <FormTextField
            control={control}
            name="purpose"
            label={t('expenses.fields.purpose')}
            placeholder={t('expenses.form.purposePlaceholder')}
          />
        </Card>
        <PerDiemField selection={perDiem} />
        <OrdersField selection={orders} hasTrip={tripId !== null} />
      </ScrollContent>
      <RequestFormBar
        mutation={saveClaim}
        hasFieldErrors={Object.keys(formState.errors).length > 0}
        fieldError={serverErrors.order_ids ?? serverErrors.per_diem_dates ?? serverErrors.items}
        isDisabled={isUploading || isLoading}
        onSave={submitForm}
      />
      <DiscardGuard hasChanges={formState.isDirty || orders.hasChanges || perDiem.hasChanges} />
    </>
  );
}
