import { fireEvent, screen } from '@testing-library/react-native';

import { bookOffer, createCompany, findOffer, refundOrder, TRAVEL_DATE } from '../../dev/factories/common';
import {
  advanceBookings,
  bookTrain,
  joinWaitlist,
  listOrders,
  TRAIN_QUERY,
  WAITLIST_DELAY_SECONDS,
} from '../../dev/factories/travel';
import { expectText, launchApp, press, setUpServer } from '../support/app-driver';
import { openTrainResults } from '../support/train-steps';

const server = setUpServer();

async function launchAtOrder(createOrder: typeof joinWaitlist) {
  const { traveller } = await createCompany(server);
  await launchApp(server, traveller, `orders/${(await createOrder(traveller)).id}`);
  return traveller;
}

describe('a waitlist', () => {
  // The supplier confirms only once a test resets the modes.
  beforeEach(() => server.control.setGatewayModes({ waitlist_delay_seconds: null }));

  test('check 6: a sold-out train is waitlisted, then ticketed on screen when the supplier confirms', async () => {
    const { traveller } = await createCompany(server);
    await launchApp(server, traveller);
    await openTrainResults('Beijing', 'Shanghai');
    await press('Waitlist G7 Second class');
    await expectText('Charged if ticketed');

    await press('Join waitlist');

    await expectText("You're on the waitlist");
    expect(await listOrders(traveller)).toMatchObject([{ status: 'waitlisted', net_cost_fen: 0 }]);
    await server.control.setGatewayModes({});
    await advanceBookings(server, WAITLIST_DELAY_SECONDS);
    await expectText('Ticketed');
    await expectText('Carriage');
    expect(await listOrders(traveller)).toMatchObject([{ status: 'ticketed', net_cost_fen: 626_00 }]);
  });

  test('it ends at departure without a charge', async () => {
    const traveller = await launchAtOrder(joinWaitlist);
    await expectText('Waitlisted');

    await server.control.setClock(new Date(`${TRAVEL_DATE}T19:00:01+08:00`));
    await server.control.runJobs();

    await expectText('No seat was released before departure. Nothing was charged.');
    expect(await listOrders(traveller)).toMatchObject([{ status: 'cancelled', net_cost_fen: 0 }]);
  });

  test('cancelling it is free', async () => {
    const traveller = await launchAtOrder(joinWaitlist);

    await press('Cancel waitlist');
    await press('Leave the waitlist');

    await expectText('The waitlist was cancelled. Nothing was charged.');
    expect(await listOrders(traveller)).toMatchObject([{ status: 'cancelled', net_cost_fen: 0 }]);
  });

  test('a cancellation after the confirmation shows the ticket and refunds it at the quoted fee', async () => {
    const traveller = await launchAtOrder(joinWaitlist);
    await press('Cancel waitlist');
    await server.control.setGatewayModes({});
    await server.control.advanceClock(WAITLIST_DELAY_SECONDS);

    await press('Leave the waitlist');

    for (const text of ['The ticket was issued first', 'Carriage', '−\u2060¥31.50']) await expectText(text);
    await press('Confirm refund');
    await expectText('This order was refunded');
    expect(await listOrders(traveller)).toMatchObject([{ status: 'refunded', net_cost_fen: 31_50 }]);
  });

  test('a cancellation that times out shows as in progress until a job gets its result', async () => {
    await launchAtOrder(joinWaitlist);
    await press('Cancel waitlist');
    await server.control.setGatewayModes({ waitlist_delay_seconds: null, write: 'timeout_after_booking' });

    await press('Leave the waitlist');

    await expectText('Cancelling the waitlist');
    await server.control.setGatewayModes({ waitlist_delay_seconds: null });
    await advanceBookings(server, 60);
    await expectText('The waitlist was cancelled. Nothing was charged.');
  });
});

describe('a ticket', () => {
  test('it keeps the seat preference and the mailing choice, and shows its seat', async () => {
    const { traveller } = await createCompany(server);
    await launchApp(server, traveller);
    await openTrainResults('Beijing', 'Shanghai');
    await press('Book G1 Second class');
    await press('Window');
    await fireEvent(screen.getByLabelText('Mail the paper ticket to the company'), 'valueChange', true);

    await press('Book');

    await expectText("You're booked");
    const [order] = await listOrders(traveller);
    expect(order).toMatchObject({ mail_to_company: true, options: { seat_preference: 'window' } });
    await expectText(order.booking.seat.number);
    await expectText('Board with ID. There is no ticket to collect.');
  });

  test("it is in the company's paper ticket batch until it is refunded", async () => {
    const { traveller } = await createCompany(server);
    const seat = await findOffer(traveller, TRAIN_QUERY, 553_00);
    const order = await bookOffer(traveller, seat, { mail_to_company: true });
    await launchApp(server, traveller, `orders/${order.id}`);
    await expectText("Goes in the company's monthly batch");

    await refundOrder(traveller, order);

    await expectText('Refunded');
    expect(screen.queryByText('Paper ticket')).toBeNull();
  });

  test('an overlapping train is blocked and the other train is named', async () => {
    const { traveller } = await createCompany(server);
    await bookTrain(traveller);
    await launchApp(server, traveller);
    await openTrainResults('Beijing', 'Shanghai');

    await press('Book G3 Second class');

    await expectText('This clashes with another of your orders');
    await expectText(/G1\b/);
    expect(screen.getByRole('button', { name: 'Book' })).toBeDisabled();
  });

  test('a change to a later train charges the fare difference', async () => {
    const traveller = await launchAtOrder(bookTrain);
    await press('Change');
    await press('Book G5 Second class');
    await expectText('+¥45');

    await press('Confirm change');

    await expectText('This order was changed');
    expect(await listOrders(traveller)).toMatchObject([{ status: 'changed', net_cost_fen: 598_00 }]);
  });
});
