import { API_URL } from './support/addresses';
import { createPaidBooking, findSaturdaySlot } from './support/api';
import { expect, test } from './support/fixtures';
import { getVisibleText } from './support/screens';

// What the app requests at launch, whichever screen it shows.
const LAUNCH_PATH_PATTERN = /^\/(config|me|me\/push-device|dev\/.*)$/;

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

test('Home loads in one request', async ({ openApp, player, field }) => {
  await createPaidBooking(player, field, await findSaturdaySlot(player, field));
  const page = await openApp(player);
  await expect(getVisibleText(page, 'Next match')).toBeVisible();

  const paths = await page.evaluate(() =>
    performance
      .getEntriesByType('resource')
      .filter(({ initiatorType }) => initiatorType === 'xmlhttprequest')
      .map(({ name }) => new URL(name).pathname),
  );

  const homePaths = paths.filter(path => !LAUNCH_PATH_PATTERN.test(path));
  expect(homePaths).toEqual(['/home']);
});
