import { createUniqueName, createUser, signInUser } from './support/api';
import { createAdmin, openBackOffice, openSection } from './support/backOffice';
import { expect, test } from './support/fixtures';
import { createPlayedFixture } from './support/results';
import { getVisibleText, tapButton, tapTab } from './support/screens';
import { chooseRegion, submitProfileStep } from './support/signUp';

const getTableRow = (page, name) => page.getByRole('button', { name });

test('a result disputed in the app is decided in the back-office, and the table changes', async ({
  openApp,
  region,
  player,
  owner,
}) => {
  const opponent = await createUser(region, { nickname: 'Marta' });
  const { tournamentPath, matchPath } = await createPlayedFixture(owner, [
    player,
    opponent,
  ]);
  await player.post(`${matchPath}/result`, { homeScore: 0, awayScore: 0 });
  const page = await openApp(opponent, matchPath);
  await tapButton(page, 'Dispute');
  await tapButton(page, "Increase Marta's goals");
  await page.getByRole('textbox').fill('I scored <b>at the end</b>.');
  await tapButton(page, 'Send dispute');
  await expect(page.getByRole('textbox')).toBeHidden();
  await page.goto(tournamentPath);
  await expect(getTableRow(page, /Río Rovers, 0 points/)).toBeVisible();

  const adminPage = await openBackOffice(openApp, await createAdmin());
  await openSection(adminPage, 'Disputes');
  await adminPage.locator(`a[href$="${matchPath}"]`).click();
  await expect(
    adminPage.getByText('I scored <b>at the end</b>.'),
  ).toBeVisible();
  await expect(
    adminPage.getByRole('button', { name: 'Confirm 0–0' }),
  ).toBeVisible();
  await tapButton(adminPage, 'Confirm 0–1');

  await expect(adminPage.getByText('Dispute decided: 0–1.')).toBeVisible();
  await expect(getTableRow(page, /^1\. Río Rovers, 3 points/)).toBeVisible();
});

test('an admin who signs in to the app gets leagues and a profile', async ({
  openApp,
  region,
}) => {
  const page = await openApp(await signInUser({ email: await createAdmin() }));

  await chooseRegion(page, region);
  await tapButton(page, 'Continue');
  await submitProfileStep(page, {
    nickname: 'Ana',
    username: createUniqueName('admin'),
  });

  await expect(
    page.getByRole('button', { name: 'New tournament' }).first(),
  ).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Dashboard' })).toHaveCount(0);
  await tapTab(page, 'Profile');
  await expect(getVisibleText(page, /^Back-office$/)).toBeVisible();
});
