import { test } from '../support/fixtures';
import { tapButton, tapTab } from '../support/screens';
import { captureWithText, signInDemoUser } from './capture';

async function openPastMatch(openApp, username, resultStatus) {
  const user = await signInDemoUser(username);
  const { items } = await user.get('/matches?group=past');
  const match = items.find(item => item.resultStatus === resultStatus);
  return openApp(user, `/matches/${match.id}`);
}

test('reporting a result', async ({ openApp }) => {
  const page = await openPastMatch(openApp, 'dani', 'none');
  await captureWithText(page, 'Not reported', 'result-none');

  await tapButton(page, 'Report result');
  await tapButton(page, "Increase Dani's goals");
  await tapButton(page, 'Increase North Wolves score');
  await captureWithText(page, '1 of 2 assigned', 'result-form');
});

test('answering a report', async ({ openApp }) => {
  const page = await openPastMatch(openApp, 'dani', 'reported');
  await captureWithText(page, 'unless you object', 'result-reported');

  await tapButton(page, 'Agree');
  await captureWithText(page, 'Confirm this result?', 'result-agree');
  await tapButton(page, 'Close');

  await tapButton(page, 'Amend our players');
  await captureWithText(page, 'Final score', 'result-amend');
  await tapButton(page, 'Back');

  await tapButton(page, 'Dispute');
  await tapButton(page, 'Send dispute');
  await captureWithText(page, 'This is required.', 'result-dispute-form');
});

test('a disputed and a confirmed result', async ({ openApp }) => {
  const disputedPage = await openPastMatch(openApp, 'marta', 'disputed');
  await captureWithText(disputedPage, 'According to', 'result-disputed');

  const page = await openPastMatch(openApp, 'dani', 'confirmed');
  await captureWithText(page, /^Confirmed$/, 'result-confirmed');
  await tapButton(page, 'North Wolves');
  await captureWithText(page, 'conceded', 'team-record');
});

test('rating a match', async ({ openApp }) => {
  const user = await signInDemoUser('dani');
  const page = await openApp(user);
  await captureWithText(page, 'How was the field?', 'rating-card');

  await page.getByRole('radio', { name: '4 stars' }).click();
  await page.getByRole('checkbox').first().click();
  await captureWithText(page, 'Teammates', 'rating-form');

  const { items } = await user.get('/matches');
  await page.goto(`/matches/${items[0].id}/rate`);
  await captureWithText(page, "Rating isn't open", 'rating-not-open');
});

test('rankings', async ({ openApp }) => {
  const page = await openApp(await signInDemoUser('dani'), '/rankings');
  await captureWithText(page, / pts$/, 'rankings-month');

  await tapTab(page, 'All time');
  await captureWithText(page, / pts$/, 'rankings-all-time');

  await tapButton(page, /, Marta, /);
  await captureWithText(page, 'Medals', 'player-profile');
});

test('a new player in a new region', async ({ openApp, player }) => {
  const page = await openApp(player, '/profile');
  await captureWithText(page, 'Medals', 'profile-new');

  await tapButton(page, /^Rankings/);
  await captureWithText(page, 'No points yet', 'rankings-empty');
});
