import { findMoveTarget, groupIntoPeriods } from './slots';

const formatHourTime = hour => `2027-01-16T${hour}:00:00+01:00`;

const createSlot = (hour, overrides) => ({
  fieldId: 'a',
  start: formatHourTime(hour),
  end: formatHourTime(hour + 1),
  price: 5000,
  status: 'free',
  isOpen: true,
  ...overrides,
});

describe('groupIntoPeriods', () => {
  const countSlots = slots =>
    groupIntoPeriods(slots).map(period => period.slotCount);

  test('consecutive slots become one booking at the summed price', () => {
    expect(groupIntoPeriods([createSlot(18), createSlot(19)])).toMatchObject([
      { start: formatHourTime(18), end: formatHourTime(20), price: 10000 },
    ]);
  });

  test('a gap or another field starts a new booking', () => {
    const slots = [
      createSlot(16),
      createSlot(18),
      createSlot(19, { fieldId: 'b' }),
    ];

    expect(countSlots(slots)).toEqual([1, 1, 1]);
  });

  test('a booking has at most three slots', () => {
    const slots = [17, 18, 19, 20].map(hour => createSlot(hour));

    expect(countSlots(slots)).toEqual([3, 1]);
  });
});

describe('findMoveTarget', () => {
  const booking = {
    id: 'moved',
    fieldId: 'a',
    start: formatHourTime(18),
    end: formatHourTime(20),
  };
  const ownSlot = { status: 'booked', booking };
  const slots = [
    createSlot(18, ownSlot),
    createSlot(19, ownSlot),
    createSlot(20),
    createSlot(21, { status: 'blocked' }),
  ];

  test('the target may overlap the booking itself', () => {
    expect(findMoveTarget(slots, booking, slots[1])).toEqual(slots.slice(1, 3));
  });

  test('there is no target when a later slot is unavailable', () => {
    expect(findMoveTarget(slots, booking, slots[2])).toEqual([]);
  });

  test('the current position is not a target', () => {
    expect(findMoveTarget(slots, booking, slots[0])).toEqual([]);
  });
});
