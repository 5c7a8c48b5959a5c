import type { ReactNode } from 'react';
import { type Control, useController } from 'react-hook-form';
import { View } from 'react-native';

import { isRetryable } from '@/api/api-error';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { FieldError } from '@/components/form/field';
import { Icon } from '@/components/icon';
import { ProgressBar } from '@/components/progress-bar';
import { Text } from '@/components/text';
import type { PickedFile } from '@/device/device';
import { useTranslation } from '@/locales/use-translation';

import type { ClaimFormValues } from './form-values';
import type { ReceiptUpload } from './use-receipt-uploads';
import { ReceiptSources } from '../receipts/receipt-sources';

export function UploadProgress({ fraction }: { fraction: number }): ReactNode {
  const { t } = useTranslation();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="gap-1.5"
    >
      <Text isTabular className="text-caption text-muted">
        {t('expenses.file.uploading', { percent })}
      </Text>
      <ProgressBar fraction={percent / 100} />
    </View>
  );
}

interface AttachmentFieldProps {
  control: Control<ClaimFormValues>;
  index: number;
  upload: ReceiptUpload | undefined;
  onUpload(file: PickedFile): void;
}

export function AttachmentField({ control, index, upload, onUpload }: AttachmentFieldProps): ReactNode {
  const { t, getErrorMessage } = useTranslation();
  const receiptId = useController({ control, name: `items.${index}.receipt_id` });
  const { field: receipt } = useController({ control, name: `items.${index}.receipt` });

  function detachReceipt(): void {
    receipt.onChange(null);
    receiptId.field.onChange(null);
  }

  if (upload && !upload.error) return null;
  return (
    <View className="gap-2">
      {upload && (
        <Banner
          tone="error"
          title={t('expenses.file.uploadFailed')}
          message={getErrorMessage(upload.error)}
          action={
            isRetryable(upload.error)
              ? { title: t('common.retry'), onPress: () => onUpload(upload.file) }
              : undefined
          }
        />
      )}
      {receipt.value ? (
        <View className="flex-row items-center gap-2 rounded-field bg-background pl-3">
          <Icon name="check-circle" size={18} color="success" />
          <Text className="flex-1 font-medium">
            {t(
              receipt.value.content_type === 'application/pdf'
                ? 'expenses.file.pdfAttached'
                : 'expenses.file.photoAttached',
            )}
          </Text>
          <Button variant="link" size="small" title={t('expenses.file.replace')} onPress={detachReceipt} />
        </View>
      ) : (
        <ReceiptSources onPick={onUpload} />
      )}
      <FieldError error={receiptId.fieldState.error?.message} />
    </View>
  );
}
