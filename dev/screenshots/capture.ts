/** Usage: npm run screenshots -- [--width 320] [pattern]. The pattern matches "<file name>/<scene name>". */
import { readdirSync } from 'node:fs';
import { basename, join } from 'node:path';
import { parseArgs } from 'node:util';
import type { Browser, Page } from 'playwright-core';

import { launchChromium } from '../browser';
import { type DevServer, startDevServer } from '../dev-server';
import { connectToMetro } from '../metro';
import { saveContactSheet } from './contact-sheet';
import type { Scene, SceneContext } from './scene';

const SCENES_DIRECTORY = join(__dirname, 'scenes');
const OUTPUT_DIRECTORY = 'screenshots';
const BUNDLE_TIMEOUT_MS = 300_000;
const CONTROL_ROLES = ['button', 'tab', 'radio', 'checkbox', 'switch'] as const;

const { values, positionals } = parseArgs({
  options: { width: { type: 'string', default: '390' } },
  allowPositionals: true,
});

async function loadScenes(pattern: RegExp): Promise<[string, Scene][]> {
  const scenes: [string, Scene][] = [];
  for (const fileName of readdirSync(SCENES_DIRECTORY)) {
    const module: { scenes: Record<string, Scene> } = await import(join(SCENES_DIRECTORY, fileName));
    for (const [name, scene] of Object.entries(module.scenes))
      scenes.push([`${basename(fileName, '.ts')}/${name}`, scene]);
  }
  return scenes.filter(([name]) => pattern.test(name));
}

function createSceneContext(browser: Browser, page: Page, server: DevServer, metroUrl: string): SceneContext {
  const parameters = new URLSearchParams({ api: server.apiUrl, control: server.controlUrl, hideLogins: '' });
  return {
    page,
    server,
    async openApp(user, path = '') {
      await page.goto(`${metroUrl}/status`);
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
    async capture(name, expectedText) {
      await page.getByText(expectedText).filter({ visible: true }).first().waitFor();
      await saveContactSheet(browser, page, join(OUTPUT_DIRECTORY, `${name}.png`));
    },
  };
}

/** Returns the scene's failures, including errors in the page's console. */
async function runScene(scene: Scene, context: SceneContext): Promise<string[]> {
  const failures: string[] = [];
  context.page.on('pageerror', (error) => failures.push(error.message));
  context.page.on('console', (message) => {
    // The browser logs every 4xx and blocked request, which scenes cause on purpose.
    const isRequestFailure = message.text().startsWith('Failed to load resource');
    if (message.type() === 'error' && !isRequestFailure) failures.push(message.text());
  });
  await scene(context).catch((error: Error) => failures.push(error.message));
  await context.server.control.setGatewayModes({});
  await context.server.control.setClock(new Date());
  return failures;
}

async function main(): Promise<void> {
  const scenes = await loadScenes(new RegExp(positionals[0] ?? ''));
  const browser = await launchChromium();
  const [server, metro] = await Promise.all([startDevServer(), connectToMetro()]);
  try {
    for (const [name, scene] of scenes) {
      const viewport = { width: Number(values.width), height: 844 };
      const page = await browser.newPage({ viewport, locale: 'en-GB', reducedMotion: 'reduce' });
      page.setDefaultTimeout(25_000);
      const failures = await runScene(scene, createSceneContext(browser, page, server, metro.url));
      console.log([`${failures.length ? 'FAILED' : 'ok'} ${name}`, ...failures].join('\n  '));
      if (failures.length) {
        process.exitCode = 1;
        await page.screenshot({ path: join(OUTPUT_DIRECTORY, 'failures', `${name}.png`) });
      }
      await page.close();
    }
  } finally {
    metro.stop();
    await Promise.all([server.stop(), browser.close()]);
  }
}

void main();
