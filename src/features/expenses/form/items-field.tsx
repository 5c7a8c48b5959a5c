import type { ReactNode } from 'react';
import { type Control, useFieldArray, useFormState } from 'react-hook-form';

import type { InboxReceipt } from '@/api/schema';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import type { PickedFile } from '@/device/device';
import { getToday } from '@/lib/dates';
import { useTranslation } from '@/locales/use-translation';

import { useClaimableTrips, useClaimOptions } from '../queries';
import {
  type ClaimFormValues,
  createItemValues,
  createReceiptItemValues,
  type ItemValues,
} from './form-values';
import { InboxField } from './inbox-field';
import { ItemCard } from './item-card';
import { getItemAmountFen, type ItemAssessments } from './use-item-assessments';
import { ReceiptSources } from '../receipts/receipt-sources';
import type { ReceiptUploads } from '../receipts/use-receipt-uploads';

interface ItemsFieldProps {
  control: Control<ClaimFormValues>;
  tripId: string | null;
  items: ItemValues[];
  assessments: ItemAssessments;
  uploads: ReceiptUploads;
  expandedItemKey: string | undefined;
  onExpand(itemKey: string | undefined): void;
}

export function ItemsField({ control, items, assessments, uploads, ...props }: ItemsFieldProps): ReactNode {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({ control, name: 'items' });
  const { errors } = useFormState({ control });
  const hasMileage = Boolean(useClaimOptions().data?.mileage_fen_per_km);
  const { tripId, expandedItemKey, onExpand } = props;
  const tripEndDate = useClaimableTrips().data?.items.find(({ id }) => id === tripId)?.end_date;

  /** A later date would be flagged as outside the trip. */
  function getDefaultDate(): string {
    return tripEndDate && tripEndDate < getToday() ? tripEndDate : getToday();
  }

  function appendItems(newItems: ItemValues[]): void {
    append(newItems, { shouldFocus: false });
    const incompleteItem = newItems.find((item) => !item.amount_fen);
    if (incompleteItem) onExpand(incompleteItem.itemKey);
  }

  function addFiles(files: PickedFile[]): void {
    appendItems(
      files.map((file) => {
        const item = createItemValues(getDefaultDate());
        uploads.startUpload(item.itemKey, file);
        return item;
      }),
    );
  }

  /** Files after the first become items of their own. */
  function attachFiles(itemKey: string, [file, ...otherFiles]: PickedFile[]): void {
    if (file) uploads.startUpload(itemKey, file);
    if (otherFiles.length > 0) addFiles(otherFiles);
  }

  const addReceipts = (receipts: InboxReceipt[]): void => appendItems(receipts.map(createReceiptItemValues));

  return (
    <>
      <Card className="p-3">
        <ReceiptSources onPick={addFiles} />
        {hasMileage && (
          <Button
            variant="link"
            size="small"
            icon="route"
            className="-my-1"
            title={t('expenses.mileage.add')}
            onPress={() => appendItems([createItemValues(getDefaultDate(), 'mileage')])}
          />
        )}
      </Card>
      {fields.map((field, index) => {
        const item = items.find(({ itemKey }) => itemKey === field.itemKey) ?? field;
        return (
          <ItemCard
            key={field.id}
            control={control}
            index={index}
            item={item}
            amountFen={getItemAmountFen(item, assessments)}
            assessment={assessments[item.itemKey]}
            upload={uploads.uploadsByKey[item.itemKey]}
            hasErrors={Boolean(errors.items?.[index])}
            isExpanded={item.itemKey === expandedItemKey}
            onToggle={() => onExpand(item.itemKey === expandedItemKey ? undefined : item.itemKey)}
            onPick={(files) => attachFiles(item.itemKey, files)}
            onRemove={() => remove(index)}
          />
        );
      })}
      <InboxField attachedIds={items.map((item) => item.receipt_id)} onAdd={addReceipts} />
    </>
  );
}
