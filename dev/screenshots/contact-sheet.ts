import { mkdir, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import type { Page } from 'playwright-core';

/** Each variant differs from the previous one in one setting, which halves the renders. */
const VARIANTS = [
  { colorScheme: 'light', language: 'en', column: 0 },
  { colorScheme: 'dark', language: 'en', column: 1 },
  { colorScheme: 'dark', language: 'zh', column: 3 },
  { colorScheme: 'light', language: 'zh', column: 2 },
] as const;

const COLUMN_GAP = 12;

async function applyVariant(page: Page, { colorScheme, language }: (typeof VARIANTS)[number]): Promise<void> {
  await page.emulateMedia({ colorScheme });
  await page.evaluate(`setLanguage('${language}')`);
}

/** Draws PNG `images` of one size side by side, on a canvas outside the page's DOM. */
async function joinImages(page: Page, images: Buffer[]): Promise<Buffer> {
  const dataUrl = await page.evaluate(
    async ({ sources, gap }) => {
      const bitmaps = await Promise.all(
        sources.map((source) =>
          createImageBitmap(new Blob([Uint8Array.from(atob(source), (byte) => byte.charCodeAt(0))])),
        ),
      );
      const { width, height } = bitmaps[0]!;
      const canvas = Object.assign(document.createElement('canvas'), {
        width: bitmaps.length * (width + gap) - gap,
        height,
      });
      const context = canvas.getContext('2d', { willReadFrequently: true })!;
      context.fillStyle = 'gray';
      context.fillRect(0, 0, canvas.width, height);
      bitmaps.forEach((bitmap, index) => context.drawImage(bitmap, index * (width + gap), 0));
      return canvas.toDataURL();
    },
    { sources: images.map((image) => image.toString('base64')), gap: COLUMN_GAP },
  );
  return Buffer.from(dataUrl.slice(dataUrl.indexOf(',') + 1), 'base64');
}

/** Saves one picture of `page` in every theme and language, side by side. */
export async function saveContactSheet(
  page: Page,
  path: string,
  waitUntilSettled: () => Promise<void>,
): Promise<void> {
  const images: Buffer[] = [];
  for (const variant of VARIANTS) {
    await applyVariant(page, variant);
    await waitUntilSettled();
    const missingTranslation = /\[missing .*?\]/.exec(await page.evaluate(() => document.body.innerText));
    if (missingTranslation) throw new Error(`${path} shows ${missingTranslation[0]}`);
    images[variant.column] = await page.screenshot({ animations: 'disabled', caret: 'initial' });
  }
  await applyVariant(page, VARIANTS[0]);
  await mkdir(dirname(path), { recursive: true });
  await writeFile(path, await joinImages(page, images));
  await waitUntilSettled();
}
