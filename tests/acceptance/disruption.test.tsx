import { screen, waitFor } from '@testing-library/react-native';

import { bookFlight, bookOffer, createCompany, findOffer, HOTEL_QUERY } from '../../dev/factories/common';
import { bookCancelledFlight, bookMissedConnection } from '../../dev/factories/disruption';
import { setSupportContacts } from '../../dev/factories/support';
import { advanceBookings, listOrders, requestRide, RIDE_MATCHING_SECONDS } from '../../dev/factories/travel';
import { expectText, findControl, launchApp, press, setUpServer } from '../support/app-driver';

const server = setUpServer();

afterEach(() => server.control.setGatewayModes({}));

test('a cancelled flight puts a card on Home with the hotline and the hotel that it affects', async () => {
  const { admin, traveller } = await createCompany(server);
  await setSupportContacts(admin);
  await bookOffer(traveller, await findOffer(traveller, HOTEL_QUERY, 450_00));
  await bookCancelledFlight(server, traveller);

  await launchApp(server, traveller);

  await expectText(/ is cancelled$/);
  await expectText(/Tell the hotel if you arrive late/);
  await findControl(/^Hotline/);
});

test('two taps from Home book a replacement for a cancelled flight', async () => {
  const { traveller } = await createCompany(server);
  await bookCancelledFlight(server, traveller);
  await launchApp(server, traveller);

  await press(/^Book ¥/);
  await press('Book');

  await expectText('Confirmation number');
  expect((await listOrders(traveller)).map(({ status }) => status)).toEqual(['ticketed', 'cancelled']);
});

test('two taps from Home change a connection that a delay breaks', async () => {
  const { traveller } = await createCompany(server);
  const train = await bookMissedConnection(server, traveller);
  await launchApp(server, traveller);
  await expectText(/^You may miss /);

  await press(/^Change, [^]*New fare ¥/);
  await expectText(/A train ticket can be changed only once/);
  await press('Confirm change');

  await expectText(`Order ${train.reference}`);
  await expectText('This order was changed');
});

test('a dismissed disruption leaves Home', async () => {
  const { traveller } = await createCompany(server);
  await bookCancelledFlight(server, traveller);
  await launchApp(server, traveller);

  await press('Dismiss');

  await waitFor(() => expect(screen.queryByText(/ is cancelled$/)).toBeNull());
});

test('a delay past midnight shows its date on Home and in the order list', async () => {
  const { traveller } = await createCompany(server);
  await bookFlight(traveller);
  await server.control.setGatewayModes({ flight_delay_minutes: 300 });
  await server.control.runJobs();
  const notice = /^Delayed 5 ?h · departs 16 Mar, 00:30$/;

  await launchApp(server, traveller);
  await expectText(notice);
  await press(/Orders/);

  await expectText('Paid by company');
  await expectText(notice);
});

test('a live ride leads Home with its driver', async () => {
  const { traveller } = await createCompany(server);
  await bookFlight(traveller);
  await requestRide(traveller);
  await advanceBookings(server, RIDE_MATCHING_SECONDS);

  await launchApp(server, traveller);

  await findControl('Call the driver');
  const headings = screen.getAllByText(/^(Driver on the way|Next booking)$/);
  expect(headings.map(({ children }) => children[0])).toEqual(['Driver on the way', 'Next booking']);
});
