import {
  advanceClock,
  createComplex,
  createRegion,
  createUniqueName,
  createUser,
} from './support/api';
import { expect, test } from './support/fixtures';
import { getVisibleText, tapButton, tapTab } from './support/screens';
import { createTeam } from './support/teams';

// The rounds are suggested a week apart, from tomorrow.
const SEASON_SECONDS = 17 * 24 * 3600;

async function addGhostTeam(page, name) {
  await tapButton(page, /Add a team by name/);
  await page.getByLabel('Team name').fill(name);
  await tapButton(page, 'Add team');
  await expect(page.getByLabel(`Remove ${name}`)).toBeVisible();
  await expect(page.getByLabel('Team name')).toBeHidden();
}

async function scheduleRound(page, roundNumber) {
  const scheduleButton = page.getByLabel(`Schedule: Round ${roundNumber}`);
  await scheduleButton.click();
  await tapButton(page, 'Reserve slots');
  await expect(page.getByRole('tab', { name: 'Fixtures' })).toBeVisible();
  await expect(scheduleButton).toBeHidden();
}

/** Enters the first due result: 1–0 to the first of `rankedNames` that plays in it. */
async function enterNextResult(page, rankedNames) {
  const fixtures = page.getByRole('button', { name: /Result due/ });
  const dueCount = await fixtures.count();
  const text = await fixtures.first().innerText();
  const winnerName = rankedNames.find(name => text.includes(name));
  await fixtures.first().click();
  await tapButton(page, 'Enter the result');
  await tapButton(page, `Increase ${winnerName} score`);
  if (winnerName === 'North Wolves') {
    await page.getByRole('tab', { name: winnerName }).click();
    await tapButton(page, "Increase Dani's goals");
  }
  await tapButton(page, 'Confirm result');
  await expect(getVisibleText(page, 'Correct the result')).toBeVisible();
  await tapButton(page, 'Back');
  await expect(fixtures).toHaveCount(dueCount - 1);
}

test('a 4-team league runs from creation to celebration', async ({
  openApp,
}) => {
  const region = await createRegion({ city: createUniqueName('City') });
  const owner = await createUser(region, { nickname: 'Carmen', role: 'owner' });
  const captain = await createUser(region);
  await createComplex(owner);
  await createTeam(captain);
  const ghostNames = ['Old Boots', 'Canal United', 'Los Pinos'];

  const ownerPage = await openApp(owner, '/leagues');
  await tapButton(ownerPage, 'New tournament');
  await ownerPage.getByLabel('Name', { exact: true }).fill('Winter League');
  await tapButton(ownerPage, 'Open for entry');
  for (const name of ghostNames) {
    await addGhostTeam(ownerPage, name);
  }

  const captainPage = await openApp(captain, '/leagues');
  await tapButton(captainPage, /Winter League/);
  await tapButton(captainPage, 'Ask to enter: North Wolves');
  await tapButton(ownerPage, 'Admit North Wolves');
  await expect(getVisibleText(captainPage, "You're in ·")).toBeVisible();
  await tapButton(captainPage, 'Back');
  await tapTab(captainPage, 'Home');

  await tapButton(ownerPage, 'Generate fixtures');
  await tapButton(ownerPage, 'Start tournament');
  await tapTab(ownerPage, 'Fixtures');
  for (const roundNumber of [1, 2, 3]) {
    await scheduleRound(ownerPage, roundNumber);
  }

  await advanceClock(SEASON_SECONDS);
  await ownerPage.reload();
  await tapTab(ownerPage, 'Fixtures');
  await expect(getVisibleText(ownerPage, 'Result due')).toHaveCount(6);
  for (let index = 0; index < 6; index++) {
    await enterNextResult(ownerPage, ['North Wolves', ...ghostNames]);
  }
  await tapButton(ownerPage, 'Finish tournament');
  await tapButton(ownerPage, 'Finish and celebrate');

  await expect(getVisibleText(captainPage, 'Dani · 3 goals')).toBeVisible();
  await expect(getVisibleText(captainPage, 'Old Boots')).toBeVisible();
  const download = captainPage.waitForEvent('download');
  await tapButton(captainPage, 'Share');
  expect((await download).suggestedFilename()).toBe('kickslot-champions.png');
  await tapButton(captainPage, 'Final table');
  const firstRow = captainPage.getByLabel(/^1\. North Wolves, 9 points/);
  await expect(firstRow).toBeVisible();
  expect(await captain.get('/home')).toMatchObject({
    celebrationTournamentId: null,
  });

  await captainPage.route('**/*', route =>
    route.request().resourceType() === 'xhr' ? route.abort() : route.continue(),
  );
  await captainPage.reload();
  await expect(getVisibleText(captainPage, /^Saved /)).toBeVisible();
  await expect(firstRow).toBeVisible();
});
