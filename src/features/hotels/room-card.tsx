import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';

import { Card, Divider } from '@/components/card';
import { Icon, type IconName, IconSquare } from '@/components/icon';
import { Text } from '@/components/text';
import { BookButton } from '@/features/offers/book-button';
import { RateTags } from '@/features/offers/rate-tags';
import { describePoints } from '@/features/policy/describe-policy';
import { PolicyTag } from '@/features/policy/policy-tags';
import { formatMoney } from '@/lib/money';
import { useTranslation } from '@/locales/use-translation';
import { mergeClasses } from '@/theme/merge-classes';
import { type Tone, TONES } from '@/theme/tones';

import { getCancellationTerms } from './cancellation-terms';
import type { HotelOffer, RoomRates } from './filter-hotels';
import { NightlyPrice } from './nightly-price';

interface RateSelection {
  /** When the offers were fetched, in epoch milliseconds. Fee tiers that ended earlier are ignored. */
  fetchedAt: number;
  onSelect(offerId: string): void;
}

function RateTerm({ icon, text, tone }: { icon: IconName; text: string; tone: Tone }): ReactNode {
  return (
    <View className="shrink flex-row gap-1.5">
      <Icon name={icon} size={15} color={TONES[tone].color} />
      <Text className={mergeClasses('shrink text-caption', TONES[tone].text)}>{text}</Text>
    </View>
  );
}

function RateRow({ view, fetchedAt, onSelect }: RateSelection & { view: HotelOffer }): ReactNode {
  const translator = useTranslation();
  const { t, localize, formatLocalTime } = translator;
  const { offer, verdict } = view;
  const { has_breakfast: hasBreakfast, night_count: nightCount } = offer.details;
  const terms = getCancellationTerms(offer, fetchedAt);
  const points = describePoints(translator, verdict);
  const isFree = terms.kind === 'free';
  return (
    <View className="gap-2">
      <View className="gap-1">
        <View className="flex-row items-center gap-3">
          <Text className="flex-1 font-semibold text-row">{localize(offer.supplier.name)}</Text>
          <NightlyPrice verdict={verdict} />
        </View>
        <View className="flex-row flex-wrap-reverse gap-x-3 gap-y-1">
          <RateTerm
            icon={hasBreakfast ? 'free-breakfast' : 'no-meals'}
            text={t(hasBreakfast ? 'hotels.breakfast' : 'hotels.noBreakfast')}
            tone={hasBreakfast ? 'success' : 'muted'}
          />
          <Text isTabular className="ml-auto text-caption text-muted">
            {t('hotels.detail.total', { count: nightCount, price: formatMoney(offer.price_fen) })}
          </Text>
        </View>
        <RateTerm
          icon={isFree ? 'event-available' : 'event-busy'}
          text={t(`hotels.cancellation.${terms.kind}`, isFree ? { time: formatLocalTime(terms.until) } : {})}
          tone={isFree ? 'success' : 'muted'}
        />
        {points && <RateTerm icon="stars" text={points} tone="accent" />}
      </View>
      <View className="flex-row items-center gap-3">
        <View className="flex-1 flex-row flex-wrap gap-1.5">
          <PolicyTag verdict={verdict} />
          <RateTags offer={offer} />
        </View>
        <BookButton
          isInPolicy={verdict.in_policy}
          title={t('hotels.detail.book')}
          accessibilityLabel={t('hotels.detail.bookAtPrice', { price: formatMoney(verdict.unit_price_fen) })}
          onPress={() => onSelect(view.id)}
        />
      </View>
    </View>
  );
}

/** A room, and each supplier's rate for it. */
export function RoomCard({ room, views, ...selection }: RoomRates & RateSelection): ReactNode {
  const { t, localize } = useTranslation();
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <IconSquare name="king-bed" size="card" />
        <View className="flex-1 gap-0.5">
          <Text role="heading" className="font-bold text-button">
            {localize(room.name)}
          </Text>
          <Text className="text-caption text-muted">
            {localize(room.bed)} · {t('hotels.detail.roomArea', { area: room.area_square_metres })}
          </Text>
        </View>
      </View>
      {views.map((view, index) => (
        <Fragment key={view.id}>
          <Divider className={index === 0 ? '-mx-4' : undefined} />
          <RateRow view={view} {...selection} />
        </Fragment>
      ))}
    </Card>
  );
}
