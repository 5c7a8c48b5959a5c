import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { api } from '@/api/client';
import type { BankLayout, PaymentBatchDetail } from '@/api/schema';
import { Card } from '@/components/card';
import { ConfirmSheet } from '@/components/confirm-sheet';
import { TextField } from '@/components/form/text-field';
import { ListRow } from '@/components/list-row';
import { ShareButton } from '@/components/share-button';
import { Text } from '@/components/text';
import { useTranslation } from '@/locales/use-translation';
import { createRecentStore } from '@/session/create-recent-store';

import type { BatchSheetProps } from './batch-sheets';

const LAYOUTS: BankLayout[] = ['cmb', 'icbc', 'generic'];
const MAX_PAYER_COUNT = 50;
// An empty number leaves the file's column empty.
const ACCOUNT_NUMBER_PATTERN = /^(\d{10,30})?$/;

const payingAccounts = createRecentStore<{ payerName: string; number: string }>(
  'recent-paying-accounts',
  MAX_PAYER_COUNT,
  ({ payerName }) => payerName,
);

function usePayingAccount(batch: PaymentBatchDetail): string {
  return payingAccounts.useItems().find(({ payerName }) => payerName === batch.payer_name)?.number ?? '';
}

export function PayingAccountSheet({ batch, onClose }: BatchSheetProps): ReactNode {
  const { t } = useTranslation();
  const savedNumber = usePayingAccount(batch);
  const [text, setText] = useState(savedNumber);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const number = text.replace(/[\s-]/g, '');
  const isValid = ACCOUNT_NUMBER_PATTERN.test(number);
  function saveAccount(): void {
    setIsSubmitted(true);
    if (!isValid) return;
    payingAccounts.addItem({ payerName: batch.payer_name, number });
    onClose();
  }
  return (
    <ConfirmSheet
      title={t('payments.batch.payingAccount')}
      message={t('payments.batch.payingAccountNote', { name: batch.payer_name })}
      confirmTitle={t('common.save')}
      hasChanges={text !== savedNumber}
      onConfirm={saveAccount}
      onClose={onClose}
    >
      <TextField
        label={t('payments.account.fields.number')}
        error={isSubmitted && !isValid ? t('payments.batch.invalidAccount') : undefined}
        inputMode="numeric"
        autoComplete="off"
        value={text}
        onChangeText={setText}
      />
    </ConfirmSheet>
  );
}

export interface BankFileCardProps {
  batch: PaymentBatchDetail;
  onEditAccount(): void;
}

export function BankFileCard({ batch, onEditAccount }: BankFileCardProps): ReactNode {
  const { t } = useTranslation();
  const number = usePayingAccount(batch);
  return (
    <Card title={t('payments.batch.fileTitle')}>
      <Text className="-mt-2 text-caption text-muted">{t('payments.batch.fileNote')}</Text>
      <View className="-mx-4 -my-2">
        <ListRow
          icon="account-balance"
          title={t('payments.batch.payingAccount')}
          subtitle={number || t('payments.batch.noPayingAccount')}
          onPress={onEditAccount}
        />
      </View>
      <View className="flex-row flex-wrap items-end gap-2">
        {LAYOUTS.map((layout) => (
          <ShareButton
            key={layout}
            size="small"
            className="grow"
            title={t(`payments.layouts.${layout}`)}
            downloadFile={() =>
              api.download('/admin/payment-batches/{payment_batch_id}/file', {
                path: { payment_batch_id: batch.id },
                query: { layout, paying_account: number || undefined },
              })
            }
          />
        ))}
      </View>
    </Card>
  );
}
