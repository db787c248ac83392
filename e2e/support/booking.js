import { formatDate } from '../../src/utils/time';
import { createComplex } from './api';
import { decideOnProcessorPage, tapButton } from './screens';

export const getCheckoutPath = (field, { start, end }) =>
  `/checkout/${field.id}?${new URLSearchParams({ start, end })}`;

/** On a field's grid, opens the day of `slot`. */
export const openSlotDay = (page, slot) =>
  page
    .getByRole('radio', { name: formatDate(slot.start, 'EEEE d MMMM') })
    .click();

/** `name` is a time with its price or status, such as "19:00, Booked". */
export const getSlotTile = (page, name) =>
  page.getByRole('checkbox', { name }).or(page.getByRole('button', { name }));

export async function payDeposit(page, decision = 'Approve') {
  await tapButton(page, 'Pay deposit');
  await decideOnProcessorPage(page, decision);
}

/** Returns the pending deposit of a new hold, as after a payment that was never finished. */
export async function createPendingPayment(user, field, { start, end }) {
  const { id } = await user.post('/bookings', {
    fieldId: field.id,
    start,
    end,
  });
  return user.post('/payments', { bookingId: id, kind: 'deposit' });
}

/** Returns a field with a 1,234.50 base price. Its name and its complex's have 40 characters. */
export async function createLongNamedField(owner) {
  const [field] = await createComplex(owner, {
    complex: { name: 'Polideportivo Municipal Vicente Calderón' },
    fields: [
      { name: 'Campo Central Cubierto Alfredo Distéfano', base_price: 123450 },
    ],
  });
  return field;
}
