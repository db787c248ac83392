import {
  createPaidBooking,
  createUser,
  findSaturdaySlot,
} from '../support/api';
import { getSlotTile, openSlotDay } from '../support/booking';
import { expect, test } from '../support/fixtures';
import { getVisibleText, tapButton, tapTab } from '../support/screens';
import { captureWithText, signInDemoUser } from './capture';
import { captureAtText } from './textAnchor';

test('slot alerts and own slots', async ({
  openApp,
  player,
  region,
  field,
}) => {
  const booker = await createUser(region);
  const findSlot = time => findSaturdaySlot(player, field, time);
  await createPaidBooking(booker, field, await findSlot('19:00'));
  await createPaidBooking(booker, field, await findSlot('20:00'));
  await createPaidBooking(player, field, await findSlot('17:00'));
  const slot = await findSlot('22:00');
  await player.post('/bookings', {
    fieldId: field.id,
    start: slot.start,
    end: slot.end,
  });
  const page = await openApp(player, `/fields/${field.id}`);
  await tapButton(page, 'Add to favourites');
  await openSlotDay(page, slot);
  await tapButton(page, '19:00, Booked');
  await captureWithText(page, 'This time is booked', 'slot-alert-create');
  await tapButton(page, 'Tell me if it frees up');
  await expect(page.getByRole('dialog')).toBeHidden();
  await captureAtText(page, 'Alert on', 'slot-alert-grid');
  await getSlotTile(page, '19:00, Alert on').click();
  await captureWithText(page, 'Your alert is on', 'slot-alert-on');
});

test('favourites', async ({ openApp, player }) => {
  for (const [user, text, name] of [
    [await signInDemoUser('dani'), '2 fields', 'favourites'],
    [player, 'No favourites yet', 'favourites-empty'],
  ]) {
    const page = await openApp(user);
    await tapTab(page, 'Fields');
    await page.getByRole('checkbox', { name: 'Favourites' }).click();
    await captureWithText(page, text, name);
  }
});

test('book again', async ({ openApp }) => {
  const page = await openApp(await signInDemoUser('dani'), '/bookings');
  await tapTab(page, 'Past');
  const buttons = page.getByRole('button', { name: 'Book again' });
  for (const index of [0, 1]) {
    await buttons.nth(index).click();
    await captureWithText(
      page,
      'See all times',
      `book-again-offer-${index + 1}`,
    );
    await tapButton(page, 'Close');
  }
});

test('calendar', async ({ openApp, player, field }) => {
  const booking = await createPaidBooking(
    player,
    field,
    await findSaturdaySlot(player, field),
  );
  const page = await openApp(player, `/bookings/${booking.id}`);
  await getVisibleText(page, 'See the match and line-up').click();
  await tapButton(page, 'Add to calendar');
  await captureWithText(page, 'Google Calendar', 'calendar-sheet');
  await tapButton(page, /Subscribe to all my matches/);
  await captureWithText(page, 'Create my private link', 'calendar-off');
  await tapButton(page, 'Create my private link');
  await captureWithText(page, 'Subscribe in', 'calendar-on');
  await tapButton(page, 'Turn off the link');
  await captureWithText(page, 'Yes, turn it off', 'calendar-revoke');
});
