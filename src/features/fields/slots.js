import { formatTime, getDatePart } from '../../utils/time';

export const MAX_SLOT_COUNT = 3;

export const isSlotFree = slot => slot.status === 'free';

/** Compares instants, since the UTC offset changes within a day when the clocks do. */
export const areOverlapping = (first, second) =>
  Date.parse(first.start) < Date.parse(second.end) &&
  Date.parse(second.start) < Date.parse(first.end);

const areConsecutive = (first, second) =>
  Date.parse(first.end) === Date.parse(second.start);

/** The pre-fee prices of a search result's free slots, or its base price without any. */
export const getHourlyPrices = ({ nextFreeSlots, basePrice }) =>
  nextFreeSlots.length ? nextFreeSlots.map(slot => slot.price) : [basePrice];

/** "19:00". An hour that occurs twice in `slots` is "02:00 (1st)" or "02:00 (2nd)". */
export function formatSlotTime(slot, slots) {
  const wallTime = slot.start.slice(0, 16);
  const occurrences = slots.filter(({ start }) => start.startsWith(wallTime));
  const time = formatTime(slot.start);
  if (occurrences.length === 1) {
    return time;
  }
  return `${time} (${occurrences[0].start === slot.start ? '1st' : '2nd'})`;
}

/**
 * Returns the consecutive slots that are selected after a tap on `slot`. A slot that cannot
 * extend `selection` starts a new one.
 */
export function toggleSlot(selection, slot) {
  const index = selection.findIndex(({ start }) => start === slot.start);
  if (index !== -1) {
    return index === 0 ? selection.slice(1) : selection.slice(0, index);
  }
  if (selection.length === 0 || selection.length === MAX_SLOT_COUNT) {
    return [slot];
  }
  if (areConsecutive(selection[selection.length - 1], slot)) {
    return [...selection, slot];
  }
  return areConsecutive(slot, selection[0]) ? [slot, ...selection] : [slot];
}

function getSectionTitle(slot, date) {
  if (getDatePart(slot.start) !== date) {
    return 'After midnight';
  }
  const time = formatTime(slot.start);
  if (time < '12:00') {
    return 'Morning';
  }
  return time < '17:00' ? 'Afternoon' : 'Evening';
}

/** Splits a day of the grid into `{title, slots}` sections, in order. */
export function groupSlots({ date, slots }) {
  const titles = new Set(slots.map(slot => getSectionTitle(slot, date)));
  return Array.from(titles, title => ({
    title,
    slots: slots.filter(slot => getSectionTitle(slot, date) === title),
  }));
}

export const getLowestPrice = field => Math.min(...getHourlyPrices(field));
