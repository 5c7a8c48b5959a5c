import { screen, waitFor } from '@testing-library/react-native';

import { createAdmin, createCompany, createTrip, type Member } from '../../dev/factories/common';
import {
  connectSystem,
  createReceiverUrl,
  exhaustRetries,
  waitForAttempts,
} from '../../dev/factories/integration';
import { expectText, findControl, launchApp, press, setUpServer, typeText } from '../support/app-driver';

const server = setUpServer();

beforeEach(() => server.control.setReceiverResponse(500));

async function listReceivedRequests(url: string) {
  const receiver = await server.control.getWebhookReceiver();
  return receiver.requests.filter(({ path }) => receiver.url + path === url);
}

async function openConsole(admin: Member) {
  await launchApp(server, admin);
  await press('Profile');
  await press('Admin console');
}

async function createFlaggedDelivery() {
  const { admin, traveller } = await createCompany(server);
  const url = await connectSystem(server, admin, 'oa');
  await createTrip(traveller);
  await exhaustRetries(server, admin, 'oa');
  return { admin, url };
}

function waitForFlagToClear() {
  return waitFor(() => expect(screen.queryByText("1 event wasn't delivered")).toBeNull());
}

test('saving an address and a generated secret connects the system', async () => {
  const url = await createReceiverUrl(server);
  await openConsole(await createAdmin(server));
  await press(/Integrations/);
  await press(/Office automation/);

  await typeText('Webhook address', url);
  await press('Generate');
  await press('Save');

  await expectText('Nothing sent yet');
});

test("a connected system's events are replaced by the chosen ones", async () => {
  const admin = await createAdmin(server);
  await connectSystem(server, admin, 'oa', { events: ['trip.submitted', 'trip.approved'] });
  await launchApp(server, admin, 'admin/integrations/oa');
  await press(/Office automation.*Connected/);

  await press('Select all');
  await press('Clear');
  await press('Trip requested');
  await press('Save');

  expect(await findControl(/1 event/)).toBeVisible();
});

test('check 11: an endpoint that is down gets 3 retries, then the failure shows in Integrations', async () => {
  const { admin, traveller } = await createCompany(server);
  const url = await connectSystem(server, admin, 'oa');
  await launchApp(server, admin, 'admin/integrations/oa');
  await createTrip(traveller);
  await expectText('Retrying');

  await exhaustRetries(server, admin, 'oa');

  await findControl(/Trip requested.*Failed.*HTTP 500.*4 attempts/);
  expect(await listReceivedRequests(url)).toHaveLength(4);
});

test('a failed delivery is flagged in the console and on its system', async () => {
  await openConsole((await createFlaggedDelivery()).admin);
  await expectText("1 event wasn't delivered");

  await press(/Integrations/);

  expect(await findControl(/Office automation.*Delivery failed/)).toBeVisible();
});

test("Redeliver, reached from the admin's notification, sends the same event and clears the flag", async () => {
  const { admin, url } = await createFlaggedDelivery();
  await server.control.setReceiverResponse(200);
  await launchApp(server, admin);
  await press(/^Notifications/);
  await press(/didn't reach your office automation system/);
  await expectText("1 event wasn't delivered");

  await press(/Trip requested/);
  await press('Redeliver');

  await findControl(/Trip requested.*Delivered.*5 attempts/);
  await waitForFlagToClear();
  const messageIds = (await listReceivedRequests(url)).map(({ headers }) => headers['webhook-id']);
  expect(messageIds).toEqual(Array(5).fill((await waitForAttempts(admin, 'oa', 5)).id));
});

test('dismissing the failures clears the flag and sends nothing', async () => {
  const { admin, url } = await createFlaggedDelivery();
  await launchApp(server, admin, 'admin/integrations/oa');

  await press('Dismiss');
  await press('Dismiss');

  await waitForFlagToClear();
  await findControl(/Trip requested.*Failed/);
  expect(await listReceivedRequests(url)).toHaveLength(4);
});

test('Send test shows the error of a failing receiver, and succeeds once it is fixed', async () => {
  const admin = await createAdmin(server);
  await connectSystem(server, admin, 'finance');
  await launchApp(server, admin, 'admin/integrations/finance');

  await press('Send test');
  await findControl(/Test message.*Failed.*HTTP 500/);
  await server.control.setReceiverResponse(200);
  await press('Send test');

  await findControl(/Test message.*Delivered/);
});

test("a chat robot's error inside a 200 answer shows as failed, with its code", async () => {
  const admin = await createAdmin(server);
  await connectSystem(server, admin, 'collaboration', { format: 'dingtalk' });
  await server.control.setReceiverResponse(200, '{"errcode":310000}');
  await launchApp(server, admin, 'admin/integrations/collaboration');

  await press('Send test');

  await findControl(/Test message.*Failed.*310000/);
});

test('a malformed address and an empty event list each show their error, and the input stays', async () => {
  await launchApp(server, await createAdmin(server), 'admin/integrations');
  await press(/Finance/);
  await typeText('Webhook address', 'finance system');
  await press('Select all');
  await press('Clear');

  await press('Save');

  await expectText(/Enter a full web address/);
  await expectText('Choose at least one event.');
  expect(screen.getByLabelText('Webhook address')).toHaveDisplayValue('finance system');
});

test('disconnecting returns the system to its unconnected state', async () => {
  const admin = await createAdmin(server);
  await connectSystem(server, admin, 'finance');
  await launchApp(server, admin, 'admin/integrations');
  await press(/Finance.*Connected/);
  await expectText('Delivery log');
  await press(/Finance.*Connected/);

  await press('Disconnect');
  await press('Disconnect');

  await findControl(/Finance.*Not connected/);
});
