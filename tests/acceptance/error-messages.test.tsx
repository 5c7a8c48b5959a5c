import { act, screen, waitFor } from '@testing-library/react-native';

import { setLanguage } from '@/session/language';

import { createCompany } from '../../dev/factories/common';
import { createCompanyWithTrip } from '../../dev/factories/trip';
import { expectText, findControl, launchApp, press, setUpServer, typeText } from '../support/app-driver';
import { faults } from '../support/node-networking';

const UNKNOWN_ID = '00000000-0000-7000-8000-000000000000';

const server = setUpServer();

async function openClaimFormWithoutServer() {
  const { traveller } = await createCompany(server);
  await launchApp(server, traveller);
  await press('Expenses');
  await findControl(/New claim/);
  faults.isConnectionReset = () => true;
  await press(/New claim/);
  await expectText("That didn't load");
}

test('queries of a form that fail for one reason share a banner', async () => {
  await openClaimFormWithoutServer();

  expect(screen.getAllByText('Retry')).toHaveLength(1);
});

test("a shared banner's Retry refetches each failed query", async () => {
  await openClaimFormWithoutServer();
  faults.isConnectionReset = () => false;

  await press('Retry');

  await expectText('You have no unclaimed orders.');
  await waitFor(() => expect(screen.queryByText(/Retry|didn't load/)).toBeNull());
});

test('the trip change form shows one banner when its trip and its cities fail to load', async () => {
  const { traveller, trip } = await createCompanyWithTrip(server);
  // Set before the launch, since the form would join a refetch that the event stream had started.
  let tripRequestCount = 0;
  faults.isConnectionReset = (_method, url) =>
    url.endsWith('/cities') || (url.endsWith(`/trips/${trip.id}`) && ++tripRequestCount > 1);
  await launchApp(server, traveller, `trips/${trip.id}`);

  await press('Change trip');

  await expectText("That didn't load");
  expect(screen.getAllByText('Retry')).toHaveLength(1);
});

test("switching the language removes a field's error and keeps its text", async () => {
  await launchApp(server);
  await typeText('Work e-mail', 'not-an-address');
  await press('Send code');
  await expectText('Enter a valid e-mail address.');

  await press('简体中文');

  expect(screen.getByDisplayValue('not-an-address')).toBeVisible();
  expect(screen.queryByText('Enter a valid e-mail address.')).toBeNull();
});

test("switching the language translates a failed query's message", async () => {
  const { traveller } = await createCompany(server);
  await launchApp(server, traveller, `orders/${UNKNOWN_ID}`);
  await expectText("This doesn't exist, or you don't have access to it.");

  await act(() => setLanguage('zh'));

  await expectText('内容不存在，或你无权查看。');
});
