import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { Card, Divider } from '@/components/card';
import { FactRow } from '@/components/detail-row';
import { IconSquare } from '@/components/icon';
import { Text } from '@/components/text';
import { useIsNarrow } from '@/components/text-scale';
import { getLocalDate } from '@/lib/dates';
import { useTranslation } from '@/locales/use-translation';

import { summarizeDetails } from './describe-details';
import { FlightLeg, TrainLeg } from './leg-diagram';
import { type Details, TRAVEL_ICONS } from './travel-types';

/** The icon, title and subtitle of what is booked. `trailing` goes at the right. */
export function DetailsHeading({ details, trailing }: { details: Details; trailing?: ReactNode }): ReactNode {
  const { title, subtitle } = summarizeDetails(useTranslation(), details);
  const isNarrow = useIsNarrow();
  return (
    <View className="flex-row items-center gap-3">
      {!isNarrow && <IconSquare name={TRAVEL_ICONS[details.type]} size="card" />}
      <View className="flex-1 flex-row flex-wrap items-center gap-x-3 gap-y-1.5">
        <View className="shrink grow basis-[128px] gap-0.5">
          <Text className="font-bold text-button">{title}</Text>
          <Text className="text-caption text-muted">{subtitle}</Text>
        </View>
        {trailing}
      </View>
    </View>
  );
}

function DetailsBody({ details }: { details: Details }): ReactNode {
  const translator = useTranslation();
  const { t, formatDateWithWeekday } = translator;
  if (details.type !== 'flight' && details.type !== 'train') {
    return <FactRow facts={summarizeDetails(translator, details).facts} />;
  }
  const date = formatDateWithWeekday(getLocalDate(details.departure.local_time));
  return (
    <>
      <Text className="font-medium text-muted">
        {details.type === 'flight' ? `${date} · ${t(`travel.cabins.${details.cabin}`)}` : date}
      </Text>
      {details.type === 'flight' ? <FlightLeg flight={details} /> : <TrainLeg train={details} />}
    </>
  );
}

interface DetailsCardProps extends PropsWithChildren {
  details: Details;
  trailing?: ReactNode;
  onPress?(): void;
}

/** What is booked, as a ticket: on checkout, an order, an approval and Home. `children` follow it. */
export function DetailsCard({ details, trailing, onPress, children }: DetailsCardProps): ReactNode {
  return (
    <Card onPress={onPress}>
      <DetailsHeading details={details} trailing={trailing} />
      <Divider className="-mx-4" />
      <DetailsBody details={details} />
      {children}
    </Card>
  );
}
