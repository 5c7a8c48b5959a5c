import { screen } from '@testing-library/react-native';

import { addDays, getToday } from '@/lib/dates';
import { formatMoney } from '@/lib/money';
import { TRANSLATORS } from '@/locales/use-translation';

import {
  addTravellerDetails,
  bookOffer,
  createAdmin,
  findOffer,
  type Member,
  TRAVEL_DATE,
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

const server = setUpServer();
const { formatDate, formatDuration } = TRANSLATORS.en;

function createQuery(originCityId: string, destinationCityId: string) {
  return {
    type: 'train',
    origin_city_id: originCityId,
    destination_city_id: destinationCityId,
    departure_date: TRAVEL_DATE,
  } as const;
}

async function openSearch(user?: Member) {
  const app = await launchApp(server, user ?? (await createAdmin(server)));
  await press('Train');
  return app;
}

async function searchTrains(origin = 'Beijing', destination = 'Shanghai', date = TRAVEL_DATE) {
  await chooseCity('From', origin);
  await chooseCity('To', destination);
  await chooseDate('Date', date);
  await press('Search trains');
}

test('each seat class shows its price, availability and policy verdict', async () => {
  await openSearch();

  await searchTrains();
  await press(/G1 · /);
  await press(/G7 · /);

  expect(await findControl('Book G1 Second class')).toHaveTextContent(/¥553.*In policy/);
  expect(await findControl('Book G1 First class')).toHaveTextContent(/¥930.*Out of policy/);
  expect(await findControl('Waitlist G7 Second class')).toHaveTextContent(/¥626.*Waitlist/);
  expect(screen.queryByRole('button', { name: /G7 Business class/ })).toBeNull();
});

test('the seats filter hides waitlists', async () => {
  await openSearch();
  await searchTrains();
  await findControl('Waitlist G7 Second class');

  await press('Seats available');

  await findControl('Book G1 Second class');
  expect(screen.queryByRole('button', { name: /^Waitlist/ })).toBeNull();
});

test('a departure period from the filter sheet hides the other trains', async () => {
  await openSearch();
  await searchTrains();
  await findControl('Book G1 Second class');

  await press('Filters');
  await press('12:00–18:00');
  await press(/^Show \d+ result/);

  await findControl('Book G5 Second class');
  expect(screen.queryByRole('button', { name: 'Book G1 Second class' })).toBeNull();
});

test('choosing a station lists only the trains that leave from it', async () => {
  await openSearch();
  await press(/^From:/);
  await typeText('City, station or pinyin', 'Beijing South Station');
  await press('Beijing South Station');
  await chooseCity('To', 'Shanghai');

  await press('Search trains');

  await findControl('Book G1 Second class');
  expect(screen.queryAllByLabelText(/^Departs (?!Beijing South)/)).toEqual([]);
  await expectText('Beijing South → Shanghai');
});

test('the swap button moves a station with its city', async () => {
  await openSearch();
  await press(/^From:/);
  await typeText('City, station or pinyin', 'Beijing');
  await press('Beijing West Station');
  await chooseCity('To', 'Shanghai');

  await press('Swap cities');

  expect(await findControl(/^From:/)).toHaveAccessibleName('From: Shanghai');
  expect(await findControl(/^To:/)).toHaveAccessibleName('To: Beijing West Station');
});

test('a date beyond the sales window says when sales open and leads to a date on sale', async () => {
  await openSearch();

  await searchTrains('Beijing', 'Shanghai', addDays(getToday(), 20));

  await expectText(new RegExp(`go on sale on ${formatDate(addDays(getToday(), 6))}, 00:00`));
  await press(/^Show \w{3} /);
  expect(await findControl('Book G1 Second class')).toBeVisible();
});

test('the first transfer of a route without a direct train opens its checkout', async () => {
  const admin = await createAdmin(server);
  const [fastest] = (await admin.api.get('/offers', { query: createQuery('yangzhou', 'luoyang') })).transfers;
  await openSearch(admin);
  await searchTrains('Yangzhou', 'Luoyang');
  await expectText('There is no direct train on this day.');
  await expectText(new RegExp(`^${formatDuration(fastest.connection_minutes)} to change`));

  await press(/^Book both/);

  await expectText('Price details');
  await expectText(formatMoney(fastest.price_fen));
});

test('a sold-out route offers both transfers and waitlists', async () => {
  await openSearch();

  await searchTrains('Jinan', 'Hefei');

  expect(await findControl(/^Book both/)).toBeVisible();
  expect(await findControl(/^Waitlist/)).toBeVisible();
});

test('going offline disables booking and says why', async () => {
  const app = await openSearch();
  await searchTrains();
  await findControl('Book G1 Second class');

  await app.setOnline(false);

  await expectText('Offline – booking needs a connection');
  expect(screen.getByRole('button', { name: 'Book G1 Second class' })).toBeDisabled();
});

test('results opened to change a ticket offer no waitlist', async () => {
  const admin = await createAdmin(server);
  await addTravellerDetails(admin);
  const order = await bookOffer(admin, await findOffer(admin, createQuery('beijing', 'shanghai'), 553_00));
  await launchApp(server, admin, `orders/${order.id}`);

  await press(/^Change/);

  await expectText('Change your train');
  await findControl('Book G5 Second class');
  expect(screen.queryByRole('button', { name: /^Waitlist/ })).toBeNull();
});
