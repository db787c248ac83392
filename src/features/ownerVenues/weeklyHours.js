import { formatHour } from '../../utils/time';

export const WEEKDAY_OPTIONS = [
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
  'Sunday',
].map((name, index) => ({ value: index + 1, label: name.slice(0, 3), name }));

export const getWeekdayName = weekday => WEEKDAY_OPTIONS[weekday - 1].name;

const NAMED_WEEKDAY_SETS = {
  1234567: 'Every day',
  12345: 'Weekdays',
  67: 'Weekends',
};

/** `weekdays` are ISO weekdays in ascending order. */
export const formatWeekdays = weekdays =>
  NAMED_WEEKDAY_SETS[weekdays.join('')] ??
  weekdays.map(weekday => WEEKDAY_OPTIONS[weekday - 1].label).join(', ');

/** An `endHour` at or before `startHour` is on the next day. */
export const countHours = (startHour, endHour) =>
  (endHour - startHour + 24) % 24 || 24;

export const formatHourRange = (startHour, endHour) =>
  startHour === 0 && countHours(startHour, endHour) === 24
    ? 'All day'
    : `${formatHour(startHour)}–${formatHour(endHour)}`;

/** Gives each of `weekdays` the `hours`, or closes it if `hours` is null. */
export const replaceOpeningHours = (periods, weekdays, hours) =>
  [
    ...periods.filter(({ weekday }) => !weekdays.includes(weekday)),
    ...(hours ? weekdays.map(weekday => ({ weekday, ...hours })) : []),
  ].sort((first, second) => first.weekday - second.weekday);
