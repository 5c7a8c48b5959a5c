import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import type { HotelOffer } from './filter-hotels';

const GUTTER = 16;
const GAP = 8;
/** How much of the next card is visible beyond the gutter. */
const PREVIEW_WIDTH = 12;

interface HotelCarouselProps {
  views: HotelOffer[];
  renderCard(view: HotelOffer): ReactNode;
}

/** One hotel card at a time, scrolling sideways. */
export function HotelCarousel({ views, renderCard }: HotelCarouselProps): ReactNode {
  const cardWidth = useWindowDimensions().width - 2 * GUTTER - (views.length > 1 ? PREVIEW_WIDTH : 0);
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      snapToInterval={cardWidth + GAP}
      decelerationRate="fast"
      contentContainerStyle={{ paddingHorizontal: GUTTER, gap: GAP }}
    >
      {views.map((view) => (
        <View key={view.id} style={{ width: cardWidth }}>
          {renderCard(view)}
        </View>
      ))}
    </ScrollView>
  );
}
