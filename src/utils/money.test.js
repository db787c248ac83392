import { formatMoney, formatShortMoney } from './money';

test.each([
  [16200, 'EUR', '€162.00'],
  [5000, 'JPY', '¥5,000'],
  [12345, 'KWD', 'KWD\u00a012.345'],
  [150000, 'COP', 'COP\u00a01,500.00'],
  [-4860, 'EUR', '−€48.60'],
])('formatMoney formats %i %s as %s', (amount, currency, expected) => {
  expect(formatMoney(amount, currency)).toBe(expected);
});

test.each([
  [15000, '€150'],
  [4550, '€45.50'],
])('formatShortMoney formats %i as %s', (amount, expected) => {
  expect(formatShortMoney(amount, 'EUR')).toBe(expected);
});
