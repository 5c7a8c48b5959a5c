import { EMPTY_TRAIN_FILTERS, filterResults, groupByTrain, rankSeats, sortTrains } from './filter-trains';

function createView({
  number = 'G1',
  priceFen = 100_00,
  from = 'a',
  to = 'b',
  isInPolicy = true,
  ...details
} = {}) {
  return {
    verdict: { in_policy: isInPolicy },
    offer: {
      price_fen: priceFen,
      details: {
        train_number: number,
        is_high_speed: true,
        availability: 'available',
        departure: { local_time: '2099-03-05T08:00:00+08:00', station: { id: from } },
        arrival: { station: { id: to } },
        ...details,
      },
    },
  };
}

function filterTransfers(transfers, filters) {
  return filterResults({ views: [], transfers }, { ...EMPTY_TRAIN_FILTERS, ...filters }).transfers;
}

test('the high-speed filter drops a transfer with one regular leg', () => {
  const highSpeed = { legs: [createView(), createView()] };
  const mixed = { legs: [createView(), createView({ is_high_speed: false })] };

  expect(filterTransfers([highSpeed, mixed], { isHighSpeed: true })).toEqual([highSpeed]);
});

test("the arrival station filter reads a transfer's second leg", () => {
  const transfer = { legs: [createView({ to: 'hub' }), createView({ from: 'hub', to: 'end' })] };

  expect(filterTransfers([transfer], { arrivalStationIds: ['end'] })).toEqual([transfer]);
  expect(filterTransfers([transfer], { arrivalStationIds: ['hub'] })).toEqual([]);
});

test('a train that calls at two stations of the destination is listed for each', () => {
  const trains = groupByTrain([createView(), createView({ to: 'c' }), createView({ priceFen: 200_00 })]);

  expect(trains.map((train) => train.views.length)).toEqual([2, 1]);
});

test('sorting by price ignores fares that have no seats', () => {
  const trains = groupByTrain([
    createView({ number: 'G7', priceFen: 50_00, availability: 'waitlist' }),
    createView({ number: 'G3', priceFen: 60_00, availability: 'sold_out' }),
    createView({ number: 'G1', priceFen: 100_00 }),
    createView({ number: 'G3', priceFen: 200_00 }),
  ]);

  expect(sortTrains(trains, 'price').map((train) => train.details.train_number)).toEqual(['G1', 'G3', 'G7']);
});

describe('the order of seat classes', () => {
  const soldOut = createView({ availability: 'sold_out' });
  const outOfPolicy = createView({ isInPolicy: false });
  const waitlist = createView({ availability: 'waitlist' });
  const inPolicy = createView();

  test('is in-policy seats, in-policy waitlists, other seats and sold-out classes', () => {
    const views = rankSeats([soldOut, outOfPolicy, waitlist, inPolicy], true);

    expect(views).toEqual([inPolicy, waitlist, outOfPolicy, soldOut]);
  });

  test('puts a waitlist last during a change', () => {
    expect(rankSeats([waitlist, outOfPolicy], false)).toEqual([outOfPolicy, waitlist]);
  });
});
