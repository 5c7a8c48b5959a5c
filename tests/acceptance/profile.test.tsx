import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import {
  addTravellerDetails,
  bookFlight,
  bookOffer,
  createAdmin,
  createCompany,
  findOffer,
  HOTEL_QUERY,
  type Member,
  refundOrder,
  RESIDENT_ID,
  updatePolicy,
} from '../../dev/factories/common';
import { expectText, findControl, launchApp, press, setUpServer, typeText } from '../support/app-driver';
import { faults } from '../support/node-networking';

const server = setUpServer();

async function openProfileRow(member: Member, rowName: string | RegExp) {
  const app = await launchApp(server, member);
  await press('Profile');
  await press(rowName);
  return app;
}

async function submitFirstDocument(number: string) {
  await press('Add a document');
  await typeText('Legal name', 'Chen Jing');
  await typeText('Document number', number);
  await typeText('Mobile number', '13800138000');
  await press('Save');
}

test('an invalid resident ID shows its error and keeps the input', async () => {
  await openProfileRow(await createAdmin(server), 'Traveller details');

  await submitFirstDocument('110105194912310021');

  await expectText("This number isn't valid. Check it against the document.");
  expect(screen.getByLabelText('Document number')).toHaveDisplayValue('110105194912310021');
  expect(screen.getByLabelText('Legal name')).toHaveDisplayValue('Chen Jing');
  expect(screen.getByLabelText('Mobile number')).toHaveDisplayValue('13800138000');
});

test('saved traveller details are shown masked', async () => {
  await openProfileRow(await createAdmin(server), 'Traveller details');

  await submitFirstDocument(RESIDENT_ID.toLowerCase());

  await expectText('1101 •••• 002X');
  await expectText('Chen Jing');
  await expectText('138 •••• 8000');
  expect(screen.queryByDisplayValue(RESIDENT_ID.toLowerCase())).toBeNull();
});

test('replacing a document keeps the stored mobile number', async () => {
  const admin = await createAdmin(server);
  await addTravellerDetails(admin);
  await openProfileRow(admin, 'Traveller details');

  await press('Replace Resident ID');
  await typeText('Legal name', '陈静');
  await typeText('Document number', '440524198001010013');
  await press('Save');

  await expectText('4405 •••• 0013');
  await expectText('138 •••• 8000');
});

test('a confirmed deletion removes the document', async () => {
  const admin = await createAdmin(server);
  await addTravellerDetails(admin);
  await openProfileRow(admin, 'Traveller details');

  await press('Delete Resident ID');
  await press('Delete');

  await expectText('No documents yet');
});

test('an edited name appears in the profile', async () => {
  await openProfileRow(await createAdmin(server), 'Edit your name');

  await typeText('Your name', 'Chen Jingyi');
  await press('Save');

  await expectText('Chen Jingyi');
});

test('choosing Chinese translates the app and sets the language of mail', async () => {
  const admin = await createAdmin(server);
  await openProfileRow(admin, /Language/);

  await press('简体中文');

  await expectText('我的差旅标准');
  await waitFor(async () => expect((await admin.api.get('/me')).profile?.language).toBe('zh'));
});

test('signing out clears secure storage and the offline cache', async () => {
  const app = await openProfileRow(await createAdmin(server), 'Sign out');
  await waitFor(async () => expect(await AsyncStorage.getItem('offline-cache')).toContain('Chen Jing'));

  await press('Sign out');

  await expectText('Work e-mail');
  expect(app.secureItems.size).toBe(0);
  expect(await AsyncStorage.getItem('offline-cache')).toBeNull();
});

test('the app signs out without waiting for the server, which revokes the token', async () => {
  const admin = await createAdmin(server);
  await openProfileRow(admin, 'Sign out');
  faults.isResponseWithheld = (_method, url) => url.endsWith('/auth/sign-out');

  await press('Sign out');

  await expectText('Work e-mail');
  await waitFor(() => expect(admin.api.get('/me')).rejects.toMatchObject({ status: 401 }));
  // A refetch with the revoked token would end the session as expired.
  expect(screen.queryByText(/You've been signed out/)).toBeNull();
});

test("the travel policy states the company's limits, the approver and the request rule", async () => {
  const { admin, traveller } = await createCompany(server);
  await updatePolicy(admin, { flight_max_domestic_price_fen: 1750_00, require_request: true });

  await openProfileRow(traveller, 'My travel policy');

  await expectText('Up to ¥1,750');
  await expectText('Li Na approves for you');
  await expectText('A trip request is required');
});

test('a row of the points history opens its order', async () => {
  const { traveller } = await createCompany(server);
  const order = await bookFlight(traveller);
  await openProfileRow(traveller, 'Points');

  await press(/\+120/);

  await expectText(new RegExp(order.reference));
});

test('a refund takes back only the points that are left', async () => {
  const { traveller } = await createCompany(server);
  const flight = await bookFlight(traveller);
  await bookOffer(traveller, await findOffer(traveller, HOTEL_QUERY, 450_00), { points_spent: 120 });
  await refundOrder(traveller, flight);

  await openProfileRow(traveller, 'Points');

  await expectText('0 points');
  await expectText('−5');
});

test('a traveller has neither approvals nor the admin console', async () => {
  const { traveller } = await createCompany(server);
  await launchApp(server, traveller);

  await press('Profile');

  await findControl('Traveller details');
  expect(screen.queryByText('Admin console')).toBeNull();
  expect(screen.queryByText('Approvals')).toBeNull();
});
