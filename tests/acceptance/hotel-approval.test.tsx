import { screen, waitFor } from '@testing-library/react-native';

import {
  createCompany,
  decideApproval,
  HOTEL_QUERY,
  type Member,
  requestOutOfPolicyRoom,
} from '../../dev/factories/common';
import {
  chooseCity,
  chooseDate,
  expectText,
  findControl,
  launchApp,
  press,
  setUpServer,
  typeText,
} from '../support/app-driver';
import { faults } from '../support/node-networking';

const server = setUpServer();

async function listOrders({ api }: Member) {
  return (await api.get('/orders')).items;
}

/** Opens the approval of a ¥650 room from the approver's Home. */
async function openPendingApproval() {
  const company = await createCompany(server);
  const order = await requestOutOfPolicyRoom(company.traveller);
  await launchApp(server, company.approver);
  await press(/1 request is waiting/);
  await press(/Zhang Wei.*Harbourlight Hotel Lujiazui.*¥150 over the limit/);
  await findControl('Approve');
  return { ...company, order };
}

async function createTravellerWithApprovedRoom() {
  const { approver, traveller } = await createCompany(server);
  await decideApproval(approver, await requestOutOfPolicyRoom(traveller));
  return traveller;
}

test('check 2: a ¥650 room under a ¥500 cap asks for a reason and awaits approval', async () => {
  const { traveller } = await createCompany(server);
  await launchApp(server, traveller);
  await press('Hotel');
  await chooseCity('City', 'Shanghai');
  await chooseDate('Check-in', HOTEL_QUERY.check_in_date);
  await chooseDate('Check-out', HOTEL_QUERY.check_out_date);
  await press('Search hotels');
  await press(/Harbourlight Hotel Lujiazui/);
  await press('Book ¥650');

  await press('Request approval');
  await expectText('Ask for approval');
  await expectText('¥650 a night, against a limit of ¥500 a night');
  await typeText('Reason', 'The workshop is in this hotel.');
  await press('Send for approval');

  await expectText('Sent for approval');
  expect(await listOrders(traveller)).toMatchObject([
    { status: 'pending_approval', price_fen: 650_00, policy_reason: 'The workshop is in this hotel.' },
  ]);
});

test('check 3: approving confirms the order', async () => {
  const { traveller } = await openPendingApproval();
  await expectText("The client's workshop is in this hotel.");

  await press('Approve');

  await expectText('Booked');
  expect(await listOrders(traveller)).toMatchObject([{ status: 'confirmed' }]);
});

test("check 3: the traveller's notification of an approval opens the confirmed order", async () => {
  await launchApp(server, await createTravellerWithApprovedRoom());

  await press(/^Notifications, \d unread/);
  await press(/Your out-of-policy order was approved/);

  await expectText('Confirmed');
});

test('check 3: an approval is mailed to the traveller', async () => {
  const traveller = await createTravellerWithApprovedRoom();

  await server.control.runJobs();

  await waitFor(async () => {
    const subjects = (await server.control.listMails(traveller.email)).map((mail) => mail.subject);
    expect(subjects).toContainEqual(expect.stringContaining('Your out-of-policy order was approved'));
  });
});

test("the traveller's open order shows the decision without a refresh", async () => {
  const { approver, traveller } = await createCompany(server);
  const order = await requestOutOfPolicyRoom(traveller);
  await launchApp(server, traveller, `orders/${order.id}`);
  await expectText('Waiting for Li Na');

  await decideApproval(approver, order);

  await expectText('Confirmed');
  expect(screen.queryByText('Waiting for Li Na')).toBeNull();
});

test('rejecting without a comment is refused', async () => {
  const { traveller } = await openPendingApproval();

  await press('Reject');
  await press('Reject request');

  await expectText('Say why you are rejecting this.');
  expect(await listOrders(traveller)).toMatchObject([{ status: 'pending_approval' }]);
});

test('rejecting cancels the order', async () => {
  const { traveller } = await openPendingApproval();

  await press('Reject');
  await typeText('Reason for rejecting', 'The ¥450 room will do.');
  await press('Reject request');

  await expectText('Rejected by Li Na');
  expect(await listOrders(traveller)).toMatchObject([
    { status: 'cancelled', cancellation_reason: 'rejected' },
  ]);
});

test("a rejected order shows the approver's comment", async () => {
  const { approver, traveller } = await createCompany(server);
  const order = await requestOutOfPolicyRoom(traveller);
  await decideApproval(approver, order, 'reject', 'The ¥450 room will do.');

  await launchApp(server, traveller, `orders/${order.id}`);

  await expectText(/The ¥450 room will do/);
});

test('a rejected order leads back to its search', async () => {
  const { approver, traveller } = await createCompany(server);
  const order = await requestOutOfPolicyRoom(traveller);
  await decideApproval(approver, order, 'reject', 'Too expensive.');
  await launchApp(server, traveller, `orders/${order.id}`);

  await press('Search again');

  expect(await findControl(/^City: Shanghai/)).toBeVisible();
});

test('a price increase is booked only after the approver confirms it', async () => {
  const { traveller } = await openPendingApproval();
  await server.control.setGatewayModes({ price_change_fen: 40_00 });

  await press('Approve');
  await expectText('The price has gone up');
  expect(await listOrders(traveller)).toMatchObject([{ status: 'pending_approval' }]);
  await press('Approve at ¥690');

  await expectText('Booked');
  expect(await listOrders(traveller)).toMatchObject([{ status: 'confirmed', net_cost_fen: 690_00 }]);
});

test('approving a sold-out room says that it was not booked', async () => {
  const { traveller } = await openPendingApproval();
  await server.control.setGatewayModes({ is_sold_out: true });

  await press('Approve');

  await expectText('It sold out before it could be booked');
  expect(await listOrders(traveller)).toMatchObject([{ status: 'failed' }]);
});

test("a second decision shows the server's message and the first decision", async () => {
  // Without the event stream, the screen stays stale until the approver decides.
  faults.isResponseWithheld = (_method, url) => url.includes('/events');
  const { admin, order } = await openPendingApproval();
  await decideApproval(admin, order, 'reject', 'Not this quarter.');

  await press('Approve');

  await expectText('This request has already been decided, was withdrawn or has expired.');
  await expectText('Rejected by Chen Jing');
});

test('marking all notifications as read clears the badge on Home', async () => {
  await launchApp(server, await createTravellerWithApprovedRoom());
  await press(/^Notifications, \d unread/);

  await press('Mark all as read');

  await waitFor(() => expect(screen.queryAllByText('Unread')).toHaveLength(0));
  await press('Back');
  expect(await findControl('Notifications')).toBeVisible();
});
