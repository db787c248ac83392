import { createPaidBooking, findSaturdaySlot } from '../support/api';
import { expect, test } from '../support/fixtures';
import { getVisibleText } from '../support/screens';
import { captureScreen, signInDemoUser } from './capture';

test('notifications', async ({ openApp, player, field }) => {
  const page = await openApp(player, '/notifications');
  await expect(getVisibleText(page, "You're all caught up")).toBeVisible();
  await captureScreen(page, 'notifications-empty');

  await createPaidBooking(player, field, await findSaturdaySlot(player, field));
  await expect(
    page.getByRole('button', { name: /Payment confirmed/ }),
  ).toBeVisible();
  await captureScreen(page, 'notifications');
});

test('a full inbox', async ({ openApp }) => {
  const page = await openApp(await signInDemoUser('dani'), '/notifications');
  await getVisibleText(page, / ago$|^just now$/)
    .first()
    .waitFor();
  await captureScreen(page, 'notifications-inbox');
});
