import { formatCountdown, formatPeriod, toDateString } from './time';

test('formatPeriod shows the wall time of the offset that was sent', () => {
  const period = {
    start: '2027-01-16T23:00:00+13:00',
    end: '2027-01-17T00:00:00+13:00',
  };

  expect(formatPeriod(period)).toBe('Sat 16 Jan · 23:00–00:00');
});

test('toDateString keeps the local date at 00:15', () => {
  expect(toDateString(new Date(2027, 0, 16, 0, 15))).toBe('2027-01-16');
});

test.each([
  [582, '9:42'],
  [5, '0:05'],
  [83100, '23 h 5 min'],
])('formatCountdown formats %i seconds as %s', (seconds, expected) => {
  expect(formatCountdown(seconds)).toBe(expected);
});
