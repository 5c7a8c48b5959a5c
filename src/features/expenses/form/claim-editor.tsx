import { type ReactNode, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { getFieldErrors } from '@/api/api-error';
import type { ClaimDetail } from '@/api/schema';
import { ErrorBanner } from '@/components/banner';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { DiscardGuard } from '@/components/form/discard-guard';
import { FieldError } from '@/components/form/field';
import { getFormError, showFieldErrors } from '@/components/form/field-errors';
import { FormTextField } from '@/components/form/form-text-field';
import { BottomBar } from '@/components/screen';
import { ScrollContent } from '@/components/scroll-content';
import { showToast } from '@/components/toast';
import { ApprovalBanner } from '@/features/approvals/approval-banner';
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
  const isBusy = saveClaim.isPending || isUploading || selection.query.isLoading;
  const wasDraftSent = saveClaim.variables?.is_draft ?? false;
  const serverErrors = getFieldErrors(saveClaim.error);
  const listError = serverErrors.order_ids ?? serverErrors.items;
  const hasFieldErrors = Object.keys(formState.errors).length > 0;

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
            showToast(t(isDraft ? 'expenses.form.draftSaved' : 'expenses.form.submitted'));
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
      <BottomBar>
        {hasFieldErrors && <FieldError error={listError ?? t('expenses.form.checkFields')} />}
        <ErrorBanner error={getFormError(saveClaim.error)} onRetry={() => submitForm(wasDraftSent)} />
        <View className="flex-row gap-3">
          <Button
            className="flex-1 px-3"
            variant="outline"
            title={t('expenses.form.saveDraft')}
            isLoading={saveClaim.isPending && wasDraftSent}
            isDisabled={isBusy}
            onPress={() => submitForm(true)}
          />
          <Button
            className="flex-1 px-3"
            title={t('expenses.form.submit')}
            isLoading={saveClaim.isPending && !wasDraftSent}
            isDisabled={isBusy}
            onPress={() => submitForm(false)}
          />
        </View>
      </BottomBar>
      <DiscardGuard hasChanges={formState.isDirty || selection.hasChanges} />
    </>
  );
}
