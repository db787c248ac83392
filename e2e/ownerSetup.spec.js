import { createComplex, createUser } from './support/api';
import { payDeposit } from './support/booking';
import { expect, test } from './support/fixtures';
import {
  choosePhoto,
  connectBank,
  fillComplexForm,
  readPitchImage,
} from './support/ownerSetup';
import { getVisibleText, tapButton, tapTab } from './support/screens';
import { signUpThroughScreens } from './support/signUp';

const getRuleButtons = page => page.getByRole('button', { name: /^×/ });

async function saveRule(page, multiplier) {
  await page.getByLabel('Multiply the base price by').fill(multiplier);
  await tapButton(page, 'Save rule');
  await expect(page.getByRole('dialog')).toBeHidden();
}

test("a new owner goes from sign-up to a player's deposit in the dashboard", async ({
  openApp,
  region,
  player,
}) => {
  test.slow();
  const page = await openApp(null);
  await signUpThroughScreens(page, { region, role: 'owner' });
  await tapButton(page, 'Set up my complex');
  await fillComplexForm(page, 'Campo Sur');
  await tapButton(page, 'Save and continue');
  await connectBank(page);
  await tapButton(page, 'Continue');
  await tapButton(page, 'Add field');
  await page.getByLabel('Price per hour').fill('150,00');
  await tapButton(page, 'Save field');
  await tapButton(page, 'Add photos');
  await choosePhoto(page, readPitchImage('day'));
  await expect(page.getByText('Cover', { exact: true })).toBeVisible();
  await tapButton(page, 'Back');
  await tapButton(page, 'Keep one price');
  await tapButton(page, 'Open schedule');
  await expect(
    page.getByRole('tab', { name: 'Schedule', selected: true }),
  ).toBeVisible();
  await tapTab(page, 'Dashboard');
  await tapButton(page, 'Continue setup');
  await tapButton(page, 'I have none');
  await tapButton(page, 'Publish');
  await tapButton(page, 'Publish now');
  await expect(getVisibleText(page, /^€0\.00$/)).toBeVisible();

  const playerPage = await openApp(player, '/fields');
  await playerPage
    .getByRole('button', { name: /^Book / })
    .last()
    .click();
  await payDeposit(playerPage);

  // The 48.60 deposit, less the 12.00 management fee.
  await expect(getVisibleText(page, /^€36\.60$/)).toBeVisible();
});

test('an invalid complex form names the input and keeps what was typed', async ({
  openApp,
  owner,
}) => {
  const page = await openApp(owner);
  await tapButton(page, 'Set up my complex');
  await fillComplexForm(page, 'Campo Sur');
  await page.getByLabel('Deposit (%)').fill('5');

  await tapButton(page, 'Save and continue');

  await expect(page.getByRole('alert')).toContainText([
    'Enter 10 or more.',
    'Check the deposit.',
  ]);
  await expect(page.getByLabel('Complex name')).toHaveValue('Campo Sur');
});

test('price rules are added, reordered, edited and deleted', async ({
  openApp,
  owner,
  field,
}) => {
  const page = await openApp(owner, `/owner/fields/${field.id}/prices`);

  await tapButton(page, 'Add rule');
  await page.getByRole('checkbox', { name: 'Saturday' }).click();
  await page.getByLabel('Multiply the base price by').fill('4');
  await tapButton(page, 'Save rule');
  await expect(page.getByRole('alert')).toContainText('from 0.5 to 3');
  await saveRule(page, '1,25');
  await expect(getVisibleText(page, '€135 with fee')).toHaveCount(1);

  await tapButton(page, 'Move rule 2 up');
  await expect(getVisibleText(page, '€135 with fee')).toHaveCount(2);

  await getRuleButtons(page).first().click();
  await saveRule(page, '2');
  await expect(getVisibleText(page, '€216 with fee')).toHaveCount(2);

  await getRuleButtons(page).first().click();
  await tapButton(page, 'Delete rule');
  await expect(getRuleButtons(page)).toHaveText([/×1\.5 Weekends/]);
});

test("a rule saved over another device's change is refused", async ({
  openApp,
  owner,
  field,
}) => {
  const path = `/owner/fields/${field.id}/prices`;
  const page = await openApp(owner, path);
  await tapButton(page, 'Add rule');
  const otherPage = await openApp(owner, path);
  await tapButton(otherPage, 'Add rule');
  await saveRule(otherPage, '2');

  await page.getByLabel('Multiply the base price by').fill('3');
  await tapButton(page, 'Save rule');

  await expect(page.getByRole('alert')).toContainText('on another device');
  await tapButton(page, 'Close');
  await expect(getRuleButtons(page)).toHaveText([/×1\.5/, /×2/]);
});

test('photos are retried, reordered and removed', async ({
  openApp,
  owner,
  field,
}) => {
  const page = await openApp(owner, `/owner/fields/${field.id}/photos`);
  const listPhotos = async () =>
    (await owner.get(`/fields/${field.id}`)).photos;
  await page.route(
    '**/images',
    route =>
      route.fulfill({
        status: 503,
        headers: { 'Access-Control-Allow-Origin': '*' },
      }),
    { times: 1 },
  );

  await choosePhoto(page, readPitchImage('day'));
  await tapButton(page, 'Retry upload');
  await expect(page.getByText('Cover', { exact: true })).toBeVisible();
  await choosePhoto(page, readPitchImage('night'));
  await expect(page.getByText('Photo 2')).toBeVisible();
  const [dayPhoto, nightPhoto] = await listPhotos();

  await tapButton(page, 'Move photo 2 up');
  await expect.poll(listPhotos).toEqual([nightPhoto, dayPhoto]);
  await expect(
    page.getByRole('button', { name: 'Move photo 2 up' }),
  ).toBeEnabled();

  await tapButton(page, 'Remove photo 2');
  await tapButton(page, 'Remove');
  await expect.poll(listPhotos).toEqual([nightPhoto]);
});

test('a field is deactivated and reactivated', async ({
  openApp,
  owner,
  player,
  field,
}) => {
  const page = await openApp(owner, '/owner/fields');
  const countListedFields = async () =>
    (await player.get('/fields')).items.length;
  await tapButton(page, `Edit: ${field.name}`);

  await tapButton(page, 'Deactivate field');
  await tapButton(page, 'Deactivate');
  await expect.poll(countListedFields).toBe(0);

  await tapButton(page, 'Reactivate field');
  await expect.poll(countListedFields).toBe(1);
});

test('the chosen complex survives a restart, and can be edited', async ({
  openApp,
  owner,
}) => {
  await createComplex(owner);
  await createComplex(owner, { complex: { name: 'Campo Sur' } });
  const page = await openApp(owner, '/owner/fields');
  await tapButton(page, /^Fields, .*Change/);
  await page.getByRole('radio', { name: 'Campo Sur' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();

  await page.reload();
  await tapButton(page, /Complex details/);
  await expect(page.getByLabel('Complex name')).toHaveValue('Campo Sur');
  await page.getByLabel('Deposit (%)').fill('45');
  await tapButton(page, 'Save changes');

  await expect(getVisibleText(page, '45% deposit')).toBeVisible();
});

test("another owner's field is not available", async ({
  openApp,
  region,
  field,
}) => {
  const otherOwner = await createUser(region, { role: 'owner' });

  const page = await openApp(otherOwner, `/owner/fields/${field.id}/prices`);

  await expect(
    getVisibleText(page, "We couldn't find that field."),
  ).toBeVisible();
});
