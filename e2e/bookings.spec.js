import { API_URL } from './support/addresses';
import {
  advanceClock,
  createPaidBooking,
  findSaturdaySlot,
} from './support/api';
import { expect, test } from './support/fixtures';
import {
  decideOnProcessorPage,
  getVisibleText,
  tapButton,
  tapTab,
} from './support/screens';

const getQuotedRefund = page =>
  page
    .getByRole('dialog')
    .getByText('Refund', { exact: true })
    .locator('../..');

test('a player pays the rest, then cancels for the refund shown', async ({
  openApp,
  player,
  field,
}) => {
  await createPaidBooking(player, field, await findSaturdaySlot(player, field));
  const page = await openApp(player, '/bookings');

  await tapButton(page, 'Pay the rest');
  await decideOnProcessorPage(page, 'Approve');
  await expect(getVisibleText(page, 'You paid €113.40.')).toBeVisible();
  await tapButton(page, 'View booking');
  await tapButton(page, 'Cancel booking');
  await expect(getQuotedRefund(page)).toContainText('€162.00');
  await tapButton(page, 'Yes, cancel it');

  await expect(getVisibleText(page, '−€113.40')).toBeVisible();
  await expect(getVisibleText(page, '−€48.60')).toBeVisible();
  await tapButton(page, 'Back');
  await expect(getVisibleText(page, 'No bookings yet')).toBeVisible();
  await tapTab(page, 'Cancelled');
  await expect(getVisibleText(page, /^€162\.00$/)).toBeVisible();
});

test('a refund that shrinks while it is shown needs a second confirmation', async ({
  openApp,
  player,
  field,
}) => {
  const { now } = await advanceClock(0);
  const { days } = await player.get(`/fields/${field.id}/slots`);
  const slot = days
    .flatMap(day => day.slots)
    .find(
      ({ start }) => Date.parse(start) - Date.parse(now) > 24.2 * 3600 * 1000,
    );
  const booking = await createPaidBooking(player, field, slot, {
    kind: 'full',
  });
  const page = await openApp(player, `/bookings/${booking.id}`);
  await tapButton(page, 'Cancel booking');
  await expect(getQuotedRefund(page)).toContainText(
    (booking.total / 100).toFixed(2),
  );

  await advanceClock(
    (Date.parse(booking.refundDeadline) - Date.parse(now)) / 1000,
  );
  await tapButton(page, 'Yes, cancel it');

  await expect(getVisibleText(page, 'The refund has changed')).toBeVisible();
  await expect(getQuotedRefund(page)).toContainText(
    ((booking.total - booking.depositDue) / 100).toFixed(2),
  );
  expect((await player.get(`/bookings/${booking.id}`)).status).toBe(
    'confirmed',
  );
});

test('bookings stay readable after an offline restart, and paying is disabled', async ({
  openApp,
  player,
  field,
}) => {
  const booking = await createPaidBooking(
    player,
    field,
    await findSaturdaySlot(player, field),
  );
  const page = await openApp(player, '/bookings');
  const payButton = page.getByRole('button', { name: 'Pay the rest' });
  await page.waitForFunction(
    reference => Object.values(localStorage).join().includes(reference),
    booking.reference,
  );

  await page.route(`${API_URL}/**`, route => route.abort());
  await page.reload();

  await expect(getVisibleText(page, "You're offline")).toBeVisible();
  await expect(payButton).toBeDisabled();
  await tapButton(page, new RegExp(`^${field.name}`));
  await expect(getVisibleText(page, booking.reference)).toBeVisible();
  await expect(
    page.getByRole('button', { name: 'Cancel booking' }),
  ).toBeDisabled();

  await page.unroute(`${API_URL}/**`);
  await expect(payButton).toBeEnabled();
});
