import { createUniqueName, signInUser } from '../support/api';
import { expect, test } from '../support/fixtures';
import { tapButton } from '../support/screens';
import { requestEmailCode } from '../support/signUp';
import { captureScreen } from './capture';

const createEmail = () => `${createUniqueName('alex')}@kickslot.test`;

test('sign-in', async ({ openApp }) => {
  const page = await openApp(null);
  await expect(page.getByRole('link', { name: 'Terms' })).toBeVisible();
  await captureScreen(page, 'sign-in');

  const code = await requestEmailCode(page, createEmail());
  await page.getByLabel('6-digit code').fill('482');
  await captureScreen(page, 'email-code');

  await page
    .getByLabel('6-digit code')
    .fill(code === '482913' ? '482914' : '482913');
  await expect(page.getByText("That code isn't right")).toBeVisible();
  await captureScreen(page, 'email-code-error');
});

test('onboarding', async ({ openApp }) => {
  const page = await openApp(await signInUser({ email: createEmail() }));
  await expect(page.getByText('Welcome to Kickslot')).toBeVisible();
  await captureScreen(page, 'onboarding-role');

  await tapButton(page, 'Continue');
  await expect(page.getByText('Choose your city.')).toBeVisible();
  await page.getByRole('radio').first().click();
  await captureScreen(page, 'onboarding-region');

  await tapButton(page, 'Continue');
  await page.getByLabel('Nickname').fill('Alex');
  await captureScreen(page, 'onboarding-profile');

  await tapButton(page, 'Create account');
  await expect(page.getByText('Accept the terms to continue.')).toBeVisible();
  await expect(page.getByText('Check the marked details')).toBeVisible();
  await captureScreen(page, 'onboarding-errors');

  await page.route('**/regions', route =>
    route.fulfill({ json: { items: [] } }),
  );
  await page.reload();
  await expect(page.getByText('Kickslot is not open yet')).toBeVisible();
  await captureScreen(page, 'onboarding-not-open');
});
