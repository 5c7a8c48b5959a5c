import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import type { BatchResult, InboxItem } from '@/api/schema';
import { ConfirmSheet } from '@/components/confirm-sheet';
import { ListRow } from '@/components/list-row';
import { OptionRow } from '@/components/option-row';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { showToast } from '@/components/toast';
import { formatMoney } from '@/lib/money';
import { useTranslation } from '@/locales/use-translation';

import { useApproveBatch } from './queries';

interface BatchSheetProps {
  /** Fixed while the sheet is open, so that a request which arrives meanwhile is not approved unseen. */
  approvals: InboxItem[];
  onClose(): void;
}

export function BatchSheet({ approvals, onClose }: BatchSheetProps): ReactNode {
  const { t, localize } = useTranslation();
  const [skippedIds, setSkippedIds] = useState<string[]>([]);
  const mutation = useApproveBatch();
  const selected = approvals.filter(({ id }) => !skippedIds.includes(id));
  const totalFen = selected.reduce((sum, approval) => sum + approval.amount_fen, 0);

  function closeIfComplete({ approved_count: count, failures }: BatchResult): void {
    if (failures.length > 0) return;
    showToast(t('approvals.batch.done', { count }));
    onClose();
  }

  if (mutation.data?.failures.length) {
    const { approved_count: approved, failures } = mutation.data;
    return (
      <Sheet title={t('approvals.batch.partial', { approved, failed: failures.length })} onClose={onClose}>
        <View className="-mx-4">
          {approvals.map(({ id, requester, title }) => {
            const failure = failures.find(({ approval_id: failedId }) => failedId === id);
            return (
              failure && (
                <ListRow
                  key={id}
                  icon="warning"
                  tone="warning"
                  title={`${requester.name} · ${localize(title)}`}
                  subtitle={localize(failure.message)}
                />
              )
            );
          })}
        </View>
      </Sheet>
    );
  }
  return (
    <ConfirmSheet
      title={t('approvals.batch.title')}
      confirmTitle={t('approvals.batch.confirm', { count: selected.length, amount: formatMoney(totalFen) })}
      isDisabled={selected.length === 0}
      mutation={mutation}
      onConfirm={() =>
        mutation.mutate(
          selected.map(({ id }) => id),
          { onSuccess: closeIfComplete },
        )
      }
      onClose={onClose}
    >
      <View>
        {approvals.map(({ id, requester, kind, title, amount_fen: amountFen }) => {
          const isSkipped = skippedIds.includes(id);
          return (
            <OptionRow
              key={id}
              control="checkbox"
              label={requester.name}
              description={`${t(`approvals.kinds.${kind}`)} · ${localize(title)}`}
              trailing={
                <Text isTabular className="font-bold text-row text-primary">
                  {formatMoney(amountFen)}
                </Text>
              }
              isSelected={!isSkipped}
              onPress={() =>
                setSkippedIds(isSkipped ? skippedIds.filter((other) => other !== id) : [...skippedIds, id])
              }
            />
          );
        })}
      </View>
    </ConfirmSheet>
  );
}
