// A "slot" here is a schedule cell together with its row's times and its field's name.

const MAX_BOOKING_SLOT_COUNT = 3;

/** Returns the slots of each field, in the order of `schedule.fields`. */
export const listSlotsByField = ({ fields, rows }) =>
  fields.map((field, fieldIndex) =>
    rows.map(({ cells, ...row }) => ({
      ...row,
      ...cells[fieldIndex],
      key: `${field.id} ${row.start}`,
      fieldName: field.name,
    })),
  );

export const isSelectable = slot => slot.isOpen && !slot.hasEnded;

export const toSlotRequest = ({ fieldId, start }) => ({ fieldId, start });

/** Merges consecutive slots of a field into bookings. `slots` are ordered by field, then time. */
export function groupIntoPeriods(slots) {
  const periods = [];
  for (const { fieldId, fieldName, start, end, price } of slots) {
    const previous = periods[periods.length - 1];
    if (
      previous?.fieldId === fieldId &&
      previous.end === start &&
      previous.slotCount < MAX_BOOKING_SLOT_COUNT
    ) {
      previous.end = end;
      previous.price += price;
      previous.slotCount += 1;
    } else {
      periods.push({ fieldId, fieldName, start, end, price, slotCount: 1 });
    }
  }
  return periods;
}

/** Returns the slots that `booking` would take from `firstSlot` on, or none if it does not fit. */
export function findMoveTarget(slots, booking, firstSlot) {
  const start = Date.parse(firstSlot.start);
  const durationMs = Date.parse(booking.end) - Date.parse(booking.start);
  const isUnmoved =
    firstSlot.fieldId === booking.fieldId && firstSlot.start === booking.start;
  const targetSlots = slots.filter(
    slot =>
      slot.fieldId === firstSlot.fieldId &&
      Date.parse(slot.start) >= start &&
      Date.parse(slot.end) <= start + durationMs &&
      isSelectable(slot) &&
      (slot.status === 'free' || slot.booking?.id === booking.id),
  );
  const slotDurationMs = Date.parse(firstSlot.end) - start;
  const isComplete = targetSlots.length * slotDurationMs === durationMs;
  return isComplete && !isUnmoved ? targetSlots : [];
}
