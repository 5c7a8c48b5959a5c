import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import type { DisruptionView, OfferView, Replacements } from '@/api/schema';
import { useIsOnline } from '@/api/use-is-online';
import { Button } from '@/components/button';
import { QueryErrorBanner } from '@/components/query-error-banner';
import { Text } from '@/components/text';
import { formatArrivalTime, getOfferName } from '@/features/offers/describe-details';
import type { Details } from '@/features/offers/travel-types';
import { getChangeTextGroup } from '@/features/orders/order-status';
import { createChangeAction, createReplacementAction } from '@/features/orders/search-routes';
import { formatClockTime, getLocalDate } from '@/lib/dates';
import { formatMoney } from '@/lib/money';
import { type Translator, useTranslation } from '@/locales/use-translation';
import { useColors } from '@/theme/use-colors';

import { useReplacements } from './queries';

function describeReplacement(translator: Translator, details: Details): { title: string; caption: string } {
  const name = getOfferName(translator, details);
  if (details.type !== 'flight' && details.type !== 'train') {
    return { title: name, caption: details.type === 'hotel' ? translator.localize(details.room.name) : '' };
  }
  const departureTime = details.departure.local_time;
  const route =
    details.type === 'flight'
      ? `${details.departure.airport.id}–${details.arrival.airport.id}`
      : translator.localize(details.departure.station.name);
  return {
    title: `${formatClockTime(departureTime)} – ${formatArrivalTime(translator, details)}`,
    caption: `${translator.formatDate(getLocalDate(departureTime))} · ${name} · ${route}`,
  };
}

interface ReplacementRowProps {
  view: OfferView;
  /** Set if the offer would replace the held ticket, at a cost other than its price. */
  changeTitle?: string;
  onPress(): void;
}

function ReplacementRow({ view, changeTitle, onPress }: ReplacementRowProps): ReactNode {
  const translator = useTranslation();
  const isOnline = useIsOnline();
  const { t } = translator;
  const { title, caption: journey } = describeReplacement(translator, view.offer.details);
  const price = formatMoney(view.company_paid_fen);
  const caption = changeTitle ? `${journey}\n${t('home.disruption.newFare', { price })}` : journey;
  const actionTitle = changeTitle ?? `${t('home.disruption.book')} ${price}`;
  return (
    <View className="flex-row flex-wrap items-center gap-x-3 gap-y-1.5">
      <View accessible className="shrink grow-[100] basis-36">
        <Text isTabular className="font-bold text-button">
          {title}
        </Text>
        <Text className="text-caption text-muted">{caption}</Text>
      </View>
      <Button
        size="small"
        className="min-w-[112px] grow px-3"
        title={actionTitle}
        accessibilityLabel={`${actionTitle}, ${title}, ${caption}`}
        isDisabled={!isOnline}
        onPress={onPress}
      />
    </View>
  );
}

/** The closest in-policy offers. Each opens its checkout, or the change of the held ticket. */
export function ReplacementList({ disruption }: { disruption: DisruptionView }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { order } = disruption;
  const { data, error, refetch } = useReplacements(disruption);

  function openOffer({ is_change: isChange }: Replacements, offerId: string): void {
    const orderId = order.id;
    if (isChange)
      navigation.navigate('OrderChange', { booking: { changeOrderId: orderId }, orderId, offerId });
    else navigation.navigate('Checkout', { booking: {}, items: [{ offer_id: offerId }] });
  }

  function renderOffers(): ReactNode {
    if (!data && !isOnline) return <Text className="text-muted">{t('common.offline.booking')}</Text>;
    if (!data && error) return <QueryErrorBanner query={{ data, error, refetch }} />;
    if (!data)
      return <ActivityIndicator aria-label={t('common.loading')} className="h-16" color={colors.muted} />;
    if (data.offers.length === 0)
      return <Text className="text-muted">{t('home.disruption.noReplacement')}</Text>;
    const changeTitle = data.is_change ? t(`${getChangeTextGroup(order)}.action`) : undefined;
    return data.offers.map((view) => (
      <ReplacementRow
        key={view.id}
        view={view}
        changeTitle={changeTitle}
        onPress={() => openOffer(data, view.id)}
      />
    ));
  }

  return (
    <View className="gap-3 p-4">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
        <Text role="heading" className="shrink font-semibold text-muted">
          {t('home.disruption.replacements')}
        </Text>
        <Button
          variant="link"
          size="small"
          className="-mx-2 -my-3 px-2"
          title={t('home.disruption.allOptions')}
          onPress={() =>
            navigation.dispatch(data?.is_change ? createChangeAction(order) : createReplacementAction(order))
          }
        />
      </View>
      {renderOffers()}
    </View>
  );
}
