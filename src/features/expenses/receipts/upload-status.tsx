import type { ReactNode } from 'react';
import { View } from 'react-native';

import { isRetryable } from '@/api/api-error';
import { Banner } from '@/components/banner';
import { ProgressBar } from '@/components/progress-bar';
import { Text } from '@/components/text';
import { useTranslation } from '@/locales/use-translation';

import type { ReceiptUpload } from './use-receipt-uploads';

export function UploadStatus({ upload, onRetry }: { upload: ReceiptUpload; onRetry(): void }): ReactNode {
  const { t, getErrorMessage } = useTranslation();
  if (upload.error) {
    return (
      <Banner
        tone="error"
        title={t('expenses.file.uploadFailed')}
        message={getErrorMessage(upload.error)}
        action={isRetryable(upload.error) ? { title: t('common.retry'), onPress: onRetry } : undefined}
      />
    );
  }
  const percent = Math.round(upload.fraction * 100);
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
        {percent < 100 ? t('expenses.file.uploading', { percent }) : t('expenses.file.reading')}
      </Text>
      <ProgressBar fraction={percent / 100} />
    </View>
  );
}
