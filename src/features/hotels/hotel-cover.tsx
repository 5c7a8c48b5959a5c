import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import type { Hotel } from '@/api/schema';
import { SCENE_PALETTES } from '@/theme/drawing-colors';
import { mergeClasses } from '@/theme/merge-classes';

import { BuildingScene } from './building-scene';
import { COVER_HEIGHT, COVER_WIDTH, createRandom } from './cover-drawing';
import { BedroomScene, CourtyardScene, LobbyScene, PoolScene } from './cover-scenes';

/** The same hotel always gets the same scene, among those that suit it. */
function renderScene(hotel: Hotel): ReactNode {
  const nextInteger = createRandom(hotel.id + hotel.name.en);
  const palette = SCENE_PALETTES[nextInteger(SCENE_PALETTES.length)];
  const scenes = [LobbyScene, BedroomScene, CourtyardScene];
  if (hotel.amenities.includes('pool')) scenes.push(PoolScene);
  const Scene = scenes[nextInteger(scenes.length + 1)];
  return Scene && palette ? <Scene {...palette} /> : <BuildingScene hotel={hotel} />;
}

interface HotelCoverProps {
  hotel: Hotel;
  photoIndex?: number;
  /** Gives the size. */
  className: string;
}

/** The supplier's photo over a drawing, which shows until the photo has loaded or if there is none. */
export function HotelCover({ hotel, photoIndex = 0, className }: HotelCoverProps): ReactNode {
  const uri = hotel.photo_urls[photoIndex];
  return (
    <View aria-hidden className={mergeClasses('overflow-hidden bg-on-header', className)}>
      <Svg
        style={StyleSheet.absoluteFill}
        width="100%"
        height="100%"
        viewBox={`0 0 ${COVER_WIDTH} ${COVER_HEIGHT}`}
        preserveAspectRatio="xMidYMax slice"
      >
        {renderScene(hotel)}
      </Svg>
      {uri ? (
        <Image
          // A recycled row would otherwise show the previous hotel's photo until this one has loaded.
          key={uri}
          testID="hotel-photo"
          source={{ uri, cache: 'force-cache' }}
          resizeMethod="resize"
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}
