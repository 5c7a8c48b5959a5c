import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';

import { bookFlight, bookOffer, createCompany, findOffer, HOTEL_QUERY } from '../../dev/factories/common';
import { expectText, launchApp, press, setUpServer } from '../support/app-driver';

const PAGE_SIZE = 20;

const server = setUpServer();

test('offline, a filter finds an upcoming booking that is older than the first page of orders', async () => {
  const { traveller } = await createCompany(server);
  const flight = await bookFlight(traveller);
  const room = await findOffer(traveller, HOTEL_QUERY, 650_00);
  for (let index = 0; index < PAGE_SIZE; index++) await bookOffer(traveller, room, { policy_reason: 'Team' });
  const app = await launchApp(server, traveller);
  await waitFor(async () => expect(await AsyncStorage.getItem('offline-cache')).toContain('"upcoming"]'));
  await app.setOnline(false);
  await app.restart();

  await press('Orders');
  await press('Booked');

  await expectText(flight.reference);
});
