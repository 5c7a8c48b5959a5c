import { COLORS } from './tokens';
import { TONES } from './tones';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_OUTLINE_CONTRAST = 3;

function parseChannels(hexColor) {
  return [1, 3, 5].map((index) => parseInt(hexColor.slice(index, index + 2), 16) / 255);
}

function blendChannels(foreground, background, opacity) {
  return foreground.map((channel, index) => channel * opacity + background[index] * (1 - opacity));
}

/** The WCAG 2 formulas. */
function calculateLuminance(channels) {
  const [red, green, blue] = channels.map((value) =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(first, second) {
  const luminances = [first, second].map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

/** `name` is a token, optionally with an opacity as in a Tailwind class: `primary/10`. */
function paintColor(theme, underlyingChannels, name) {
  const [token, percentage = 100] = name.split('/');
  return blendChannels(parseChannels(COLORS[theme][token]), underlyingChannels, percentage / 100);
}

/** `layers` are ordered from the top. The contrast is between the first and the rest. */
function calculateLayerContrast(theme, [topLayer, ...lowerLayers]) {
  const background = lowerLayers.reduceRight(
    (channels, name) => paintColor(theme, channels, name),
    [0, 0, 0],
  );
  return calculateContrast(paintColor(theme, background, topLayer), background);
}

const TEXT_LAYERS = [
  ...['surface', 'background'].flatMap((base) => [
    ['foreground', base],
    ...Object.values(TONES).flatMap(({ color, tint }) => [
      [color, base],
      [color, tint.replace('bg-', ''), base],
      ['foreground', tint.replace('bg-', ''), base],
    ]),
  ]),
  ...Object.values(TONES).map(({ fill }) => ['on-primary', fill.replace('bg-', '')]),
  ['on-accent', 'accent'],
  ['on-header', 'header'],
  ['on-header/75', 'header'],
  ['on-header', 'on-header/20', 'header'],
  ['on-header/75', 'on-header/15', 'header'],
  ['background', 'foreground'],
];
const OUTLINE_LAYERS = [
  ['input-border', 'surface'],
  ['input-border', 'background'],
];
const DECORATIVE_TOKENS = ['border', 'scrim'];

describe.each(['light', 'dark'])('%s theme', (theme) => {
  test.each(TEXT_LAYERS.map((layers) => [layers]))('the text layers %j have a contrast of 4.5', (layers) => {
    expect(calculateLayerContrast(theme, layers)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  test.each(OUTLINE_LAYERS)('the outline %s on %s has a contrast of 3', (...layers) => {
    expect(calculateLayerContrast(theme, layers)).toBeGreaterThanOrEqual(MIN_OUTLINE_CONTRAST);
  });

  test('every token is checked or decorative', () => {
    const names = [...TEXT_LAYERS, ...OUTLINE_LAYERS, DECORATIVE_TOKENS].flat();
    expect(new Set(names.map((name) => name.split('/')[0]))).toEqual(new Set(Object.keys(COLORS[theme])));
  });
});
