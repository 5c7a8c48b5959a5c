import { createAgreement } from '../../factories/agreement';
import {
  createAdmin,
  createCompany,
  createTrip,
  decideApproval,
  TRAVEL_DATE,
  updatePolicy,
} from '../../factories/common';
import type { Scene, SceneContext } from '../scene';
import { chooseDate, chooseFromPicker } from '../search-steps';

async function searchFlights(context: SceneContext, origin: string, destination: string): Promise<void> {
  await chooseFromPicker(context, 'From', origin);
  await chooseFromPicker(context, 'To', destination);
  await chooseDate(context, 'Date', TRAVEL_DATE);
  await context.press('Search flights');
}

export const scenes: Record<string, Scene> = {
  async domestic(context) {
    const { page, server, openApp, press, capture } = context;
    const admin = await createAdmin(server);
    await createAgreement(admin, 'wingpost');
    await openApp(admin);
    await press(/^Flight$/);
    await press('Search flights');
    await capture('flights-search-errors', 'Choose a city to search.');
    await press(/^From:/);
    await capture('flights-city-picker', 'Popular in mainland China');
    await page.getByRole('searchbox').fill('Atlantis');
    await capture('flights-no-city', 'No city matches');
    await press('Close');
    await searchFlights(context, 'Beijing', 'Shanghai');
    await capture('flights-results', 'Lowest price');
    await press(/[2-9] fares/);
    await context.setViewportHeight(2200);
    await capture('flights-fares', 'checked bag');
    await context.setViewportHeight(844);
    await press('Filters');
    await press('Before 06:00');
    await capture('flights-filters', 'Departure time');
    await press(/^Show/);
    await capture('flights-no-match', 'No flight matches');
    await press('Back');
    await capture('flights-search', 'Recent searches');
    await page.context().setOffline(true);
    await capture('flights-search-offline', 'booking needs a connection');
  },

  async international(context) {
    const { page, server, openApp, press, capture } = context;
    const admin = await createAdmin(server);
    await updatePolicy(admin, { require_request: true });
    await server.control.setGatewayModes({ failed_supplier_ids: ['wingpost'] });
    await openApp(admin);
    await press(/^Flight$/);
    await searchFlights(context, 'Shanghai', 'Los Angeles');
    await capture('flights-results-notices', 'Request this trip');
    await page.getByText('Lowest price').hover();
    await page.mouse.wheel(0, 900);
    await context.waitUntilSettled();
    await press('Fastest');
    await capture('flights-results-sorted', 'LAX');
  },

  async nextTrip({ server, openApp, press, capture }) {
    const { approver, traveller } = await createCompany(server);
    await decideApproval(approver, await createTrip(traveller));
    await openApp(traveller);
    for (const type of ['Flight', 'Train', 'Hotel']) {
      await press(new RegExp(`^${type}$`));
      await capture(`${type.toLowerCase()}s-next-trip`, 'Your next trip');
      await press('Back');
    }
  },

  async empty(context) {
    const { server, openApp, press, capture } = context;
    await openApp(await createAdmin(server));
    await press(/^Flight$/);
    await searchFlights(context, 'Guangzhou', 'Shenzhen');
    await capture('flights-empty', 'No flights on this day');
  },
};
