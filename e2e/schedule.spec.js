import { addDaysToDate, formatDate, getDatePart } from '../src/utils/time';
import { API_URL } from './support/addresses';
import { createPaidBooking, findSaturdaySlot } from './support/api';
import { expect, test } from './support/fixtures';
import {
  createReservation,
  findScheduleRow,
  getCell,
  goToDate,
} from './support/schedule';
import { getVisibleText, tapButton } from './support/screens';

async function openSchedule(openApp, owner, slot) {
  const page = await openApp(owner, '/owner/schedule');
  await goToDate(page, slot.start);
  return page;
}

test('acceptance 8: players see a slot that the owner blocks as blocked', async ({
  openApp,
  owner,
  player,
  field,
}) => {
  const slot = await findSaturdaySlot(player, field);
  const playerPage = await openApp(player, `/fields/${field.id}`);
  const dayName = new RegExp(`^${formatDate(slot.start, 'EEEE d MMMM')}`);
  await playerPage.getByRole('radio', { name: dayName }).click();
  const blockedSlot = playerPage.getByLabel(/19:00.*blocked/i);
  const page = await openSchedule(openApp, owner, slot);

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
  openApp,
  owner,
  player,
  field,
}) => {
  const slot = await findSaturdaySlot(player, field);
  const page = await openSchedule(openApp, owner, slot);
  const { id } = await createPaidBooking(player, field, slot);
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
  expect(await player.get(`/bookings/${id}`)).toMatchObject({
    status: 'cancelled',
    paidAmount: 0,
  });
});

test('the front desk enters a weekly booking that the player accepts', async ({
  openApp,
  owner,
  player,
  field,
}) => {
  const slot = await findSaturdaySlot(player, field);
  const takenDate = addDaysToDate(getDatePart(slot.start), 14);
  const takenSlot = await findScheduleRow(owner, field, takenDate, '19:00');
  await createReservation(owner, field, takenSlot);
  const page = await openSchedule(openApp, owner, slot);

  await getCell(page, 'Field 1 19:00, Free').click();
  await tapButton(page, 'Add booking');
  await page.getByLabel('Customer name').fill('Old Boots');
  await page.getByLabel('Phone', { exact: true }).fill('600 333 444');
  await page.getByLabel(/Kickslot username/).fill(player.username);
  await page.getByLabel(/Agreed price/).fill('90,50');
  await page.getByRole('tab', { name: 'Every week' }).click();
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

  await getCell(page, 'Field 1 19:00, Old Boots').click();
  await tapButton(page, /Edit customer/);
  await page.getByLabel('Customer name').fill('Old Boots FC');
  await tapButton(page, 'Save');
  await expect(getVisibleText(page, 'Old Boots FC')).toBeVisible();
  await tapButton(page, /End the series/);
  await tapButton(page, 'End series');
  await expect(getVisibleText(page, 'The venue cancelled')).toBeVisible();
  expect((await player.get('/bookings')).items).toHaveLength(0);
});

test('the owner records a payment, undoes it and moves the booking', async ({
  openApp,
  owner,
  player,
  field,
}) => {
  const slot = await findSaturdaySlot(player, field);
  const { id } = await createPaidBooking(player, field, slot);
  const page = await openApp(owner, `/owner/bookings/${id}`);

  await tapButton(page, 'Record payment');
  await tapButton(page, 'Mark as paid');
  await expect(getVisibleText(page, '€113.40 at the venue')).toBeVisible();
  await tapButton(page, 'Undo');
  await tapButton(page, 'Undo payment');
  await tapButton(page, /Move booking/);
  await getCell(page, 'Field 1 21:00, Free').click();
  await tapButton(page, 'Move here');

  await expect(page.getByText('21:00–22:00', { exact: true })).toBeVisible();
  expect((await player.get(`/bookings/${id}`)).balance).toBe(11340);
});

test('a closure previews its cost, then cancels, refunds and blocks', async ({
  openApp,
  owner,
  player,
  field,
}) => {
  const slot = await findSaturdaySlot(player, field);
  const { id } = await createPaidBooking(player, field, slot);
  const phoneSlot = await findSaturdaySlot(player, field, '20:00');
  await createReservation(owner, field, phoneSlot);
  const page = await openSchedule(openApp, owner, slot);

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
  expect(await player.get(`/bookings/${id}`)).toMatchObject({
    status: 'cancelled',
    paidAmount: 0,
  });
});

test("today's schedule stays readable after an offline restart", async ({
  openApp,
  owner,
  field,
}) => {
  const page = await openApp(owner, '/owner/schedule');
  await page.waitForFunction(
    key => localStorage.getItem('persist:kickslot')?.includes(key),
    `schedule:${field.complex.id}`,
  );
  await page.route(`${API_URL}/**`, route => route.abort());

  await page.reload();

  await expect(page.getByText(/^Saved /)).toBeVisible();
  await expect(getCell(page, 'Field 1 19:00')).toBeVisible();
});

test('a day that fails to load keeps the way back to today', async ({
  openApp,
  owner,
  field,
}) => {
  const page = await openApp(owner, '/owner/schedule');
  await expect(getCell(page, `${field.name} 19:00`)).toBeVisible();
  await page.route(`${API_URL}/**`, route => route.abort());

  await page.getByRole('radio').nth(1).click();

  await expect(getVisibleText(page, 'No connection')).toBeVisible();
  await page.getByRole('radio').first().click();
  await expect(getCell(page, `${field.name} 19:00`)).toBeVisible();
});
