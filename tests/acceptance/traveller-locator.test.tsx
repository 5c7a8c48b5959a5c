import { waitFor } from '@testing-library/react-native';

import { TRAVEL_DATE } from '../../dev/factories/common';
import { bookWholeTrip, createCompanyWithTrip } from '../../dev/factories/trip';
import { chooseCity, chooseDate, expectText, launchApp, press, setUpServer } from '../support/app-driver';

const server = setUpServer();

async function openLocator() {
  const { admin, traveller, trip } = await createCompanyWithTrip(server);
  await bookWholeTrip(traveller, trip);
  const app = await launchApp(server, admin);
  await press('Profile');
  await press(/Admin console/);
  await press(/^Who is where:/);
  await chooseDate('Date', TRAVEL_DATE);
  await chooseCity('City', 'Shanghai');
  await expectText('Arriving');
  return { admin, app };
}

test('an admin calls a traveller who arrives in the city', async () => {
  const { app } = await openLocator();

  await press(/^1\d{10}$/);

  await expectText('Call hotel');
  expect(app.openedUrls).toEqual([expect.stringMatching(/^tel:1\d{10}$/)]);
});

test('the audit log records the lookup and its export', async () => {
  const { admin, app } = await openLocator();

  await press('Export');

  await waitFor(() => expect(app.sharedFiles).toHaveLength(1));
  const { items } = await admin.api.get('/admin/audit-log');
  expect(items.slice(0, 2).map(({ action }) => action)).toEqual(['locations_exported', 'locations_viewed']);
});
