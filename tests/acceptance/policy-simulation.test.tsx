import { screen } from '@testing-library/react-native';

import { bookFlight, createAdmin, createCompany, type Member } from '../../dev/factories/common';
import { expectText, findControl, launchApp, press, setUpServer, typeText } from '../support/app-driver';

const server = setUpServer();

async function previewFareLimit(admin: Member, yuan: string) {
  await launchApp(server, admin);
  await press(/Profile/);
  await press(/Admin console/);
  await press(/Travel policy/);
  await typeText('Domestic fare', yuan);
  await press('Preview effect');
}

async function getFareLimitFen({ api }: Member) {
  return (await api.get('/policy')).flight_max_domestic_price_fen;
}

test('a lower fare limit shows the orders, amount, points and traveller affected, and saves nothing', async () => {
  const { admin, traveller } = await createCompany(server);
  await bookFlight(traveller, 800_00);
  await bookFlight(traveller, 1480_00);

  await previewFareLimit(admin, '1000');

  await expectText(/Based on 2 orders from the last 90 days/);
  expect(screen.getByLabelText('Orders out of policy: 1, +1. With the saved policy: 0')).toBeVisible();
  expect(screen.getByLabelText(/^Amount above the limits: ¥480, \+¥480/)).toBeVisible();
  expect(screen.getByLabelText('Points earned: 20, −152. With the saved policy: 172')).toBeVisible();
  await expectText('Zhang Wei');
  await expectText('1 of 2 out of policy · ¥480 over · Points −152');
  expect(await getFareLimitFen(admin)).toBe(2000_00);
});

test('saving from the preview stores the previewed limit', async () => {
  const admin = await createAdmin(server);
  await previewFareLimit(admin, '1000');
  await expectText('No orders to compare yet');

  await press('Save policy');

  await findControl(/Bookings to refund/);
  expect(await getFareLimitFen(admin)).toBe(1000_00);
});

test('closing a preview without effect keeps the typed limit', async () => {
  const { admin, traveller } = await createCompany(server);
  await bookFlight(traveller);
  await previewFareLimit(admin, '2001');
  await expectText('These limits would have made no difference to those orders.');

  await press('Close');

  await findControl('Preview effect');
  expect(screen.getByLabelText('Domestic fare')).toHaveDisplayValue('2001');
});

test("a limit above the maximum gets the server's field error instead of a preview", async () => {
  await previewFareLimit(await createAdmin(server), '100001');

  await expectText(/¥100,000/);
  expect(screen.queryByText('Effect of these limits')).toBeNull();
});
