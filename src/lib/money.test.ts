import { formatMoney, formatYuanInput, parseYuan } from './money';

test.each([
  [0, '¥0'],
  [5, '¥0.05'],
  [80000, '¥800'],
  [123450, '¥1,234.50'],
  [10000000000, '¥100,000,000'],
  [-55300, '−\u2060¥553'],
])('%d fen is shown as %s', (amountFen, expected) => {
  expect(formatMoney(amountFen)).toBe(expected);
});

test.each([
  ['19.99', 1999],
  ['1,234.50', 123450],
  ['¥ 60', 6000],
  ['６０．５', 6050],
  ['￥60元', 6000],
  ['60。5', 6050],
  ['.5', 50],
  ['12,50', 1250],
  ['12,5', 1250],
  ['1,234', 123400],
  [' 512.30 ', 51230],
])('the typed amount "%s" is %d fen', (text, expected) => {
  expect(parseYuan(text)).toBe(expected);
});

test.each(['26.0347', '', '.', '-5', '1,234,56', '1e3', '1.2.3', 'ten'])(
  'the typed amount "%s" is refused',
  (text) => {
    expect(parseYuan(text)).toBeNull();
  },
);

test.each([1, 50, 1999, 200000])(
  '%d fen is unchanged by a round trip through an amount field',
  (amountFen) => {
    expect(parseYuan(formatYuanInput(amountFen))).toBe(amountFen);
  },
);
