import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Checkout, TravelType } from '@/api/schema';
import { Button } from '@/components/button';
import { Card, Divider } from '@/components/card';
import { DetailRow } from '@/components/detail-row';
import { IconSquare } from '@/components/icon';
import { Pill } from '@/components/pill';
import { Text } from '@/components/text';
import { useIsNarrow } from '@/components/text-scale';
import { PointsTag, PolicyTag } from '@/features/policy/policy-tags';
import { getFirst, listDistinct } from '@/lib/lists';
import { formatMoney } from '@/lib/money';
import { type TranslationKey, useTranslation } from '@/locales/use-translation';
import { useProfile } from '@/session/profile-context';

import { sumCompanyPaidFen } from './checkout-terms';

const TRAVELLER_LABELS: Record<TravelType, TranslationKey> = {
  flight: 'checkout.passenger.title',
  hotel: 'checkout.passenger.guest',
  train: 'checkout.passenger.title',
  car: 'checkout.passenger.title',
  meal: 'checkout.passenger.host',
};

/** One traveller's part of a group's booking. */
function TravellerShare({ orders }: { orders: Checkout[] }): ReactNode {
  const { t } = useTranslation();
  const verdict = {
    in_policy: orders.every((order) => order.verdict.in_policy),
    points: orders.reduce((total, order) => total + order.verdict.points, 0),
  };
  return (
    <>
      <DetailRow label={t('checkout.billing.share')} value={formatMoney(sumCompanyPaidFen(orders))} />
      <View className="flex-row flex-wrap gap-1.5">
        <PolicyTag verdict={verdict} />
        {orders.some((order) => order.needs_approval) && (
          <Pill tone="warning" label={t('checkout.billing.needsApproval')} />
        )}
        <PointsTag verdict={verdict} />
      </View>
    </>
  );
}

/** Who travels, and the trip and cost centre that their `orders` are charged to. */
export function TravellerCard({ orders, isInGroup }: { orders: Checkout[]; isInGroup: boolean }): ReactNode {
  const { t, formatList } = useTranslation();
  const navigation = useNavigation();
  const { traveller, offer } = getFirst(orders);
  const isNarrow = useIsNarrow();
  const isUser = useProfile().id === traveller.id;
  const passengers = listDistinct(
    orders.flatMap((order) => order.passenger ?? []),
    ({ document }) => document.type,
  );
  const passenger = passengers.at(0);
  const formatDistinct = (values: string[]): string => formatList([...new Set(values)]);

  function openDetails(): void {
    if (isUser) navigation.navigate('TravellerDetails');
    else navigation.navigate('GuestForm', { guestId: traveller.id });
  }

  return (
    <Card>
      <View className="flex-row items-center gap-3">
        {!isNarrow && <IconSquare name={traveller.is_guest ? 'person-outline' : 'person'} />}
        <View className="flex-1">
          <Text className="text-caption text-muted">
            {t(traveller.is_guest ? 'travellers.guests.yours' : TRAVELLER_LABELS[offer.details.type])}
          </Text>
          <Text className="font-bold text-button">{traveller.name}</Text>
        </View>
        {passenger && (isUser || traveller.is_guest) && (
          <Button
            variant="link"
            size="small"
            className="-mx-3 -my-1 px-3"
            title={t('common.edit')}
            accessibilityLabel={t('checkout.passenger.edit')}
            onPress={openDetails}
          />
        )}
      </View>
      {passenger && (
        <DetailRow label={t('checkout.passenger.legalName')} value={passenger.document.masked_legal_name} />
      )}
      {passengers.map(({ document: { type, masked_number } }) => (
        <DetailRow key={type} label={t(`travel.documentTypes.${type}`)} value={masked_number} />
      ))}
      {passenger?.masked_mobile ? (
        <DetailRow label={t('checkout.passenger.mobile')} value={passenger.masked_mobile} />
      ) : null}
      <Divider className="-mx-4" />
      {!traveller.is_guest && (
        <DetailRow
          label={t('checkout.billing.trip')}
          value={formatDistinct(orders.map(({ trip }) => trip?.purpose ?? t('checkout.billing.noTrip')))}
        />
      )}
      <DetailRow
        label={t('checkout.billing.costCentre')}
        value={formatDistinct(orders.map((order) => order.cost_centre_name ?? t('common.none')))}
      />
      {isInGroup && <TravellerShare orders={orders} />}
    </Card>
  );
}
