import { API_URL } from '../support/addresses';
import {
  DESKTOP_SIZE,
  openDialog,
  openSection,
  openSignInPage,
  signInAdmin,
} from '../support/backOffice';
import { test } from '../support/fixtures';
import { tapButton } from '../support/screens';
import { checkAccessibility } from './accessibility';

// An admin's Profile tab opens the back-office in the phone's browser.
const PHONE_SIZE = { width: 390, height: 844 };
const TRANSITION_MS = 200;

// The section, the link to follow in its list, and the dialog to open there.
const PAGES = [
  ['dispute', 'Disputes', / vs /],
  ['report', 'Reports', 'Review', 'Hide message'],
  ['payment', 'Payments', /^\w{5}-\w{5}$/],
  ['user', 'Users', /^Carmen$/, 'Suspend user', '?tab=owners'],
  ['complex', 'Complexes', /Arena/],
  ['team', 'Teams', /Veteranos/, 'Hand over'],
  ['tournament', 'Tournaments', /League/, 'Edit'],
  ['region', 'Regions', null, 'Edit'],
  ['audit-log', 'Audit log'],
];

/** Saves the whole page on a phone and in both themes on a desktop, and checks each with axe. */
async function capturePage(page, name) {
  await page.waitForLoadState();
  const hasOpenDialog = await page.getByRole('dialog').isVisible();
  for (const [size, colorScheme] of [
    [PHONE_SIZE, 'light'],
    [DESKTOP_SIZE, 'dark'],
    [DESKTOP_SIZE, 'light'],
  ]) {
    const fileName = `${size.width}x${size.height}/admin-${name}-${colorScheme}`;
    await page.setViewportSize(size);
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(TRANSITION_MS);
    await page.screenshot({
      fullPage: !hasOpenDialog,
      path: `build/screenshots/${fileName}.png`,
    });
    await checkAccessibility(page, fileName);
  }
}

async function followLink(page, name) {
  const link = page.locator('.page-body').getByRole('link', { name }).first();
  await page.goto(API_URL + (await link.getAttribute('href')));
}

test('the back-office', async ({ openApp }) => {
  const page = await openSignInPage(openApp);
  await capturePage(page, 'sign-in');
  await signInAdmin(page, 'admin@kickslot.test');
  await capturePage(page, 'overview');

  for (const [name, section, linkName, dialogName, query] of PAGES) {
    await openSection(page, section);
    await capturePage(page, `${name}-list`);
    if (query) {
      await page.goto(page.url() + query);
    }
    if (linkName) {
      await followLink(page, linkName);
      await capturePage(page, name);
    }
    if (dialogName) {
      const dialog = await openDialog(page, dialogName);
      await capturePage(page, `${name}-dialog`);
      await tapButton(dialog, 'Cancel');
    }
  }

  await page.goto(`${API_URL}/admin/payments?search=dani@kickslot.test`);
  await capturePage(page, 'payment-search');
  await followLink(page, /^\w{5}-\w{5}$/);
  const dialog = await openDialog(page, 'Refund');
  await tapButton(dialog, 'Send refund');
  await dialog.getByRole('alert').waitFor();
  await capturePage(page, 'refund-refused');
  await tapButton(dialog, 'Cancel');

  await openSection(page, 'Tournaments');
  await page
    .getByRole('row', { name: 'Draft' })
    .getByRole('link')
    .first()
    .click();
  await capturePage(page, 'tournament-draft');

  await openSection(page, 'Tournaments');
  await followLink(page, /City League/);
  await page.goto(`${page.url()}?round=1`);
  await followLink(page, / vs /);
  await capturePage(page, 'fixture');

  for (const [index, kind] of [
    [1, 'player'],
    [2, 'banner'],
  ]) {
    await openSection(page, 'Reports');
    await page.getByRole('link', { name: 'Review' }).nth(index).click();
    await capturePage(page, `report-${kind}`);
  }

  await page.goto(`${API_URL}/admin/missing`);
  await capturePage(page, 'not-found');
});
