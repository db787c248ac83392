import { expect, test } from '../support/fixtures';
import { tapButton } from '../support/screens';
import { captureScreen, signInDemoUser } from './capture';

const SHEET_BUTTONS = {
  'profile-nickname': 'Edit nickname',
  'profile-region': /Region /,
  'profile-sign-out': /Sign out/,
};

test("a player's profile", async ({ openApp }) => {
  const page = await openApp(await signInDemoUser('dani'), '/profile');
  await expect(page.getByRole('link', { name: 'Terms' })).toBeVisible();
  await captureScreen(page, 'profile-player');

  for (const [screenName, buttonName] of Object.entries(SHEET_BUTTONS)) {
    await tapButton(page, buttonName);
    await captureScreen(page, screenName);
    await tapButton(page, 'Close');
  }
});

test("an owner's profile", async ({ openApp }) => {
  const page = await openApp(await signInDemoUser('carmen'), '/profile');
  await expect(page.getByRole('link', { name: 'Terms' })).toBeVisible();
  await captureScreen(page, 'profile-owner');
});
