import { createPaidBooking, findSaturdaySlot } from '../support/api';
import { expect, test } from '../support/fixtures';
import { getVisibleText } from '../support/screens';
import { captureScreen } from './capture';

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
