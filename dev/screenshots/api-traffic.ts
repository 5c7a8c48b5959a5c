import { setTimeout } from 'node:timers/promises';
import type { Page, Request, Route } from 'playwright-core';

const RESPONSE_TIMEOUT_MS = 8000;
const POLL_INTERVAL_MS = 20;

/** Observes and intercepts a page's API requests. */
export interface ApiTraffic {
  /** Waits for the requests in flight, except held ones. Returns false if there was none. */
  waitForResponses(): Promise<boolean>;
  /** Leaves new requests unanswered. `/me` passes, because no route renders without the account. */
  holdRequests(): Promise<void>;
  countHeldRequests(): number;
  /** Aborts the held requests and all later ones. */
  failRequests(): Promise<void>;
}

export function observeApiTraffic(page: Page, apiUrl: string): ApiTraffic {
  const pendingRequests = new Set<Request>();
  const heldRoutes: Route[] = [];
  let isFailing = false;
  const isDataUrl = (url: URL): boolean => url.origin === apiUrl && url.pathname !== '/events';

  page.on('request', (request) => isDataUrl(new URL(request.url())) && pendingRequests.add(request));
  page.on('requestfinished', (request) => pendingRequests.delete(request));
  page.on('requestfailed', (request) => pendingRequests.delete(request));
  // A page load abandons requests without an event.
  page.on('domcontentloaded', () => pendingRequests.clear());

  async function interceptRequest(route: Route): Promise<void> {
    if (isFailing) return route.abort();
    pendingRequests.delete(route.request());
    heldRoutes.push(route);
  }

  return {
    async waitForResponses() {
      if (pendingRequests.size === 0) return false;
      const deadline = Date.now() + RESPONSE_TIMEOUT_MS;
      while (pendingRequests.size > 0 && Date.now() < deadline) await setTimeout(POLL_INTERVAL_MS);
      // What remains was held by the scene itself.
      pendingRequests.clear();
      return true;
    },
    async holdRequests() {
      await page.route((url) => isDataUrl(url) && url.pathname !== '/me', interceptRequest);
    },
    countHeldRequests: () => heldRoutes.length,
    async failRequests() {
      isFailing = true;
      await Promise.all(heldRoutes.splice(0).map((route) => route.abort()));
    },
  };
}
