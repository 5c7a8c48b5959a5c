import { addDays, getToday } from '@/lib/dates';

import { createAdmin } from '../../factories/common';
import { removeOffers } from '../empty-offers';
import type { Scene } from '../scene';
import { searchTrains } from '../search-steps';

export const scenes: Record<string, Scene> = {
  async direct(context) {
    const { page, server, openApp, press, capture } = context;
    await openApp(await createAdmin(server));
    await press(/^Train$/);
    await press(/^From:/);
    await page.getByRole('searchbox').fill('sh');
    await capture('trains-station-picker', 'Shanghai South Station');
    await press('Close');
    await searchTrains(context, 'Beijing', 'Shanghai');
    await capture('trains-results', 'Your limit');
    await press(/3 classes/);
    await capture('trains-classes', 'Out of policy');
    await press('Filters');
    await capture('trains-filters', 'Departure time');
    await press('Close');
    await press('Back');
    await page.context().setOffline(true);
    await capture('trains-search-offline', 'booking needs a connection');
  },

  async transfers(context) {
    const { server, openApp, press, setViewportHeight, capture } = context;
    await openApp(await createAdmin(server));
    await press(/^Train$/);
    await searchTrains(context, 'Jinan', 'Hefei');
    await setViewportHeight(1400);
    await capture('trains-sold-out', 'Direct trains');
    await press('Back');
    await searchTrains(context, 'Yangzhou', 'Luoyang');
    await capture('trains-transfers', 'There is no direct train');
  },

  async empty(context) {
    const { page, server, openApp, press, capture } = context;
    await openApp(await createAdmin(server));
    await press(/^Train$/);
    await searchTrains(context, 'Beijing', 'Shanghai', addDays(getToday(), 20));
    await capture('trains-not-on-sale', 'Not on sale yet');
    await removeOffers(page);
    await press(/^Show /);
    await capture('trains-empty', 'No trains on this day');
  },
};
