import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Location, LocationKind } from '@/api/schema';
import { type IconName, IconSquare } from '@/components/icon';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { useTranslation } from '@/locales/use-translation';

const ICONS: Record<LocationKind, IconName> = {
  airport: 'flight',
  station: 'train',
  district: 'location-city',
};

interface PlaceListProps {
  title?: string;
  places: Location[];
  onSelect(place: Location): void;
}

export function PlaceList({ title, places, onSelect }: PlaceListProps): ReactNode {
  const { t, localize, formatList } = useTranslation();
  if (places.length === 0) return null;
  return (
    <View>
      {title ? <Text className="font-medium text-muted">{title}</Text> : null}
      {places.map((place) => {
        const descriptionParts = [localize(place.city.name), t(`places.kinds.${place.kind}`)];
        return (
          <Touchable
            key={place.id}
            aria-label={formatList([localize(place.name), ...descriptionParts])}
            onPress={() => onSelect(place)}
            className="min-h-14 flex-row items-center gap-3 border-b border-border py-2"
          >
            <IconSquare name={ICONS[place.kind]} />
            <View className="flex-1">
              <Text className="font-medium text-row">{localize(place.name)}</Text>
              <Text className="text-caption text-muted">{descriptionParts.join(' · ')}</Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
