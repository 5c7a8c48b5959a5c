import { screen } from '@testing-library/react-native';

import {
  bookFlight,
  createAdmin,
  createCompany,
  createTrip,
  requestOutOfPolicyRoom,
} from '../../dev/factories/common';
import {
  expectText,
  findControl,
  launchApp,
  press,
  setUpServer,
  signInThroughApp,
} from '../support/app-driver';

const server = setUpServer();

test('an order link opens the order in the running app', async () => {
  const { traveller } = await createCompany(server);
  const order = await bookFlight(traveller);
  const app = await launchApp(server, traveller);
  await expectText('Next booking');

  await app.openLink(`orders/${order.id}`);

  await expectText(new RegExp(order.reference));
});

test('a trip link opens the trip on a cold start, above Home', async () => {
  const { traveller } = await createCompany(server);
  const trip = await createTrip(traveller);

  await launchApp(server, traveller, `trips/${trip.id}`);

  await expectText('Waiting for Li Na');
  await press('Back');
  await expectText('Upcoming trips');
});

test('an approval link that arrives while signed out opens after sign-in', async () => {
  const { approver, traveller } = await createCompany(server);
  const order = await requestOutOfPolicyRoom(traveller);
  await launchApp(server, undefined, `approvals/${order.approval?.id}`);

  await signInThroughApp(server, approver.email);

  await expectText("The client's workshop is in this hotel.");
  expect(await findControl('Approve')).toBeVisible();
});

test('a notification opens its approval and becomes read', async () => {
  const { approver, traveller } = await createCompany(server);
  await createTrip(traveller);
  await launchApp(server, approver);
  await press('Notifications, 1 unread');

  await press(/Zhang Wei's trip request needs your approval/);

  await findControl('Approve');
  await press('Back');
  await press('Back');
  expect(await findControl('Notifications')).toBeVisible();
});

test.each(['orders', 'trips', 'approvals'] as const)(
  "a link to another company's record in %s shows only the server's message",
  async (resource) => {
    const { traveller } = await createCompany(server);
    const [trip, order] = [await createTrip(traveller), await requestOutOfPolicyRoom(traveller)];
    const recordIds = { orders: order.id, trips: trip.id, approvals: order.approval?.id };

    await launchApp(server, await createAdmin(server), `${resource}/${recordIds[resource]}`);

    await expectText("This doesn't exist, or you don't have access to it.");
    expect(screen.queryByText(/Lujiazui/)).toBeNull();
  },
);
