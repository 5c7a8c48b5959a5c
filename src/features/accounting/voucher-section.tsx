import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import type { MonthEnd, PendingVouchers, VoucherExportView } from '@/api/schema';
import { useIsOnline } from '@/api/use-is-online';
import { ErrorBanner } from '@/components/banner';
import { Button } from '@/components/button';
import { ListRow, RowGroup } from '@/components/list-row';
import { Pill } from '@/components/pill';
import { Section } from '@/components/section';
import { Text } from '@/components/text';
import { useIsNarrow } from '@/components/text-scale';
import { formatMoney } from '@/lib/money';
import { useTranslation } from '@/locales/use-translation';

import { ExportSheet } from './export-sheet';
import { useCreateExport } from './queries';

export function VoucherSection({ monthEnd }: { monthEnd: MonthEnd }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const isNarrow = useIsNarrow();
  const createExport = useCreateExport();
  const [openExport, setOpenExport] = useState<VoucherExportView | null>(null);
  const { month, pending_vouchers: pendingVouchers, exports } = monthEnd;
  const formatTitle = ({ source, total_fen }: PendingVouchers | VoucherExportView): string =>
    `${t(`accounting.sources.${source}`)} · ${formatMoney(total_fen)}`;

  function renderPending(pending: PendingVouchers): ReactNode {
    const { source, legal_entity_id } = pending;
    const isRequested =
      createExport.variables?.source === source && createExport.variables.legal_entity_id === legal_entity_id;
    return (
      <View key={`${source} ${legal_entity_id}`} className="flex-row flex-wrap items-center gap-3 px-4 py-3">
        <View className="shrink grow-[100] gap-0.5">
          <Text className="font-medium text-row">{formatTitle(pending)}</Text>
          <Text className="text-caption text-muted">{pending.entity_name}</Text>
        </View>
        <Button
          size="small"
          className="grow"
          title={t('accounting.vouchers.create')}
          accessibilityLabel={`${t('accounting.vouchers.create')}: ${formatTitle(pending)}, ${pending.entity_name}`}
          isLoading={createExport.isPending && isRequested}
          isDisabled={!isOnline || createExport.isPending}
          onPress={() =>
            createExport.mutate({ source, month, legal_entity_id }, { onSuccess: setOpenExport })
          }
        />
      </View>
    );
  }

  function renderExport(item: VoucherExportView): ReactNode {
    const status = t(item.voided_at ? 'accounting.vouchers.voided' : 'accounting.vouchers.exported');
    return (
      <ListRow
        key={item.id}
        title={formatTitle(item)}
        subtitle={`${item.reference} · ${item.entity_name}`}
        value={isNarrow ? status : undefined}
        trailing={!isNarrow && <Pill tone={item.voided_at ? 'muted' : 'success'} label={status} />}
        onPress={item.voided_at ? undefined : () => setOpenExport(item)}
      />
    );
  }

  return (
    <Section
      title={t('accounting.vouchers.title')}
      action={{
        title: t('admin.accountMapping.title'),
        onPress: () => navigation.navigate('AccountMapping'),
      }}
    >
      <ErrorBanner error={createExport.error} />
      <RowGroup>
        {pendingVouchers.map(renderPending)}
        {exports.map(renderExport)}
        {pendingVouchers.length + exports.length === 0 && (
          <ListRow title={t('accounting.vouchers.empty')} subtitle={t('accounting.vouchers.emptyHint')} />
        )}
      </RowGroup>
      {openExport && <ExportSheet voucherExport={openExport} onClose={() => setOpenExport(null)} />}
    </Section>
  );
}
