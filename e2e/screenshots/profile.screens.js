import { expect, test } from '../support/fixtures';
import { tapButton } from '../support/screens';
import { captureScreen, signInDemoUser } from './capture';

test("a player's profile", async ({ openApp }) => {
  const page = await openApp(await signInDemoUser('dani'), '/profile');
  await expect(page.getByRole('button', { name: 'Settings' })).toBeVisible();
  await captureScreen(page, 'profile-player');

  await tapButton(page, 'Edit nickname');
  await captureScreen(page, 'profile-nickname');
});

test("an owner's profile", async ({ openApp }) => {
  const page = await openApp(await signInDemoUser('carmen'), '/profile');
  await expect(page.getByRole('button', { name: 'Settings' })).toBeVisible();
  await captureScreen(page, 'profile-owner');
});
