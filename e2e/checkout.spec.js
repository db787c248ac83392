import { API_URL } from './support/addresses';
import {
  advanceClock,
  callApi,
  createPaidBooking,
  createUser,
  findSaturdaySlot,
} from './support/api';
import {
  getCheckoutPath,
  getSlotTile,
  openSlotDay,
  payDeposit,
} from './support/booking';
import { expect, test as base } from './support/fixtures';
import {
  decideOnProcessorPage,
  getVisibleText,
  tapButton,
} from './support/screens';

const test = base.extend({
  slot: async ({ player, field }, use) =>
    use(await findSaturdaySlot(player, field)),
  /** The player's app, on the checkout of `slot`. */
  checkoutPage: async ({ openApp, player, field, slot }, use) => {
    const page = await openApp(player, `/fields/${field.id}`);
    await openSlotDay(page, slot);
    await getSlotTile(page, '19:00, €150.00').click();
    await tapButton(page, 'Continue');
    await expect(getVisibleText(page, /\d:\d\d left/)).toBeVisible();
    await use(page);
  },
});

async function getSlotStatus(user, field, { start }) {
  const { days } = await user.get(`/fields/${field.id}/slots`);
  return days.flatMap(day => day.slots).find(slot => slot.start === start)
    .status;
}

/** Opens the processor's page, and returns its payment. */
async function openProcessorPage(page, player) {
  await tapButton(page, 'Pay deposit');
  await expect(page.frameLocator('iframe').getByText('€48.60')).toBeVisible();
  const { items } = await player.get('/bookings');
  return items[0].payments[0];
}

const approveWithoutWebhook = payment =>
  callApi(
    'POST',
    `/dev/payments/${payment.providerRef}/approve?webhookCount=0`,
  );

test('acceptance 3: a Saturday slot costs 150.00 + 12.00 fee, with a 48.60 deposit', async ({
  checkoutPage: page,
}) => {
  const getRow = label => getVisibleText(page, label).locator('../..');

  await expect(getRow('Base price')).toContainText('€100.00');
  await expect(getRow('Peak price (×1.5)')).toContainText('+€50.00');
  await expect(getRow('Field price')).toContainText('€150.00');
  await expect(getRow('Management fee (8%)')).toContainText('€12.00');
  await expect(getRow('Total')).toContainText('€162.00');
  await expect(
    page.getByRole('radio', { name: /30% deposit/, checked: true }),
  ).toContainText('€48.60');
});

test('acceptance 4: a paid deposit confirms the booking, with a receipt and a push', async ({
  checkoutPage: page,
  player,
}) => {
  await payDeposit(page);

  await expect(getVisibleText(page, "You're booked")).toBeVisible();
  await expect(getVisibleText(page, '−€48.60')).toBeVisible();
  const [booking] = (await player.get('/bookings')).items;
  expect(booking.status).toBe('confirmed');
  await expect
    .poll(() => callApi('GET', '/dev/pushes'))
    .toContainEqual(
      expect.objectContaining({
        title: 'Payment confirmed',
        link: `/bookings/${booking.id}`,
      }),
    );
  await expect
    .poll(async () =>
      JSON.stringify(
        await callApi('GET', `/dev/emails?recipient=${player.email}`),
      ),
    )
    .toContain(`Receipt for booking ${booking.reference}`);

  await tapButton(page, 'View booking');
  await expect(getVisibleText(page, /^Confirmed$/)).toBeVisible();
});

test('acceptance 5: a checkout abandoned for 11 minutes frees its slot', async ({
  checkoutPage,
  openApp,
  region,
  field,
  slot,
}) => {
  const page = await openApp(await createUser(region), `/fields/${field.id}`);
  await openSlotDay(page, slot);
  await expect(getSlotTile(page, '19:00, On hold')).toBeVisible();

  await advanceClock(11 * 60);

  await expect(getSlotTile(page, '19:00, €150.00')).toBeEnabled();
  await expect(
    getVisibleText(checkoutPage, 'Your hold has ended'),
  ).toBeVisible();
});

test("the processor's page is three taps from Home", async ({
  openApp,
  player,
  field,
}) => {
  const page = await openApp(player);

  await tapButton(page, 'Find a field');
  await page
    .getByRole('button', { name: new RegExp(`^Book .*${field.name}`) })
    .last()
    .click();
  await tapButton(page, 'Pay deposit');

  await expect(page.frameLocator('iframe').getByText(field.name)).toBeVisible();
});

test('leaving checkout releases the hold', async ({
  checkoutPage: page,
  player,
  field,
  slot,
}) => {
  await tapButton(page, 'Back');

  await expect.poll(() => getSlotStatus(player, field, slot)).toBe('free');
  await expect(getSlotTile(page, '19:00, €150.00')).toBeEnabled();
});

test('a declined payment releases the slot, and can be retried in full', async ({
  checkoutPage: page,
  player,
  field,
  slot,
}) => {
  await payDeposit(page, 'Decline');

  await expect(getVisibleText(page, 'Payment declined')).toBeVisible();
  expect(await getSlotStatus(player, field, slot)).toBe('free');

  await tapButton(page, 'Try again');
  await page.getByRole('radio', { name: /Pay in full/ }).click();
  await tapButton(page, 'Pay in full');
  await decideOnProcessorPage(page, 'Approve');
  await expect(getVisibleText(page, '−€162.00')).toBeVisible();
});

test('a taken slot shows the refusal on the grid', async ({
  openApp,
  player,
  region,
  field,
  slot,
}) => {
  await createPaidBooking(await createUser(region), field, slot);

  const page = await openApp(player, getCheckoutPath(field, slot));

  await expect(
    getVisibleText(page, 'Someone just took this slot'),
  ).toBeVisible();
  await expect(getSlotTile(page, '19:00, Booked')).toBeVisible();
});

test('a payment approved after another player took the slot is refunded', async ({
  checkoutPage: page,
  player,
  region,
  field,
  slot,
}) => {
  await openProcessorPage(page, player);
  await advanceClock(11 * 60);
  await createPaidBooking(await createUser(region), field, slot);
  await expect(getVisibleText(page, 'no longer held for you')).toBeVisible();

  await decideOnProcessorPage(page, 'Approve');

  await expect(
    getVisibleText(page, '€48.60 goes back to your card'),
  ).toBeVisible();
});

test("closing the processor's page after paying ends on the receipt, without a webhook", async ({
  checkoutPage: page,
  player,
}) => {
  const payment = await openProcessorPage(page, player);
  // Keeps the screen from learning the outcome before it closes.
  await page.route('**/refresh', route =>
    page.url().includes('/payments/')
      ? route.fulfill({ json: payment })
      : route.continue(),
  );
  await approveWithoutWebhook(payment);

  await page.goBack();

  await expect(getVisibleText(page, "You're booked")).toBeVisible();
});

test('an app killed before paying resumes the payment from Home', async ({
  checkoutPage,
  openApp,
  player,
}) => {
  await openProcessorPage(checkoutPage, player);
  await checkoutPage.close();

  const page = await openApp(player);
  await tapButton(page, 'Resume payment');
  await decideOnProcessorPage(page, 'Approve');

  await expect(getVisibleText(page, "You're booked")).toBeVisible();
});

test('an app killed after paying shows the booking as confirmed, without a webhook', async ({
  checkoutPage,
  openApp,
  player,
}) => {
  const payment = await openProcessorPage(checkoutPage, player);
  await checkoutPage.close();
  await approveWithoutWebhook(payment);

  const page = await openApp(player);

  await expect(getVisibleText(page, /^Confirmed$/).first()).toBeVisible();
  await expect(
    page.getByRole('button', { name: 'Resume payment' }),
  ).toHaveCount(0);
});

test('a hold that times out shows a spinner, then a retry', async ({
  openApp,
  player,
  field,
  slot,
}) => {
  const page = await openApp(player, `/fields/${field.id}`);
  await openSlotDay(page, slot);
  await getSlotTile(page, '19:00, €150.00').click();
  await page.route(`${API_URL}/bookings`, () => {}, { times: 1 });

  await tapButton(page, 'Continue');
  await expect(
    page.getByRole('progressbar', { name: 'Holding your slot' }),
  ).toBeVisible();
  await expect(getVisibleText(page, 'This is taking too long')).toBeVisible({
    timeout: 40000,
  });
  await tapButton(page, 'Try again');

  await expect(getVisibleText(page, /\d:\d\d left/)).toBeVisible();
});
