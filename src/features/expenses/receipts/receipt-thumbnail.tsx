import { type ReactNode, useState } from 'react';
import { ActivityIndicator, Image, Keyboard, View } from 'react-native';

import type { ReceiptView } from '@/api/schema';
import { ErrorBanner } from '@/components/banner';
import { Icon } from '@/components/icon';
import { QueryContent } from '@/components/query-content';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { useTranslation } from '@/locales/use-translation';
import { useColors } from '@/theme/use-colors';

import { FullScreenModal } from './full-screen-modal';
import { useReceiptImage, useShareReceipt } from './queries';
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

export const THUMBNAIL_CLASSES =
  'h-14 w-14 items-center justify-center overflow-hidden rounded-tag border border-border bg-background';

function PhotoThumbnail({ receipt }: { receipt: ReceiptView }): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const uri = useReceiptImage(receipt.id, 'thumbnail').data;
  function openViewer(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }
  return (
    <>
      <Touchable aria-label={t('expenses.file.viewPhoto')} onPress={openViewer} className={THUMBNAIL_CLASSES}>
        {uri ? (
          <Image source={{ uri }} style={{ width: '100%', height: '100%' }} />
        ) : (
          <Icon name="image" size={24} />
        )}
        <View className="absolute bottom-0 right-0 rounded-tl-tag bg-scrim/60 p-0.5">
          <Icon name="zoom-in" size={14} color="on-header" />
        </View>
      </Touchable>
      {isOpen && <ReceiptViewer receipt={receipt} onClose={() => setIsOpen(false)} />}
    </>
  );
}

function PdfThumbnail({ receipt }: { receipt: ReceiptView }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const share = useShareReceipt(receipt.id);
  function sharePdf(): void {
    share.mutate();
  }
  return (
    <>
      <Touchable
        aria-label={t('expenses.file.openPdf')}
        disabled={share.isPending}
        onPress={sharePdf}
        className={THUMBNAIL_CLASSES}
      >
        {share.isPending ? (
          <ActivityIndicator color={colors.primary} />
        ) : (
          <Icon name="description" size={24} color="primary" />
        )}
        <Text maxFontSizeMultiplier={1} className="font-bold text-caption text-primary">
          {t('expenses.file.pdf')}
        </Text>
      </Touchable>
      {share.error && (
        <Sheet title={t('common.errors.title')} onClose={share.reset}>
          <ErrorBanner error={share.error} onRetry={sharePdf} />
        </Sheet>
      )}
    </>
  );
}

/** Opens a photo in the viewer and a PDF in the share sheet. */
export function ReceiptThumbnail({ receipt }: { receipt: ReceiptView }): ReactNode {
  return receipt.content_type === 'application/pdf' ? (
    <PdfThumbnail receipt={receipt} />
  ) : (
    <PhotoThumbnail receipt={receipt} />
  );
}
