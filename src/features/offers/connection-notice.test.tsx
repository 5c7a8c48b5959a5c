import { render, screen } from '@testing-library/react-native';

import { ConnectionNotice } from './connection-notice';

function buildLeg(stationName, localTime) {
  const endpoint = { station: { name: { en: stationName } }, local_time: localTime };
  return { offer: { details: { type: 'train', departure: endpoint, arrival: endpoint } } };
}

const TRANSFER = {
  legs: [
    buildLeg('Zhengzhou East', '2099-03-05T22:00+08:00'),
    buildLeg('Zhengzhou West', '2099-03-06T07:00+08:00'),
  ],
  connection_minutes: 540,
  is_same_station: true,
  is_short_connection: false,
  is_overnight: false,
};

test.each([
  [{ is_short_connection: true }, /Tight connection/],
  [{ is_same_station: false }, /Zhengzhou East.*Zhengzhou West/],
  [{ is_overnight: true }, /6 Mar/],
])('a transfer with %o shows the warning %s', async (flags, expectedText) => {
  await render(<ConnectionNotice transfer={{ ...TRANSFER, ...flags }} />);

  expect(screen.getByText(expectedText)).toBeVisible();
});
