import { decidePayment } from '../support/api';
import { createCaptain, postChallenge } from '../support/challenges';
import { expect, test } from '../support/fixtures';
import { getVisibleText, tapButton, tapTab } from '../support/screens';
import { captureScreen, signInDemoUser } from './capture';

async function captureChallenge(page, text, name) {
  await expect(getVisibleText(page, text).first()).toBeVisible();
  await captureScreen(page, `challenge-${name}`);
}

test('challenge lists and detail', async ({ openApp }) => {
  const page = await openApp(await signInDemoUser('dani'));
  await tapTab(page, 'Challenges');
  await captureChallenge(page, 'Sporting Barrio', 'nearby');
  await page
    .getByRole('button', { name: /^Accept the challenge/ })
    .last()
    .click();
  await captureChallenge(page, 'Accept and pay', 'accept');
  await tapButton(page, 'Close');
  await expect(page.getByText('Accept and pay')).toBeHidden();
  await captureChallenge(page, 'left to accept', 'open');
  await tapButton(page, 'Back');
  await tapTab(page, 'Mine');
  await captureChallenge(page, 'Match on', 'mine');
  await getVisibleText(page, 'Old Boots vs').last().click();
  await captureChallenge(page, 'Split 50/50', 'confirmed');
  await tapButton(page, 'Cancel booking');
  await captureChallenge(page, 'The other team gets', 'cancel-booking');
});

test('posting a challenge', async ({ openApp, region, field }) => {
  const page = await openApp(await createCaptain(region));
  await tapTab(page, 'Challenges');
  await captureChallenge(page, 'No open challenges', 'empty');
  await tapButton(page, 'New challenge');
  await tapButton(page, 'Field and time: Pick a slot');
  await captureChallenge(page, field.name, 'slot-search');
  await page
    .getByRole('button', { name: /^Book .* at/ })
    .last()
    .click();
  await captureChallenge(page, 'with the fee', 'form');
  await page.getByLabel('Oldest age').fill('18');
  await tapButton(page, 'Post challenge');
  await captureChallenge(page, "can't be below", 'form-error');
  await page.getByLabel('Oldest age').fill('30');
  await tapButton(page, 'Post challenge');
  await expect(page.frameLocator('iframe').getByText('Approve')).toBeVisible();
  await captureScreen(page, 'challenge-mandate');
  await tapButton(page, 'Skip for now');
  await captureChallenge(page, 'left to accept', 'posted');
  await tapButton(page, 'Cancel challenge');
  await captureChallenge(page, 'It costs you nothing', 'cancel');
  await tapButton(page, 'Yes, cancel it');
  await captureChallenge(page, 'A captain cancelled', 'cancelled');
});

test('accepting with long names', async ({ openApp, region, field }) => {
  const poster = await createCaptain(region, {
    name: 'Agrupación Deportiva Unión de Fuencarral',
  });
  const { id } = await postChallenge(poster, field);
  const smallTeamPage = await openApp(
    await createCaptain(region, { memberCount: 4 }),
  );
  await tapButton(smallTeamPage, /^Accept the challenge/);
  await captureChallenge(smallTeamPage, 'needs 7 players', 'small-roster');

  const opponent = await createCaptain(region, {
    name: 'Club Atlético Veteranos de Valdezarza FC',
    color: 'red',
  });
  const half = await opponent.post(`/challenges/${id}/accept`, {
    teamId: opponent.team.id,
  });
  const page = await openApp(opponent, `/challenges/${id}`);
  await captureChallenge(page, /^Paid$/, 'awaiting-payment');
  await decidePayment(half, 'reject');
  await captureChallenge(page, 'so this challenge is open again', 'reopened');
});
