// Playwright runs files in alphabetical order on one worker, so this one finds the database empty.
import { callApi } from './support/api';
import {
  createAdmin,
  openBackOffice,
  openDialog,
  openSection,
} from './support/backOffice';
import { payDeposit } from './support/booking';
import { expect, test } from './support/fixtures';
import {
  choosePhoto,
  connectBank,
  fillComplexForm,
  readPitchImage,
} from './support/ownerSetup';
import { getVisibleText, tapButton, tapTab } from './support/screens';
import { signInThroughScreens, signUpThroughScreens } from './support/signUp';

const REGION_VALUES = {
  Name: 'First Region',
  City: 'Sevilla',
  Latitude: '37,39',
  Longitude: '-5.99',
  Currency: 'euro',
  'Time zone': 'Europe/Madrid',
};

async function createRegionThroughScreens(page) {
  await page.getByRole('link', { name: 'Set up a region' }).click();
  const dialog = await openDialog(page, 'New region');
  for (const [label, value] of Object.entries(REGION_VALUES)) {
    await dialog.getByLabel(label).fill(value);
  }
  await tapButton(dialog, 'Create region');
  // The refused form keeps the other values.
  await expect(dialog.getByRole('alert')).toContainText('currency code');
  await dialog.getByLabel('Currency').fill('eur');
  await tapButton(dialog, 'Create region');
  await expect(page.getByText('Region created.')).toBeVisible();
  return { name: REGION_VALUES.Name };
}

async function publishComplex(page) {
  await tapButton(page, 'Set up my complex');
  await fillComplexForm(page, 'Campo Triana');
  await tapButton(page, 'Save and continue');
  await connectBank(page);
  await tapButton(page, 'Continue');
  await tapButton(page, 'Add field');
  await page.getByLabel('Price per hour').fill('150');
  await tapButton(page, 'Save field');
  await tapButton(page, 'Add photos');
  await choosePhoto(page, readPitchImage('day'));
  await page.getByText('Cover', { exact: true }).waitFor();
  await tapButton(page, 'Back');
  for (const name of [
    'Keep one price',
    'I have none',
    'Publish',
    'Publish now',
  ]) {
    await tapButton(page, name);
  }
  await expect(getVisibleText(page, /^€0\.00$/)).toBeVisible();
}

test("an empty database leads through first admin, region and owner to a player's paid booking", async ({
  openApp,
}) => {
  test.slow();
  expect(await callApi('GET', '/regions')).toEqual({ items: [] });
  const earlyPage = await openApp(null);
  await signInThroughScreens(earlyPage, 'early@kickslot.test');
  await expect(earlyPage.getByText('Kickslot is not open yet')).toBeVisible();

  const adminPage = await openBackOffice(openApp, await createAdmin());
  const region = await createRegionThroughScreens(adminPage);

  const ownerPage = await openApp(null);
  await signUpThroughScreens(ownerPage, { region, role: 'owner' });
  await publishComplex(ownerPage);

  const playerPage = await openApp(null);
  const { email } = await signUpThroughScreens(playerPage, { region });
  await tapTab(playerPage, 'Fields');
  await playerPage
    .getByRole('button', { name: /^Book / })
    .last()
    .click();
  await payDeposit(playerPage);
  await expect(getVisibleText(playerPage, "You're booked")).toBeVisible();

  await openSection(adminPage, 'Payments');
  await adminPage.getByRole('searchbox').fill(email);
  await tapButton(adminPage, 'Search');
  await expect(
    adminPage.getByRole('row', { name: 'Campo Triana' }),
  ).toContainText(/Confirmed\s+€48\.60/);
});
