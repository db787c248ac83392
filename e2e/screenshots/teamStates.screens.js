import { createUser, findSaturdaySlot } from '../support/api';
import { getCheckoutPath } from '../support/booking';
import { test } from '../support/fixtures';
import { getVisibleText, tapButton } from '../support/screens';
import { createTeam } from '../support/teams';
import { captureScreen, captureWithText } from './capture';

const LONG_NICKNAME = 'Maximiliano Fernández de la Torre Ibáñez';
const LONG_TEAM_NAME = 'Real Club Deportivo Veteranos del Barrio';

async function captureAtButton(page, buttonName, name) {
  const anchor = page.getByRole('button', { name: buttonName });
  await anchor.waitFor();
  await captureScreen(page, name, { anchor });
}

test('a captain manages the roster', async ({ openApp, region, player }) => {
  const member = await createUser(region, { nickname: LONG_NICKNAME });
  const invitee = await createUser(region, { nickname: 'Lucía Valderrama' });
  const applicant = await createUser(region, { nickname: 'Yusuf' });
  const team = await createTeam(player, { members: [member] });
  await player.post(`/teams/${team.id}/invitations`, {
    username: invitee.username,
  });
  await applicant.post(`/teams/${team.id}/requests`);
  const page = await openApp(player, `/teams/${team.id}`);
  await captureAtButton(page, /^Withdraw/, 'team-roster');

  await tapButton(page, 'Leave team');
  await captureWithText(page, 'A team needs a captain', 'team-leave-captain');
  await tapButton(page, 'Close');

  await tapButton(page, /^Manage Maximiliano/);
  await captureWithText(page, 'Make captain', 'team-member-menu');
  await tapButton(page, /Make captain/);
  await captureWithText(page, 'Transfer captaincy', 'team-transfer');
  await tapButton(page, 'Not now');

  await tapButton(page, 'Invite players');
  await page.getByLabel('Username').fill('nobody_here');
  await tapButton(page, 'Send invitation');
  await captureWithText(page, 'No player has', 'team-invite-error');
});

test('a player asks to join and is invited', async ({
  openApp,
  region,
  player,
}) => {
  const captain = await createUser(region, { nickname: LONG_NICKNAME });
  const team = await createTeam(captain, { name: LONG_TEAM_NAME });
  const page = await openApp(player, `/teams/${team.id}`);
  await tapButton(page, 'Ask to join');
  await captureAtButton(page, 'Withdraw request', 'team-requested');

  await tapButton(page, 'Withdraw request');
  const captainPage = await openApp(captain, `/players/${player.id}`);
  await captureAtButton(captainPage, /^Invite to/, 'player-invite');

  await tapButton(captainPage, /^Invite to/);
  await captureAtButton(page, /^Accept/, 'team-invited');
});

test('codes, searches and forms that fail', async ({ openApp, player }) => {
  const page = await openApp(player, '/teams');
  await tapButton(page, 'Join with a code');
  await page.getByLabel('Invite code').fill('ABCD2345');
  await captureWithText(page, 'Find the team', 'team-code');
  await tapButton(page, 'Find the team');
  await captureWithText(page, /ask the captain/, 'team-code-invalid');

  await page.goto('/teams');
  await tapButton(page, 'Create a team');
  await tapButton(page, 'Create team');
  await page.getByRole('alert').first().waitFor();
  await captureWithText(page, 'Team name', 'team-form-error');

  await page.goto('/players');
  await page.getByLabel('Search players').fill('zzz');
  await captureWithText(page, 'No results', 'players-no-results');
});

test('a full team', async ({ openApp, region, player }) => {
  const team = await createTeam(await createUser(region), { memberCount: 30 });
  const page = await openApp(player, `/teams/${team.id}`);
  const anchor = getVisibleText(page, 'This team is full');
  await anchor.waitFor();
  await captureScreen(page, 'team-full', { anchor });
});

test("the checkout's team picker", async ({ openApp, player, field }) => {
  await createTeam(player);
  await createTeam(player, { name: LONG_TEAM_NAME });
  const slot = await findSaturdaySlot(player, field);
  const page = await openApp(player, getCheckoutPath(field, slot));
  const anchor = page.getByRole('radio', { name: LONG_TEAM_NAME });
  await anchor.click();
  await getVisibleText(page, 'The whole team sees').waitFor();
  await captureScreen(page, 'team-checkout-picker', { anchor });
});
