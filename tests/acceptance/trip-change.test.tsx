import { screen, waitFor } from '@testing-library/react-native';

import { addDays } from '@/lib/dates';

import { bookFlight, decideApproval, TRAVEL_DATE } from '../../dev/factories/common';
import { bookWholeTrip, createCompanyWithTrip, requestTripChange } from '../../dev/factories/trip';
import { chooseDate, expectText, launchApp, press, setUpServer, typeText } from '../support/app-driver';

const server = setUpServer();

test('an added city waits for approval while the trip still covers bookings', async () => {
  const { traveller, trip } = await createCompanyWithTrip(server);
  await launchApp(server, traveller, `trips/${trip.id}`);
  await press('Change trip');
  await press('Add a destination');
  await typeText('City, pinyin or code', 'Hangzhou');
  await press(/^Hangzhou/);
  await chooseDate('On to Hangzhou', addDays(TRAVEL_DATE, 3));

  await press('Submit change');

  await expectText('Waiting for Li Na');
  expect(screen.getByLabelText(/^Added: Shanghai → Hangzhou/)).toBeVisible();
  expect((await bookFlight(traveller)).trip_id).toBe(trip.id);
});

test('editing a pending change keeps the city that it added', async () => {
  const { traveller, trip } = await createCompanyWithTrip(server);
  const { change } = await requestTripChange(traveller, trip, {
    destination_city_ids: ['shanghai', 'hangzhou'],
  });
  await launchApp(server, traveller, `trips/${trip.id}`);
  await press('Change trip');
  await typeText('Estimated budget', '5000');

  await press('Submit change');

  await expectText('¥4,000 → ¥5,000');
  const changedTrip = await traveller.api.get('/trips/{trip_id}', { path: { trip_id: trip.id } });
  expect(changedTrip.change?.legs).toEqual(change?.legs);
});

test('the approver sees only the legs that differ, and approves them', async () => {
  const { approver, traveller, trip } = await createCompanyWithTrip(server);
  const { approval } = await requestTripChange(traveller, trip);
  await launchApp(server, approver, `approvals/${approval?.id}`);
  await expectText('Requested change');
  expect(screen.getAllByLabelText(/^(Added|Removed): /)).toHaveLength(2);

  await press('Approve');

  await waitFor(async () => {
    const changedTrip = await traveller.api.get('/trips/{trip_id}', { path: { trip_id: trip.id } });
    expect(changedTrip.end_date).toBe(addDays(TRAVEL_DATE, 4));
  });
});

test('"Extend stay" opens the booked hotel for the added nights', async () => {
  const { approver, traveller, trip } = await createCompanyWithTrip(server);
  await bookWholeTrip(traveller, trip);
  await decideApproval(approver, await requestTripChange(traveller, trip));
  await launchApp(server, traveller, `trips/${trip.id}`);
  await expectText('Your return ticket is for an earlier day than the trip now ends.');

  await press(/Extend stay/);
  await press(/^Book .*¥/);
  await press('Book');

  await expectText("You're booked");
  const { orders } = await traveller.api.get('/trips/{trip_id}', { path: { trip_id: trip.id } });
  const stays = orders.flatMap(({ offer: { details } }) => (details.type === 'hotel' ? [details] : []));
  expect(stays[1]).toMatchObject({
    hotel: { id: stays[0]?.hotel.id },
    check_in_time: expect.stringContaining(addDays(TRAVEL_DATE, 2)),
    night_count: 2,
  });
});
