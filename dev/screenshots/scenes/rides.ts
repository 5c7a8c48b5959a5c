import {
  addTravellerDetails,
  bookFlight,
  bookOffer,
  createAdmin,
  findOffer,
  HOTEL_QUERY,
  type Member,
} from '../../factories/common';
import { removeOffers } from '../empty-offers';
import type { Scene, SceneContext } from '../scene';
import { chooseFromPicker } from '../search-steps';

const ADDRESS = '世纪大道100号';

async function createTraveller({ server }: SceneContext): Promise<Member> {
  const user = await createAdmin(server);
  await addTravellerDetails(user);
  await bookOffer(user, await findOffer(user, HOTEL_QUERY, 450_00));
  const body = { place_id: 'shanghai-jingan-temple', address: '南京西路1515号' };
  await user.api.put('/me/places/{label}', { path: { label: 'office' }, body });
  return user;
}

export const scenes: Record<string, Scene> = {
  async search(context) {
    const { page, openApp, press, capture } = context;
    await page.context().grantPermissions(['geolocation']);
    await page.context().setGeolocation({ latitude: 31.2, longitude: 121.436 });
    await openApp(await createTraveller(context));
    await press(/^Car$/);
    await capture('rides-search', 'Near Xujiahui');
    await press(/^Drop-off:/);
    await capture('rides-place-picker', 'From your bookings');
    await page.getByRole('searchbox').fill(ADDRESS);
    await capture('rides-address', 'Approximate');
    await press('Set the pin on the map');
    await page.getByTestId('map-surface').click({ position: { x: 250, y: 160 } });
    await capture('rides-pin', 'Tap the map');
    await press('Use this spot');
    await capture('rides-quotes', 'Lowest price');
    await removeOffers(page);
    await chooseFromPicker(context, 'Drop-off', 'Lujiazui');
    await capture('rides-empty', 'No cars for this route');
    await chooseFromPicker(context, 'Drop-off', 'Wangfujing');
    await capture('rides-too-far', 'within 200 km');
  },

  async later(context) {
    const { page, openApp, press, setViewportHeight, capture } = context;
    await page.context().grantPermissions([]);
    await openApp(await createTraveller(context));
    await setViewportHeight(640);
    await press(/^Car$/);
    await press(/^Pickup:/);
    await press('My location');
    await capture('rides-location-blocked', 'Open Settings');
    await press(/^Shanghai Hongqiao Airport/);
    await press('Later');
    await chooseFromPicker(context, 'Drop-off', ADDRESS);
    await capture('rides-later', 'Lowest price');
  },

  async airportPickup(context) {
    const { page, openApp, press, capture } = context;
    const user = await createTraveller(context);
    await openApp(user, `orders/${(await bookFlight(user)).id}`);
    await press(/^Book an airport pickup/);
    await capture('rides-airport-pickup', 'Lowest price');
    await press(/^Request ¥/);
    await press('Request ride');
    await press('View order');
    await page.getByText('It follows flight').waitFor();
    await capture('rides-scheduled', 'It follows flight');
  },
};
