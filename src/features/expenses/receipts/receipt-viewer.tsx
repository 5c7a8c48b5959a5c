import type { ReactNode } from 'react';

import type { ReceiptView } from '@/api/schema';
import { QueryContent } from '@/components/query-content';
import { useTranslation } from '@/locales/use-translation';

import { FullScreenModal } from './full-screen-modal';
import { useReceiptImage } from './queries';
import { ZoomableImage } from './zoomable-image';

export function ReceiptViewer({ receipt, onClose }: { receipt: ReceiptView; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const query = useReceiptImage(receipt.id, 'full');
  const aspectRatio = (receipt.width ?? 1) / (receipt.height ?? 1);
  return (
    <FullScreenModal title={t('expenses.viewer.title')} onClose={onClose}>
      <QueryContent query={query}>
        {(uri) => <ZoomableImage uri={uri} label={t('expenses.viewer.title')} aspectRatio={aspectRatio} />}
      </QueryContent>
    </FullScreenModal>
  );
}
