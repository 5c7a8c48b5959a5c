import { getBookableDates, getInitialDate, listNearbyDates } from './search-dates';

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 1, 28, 23, 30) }));
afterEach(() => jest.useRealTimers());

test('today is kept as the initial date', () => {
  expect(getInitialDate('2027-02-28')).toBe('2027-02-28');
});

test.each([undefined, '2027-02-27'])('the initial date for %s is tomorrow', (date) => {
  expect(getInitialDate(date)).toBe('2027-03-01');
});

test('an earliest date in the past does not make the past bookable', () => {
  expect(getBookableDates('2027-02-27').minDate).toBe('2027-02-28');
});

test('nearby dates stop at both bounds', () => {
  const dates = listNearbyDates('2027-03-01', 5, { minDate: '2027-02-28', maxDate: '2027-03-02' });

  expect(dates).toEqual(['2027-02-28', '2027-03-01', '2027-03-02']);
});
