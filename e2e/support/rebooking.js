import { advanceClock, createPaidBooking } from './api';

/** Books the field's next free slot, and moves the clock past its end. */
export async function createPastBooking(user, field) {
  const { days } = await user.get(`/fields/${field.id}/slots`);
  // The first slot may start before the payment is approved.
  const slot = days.flatMap(day => day.slots)[1];
  const booking = await createPaidBooking(user, field, slot, { kind: 'full' });
  const secondsUntilEnd =
    (Date.parse(slot.end) - Date.parse(booking.payments[0].approvedAt)) / 1000;
  await advanceClock(Math.ceil(secondsUntilEnd) + 60);
  return booking;
}
