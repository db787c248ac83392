import {
  createComplex,
  createPaidBooking,
  createUser,
  decidePayment,
  findSaturdaySlot,
} from '../support/api';
import { createLongNamedField, createPendingPayment } from '../support/booking';
import { test } from '../support/fixtures';
import { getVisibleText, tapButton, tapTab } from '../support/screens';
import { captureWithText } from './capture';
import { captureAtText } from './textAnchor';

test('one filter without results', async ({ openApp, player, owner }) => {
  await createComplex(owner);
  const page = await openApp(player, '/fields');
  await tapButton(page, 'Surface: any');
  await captureWithText(page, 'Any surface', 'field-filter-surface');
  await page.getByRole('radio', { name: 'Natural grass' }).click();
  await captureWithText(page, 'No fields match', 'field-search-no-match');
});

test('a closed day', async ({ openApp, player, owner }) => {
  const [field] = await createComplex(owner, {
    complex: { opening_hours: [] },
  });
  const page = await openApp(player, `/fields/${field.id}`);
  await captureAtText(page, 'No times on this day', 'field-detail-closed');
});

test('a booking with long names', async ({ openApp, player, owner }) => {
  const field = await createLongNamedField(owner);
  const slot = await findSaturdaySlot(player, field);
  await createPaidBooking(player, field, slot);
  const page = await openApp(player, '/bookings');
  await captureWithText(page, 'Pay the rest', 'bookings-long');
  await getVisibleText(page, field.name).click();
  await captureWithText(page, 'Paid so far', 'booking-detail-long');
  await captureAtText(page, 'Cancel booking', 'booking-detail-payments');
});

test('a late cancellation', async ({ openApp, player, field }) => {
  const { days } = await player.get(`/fields/${field.id}/slots`);
  const [, slot] = days.flatMap(day => day.slots);
  const { id } = await createPaidBooking(player, field, slot, { kind: 'full' });
  const page = await openApp(player, `/bookings/${id}`);
  await tapButton(page, 'Cancel booking');
  await captureWithText(page, 'Deposit kept', 'booking-cancel-late');
});

test('a refunded payment', async ({ openApp, region, player, field }) => {
  const slot = await findSaturdaySlot(player, field);
  const payment = await createPendingPayment(player, field, slot);
  await player.post(`/bookings/${payment.bookingId}/release`);
  await createPaidBooking(await createUser(region), field, slot);
  await decidePayment(payment, 'approve');
  const page = await openApp(
    player,
    `/bookings/${payment.bookingId}/receipts/${payment.id}`,
  );
  await captureWithText(page, 'Payment refunded', 'receipt-refunded');
  await page.goto('/bookings');
  await tapTab(page, 'Cancelled');
  await captureWithText(page, 'Refunded', 'bookings-cancelled');
});
