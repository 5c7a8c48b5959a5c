import type { Page } from 'playwright-core';

/** Removes the offers from every later search response. The fake gateway has offers for every date. */
export async function removeOffers(page: Page): Promise<void> {
  await page.route('**/offers?*', async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), offers: [], transfers: [] } });
  });
}
