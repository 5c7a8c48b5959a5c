import { COLORS } from './tokens';

const MIN_TEXT_CONTRAST = 4.5;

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

describe.each(['light', 'dark'])('%s theme', (theme) => {
  const getColor = (name) => parseChannels(COLORS[theme][name]);

  describe.each(['surface', 'background'])('on %s', (ground) => {
    test.each([
      ['primary', 'primary', 0.1],
      ['accent-text', 'accent', 0.15],
      ['success', 'success', 0.1],
      ['warning', 'warning', 0.1],
      ['error', 'error', 0.1],
      ['muted', 'muted', 0.1],
    ])('%s text is readable on its tint', (text, tint, opacity) => {
      const tinted = blendChannels(getColor(tint), getColor(ground), opacity);
      expect(calculateContrast(getColor(text), tinted)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    });
  });

  test.each([
    ['on-primary', 'primary'],
    ['on-primary', 'success'],
    ['on-primary', 'warning'],
    ['on-primary', 'error'],
    ['on-accent', 'accent'],
    ['on-header', 'header'],
    ['foreground', 'surface'],
  ])('%s text is readable on %s', (text, fill) => {
    expect(calculateContrast(getColor(text), getColor(fill))).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });
});
