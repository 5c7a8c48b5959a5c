import { TRANSLATORS } from '@/locales/use-translation';

import { describeCountdown } from './describe-ticket';

test.each(['2027-03-15T00:30:00+08:00', '2027-03-15T23:30:00+08:00'])(
  'a countdown to %s counts calendar days',
  (startTime) => {
    const order = { status: 'confirmed', offer: { details: { type: 'meal', dining_time: startTime } } };

    expect(describeCountdown(TRANSLATORS.en, order, Date.parse('2027-03-10T10:00:00+08:00'))).toBe(
      'In 5 days',
    );
  },
);
