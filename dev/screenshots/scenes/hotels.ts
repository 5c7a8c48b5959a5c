import { addDays } from '@/lib/dates';

import { createAdmin, TRAVEL_DATE } from '../../factories';
import type { Scene, SceneContext } from '../scene';

async function chooseDate({ page, press }: SceneContext, label: string, date: string): Promise<void> {
  await press(new RegExp(`^${label}:`));
  await page.getByLabel('YYYY-MM-DD').fill(date);
  await press('Done');
}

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
    const { server, press, capture } = context;
    await fillSearchForm(context);
    await press('Search hotels');
    await capture('hotels-results', 'Lowest price');
    await press('Show map');
    await capture('hotels-map', 'Lowest price');
    await press('Filters');
    await press('5 stars');
    await press('In policy only');
    await capture('hotels-filters', 'Hotel class');
    await press(/^Show/);
    await capture('hotels-no-match', 'No hotel matches');
    await server.control.setGatewayModes({ read: 'fail' });
    await chooseDate(context, 'Check-out', addDays(TRAVEL_DATE, 3));
    await capture('hotels-error', "That didn't load");
    await press('Back');
    await capture('hotels-search', 'Recent searches');
  },

  async detail(context) {
    const { page, press, capture } = context;
    await fillSearchForm(context);
    await press(/^Area:/);
    await capture('hotels-area', 'Lujiazui');
    await press('Lujiazui');
    await press('Search hotels');
    await press('Harbourlight Hotel Lujiazui');
    await page.setViewportSize({ width: page.viewportSize()?.width ?? 390, height: 1500 });
    await capture('hotels-detail', 'Rooms and rates');
    await page.context().setOffline(true);
    await capture('hotels-detail-offline', 'booking needs a connection');
  },
};
