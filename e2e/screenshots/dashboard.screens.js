import { expect, test } from '../support/fixtures';
import { getVisibleText, tapButton } from '../support/screens';
import { captureScreen, signInDemoUser } from './capture';

test('dashboard and settlement', async ({ openApp }) => {
  const page = await openApp(await signInDemoUser('carmen'));
  await expect(getVisibleText(page, /hours booked/)).toBeVisible();
  await captureScreen(page, 'dashboard');

  await page.getByRole('radio').nth(10).click();
  await expect(getVisibleText(page, /hours booked/)).toBeVisible();
  await captureScreen(page, 'dashboard-previous-month');

  await captureScreen(page, 'dashboard-today', {
    anchor: getVisibleText(page, /^Occupancy in/),
  });
  await captureScreen(page, 'dashboard-occupancy', {
    anchor: getVisibleText(page, /^All fields/),
  });

  await tapButton(page, /^Settlement/);
  await expect(getVisibleText(page, 'Net revenue')).toBeVisible();
  await captureScreen(page, 'settlement');
  await captureScreen(page, 'settlement-lines', {
    anchor: getVisibleText(page, / paid on /).nth(1),
  });
});

test('dashboard and settlement without bookings', async ({
  openApp,
  owner,
  field,
}) => {
  const page = await openApp(owner);
  await expect(getVisibleText(page, field.complex.name)).toBeVisible();
  await expect(getVisibleText(page, /No bookings today/)).toBeVisible();
  await captureScreen(page, 'dashboard-empty');

  await tapButton(page, /^Settlement/);
  await expect(getVisibleText(page, /^No payments in/)).toBeVisible();
  await captureScreen(page, 'settlement-empty');
});
