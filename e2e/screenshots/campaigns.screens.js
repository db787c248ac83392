import { API_URL } from '../support/addresses';
import { createAdmin, openBackOffice, openDialog } from '../support/backOffice';
import { expect, test } from '../support/fixtures';
import { choosePhoto, readPitchImage } from '../support/ownerSetup';
import { getVisibleText, tapButton } from '../support/screens';
import { captureScreen, captureWithText, signInDemoUser } from './capture';

test('banner on Home', async ({ openApp }) => {
  const page = await openApp(await signInDemoUser('dani'));
  await expect(getVisibleText(page, 'Sponsored').first()).toBeVisible();
  await captureScreen(page, 'campaign-banner');
});

test('campaigns', async ({ openApp }) => {
  const page = await openApp(
    await signInDemoUser('carmen'),
    '/owner/campaigns',
  );
  await expect(getVisibleText(page, 'Paused')).toBeVisible();
  await captureScreen(page, 'campaigns');

  await tapButton(page, /^End: Weekday mornings/);
  await expect(getVisibleText(page, 'End this campaign?')).toBeVisible();
  await captureScreen(page, 'campaign-end');

  await tapButton(page, 'Not now');
  await tapButton(page, /^Edit: Weekday mornings/);
  await expect(page.getByLabel('Headline')).toBeVisible();
  await captureScreen(page, 'campaign-form');

  await captureScreen(page, 'campaign-form-dates', {
    anchor: page.getByLabel(/^Last day:/),
  });

  await tapButton(page, /^A tap opens/);
  await expect(page.getByRole('radio', { checked: true })).toBeVisible();
  await captureScreen(page, 'campaign-target');
});

test('first campaign', async ({ openApp, owner, field }) => {
  const page = await openApp(owner, '/owner/campaigns');
  await expect(getVisibleText(page, 'Fill your quiet hours')).toBeVisible();
  await captureScreen(page, 'campaigns-empty');

  await tapButton(page, 'Create a campaign');
  await expect(page.getByLabel(`A tap opens: ${field.name}`)).toBeVisible();
  await tapButton(page, 'Publish');
  await expect(getVisibleText(page, 'This is required.').first()).toBeVisible();
  await captureScreen(page, 'campaign-form-invalid');

  await page
    .getByLabel('Headline')
    .fill('Weekday mornings at half price in winter');
  await choosePhoto(page, readPitchImage('day'));
  await expect(getVisibleText(page, 'Change the photo')).toBeVisible();
  await tapButton(page, 'Save draft');
  await captureWithText(page, /^Draft$/, 'campaign-draft');

  const adminPage = await openBackOffice(openApp, await createAdmin());
  await adminPage.goto(`${API_URL}/admin/users/${owner.id}`);
  await tapButton(
    await openDialog(adminPage, 'Hide campaign'),
    'Hide campaign',
  );
  await captureWithText(page, 'Taken down', 'campaign-hidden');
});
