import { addDays } from '@/lib/dates';

import { createAdmin, TRAVEL_DATE } from '../../factories/common';
import { removeOffers } from '../empty-offers';
import type { Scene, SceneContext } from '../scene';
import { chooseDate } from '../search-steps';

/** Coloured rectangles stand in for a supplier's photos. */
const PHOTO_URLS = ['peru', 'teal'].map(
  (color) =>
    `data:image/svg+xml;base64,${btoa(`<svg xmlns="http://www.w3.org/2000/svg" width="40" height="30"><rect width="40" height="30" fill="${color}"/></svg>`)}`,
);

async function fillSearchForm(context: SceneContext): Promise<void> {
  const { server, openApp, press } = context;
  await openApp(await createAdmin(server));
  await press(/^Hotel$/);
  await press(/^City:/);
  await press(/^Shanghai$/);
  await chooseDate(context, 'Check-in', TRAVEL_DATE);
  await chooseDate(context, 'Check-out', addDays(TRAVEL_DATE, 2));
}

export const scenes: Record<string, Scene> = {
  async results(context) {
    const { page, press, capture } = context;
    await fillSearchForm(context);
    await press('Search hotels');
    await capture('hotels-results', 'Lowest price');
    await press('Show map');
    await capture('hotels-map', 'Lowest price');
    await press(/^\d+ hotels from/);
    await capture('hotels-map-zoomed', 'Zoom out');
    await press('Filters');
    await press('5 stars');
    await press('In policy only');
    await capture('hotels-filters', 'Hotel class');
    await press(/^Show/);
    await capture('hotels-no-match', 'No hotel matches');
    await removeOffers(page);
    await chooseDate(context, 'Check-out', addDays(TRAVEL_DATE, 3));
    await capture('hotels-empty', 'No rooms on these dates');
    await press('Back');
    await capture('hotels-search', 'Recent searches');
  },

  async photos(context) {
    const { page, press, setViewportHeight, capture } = context;
    await page.route('**/offers?*', async (route) => {
      const response = await route.fetch();
      const json = await response.json();
      json.offers[0].offer.details.hotel.photo_urls = PHOTO_URLS;
      await route.fulfill({ response, json });
    });
    await fillSearchForm(context);
    await press('Search hotels');
    await setViewportHeight(2000);
    await capture('hotels-covers', 'Lowest price');
    await setViewportHeight(640);
    await press('Lowest price');
    await capture('hotels-photos', 'Directions');
  },

  async detail(context) {
    const { page, press, setViewportHeight, capture } = context;
    await fillSearchForm(context);
    await press(/^Place or hotel name:/);
    await capture('hotels-area', 'Lujiazui');
    await press(/^Lujiazui/);
    await press('Search hotels');
    await capture('hotels-near-place', 'Harbourlight Hotel Lujiazui');
    await press('Harbourlight Hotel Lujiazui');
    await setViewportHeight(1500);
    await capture('hotels-detail', 'Rooms and rates');
    await setViewportHeight(844);
    await removeOffers(page);
    await chooseDate(context, 'Check-out', addDays(TRAVEL_DATE, 3));
    await capture('hotels-sold-out', 'Sold out on these dates');
  },
};
