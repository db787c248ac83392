import {
  addDaysToDate,
  formatDate,
  formatTime,
  getDatePart,
} from '../../src/utils/time';
import { createPaidBooking, createUniqueName, findSaturdaySlot } from './api';
import { test as base, expect } from './fixtures';
import { tapButton } from './screens';

/** Returns the grid cell whose label starts with `text`, such as "Field 1 19:00, Free". */
export const getCell = (page, text) =>
  page.getByRole('button', { name: new RegExp(`^${text}`) });

export function getDayButton(page, dateOrTime) {
  const name = new RegExp(`^${formatDate(dateOrTime, 'EEEE d MMMM')}`);
  return page.getByRole('radio', { name });
}

export async function goToDate(page, dateOrTime) {
  await tapButton(page, 'Go to a date');
  await page.getByLabel('Pick a date').fill(getDatePart(dateOrTime));
  await tapButton(page, 'Done');
  await expect(getDayButton(page, dateOrTime)).toBeChecked();
  await expect(getDayButton(page, dateOrTime)).toBeInViewport();
  await expect(page.locator('[aria-busy=true]')).toHaveCount(0);
}

export const createReservation = (owner, field, { start, end }, request) =>
  owner.post(`/owner/complexes/${field.complex.id}/reservations`, {
    idempotencyKey: createUniqueName('key'),
    customerName: 'Sergio Marín',
    customerPhone: '+34 600 111 222',
    periods: [{ fieldId: field.id, start, end }],
    ...request,
  });

/** Returns the slot of `field` at the local time of `slot`, `weekCount` weeks later. */
export async function findLaterSlot(owner, field, slot, weekCount) {
  const date = addDaysToDate(getDatePart(slot.start), 7 * weekCount);
  const { rows } = await owner.get(
    `/owner/complexes/${field.complex.id}/schedule?date=${date}`,
  );
  return rows.find(row => formatTime(row.start) === formatTime(slot.start));
}

export async function fillWeeklyBookingForm(page, customerName, username) {
  await page.getByLabel('Customer name').fill(customerName);
  await page.getByLabel('Phone', { exact: true }).fill('+34 600 333 444');
  await page.getByLabel(/Kickslot username/).fill(username);
  await page.getByRole('tab', { name: 'Every week' }).click();
}

export const test = base.extend({
  /** A Saturday at 19:00 on `field`. */
  slot: async ({ player, field }, use) =>
    use(await findSaturdaySlot(player, field)),
  /** The player's booking of `slot`, with 48.60 of 162.00 paid. */
  booking: async ({ player, field, slot }, use) =>
    use(await createPaidBooking(player, field, slot)),
  /** The owner's schedule, on the day of `slot`. */
  schedulePage: async ({ openApp, owner, slot }, use) => {
    const page = await openApp(owner, '/owner/schedule');
    await goToDate(page, slot.start);
    await use(page);
  },
  /** The owner's screen for `booking`. */
  bookingPage: async ({ openApp, owner, booking }, use) =>
    use(await openApp(owner, `/owner/bookings/${booking.id}`)),
});
