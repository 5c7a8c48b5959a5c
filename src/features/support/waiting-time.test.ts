import { TRANSLATORS } from '@/locales/use-translation';

import { formatWaitingTime } from './waiting-time';

test.each([
  ['2027-03-05T12:03:00Z', 'Just in'],
  ['2027-03-05T11:59:30Z', 'Just in'],
  ['2027-03-05T10:35:00Z', 'Waiting 1h 25m'],
  ['2027-03-04T12:00:00Z', 'Waiting 1 day'],
  ['2027-03-02T01:00:00Z', 'Waiting 3 days'],
])('at noon on 5 March, a wait since %s reads "%s"', (since, expected) => {
  expect(formatWaitingTime(TRANSLATORS.en, since, Date.parse('2027-03-05T12:00:00Z'))).toBe(expected);
});
