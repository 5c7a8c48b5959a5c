/**
 * Usage: npm run screenshots -- [pattern]. The pattern matches "<file name>/<scene name>" and
 * "states/<route name>". Without a pattern, a route that no scene captured is a failure.
 */
import { readdirSync } from 'node:fs';
import { basename, join } from 'node:path';

import { launchChromium } from '../browser';
import { startDevServer } from '../dev-server';
import { connectToMetro } from '../metro';
import { REGULAR_PHONE } from './contact-sheet';
import { ROUTE_STEPS } from './route-steps';
import type { Scene, SceneContext } from './scene';
import { createSceneContext, OUTPUT_DIRECTORY } from './scene-context';
import { createStateScene } from './state-scene';

const SCENES_DIRECTORY = join(__dirname, 'scenes');
const STATE_SCENE_PREFIX = 'states/';

async function loadScenes(routeNames: string[], pattern: RegExp): Promise<[string, Scene][]> {
  const scenes: [string, Scene][] = [];
  for (const fileName of readdirSync(SCENES_DIRECTORY)) {
    const module: { scenes: Record<string, Scene> } = await import(join(SCENES_DIRECTORY, fileName));
    for (const [name, scene] of Object.entries(module.scenes))
      scenes.push([`${basename(fileName, '.ts')}/${name}`, scene]);
  }
  for (const name of routeNames) scenes.push([STATE_SCENE_PREFIX + name, createStateScene(name)]);
  const matches = scenes.filter(([name]) => pattern.test(name));
  if (matches.length === 0) throw new Error(`No scene matches pattern=${pattern.source}`);
  return matches;
}

/** Returns the scene's failures, including errors in the page's console. */
async function runScene(name: string, scene: Scene, context: SceneContext): Promise<string[]> {
  const failures: string[] = [];
  context.page.on('pageerror', (error) => failures.push(error.message));
  context.page.on('console', (message) => {
    // The browser logs every 4xx and blocked request, which scenes cause on purpose.
    const isRequestFailure = message.text().startsWith('Failed to load resource');
    if (message.type() === 'error' && !isRequestFailure) failures.push(message.text());
  });
  const recordFailure = (error: Error): number => failures.push(error.message);
  await scene(context).catch(recordFailure);
  const path = join(OUTPUT_DIRECTORY, 'failures', `${name}.png`);
  if (failures.length) await context.page.screenshot({ path }).catch(recordFailure);
  return failures;
}

async function resetEnvironment({ page, server }: SceneContext): Promise<void> {
  await page.close();
  await page.context().setOffline(false);
  await page.context().clearPermissions();
  await server.control.setGatewayModes({});
  await server.control.setClock(new Date());
}

function reportResult(name: string, failures: string[]): void {
  console.log([`${failures.length ? 'FAILED' : 'ok'} ${name}`, ...failures].join('\n  '));
  if (failures.length) process.exitCode = 1;
}

async function main(): Promise<void> {
  const pattern = process.argv[2];
  const routeNames = Object.keys(ROUTE_STEPS);
  const uncapturedRoutes = new Set(routeNames);
  const scenes = await loadScenes(routeNames, new RegExp(pattern ?? ''));
  const browser = await launchChromium();
  const [server, metro] = await Promise.all([startDevServer(), connectToMetro()]);
  try {
    // Scenes share a browser context and its window, which cost more CPU to open than the app does.
    const viewport = { width: REGULAR_PHONE.width, height: 844 };
    const browserContext = await browser.newContext({ viewport, locale: 'en-GB', reducedMotion: 'reduce' });
    browserContext.setDefaultTimeout(25_000);
    // Without Metro's sockets, an edit does not reload a page in the middle of a scene.
    await browserContext.routeWebSocket(/./, () => undefined);
    // React's development build profiles every render where these exist.
    await browserContext.addInitScript('delete console.createTask; delete console.timeStamp');
    // The window closes with its last page.
    await browserContext.newPage();
    for (const [name, scene] of scenes) {
      const page = await browserContext.newPage();
      const isStateScene = name.startsWith(STATE_SCENE_PREFIX);
      const pictureFaults: string[] = [];
      const onCapture = (routeName: string, faults: string[]): void => {
        pictureFaults.push(...faults);
        // A route's loading, error and offline pictures do not show its content.
        if (!isStateScene) uncapturedRoutes.delete(routeName);
      };
      const context = createSceneContext({ page, server, metroUrl: metro.url, onCapture });
      reportResult(name, [...(await runScene(name, scene, context)), ...pictureFaults]);
      await resetEnvironment(context);
    }
  } finally {
    metro.stop();
    await Promise.all([server.stop(), browser.close()]);
  }
  if (pattern === undefined) {
    const failures = [...uncapturedRoutes].map((name) => `No scene captured route=${name}`);
    reportResult(`coverage of ${routeNames.length} routes`, failures);
  }
}

void main();
