import { type ReactNode, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { getFieldErrors } from '@/api/api-error';
import type { ClaimDetail } from '@/api/schema';
import { Card } from '@/components/card';
import { DiscardGuard } from '@/components/form/discard-guard';
import { showFieldErrors } from '@/components/form/field-errors';
import { FormTextField } from '@/components/form/form-text-field';
import { ScrollContent } from '@/components/scroll-content';
import { showToast } from '@/components/toast';
import { ApprovalBanner } from '@/features/requests/approval-banner';
import { RequestFormBar } from '@/features/requests/request-form-bar';
import { parseYuan } from '@/lib/money';
import { useTranslation } from '@/locales/use-translation';

import { ClaimTotals } from '../claim-totals';
import { useSaveClaim } from '../queries';
import { type ClaimFormValues, createClaimBody, getSavedClaimValues } from './form-values';
import { ItemsField } from './items-field';
import { OrdersField } from './orders-field';
import { TripField } from './trip-field';
import { useOrderSelection } from './use-order-selection';
import { useReceiptUploads } from './use-receipt-uploads';

interface ClaimEditorProps {
  /** The draft or rejected claim to edit. */
  claim?: ClaimDetail;
  initialTripId?: string;
  onSaved(claimId: string): void;
}

export function ClaimEditor({ claim, initialTripId, onSaved }: ClaimEditorProps): ReactNode {
  const { t } = useTranslation();
  const saveClaim = useSaveClaim(claim?.id);
  const form = useForm<ClaimFormValues>({
    defaultValues: claim
      ? getSavedClaimValues(claim)
      : { purpose: '', trip_id: initialTripId ?? null, items: [] },
  });
  const { control, formState } = form;
  const [tripId, items] = useWatch({ control, name: ['trip_id', 'items'] });
  const selection = useOrderSelection(claim, tripId);
  const uploads = useReceiptUploads(form);
  const [expandedItemKey, setExpandedItemKey] = useState<string>();

  const companyPaidFen = selection.selectedOrders.reduce((sum, order) => sum + order.net_cost_fen, 0);
  const reimbursableFen = items.reduce((sum, item) => sum + (parseYuan(item.amount_fen) ?? 0), 0);
  const isUploading = items.some(({ itemKey }) => {
    const upload = uploads.uploadsByItemKey[itemKey];
    return upload !== undefined && !upload.error;
  });
  const serverErrors = getFieldErrors(saveClaim.error);

  function expandFirstInvalidItem(): void {
    const invalidItem = form
      .getValues('items')
      .find((_, index) => form.getFieldState(`items.${index}`).invalid);
    if (invalidItem) setExpandedItemKey(invalidItem.itemKey);
  }

  function submitForm(isDraft: boolean): void {
    const orderIds = selection.selectedOrders.map(({ id }) => id);
    // Validation does not clear server errors of fields without an input, such as `order_ids`.
    form.clearErrors();
    saveClaim.reset();
    void form.handleSubmit(
      (values) =>
        saveClaim.mutate(createClaimBody(values, orderIds, isDraft), {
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
      <ScrollContent>
        {claim?.status === 'rejected' && claim.approval && <ApprovalBanner approval={claim.approval} />}
        <Card className="gap-4">
          <TripField control={control} savedTrip={claim?.trip} />
          <FormTextField
            control={control}
            name="purpose"
            label={t('expenses.fields.purpose')}
            placeholder={t('expenses.form.purposePlaceholder')}
          />
        </Card>
        <OrdersField selection={selection} hasTrip={tripId !== null} />
        <ItemsField
          control={control}
          uploads={uploads}
          expandedItemKey={expandedItemKey}
          onExpand={setExpandedItemKey}
        />
        <Card>
          <ClaimTotals
            companyPaidFen={companyPaidFen}
            reimbursableFen={reimbursableFen}
            totalFen={companyPaidFen + reimbursableFen}
          />
        </Card>
      </ScrollContent>
      <RequestFormBar
        mutation={saveClaim}
        hasFieldErrors={Object.keys(formState.errors).length > 0}
        fieldError={serverErrors.order_ids ?? serverErrors.items}
        isDisabled={isUploading || selection.query.isLoading}
        onSave={submitForm}
      />
      <DiscardGuard hasChanges={formState.isDirty || selection.hasChanges} />
    </>
  );
}
