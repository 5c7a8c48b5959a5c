import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { TravelType } from '@/api/schema';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { Card, Divider } from '@/components/card';
import { DetailRow } from '@/components/detail-row';
import { IconSquare } from '@/components/icon';
import { Text } from '@/components/text';
import { useOtherTraveller } from '@/features/offers/booking';
import { type TranslationKey, useTranslation } from '@/locales/use-translation';
import { useProfile } from '@/session/profile-context';

import type { AnyCheckout } from './checkout-terms';

const TRAVELLER_LABELS: Record<TravelType, TranslationKey> = {
  flight: 'checkout.passenger.title',
  hotel: 'checkout.passenger.guest',
  train: 'checkout.passenger.title',
  car: 'checkout.passenger.title',
  meal: 'checkout.passenger.host',
};

/** Who travels, and the trip and cost centre that the order is charged to. */
export function TravellerCard({ type, checkout }: { type: TravelType; checkout: AnyCheckout }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const profile = useProfile();
  const employee = useOtherTraveller();
  const { passenger, trip, cost_centre_name } = checkout;
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <IconSquare name="person" />
        <View className="flex-1">
          <Text className="text-caption text-muted">{t(TRAVELLER_LABELS[type])}</Text>
          <Text className="font-bold text-button">{(employee ?? profile).name}</Text>
        </View>
        {passenger && !employee && (
          <Button
            variant="link"
            size="small"
            className="-mx-3 -my-1 px-3"
            title={t('common.edit')}
            accessibilityLabel={t('checkout.passenger.edit')}
            onPress={() => navigation.navigate('TravellerDetails')}
          />
        )}
      </View>
      {passenger && (
        <>
          <DetailRow label={t('checkout.passenger.legalName')} value={passenger.document.masked_legal_name} />
          <DetailRow
            label={t(`travel.documentTypes.${passenger.document.type}`)}
            value={passenger.document.masked_number}
          />
        </>
      )}
      {passenger?.masked_mobile ? (
        <DetailRow label={t('checkout.passenger.mobile')} value={passenger.masked_mobile} />
      ) : null}
      {type === 'train' && <Banner tone="primary" icon="badge" message={t('checkout.train.boarding')} />}
      <Divider className="-mx-4" />
      <DetailRow label={t('checkout.billing.trip')} value={trip?.purpose ?? t('checkout.billing.noTrip')} />
      <DetailRow label={t('checkout.billing.costCentre')} value={cost_centre_name ?? t('common.none')} />
    </Card>
  );
}
