import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import type { ProposalItem, ProposalOption } from '@/api/schema';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { Card, Divider } from '@/components/card';
import { IconSquare } from '@/components/icon';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { TRAVEL_ICONS } from '@/features/offers/travel-types';
import { type Translator, useTranslation } from '@/locales/use-translation';

import { describeHotelGap } from '../describe-trip';
import { OptionChoice, OptionSummary } from './option-summary';

interface ProposalItemCardProps {
  item: ProposalItem;
  /** Undefined if the item is left out. */
  option: ProposalOption | undefined;
  hasConflict(option: ProposalOption | undefined): boolean;
  onChange(option: ProposalOption | undefined): void;
}

function describeGap(translator: Translator, gap: ProposalItem['gap']): { title: string; subtitle: string } {
  if (gap.kind === 'hotel') return describeHotelGap(translator, gap);
  const { t, localize, formatDateWithWeekday } = translator;
  return {
    title: `${localize(gap.origin.name)} → ${localize(gap.destination.name)}`,
    subtitle: `${t(`trips.itinerary.${gap.kind}.title`)} · ${formatDateWithWeekday(gap.date)}`,
  };
}

function SwapSheet({
  item,
  option,
  hasConflict,
  onChange,
  onClose,
}: ProposalItemCardProps & { onClose(): void }): ReactNode {
  const translator = useTranslation();
  function selectOption(selected: ProposalOption | undefined): void {
    onChange(selected);
    onClose();
  }
  const footer = option && (
    <Button
      variant="outline"
      title={translator.t('trips.proposal.leaveOut')}
      onPress={() => selectOption(undefined)}
    />
  );
  return (
    <Sheet title={describeGap(translator, item.gap).title} footer={footer} onClose={onClose}>
      <View role="radiogroup">
        {item.options.map((candidate, index) => (
          <View key={index}>
            {index > 0 && <Divider />}
            <OptionChoice
              option={candidate}
              hasConflict={hasConflict(candidate)}
              isSelected={candidate === option}
              onPress={() => selectOption(candidate)}
            />
          </View>
        ))}
      </View>
    </Sheet>
  );
}

function getAbsenceReason({
  options,
  has_failed_search: hasFailedSearch,
}: ProposalItem): 'searchFailed' | 'noOptions' | 'leftOut' | 'noneInPolicy' {
  if (options.length === 0) return hasFailedSearch ? 'searchFailed' : 'noOptions';
  return options[0]?.in_policy ? 'leftOut' : 'noneInPolicy';
}

export function ProposalItemCard(props: ProposalItemCardProps): ReactNode {
  const { item, option } = props;
  const translator = useTranslation();
  const { t } = translator;
  const [isSwapping, setIsSwapping] = useState(false);
  const { title, subtitle } = describeGap(translator, item.gap);
  const type = option?.offers[0]?.offer.details.type ?? (item.gap.kind === 'hotel' ? 'hotel' : 'flight');
  const actionTitle = t(option ? 'trips.proposal.swap' : 'trips.proposal.choose');
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <IconSquare name={TRAVEL_ICONS[type]} tone={option ? 'primary' : 'muted'} />
        <View className="flex-1 gap-0.5">
          <Text className="font-semibold text-row">{title}</Text>
          <Text className="text-caption text-muted">{subtitle}</Text>
        </View>
        {item.options.length > 0 && (
          <Button
            variant="outline"
            size="small"
            className="px-3"
            title={actionTitle}
            accessibilityLabel={`${actionTitle}: ${title}`}
            onPress={() => setIsSwapping(true)}
          />
        )}
      </View>
      <Divider className="-mx-4" />
      {option ? (
        <OptionSummary option={option} />
      ) : (
        <Text className="text-muted">{t(`trips.proposal.${getAbsenceReason(item)}`)}</Text>
      )}
      {props.hasConflict(option) && <Banner tone="warning" message={t('trips.proposal.conflictMessage')} />}
      {isSwapping && <SwapSheet {...props} onClose={() => setIsSwapping(false)} />}
    </Card>
  );
}
