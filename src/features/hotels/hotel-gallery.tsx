import { type ReactNode, useState } from 'react';
import { ScrollView, View } from 'react-native';

import type { Hotel } from '@/api/schema';
import { Icon } from '@/components/icon';
import { Text } from '@/components/text';

import { HotelCover } from './hotel-cover';

const MAX_PHOTO_COUNT = 8;

/** The cover, or the supplier's photos one a page. Must be the first child of a `Card`. */
export function HotelGallery({ hotel }: { hotel: Hotel }): ReactNode {
  const [width, setWidth] = useState(0);
  const photoUrls = hotel.photo_urls.slice(0, MAX_PHOTO_COUNT);
  if (photoUrls.length <= 1) return <HotelCover hotel={hotel} className="-mx-4 -mt-4 h-40" />;
  return (
    <View className="-mx-4 -mt-4 h-40" onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <ScrollView horizontal pagingEnabled showsHorizontalScrollIndicator={false}>
        {photoUrls.map((_url, index) => (
          <View key={index} style={{ width }}>
            <HotelCover hotel={hotel} photoIndex={index} className="h-40" />
          </View>
        ))}
      </ScrollView>
      <View
        aria-hidden
        className="absolute bottom-2 right-2 flex-row items-center gap-1 rounded-tag bg-scrim/60 px-2 py-1"
      >
        <Icon name="photo-library" size={14} color="on-header" />
        <Text className="font-semibold text-caption text-on-header">{photoUrls.length}</Text>
      </View>
    </View>
  );
}
