import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { DisruptionView, OrderView } from '@/api/schema';
import { useIsOnline } from '@/api/use-is-online';
import { ErrorBanner } from '@/components/banner';
import { Button } from '@/components/button';
import { Card, Divider } from '@/components/card';
import { Icon } from '@/components/icon';
import { ListRow } from '@/components/list-row';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { getOfferName, getStartTime, summarizeDetails } from '@/features/offers/describe-details';
import { TRAVEL_ICONS } from '@/features/offers/travel-types';
import { getFlightStatus } from '@/features/orders/delay-notice';
import { CallButton } from '@/features/places/call-button';
import { useSupportContacts } from '@/features/support/queries';
import { type Translator, useTranslation } from '@/locales/use-translation';

import { useDismissDisruption } from './queries';
import { ReplacementList } from './replacement-list';

function describeDisruption(
  translator: Translator,
  { order, delayed_order: delayedOrder }: DisruptionView,
): { title: string; message: string } {
  const { t, localize, formatLocalTime } = translator;
  const { details } = order.offer;
  const name = getOfferName(translator, details);
  const time = formatLocalTime(getStartTime(details));
  const arrivalTime = delayedOrder && getFlightStatus(delayedOrder)?.estimated_arrival_time;
  if (delayedOrder && arrivalTime) {
    return {
      title: t('home.disruption.missedTitle', { name }),
      message: t('home.disruption.missed', {
        delayed: getOfferName(translator, delayedOrder.offer.details),
        arrival: formatLocalTime(arrivalTime),
        name,
        time,
      }),
    };
  }
  const subject =
    details.type === 'hotel'
      ? localize(details.hotel.city.name)
      : summarizeDetails(translator, details).title;
  return {
    title: t(details.type === 'hotel' ? 'home.disruption.stayTitle' : 'home.disruption.cancelledTitle', {
      name,
    }),
    message: t('home.disruption.cancelled', { subject, time }),
  };
}

function AffectedOrderRow({ order }: { order: OrderView }): ReactNode {
  const translator = useTranslation();
  const navigation = useNavigation();
  const { details } = order.offer;
  return (
    <ListRow
      icon={TRAVEL_ICONS[order.type]}
      tone="warning"
      title={summarizeDetails(translator, details).title}
      subtitle={translator.t(
        order.type === 'hotel' ? 'home.disruption.affectedStay' : 'home.disruption.affectedRide',
        {
          time: translator.formatLocalTime(getStartTime(details)),
        },
      )}
      onPress={() => navigation.navigate('OrderDetail', { orderId: order.id })}
    />
  );
}

export function DisruptionCard({ disruption }: { disruption: DisruptionView }): ReactNode {
  const translator = useTranslation();
  const { t } = translator;
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { order, affected_orders: affectedOrders } = disruption;
  const { title, message } = describeDisruption(translator, disruption);
  const hotline = useSupportContacts().data?.hotline;
  const dismissal = useDismissDisruption(order.id);
  return (
    <Card className="gap-0 border-error p-0">
      <Touchable
        onPress={() => navigation.navigate('OrderDetail', { orderId: order.id })}
        className="flex-row gap-2.5 bg-error p-4"
      >
        <Icon name="error" size={24} color="on-primary" />
        <View className="flex-1 gap-0.5">
          <Text className="font-bold text-title text-on-primary">{title}</Text>
          <Text className="text-on-primary">{message}</Text>
        </View>
      </Touchable>
      <ReplacementList disruption={disruption} />
      {affectedOrders.length > 0 && (
        <>
          <Divider />
          <Text role="heading" className="px-4 pt-3 font-semibold text-muted">
            {t('home.disruption.affected')}
          </Text>
          {affectedOrders.map((affected) => (
            <AffectedOrderRow key={affected.id} order={affected} />
          ))}
        </>
      )}
      <Divider />
      <View className="gap-2 p-4">
        <ErrorBanner error={dismissal.error} />
        <View className="flex-row flex-wrap justify-center gap-2">
          {hotline ? (
            <CallButton
              variant="outline"
              className="grow"
              phone={hotline}
              title={t('home.disruption.hotline', { phone: hotline })}
            />
          ) : (
            <Button
              variant="outline"
              size="small"
              icon="support-agent"
              className="grow"
              title={t('home.disruption.support')}
              onPress={() => navigation.navigate('Support')}
            />
          )}
          <Button
            variant="link"
            size="small"
            title={t('home.disruption.dismiss')}
            isDisabled={!isOnline}
            isLoading={dismissal.isPending}
            onPress={() => dismissal.mutate()}
          />
        </View>
      </View>
    </Card>
  );
}
