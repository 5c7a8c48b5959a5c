import { randomUUID } from 'expo-crypto';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { useIsOnline } from '@/api/use-is-online';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { PagedList } from '@/components/card-list';
import { ConfirmSheet } from '@/components/confirm-sheet';
import { Header } from '@/components/header';
import { BottomBar, Screen } from '@/components/screen';
import { EmptyState } from '@/components/states';
import { Text } from '@/components/text';
import { showWarningToast } from '@/components/toast';
import { useTranslation } from '@/locales/use-translation';
import type { ScreenProps } from '@/navigation/routes';

import { InboxRow } from './inbox-row';
import { useDeleteReceipt, useInbox } from '../receipts/queries';
import { ReceiptSources } from '../receipts/receipt-sources';
import { UploadStatus } from '../receipts/upload-status';
import { isInProgress, type ReceiptUploads, useReceiptUploads } from '../receipts/use-receipt-uploads';

function DeletionSheet({ receiptId, onClose }: { receiptId: string; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const deletion = useDeleteReceipt(receiptId);
  return (
    <ConfirmSheet
      isDestructive
      title={t('expenses.inbox.deletionTitle')}
      message={t('expenses.inbox.deletionMessage')}
      confirmTitle={t('common.delete')}
      mutation={deletion}
      onConfirm={() => deletion.mutate(undefined, { onSuccess: onClose })}
      onClose={onClose}
    />
  );
}

function UploadCards({ uploads }: { uploads: ReceiptUploads }): ReactNode {
  const { t } = useTranslation();
  return Object.entries(uploads.uploadsByKey).map(
    ([key, upload]) =>
      upload && (
        <Card key={key} className="gap-2 p-3">
          <View className="flex-row items-center gap-2">
            <Text numberOfLines={1} className="flex-1 font-medium">
              {upload.file.name}
            </Text>
            {!isInProgress(upload) && (
              <Button
                variant="link"
                size="small"
                className="-my-3 -mr-2"
                title={t('expenses.inbox.dismiss')}
                onPress={() => uploads.dismissUpload(key)}
              />
            )}
          </View>
          <UploadStatus upload={upload} onRetry={() => uploads.startUpload(key, upload.file)} />
        </Card>
      ),
  );
}

export function ReceiptInboxScreen({ navigation }: ScreenProps<'ReceiptInbox'>): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const query = useInbox();
  const uploads = useReceiptUploads(async (_key, receipt) => {
    const { data, isSuccess } = await query.refetch();
    // The server returns the stored receipt for a file that it has, which can be in a claim.
    if (isSuccess && !data.some(({ id }) => id === receipt.id))
      showWarningToast(t('expenses.inbox.addedBefore'));
  });
  const [receiptIdToDelete, setReceiptIdToDelete] = useState<string | null>(null);
  const receipts = query.data ?? [];
  // Outside the list, whose header remounts when the first row arrives and would close an open camera.
  const sources = (
    <View className="border-b border-border bg-surface p-3">
      <ReceiptSources onPick={(files) => files.forEach((file) => uploads.startUpload(randomUUID(), file))} />
    </View>
  );
  return (
    <Screen header={<Header title={t('expenses.inbox.title')} />}>
      {isOnline && sources}
      <PagedList
        query={query}
        header={
          Object.values(uploads.uploadsByKey).some(Boolean) ? (
            <View className="gap-3">
              <UploadCards uploads={uploads} />
            </View>
          ) : undefined
        }
        renderItem={(receipt) => (
          <Card className="p-0">
            <InboxRow receipt={receipt} action="delete" onPress={() => setReceiptIdToDelete(receipt.id)} />
          </Card>
        )}
        empty={
          <EmptyState
            icon="inbox"
            title={t('expenses.inbox.empty')}
            message={t('expenses.inbox.emptyHint')}
          />
        }
      />
      {receipts.length > 0 && (
        <BottomBar>
          <Button
            title={t('expenses.inbox.claim', { count: receipts.length })}
            isDisabled={!isOnline || Object.values(uploads.uploadsByKey).some(isInProgress)}
            onPress={() => navigation.replace('ClaimForm', { receipts })}
          />
        </BottomBar>
      )}
      {receiptIdToDelete && (
        <DeletionSheet receiptId={receiptIdToDelete} onClose={() => setReceiptIdToDelete(null)} />
      )}
    </Screen>
  );
}
