/** The geometry of a hotel's cover. The hotel stands in the centre, so that a square crop still shows it. */
import type { Hotel } from '@/api/schema';

export const COVER_WIDTH = 400;
export const COVER_HEIGHT = 150;

const GROUND_Y = 142;
const CENTRE_X = COVER_WIDTH / 2;
const CELL_SIZE = 12;
const LOBBY_HEIGHT = 18;
const SKIES = ['day', 'dusk', 'night'] as const;

export type Sky = (typeof SKIES)[number];

/** Each string is SVG path data. */
interface CoverDrawing {
  sky: Sky;
  sun: { x: number; y: number };
  skyline: string;
  wing: string;
  tower: string;
  roof: string;
  litWindows: string;
  unlitWindows: string;
  entrance: string;
  trees: string;
  ground: string;
}

/** Returns a deterministic generator of integers from 0 to `bound - 1`: a Lehmer generator seeded with `seed`. */
export function createRandom(seed: string): (bound: number) => number {
  const modulus = 2 ** 31 - 1;
  let state =
    [...seed].reduce((hash, character) => ((hash + character.charCodeAt(0)) * 48271) % modulus, 7) || 1;
  return (bound) => {
    state = (state * 48271) % modulus;
    return Math.floor((state / modulus) * bound);
  };
}

function drawRectangle(x: number, y: number, width: number, height: number): string {
  return `M${x} ${y}h${width}v${height}h${-width}z`;
}

function drawTree(x: number): string {
  return `M${x - 8} ${GROUND_Y - 13}a8 9 0 1 1 16 0a8 9 0 1 1 -16 0z${drawRectangle(x - 1, GROUND_Y - 5, 2, 5)}`;
}

function drawRoof(style: number, left: number, top: number, width: number): string {
  if (style === 0) return `M${left - 6} ${top}l${width / 2 + 6} -14l${width / 2 + 6} 14z`;
  if (style === 1) return `M${left - 8} ${top - 4}q12 1 18 -9h${width - 20}q6 10 18 9l-5 4h${-width - 6}z`;
  const cornice = drawRectangle(left - 3, top - 4, width + 6, 4);
  if (style === 2) return `${cornice}M${CENTRE_X - 13} ${top - 4}a13 12 0 0 1 26 0z`;
  return (
    cornice + drawRectangle(CENTRE_X - 14, top - 11, 28, 7) + drawRectangle(CENTRE_X - 1, top - 20, 2, 9)
  );
}

/** The same hotel always gets the same drawing. More stars give a taller building. */
export function createCoverDrawing(hotel: Pick<Hotel, 'id' | 'star_count'>): CoverDrawing {
  const nextInteger = createRandom(hotel.id);
  const sky = SKIES[nextInteger(SKIES.length)] ?? 'day';
  const [columnCount, floorCount] = [3 + nextInteger(3), hotel.star_count + 1 + nextInteger(2)];
  const [width, height] = [columnCount * CELL_SIZE + 10, floorCount * CELL_SIZE + LOBBY_HEIGHT + 4];
  const [left, top] = [CENTRE_X - width / 2, GROUND_Y - height];
  const side = nextInteger(2) === 0 ? -1 : 1;
  const wingHeight = Math.ceil(floorCount / 2) * CELL_SIZE + LOBBY_HEIGHT;
  const wingLeft = side < 0 ? left - 28 : left + width;

  const windows = { litWindows: '', unlitWindows: '' };
  function addWindows(x: number, y: number, gridColumnCount: number, gridRowCount: number): void {
    for (let index = 0; index < gridColumnCount * gridRowCount; index++) {
      const [column, row] = [index % gridColumnCount, Math.floor(index / gridColumnCount)];
      const key = nextInteger(3) === 0 ? 'litWindows' : 'unlitWindows';
      windows[key] += drawRectangle(x + column * CELL_SIZE, y + row * CELL_SIZE, 6, 7);
    }
  }
  addWindows(left + 8, top + 7, columnCount, floorCount);
  addWindows(wingLeft + 5, GROUND_Y - wingHeight + 7, 2, Math.ceil(floorCount / 2));

  const skyline = Array.from({ length: COVER_WIDTH / 25 }, (_, index) => {
    const blockHeight = 24 + nextInteger(56);
    return drawRectangle(index * 25, GROUND_Y - blockHeight, 20 + nextInteger(6), blockHeight);
  });
  const treeOffsets = [-side * (width / 2 + 14), -150, -104, 112, 164].map(
    (offset) => offset + nextInteger(4),
  );
  return {
    sky,
    sun: { x: CENTRE_X + side * 26, y: 24 + nextInteger(14) },
    skyline: skyline.join(''),
    wing: drawRectangle(wingLeft, GROUND_Y - wingHeight, 28, wingHeight),
    tower: drawRectangle(left, top, width, height),
    roof: drawRoof(nextInteger(4), left, top, width),
    ...windows,
    entrance:
      drawRectangle(CENTRE_X - 14, GROUND_Y - 15, 28, 3) + drawRectangle(CENTRE_X - 6, GROUND_Y - 10, 12, 10),
    trees: treeOffsets.map((offset) => drawTree(CENTRE_X + offset)).join(''),
    ground: drawRectangle(0, GROUND_Y, COVER_WIDTH, COVER_HEIGHT - GROUND_Y),
  };
}
