import { type ReactElement, type ReactNode, useCallback, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/button';
import { Text } from '@/components/text';
import { useBooking, useSelectItems, useSelectOffer } from '@/features/offers/booking';
import { OfferList, type OfferListProps } from '@/features/offers/offer-list';
import { useTranslation } from '@/locales/use-translation';

import type { Train, Transfer } from './filter-trains';
import { TrainRow } from './train-row';
import { TransferCard } from './transfer-card';

/** Keeps the waitlists of the direct trains within a short scroll. */
const COLLAPSED_TRANSFER_COUNT = 2;

type Row = { id: string } & (
  | { kind: 'heading'; title: string; hint: string }
  | { kind: 'transfer'; transfer: Transfer }
  | { kind: 'expand' }
  | { kind: 'train'; train: Train }
);

interface TrainListProps extends Omit<OfferListProps<Row>, 'items' | 'renderItem'> {
  trains: Train[];
  transfers: Transfer[];
  /** Whether the unfiltered results have a direct train. */
  hasDirectTrain: boolean;
}

/** The transfers, if there are any, and then the direct trains. */
export function TrainList({ trains, transfers, hasDirectTrain, ...listProps }: TrainListProps): ReactNode {
  const { t } = useTranslation();
  const booking = useBooking();
  const selectOffer = useSelectOffer();
  const selectItems = useSelectItems();
  const selectTransfer = useCallback(
    ({ legs }: Transfer) =>
      selectItems(legs.map(({ id }, index) => ({ offer_id: id, is_connection: index > 0 }))),
    [selectItems],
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
        return <TrainRow train={row.train} allowsWaitlist={!booking.changeOrderId} onSelect={selectOffer} />;
    }
  }

  return <OfferList items={rows} renderItem={renderRow} {...listProps} />;
}
