import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ProposalOption } from '@/api/schema';
import { Icon } from '@/components/icon';
import { OptionRow } from '@/components/option-row';
import { Pill } from '@/components/pill';
import { Text } from '@/components/text';
import { summarizeDetails } from '@/features/offers/describe-details';
import type { Details } from '@/features/offers/travel-types';
import { TRAVEL_ICONS } from '@/features/offers/travel-types';
import { PolicyTag } from '@/features/policy/policy-tags';
import { getFirst } from '@/lib/lists';
import { formatMoney } from '@/lib/money';
import { type Translator, useTranslation } from '@/locales/use-translation';

import { formatSchedule } from '../itinerary-cards';

function describeOffer(translator: Translator, details: Details): { title: string; captions: string[] } {
  const { localize } = translator;
  if (details.type === 'hotel')
    return {
      title: localize(details.hotel.name),
      captions: [`${localize(details.room.name)} · ${localize(details.hotel.district.name)}`],
    };
  const endpoints = 'arrival' in details ? [details.departure, details.arrival] : [];
  const places = endpoints.map((endpoint) =>
    localize(('airport' in endpoint ? endpoint.airport : endpoint.station).name),
  );
  return {
    title: formatSchedule(translator, details),
    captions: [summarizeDetails(translator, details).subtitle, places.join(' → ')],
  };
}

function describeOption(translator: Translator, option: ProposalOption): { title: string; caption: string } {
  const parts = option.offers.map(({ offer }) => describeOffer(translator, offer.details));
  return {
    title: parts.map(({ title }) => title).join('\n'),
    caption: parts.flatMap(({ captions }) => captions).join('\n'),
  };
}

function OptionPrice({ option }: { option: ProposalOption }): ReactNode {
  return (
    <Text isTabular className="font-bold text-button text-primary">
      {formatMoney(option.price_fen)}
    </Text>
  );
}

/** An option's times or hotel, its price, and why it is proposed. */
export function OptionSummary({ option }: { option: ProposalOption }): ReactNode {
  const translator = useTranslation();
  const { t } = translator;
  const { title, caption } = describeOption(translator, option);
  return (
    <View className="gap-1">
      <View className="flex-row items-baseline gap-3">
        <Text isTabular className="flex-1 font-bold text-button">
          {title}
        </Text>
        <OptionPrice option={option} />
      </View>
      <Text className="text-caption text-muted">{caption}</Text>
      <View className="flex-row flex-wrap gap-1.5 pt-1">
        <PolicyTag verdict={option} />
        {option.preferences.map((preference) => (
          <Pill key={preference} tone="primary" label={t(`trips.proposal.preferences.${preference}`)} />
        ))}
      </View>
    </View>
  );
}

interface OptionChoiceProps {
  option: ProposalOption;
  hasConflict: boolean;
  isSelected: boolean;
  onPress(): void;
}

export function OptionChoice({ option, hasConflict, ...props }: OptionChoiceProps): ReactNode {
  const translator = useTranslation();
  const { title, caption } = describeOption(translator, option);
  const trailing = (
    <View className="items-end gap-1">
      <OptionPrice option={option} />
      {!option.in_policy && <PolicyTag verdict={option} />}
      {hasConflict && <Pill tone="warning" label={translator.t('trips.proposal.conflict')} />}
    </View>
  );
  const { type } = getFirst(option.offers).offer.details;
  return (
    <OptionRow
      leading={<Icon name={TRAVEL_ICONS[type]} color="primary" />}
      label={title}
      description={caption}
      trailing={trailing}
      {...props}
    />
  );
}
