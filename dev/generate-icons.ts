/** Renders the app icon, and the logo of the splash screen and the adaptive icon, into assets/. */
import { LOGO_STROKE_WIDTH, LOGO_STROKES } from '@/theme/logo';
import { COLORS } from '@/theme/tokens';

import { launchChromium } from './browser';

const SIZE = 1024;

/** `margin` is in the logo's units. Android masks all but the central two thirds of an adaptive icon. */
const IMAGES = [
  { path: 'assets/icon.png', background: COLORS.light.header, margin: 8 },
  { path: 'assets/logo.png', background: 'transparent', margin: 32 },
];

function createSvg(background: string, margin: number): string {
  const paths = LOGO_STROKES.map(({ path, color }) => `<path d="${path}" stroke="${color}"/>`).join('');
  const extent = 96 + 2 * margin;
  return `<svg width="${SIZE}" height="${SIZE}" viewBox="${2 - margin} ${1 - margin} ${extent} ${extent}"
    style="background:${background}" fill="none" stroke-width="${LOGO_STROKE_WIDTH}" stroke-linecap="round">${paths}</svg>`;
}

async function main(): Promise<void> {
  const browser = await launchChromium();
  const page = await browser.newPage();
  for (const { path, background, margin } of IMAGES) {
    await page.setContent(createSvg(background, margin));
    await page.locator('svg').screenshot({ path, omitBackground: background === 'transparent' });
  }
  await browser.close();
}

void main();
