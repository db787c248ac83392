import { API_URL } from '../support/addresses';
import { createPaidBooking, findSaturdaySlot } from '../support/api';
import {
  createLongNamedField,
  createPendingPayment,
  getCheckoutPath,
  getSlotTile,
  openSlotDay,
} from '../support/booking';
import { expect, test } from '../support/fixtures';
import {
  decideOnProcessorPage,
  getVisibleText,
  tapButton,
  tapTab,
} from '../support/screens';
import { captureScreen, captureWithText, signInDemoUser } from './capture';
import { captureAtText } from './textAnchor';

test('field search and detail', async ({ openApp }) => {
  const player = await signInDemoUser('dani');
  const page = await openApp(player);
  await captureWithText(page, 'Next match', 'home');
  await tapTab(page, 'Fields');
  await captureWithText(page, 'nearest first', 'field-search');
  await tapButton(page, 'Filters');
  await page.getByRole('radio', { name: 'Tomorrow' }).click();
  await page.getByRole('radio', { name: 'Evening' }).click();
  await captureScreen(page, 'field-filters');
  await tapButton(page, 'Show fields');
  await captureWithText(page, 'with free times', 'field-search-filtered');
  await tapButton(page, 'Show map');
  await captureWithText(page, '% deposit', 'field-map');

  await getVisibleText(page, '% deposit').first().click();
  await getSlotTile(page, /€/).first().click();
  await captureScreen(page, 'field-detail');
  await captureAtText(page, 'Call the venue', 'field-detail-venue');
});

test('empty, loading and error states', async ({ openApp, player }) => {
  const page = await openApp(player);
  await captureWithText(page, 'No bookings yet', 'home-empty');
  await tapButton(page, 'Bookings');
  await captureWithText(page, 'My bookings', 'bookings-empty');
  await page.route(`${API_URL}/fields*`, () => {}, { times: 1 });
  await tapButton(page, 'Find a field');
  await captureWithText(page, 'Distance', 'field-search-loading');
  await captureWithText(page, 'taking too long', 'field-search-error');
  await tapButton(page, 'Try again');
  await captureWithText(page, 'No fields here yet', 'field-search-empty');
});

test('checkout', async ({ openApp, player, field }) => {
  const slot = await findSaturdaySlot(player, field);
  const page = await openApp(player, getCheckoutPath(field, slot));
  await captureWithText(page, 'Due now', 'checkout');
  await tapButton(page, 'Pay deposit');
  await expect(page.frameLocator('iframe').getByText('€48.60')).toBeVisible();
  await captureScreen(page, 'payment');
  await decideOnProcessorPage(page, 'Decline');
  await captureWithText(page, 'Payment declined', 'checkout-declined');

  await tapButton(page, 'Pick another time');
  await openSlotDay(page, slot);
  await getSlotTile(page, '19:00, €').click();
  await tapButton(page, 'Continue');
  await tapButton(page, 'Pay deposit');
  await decideOnProcessorPage(page, 'Approve');
  await captureWithText(page, "You're booked", 'receipt');

  await tapButton(page, 'View booking');
  await captureWithText(page, 'Paid so far', 'booking-detail');
  await tapButton(page, 'Cancel booking');
  await captureWithText(page, 'Paid in the app', 'booking-cancel');
  await tapButton(page, 'Yes, cancel it');
  await captureWithText(page, 'cancelled in the app', 'booking-cancelled');
});

test('bookings', async ({ openApp, player, field }) => {
  const findSlot = time => findSaturdaySlot(player, field, time);
  await createPaidBooking(player, field, await findSlot('10:00'));
  await createPaidBooking(player, field, await findSlot('12:00'), {
    kind: 'full',
  });
  await createPendingPayment(player, field, await findSlot('19:00'));
  const page = await openApp(player, '/bookings');
  await captureWithText(page, 'Resume payment', 'bookings');
  await page.context().setOffline(true);
  await captureWithText(page, "You're offline", 'bookings-offline');

  const demoPage = await openApp(await signInDemoUser('dani'), '/bookings');
  await tapTab(demoPage, 'Past');
  await captureWithText(demoPage, 'Played', 'bookings-past');
});

test('long names and large amounts', async ({ openApp, player, owner }) => {
  const field = await createLongNamedField(owner);
  const page = await openApp(player, '/fields');
  await captureWithText(page, field.name, 'field-search-long');
  await getVisibleText(page, field.name).click();
  await getSlotTile(page, /€/).last().click();
  await captureScreen(page, 'field-detail-long');
  await tapButton(page, 'Continue');
  await captureWithText(page, 'Due now', 'checkout-long');
  // Another hold ends this one, without moving the clock that all screenshots share.
  await createPendingPayment(
    player,
    field,
    await findSaturdaySlot(player, field),
  );
  await captureWithText(page, 'Your hold has ended', 'checkout-expired');
});
