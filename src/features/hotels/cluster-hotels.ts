import type { Coordinates } from '@/api/schema';
import { getRegion } from '@/device/map-region';

import type { HotelOffer } from './filter-hotels';

/** The space that a pin with a price and a count takes, in dp. */
const PIN_SIZE = { width: 104, height: 32 };

interface MapSize {
  width: number;
  height: number;
}

/** Hotels that share a pin, at the position of the first. */
export type HotelCluster = [HotelOffer, ...HotelOffer[]];

function getCoordinates({ offer }: HotelOffer): Coordinates {
  return offer.details.hotel.coordinates;
}

/**
 * Groups the hotels whose pins would overlap on a map of `mapSize` that spans `visibleLongitudeDelta`, or by
 * default frames them all. Clusters and their members keep the order of `views`, which must not be empty.
 */
export function clusterHotels(
  views: HotelOffer[],
  mapSize: MapSize,
  visibleLongitudeDelta?: number,
): HotelCluster[] {
  const region = getRegion(views.map(getCoordinates));
  // In the Mercator projection, a degree of latitude is longer than a degree of longitude by this factor.
  const stretchFactor = 1 / Math.cos((region.latitude * Math.PI) / 180);
  const dpPerDegree = visibleLongitudeDelta
    ? mapSize.width / visibleLongitudeDelta
    : Math.min(
        mapSize.width / region.longitudeDelta,
        mapSize.height / (region.latitudeDelta * stretchFactor),
      );
  const hasOverlap = (a: Coordinates, b: Coordinates): boolean =>
    Math.abs(a.longitude - b.longitude) * dpPerDegree < PIN_SIZE.width &&
    Math.abs(a.latitude - b.latitude) * dpPerDegree * stretchFactor < PIN_SIZE.height;

  const clusters: HotelCluster[] = [];
  for (const view of views) {
    const cluster = clusters.find(([first]) => hasOverlap(getCoordinates(first), getCoordinates(view)));
    if (cluster) cluster.push(view);
    else clusters.push([view]);
  }
  return clusters;
}
