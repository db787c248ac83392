import {
  areOverlapping,
  formatSlotTime,
  groupSlots,
  toggleSlot,
} from './slots';

const buildSlot = hour => ({
  start: `2027-01-16T${hour}:00:00+01:00`,
  end: `2027-01-16T${hour + 1}:00:00+01:00`,
});

// Madrid's clocks go back from 03:00 to 02:00 on this day.
const REPEATED_HOUR_SLOTS = [
  { start: '2027-10-31T02:00:00+02:00', end: '2027-10-31T02:00:00+01:00' },
  { start: '2027-10-31T02:00:00+01:00', end: '2027-10-31T03:00:00+01:00' },
];

test.each([
  ['selects a first slot', [], 19, [19]],
  ['appends the next slot', [19], 20, [19, 20]],
  ['prepends the previous slot', [19, 20], 18, [18, 19, 20]],
  ['restarts at a slot that is not consecutive', [19], 21, [21]],
  ['restarts at a fourth slot', [18, 19, 20], 21, [21]],
  ['deselects the first slot', [18, 19, 20], 18, [19, 20]],
  ['leaves no gap when the middle slot is deselected', [18, 19, 20], 19, [18]],
])('toggleSlot %s', (_, selectedHours, hour, expectedHours) => {
  const selection = toggleSlot(selectedHours.map(buildSlot), buildSlot(hour));

  expect(selection).toEqual(expectedHours.map(buildSlot));
});

test('the two slots of a repeated hour have different labels', () => {
  const labels = REPEATED_HOUR_SLOTS.map(slot =>
    formatSlotTime(slot, REPEATED_HOUR_SLOTS),
  );

  expect(labels).toEqual(['02:00 (1st)', '02:00 (2nd)']);
});

test('the two slots of a repeated hour do not overlap', () => {
  expect(areOverlapping(...REPEATED_HOUR_SLOTS)).toBe(false);
});

test('slots after midnight form the last section of their day', () => {
  const slots = [11, 12, 17]
    .map(buildSlot)
    .concat({ start: '2027-01-17T00:00:00+01:00' });

  const sections = groupSlots({ date: '2027-01-16', slots });

  expect(sections.map(({ title }) => title)).toEqual([
    'Morning',
    'Afternoon',
    'Evening',
    'After midnight',
  ]);
});
