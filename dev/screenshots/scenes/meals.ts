import { createAdmin } from '../../factories/common';
import { removeOffers } from '../empty-offers';
import type { Scene } from '../scene';
import { chooseFromPicker } from '../search-steps';

export const scenes: Record<string, Scene> = {
  async search(context) {
    const { page, server, openApp, press, setViewportHeight, capture } = context;
    await openApp(await createAdmin(server));
    await press(/^Meal$/);
    await capture('meals-search', 'Find a restaurant');
    await chooseFromPicker(context, 'Near', 'Lujiazui');
    await press('Add a person');
    await press('Later');
    await setViewportHeight(1500);
    await capture('meals-results', 'Company pays ¥136');
    await setViewportHeight(844);
    await press(/^Book Copper Cloud Hotpot/);
    await capture('meals-excess', 'Over the meal limit');
    await press('Close');
    await press(/^Time:/);
    await capture('meals-time', 'Evening');
    await removeOffers(page);
    await press('18:30');
    await capture('meals-empty', 'No restaurant is open nearby');
  },
};
