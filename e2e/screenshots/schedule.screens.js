import {
  createComplex,
  createPaidBooking,
  findSaturdaySlot,
} from '../support/api';
import {
  createReservation,
  fillWeeklyBookingForm,
  findLaterSlot,
  getCell,
  goToDate,
  test,
} from '../support/schedule';
import { getVisibleText, tapButton } from '../support/screens';
import { captureScreen, captureWithText, signInDemoUser } from './capture';

const FIELD_NAMES = ['Field 1', 'Field 2', 'Field 3', 'Field 4', 'Rooftop'];
const LONG_NAME = 'Asociación de Veteranos de Chamartín Sur';

test('schedule', async ({ openApp }) => {
  const owner = await signInDemoUser('carmen');
  const page = await openApp(owner, '/owner/schedule');
  await captureWithText(page, 'Rooftop', 'schedule-today');

  await tapButton(page, 'Prices');
  await captureWithText(page, "Which field's prices?", 'schedule-prices');
  await tapButton(page, 'Close');

  await page.getByRole('radio').nth(1).click();
  await getCell(page, '.* 23:00, Free').first().click();
  await getCell(page, '.* 23:00, Free').last().click();
  await captureScreen(page, 'schedule-selection', {
    anchor: getCell(page, '.* 23:00').first(),
  });

  await tapButton(page, 'Block');
  await captureWithText(page, 'Only you see this', 'schedule-block');
  await tapButton(page, 'Close');
  await tapButton(page, 'Select every field at 20:00');
  await tapButton(page, 'Block');
  await captureWithText(page, 'Move or cancel', 'schedule-block-refused');
});

test('front desk', async ({ openApp, owner, player }) => {
  const fields = FIELD_NAMES.map(name => ({ name }));
  const [field] = await createComplex(owner, { fields });
  const slot = await findSaturdaySlot(player, field);
  const takenSlot = await findLaterSlot(owner, field, slot, 3);
  await createReservation(owner, field, takenSlot, { customerName: LONG_NAME });
  const page = await openApp(owner, '/owner/schedule');
  await goToDate(page, takenSlot.start);
  await captureScreen(page, 'schedule-many-fields', {
    anchor: getCell(page, 'Field 1 19:00'),
  });

  await goToDate(page, slot.start);
  await getCell(page, 'Field 1 19:00').click();
  await tapButton(page, 'Add booking');
  await tapButton(page, 'Save booking');
  await captureWithText(page, 'This is required', 'front-desk-form');

  await fillWeeklyBookingForm(page, LONG_NAME, player.username);
  await page.getByLabel('Increase weeks').click();
  await captureScreen(page, 'front-desk-weekly', {
    anchor: page.getByLabel('Increase weeks'),
  });
  await tapButton(page, 'Check dates');
  await captureWithText(page, 'left out', 'front-desk-conflicts');

  await tapButton(page, /^Save \d+ bookings/);
  await getCell(page, 'Field 1 19:00, Asociación').click();
  await captureWithText(page, 'End the series', 'owner-booking-weekly');

  await tapButton(page, /End the series/);
  await captureWithText(page, 'Earlier weeks stay', 'owner-booking-end-series');

  await tapButton(page, 'Keep it');
  await tapButton(page, /Edit customer/);
  await captureWithText(page, 'Customer name', 'owner-booking-customer');

  const playerPage = await openApp(player, '/notifications');
  await tapButton(playerPage, /Is this booking yours/);
  await captureWithText(playerPage, 'Decline', 'reservation-invitation');
});

test('owner booking', async ({ bookingPage: page }) => {
  await tapButton(page, 'Mark paid');
  await page.getByLabel(/Amount in/).fill('50');
  await captureScreen(page, 'owner-booking-payment');
  await tapButton(page, 'Record payment');
  await captureWithText(page, '€50.00 at the venue', 'owner-booking');

  await tapButton(page, 'Mark paid');
  await tapButton(page, 'Record payment');
  const paidTotal = getVisibleText(page, 'Paid in full');
  await paidTotal.waitFor();
  await captureScreen(page, 'owner-booking-paid', { anchor: paidTotal });

  await tapButton(page, /Cancel booking/);
  await captureWithText(page, 'Keep it', 'owner-booking-cancel');
  await tapButton(page, 'Keep it');
  await tapButton(page, /Move booking/);
  await getCell(page, 'Field 1 21:00').click();
  await captureScreen(page, 'owner-booking-move');

  await tapButton(page, 'Back');
  await tapButton(page, /Cancel booking/);
  await tapButton(page, 'Cancel and refund');
  const anchor = getVisibleText(page, 'You owe the customer');
  await anchor.waitFor();
  await captureScreen(page, 'owner-booking-cancelled', { anchor });
});

test('closure', async ({ owner, player, field, slot, schedulePage: page }) => {
  await createPaidBooking(player, field, slot);
  const phoneSlot = await findSaturdaySlot(player, field, '20:00');
  await createReservation(owner, field, phoneSlot);
  await tapButton(page, 'Close fields');
  await tapButton(page, /^Start time/);
  await captureWithText(page, '23:00', 'closure-hour');
  await page.getByRole('radio', { name: '18:00' }).click();
  await captureWithText(page, 'End date', 'closure');

  await tapButton(page, 'See what it affects');
  await captureWithText(page, 'Booked value', 'closure-preview');
  await tapButton(page, 'Close and refund');
  await captureWithText(page, 'Tell these customers', 'closure-result');
});

test('closed day', async ({ openApp, owner }) => {
  await createComplex(owner, { complex: { opening_hours: [] } });
  const page = await openApp(owner, '/owner/schedule');
  await captureWithText(page, 'Edit opening hours', 'schedule-closed');
});
