import { expect, test } from '../support/fixtures';
import { captureScreen } from './capture';

test('sign-in', async ({ openApp }) => {
  const page = await openApp(null);
  await expect(page.getByLabel('Email')).toBeVisible();
  await captureScreen(page, 'sign-in');
});
