import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import type { ReceiptView } from '@/api/schema';
import { ErrorBanner } from '@/components/banner';
import { HeaderButton } from '@/components/header';
import { QueryContent } from '@/components/query-content';
import { ScrollContent } from '@/components/scroll-content';
import { SegmentedControl } from '@/components/segmented-control';
import { EmptyState } from '@/components/states';
import { Text } from '@/components/text';
import { useTranslation } from '@/locales/use-translation';

import { FullScreenModal } from './full-screen-modal';
import { InvoiceCard } from './invoice-card';
import { useReceiptImage, useShareReceipt } from './queries';
import { ZoomableImage } from './zoomable-image';

const TABS = ['image', 'fields'] as const;

function ReceiptPages({ receipt }: { receipt: ReceiptView }): ReactNode {
  const { t } = useTranslation();
  const [pageIndex, setPageIndex] = useState(0);
  const query = useReceiptImage(receipt, pageIndex + 1);
  const pageCount = receipt.page_count ?? 1;
  const movePage = (offset: number): void => setPageIndex((pageIndex + offset + pageCount) % pageCount);
  return (
    <>
      {pageCount > 1 && (
        <View className="flex-row items-center justify-center gap-4 bg-header pb-3">
          <HeaderButton
            icon="chevron-left"
            label={t('expenses.viewer.previousPage')}
            onPress={() => movePage(-1)}
          />
          <Text isTabular className="font-semibold text-on-header">
            {t('expenses.viewer.page', { number: pageIndex + 1, total: pageCount })}
          </Text>
          <HeaderButton
            icon="chevron-right"
            label={t('expenses.viewer.nextPage')}
            onPress={() => movePage(1)}
          />
        </View>
      )}
      <QueryContent key={pageIndex} query={query}>
        {(uri) => (
          <ZoomableImage
            uri={uri}
            label={t('expenses.viewer.title')}
            aspectRatio={(receipt.width ?? 1) / (receipt.height ?? 1)}
          />
        )}
      </QueryContent>
    </>
  );
}

export function ReceiptViewer({ receipt, onClose }: { receipt: ReceiptView; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const share = useShareReceipt(receipt.id);
  const hasImage = receipt.content_type === 'image/jpeg' || receipt.content_type === 'application/pdf';
  const [tab, setTab] = useState<(typeof TABS)[number]>(hasImage ? 'image' : 'fields');
  const shareOriginal = (): void => void (share.isPending || share.mutate());
  return (
    <FullScreenModal
      title={t('expenses.viewer.title')}
      action={<HeaderButton icon="ios-share" label={t('expenses.viewer.share')} onPress={shareOriginal} />}
      onClose={onClose}
    >
      {share.error && (
        <View className="p-4">
          <ErrorBanner error={share.error} onRetry={shareOriginal} />
        </View>
      )}
      {hasImage && receipt.invoice && (
        <View className="bg-surface px-4 py-2">
          <SegmentedControl
            options={TABS.map((value) => ({ value, label: t(`expenses.viewer.tabs.${value}`) }))}
            value={tab}
            onChange={setTab}
          />
        </View>
      )}
      {tab === 'image' ? (
        <ReceiptPages receipt={receipt} />
      ) : (
        <ScrollContent>
          {receipt.invoice ? (
            <InvoiceCard invoice={receipt.invoice} />
          ) : (
            <EmptyState
              icon="description"
              title={t('expenses.viewer.nothingRead')}
              action={{ title: t('expenses.viewer.openElsewhere'), onPress: shareOriginal }}
            />
          )}
        </ScrollContent>
      )}
    </FullScreenModal>
  );
}
