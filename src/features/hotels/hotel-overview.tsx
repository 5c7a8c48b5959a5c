import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Amenity, Hotel } from '@/api/schema';
import { Card, Divider } from '@/components/card';
import { Icon, type IconName } from '@/components/icon';
import { Text } from '@/components/text';
import { useTranslation } from '@/locales/use-translation';

import { HotelActions } from './hotel-actions';
import { HotelGallery } from './hotel-gallery';
import { HotelHeading } from './hotel-heading';

const AMENITY_ICONS: Record<Amenity, IconName> = {
  wifi: 'wifi',
  gym: 'fitness-center',
  pool: 'pool',
  parking: 'local-parking',
  laundry: 'local-laundry-service',
  restaurant: 'restaurant',
  meeting_room: 'groups',
};

export function HotelOverview({ hotel }: { hotel: Hotel }): ReactNode {
  const { t, localize } = useTranslation();
  return (
    <Card>
      <HotelGallery hotel={hotel} />
      <HotelHeading hotel={hotel} />
      <View className="flex-row items-center gap-1.5">
        <Icon name="place" size={16} color="primary" />
        <Text selectable className="flex-1">
          {localize(hotel.address)}
        </Text>
      </View>
      <HotelActions hotel={hotel} />
      {hotel.amenities.length > 0 && (
        <>
          <Divider />
          <View className="flex-row flex-wrap gap-x-4 gap-y-2">
            {hotel.amenities.map((amenity) => (
              <View key={amenity} className="flex-row items-center gap-1.5">
                <Icon name={AMENITY_ICONS[amenity]} size={16} />
                <Text className="text-caption text-muted">{t(`hotels.amenities.${amenity}`)}</Text>
              </View>
            ))}
          </View>
        </>
      )}
    </Card>
  );
}
