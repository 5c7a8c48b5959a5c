import { clampOffset, getMaxScale, INITIAL_ZOOM, scaleAroundFocus } from './zoom';

const MAX_SCALE = 6;
const CENTRE = { x: 0, y: 0 };

test('scaling keeps the focused point fixed', () => {
  expect(scaleAroundFocus(INITIAL_ZOOM, 2, { x: 100, y: -50 }, MAX_SCALE)).toEqual({
    scale: 2,
    x: -100,
    y: 50,
  });
});

test.each([
  [0.5, 1],
  [100, MAX_SCALE],
])('a factor of %d is limited to a scale of %d', (factor, expectedScale) => {
  expect(scaleAroundFocus(INITIAL_ZOOM, factor, CENTRE, MAX_SCALE).scale).toBe(expectedScale);
});

test('a narrow image pans only along the axis that overflows', () => {
  const zoom = clampOffset({ scale: 2, x: 500, y: 900 }, { width: 400, height: 800 }, 0.2);
  expect(zoom).toEqual({ scale: 2, x: 0, y: 400 });
});

test('a 1080×8000 screenshot can be zoomed to twice the width of the screen', () => {
  const fittedWidth = (600 * 1080) / 8000;
  expect(getMaxScale({ width: 390, height: 600 }, 1080 / 8000) * fittedWidth).toBeCloseTo(780);
});
