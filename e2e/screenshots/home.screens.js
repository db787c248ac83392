import { createUser } from '../support/api';
import { test } from '../support/fixtures';
import { getVisibleText } from '../support/screens';
import { captureScreen, captureWithText, signInDemoUser } from './capture';

test("Home's sections", async ({ openApp }) => {
  const page = await openApp(await signInDemoUser('dani'));
  await captureWithText(page, 'Next match', 'home-top');

  await captureScreen(page, 'home-middle', {
    anchor: getVisibleText(page, 'Challenges nearby'),
  });

  await captureScreen(page, 'home-bottom', {
    anchor: getVisibleText(page, 'Players nearby'),
  });

  await page.context().setOffline(true);
  await captureWithText(page, "You're offline", 'home-offline');
});

test('Home with a long nickname', async ({ openApp, region }) => {
  const nickname = 'Maximiliano-Alejandro de la Cruz';
  const page = await openApp(await createUser(region, { nickname }));
  await captureWithText(page, 'No bookings yet', 'home-long');
});
