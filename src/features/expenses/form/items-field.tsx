import { randomUUID } from 'expo-crypto';
import type { ReactNode } from 'react';
import { type Control, useFieldArray, useFormState, useWatch } from 'react-hook-form';

import { Card } from '@/components/card';
import { Text } from '@/components/text';
import type { PickedFile } from '@/device/device';
import { getToday } from '@/lib/dates';
import { useTranslation } from '@/locales/use-translation';

import { type ClaimFormValues, createItemValues } from './form-values';
import { ItemCard } from './item-card';
import type { ReceiptUploads } from './use-receipt-uploads';
import { ReceiptSources } from '../receipts/receipt-sources';

interface ItemsFieldProps {
  control: Control<ClaimFormValues>;
  uploads: ReceiptUploads;
  expandedItemKey: string | undefined;
  onExpand(itemKey: string | undefined): void;
}

export function ItemsField({ control, uploads, expandedItemKey, onExpand }: ItemsFieldProps): ReactNode {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({ control, name: 'items' });
  const items = useWatch({ control, name: 'items' });
  const { errors } = useFormState({ control });

  function addItem(file: PickedFile): void {
    const itemKey = randomUUID();
    append(createItemValues(itemKey, getToday()), { shouldFocus: false });
    onExpand(itemKey);
    uploads.startUpload(itemKey, file);
  }

  return (
    <>
      {fields.map((field, index) => (
        <ItemCard
          key={field.id}
          control={control}
          index={index}
          item={items.find(({ itemKey }) => itemKey === field.itemKey) ?? field}
          upload={uploads.uploadsByItemKey[field.itemKey]}
          hasErrors={Boolean(errors.items?.[index])}
          isExpanded={field.itemKey === expandedItemKey}
          onToggle={() => onExpand(field.itemKey === expandedItemKey ? undefined : field.itemKey)}
          onUpload={(file) => uploads.startUpload(field.itemKey, file)}
          onRemove={() => remove(index)}
        />
      ))}
      <Card title={t('expenses.form.addReceipt')}>
        <Text className="-mt-2 text-caption text-muted">{t('expenses.form.receiptsHint')}</Text>
        <ReceiptSources onPick={addItem} />
      </Card>
    </>
  );
}
