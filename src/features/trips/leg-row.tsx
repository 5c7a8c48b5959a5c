import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { TripLeg } from '@/api/schema';
import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { useTranslation } from '@/locales/use-translation';
import { mergeClasses } from '@/theme/merge-classes';

/** `difference` marks a leg that a change adds or removes. */
export function LegRow({ leg, difference }: { leg: TripLeg; difference?: 'added' | 'removed' }): ReactNode {
  const { t, localize, formatDateWithWeekday } = useTranslation();
  const route = `${localize(leg.origin.name)} → ${localize(leg.destination.name)}`;
  const date = formatDateWithWeekday(leg.date);
  const isRemoved = difference === 'removed';
  return (
    <View
      accessible
      aria-label={difference && t(`trips.change.${difference}`, { leg: `${route}, ${date}` })}
      className="flex-row items-center gap-2"
    >
      {difference && (
        <Icon
          name={isRemoved ? 'remove-circle-outline' : 'add-circle'}
          size={18}
          color={isRemoved ? 'muted' : 'primary'}
        />
      )}
      <Text className={mergeClasses('flex-1 font-medium', isRemoved && 'text-muted line-through')}>
        {route}
      </Text>
      <Text
        className={mergeClasses(
          difference === 'added' ? 'font-semibold text-primary' : 'text-muted',
          isRemoved && 'line-through',
        )}
      >
        {date}
      </Text>
    </View>
  );
}
