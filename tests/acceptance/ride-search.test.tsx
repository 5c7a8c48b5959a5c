import { fireEvent, screen } from '@testing-library/react-native';

import { parseYuan } from '@/lib/money';

import { createAdmin } from '../../dev/factories/common';
import { expectText, findControl, launchApp, press, setUpServer } from '../support/app-driver';
import { choosePlace } from '../support/place-steps';

const server = setUpServer();
const NEAR_XUJIAHUI = { latitude: 31.197, longitude: 121.434 };
const MID_PACIFIC = { latitude: 10, longitude: -160 };

async function launchAsAdmin() {
  return launchApp(server, await createAdmin(server));
}

async function searchRides(dropOffName = 'Lujiazui') {
  await press('Car');
  await choosePlace('Pickup', 'Shanghai Hongqiao Airport');
  await choosePlace('Drop-off', dropOffName);
}

async function requestCurrentLocation() {
  await press('Car');
  await press(/^Pickup:/);
  await press('My location');
}

test('two places give quotes in order of price, with provider, class, wait, policy tag and points', async () => {
  await launchAsAdmin();

  await searchRides();

  expect((await findControl('Request ¥68')).parent.parent).toHaveTextContent(
    /Swiftreed Rides.*Economy.*4 min away.*In policy.*\+8 points/,
  );
  const prices = screen.getAllByText(/^¥[\d,.]+$/).map((element) => parseYuan(element.children.join('')));
  expect(prices).toEqual([...prices].sort((a, b) => a - b));
  expect(prices).toHaveLength(12);
});

test('the map shows both chosen points', async () => {
  await launchAsAdmin();

  await searchRides();

  expect(await findControl('Pickup at Shanghai Hongqiao Airport')).toBeVisible();
  expect(await findControl('Drop-off at Lujiazui')).toBeVisible();
});

test('a phone without a map still reaches checkout', async () => {
  const app = await launchAsAdmin();
  app.device.Map = null;
  await searchRides();

  await press('Request ¥68');

  await expectText('Price details');
});

test('the current location fills the pickup when the screen opens', async () => {
  const app = await launchAsAdmin();
  app.setLocation({ status: 'found', coordinates: NEAR_XUJIAHUI });

  await press('Car');

  await findControl('Pickup: Near Xujiahui');
  await choosePlace('Drop-off', 'Lujiazui');
  expect(await findControl(/^Request ¥/)).toBeVisible();
});

test('a denied permission leaves the picker open for manual entry', async () => {
  const app = await launchAsAdmin();
  app.setLocation({ status: 'denied' });

  await requestCurrentLocation();

  await expectText("Farelane isn't allowed to use your location. Type a place instead.");
  await press(/^Lujiazui/);
  expect(await findControl(/^Pickup:/)).toHaveAccessibleName('Pickup: Lujiazui');
});

test("a permanent denial links to the phone's settings", async () => {
  const app = await launchAsAdmin();
  app.setLocation({ status: 'blocked' });
  await requestCurrentLocation();

  await press('Open Settings');

  expect(app.openedUrls).toEqual(['app-settings:']);
});

test('a location outside the service area asks for a place', async () => {
  const app = await launchAsAdmin();
  app.setLocation({ status: 'found', coordinates: MID_PACIFIC });

  await requestCurrentLocation();

  await expectText("We don't serve your current location. Enter a place instead.");
});

test('a drop-off beyond the longest ride shows its error once, beside the field', async () => {
  await launchAsAdmin();

  await searchRides('Wangfujing');

  expect(await screen.findAllByText('Choose a place within 200 km of the pickup.')).toHaveLength(1);
});

test('retrying a failed search shows the quotes', async () => {
  await launchAsAdmin();
  await server.control.setGatewayModes({ read: 'fail' });
  await searchRides();
  await expectText("That didn't load");
  await server.control.setGatewayModes({});

  await press('Retry');

  expect(await findControl('Request ¥68')).toBeVisible();
});

test('going offline disables the quotes and says why', async () => {
  const app = await launchAsAdmin();
  await searchRides();
  await findControl('Request ¥68');

  await app.setOnline(false);

  await expectText('Offline – booking needs a connection');
  expect(screen.getByRole('button', { name: 'Request ¥68' })).toBeDisabled();
});

test('a gateway without ride features offers neither Later nor an address', async () => {
  await launchAsAdmin();
  await server.control.setGatewayModes({ has_ride_features: false });
  await press('Car');
  await press(/^Drop-off:/);

  await fireEvent.changeText(screen.getByRole('searchbox'), '世纪大道100号');

  await expectText('No place matches');
  expect(screen.queryByText('Later', { includeHiddenElements: true })).toBeNull();
});
