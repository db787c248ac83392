import { getSlotRelation } from './useTakenSlots';

const period = {
  start: '2027-01-16T19:00:00+01:00',
  end: '2027-01-16T20:00:00+01:00',
};
const earlierPeriod = { start: '2027-01-16T17:00:00+01:00', end: period.start };

test.each([
  ['ownHold', 'held', { bookings: [{ ...period, isCheckoutHold: true }] }],
  ['ownBooking', 'booked', { bookings: [period], alerts: [period] }],
  ['alert', 'booked', { bookings: [earlierPeriod], alerts: [period] }],
  [undefined, 'free', { alerts: [period] }],
  [undefined, 'blocked', { alerts: [period] }],
  [undefined, 'booked', undefined],
])(
  'the relation is %s for a %s slot with state %j',
  (expected, status, userState) => {
    expect(getSlotRelation({ ...period, status }, userState)).toBe(expected);
  },
);
