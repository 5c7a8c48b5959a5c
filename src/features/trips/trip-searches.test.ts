import { listFlightSearches, listHotelSearches } from './trip-searches';

const createCity = (id: string) => ({ id, name: { en: id, zh: id } });

const TRIP = {
  origin: createCity('beijing'),
  destinations: [createCity('shanghai'), createCity('shenzhen')],
  start_date: '2027-03-05',
  end_date: '2027-03-08',
};

test('the return flight leaves from the last destination on the end date', () => {
  expect(listFlightSearches(TRIP, '2027-03-01').map(({ query }) => query)).toMatchObject([
    { origin_city_id: 'beijing', destination_city_id: 'shanghai', departure_date: '2027-03-05' },
    { origin_city_id: 'shenzhen', destination_city_id: 'beijing', departure_date: '2027-03-08' },
  ]);
});

test('a trip in progress searches from today', () => {
  expect(listFlightSearches(TRIP, '2027-03-06')[0]?.query.departure_date).toBe('2027-03-06');
  expect(listHotelSearches(TRIP, '2027-03-06')[0]?.query.check_in_date).toBe('2027-03-06');
});

test('a trip that has ended has no searches', () => {
  expect([...listFlightSearches(TRIP, '2027-03-09'), ...listHotelSearches(TRIP, '2027-03-09')]).toEqual([]);
});

test('a day trip has no hotel search', () => {
  expect(listHotelSearches({ ...TRIP, end_date: TRIP.start_date }, '2027-03-01')).toEqual([]);
});

test('a trip within one city has no flight search', () => {
  expect(listFlightSearches({ ...TRIP, destinations: [TRIP.origin] }, '2027-03-01')).toEqual([]);
});
