import { expect, test } from '../support/fixtures';
import {
  choosePhoto,
  fillComplexForm,
  readPitchImage,
} from '../support/ownerSetup';
import {
  decideOnProcessorPage,
  getVisibleText,
  tapButton,
} from '../support/screens';
import { captureScreen, signInDemoUser } from './capture';

async function captureWhenVisible(page, text, name) {
  await expect(getVisibleText(page, text).first()).toBeVisible();
  await captureScreen(page, `owner-${name}`);
}

test('complex form', async ({ openApp, owner }) => {
  const page = await openApp(owner, '/owner/fields');
  await captureWhenVisible(page, 'Fill your fields', 'first-run');

  await tapButton(page, 'Set up my complex');
  await tapButton(page, 'Save and continue');
  await captureWhenVisible(page, 'Check the name', 'complex-invalid');

  await fillComplexForm(page, 'Polideportivo Municipal Vallehermoso Sur');
  await captureWhenVisible(page, 'Tap the map', 'complex-location');

  await tapButton(page, /^Friday/);
  await tapButton(page, 'Increase Closes');
  await tapButton(page, 'Increase Closes');
  await captureWhenVisible(page, 'The next day', 'opening-hours');

  await tapButton(page, 'Apply hours');
  await tapButton(page, /^Time zone/);
  await page.getByLabel('Search time zones').fill('can');
  await captureWhenVisible(page, 'Canary', 'time-zone');

  await tapButton(page, 'Close');
  await page.getByLabel('Deposit (%)').fill('40');
  await captureWhenVisible(page, 'Payments', 'complex-hours');
});

test('checklist', async ({ openApp, owner }) => {
  const page = await openApp(owner, '/owner/fields');
  await tapButton(page, 'Set up my complex');
  await fillComplexForm(page, 'Campo Sur');
  await tapButton(page, 'Save and continue');
  await captureWhenVisible(page, 'Complex setup', 'checklist');

  await tapButton(page, 'Connect account');
  await decideOnProcessorPage(page, 'Decline');
  await captureWhenVisible(page, "wasn't verified", 'payout-rejected');

  await tapButton(page, 'Try again');
  await decideOnProcessorPage(page, 'Approve');
  await captureWhenVisible(page, 'Your bank is connected', 'payout-verified');

  await tapButton(page, 'Continue');
  await tapButton(page, 'Add field');
  await page.getByLabel('Price per hour').fill('1,234');
  await tapButton(page, 'Save field');
  await captureWhenVisible(page, 'ambiguous', 'field-invalid');

  await page.getByLabel('Price per hour').fill('45,50');
  await tapButton(page, 'Save field');
  await tapButton(page, 'Publish');
  await captureWhenVisible(page, 'Your schedule is empty', 'publish');

  await tapButton(page, 'Not now');
  await tapButton(page, 'Back');
  await captureWhenVisible(page, 'Continue setup', 'fields-draft');
});

test('photos', async ({ openApp, owner, field }) => {
  const page = await openApp(owner, `/owner/fields/${field.id}/photos`);
  await choosePhoto(page, Buffer.from('not an image'));
  await captureWhenVisible(page, "couldn't read", 'photos-refused');

  await choosePhoto(page, readPitchImage('day'));
  await expect(page.getByText('Cover', { exact: true })).toBeVisible();
  await choosePhoto(page, readPitchImage('night'));
  await captureWhenVisible(page, 'Photo 2', 'photos');
});

test('fields and prices', async ({ openApp }) => {
  const page = await openApp(await signInDemoUser('carmen'), '/owner/fields');
  await captureWhenVisible(page, 'base per hour', 'fields');

  await tapButton(page, /^Fields, .*Change/);
  await captureWhenVisible(page, 'Your complexes', 'complex-chooser');

  await tapButton(page, 'Close');
  await tapButton(page, 'Prices: Field 1');
  await captureWhenVisible(page, 'with fee', 'prices');

  await getVisibleText(page, 'with fee').last().scrollIntoViewIfNeeded();
  await captureScreen(page, 'owner-prices-week');

  await page.getByRole('button', { name: /^×/ }).first().click();
  await captureWhenVisible(page, 'Edit rule', 'price-rule');

  await tapButton(page, 'Close');
  await tapButton(page, /Base price per hour/);
  await captureWhenVisible(page, 'Deactivate field', 'field-edit');
});
