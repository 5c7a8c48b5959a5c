import { getInitialStay, moveStay } from './stay-dates';

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 2, 5, 12) }));
afterEach(() => jest.useRealTimers());

test('moving the check-in keeps the night count', () => {
  const stay = moveStay({ check_in_date: '2027-03-05', check_out_date: '2027-03-08' }, '2027-03-30');

  expect(stay).toEqual({ check_in_date: '2027-03-30', check_out_date: '2027-04-02' });
});

test('a past stay moves to tomorrow with its night count', () => {
  const stay = getInitialStay({ check_in_date: '2027-02-01', check_out_date: '2027-02-03' });

  expect(stay).toEqual({ check_in_date: '2027-03-06', check_out_date: '2027-03-08' });
});

test.each([
  [undefined, '2027-03-11'],
  ['2027-03-10', '2027-03-11'],
  ['2027-06-01', '2027-04-09'],
])('a prefilled check-out of %s is bounded to %s', (checkOutDate, expectedDate) => {
  const stay = getInitialStay({ check_in_date: '2027-03-10', check_out_date: checkOutDate });

  expect(stay.check_out_date).toBe(expectedDate);
});
