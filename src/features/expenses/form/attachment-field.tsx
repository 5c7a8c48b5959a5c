import type { ReactNode } from 'react';
import { type Control, useController } from 'react-hook-form';
import { View } from 'react-native';

import { Button } from '@/components/button';
import { FieldError } from '@/components/form/field';
import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import type { PickedFile } from '@/device/device';
import { useTranslation } from '@/locales/use-translation';

import type { ClaimFormValues } from './form-values';
import { ReceiptSources } from '../receipts/receipt-sources';

interface AttachmentFieldProps {
  control: Control<ClaimFormValues>;
  index: number;
  onPick(files: PickedFile[]): void;
}

export function AttachmentField({ control, index, onPick }: AttachmentFieldProps): ReactNode {
  const { t } = useTranslation();
  const receiptId = useController({ control, name: `items.${index}.receipt_id` });
  const { field: receipt } = useController({ control, name: `items.${index}.receipt` });
  const { field: invoiceNumber } = useController({ control, name: `items.${index}.invoice_number` });
  const invoice = receipt.value?.invoice;

  function detachReceipt(): void {
    if (invoice) invoiceNumber.onChange('');
    receipt.onChange(null);
    receiptId.field.onChange(null);
  }

  return (
    <View className="gap-2">
      {receipt.value ? (
        <View className="flex-row items-center gap-2 rounded-field bg-background pl-3">
          <Icon name="check-circle" size={18} color="success" />
          <View className="flex-1 py-2">
            <Text className="font-medium">
              {t(invoice ? 'expenses.invoice.read' : 'expenses.file.attached')}
            </Text>
            {invoice && <Text className="text-caption text-muted">{t('expenses.invoice.notVerified')}</Text>}
          </View>
          <Button variant="link" size="small" title={t('expenses.file.replace')} onPress={detachReceipt} />
        </View>
      ) : (
        <ReceiptSources isCompact onPick={onPick} />
      )}
      <FieldError error={receiptId.fieldState.error?.message} />
    </View>
  );
}
