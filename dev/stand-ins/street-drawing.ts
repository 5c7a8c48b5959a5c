/** Invents the streets of the map stand-in. */
import type { Coordinates } from '@/api/schema';
import type { Region } from '@/device/map-region';

const BLOCK_SIZE = 38;
const MAIN_ROAD_INTERVAL = 4;

export interface Size {
  width: number;
  height: number;
}

export interface Projection {
  convertToPixels(coordinates: Coordinates): { x: number; y: number };
  convertToCoordinates(x: number, y: number): Coordinates;
}

/** Fits `region` into `size`, at one scale on both axes. */
export function createProjection(region: Region, { width, height }: Size): Projection {
  const longitudeFactor = Math.cos((region.latitude * Math.PI) / 180);
  const yScale = Math.min(height / region.latitudeDelta, width / region.longitudeDelta / longitudeFactor);
  const xScale = yScale * longitudeFactor;
  return {
    convertToPixels: ({ latitude, longitude }) => ({
      x: width / 2 + (longitude - region.longitude) * xScale,
      y: height / 2 - (latitude - region.latitude) * yScale,
    }),
    convertToCoordinates: (x, y) => ({
      latitude: region.latitude - (y - height / 2) / yScale,
      longitude: region.longitude + (x - width / 2) / xScale,
    }),
  };
}

/** Each value is SVG path data. */
type StreetDrawing = Record<'streets' | 'mainRoads' | 'parks' | 'river', string>;

/** The same `seed` gives the same drawing: a warped grid with gaps, a few parks and a river. */
export function createStreetDrawing({ width, height }: Size, seed: number): StreetDrawing {
  const getNoise = (column: number, row: number): number =>
    Math.abs(Math.sin(column * 12.9898 + row * 78.233 + seed) * 43758.5453) % 1;
  function formatCorner(column: number, row: number): string {
    const x = (column + row * 0.12 + Math.sin(row / 3 + seed) * 0.5 + getNoise(column, 0) * 0.4) * BLOCK_SIZE;
    const y = (row - column * 0.1 + Math.sin(column / 4 + seed) * 0.5 + getNoise(0, row) * 0.4) * BLOCK_SIZE;
    return `${Math.round(x)} ${Math.round(y)}`;
  }

  const drawing = { streets: '', mainRoads: '', parks: '' };
  for (let column = -4; column < width / BLOCK_SIZE + 1; column++) {
    for (let row = -2; row < height / BLOCK_SIZE + 3; row++) {
      const noise = getNoise(column, row);
      const [corner, right, below] = [
        formatCorner(column, row),
        formatCorner(column + 1, row),
        formatCorner(column, row + 1),
      ];
      if (row % MAIN_ROAD_INTERVAL === 0) drawing.mainRoads += `M${corner}L${right}`;
      else if (noise > 0.15) drawing.streets += `M${corner}L${right}`;
      if (column % MAIN_ROAD_INTERVAL === 0) drawing.mainRoads += `M${corner}L${below}`;
      else if (noise < 0.85) drawing.streets += `M${corner}L${below}`;
      if (noise > 0.94) drawing.parks += `M${corner}L${right}L${formatCorner(column + 1, row + 1)}L${below}z`;
    }
  }
  const riverX = width * (0.55 + getNoise(1, 1) * 0.3);
  const river = `M${riverX} -20C${riverX + 120} ${height * 0.35} ${riverX - 170} ${height * 0.6} ${riverX - 60} ${height + 20}`;
  return { ...drawing, river };
}
