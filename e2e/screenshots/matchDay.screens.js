import {
  createPaidBooking,
  createUser,
  findSaturdaySlot,
} from '../support/api';
import { expect, test } from '../support/fixtures';
import { getVisibleText, tapButton } from '../support/screens';
import { getBookingMatch } from '../support/teams';
import { signInDemoUser } from './capture';
import { captureAtText } from './textAnchor';

/** Returns the id of the first upcoming match whose `resource` satisfies `isExpected`. */
async function findMatchId(user, resource, isExpected) {
  for (const { id } of (await user.get('/matches')).items) {
    if (isExpected(await user.get(`/matches/${id}/${resource}`))) {
      return id;
    }
  }
  throw new Error(`no upcoming match qualifies: resource=${resource}`);
}

test('attendance and shares', async ({ openApp }) => {
  const dani = await signInDemoUser('dani');
  const findSplit = isBooker =>
    findMatchId(
      dani,
      'cost-split',
      ({ split }) => split?.isRequested && split.isBooker === isBooker,
    );
  const page = await openApp(dani);
  await captureAtText(page, "I'm in", 'match-day-home');

  await page.goto(`/matches/${await findSplit(true)}`);
  await captureAtText(page, 'Split the cost', 'match-day');

  await tapButton(page, /^Split the cost/);
  await captureAtText(page, 'Who has paid', 'cost-split');

  await page.getByRole('button', { name: /Owes/ }).first().click();
  await captureAtText(page, 'Mark cash received', 'cost-split-cash');

  await page.goto(`/matches/${await findSplit(false)}/cost-split`);
  await captureAtText(page, 'Pay my share', 'cost-share');
});

test('vacancies', async ({ openApp }) => {
  const dani = await signInDemoUser('dani');
  const page = await openApp(dani, '/vacancies');
  await captureAtText(page, 'Los Pinos FC', 'vacancies');

  await tapButton(page, /^LP|Los Pinos FC/);
  await captureAtText(page, 'Ask to join', 'vacancy');

  const matchId = await findMatchId(dani, 'vacancy', ({ vacancy }) => vacancy);
  await page.goto(`/matches/${matchId}`);
  await tapButton(page, /^Guest players/);
  await captureAtText(page, 'Stop looking', 'vacancy-requests');

  await tapButton(page, 'Edit');
  await captureAtText(page, 'Save changes', 'vacancy-form');
});

test('a booking without a team', async ({ openApp, region, player, field }) => {
  const booking = await createPaidBooking(
    player,
    field,
    await findSaturdaySlot(player, field),
  );
  const match = await getBookingMatch(player, booking);
  const page = await openApp(player, `/bookings/${booking.id}`);
  await tapButton(page, /View receipt/);
  await captureAtText(page, 'Split cost', 'receipt-tiles');

  await tapButton(page, 'Invite');
  await tapButton(page, 'Create a link');
  await captureAtText(page, 'Revoke link', 'match-invite');

  await tapButton(page, 'Close');
  await tapButton(page, 'Split cost');
  await captureAtText(page, 'Nobody else is in', 'cost-split-empty');

  const { inviteUrl } = await player.get(`/matches/${match.id}/attendance`);
  const friend = await createUser(region, {
    nickname: 'Maximiliana Fernández de la Torre y Ruiz',
  });
  const friendPage = await openApp(friend, new URL(inviteUrl).pathname);
  await captureAtText(friendPage, 'invited you to play', 'match-invitation');

  await tapButton(friendPage, "I'm in");
  await captureAtText(page, 'Request payment', 'cost-split-proposal');

  await page.goto(`/matches/${match.id}`);
  await captureAtText(page, 'Invited', 'match-line-up-replies');

  await tapButton(page, /^Invite friends/);
  await captureAtText(page, 'Joined by link', 'match-invitees');

  await tapButton(page, /^Remove Maximiliana/);
  await expect(getVisibleText(page, '1 of 7 in')).toBeVisible();
});
