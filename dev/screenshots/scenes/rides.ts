import { createAdmin } from '../../factories';
import { removeOffers } from '../empty-offers';
import type { Scene } from '../scene';
import { chooseFromPicker } from '../search-steps';

export const scenes: Record<string, Scene> = {
  async search(context) {
    const { page, server, openApp, press, capture } = context;
    await openApp(await createAdmin(server));
    await press(/^Car$/);
    await capture('rides-search', 'Choose a route');
    await press(/^Drop-off:/);
    await capture('rides-place-picker', 'Popular cities');
    await page.getByRole('searchbox').fill('Atlantis');
    await capture('rides-no-place', 'No place matches');
    await press('Close');
    await chooseFromPicker(context, 'Drop-off', 'Lujiazui');
    await press(/^Pickup:/);
    await page.context().grantPermissions([]);
    await press('Use current location');
    await capture('rides-location-blocked', 'Open Settings');
    await press(/^Shanghai Hongqiao Airport/);
    await capture('rides-quotes', 'Lowest price');
    await removeOffers(page);
    await chooseFromPicker(context, 'Drop-off', 'Xujiahui');
    await capture('rides-empty', 'No cars for this route');
    await chooseFromPicker(context, 'Drop-off', 'Wangfujing');
    await capture('rides-too-far', 'within 200 km');
  },
};
