import { TRANSLATORS } from '@/locales/use-translation';

import { describeChanges } from './describe-entry';

function describeChange(action, field, before, after, language = 'en') {
  const [change] = describeChanges(TRANSLATORS[language], { action, changes: [{ field, before, after }] });
  return [change.before, change.value];
}

test.each([
  ['hotel_max_tier_1_fen', 0, 1200_50, ['¥0', '¥1,200.50']],
  ['webhook_events', ['trip.submitted'], ['bill.closed'], ['Trip requested', 'Bill ready']],
  ['require_request', false, true, ['No', 'Yes']],
  ['flight_max_cabin', 'economy', 'premium_economy', ['Economy', 'Premium economy']],
  ['valid_until', '2027-03-01', '2028-12-31', ['1 Mar 2027', '31 Dec 2028']],
  ['allowed_email_domains', ['a.example', 'b.example'], null, ['a.example, b.example', 'None']],
])('an update of %s shows both values as text', (field, before, after, expected) => {
  expect(describeChange('policy_updated', field, before, after)).toEqual(expected);
});

test('a deleted record shows only its last value, in the chosen language', () => {
  const supplier = { en: 'Wingpost', zh: '翼邮' };
  expect(describeChange('agreement_deleted', 'supplier', supplier, null, 'zh')).toEqual([undefined, '翼邮']);
});
