import { expect } from '@playwright/test';
import { readFileSync } from 'node:fs';
import { decideOnProcessorPage, tapButton } from './screens';

export async function fillComplexForm(page, name) {
  await page.getByLabel('Complex name').fill(name);
  await page.getByLabel('Phone', { exact: true }).fill('+34 910 111 222');
  await page.getByRole('checkbox', { name: 'Floodlights' }).click();
  await page.getByLabel('Address', { exact: true }).fill('Calle del Sur 1');
  await page.getByTestId('map').click();
}

export async function connectBank(page) {
  await tapButton(page, 'Connect account');
  await decideOnProcessorPage(page, 'Approve');
  await expect(page.getByText('Your bank is connected')).toBeVisible();
}

export async function choosePhoto(page, buffer) {
  const chooser = page.waitForEvent('filechooser');
  await tapButton(page, 'Choose photo');
  await (
    await chooser
  ).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
}

/** @param {'day'|'dusk'|'night'} name */
export const readPitchImage = name =>
  readFileSync(`assets/illustrations/pitch-${name}.jpg`);
