import { formatDate, formatHour } from '../../utils/time';
import { FORMAT_LABELS, SURFACE_LABELS } from './fieldLabels';

/** The keys are query parameters of `GET /fields`, and undefined means any value. */
export const EMPTY_FILTERS = {
  date: undefined,
  startHour: undefined,
  endHour: undefined,
  surface: undefined,
  format: undefined,
  radius: undefined,
  favouritesOnly: undefined,
};

export const FILTER_TITLES = {
  date: 'Date',
  time: 'Time',
  surface: 'Surface',
  format: 'Format',
  radius: 'Distance',
};

export const FILTER_NAMES = Object.keys(FILTER_TITLES);

export const MAX_RADIUS_KM = 50;

export const formatRadius = radiusKm => `${radiusKm} km`;

/** Returns the text of each filter in FILTER_NAMES, or undefined for one that is not set. */
export function formatFilters(filters) {
  const { date, startHour, endHour, surface, format, radius } = filters;
  return {
    date: date && formatDate(date, 'EEE d'),
    time: endHour && `${formatHour(startHour)}–${formatHour(endHour)}`,
    surface: SURFACE_LABELS[surface],
    format: FORMAT_LABELS[format],
    radius: radius && formatRadius(radius),
  };
}

export const hasActiveFilter = filters =>
  Object.values(filters).some(value => value !== undefined);
