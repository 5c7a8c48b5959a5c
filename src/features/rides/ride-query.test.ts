import { getInitialSchedule } from './ride-query';

afterEach(() => jest.restoreAllMocks());

test('a later ride on the mainland defaults to an hour ahead in China, across midnight', () => {
  jest.spyOn(Date, 'now').mockReturnValue(Date.parse('2027-03-10T23:20:00+08:00'));

  expect(getInitialSchedule(true)).toEqual({ date: '2027-03-11', time: '00:15' });
});
