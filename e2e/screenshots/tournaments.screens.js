import { createRegion, createUser } from '../support/api';
import { test } from '../support/fixtures';
import { getVisibleText, tapButton, tapTab } from '../support/screens';
import { captureScreen, captureWithText, signInDemoUser } from './capture';

async function openTournament(openApp, username, name, contextOptions) {
  const user = await signInDemoUser(username);
  const page = await openApp(user, '/leagues', contextOptions);
  await tapButton(page, new RegExp(name));
  return page;
}

test('league', async ({ openApp }) => {
  const page = await openApp(await signInDemoUser('dani'), '/leagues');
  await captureWithText(page, 'Madrid City League', 'leagues');
  await tapButton(page, /Madrid City League/);
  await captureWithText(page, 'Ties:', 'league-table');
  await tapTab(page, 'Fixtures');
  await captureWithText(page, 'Round 10', 'league-fixtures');
  await tapTab(page, 'Results');
  await captureWithText(page, 'Round 8', 'league-results');
  await tapTab(page, 'Scorers');
  await captureWithText(page, '8 matches', 'league-scorers');
  await page.getByRole('radio', { name: 'Cards' }).click();
  await page.getByLabel('1 red').first().waitFor();
  await captureScreen(page, 'league-cards');
});

test('knockout', async ({ openApp }) => {
  const page = await openTournament(openApp, 'dani', 'Chamartín Cup');
  await captureWithText(page, 'Quarter-finals', 'knockout-bracket');
});

test('celebration', async ({ openApp }) => {
  const page = await openTournament(openApp, 'dani', 'Floodlight Series', {
    reducedMotion: 'no-preference',
  });
  await captureWithText(page, 'See the celebration', 'league-finished');
  await tapButton(page, /See the celebration/);
  await captureWithText(page, 'Runners-up', 'celebration');
});

test('entry', async ({ openApp }) => {
  const page = await openTournament(openApp, 'dani', 'Five-a-side Open');
  await captureWithText(page, 'Ask to enter', 'tournament-entry');
});

test('organising a draft', async ({ openApp }) => {
  const page = await openTournament(openApp, 'carmen', 'Five-a-side Open');
  await captureWithText(page, 'Asking to enter', 'tournament-draft');
  await tapButton(page, /Add a team by name/);
  await captureWithText(page, 'Team name', 'tournament-ghost-team');
  await tapButton(page, 'Close');
  await tapButton(page, 'Manage tournament');
  await tapButton(page, /Details, cover and banner/);
  await captureWithText(page, 'Places for teams', 'tournament-form');
  await captureScreen(page, 'tournament-form-pictures', {
    anchor: getVisibleText(page, 'Without one, the cover is used'),
  });
});

test('organising a league', async ({ openApp }) => {
  const page = await openTournament(openApp, 'carmen', 'Madrid City League');
  await tapButton(page, 'Manage tournament');
  await captureWithText(page, 'Details, cover', 'tournament-management');
  await tapButton(page, /^Deduct points/);
  await tapButton(page, 'Deduct');
  await captureWithText(page, 'required', 'tournament-deduction');
  await tapButton(page, 'Close');
  await tapButton(page, /^Withdraw a team/);
  await page.getByRole('radio', { name: 'Old Boots' }).last().click();
  await captureWithText(page, 'Withdraw Old Boots', 'tournament-withdrawal');
  await tapButton(page, 'Close');
  await tapButton(page, 'Back');
  await tapTab(page, 'Fixtures');
  await tapButton(page, 'Schedule: Round 10');
  await captureWithText(page, 'Earliest kick-off', 'round-schedule');
});

test('organising a fixture', async ({ openApp }) => {
  const page = await openTournament(openApp, 'carmen', 'Madrid City League');
  await tapTab(page, 'Fixtures');
  await getVisibleText(page, 'North Wolves').first().click();
  await captureWithText(page, 'Postpone', 'fixture-actions');
  await tapButton(page, 'Postpone');
  await captureWithText(page, 'Postpone this match?', 'fixture-postponement');
  await tapButton(page, 'Not now');
  await tapButton(page, 'Walkover');
  await captureWithText(page, 'Who was absent?', 'fixture-walkover');
  await tapButton(page, 'Not now');
  await tapButton(page, 'Change time or venue');
  await captureWithText(page, 'Minutes of play', 'fixture-schedule');
  await tapButton(page, /^Kick-off/);
  await captureWithText(page, 'Kick-off at', 'fixture-kick-off');
});

test('no tournament', async ({ openApp }) => {
  const region = await createRegion({ city: 'Toledo' });
  const page = await openApp(
    await createUser(region, { role: 'owner' }),
    '/leagues',
  );
  await captureWithText(page, 'No leagues here yet', 'leagues-empty');
});
