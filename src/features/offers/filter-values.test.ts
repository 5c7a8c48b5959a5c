import { countActiveFilters, getDayPeriod, toggleValue } from './filter-values';

test.each([
  ['05:59', 'night'],
  ['06:00', 'morning'],
  ['11:59', 'morning'],
  ['12:00', 'afternoon'],
  ['17:59', 'afternoon'],
  ['18:00', 'evening'],
])('%s in the local time of its city is in the %s', (clockTime, expectedPeriod) => {
  expect(getDayPeriod(`2027-03-05T${clockTime}:00-08:00`)).toBe(expectedPeriod);
});

test('toggling a selected value removes only that value', () => {
  expect(toggleValue(['PEK', 'PKX'], 'PEK')).toEqual(['PKX']);
});

test('a selection of several values counts as one active filter', () => {
  expect(
    countActiveFilters({ isInPolicy: true, isNonstop: false, carrierIds: ['2Q', '4X'], periods: [] }),
  ).toBe(2);
});
