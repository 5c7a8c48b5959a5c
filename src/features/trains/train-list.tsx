import { useNavigation } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useCallback, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/button';
import { Text } from '@/components/text';
import { OfferList, type OfferListProps } from '@/features/offers/offer-list';
import { useSelectOffer } from '@/features/offers/use-select-offer';
import { useTranslation } from '@/locales/use-translation';
import type { BookingPurpose } from '@/navigation/routes';

import type { Train, Transfer } from './filter-trains';
import { TrainCard } from './train-card';
import { TransferCard } from './transfer-card';

/** Keeps the waitlists of the direct trains within a short scroll. */
const COLLAPSED_TRANSFER_COUNT = 2;

type Row = { id: string } & (
  | { kind: 'heading'; title: string; hint: string }
  | { kind: 'transfer'; transfer: Transfer }
  | { kind: 'expand' }
  | { kind: 'train'; train: Train }
);

interface TrainListProps extends BookingPurpose, Omit<OfferListProps<Row>, 'items' | 'renderItem'> {
  trains: Train[];
  transfers: Transfer[];
  /** Whether the unfiltered results have a direct train. */
  hasDirectTrain: boolean;
}

/** The transfers, if there are any, and then the direct trains. */
export function TrainList({
  trains,
  transfers,
  hasDirectTrain,
  changeOrderId,
  ...listProps
}: TrainListProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const selectOffer = useSelectOffer({ changeOrderId });
  const selectTransfer = useCallback(
    (transferId: string) => navigation.navigate('TransferCheckout', { transferId }),
    [navigation],
  );
  const [isExpanded, setIsExpanded] = useState(false);

  const rows: Row[] = [];
  if (transfers.length > 0) {
    const hint = t(hasDirectTrain ? 'trains.transfers.noDirectSeat' : 'trains.transfers.noDirectTrain');
    const shownTransfers =
      isExpanded || trains.length === 0 ? transfers : transfers.slice(0, COLLAPSED_TRANSFER_COUNT);
    rows.push({ id: 'transfers', kind: 'heading', title: t('trains.transfers.title'), hint });
    rows.push(...shownTransfers.map((transfer): Row => ({ id: transfer.id, kind: 'transfer', transfer })));
    if (shownTransfers.length < transfers.length) rows.push({ id: 'expand', kind: 'expand' });
    if (trains.length > 0) {
      rows.push({
        id: 'direct',
        kind: 'heading',
        title: t('trains.direct.title'),
        hint: t('trains.direct.hint'),
      });
    }
  }
  rows.push(...trains.map((train): Row => ({ id: train.id, kind: 'train', train })));

  function renderRow(row: Row): ReactElement {
    switch (row.kind) {
      case 'heading':
        return (
          <View className="gap-0.5">
            <Text role="heading" className="font-bold text-title">
              {row.title}
            </Text>
            <Text className="text-muted">{row.hint}</Text>
          </View>
        );
      case 'transfer':
        return <TransferCard transfer={row.transfer} onSelect={selectTransfer} />;
      case 'expand':
        return (
          <Button
            variant="link"
            title={t('trains.transfers.showAll', { count: transfers.length })}
            onPress={() => setIsExpanded(true)}
          />
        );
      case 'train':
        return <TrainCard train={row.train} allowsWaitlist={!changeOrderId} onSelect={selectOffer} />;
    }
  }

  return <OfferList items={rows} renderItem={renderRow} {...listProps} />;
}
