// The API sends times at the venue's UTC offset. These functions show that wall time as sent,
// whatever the phone's zone. A "date" is a "yyyy-MM-dd" string.
import { addDays, format, formatDistanceToNowStrict, parseISO } from 'date-fns';

export const getDatePart = time => time.slice(0, 10);

/** The date on the phone's calendar. `toISOString` would give the UTC date. */
export const toDateString = date => format(date, 'yyyy-MM-dd');

export const addDaysToDate = (date, dayCount) =>
  toDateString(addDays(parseISO(date), dayCount));

/** "Sat 16 Jan", from a date or a time. */
export const formatDate = (dateOrTime, pattern = 'EEE d MMM') =>
  format(parseISO(getDatePart(dateOrTime)), pattern);

/** "19:00" */
export const formatTime = time => time.slice(11, 16);

export const formatHour = hour => `${String(hour).padStart(2, '0')}:00`;

/** "Sat 16 Jan · 19:00" */
export const formatDateTime = time =>
  `${formatDate(time)} · ${formatTime(time)}`;

/** "Sat 16 Jan · 19:00–20:00" */
export const formatPeriod = ({ start, end }) =>
  `${formatDateTime(start)}–${formatTime(end)}`;

/** "12 minutes ago" */
export function formatTimeAgo(time) {
  const date = new Date(time);
  return Date.now() - date.getTime() < 60000
    ? 'just now'
    : formatDistanceToNowStrict(date, { addSuffix: true });
}

/** "9:42", or "23 h 5 min" from one hour. */
export function formatCountdown(seconds) {
  const minutes = Math.floor(seconds / 60);
  return minutes < 60
    ? `${minutes}:${String(seconds % 60).padStart(2, '0')}`
    : `${Math.floor(minutes / 60)} h ${minutes % 60} min`;
}
