import { expect, test } from '../support/fixtures';
import { tapButton } from '../support/screens';
import { captureScreen, signInDemoUser } from './capture';

test("a player's profile", async ({ openApp }) => {
  const page = await openApp(await signInDemoUser('dani'), '/profile');
  await expect(page.getByText('Medals')).toBeVisible();
  await captureScreen(page, 'profile-player');

  await page.getByText('Madrid City League').scrollIntoViewIfNeeded();
  await captureScreen(page, 'profile-history');

  await tapButton(page, /^Streak/);
  await captureScreen(page, 'profile-medals');
  await tapButton(page, 'Close');

  await tapButton(page, 'Edit profile');
  await captureScreen(page, 'profile-edit');
});

test("an owner's profile", async ({ openApp }) => {
  const page = await openApp(await signInDemoUser('carmen'), '/profile');
  await expect(page.getByRole('button', { name: 'Settings' })).toBeVisible();
  await captureScreen(page, 'profile-owner');
});
