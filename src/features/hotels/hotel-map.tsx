import { type ReactNode, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Chip } from '@/components/chip';
import { type MapMarker, type MapProps, useDevice } from '@/device/device';
import { formatUnitPrice } from '@/features/policy/describe-policy';
import { formatMoney } from '@/lib/money';
import { type Translator, useTranslation } from '@/locales/use-translation';

import { clusterHotels, type HotelCluster } from './cluster-hotels';
import type { HotelOffer } from './filter-hotels';
import { HotelCarousel } from './hotel-carousel';

/**
 * The map's share of the window's height, between the header and the cards. The measured height varies with
 * the cards, so clustering by it would regroup the pins at each selection.
 */
const MAP_HEIGHT_FRACTION = 0.4;

function createMarker(translator: Translator, cluster: HotelCluster): MapMarker {
  const { t, localize, formatList } = translator;
  const { hotel } = cluster[0].offer.details;
  const count = cluster.length;
  const priceFen = Math.min(...cluster.map(({ verdict }) => verdict.unit_price_fen));
  const price = formatMoney(priceFen);
  const nightlyPrice = formatUnitPrice(translator, priceFen, 'night');
  return {
    id: cluster[0].id,
    coordinates: hotel.coordinates,
    label: count > 1 ? t('hotels.map.cluster', { count, price }) : price,
    accessibilityLabel:
      count > 1
        ? t('hotels.map.clusterLabel', { count, price: nightlyPrice })
        : formatList([localize(hotel.name), nightlyPrice]),
  };
}

interface HotelMapProps extends Pick<MapProps, 'isInMainland' | 'onUnavailable'> {
  /** One offer for each hotel, at least one. The first is selected initially. */
  views: HotelOffer[];
  header: ReactNode;
  renderCard(view: HotelOffer): ReactNode;
}

/** Price pins, above the cards of the selected pin's hotels. Pressing a shared pin zooms in on its hotels. */
export function HotelMap({ views, header, renderCard, ...mapProps }: HotelMapProps): ReactNode {
  const translator = useTranslation();
  const { Map: DeviceMap } = useDevice();
  const { width, height } = useWindowDimensions();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, 16);
  const [selectedId, setSelectedId] = useState<string>();
  const [zoomedIds, setZoomedIds] = useState<string[]>([]);
  const [visibleLongitudeDelta, setVisibleLongitudeDelta] = useState<number>();
  const mapSize = { width, height: height * MAP_HEIGHT_FRACTION };
  const zoomedViews = views.filter(({ id }) => zoomedIds.includes(id));
  const isZoomed = zoomedViews.length > 0;
  const clusters = clusterHotels(isZoomed ? zoomedViews : views, mapSize, visibleLongitudeDelta);
  const findCluster = (id?: string): HotelCluster | undefined =>
    clusters.find((cluster) => cluster.some((view) => view.id === id));
  const selectedCluster = findCluster(selectedId) ?? clusters[0];
  if (!DeviceMap || !selectedCluster) return null;

  function frameHotels(ids: string[]): void {
    setZoomedIds(ids);
    setVisibleLongitudeDelta(undefined);
  }

  function selectMarker(markerId: string): void {
    setSelectedId(markerId);
    const cluster = findCluster(markerId);
    // Hotels in one street share a pin at every zoom level.
    if (cluster && clusterHotels(cluster, mapSize).length > 1) frameHotels(cluster.map(({ id }) => id));
  }

  const markers = clusters.map((cluster) => ({
    ...createMarker(translator, cluster),
    isSelected: cluster === selectedCluster,
  }));
  return (
    <>
      <View className="px-4 py-3">{header}</View>
      <View className="flex-1">
        {/* The map frames its markers only when it mounts. */}
        <DeviceMap
          key={zoomedIds.join()}
          markers={markers}
          onSelectMarker={selectMarker}
          onChangeRegion={(region) => setVisibleLongitudeDelta(region.longitudeDelta)}
          {...mapProps}
        />
        {isZoomed && (
          <View className="absolute left-4 top-1">
            <Chip
              icon="zoom-out-map"
              label={translator.t('hotels.map.zoomOut')}
              onPress={() => frameHotels([])}
            />
          </View>
        )}
      </View>
      <View className="pt-3" style={{ paddingBottom }}>
        <HotelCarousel key={selectedCluster[0].id} views={selectedCluster} renderCard={renderCard} />
      </View>
    </>
  );
}
