import { fireEvent, screen } from '@testing-library/react-native';

import { addDays, getToday } from '@/lib/dates';

import { FlightResultsScreen } from './flight-results-screen';
import { observeReads, renderScreen } from '../../../tests/support/render-screen';

const OFFER_COUNT = 500;
const DATE = addDays(getToday(), 1);
const ENTITY = { id: 'PEK', name: { en: 'Capital' } };
const ENDPOINT = { city: { id: 'beijing' }, airport: ENTITY, local_time: `${DATE}T08:00:00+08:00` };

/** The fare at index 1 is the only one that is out of policy, and the last fare is the fastest. */
function createOffer(index, onRender) {
  const details = {
    carrier: { ...ENTITY },
    flight_number: `F${index}`,
    departure: ENDPOINT,
    arrival: ENDPOINT,
    stops: [],
    remaining_seat_count: null,
    duration_minutes: index === OFFER_COUNT - 1 ? 60 : 120,
  };
  observeReads(details.carrier, 'name', () => onRender(details.flight_number));
  return {
    id: details.flight_number,
    verdict: { in_policy: index !== 1, violations: [], points: 0 },
    offer: { price_fen: 500_00 + index, rate_type: 'public', supplier: ENTITY, details },
  };
}

function listMountedFlights() {
  return screen.getAllByText(/^F\d+$/).map((element) => element.children[0]);
}

test.each(['In policy only', 'Fastest'])(
  'pressing "%s" on 500 fares renders only the row that enters the list',
  async (chipLabel) => {
    const onRender = jest.fn();
    const offers = Array.from({ length: OFFER_COUNT }, (_, index) => createOffer(index, onRender));
    const response = { offers, transfers: [], failed_suppliers: [], limit: { max_unit_price_fen: null } };
    const query = { departure_date: DATE, cabin: 'economy' };
    await renderScreen(FlightResultsScreen, { offers: response, cities: [] }, { booking: {}, query });
    const previousFlights = listMountedFlights();
    onRender.mockClear();

    await fireEvent.press(screen.getByRole('button', { name: chipLabel }));

    const enteredFlights = listMountedFlights().filter((flight) => !previousFlights.includes(flight));
    expect(enteredFlights).toHaveLength(1);
    expect(onRender.mock.calls.flat()).toEqual(enteredFlights);
  },
);
