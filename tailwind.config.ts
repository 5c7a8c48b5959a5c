import type { Config } from 'tailwindcss';
import plugin from 'tailwindcss/plugin';

import { COLORS, type Colors, FONT_FAMILY, FONT_SIZES, RADII } from './src/theme/tokens';

function convertToChannels(hexColor: string): string {
  return [1, 3, 5].map((index) => parseInt(hexColor.slice(index, index + 2), 16)).join(' ');
}

function createVariables(colors: Colors): Record<string, string> {
  return Object.fromEntries(
    Object.entries(colors).map(([name, color]) => [`--${name}`, convertToChannels(color)]),
  );
}

const colors = [
  ['transparent', 'transparent'],
  ...Object.keys(COLORS.light).map((name) => [name, `rgb(var(--${name}) / <alpha-value>)`]),
];

export default {
  content: ['./src/**/*.{ts,tsx}'],
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- The preset has no ES module typings.
  presets: [require('nativewind/preset')],
  theme: {
    colors: Object.fromEntries(colors),
    // `text-header` is a font size, so it must not also apply the `header` colour.
    textColor: Object.fromEntries(colors.filter(([name]) => name !== 'header')),
    fontSize: FONT_SIZES,
    fontFamily: { inter: FONT_FAMILY },
    extend: { borderRadius: RADII },
  },
  plugins: [
    plugin(({ addBase }) => {
      addBase({
        ':root': createVariables(COLORS.light),
        '@media (prefers-color-scheme: dark)': { ':root': createVariables(COLORS.dark) },
      });
    }),
  ],
} satisfies Config;
