// A month is the "yyyy-MM-dd" date of its first day.
import { addMonths, parseISO } from 'date-fns';
import { formatDate, toDateString } from '../../utils/time';

export const getMonth = date => formatDate(date, 'yyyy-MM-01');

export const shiftMonth = (month, monthCount) =>
  toDateString(addMonths(parseISO(month), monthCount));

/** "January" */
export const formatMonth = month => formatDate(month, 'MMMM');

/** "January 2027" */
export const formatMonthAndYear = month => formatDate(month, 'MMMM yyyy');
