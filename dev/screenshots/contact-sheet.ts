import { mkdir, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import type { Page } from 'playwright-core';

export const REGULAR_PHONE = { width: 390, fontScale: 1 };
const SMALL_PHONE = { width: 320, fontScale: 1.3 };
const COLUMN_GAP = 12;

interface Panel {
  colorScheme: 'light' | 'dark';
  language: 'en' | 'zh';
  phone: typeof REGULAR_PHONE;
  column: number;
}

/** What scenes run in. */
const DEFAULT_PANEL: Panel = { colorScheme: 'light', language: 'en', phone: REGULAR_PHONE, column: 0 };

/** Colours do not depend on the language, so the two change together, which halves the renders. */
const PANELS: Panel[] = [
  DEFAULT_PANEL,
  { colorScheme: 'dark', language: 'zh', phone: REGULAR_PHONE, column: 1 },
  { colorScheme: 'dark', language: 'zh', phone: SMALL_PHONE, column: 3 },
  { colorScheme: 'light', language: 'en', phone: SMALL_PHONE, column: 2 },
];

async function applyPanel(page: Page, { colorScheme, language, phone }: Panel): Promise<void> {
  await page.emulateMedia({ colorScheme });
  // Chromium drops the change event of a media query that a render reads before the next frame.
  await page.evaluate('new Promise(requestAnimationFrame)');
  await page.evaluate(`setLanguage('${language}'); setFontScale(${phone.fontScale})`);
  const { width, height } = page.viewportSize()!;
  if (width !== phone.width) await page.setViewportSize({ width: phone.width, height });
}

/** Returns the texts that cross the viewport's right edge, except in a horizontal scroller or on a map. */
function findOverflowingTexts(page: Page): Promise<string[]> {
  return page.evaluate(() =>
    Array.from(document.querySelectorAll<HTMLElement>('div[dir], h1[dir]'))
      .filter((element) => {
        const { left, right } = element.getBoundingClientRect();
        if (left >= innerWidth || right <= innerWidth + 1) return false;
        for (let node = element.parentElement; node; node = node.parentElement) {
          if (getComputedStyle(node).overflowX === 'auto' || node.dataset.testid === 'map') return false;
        }
        return true;
      })
      .map((element) => element.innerText),
  );
}

async function findFaults(page: Page, { language, phone }: Panel): Promise<string[]> {
  const missingTranslations = (await page.evaluate(() => document.body.innerText)).match(/\[missing .*?\]/g);
  const overflows = (await findOverflowingTexts(page)).map((text) => `text="${text}" overflows`);
  return [...(missingTranslations ?? []), ...overflows].map(
    (fault) => `${fault} at language=${language} width=${phone.width}`,
  );
}

/** Draws PNG `images` of one height side by side, on a canvas outside the page's DOM. */
async function joinImages(page: Page, images: Buffer[]): Promise<Buffer> {
  const dataUrl = await page.evaluate(
    async ({ sources, gap }) => {
      const bitmaps = await Promise.all(
        sources.map((source) =>
          createImageBitmap(new Blob([Uint8Array.from(atob(source), (byte) => byte.charCodeAt(0))])),
        ),
      );
      const { height } = bitmaps[0]!;
      const canvas = Object.assign(document.createElement('canvas'), {
        width: bitmaps.reduce((sum, { width }) => sum + width + gap, -gap),
        height,
      });
      const context = canvas.getContext('2d', { willReadFrequently: true })!;
      context.fillStyle = 'gray';
      context.fillRect(0, 0, canvas.width, height);
      let left = 0;
      for (const bitmap of bitmaps) {
        context.drawImage(bitmap, left, 0);
        left += bitmap.width + gap;
      }
      return canvas.toDataURL();
    },
    { sources: images.map((image) => image.toString('base64')), gap: COLUMN_GAP },
  );
  return Buffer.from(dataUrl.slice(dataUrl.indexOf(',') + 1), 'base64');
}

/** Saves one picture of `page` with all `PANELS` side by side. Returns the faults that it shows. */
export async function saveContactSheet(
  page: Page,
  path: string,
  waitUntilSettled: () => Promise<void>,
): Promise<string[]> {
  const images: Buffer[] = [];
  const faults: string[] = [];
  for (const panel of PANELS) {
    await applyPanel(page, panel);
    await waitUntilSettled();
    await page.evaluate('scaleText()');
    // Components that measure their layout render again.
    if (panel.phone.fontScale !== 1) await waitUntilSettled();
    faults.push(...(await findFaults(page, panel)));
    images[panel.column] = await page.screenshot({ animations: 'disabled', caret: 'initial' });
  }
  await applyPanel(page, DEFAULT_PANEL);
  await mkdir(dirname(path), { recursive: true });
  await writeFile(path, await joinImages(page, images));
  await waitUntilSettled();
  return faults;
}
