import {
  addDaysToDate,
  formatDate,
  formatTime,
  getDatePart,
} from '../src/utils/time';
import {
  createComplex,
  createPaidBooking,
  createUser,
  findSaturdaySlot,
} from './support/api';
import { getSlotTile, openSlotDay, payDeposit } from './support/booking';
import { expect, test } from './support/fixtures';
import { createPastBooking } from './support/rebooking';
import { getVisibleText, tapButton, tapTab } from './support/screens';

test('an alert on a booked slot opens checkout after a cancellation', async ({
  openApp,
  player,
  region,
  field,
}) => {
  const slot = await findSaturdaySlot(player, field);
  const booker = await createUser(region);
  const booking = await createPaidBooking(booker, field, slot);
  const page = await openApp(player, `/fields/${field.id}`);
  await openSlotDay(page, slot);
  await tapButton(page, '19:00, Booked');
  await tapButton(page, 'Tell me if it frees up');
  await tapButton(page, '19:00, Alert on');
  await tapButton(page, 'Turn off the alert');
  await tapButton(page, '19:00, Booked');
  await tapButton(page, 'Tell me if it frees up');
  await expect(getSlotTile(page, '19:00, Alert on')).toBeVisible();

  await booker.post(`/bookings/${booking.id}/cancel`, {});
  await page.goto('/notifications');
  await getVisibleText(page, 'A slot you wanted is free').last().click();
  await payDeposit(page);

  await expect(getVisibleText(page, "You're booked")).toBeVisible();
});

test('the holder resumes an interrupted checkout from the grid', async ({
  openApp,
  player,
  field,
}) => {
  const slot = await findSaturdaySlot(player, field);
  const { start, end } = slot;
  const hold = await player.post('/bookings', {
    fieldId: field.id,
    start,
    end,
  });
  const page = await openApp(player, `/fields/${field.id}`);
  await openSlotDay(page, slot);

  await tapButton(page, '19:00, Your hold');
  await payDeposit(page);

  await expect(getVisibleText(page, "You're booked")).toBeVisible();
  expect((await player.get(`/bookings/${hold.id}`)).status).toBe('confirmed');
});

test('a past booking is booked again for next week', async ({
  openApp,
  player,
  field,
}) => {
  const { start } = await createPastBooking(player, field);
  const nextDate = addDaysToDate(getDatePart(start), 7);
  const page = await openApp(player, '/bookings');
  await tapTab(page, 'Past');

  await tapButton(page, 'Book again');
  await tapButton(page, 'Continue to checkout');
  await payDeposit(page);

  await expect(getVisibleText(page, "You're booked")).toBeVisible();
  await expect(
    getVisibleText(
      page,
      `${formatDate(nextDate)} · ${formatTime(start)}`,
    ).first(),
  ).toBeVisible();
});

test('the favourites filter shows the fields with a heart', async ({
  openApp,
  player,
  owner,
}) => {
  await createComplex(owner, {
    fields: [{ name: 'Upper' }, { name: 'Lower' }],
  });
  const page = await openApp(player);
  await tapTab(page, 'Fields');
  await getVisibleText(page, 'Upper').click();
  await tapButton(page, 'Add to favourites');
  await tapButton(page, 'Back');

  await page.getByRole('checkbox', { name: 'Favourites' }).click();

  await expect(getVisibleText(page, '1 field, nearest first')).toBeVisible();
  await expect(getVisibleText(page, 'Upper')).toBeVisible();
});

test('a match is added to a calendar, and the subscription is revoked', async ({
  openApp,
  player,
  field,
}) => {
  const booking = await createPaidBooking(
    player,
    field,
    await findSaturdaySlot(player, field),
  );
  const page = await openApp(player, `/bookings/${booking.id}`);
  await getVisibleText(page, 'See the match and line-up').click();
  await tapButton(page, 'Add to calendar');
  const fileResponse = page
    .context()
    .waitForEvent('response', response => response.url().includes('match.ics'));
  await tapButton(page, 'Another calendar app');
  expect((await fileResponse).headers()['content-type']).toContain(
    'text/calendar',
  );

  await tapButton(page, /Subscribe to all my matches/);
  await tapButton(page, 'Create my private link');
  await tapButton(page, 'Turn off the link');
  const { feedUrl } = (await player.get('/me/calendar-subscription')).links;
  expect(await (await fetch(feedUrl)).text()).toContain('BEGIN:VEVENT');
  await tapButton(page, 'Yes, turn it off');

  await expect(getVisibleText(page, 'Create my private link')).toBeVisible();
  expect((await fetch(feedUrl)).status).toBe(404);
});
