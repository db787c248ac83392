import { readFile } from 'node:fs/promises';
import { API_URL } from './support/addresses';
import { createPaidBooking, createUser, findSaturdaySlot } from './support/api';
import { sendMessage } from './support/chat';
import { expect, test } from './support/fixtures';
import { getVisibleText, tapButton } from './support/screens';
import { readEmailCode } from './support/signUp';
import { createTeam } from './support/teams';

const LONG_PRESS = { delay: 700 };
const DARK_THEME_TEXT_COLOR = 'rgb(255, 255, 255)';

test('the theme and a muted notification kind survive a restart', async ({
  openApp,
  player,
}) => {
  const page = await openApp(player, '/profile');
  const chatSwitch = page.getByRole('switch', { name: /^Chat/ });
  await tapButton(page, 'Settings');
  await page.getByRole('radio', { name: 'Dark' }).click();
  await tapButton(page, /^Notifications Push/);
  await chatSwitch.click();
  await expect
    .poll(() => player.get('/me/notification-preferences'))
    .toEqual({ mutedKinds: ['chat'] });

  await page.reload();

  await expect(chatSwitch).not.toBeChecked();
  await expect(page.getByRole('switch', { name: /^Teams/ })).toBeChecked();
  await expect(
    page.getByRole('heading', { name: 'Notifications', exact: true }),
  ).toHaveCSS('color', DARK_THEME_TEXT_COLOR);
});

test("the export is a file with the player's account", async ({
  openApp,
  player,
}) => {
  const page = await openApp(player, '/settings');
  const downloadPromise = page.waitForEvent('download');

  await tapButton(page, /Export my data/);

  const content = await readFile(await (await downloadPromise).path(), 'utf8');
  expect(JSON.parse(content).account.email).toBe(player.email);
});

test('a player reports a message, blocks its sender and undoes the block', async ({
  openApp,
  region,
  player,
}) => {
  const sender = await createUser(region, { nickname: 'Marta' });
  const team = await createTeam(player, { members: [sender] });
  await sendMessage(await openApp(sender, `/chats/${team.id}`), 'Cheap boots');
  const page = await openApp(player, `/chats/${team.id}`);
  const message = getVisibleText(page, 'Cheap boots').first();

  await message.click(LONG_PRESS);
  await tapButton(page, 'Report message');
  await page.getByRole('radio', { name: 'Spam or scam' }).click();
  await tapButton(page, 'Send report');
  await expect(getVisibleText(page, 'will review your report')).toBeVisible();

  await message.click(LONG_PRESS);
  await tapButton(page, 'Block player');
  await tapButton(page, 'Block');
  await expect(getVisibleText(page, 'No messages yet')).toBeVisible();

  await page.goto('/settings');
  await tapButton(page, /Blocked players/);
  await tapButton(page, 'Unblock Marta');
  await expect(getVisibleText(page, 'Nobody is blocked')).toBeVisible();
  await page.goto(`/chats/${team.id}`);
  await expect(message).toBeVisible();
});

test('a player cancels their booking, then deletes their account', async ({
  openApp,
  player,
  field,
}) => {
  await createPaidBooking(player, field, await findSaturdaySlot(player, field));
  const page = await openApp(player, '/settings');
  await tapButton(page, /Delete my account/);
  await expect(
    page.getByRole('button', { name: 'Email me a code' }),
  ).toBeDisabled();

  await tapButton(page, /Cancel this booking, or let/);
  await tapButton(page, 'Cancel booking');
  await tapButton(page, 'Yes, cancel it');
  await tapButton(page, 'Back');
  await tapButton(page, 'Email me a code');
  await page
    .getByLabel('6-digit code')
    .fill(await readEmailCode(page, player.email));
  await tapButton(page, 'Delete my account for good');

  await expect(getVisibleText(page, 'Your account is deleted.')).toBeVisible();
  await expect(
    page.getByRole('button', { name: 'Send me a code' }),
  ).toBeVisible();
  await expect(player.get('/me')).rejects.toThrow('status=401');
});

test('the web page deletes an account without the app', async ({
  page,
  player,
}) => {
  await page.goto(`${API_URL}/delete-account`);
  await page.getByLabel('email').fill(player.email);
  await tapButton(page, 'Send me a code');
  await page
    .getByLabel('6-digit code')
    .fill(await readEmailCode(page, player.email));

  await tapButton(page, 'Delete my account for good');

  await expect(page.getByRole('heading')).toHaveText('Your account is deleted');
  await expect(player.get('/me')).rejects.toThrow('status=401');
});
