import type { Browser, Page } from 'playwright-core';

const VARIANTS = [
  { colorScheme: 'light', language: 'en' },
  { colorScheme: 'dark', language: 'en' },
  { colorScheme: 'light', language: 'zh' },
  { colorScheme: 'dark', language: 'zh' },
] as const;

const SETTLE_DELAY_MS = 350;

async function applyVariant(page: Page, { colorScheme, language }: (typeof VARIANTS)[number]): Promise<void> {
  await page.emulateMedia({ colorScheme });
  await page.evaluate(`setLanguage('${language}')`);
}

/** Saves one picture of `page` in every theme and language, side by side. */
export async function saveContactSheet(browser: Browser, page: Page, path: string): Promise<void> {
  const images: string[] = [];
  for (const variant of VARIANTS) {
    await applyVariant(page, variant);
    await page.waitForTimeout(SETTLE_DELAY_MS);
    const missingTranslation = /\[missing .*?\]/.exec(await page.innerText('body'));
    if (missingTranslation) throw new Error(`${path} shows ${missingTranslation[0]}`);
    images.push(`<img src="data:image/png;base64,${(await page.screenshot()).toString('base64')}">`);
  }
  await applyVariant(page, VARIANTS[0]);

  const sheet = await browser.newPage();
  await sheet.setContent(
    `<main style="display:inline-flex;gap:12px;background:gray">${images.join('')}</main>`,
  );
  await sheet.locator('main').screenshot({ path });
  await sheet.close();
}
