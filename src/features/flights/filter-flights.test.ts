import {
  EMPTY_FLIGHT_FILTERS,
  filterFlights,
  type FlightFilters,
  type FlightOffer,
  sortFlights,
} from './filter-flights';

const DEFAULT_FIELDS = {
  priceFen: 800_00,
  isInPolicy: true,
  stopCount: 0,
  carrierId: '2Q',
  departureTime: '08:00',
  departureAirportId: 'PEK',
  arrivalAirportId: 'SHA',
  durationMinutes: 130,
};

function createOffer(id: string, overrides: Partial<typeof DEFAULT_FIELDS> = {}) {
  const fields = { ...DEFAULT_FIELDS, ...overrides };
  const details = {
    carrier: { id: fields.carrierId },
    stops: Array.from({ length: fields.stopCount }),
    duration_minutes: fields.durationMinutes,
    departure: {
      airport: { id: fields.departureAirportId },
      local_time: `2027-03-05T${fields.departureTime}:00+08:00`,
    },
    arrival: { airport: { id: fields.arrivalAirportId } },
  };
  return {
    id,
    verdict: { in_policy: fields.isInPolicy },
    offer: { price_fen: fields.priceFen, details },
  } as FlightOffer;
}

const getIds = (views: FlightOffer[]) => views.map((view) => view.id);

test.each<[Partial<FlightFilters>, Partial<typeof DEFAULT_FIELDS>]>([
  [{ isInPolicy: true }, { isInPolicy: false }],
  [{ isNonstop: true }, { stopCount: 1 }],
  [{ departurePeriods: ['morning', 'evening'] }, { departureTime: '13:00' }],
  [{ carrierIds: ['2Q'] }, { carrierId: '4X' }],
  [{ departureAirportIds: ['PEK'] }, { departureAirportId: 'PKX' }],
  [{ arrivalAirportIds: ['SHA'] }, { arrivalAirportId: 'PVG' }],
])('the filter %j excludes a flight with %j', (filters, overrides) => {
  const views = [createOffer('excluded', overrides), createOffer('included')];

  expect(getIds(filterFlights(views, { ...EMPTY_FLIGHT_FILTERS, ...filters }))).toEqual(['included']);
});

test('sorting by departure puts the earliest flight first, whatever its price', () => {
  const views = [
    createOffer('late', { departureTime: '21:00' }),
    createOffer('early', { priceFen: 2000_00 }),
  ];

  expect(getIds(sortFlights(views, 'departure'))).toEqual(['early', 'late']);
});

test('flights of equal duration are sorted by price', () => {
  const views = [
    createOffer('slow', { durationMinutes: 200, priceFen: 500_00 }),
    createOffer('expensive', { priceFen: 900_00 }),
    createOffer('cheap'),
  ];

  expect(getIds(sortFlights(views, 'duration'))).toEqual(['cheap', 'expensive', 'slow']);
});
