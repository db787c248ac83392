import { createUser, decidePayment } from '../support/api';
import { createLongNamedField } from '../support/booking';
import { createCaptain, postChallenge } from '../support/challenges';
import { test } from '../support/fixtures';
import { createInvitableMatch } from '../support/matchDay';
import { getVisibleText, tapButton } from '../support/screens';
import { captureWithText } from './capture';
import { captureAtText } from './textAnchor';

const LONG_NICKNAME = 'Maximiliana Fernández de la Torre y Ruiz';

test('no matches', async ({ openApp, player }) => {
  const page = await openApp(player, '/matches');
  await captureWithText(page, 'No match planned', 'matches-empty');
  await page.goto('/vacancies');
  await captureWithText(page, 'Every match is full', 'vacancies-empty');
});

test('a match with long names', async ({ openApp, region, owner }) => {
  const field = await createLongNamedField(owner);
  const poster = await createCaptain(region, {
    name: 'Real Club Deportivo Veteranos de Tetuán',
  });
  const opponent = await createCaptain(region, {
    name: 'Agrupación Deportiva Unión Carabanchel',
    color: 'red',
  });
  const { id } = await postChallenge(poster, field);
  const half = await opponent.post(`/challenges/${id}/accept`, {
    teamId: opponent.team.id,
  });
  await decidePayment(half, 'approve');
  const page = await openApp(poster, '/matches');
  await captureWithText(page, poster.team.name, 'matches-long');
  await getVisibleText(page, poster.team.name).click();
  await captureWithText(page, 'Line-ups', 'match-long');
  await captureAtText(page, 'Captain', 'match-long-line-ups');
});

test("a guest's request", async ({ openApp, region, player, owner }) => {
  const { match } = await createInvitableMatch(
    player,
    await createLongNamedField(owner),
  );
  const page = await openApp(player, `/matches/${match.id}`);
  await tapButton(page, /Find guest players/);
  await page.getByLabel('Cost per player').fill('1,234');
  await tapButton(page, 'Publish');
  await page.getByRole('alert').first().waitFor();
  await captureWithText(page, 'Publish', 'vacancy-form-error');
  await page.getByLabel('Cost per player').fill('12');
  await tapButton(page, 'Publish');

  const guest = await createUser(region, { nickname: LONG_NICKNAME });
  const guestPage = await openApp(guest);
  await tapButton(guestPage, /Dani's match/);
  await tapButton(guestPage, 'Ask to join');
  await captureWithText(guestPage, 'Withdraw request', 'vacancy-pending');
  await tapButton(page, `Accept ${LONG_NICKNAME}`);
  await captureAtText(page, 'Remove', 'vacancy-guests');
});
