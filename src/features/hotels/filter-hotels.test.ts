import {
  EMPTY_HOTEL_FILTERS,
  groupRatesByRoom,
  type HotelFilters,
  type HotelOffer,
  listCheapestOffers,
  sortHotels,
} from './filter-hotels';

const DEFAULT_FIELDS = {
  hotelId: 'a',
  roomId: 'king',
  isInPolicy: true,
  hasBreakfast: true,
  districtId: 'lujiazui',
  starCount: 4,
  guestRating: 4.5,
  isChain: true,
};

function createOffer(priceFen: number, overrides: Partial<typeof DEFAULT_FIELDS> = {}) {
  const fields = { ...DEFAULT_FIELDS, ...overrides };
  const hotel = {
    id: fields.hotelId,
    district: { id: fields.districtId },
    star_count: fields.starCount,
    guest_rating: fields.guestRating,
    chain: fields.isChain ? { id: 'chain' } : null,
  };
  const details = { hotel, room: { id: fields.roomId }, has_breakfast: fields.hasBreakfast };
  return { verdict: { in_policy: fields.isInPolicy }, offer: { price_fen: priceFen, details } } as HotelOffer;
}

const getPrices = (views: HotelOffer[]) => views.map(({ offer }) => offer.price_fen);

test('each hotel is listed once, with its cheapest offer', () => {
  const views = [createOffer(100), createOffer(200, { hotelId: 'b' }), createOffer(300)];

  expect(getPrices(listCheapestOffers(views, EMPTY_HOTEL_FILTERS))).toEqual([100, 200]);
});

test('the breakfast filter prices a hotel by its cheapest rate with breakfast', () => {
  const views = [createOffer(100, { hasBreakfast: false }), createOffer(200), createOffer(300)];

  expect(getPrices(listCheapestOffers(views, { ...EMPTY_HOTEL_FILTERS, hasBreakfast: true }))).toEqual([200]);
});

test.each<[Partial<HotelFilters>, Partial<typeof DEFAULT_FIELDS>]>([
  [{ isInPolicy: true }, { isInPolicy: false }],
  [{ districtIds: ['lujiazui'] }, { districtId: 'hongqiao' }],
  [{ starCounts: [4, 5] }, { starCount: 3 }],
  [{ kinds: ['chain'] }, { isChain: false }],
])('the filter %j excludes a hotel with %j', (filters, overrides) => {
  const views = [createOffer(100, { hotelId: 'b', ...overrides }), createOffer(200)];

  expect(getPrices(listCheapestOffers(views, { ...EMPTY_HOTEL_FILTERS, ...filters }))).toEqual([200]);
});

test('sorting by rating is descending, and the price breaks ties', () => {
  const views = [createOffer(100, { guestRating: 4.1 }), createOffer(300), createOffer(200)];

  expect(getPrices(sortHotels(views, 'rating'))).toEqual([200, 300, 100]);
});

test('rates are grouped by room, without those of other hotels', () => {
  const views = [
    createOffer(100),
    createOffer(150, { hotelId: 'b' }),
    createOffer(200, { roomId: 'twin' }),
    createOffer(300),
  ];

  const rooms = groupRatesByRoom(views, 'a').map((rates) => [rates.room.id, getPrices(rates.views)]);

  expect(rooms).toEqual([
    ['king', [100, 300]],
    ['twin', [200]],
  ]);
});
