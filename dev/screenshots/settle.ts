import type { Page } from 'playwright-core';

import type { ApiTraffic } from './api-traffic';

const QUIET_FRAME_COUNT = 3;
const MAX_FRAME_COUNT = 90;
const MAX_ROUND_COUNT = 4;

function waitForStableDom(page: Page): Promise<void> {
  return page.evaluate(
    async ({ requiredCount, maxCount }) => {
      let quietCount = 0;
      const observer = new MutationObserver(() => (quietCount = 0));
      observer.observe(document, { subtree: true, childList: true, attributes: true, characterData: true });
      for (let index = 0; index < maxCount && quietCount++ < requiredCount; index++) {
        await new Promise(requestAnimationFrame);
      }
      observer.disconnect();
    },
    { requiredCount: QUIET_FRAME_COUNT, maxCount: MAX_FRAME_COUNT },
  );
}

/** Waits until the DOM has stopped changing and no response is due. A response can cause another request. */
export async function waitUntilSettled(page: Page, traffic: ApiTraffic): Promise<void> {
  for (let round = 0; round < MAX_ROUND_COUNT; round++) {
    await waitForStableDom(page);
    if (!(await traffic.waitForResponses())) return;
  }
}
