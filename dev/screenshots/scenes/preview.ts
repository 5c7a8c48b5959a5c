/** The preview's page as `npm run dev` serves it. Other scenes hide its test logins. */
import assert from 'node:assert/strict';
import { join } from 'node:path';
import type { FrameLocator, Page } from 'playwright-core';

import type { Scene, SceneContext } from '../scene';
import { OUTPUT_DIRECTORY } from '../scene-context';

async function openPreview({ page, openApp }: SceneContext, width: number): Promise<void> {
  await openApp();
  const url = new URL(page.url());
  url.searchParams.delete('hideLogins');
  await page.setViewportSize({ ...page.viewportSize()!, width });
  await page.goto(url.href);
}

async function checkSignInLayout(app: Page | FrameLocator): Promise<void> {
  const field = await app.getByLabel('Work e-mail').boundingBox();
  const logins = await app.getByText('Test logins').boundingBox();
  assert.ok(field && field.width > 250 && field.width < 390, `The e-mail field has width=${field?.width}`);
  assert.ok(logins && logins.y > field.y, `The test logins at y=${logins?.y} are not below y=${field.y}`);
}

export const scenes: Record<string, Scene> = {
  async phoneWindow(context) {
    await openPreview(context, 390);
    await checkSignInLayout(context.page);
    await context.capture('preview-phone', 'Test logins');
    await context.press(/admin/i);
    // This server has no demo company, so the login belongs to none.
    await context.page.getByText('Create a company').first().waitFor();
  },

  async wideWindow(context) {
    await openPreview(context, 1280);
    await checkSignInLayout(context.page.frameLocator('iframe'));
    await context.page.screenshot({ path: join(OUTPUT_DIRECTORY, 'preview-wide.png') });
  },
};
