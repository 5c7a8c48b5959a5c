import { join } from 'node:path';
import type { Page } from 'playwright-core';

import type { DevServer } from '../dev-server';
import { observeApiTraffic } from './api-traffic';
import { REGULAR_PHONE, saveContactSheet } from './contact-sheet';
import type { SceneContext } from './scene';
import { waitUntilSettled } from './settle';

export const OUTPUT_DIRECTORY = 'screenshots';
const BUNDLE_TIMEOUT_MS = 300_000;
const CONTROL_ROLES = ['button', 'tab', 'radio', 'checkbox', 'switch'] as const;

interface SceneEnvironment {
  page: Page;
  server: DevServer;
  metroUrl: string;
  onCapture(routeName: string, faults: string[]): void;
}

export function createSceneContext(environment: SceneEnvironment): SceneContext {
  const { page, server, metroUrl, onCapture } = environment;
  const parameters = new URLSearchParams({ api: server.apiUrl, control: server.controlUrl, hideLogins: '' });
  const traffic = observeApiTraffic(page, server.apiUrl);
  const context: SceneContext = {
    page,
    server,
    traffic,
    async openApp(user, path = '') {
      await page.goto(`${metroUrl}/status`, { timeout: BUNDLE_TIMEOUT_MS });
      await page.evaluate((credentials) => {
        localStorage.clear();
        if (credentials) localStorage.setItem('credentials', JSON.stringify(credentials));
      }, user?.credentials);
      await page.goto(`${metroUrl}/preview.html?${parameters}#${path}`, { timeout: BUNDLE_TIMEOUT_MS });
    },
    async press(name) {
      const controls = CONTROL_ROLES.map((role) => page.getByRole(role, { name })).reduce((a, b) => a.or(b));
      const hasSheet = (await page.locator('[aria-modal=true]').count()) > 0;
      await (hasSheet ? controls.and(page.locator('[aria-modal=true] *')) : controls).first().click();
    },
    setViewportHeight: (height) => page.setViewportSize({ width: REGULAR_PHONE.width, height }),
    waitUntilSettled: () => waitUntilSettled(page, traffic),
    async capture(name, expectedText) {
      await page.getByText(expectedText).filter({ visible: true }).first().waitFor();
      const path = join(OUTPUT_DIRECTORY, `${name}.png`);
      const faults = await saveContactSheet(page, path, context.waitUntilSettled);
      // React Navigation keeps the focused route's name in the document's title.
      onCapture(
        await page.title(),
        faults.map((fault) => `${path}: ${fault}`),
      );
    },
  };
  return context;
}
