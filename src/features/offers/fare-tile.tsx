import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import type { OfferView } from '@/api/schema';
import { useIsOnline } from '@/api/use-is-online';
import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { useIsNarrow } from '@/components/text-scale';
import { Touchable } from '@/components/touchable';
import { describePoints, describeVerdict } from '@/features/policy/describe-policy';
import { formatMoney } from '@/lib/money';
import { useTranslation } from '@/locales/use-translation';
import { mergeClasses } from '@/theme/merge-classes';
import { type Tone, TONES } from '@/theme/tones';

export interface FareCaption {
  label: string;
  tone: Tone;
}

export function FareLine({ label, tone }: FareCaption): ReactNode {
  return <Text className={mergeClasses('shrink font-medium text-caption', TONES[tone].text)}>{label}</Text>;
}

interface FareTileProps extends PropsWithChildren {
  view: OfferView;
  /** Above the price. */
  heading?: FareCaption;
  /** Below the price. */
  availability?: FareCaption;
  accessibilityLabel: string;
  /** Undefined if the fare cannot be booked. */
  onSelect?(offerId: string): void;
  /** The compact tile of a `DepartureRow`, which shows the points itself. */
  isLead?: boolean;
}

/** A fare or a seat class, which a press books. `children` are its terms. */
export function FareTile({
  view,
  heading,
  availability,
  isLead,
  onSelect,
  ...props
}: FareTileProps): ReactNode {
  const translator = useTranslation();
  const { formatList } = translator;
  const isOnline = useIsOnline();
  const { verdict } = view;
  const price = formatMoney(view.offer.price_fen);
  const policy = describeVerdict(translator, verdict);
  const points = describePoints(translator, verdict);
  // On a narrow screen the lead tile spans its row, with the price at the right.
  const isBar = useIsNarrow() && isLead;
  const shapeClasses = isLead ? 'min-h-11 justify-center py-1' : 'grow py-2';
  const classes = mergeClasses(
    'min-w-[104px] rounded-field border border-border px-2',
    shapeClasses,
    isBar && 'flex-row items-center gap-2',
  );
  const priceLine = (
    <View className="-mr-1 flex-row items-center justify-between">
      <Text
        isTabular
        className={mergeClasses('font-bold text-header', onSelect ? 'text-primary' : 'text-muted')}
      >
        {price}
      </Text>
      {onSelect && <Icon name="chevron-right" size={16} color="primary" />}
    </View>
  );
  const summary = (
    <>
      <View className={isBar ? 'flex-1' : undefined}>
        {heading && <FareLine {...heading} />}
        {!isBar && priceLine}
        {availability && <FareLine {...availability} />}
        {onSelect && (
          <View className="flex-row items-center gap-0.5">
            <Icon name={policy.icon} size={12} color={TONES[policy.tone].color} />
            <FareLine {...policy} />
          </View>
        )}
      </View>
      {isBar && priceLine}
    </>
  );
  if (!onSelect) {
    return (
      <View accessible className={classes}>
        {summary}
      </View>
    );
  }

  const values = [price, availability?.label, policy.label, points].filter(
    (value) => typeof value === 'string',
  );
  return (
    <Touchable
      aria-label={props.accessibilityLabel}
      aria-valuetext={formatList(values)}
      disabled={!isOnline}
      onPress={() => onSelect(view.id)}
      className={mergeClasses(
        classes,
        verdict.in_policy ? 'border-primary/30 bg-primary/5' : 'bg-background',
      )}
    >
      {summary}
      {points && !isLead && <FareLine label={points} tone="accent" />}
      {props.children}
    </Touchable>
  );
}
