// A message has no venue, so its time is shown in the phone's zone.
import { format, isThisYear, isToday, isYesterday } from 'date-fns';
import { formatDateTime } from '../../utils/time';

export const formatMessageTime = time => format(new Date(time), 'HH:mm');

export function formatMessageDay(time) {
  const date = new Date(time);
  if (isToday(date)) {
    return 'Today';
  }
  if (isYesterday(date)) {
    return 'Yesterday';
  }
  return format(date, isThisYear(date) ? 'EEE d MMM' : 'd MMM yyyy');
}

export const formatActivityTime = time =>
  isToday(new Date(time)) ? formatMessageTime(time) : formatMessageDay(time);

export function describeConversation({ match }) {
  if (!match) {
    return 'Team chat';
  }
  if (match.status === 'cancelled') {
    return 'Cancelled match';
  }
  return match.start ? `Match · ${formatDateTime(match.start)}` : 'Match chat';
}
