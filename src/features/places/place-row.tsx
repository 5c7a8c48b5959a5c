import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import type { Location } from '@/api/schema';
import { Icon, type IconName, IconSquare } from '@/components/icon';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { useTranslation } from '@/locales/use-translation';

import { getPlaceIcon } from './known-places';

interface PickerRowProps {
  icon: IconName;
  title: string;
  caption: string;
  /** A second target at the end of the row. */
  action?: { icon: IconName; label: string; onPress(): void };
  onPress(): void;
}

export function PickerRow({ icon, title, caption, action, onPress }: PickerRowProps): ReactNode {
  const { formatList } = useTranslation();
  return (
    <View className="flex-row items-center border-b border-border">
      <Touchable
        aria-label={formatList([title, caption])}
        onPress={() => onPress()}
        className="min-h-14 flex-1 flex-row items-center gap-3 py-2"
      >
        <IconSquare name={icon} />
        <View className="flex-1">
          <Text className="font-medium text-row">{title}</Text>
          <Text className="text-caption text-muted">{caption}</Text>
        </View>
      </Touchable>
      {action && (
        <Touchable
          aria-label={action.label}
          onPress={() => action.onPress()}
          className="h-11 w-11 items-center justify-center"
        >
          <Icon name={action.icon} color="primary" />
        </Touchable>
      )}
    </View>
  );
}

interface PlaceRowProps extends Partial<Pick<PickerRowProps, 'icon' | 'action'>> {
  place: Location;
  onSelect(place: Location): void;
}

export function PlaceRow({ place, icon = getPlaceIcon(place), action, onSelect }: PlaceRowProps): ReactNode {
  const { t, localize } = useTranslation();
  const captionParts = [
    localize(place.city.name),
    t(`places.kinds.${place.kind}`),
    place.is_approximate && t('places.approximate'),
  ];
  return (
    <PickerRow
      icon={icon}
      title={localize(place.name)}
      caption={captionParts.filter(Boolean).join(' · ')}
      action={action}
      onPress={() => onSelect(place)}
    />
  );
}

export function PlaceGroup({ title, children }: PropsWithChildren<{ title: string }>): ReactNode {
  return (
    <View>
      <Text className="font-medium text-muted">{title}</Text>
      {children}
    </View>
  );
}
