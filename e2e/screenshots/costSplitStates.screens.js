import { createUser, decidePayment } from '../support/api';
import { test } from '../support/fixtures';
import { createInvitableMatch } from '../support/matchDay';
import { tapButton } from '../support/screens';
import { captureScreen, captureWithText } from './capture';

test('a split that is repeated, then cancelled', async ({
  openApp,
  region,
  player,
  field,
}) => {
  const { match, code } = await createInvitableMatch(player, field);
  const splitPath = `/matches/${match.id}/cost-split`;
  async function addInvitee(nickname) {
    const invitee = await createUser(region, { nickname });
    await invitee.post(`/match-invitations/${code}/join`);
    return invitee;
  }
  const cardPayer = await addInvitee('Marta');
  const cashPayer = await addInvitee('Kike');
  await player.put(splitPath, {});
  await decidePayment(await cardPayer.post(`${splitPath}/payments`), 'approve');
  await player.put(`${splitPath}/shares/${cashPayer.id}/cash`, {
    expectedAmount: 5400,
  });
  await addInvitee('Maximiliana Fernández de la Torre y Ruiz');
  const page = await openApp(player, splitPath);

  await tapButton(page, /The line-up has changed/);
  await captureWithText(page, 'Request new shares', 'cost-split-again');

  await tapButton(page, 'Request new shares');
  await captureWithText(page, 'You owe €13.50', 'cost-split-overpaid');

  const anchor = page.getByRole('button', { name: /Owes/ });
  await captureScreen(page, 'cost-split-shares', { anchor });
  await anchor.click();
  await captureWithText(page, 'Mark cash received', 'cost-split-long-name');
  await tapButton(page, 'Not now');

  await player.post(`/bookings/${match.bookingId}/cancel`, {});
  await captureWithText(page, 'You owe €54.00', 'cost-split-cancelled');

  const payerPage = await openApp(cardPayer, splitPath);
  await captureWithText(
    payerPage,
    'Refunded to your card',
    'cost-share-refunded',
  );

  await payerPage.goto(`/matches/${match.id}`);
  await tapButton(payerPage, 'Update my calendar');
  await captureWithText(payerPage, 'My calendar app', 'calendar-cancelled');
});
