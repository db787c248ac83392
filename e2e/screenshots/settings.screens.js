import { API_URL } from '../support/addresses';
import { signInUser } from '../support/api';
import { expect, test } from '../support/fixtures';
import { getVisibleText, tapButton } from '../support/screens';
import { captureScreen, signInDemoUser } from './capture';

test('settings', async ({ openApp }) => {
  const page = await openApp(await signInDemoUser('dani'), '/settings');
  await expect(page.getByRole('link', { name: 'Terms' })).toBeVisible();
  await captureScreen(page, 'settings');

  await tapButton(page, /^Region /);
  await captureScreen(page, 'settings-region');
  await tapButton(page, 'Close');

  await captureScreen(page, 'settings-account', {
    anchor: getVisibleText(page, /^Kickslot \d/),
  });
  await tapButton(page, /Sign out/);
  await captureScreen(page, 'settings-sign-out');
  await tapButton(page, 'Close');

  await tapButton(page, /^Notifications Push/);
  await page.getByRole('switch', { name: /^Reminders/ }).click();
  await captureScreen(page, 'settings-notifications');
  await page.getByRole('switch', { name: /^Reminders/ }).click();
});

test('reporting and blocking a player', async ({ openApp }) => {
  const dani = await signInDemoUser('dani');
  const marta = await signInDemoUser('marta');
  const page = await openApp(dani, `/players/${marta.id}`);
  await tapButton(page, /^Report player/);
  await page.getByRole('radio', { name: 'Something else' }).click();
  await tapButton(page, 'Send report');
  await expect(getVisibleText(page, "Tell us what's wrong.")).toBeVisible();
  await captureScreen(page, 'safety-report');
  await tapButton(page, 'Close');

  await tapButton(page, /^Block player/);
  await captureScreen(page, 'safety-block');
  await tapButton(page, 'Block');
  await captureScreen(page, 'safety-player-blocked', {
    anchor: getVisibleText(page, 'You blocked this'),
  });

  await page.goto('/settings/blocked-players');
  await expect(getVisibleText(page, '@marta')).toBeVisible();
  await captureScreen(page, 'safety-blocked-players');
  await tapButton(page, /^Unblock/);
  await expect(getVisibleText(page, 'Nobody is blocked')).toBeVisible();
  await captureScreen(page, 'safety-blocked-players-empty');
});

test('reporting a banner', async ({ openApp }) => {
  const page = await openApp(await signInDemoUser('dani'));
  await page.getByRole('button', { name: 'Report banner' }).waitFor();
  await captureScreen(page, 'safety-banner');
  await tapButton(page, 'Report banner');
  await captureScreen(page, 'safety-report-banner');
});

test('reporting a team', async ({ openApp }) => {
  const page = await openApp(await signInDemoUser('dani'), '/players');
  await page.getByRole('tab', { name: 'Teams' }).click();
  await getVisibleText(page, 'Río Rovers').click();
  await tapButton(page, 'Report team');
  await captureScreen(page, 'safety-report-team');
});

test("an owner's deletion with bookings to settle", async ({ openApp }) => {
  const page = await openApp(
    await signInDemoUser('carmen'),
    '/settings/delete-account',
  );
  await expect(getVisibleText(page, 'Settle these first')).toBeVisible();
  await captureScreen(page, 'deletion-blocked');
});

test("a player's deletion", async ({ openApp }) => {
  const player = await signInUser({
    email: 'leaving@kickslot.test',
    onboarded: true,
  });
  const page = await openApp(player, '/settings/delete-account');
  await expect(getVisibleText(page, 'What goes')).toBeVisible();
  await captureScreen(page, 'deletion');

  await tapButton(page, 'Email me a code');
  await page.getByLabel('6-digit code').fill('1234');
  await tapButton(page, 'Delete my account for good');
  await expect(getVisibleText(page, 'Enter the 6 digits')).toBeVisible();
  await captureScreen(page, 'deletion-code');
});

test('the deletion web page', async ({ page }) => {
  await page.goto(`${API_URL}/delete-account`);
  await captureScreen(page, 'deletion-web');

  await page.getByLabel('email').fill('leaving@kickslot.test');
  await tapButton(page, 'Send me a code');
  await page.getByLabel('6-digit code').fill('12');
  await tapButton(page, 'Delete my account for good');
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'deletion-web-code');
});
