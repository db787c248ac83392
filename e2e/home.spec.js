import { API_URL } from './support/addresses';
import { createPaidBooking, createUser, findSaturdaySlot } from './support/api';
import { expect, test } from './support/fixtures';
import { getVisibleText } from './support/screens';
import { createTeam } from './support/teams';

// What the app requests at launch, whichever screen it shows.
const LAUNCH_PATH_PATTERN = /^\/(config|me|me\/push-device|dev\/.*)$/;

async function listHomePaths(page) {
  const paths = await page.evaluate(() =>
    performance
      .getEntriesByType('resource')
      .filter(({ initiatorType }) => initiatorType === 'xmlhttprequest')
      .map(({ name }) => new URL(name).pathname),
  );
  return paths.filter(path => !LAUNCH_PATH_PATTERN.test(path));
}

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

  expect(await listHomePaths(page)).toEqual(['/home']);
});

test('a chat message updates the badges without reloading Home', async ({
  openApp,
  player,
  region,
}) => {
  const marta = await createUser(region, { nickname: 'Marta' });
  const team = await createTeam(player, { members: [marta] });
  const page = await openApp(marta);
  const frames = [];
  page.on('websocket', socket =>
    socket.on('framereceived', frame => frames.push(frame)),
  );
  await page.reload();
  await expect.poll(() => frames).not.toEqual([]);
  await expect.poll(() => listHomePaths(page)).toEqual(['/home']);

  await player.post(`/dev/chats/${team.id}/messages`, ['Saturday at seven?']);

  for (const name of ['Teams and chats, 1 new', 'Notifications, 1 new']) {
    await expect(page.getByRole('button', { name })).toBeVisible();
  }
  expect(new Set((await listHomePaths(page)).slice(1))).toEqual(
    new Set(['/home/unread-counts']),
  );
});
