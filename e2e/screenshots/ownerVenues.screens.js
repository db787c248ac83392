import { createComplex } from '../support/api';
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
import { captureScreen, captureWithText, signInDemoUser } from './capture';

test('complex form', async ({ openApp, owner }) => {
  const page = await openApp(owner, '/owner/fields');
  await captureWithText(page, 'Fill your fields', 'owner-first-run');

  await tapButton(page, 'Set up my complex');
  await tapButton(page, 'Save and continue');
  await captureWithText(page, 'Check the name', 'owner-complex-invalid');

  await fillComplexForm(page, 'Polideportivo Municipal Vallehermoso Sur');
  await captureWithText(page, 'tap the map', 'owner-complex-location');

  await tapButton(page, /^Friday/);
  await tapButton(page, 'Increase Closes');
  await tapButton(page, 'Increase Closes');
  await captureWithText(page, 'The next day', 'owner-opening-hours');

  await tapButton(page, 'Apply hours');
  await tapButton(page, /^Time zone/);
  await page.getByLabel('Search time zones').fill('can');
  await captureWithText(page, 'Canary', 'owner-time-zone');

  await tapButton(page, 'Close');
  await page.getByLabel('Deposit (%)').fill('40');
  await captureWithText(page, 'Payments', 'owner-complex-hours');
});

test('checklist', async ({ openApp, owner }) => {
  const page = await openApp(owner, '/owner/fields');
  await tapButton(page, 'Set up my complex');
  await fillComplexForm(page, 'Campo Sur');
  await tapButton(page, 'Save and continue');
  await captureWithText(page, 'Complex setup', 'owner-checklist');

  await tapButton(page, 'Connect account');
  await decideOnProcessorPage(page, 'Decline');
  await captureWithText(page, "wasn't verified", 'owner-payout-rejected');

  await tapButton(page, 'Try again');
  await decideOnProcessorPage(page, 'Approve');
  await captureWithText(
    page,
    'Your bank is connected',
    'owner-payout-verified',
  );

  await tapButton(page, 'Continue');
  await tapButton(page, 'Add field');
  await page.getByLabel('Price per hour').fill('1,234');
  await tapButton(page, 'Save field');
  await captureWithText(page, 'ambiguous', 'owner-field-invalid');

  await page.getByLabel('Price per hour').fill('45,50');
  await tapButton(page, 'Save field');
  await tapButton(page, 'Publish');
  await captureWithText(page, 'Your schedule is empty', 'owner-publish');

  await tapButton(page, 'Not now');
  await tapButton(page, 'Back');
  await captureWithText(page, 'Continue setup', 'owner-fields-draft');
});

test('photos', async ({ openApp, owner, field }) => {
  const page = await openApp(owner, `/owner/fields/${field.id}/photos`);
  await choosePhoto(page, Buffer.from('not an image'));
  await captureWithText(page, "couldn't read", 'owner-photos-refused');

  await choosePhoto(page, readPitchImage('day'));
  await expect(page.getByText('Cover', { exact: true })).toBeVisible();
  await choosePhoto(page, readPitchImage('night'));
  await captureWithText(page, 'Photo 2', 'owner-photos');
});

test('long names', async ({ openApp, owner }) => {
  await createComplex(owner, {
    complex: { name: 'Polideportivo Municipal Vallehermoso Sur' },
    fields: [{ name: 'Campo Central Presidente Santiago Martín' }],
  });
  const page = await openApp(owner, '/owner/fields');
  await tapButton(page, /^Edit: /);
  await tapButton(page, 'Deactivate field');
  await captureWithText(page, 'nobody is refunded', 'owner-field-deactivate');

  await tapButton(page, 'Deactivate');
  await expect(page.getByRole('dialog')).toBeHidden();
  await tapButton(page, 'Back');
  await captureWithText(page, /^Inactive$/, 'owner-fields-long-names');
});

test('fields and prices', async ({ openApp }) => {
  const page = await openApp(await signInDemoUser('carmen'), '/owner/fields');
  await captureWithText(page, 'The Meadow', 'owner-fields');

  await tapButton(page, /^Fields, .*Change/);
  await captureWithText(page, 'Your complexes', 'owner-complex-chooser');

  await tapButton(page, 'Close');
  await tapButton(page, 'Prices: Field 1');
  await captureWithText(page, 'with fee', 'owner-prices');

  await captureScreen(page, 'owner-prices-week', {
    anchor: getVisibleText(page, 'with fee').last(),
  });

  await page.getByRole('button', { name: /^×/ }).first().click();
  await captureWithText(page, 'Edit rule', 'owner-price-rule');

  await tapButton(page, 'Close');
  await tapButton(page, /Base price per hour/);
  await captureWithText(page, 'Deactivate field', 'owner-field-edit');
});

test('suspended complex', async ({ openApp, owner }) => {
  await createComplex(owner, {
    complex: { suspended_at: new Date().toISOString() },
  });
  const page = await openApp(owner, '/owner/fields');
  await captureWithText(page, 'has suspended', 'owner-fields-suspended');

  await tapButton(page, /^Setup and publishing/);
  await captureWithText(page, 'Complex setup', 'owner-checklist-suspended');
});
