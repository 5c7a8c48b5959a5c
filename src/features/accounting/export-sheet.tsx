import { type ReactNode, useState } from 'react';

import { api } from '@/api/client';
import type { VoucherExportView, VoucherLayout } from '@/api/schema';
import { ErrorBanner } from '@/components/banner';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { DetailRow } from '@/components/detail-row';
import { ShareButton } from '@/components/share-button';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { formatMoney } from '@/lib/money';
import { useTranslation } from '@/locales/use-translation';

import { useVoidExport } from './queries';

const LAYOUTS: VoucherLayout[] = ['kingdee', 'yonyou', 'generic'];

interface ExportSheetProps {
  voucherExport: VoucherExportView;
  onClose(): void;
}

export function ExportSheet({ voucherExport, onClose }: ExportSheetProps): ReactNode {
  const { t, formatInstant } = useTranslation();
  const voidExport = useVoidExport(voucherExport.id);
  const [isVoiding, setIsVoiding] = useState(false);
  const path = { export_id: voucherExport.id };
  // Both steps return a `Sheet`, because iOS cannot present one modal while it dismisses another.
  if (isVoiding) {
    const confirmVoiding = (): void => voidExport.mutate(undefined, { onSuccess: onClose });
    const footer = (
      <>
        <ErrorBanner error={voidExport.error} onRetry={confirmVoiding} />
        <Button
          variant="destructive"
          title={t('accounting.vouchers.void')}
          isLoading={voidExport.isPending}
          onPress={confirmVoiding}
        />
      </>
    );
    return (
      <Sheet
        title={t('accounting.vouchers.voidTitle', { reference: voucherExport.reference })}
        footer={footer}
        cancelTitle={t('common.cancel')}
        onClose={onClose}
      >
        <Text className="text-row text-muted">{t('accounting.vouchers.voidMessage')}</Text>
      </Sheet>
    );
  }
  return (
    <Sheet
      title={`${t(`accounting.sources.${voucherExport.source}`)} · ${voucherExport.reference}`}
      onClose={onClose}
    >
      <Card className="gap-2 bg-background p-3">
        <DetailRow label={t('accounting.vouchers.entity')} value={voucherExport.entity_name} />
        <DetailRow
          label={t('accounting.vouchers.created')}
          value={`${voucherExport.creator_name} · ${formatInstant(voucherExport.created_at)}`}
        />
        <DetailRow
          isTotal
          label={t('accounting.vouchers.count', { count: voucherExport.voucher_count })}
          value={formatMoney(voucherExport.total_fen)}
        />
      </Card>
      <Text className="text-caption text-muted">{t('accounting.vouchers.fileNote')}</Text>
      {LAYOUTS.map((layout) => (
        <ShareButton
          key={layout}
          size="small"
          title={t(`accounting.layouts.${layout}`)}
          downloadFile={() =>
            api.download('/admin/voucher-exports/{export_id}/file', { path, query: { layout } })
          }
        />
      ))}
      <Button
        variant="link"
        size="small"
        title={t('accounting.vouchers.void')}
        onPress={() => setIsVoiding(true)}
      />
    </Sheet>
  );
}
