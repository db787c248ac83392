import { expect } from '@playwright/test';

export const tapButton = (page, name) =>
  page.getByRole('button', { name, exact: typeof name === 'string' }).click();

export const tapTab = (page, name) =>
  page.getByRole('tab', { name, exact: true }).click();

/** Screens under the current one stay in the page, hidden. */
export const getVisibleText = (page, text) =>
  page.getByText(text).filter({ visible: true });

export const expectText = (page, text) =>
  expect(getVisibleText(page, text).first()).toBeVisible();

/** @param {'Approve'|'Decline'} decision */
export const decideOnProcessorPage = (page, decision) =>
  page.frameLocator('iframe').getByRole('button', { name: decision }).click();
