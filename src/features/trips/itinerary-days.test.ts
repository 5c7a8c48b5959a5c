import type { OrderView } from '@/api/schema';

import { findCurrentCity, groupOrdersByDay, sortDayOrders } from './itinerary-days';

const createCity = (id: string) => ({ id, name: { en: id, zh: id } });

function createTrainOrder(cityId: string, localTime: string, status = 'ticketed') {
  const endpoint = { city: createCity(cityId), local_time: localTime };
  const details = { type: 'train', departure: endpoint, arrival: endpoint };
  return { id: cityId, status, traveller: { id: 'user-1' }, offer: { details } } as OrderView;
}

const shanghaiOrder = createTrainOrder('shanghai', '2027-03-05T00:30:00+08:00');
const suzhouOrder = createTrainOrder('suzhou', '2027-03-05T18:00:00+08:00');
const wuhanOrder = createTrainOrder('wuhan', '2027-03-07T09:00:00+08:00');

test('orders are grouped by local date and sorted by start time', () => {
  expect(groupOrdersByDay([wuhanOrder, suzhouOrder, shanghaiOrder])).toMatchObject([
    { date: '2027-03-05', orders: [{ id: 'shanghai' }, { id: 'suzhou' }] },
    { date: '2027-03-07', orders: [{ id: 'wuhan' }] },
  ]);
});

test.each([
  ['suzhou', ['suzhou', 'stay']],
  ['shanghai', ['stay', 'suzhou']],
])('with an 18:00 train to Suzhou, a 14:00 check-in in %s gives the order %j', (cityId, expectedIds) => {
  const details = {
    type: 'hotel',
    hotel: { city: createCity(cityId) },
    check_in_time: '2027-03-05T14:00:00+08:00',
  };
  const stay = { ...suzhouOrder, id: 'stay', offer: { details } } as OrderView;

  expect(sortDayOrders([stay, suzhouOrder]).map(({ id }) => id)).toEqual(expectedIds);
});

test('a check-in follows the ride from the airport and precedes a later ride to the hotel', () => {
  const city = createCity('shanghai');
  const hotel = { city, district: { id: 'lujiazui' } };
  const createOrder = (id: string, details: object) =>
    ({ ...suzhouOrder, id, offer: { details } }) as OrderView;
  const createRide = (kind: string, time: string) =>
    createOrder(kind, {
      type: 'car',
      pickup: { kind },
      drop_off: { id: 'lujiazui', city },
      request_time: `2027-03-05T${time}:00+08:00`,
    });
  const stay = createOrder('stay', { type: 'hotel', hotel, check_in_time: '2027-03-05T14:00:00+08:00' });

  const orders = sortDayOrders([stay, createRide('airport', '17:00'), createRide('district', '22:00')]);

  expect(orders.map(({ id }) => id)).toEqual(['airport', 'stay', 'district']);
});

test('a cancelled order follows the active orders of its day', () => {
  const cancelledOrder = createTrainOrder('wuxi', '2027-03-05T08:00:00+08:00', 'cancelled');

  expect(sortDayOrders([cancelledOrder, suzhouOrder])).toEqual([suzhouOrder, cancelledOrder]);
});

test.each([
  ['2027-03-01T12:00:00+08:00', 'hangzhou'],
  ['2027-03-06T12:00:00+08:00', 'suzhou'],
])('at %s the current city is %s', (now, expectedCityId) => {
  const trip = { orders: [wuhanOrder, suzhouOrder, shanghaiOrder], destinations: [createCity('hangzhou')] };

  expect(findCurrentCity(trip, 'user-1', Date.parse(now))?.id).toBe(expectedCityId);
});

test('a refunded train does not change the current city', () => {
  const orders = [createTrainOrder('suzhou', '2027-03-05T18:00:00+08:00', 'refunded')];

  expect(findCurrentCity({ orders, destinations: [createCity('hangzhou')] }, 'user-1', Infinity)?.id).toBe(
    'hangzhou',
  );
});
