import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { addDays } from '@/lib/dates';
import { getFirst } from '@/lib/lists';
import { TRANSLATORS } from '@/locales/use-translation';

import {
  createCompany,
  createTrip,
  decideApproval,
  type Member,
  TRAVEL_DATE,
} from '../../dev/factories/common';
import { bookWholeTrip, createCompanyWithTrip } from '../../dev/factories/trip';
import { expectText, launchApp, press, setUpServer, typeText } from '../support/app-driver';

const server = setUpServer();
const MAX_TAP_COUNT = 10;

async function getLatestTrip({ api }: Member) {
  const [latest] = (await api.get('/trips')).items;
  return api.get('/trips/{trip_id}', { path: { trip_id: latest?.id ?? '' } });
}

test('a weekly trip takes at most 10 taps from the request to three bookings', async () => {
  const { approver, traveller, trip: previousTrip } = await createCompanyWithTrip(server);
  await bookWholeTrip(traveller, previousTrip);
  await launchApp(server, traveller);
  let tapCount = 0;
  async function tapControls(...names: (string | RegExp)[]) {
    for (const name of names) await press(name);
    tapCount += names.length;
  }

  await tapControls('Trips', /Beijing → Shanghai/, 'Repeat', 'Submit');
  await expectText('Waiting for Li Na');
  await decideApproval(approver, await getLatestTrip(traveller));
  await tapControls('Book the whole trip');
  await expectText('Stayed before');
  await tapControls('Continue', 'Book');

  await expectText("You're booked");
  const trip = await getLatestTrip(traveller);
  expect(trip).toMatchObject({ start_date: addDays(TRAVEL_DATE, 7), gaps: [] });
  expect(trip.orders.filter((order) => order.confirmed_at)).toHaveLength(3);
  expect(tapCount).toBeLessThanOrEqual(MAX_TAP_COUNT);
});

test('a swapped hotel is booked instead of the proposed one', async () => {
  const { traveller, trip } = await createCompanyWithTrip(server);
  const proposal = await traveller.api.get('/trips/{trip_id}/proposal', { path: { trip_id: trip.id } });
  const details = proposal.items[1]?.options[1]?.offers[0]?.offer.details;
  const hotel = details?.type === 'hotel' ? details.hotel : undefined;
  await launchApp(server, traveller, `trips/${trip.id}`);
  await press('Book the whole trip');

  await press('Swap: Hotel in Shanghai');
  await press(new RegExp(`${hotel?.name.en}`));
  await press('Continue');
  await press('Book');

  await expectText("You're booked");
  const stay = (await getLatestTrip(traveller)).orders.find(({ type }) => type === 'hotel');
  expect(stay?.offer.details).toMatchObject({ hotel: { id: hotel?.id } });
});

test('a swap that clashes with the next journey blocks the checkout until it is resolved', async () => {
  const { traveller, approver } = await createCompany(server);
  const trip = await createTrip(traveller, { start_date: TRAVEL_DATE, end_date: TRAVEL_DATE });
  await decideApproval(approver, trip);
  await launchApp(server, traveller, `trips/${trip.id}`);
  await press('Book the whole trip');
  await press('Swap: Beijing → Shanghai');

  await fireEvent.press(getFirst(await screen.findAllByRole('radio', { name: /Times clash/ })));

  expect(await screen.findAllByText(/^This clashes with another journey/)).toHaveLength(2);
  expect(screen.getByRole('button', { name: /^Continue/ })).toBeDisabled();
  await press('Swap: Shanghai → Beijing');
  await press('Book this later');
  expect(screen.getByRole('button', { name: /^Continue/ })).toBeEnabled();
});

test('a new request starts from the home city, and its budget is the estimate', async () => {
  const { traveller } = await createCompany(server);
  await createTrip(traveller, { origin_city_id: 'shenzhen' });
  await launchApp(server, traveller);
  await press('Trips');
  await press('New trip');
  await typeText('Purpose', 'Supplier audit');
  await press('Add a destination');
  await typeText('City, pinyin or code', 'Chengdu');
  await press(/^Chengdu/);
  await expectText('Estimated from current fares and your travel policy.');

  await press('Submit');

  await expectText('Waiting for Li Na');
  const trip = await getLatestTrip(traveller);
  const estimate = await traveller.api.post('/trips/estimate', {
    body: {
      origin_city_id: 'shenzhen',
      destination_city_ids: ['chengdu'],
      start_date: trip.start_date,
      end_date: trip.end_date,
    },
  });
  expect(trip).toMatchObject({ origin: { id: 'shenzhen' }, budget_fen: estimate.total_fen });
});

test('the itinerary is shared as a calendar file', async () => {
  const { traveller, trip } = await createCompanyWithTrip(server);
  const app = await launchApp(server, traveller, `trips/${trip.id}`);

  await press('Share as a calendar file');

  await waitFor(() => expect(app.sharedFiles).toMatchObject([{ name: `farelane-trip-${TRAVEL_DATE}.ics` }]));
});

test('a meal booked from a future trip starts on its first day', async () => {
  const { traveller, trip } = await createCompanyWithTrip(server);
  await launchApp(server, traveller, `trips/${trip.id}`);

  await press(/Book a meal/);

  const day = TRANSLATORS.en.formatDateWithWeekday(TRAVEL_DATE);
  expect(await screen.findByLabelText(new RegExp(`: ${day}$`))).toBeVisible();
});
