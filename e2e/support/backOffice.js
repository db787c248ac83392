import { API_URL } from './addresses';
import { createUniqueName } from './api';
import { tapButton } from './screens';
import { requestEmailCode } from './signUp';

export const DESKTOP_SIZE = { width: 1366, height: 900 };

/** Runs `kickslot create-admin` on the flows' database, and returns the admin's email. */
export async function createAdmin() {
  const { DATABASE_URL, runServerCommand } =
    await import('../../scripts/stack.mjs');
  const databaseUrl = new URL(DATABASE_URL);
  databaseUrl.pathname += '_e2e';
  const email = `${createUniqueName('admin')}@kickslot.test`;
  const { status, stderr } = runServerCommand(
    ['kickslot', 'create-admin', email, '--database-url', databaseUrl.href],
    { stdio: 'pipe' },
  );
  if (status !== 0) {
    throw new Error(`create-admin failed: status=${status}, stderr=${stderr}`);
  }
  return email;
}

export const openSignInPage = openApp =>
  openApp(null, `${API_URL}/admin`, { viewport: DESKTOP_SIZE });

export async function signInAdmin(page, email) {
  await page
    .getByLabel('6-digit code')
    .fill(await requestEmailCode(page, email));
  await tapButton(page, 'Sign in');
  await page.getByRole('heading', { name: 'Overview' }).waitFor();
}

export async function openBackOffice(openApp, email) {
  const page = await openSignInPage(openApp);
  await signInAdmin(page, email);
  return page;
}

export const openSection = (page, name) =>
  page.locator('aside').getByRole('link', { name }).click();

export async function openDialog(page, buttonName) {
  await page
    .getByRole('button', { name: buttonName, exact: true })
    .first()
    .click();
  return page.getByRole('dialog');
}
