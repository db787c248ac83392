import {
  formatHourRange,
  formatWeekdays,
  replaceOpeningHours,
} from './weeklyHours';

const periods = [
  { weekday: 1, openHour: 8, closeHour: 24 },
  { weekday: 5, openHour: 8, closeHour: 24 },
];

test.each([
  [[1, 2, 3, 4, 5], 'Weekdays'],
  [[6, 7], 'Weekends'],
  [[1, 5], 'Mon, Fri'],
])('weekdays %j read as %s', (weekdays, expectedText) => {
  expect(formatWeekdays(weekdays)).toBe(expectedText);
});

test.each([
  [0, 24, 'All day'],
  [22, 2, '22:00–02:00'],
])('hours %i to %i read as %s', (startHour, endHour, expectedText) => {
  expect(formatHourRange(startHour, endHour)).toBe(expectedText);
});

test('new hours replace only the chosen weekdays', () => {
  const hours = { openHour: 20, closeHour: 3 };

  expect(replaceOpeningHours(periods, [5], hours)).toEqual([
    periods[0],
    { weekday: 5, ...hours },
  ]);
});

test('a closed weekday has no period', () => {
  expect(replaceOpeningHours(periods, [1], null)).toEqual([periods[1]]);
});
