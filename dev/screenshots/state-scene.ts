import { ROUTE_STEPS, type RouteName } from './route-steps';
import type { Scene } from './scene';
import { createAdmin } from '../factories/common';

const ANY_TEXT = /\S/;

/** Captures a route while its requests are held, after they have failed, and offline. */
export function createStateScene(routeName: string): Scene {
  return async (context) => {
    const { page, server, traffic, press, capture } = context;
    const steps = ROUTE_STEPS[routeName as RouteName];
    if (!steps) throw new Error(`ROUTE_STEPS has no entry for route=${routeName}`);
    const admin = await createAdmin(server);
    for (const step of steps) await (typeof step === 'function' ? step(context, admin) : press(step));
    await page
      .waitForFunction((title) => document.title === title, routeName)
      .catch(async () => {
        throw new Error(`The steps for route=${routeName} ended at route=${await page.title()}`);
      });
    await context.waitUntilSettled();

    // A route that sends no request has no loading or error state.
    if (traffic.countHeldRequests() > 0) {
      await capture(`states/${routeName}-loading`, ANY_TEXT);
      await traffic.failRequests();
      await capture(`states/${routeName}-error`, ANY_TEXT);
    }
    await page.context().setOffline(true);
    await capture(`states/${routeName}-offline`, ANY_TEXT);
  };
}
