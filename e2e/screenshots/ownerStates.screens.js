import { API_URL } from '../support/addresses';
import { expect, test } from '../support/fixtures';
import { captureScreen, signInDemoUser } from './capture';

const COMPLEX_DATA_PATTERN = `${API_URL}/owner/complexes/*/**`;

for (const tab of ['dashboard', 'schedule']) {
  test(`${tab} while loading and after an error`, async ({ openApp }) => {
    const page = await openApp(await signInDemoUser('carmen'), '/profile');

    await page.route(COMPLEX_DATA_PATTERN, () => {});
    await page.goto(`/owner/${tab}`);
    await expect(page.getByText('Arena Chamartín')).toBeVisible();
    await captureScreen(page, `${tab}-loading`);

    await page.route(COMPLEX_DATA_PATTERN, route => route.abort());
    await page.reload();
    await expect(page.getByText('Try again')).toBeVisible();
    await captureScreen(page, `${tab}-error`);
  });
}

test('schedule while offline', async ({ openApp }) => {
  const page = await openApp(await signInDemoUser('carmen'), '/owner/schedule');
  await expect(page.getByRole('radio').first()).toBeVisible();

  await page.context().setOffline(true);

  await expect(page.getByText(/^Saved /)).toBeVisible();
  await captureScreen(page, 'schedule-offline');
});
