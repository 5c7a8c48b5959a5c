import type { Coordinates } from '@/api/schema';

const MIN_SPAN_DEGREES = 0.02;
const MARGIN_FACTOR = 1.5;
/** The map of a route is short, and a pin stands above its point. */
const ROUTE_MARGIN_FACTOR = 2.2;

export interface Region extends Coordinates {
  latitudeDelta: number;
  longitudeDelta: number;
}

function getExtent(values: number[]): { centre: number; span: number } {
  const [min, max] = [Math.min(...values), Math.max(...values)];
  const factor = values.length === 2 ? ROUTE_MARGIN_FACTOR : MARGIN_FACTOR;
  return { centre: (min + max) / 2, span: Math.max(MIN_SPAN_DEGREES, (max - min) * factor) };
}

/** Returns a region that frames `points`, which must not be empty. */
export function getRegion(points: Coordinates[]): Region {
  const latitudes = getExtent(points.map((point) => point.latitude));
  const longitudes = getExtent(points.map((point) => point.longitude));
  return {
    latitude: latitudes.centre,
    longitude: longitudes.centre,
    latitudeDelta: latitudes.span,
    longitudeDelta: longitudes.span,
  };
}

/** The points that a map frames when it mounts. */
export function listFramedPoints(
  markers: { coordinates: Coordinates }[],
  centre?: Coordinates,
): Coordinates[] {
  return markers.length === 0 && centre ? [centre] : markers.map((marker) => marker.coordinates);
}
