import { createUser, findSaturdaySlot } from './support/api';
import { getCheckoutPath, payDeposit } from './support/booking';
import { expect, test } from './support/fixtures';
import { getVisibleText, tapButton } from './support/screens';
import { signUpThroughScreens } from './support/signUp';
import { createTeam } from './support/teams';

test('an invited player accepts, and then becomes captain', async ({
  openApp,
  player,
  region,
}) => {
  const invitee = await createUser(region, { nickname: 'Marta' });
  const captainPage = await openApp(player, '/teams');
  await tapButton(captainPage, 'Create a team');
  await captainPage.getByLabel('Team name').fill('North Wolves');
  await tapButton(captainPage, 'Create team');
  await tapButton(captainPage, 'Invite players');
  await captainPage.getByLabel('Username').fill(invitee.username);
  await tapButton(captainPage, 'Send invitation');
  await expect(getVisibleText(captainPage, 'Invitation sent')).toBeVisible();
  await tapButton(captainPage, 'Close');

  const inviteePage = await openApp(invitee);
  await tapButton(inviteePage, 'Teams and chats, 1 new');
  await tapButton(inviteePage, 'Accept North Wolves');
  await tapButton(captainPage, 'Manage Marta');
  await tapButton(captainPage, /Make captain/);
  await tapButton(captainPage, 'Transfer captaincy');

  await expect(
    inviteePage.getByRole('button', { name: 'North Wolves Captain 2 players' }),
  ).toBeVisible();
});

test('a player finds a team, is accepted, and leaves', async ({
  openApp,
  player,
  region,
}) => {
  const captain = await createUser(region, { nickname: 'Marta' });
  const team = await createTeam(captain, { name: 'Río Rovers' });
  const page = await openApp(player, '/teams');
  await tapButton(page, 'Find a team');
  await page.getByLabel('Search teams').fill('rio');
  await tapButton(page, /Río Rovers/);
  await tapButton(page, 'Ask to join');
  await expect(getVisibleText(page, 'Request sent')).toBeVisible();

  await captain.post(`/teams/${team.id}/pending/${player.id}/accept`);
  await tapButton(page, 'Leave team');
  await tapButton(page, 'Leave');

  await expect(getVisibleText(page, 'No team yet')).toBeVisible();
});

test('an invite link survives sign-up', async ({ openApp, player, region }) => {
  const team = await createTeam(player);
  const captainPage = await openApp(player, `/teams/${team.id}`);
  await tapButton(captainPage, 'Invite players');
  await tapButton(captainPage, 'Create a link');
  await tapButton(captainPage, 'Share link');
  const message = await captainPage.evaluate('navigator.clipboard.readText()');

  const page = await openApp(null, message.match(/\/join\/\w+/)[0]);
  await signUpThroughScreens(page, { region, nickname: 'Alex' });
  await tapButton(page, 'Join team');

  await expect(getVisibleText(page, 'Alex (you)')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Leave team' })).toBeVisible();
});

test('a teammate sees the match of a booking for the team', async ({
  openApp,
  player,
  region,
  field,
}) => {
  const teammate = await createUser(region, { nickname: 'Marta' });
  await createTeam(player, { members: [teammate] });
  const slot = await findSaturdaySlot(player, field);
  const bookerPage = await openApp(player, getCheckoutPath(field, slot));
  await bookerPage.getByRole('radio', { name: 'North Wolves' }).click();
  await payDeposit(bookerPage);
  await tapButton(bookerPage, /See the match/);
  await expect(getVisibleText(bookerPage, 'Marta')).toBeVisible();

  const teammatePage = await openApp(teammate);
  await tapButton(teammatePage, /Confirmed North Wolves/);

  await expect(getVisibleText(teammatePage, 'Marta (you)')).toBeVisible();
});
