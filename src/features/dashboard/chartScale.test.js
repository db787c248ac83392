import { computeAxisMaximum, formatCompactNumber } from './chartScale';

test.each([
  [-5, 10],
  [0, 10],
  [36.6, 40],
  [18420, 20000],
  [100000, 100000],
])('the axis for %d ends at %d', (value, expected) => {
  expect(computeAxisMaximum(value)).toBe(expected);
});

test.each([
  [0, '0'],
  [312, '312'],
  [9140, '9.1k'],
  [20000, '20k'],
  [1500000, '1.5M'],
])('%d is formatted as %s', (value, expected) => {
  expect(formatCompactNumber(value)).toBe(expected);
});
