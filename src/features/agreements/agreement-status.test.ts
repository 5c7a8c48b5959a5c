import { getAgreementStatus } from './agreement-status';

test.each([
  ['2027-02-28', 'upcoming'],
  ['2027-03-01', 'active'],
  ['2027-03-31', 'active'],
  ['2027-04-01', 'expired'],
])('on %s an agreement for March is %s', (today, expected) => {
  expect(getAgreementStatus({ valid_from: '2027-03-01', valid_until: '2027-03-31' }, today)).toBe(expected);
});
