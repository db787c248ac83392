import { API_URL } from './support/addresses';
import { createPaidBooking, findSaturdaySlot } from './support/api';
import { expect, test } from './support/fixtures';
import { getVisibleText } from './support/screens';

test('a warm start paints Home before any response', async ({
  openApp,
  player,
  field,
}) => {
  await createPaidBooking(player, field, await findSaturdaySlot(player, field));
  const page = await openApp(player);
  await page.waitForFunction(() =>
    Object.values(localStorage).join().includes('upcomingBookings'),
  );
  await page.route(`${API_URL}/**`, () => {});

  await page.reload();

  await expect(getVisibleText(page, field.name).first()).toBeVisible();
});
