import {
  addDestination,
  moveToNextWeek,
  removeDestination,
  setEndDate,
  setOnwardDate,
  setStartDate,
} from './plan-values';

const plan = {
  origin_city_id: 'shenzhen',
  destination_city_ids: ['shanghai', 'frankfurt'],
  start_date: '2027-03-01',
  onward_dates: ['2027-03-03'],
  end_date: '2027-03-07',
};

test('an added destination takes half of the nights of the previous one', () => {
  expect(addDestination(plan, 'munich').onward_dates).toEqual(['2027-03-03', '2027-03-05']);
});

test.each([0, 1])('removing destination %i of two leaves no onward leg', (index) => {
  expect(removeDestination(plan, index).onward_dates).toEqual([]);
});

test('a start date after the next leg moves every leg', () => {
  expect(setStartDate(plan, '2027-03-04')).toMatchObject({
    onward_dates: ['2027-03-06'],
    end_date: '2027-03-10',
  });
});

test('a start date on the day of the next leg keeps the nights in the first city', () => {
  expect(setStartDate(plan, '2027-03-03').onward_dates).toEqual(['2027-03-05']);
});

test('an onward date after the end date postpones the return', () => {
  expect(setOnwardDate(plan, 0, '2027-03-09').end_date).toBe('2027-03-09');
});

test('an end date before an onward leg advances that leg', () => {
  expect(setEndDate(plan, '2027-03-02').onward_dates).toEqual(['2027-03-02']);
});

test.each([
  ['2027-02-20', '2027-03-08'],
  ['2027-03-08', '2027-03-15'],
  ['2027-03-31', '2027-04-05'],
])('on %s, a Monday trip is repeated from %s', (today, expectedDate) => {
  expect(moveToNextWeek(plan, today).start_date).toBe(expectedDate);
});
