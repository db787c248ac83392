import { decidePayment, findSaturdaySlot } from '../support/api';
import { getSlotTile, openSlotDay } from '../support/booking';
import { createCaptain, postChallenge } from '../support/challenges';
import { expect, test } from '../support/fixtures';
import { getVisibleText, tapButton, tapTab } from '../support/screens';
import { createTeam } from '../support/teams';
import { captureScreen, captureWithText, signInDemoUser } from './capture';

test('challenge lists and detail', async ({ openApp }) => {
  const page = await openApp(await signInDemoUser('dani'));
  await tapTab(page, 'Challenges');
  await captureWithText(page, 'Sporting Barrio', 'challenge-nearby');
  await page
    .getByRole('button', { name: /^Accept the challenge/ })
    .last()
    .click();
  await captureWithText(page, 'Accept and pay', 'challenge-accept');
  await tapButton(page, 'Close');
  await expect(page.getByText('Accept and pay')).toBeHidden();
  await captureWithText(page, 'left to accept', 'challenge-open');
  await tapButton(page, 'Back');
  await tapTab(page, 'Mine');
  await captureWithText(page, 'Match on', 'challenge-mine');
  await getVisibleText(page, 'Old Boots vs').last().click();
  await captureWithText(page, 'Split 50/50', 'challenge-confirmed');
  await tapButton(page, 'Cancel booking');
  await captureWithText(
    page,
    'The other team gets',
    'challenge-cancel-booking',
  );
});

test('posting a challenge', async ({ openApp, region, field }) => {
  const captain = await createCaptain(region);
  const page = await openApp(captain);
  await tapTab(page, 'Challenges');
  await captureWithText(page, 'No open challenges', 'challenge-empty');
  await tapButton(page, 'New challenge');
  await tapButton(page, 'Field and time: Pick a slot');
  await captureWithText(page, field.name, 'challenge-slot-search');
  const slot = await findSaturdaySlot(captain, field);
  await getVisibleText(page, '% deposit').first().click();
  await openSlotDay(page, slot);
  await getSlotTile(page, '19:00, €').click();
  await captureWithText(page, 'Continue', 'challenge-slot-grid');
  await tapButton(page, 'Continue');
  await captureWithText(page, "Your team's half", 'challenge-form');
  await captureScreen(page, 'challenge-form-quote', {
    anchor: getVisibleText(page, "Your team's half"),
  });
  await page.getByLabel('Oldest age').fill('18');
  await tapButton(page, 'Post challenge');
  await captureWithText(page, "can't be below", 'challenge-form-error');
  await page.getByLabel('Oldest age').fill('30');
  await tapButton(page, 'Post challenge');
  await expect(page.frameLocator('iframe').getByText('Approve')).toBeVisible();
  await captureScreen(page, 'challenge-mandate');
  await tapButton(page, 'Skip for now');
  await captureWithText(page, 'left to accept', 'challenge-posted');
  await tapButton(page, 'Cancel challenge');
  await captureWithText(page, 'It costs you nothing', 'challenge-cancel');
  await tapButton(page, 'Yes, cancel it');
  await captureWithText(page, 'A captain cancelled', 'challenge-cancelled');
});

test('accepting with long names', async ({ openApp, region, field }) => {
  const poster = await createCaptain(region, {
    name: 'Agrupación Deportiva Unión de Fuencarral',
  });
  const { id } = await postChallenge(poster, field);
  const smallTeamCaptain = await createCaptain(region, { memberCount: 4 });
  await createTeam(smallTeamCaptain, { name: 'Old Boots', color: 'red' });
  const smallTeamPage = await openApp(smallTeamCaptain);
  await tapTab(smallTeamPage, 'Challenges');
  await captureWithText(smallTeamPage, 'Fuencarral', 'challenge-long-name');
  await tapButton(smallTeamPage, /^Accept the challenge/);
  await captureWithText(
    smallTeamPage,
    'needs 7 players',
    'challenge-small-roster',
  );

  const opponent = await createCaptain(region, {
    name: 'Club Atlético Veteranos de Valdezarza FC',
    color: 'red',
  });
  const half = await opponent.post(`/challenges/${id}/accept`, {
    teamId: opponent.team.id,
  });
  const page = await openApp(opponent, `/challenges/${id}`);
  await captureWithText(page, /^Paid$/, 'challenge-awaiting-payment');
  await captureScreen(page, 'challenge-halves', {
    anchor: getVisibleText(page, 'Waiting for payment'),
  });
  await tapButton(page, 'Pull out');
  await captureWithText(page, 'Stay in', 'challenge-pull-out');
  await tapButton(page, 'Stay in');
  await decidePayment(half, 'reject');
  await captureWithText(
    page,
    'so this challenge is open again',
    'challenge-reopened',
  );
});

test('a player without a team', async ({ openApp, player }) => {
  const page = await openApp(player);
  await tapTab(page, 'Challenges');
  await page.getByRole('radio', { name: 'Beginner' }).click();
  await captureWithText(page, 'Nothing matches', 'challenge-no-results');
  await tapButton(page, 'New challenge');
  await captureWithText(page, 'Captains post', 'challenge-not-captain');
});

test('filter sheets', async ({ openApp, player }) => {
  const page = await openApp(player);
  await tapTab(page, 'Challenges');
  for (const name of ['Date', 'Format']) {
    await tapButton(page, name);
    await page.getByRole('dialog').last().waitFor();
    await captureScreen(page, `challenge-filter-${name.toLowerCase()}`);
    await tapButton(page, 'Close');
  }
});
