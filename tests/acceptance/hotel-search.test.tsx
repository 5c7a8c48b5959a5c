import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useEffect } from 'react';

import { App } from '@/app';
import type { Device, MapProps } from '@/device/device';
import { addDays } from '@/lib/dates';
import { TRANSLATORS } from '@/locales/use-translation';
import { CREDENTIALS_KEY, useSessionStore } from '@/session/session';

import { createAdmin, createCompany, requestOutOfPolicyRoom, TRAVEL_DATE } from '../../dev/factories/common';
import { SchematicMap } from '../../dev/stand-ins/schematic-map';
import {
  chooseCity,
  chooseDate,
  expectText,
  findControl,
  launchApp,
  press,
  setUpServer,
} from '../support/app-driver';
import { choosePlace } from '../support/place-steps';
import { createTestPhone } from '../support/test-phone';

const server = setUpServer();
const HOTEL_NAME = 'Harbourlight Hotel Lujiazui';

// Ending the session empties the recent searches, whose place would prefill the form.
beforeEach(() => useSessionStore.setState({ session: null }));

async function fillSearchForm() {
  await press('Hotel');
  await chooseCity('City', 'Shanghai');
  await chooseDate('Check-in', TRAVEL_DATE);
}

async function openSearch() {
  const app = await launchApp(server, await createAdmin(server));
  await fillSearchForm();
  return app;
}

async function submitSearch() {
  await press('Search hotels');
  await expectText(HOTEL_NAME);
}

async function openResults() {
  const app = await openSearch();
  await submitSearch();
  return app;
}

async function openResultsWithMap(Map: Device['Map']) {
  const { device } = createTestPhone();
  await device.secureStorage.setItem(
    CREDENTIALS_KEY,
    JSON.stringify((await createAdmin(server)).credentials),
  );
  await render(<App device={{ ...device, Map }} apiBaseUrl={server.apiUrl} />);
  await fillSearchForm();
  await submitSearch();
}

function UnavailableMap({ onUnavailable }: MapProps) {
  useEffect(onUnavailable, [onUnavailable]);
  return null;
}

function getPins() {
  return screen.getAllByRole('button', { name: /¥[\d,]+ a night$/ });
}

function countHotels(pin) {
  return Number(/^\d+(?= hotels from)/.exec(pin.props.accessibilityLabel) ?? 1);
}

function getCards() {
  return screen.getAllByRole('button', { name: /\/night/ });
}

test('moving the check-in keeps the night count', async () => {
  await openSearch();
  await chooseDate('Check-out', addDays(TRAVEL_DATE, 3));

  await chooseDate('Check-in', addDays(TRAVEL_DATE, 10));

  const expectedDate = TRANSLATORS.en.formatDateWithWeekday(addDays(TRAVEL_DATE, 13));
  expect(await findControl(/^Check-out:/)).toHaveAccessibleName(`Check-out: ${expectedDate}`);
});

test('choosing another city clears the place', async () => {
  await openSearch();
  await choosePlace('Place or hotel name', 'Lujiazui');

  await chooseCity('City', 'Beijing');

  expect(await findControl('Place or hotel name: Anywhere in the city')).toBeVisible();
});

test('each hotel is listed once, however many rates it has', async () => {
  await openResults();

  await expectText('16 hotels · All areas');
  expect(screen.getAllByText(HOTEL_NAME)).toHaveLength(1);
});

test('a search near a place lists the nearest hotel first, with its distance', async () => {
  await openSearch();
  await choosePlace('Place or hotel name', 'Xujiahui');

  await press('Search hotels');

  await expectText('16 hotels · Xujiahui');
  expect(getCards()[0]).toHaveTextContent(/\d+ reviews.*Xujiahui · \d+ m away/);
});

test('a search by name lists only the hotels of that name', async () => {
  await openSearch();
  await press(/^Place or hotel name:/);
  await fireEvent.changeText(screen.getByRole('searchbox'), 'jade heron');
  await press(/^Hotels named/);

  await press('Search hotels');

  await expectText('1 hotel · “jade heron”');
});

test('the independent filter hides chain hotels', async () => {
  await openResults();

  await press('Filters');
  await press('Independent');
  await press(/^Show \d+ hotels$/);

  for (const card of getCards()) expect(card).not.toHaveTextContent(/Harbourlight|Maplewick|Lantern Bay/);
});

test('pressing a price pin shows the card with its price', async () => {
  await openResults();
  await press('Show map');
  const pin = getPins().at(-1);
  const [price] = /¥[\d,]+/.exec(pin.props.accessibilityLabel);

  await fireEvent.press(pin);

  expect(getCards()[0]).toHaveTextContent(new RegExp(`${price}/night`));
});

test('pressing a pin that hotels share zooms in on those hotels', async () => {
  await openResults();
  await press('Show map');
  const [largestPin] = getPins().sort((a, b) => countHotels(b) - countHotels(a));
  const hotelCount = countHotels(largestPin);

  await fireEvent.press(largestPin);

  expect(getPins().length).toBeGreaterThan(1);
  expect(getPins().reduce((total, pin) => total + countHotels(pin), 0)).toBe(hotelCount);
});

test('a pinch zoom splits the pins that hotels share', async () => {
  const Map = jest.fn(SchematicMap);
  await openResultsWithMap(Map);
  await press('Show map');
  const initialPinCount = getPins().length;
  const [{ onChangeRegion }] = Map.mock.lastCall;

  await act(() =>
    onChangeRegion({ latitude: 31.2, longitude: 121.5, latitudeDelta: 0.02, longitudeDelta: 0.02 }),
  );

  expect(getPins().length).toBeGreaterThan(initialPinCount);
});

test('a build without a map has no map toggle', async () => {
  await openResultsWithMap(null);

  expect(screen.queryByRole('button', { name: 'Show map' })).toBeNull();
});

test('a map that fails to load returns to the list and hides the toggle', async () => {
  await openResultsWithMap(UnavailableMap);

  await press('Show map');

  await expectText("The map couldn't load, so here is the list.");
  await expectText(HOTEL_NAME);
  expect(screen.queryByRole('button', { name: /^Show (map|list)$/ })).toBeNull();
});

test('dates changed on the results apply to the totals of the rooms', async () => {
  await openResults();

  await chooseDate('Check-out', addDays(TRAVEL_DATE, 3));
  await press(new RegExp(HOTEL_NAME));

  await expectText('¥1,950 for 3 nights');
});

test('booking a rate opens checkout for its room', async () => {
  await openResults();
  await press(new RegExp(HOTEL_NAME));

  await press('Book ¥650');

  await expectText('Shanghai · Deluxe Twin');
});

test('going offline disables every Book button', async () => {
  const app = await openResults();
  await press(new RegExp(HOTEL_NAME));
  await findControl('Book ¥450');

  await app.setOnline(false);

  await expectText('Offline – booking needs a connection');
  for (const button of screen.getAllByRole('button', { name: /^Book ¥/ })) expect(button).toBeDisabled();
});

test('the results say that a room is already booked for that night', async () => {
  const { traveller } = await createCompany(server);
  await requestOutOfPolicyRoom(traveller);
  await launchApp(server, traveller);
  await fillSearchForm();

  await submitSearch();

  await expectText('A second room for the same night');
});
