import { decidePayment } from '../support/api';
import { API_URL } from '../support/addresses';
import { createCaptain, postChallenge } from '../support/challenges';
import { expect, test } from '../support/fixtures';
import { getVisibleText, tapButton, tapTab } from '../support/screens';
import { captureWithText } from './capture';

const acceptChallenge = (captain, { id }) =>
  captain.post(`/challenges/${id}/accept`, { teamId: captain.team.id });

test('booking and receipt of a challenge', async ({
  openApp,
  region,
  field,
}) => {
  const poster = await createCaptain(region);
  const opponent = await createCaptain(region, {
    name: 'Río Rovers',
    color: 'red',
  });
  const challenge = await postChallenge(poster, field);
  const bookingPath = `/bookings/${challenge.bookingId}`;
  await decidePayment(await acceptChallenge(opponent, challenge), 'approve');

  const page = await openApp(opponent, bookingPath);
  await captureWithText(page, /^Confirmed$/, 'challenge-booking');
  await tapButton(page, /View receipt/);
  await captureWithText(page, 'You paid', 'challenge-receipt');

  const posterPage = await openApp(poster, bookingPath);
  await tapButton(posterPage, 'Cancel booking');
  await tapButton(posterPage, 'Yes, cancel it');
  await captureWithText(
    posterPage,
    'cancelled in the app',
    'challenge-booking-cancelled',
  );
});

test('a half that waits for the other', async ({ openApp, region, field }) => {
  const poster = await createCaptain(region);
  const opponent = await createCaptain(region, {
    name: 'Río Rovers',
    color: 'red',
  });
  const challenge = await postChallenge(poster, field);
  const half = await acceptChallenge(opponent, challenge);

  const page = await openApp(poster, `/bookings/${challenge.bookingId}`);
  await captureWithText(page, 'View receipt', 'challenge-booking-pending');
  await tapButton(page, /View receipt/);
  await captureWithText(
    page,
    'once the other team',
    'challenge-receipt-pending',
  );
  await decidePayment(half, 'reject');
  await captureWithText(page, 'Payment refunded', 'challenge-receipt-refunded');
  await tapButton(page, 'View booking');
  await captureWithText(
    page,
    'To the card that paid',
    'challenge-booking-reopened',
  );
  await tapButton(page, /^See the challenge/);
  await expect(getVisibleText(page, 'open again')).toBeVisible();
});

test('loading, error and offline', async ({ openApp, region, field }) => {
  await postChallenge(await createCaptain(region), field);
  const page = await openApp(
    await createCaptain(region, { name: 'Río Rovers' }),
  );
  const isListUrl = url =>
    url.port === new URL(API_URL).port && url.pathname === '/challenges';
  const heldRoutes = [];
  await page.route(isListUrl, route => heldRoutes.push(route));
  await tapTab(page, 'Challenges');
  await captureWithText(page, 'All levels', 'challenge-loading');

  await page.unroute(isListUrl);
  await page.route(isListUrl, route => route.abort());
  await page.getByRole('radio', { name: 'Intermediate' }).click();
  await captureWithText(page, 'Try again', 'challenge-error');

  await page.unroute(isListUrl);
  await tapButton(page, 'Try again');
  await tapButton(page, /North Wolves Intermediate/);
  await expect(getVisibleText(page, 'left to accept')).toBeVisible();
  await page.context().setOffline(true);
  await captureWithText(page, "You're offline", 'challenge-offline');
});
