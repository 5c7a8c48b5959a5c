import { formatAxisMoney, formatRate } from './format-figures';

test.each([
  [null, '–'],
  [0, '0%'],
  [2 / 3, '66.7%'],
  [0.9999, '99.9%'],
  [1, '100%'],
])('a compliance rate of %s is shown as %s', (rate, expected) => {
  expect(formatRate(rate)).toBe(expected);
});

test.each([
  [0, 'en', '¥0'],
  [-1500_00, 'en', '−¥1.5k'],
  [2_500_000_00, 'en', '¥2.5m'],
  [5000_00, 'zh', '¥5000'],
  [25_000_00, 'zh', '¥2.5万'],
])('an axis value of %i fen in %s is shown as %s', (amountFen, language, expected) => {
  expect(formatAxisMoney(amountFen, language)).toBe(expected);
});
