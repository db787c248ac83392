import { API_URL } from './support/addresses';
import { createPaidBooking, findSaturdaySlot } from './support/api';
import { expect } from './support/fixtures';
import {
  createReservation,
  fillWeeklyBookingForm,
  findLaterSlot,
  getCell,
  getDayButton,
  test,
} from './support/schedule';
import { getVisibleText, tapButton } from './support/screens';

const blockApiRequests = page =>
  page.route(`${API_URL}/**`, route => route.abort());

async function expectFullRefund(player, booking) {
  expect(await player.get(`/bookings/${booking.id}`)).toMatchObject({
    status: 'cancelled',
    paidAmount: 0,
  });
}

test('acceptance 8: players see a slot that the owner blocks as blocked', async ({
  openApp,
  player,
  field,
  slot,
  schedulePage: page,
}) => {
  const playerPage = await openApp(player, `/fields/${field.id}`);
  await getDayButton(playerPage, slot.start).click();
  const blockedSlot = playerPage.getByLabel(/19:00.*blocked/i);

  await getCell(page, 'Field 1 19:00, Free').click();
  await tapButton(page, 'Block');
  await page.getByLabel('Reason (optional)').fill('Net repair');
  await tapButton(page, 'Block 1 slot');

  await expect(blockedSlot).toBeVisible();
  await expect(playerPage.getByText('Net repair')).toHaveCount(0);

  await getCell(page, 'Field 1 19:00, Blocked, Net repair').click();
  await tapButton(page, 'Unblock');

  await expect(blockedSlot).toHaveCount(0);
});

test('a block over a booking leads to cancelling it with a full refund', async ({
  player,
  field,
  slot,
  schedulePage: page,
}) => {
  // Booked while the schedule is open, so that the cell changes through the socket.
  const booking = await createPaidBooking(player, field, slot);
  await expect(getCell(page, 'Field 1 19:00, Dani, €113.40 due')).toBeVisible();

  await tapButton(page, 'Select every field at 19:00');
  await tapButton(page, 'Block');
  await tapButton(page, /Move or cancel/);
  await tapButton(page, /Cancel booking/);
  await tapButton(page, 'Cancel and refund');
  await expect(getVisibleText(page, '€48.60 refunded')).toBeVisible();
  await tapButton(page, 'Back');
  await tapButton(page, 'Block');
  await tapButton(page, 'Block 1 slot');

  await expect(getCell(page, 'Field 1 19:00, Blocked')).toBeVisible();
  await expectFullRefund(player, booking);
});

test('the front desk enters a weekly booking that the player accepts', async ({
  openApp,
  owner,
  player,
  field,
  slot,
  schedulePage: page,
}) => {
  const takenSlot = await findLaterSlot(owner, field, slot, 2);
  await createReservation(owner, field, takenSlot);

  await getCell(page, 'Field 1 19:00, Free').click();
  await tapButton(page, 'Add booking');
  await fillWeeklyBookingForm(page, 'Old Boots', player.username);
  await page.getByLabel(/Agreed price/).fill('90,50');
  await page.getByRole('radio', { name: '1 month' }).click();
  await tapButton(page, 'Check dates');
  await expect(getVisibleText(page, "1 date isn't free")).toBeVisible();
  await tapButton(page, 'Save 3 bookings');
  await expect(
    getCell(page, 'Field 1 19:00, Old Boots, Weekly, €90.50 due'),
  ).toBeVisible();

  const playerPage = await openApp(player, '/notifications');
  await tapButton(playerPage, /Is this booking yours/);
  await tapButton(playerPage, 'Accept');
  await expect(getVisibleText(playerPage, 'now among your')).toBeVisible();
  expect((await player.get('/bookings')).items).toHaveLength(3);
});

test.describe('with a weekly booking open', () => {
  test.beforeEach(async ({ owner, field, slot, schedulePage }) => {
    await createReservation(owner, field, slot, { weekCount: 2 });
    await getCell(schedulePage, 'Field 1 19:00, Sergio Marín').click();
  });

  test('the owner renames its customer', async ({ schedulePage: page }) => {
    await tapButton(page, /Edit customer/);
    await page.getByLabel('Customer name').fill('Old Boots FC');
    await tapButton(page, 'Save');

    await expect(getVisibleText(page, 'Old Boots FC')).toBeVisible();
  });

  test('ending the series frees the later week', async ({
    owner,
    field,
    slot,
    schedulePage: page,
  }) => {
    await tapButton(page, /End the series/);
    await tapButton(page, 'End series');

    await expect(getVisibleText(page, 'The venue cancelled')).toBeVisible();
    const { cells } = await findLaterSlot(owner, field, slot, 1);
    expect(cells[0].status).toBe('free');
  });
});

test('undoing a payment at the venue restores the balance', async ({
  player,
  booking,
  bookingPage: page,
}) => {
  await tapButton(page, 'Mark paid');
  await tapButton(page, 'Record payment');
  await expect(getVisibleText(page, '€113.40 at the venue')).toBeVisible();

  await tapButton(page, 'Undo');
  await tapButton(page, 'Undo payment');

  await expect(page.getByLabel('Mark paid')).toBeVisible();
  expect((await player.get(`/bookings/${booking.id}`)).balance).toBe(11340);
});

test('the owner moves a booking', async ({ bookingPage: page }) => {
  await tapButton(page, /Move booking/);
  await getCell(page, 'Field 1 21:00, Free').click();
  await tapButton(page, 'Move here');

  await expect(page.getByText('21:00–22:00', { exact: true })).toBeVisible();
});

test('a closure previews its cost, then cancels, refunds and blocks', async ({
  owner,
  player,
  field,
  booking,
  schedulePage: page,
}) => {
  const phoneSlot = await findSaturdaySlot(player, field, '20:00');
  await createReservation(owner, field, phoneSlot);

  await tapButton(page, 'Close fields');
  await tapButton(page, /^Start time/);
  await page.getByRole('radio', { name: '18:00' }).click();
  await page.getByRole('radio', { name: 'Rain' }).click();
  await tapButton(page, 'See what it affects');
  await expect(page.getByText('€48.60', { exact: true })).toBeVisible();
  await tapButton(page, 'Close and refund');
  await expect(page.getByLabel('Call Sergio Marín')).toBeVisible();
  await tapButton(page, 'Back to the schedule');

  await expect(getCell(page, 'Field 1 19:00, Blocked, Rain')).toBeVisible();
  await expect(getCell(page, 'Field 1 17:00, Free')).toBeVisible();
  await expectFullRefund(player, booking);
});

test("today's schedule stays readable after an offline restart", async ({
  field,
  schedulePage: page,
}) => {
  await page.waitForFunction(
    key => localStorage.getItem('persist:kickslot')?.includes(key),
    `schedule:${field.complex.id}`,
  );
  await blockApiRequests(page);

  await page.reload();

  await expect(page.getByText(/^Saved /)).toBeVisible();
  await expect(getCell(page, 'Field 1 19:00')).toBeVisible();
});

test('a day that fails to load keeps the way back to today', async ({
  schedulePage: page,
}) => {
  await blockApiRequests(page);

  await page.getByRole('radio').nth(1).click();

  await expect(getVisibleText(page, 'No connection')).toBeVisible();
  await page.getByRole('radio').first().click();
  await expect(getCell(page, 'Field 1 19:00')).toBeVisible();
});
