import {
  createPaidBooking,
  createUser,
  findSaturdaySlot,
} from '../support/api';
import { test } from '../support/fixtures';
import { tapButton, tapTab } from '../support/screens';
import { createTeam } from '../support/teams';
import { captureScreen, captureWithText, signInDemoUser } from './capture';

const CREST_PATH = 'assets/illustrations/pitch-day.jpg';

test('teams of a captain', async ({ openApp }) => {
  const page = await openApp(await signInDemoUser('dani'), '/teams');
  await captureWithText(page, 'Waiting for you', 'teams');

  await tapButton(page, /North Wolves Captain/);
  await captureWithText(page, 'Dani (you)', 'team');

  await tapButton(page, 'Invite players');
  await captureWithText(page, 'Invite code', 'team-invite');
  await tapButton(page, 'Close');

  await page
    .getByRole('button', { name: /^Manage/ })
    .first()
    .click();
  await tapButton(page, /Remove from team/);
  await captureWithText(page, /can't come back/, 'team-remove-member');
  await tapButton(page, 'Not now');

  await tapTab(page, 'Matches');
  await captureWithText(page, 'Río Rovers', 'team-matches');
});

test('teams of a new player', async ({ openApp, player }) => {
  const page = await openApp(player, '/teams');
  await captureWithText(page, 'No team yet', 'teams-empty');

  await tapButton(page, 'Create a team');
  await page.getByLabel('Team name').fill('Sunday Legends');
  await page.getByRole('radio', { name: 'teal' }).click();
  await captureScreen(page, 'team-form');

  const captain = await signInDemoUser('dani');
  const { items } = await captain.get('/teams');
  const team = items.find(({ name }) => name === 'North Wolves');
  const { inviteLink } = await captain.get(`/teams/${team.id}`);
  await page.goto(`/join/${inviteLink.code}`);
  await captureWithText(page, 'Join team', 'team-join');

  await page.goto(inviteLink.url);
  await captureWithText(page, 'New to Kickslot?', 'team-invite-page');
  await page.goto(`${inviteLink.url}X`);
  await captureScreen(page, 'team-invite-page-invalid');
});

test('players nearby', async ({ openApp }) => {
  const page = await openApp(await signInDemoUser('dani'), '/players');
  await captureWithText(page, /^@/, 'players-nearby');

  await page.getByLabel('Search players').fill('marta');
  await tapButton(page, /@marta/);
  await captureWithText(page, 'Plays for', 'player');

  await page.goto('/players?tab=teams');
  await captureWithText(page, 'Old Boots', 'teams-nearby');

  await tapButton(page, /Veteranos del Norte/);
  await captureWithText(page, /isn't on Kickslot/, 'team-ghost');
});

test('matches', async ({ openApp }) => {
  const page = await openApp(await signInDemoUser('dani'));
  await captureWithText(page, 'Next match', 'home-next-match');

  await tapButton(page, 'See all: Next match');
  await captureWithText(page, 'Confirmed', 'matches');

  await page
    .getByRole('button', { name: /Río Rovers/ })
    .first()
    .click();
  await captureWithText(page, 'Line-ups', 'match');
});

test('long names and an uploaded crest', async ({ openApp, region, field }) => {
  const captain = await createUser(region, {
    nickname: 'Maximiliano Fernández de la Torre Ibáñez',
  });
  const team = await createTeam(captain, {
    name: 'Real Club Deportivo Veteranos del Barrio',
    memberCount: 3,
  });
  const slot = await findSaturdaySlot(captain, field);
  await createPaidBooking(captain, field, slot, { teamId: team.id });
  const page = await openApp(captain, `/teams/${team.id}`);
  await tapButton(page, 'Edit team');
  const fileChooser = page.waitForEvent('filechooser');
  await tapButton(page, 'Choose photo');
  await (await fileChooser).setFiles(CREST_PATH);
  await captureWithText(page, 'Remove the image', 'team-form-uploaded');

  await tapButton(page, 'Save');
  await captureWithText(page, '(you)', 'team-long-name');

  await tapTab(page, 'Matches');
  await tapButton(page, /Confirmed/);
  await captureWithText(page, 'Line-up', 'match-one-team');
});
