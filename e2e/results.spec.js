import { API_URL } from './support/addresses';
import {
  advanceClock,
  createPaidBooking,
  createUser,
  findSaturdaySlot,
} from './support/api';
import { expect, test } from './support/fixtures';
import {
  HOUR_SECONDS,
  createPlayedFixture,
  finishMatch,
} from './support/results';
import { getVisibleText, tapButton, tapTab } from './support/screens';
import { createTeam, getBookingMatch } from './support/teams';

const getButton = (page, name) => page.getByRole('button', { name });

test('acceptance 9: two thumbs up give 1 point each, and the rater 2', async ({
  openApp,
  region,
  player,
  field,
}) => {
  const nicknames = ['Kike', 'Sara', 'Hugo'];
  const members = await Promise.all(
    nicknames.map(nickname => createUser(region, { nickname })),
  );
  const team = await createTeam(player, { members });
  const slot = await findSaturdaySlot(player, field);
  const booking = await createPaidBooking(player, field, slot, {
    teamId: team.id,
  });
  await finishMatch(await getBookingMatch(player, booking));
  const page = await openApp(player);

  await page.getByRole('radio', { name: '4 stars' }).click();
  await expect(getVisibleText(page, /^Good$/)).toBeVisible();
  await page.getByRole('checkbox', { name: 'Thumbs up for Kike' }).click();
  await page.getByRole('checkbox', { name: 'Thumbs up for Sara' }).click();
  await tapButton(page, /^Send rating/);
  await tapButton(page, 'See the rankings');

  await expect(getButton(page, '1st, Dani, 2 points')).toBeVisible();
  await expect(getButton(page, '2nd, Kike, 1 point')).toBeVisible();
  await expect(getButton(page, '2nd, Sara, 1 point')).toBeVisible();
  await expect(getVisibleText(page, 'Hugo')).toHaveCount(0);
  await tapButton(page, 'Back');
  await expect(getVisibleText(page, 'How was the field?')).toHaveCount(0);
  expect((await player.get(`/fields/${field.id}`)).rating).toBe(4);
});

test('acceptance 11: an unanswered 3–1 is confirmed after 48 h, and the standings update', async ({
  openApp,
  region,
  player,
  owner,
}) => {
  const opponent = await createUser(region, { nickname: 'Marta' });
  const { tournamentPath, matchPath } = await createPlayedFixture(owner, [
    player,
    opponent,
  ]);
  const page = await openApp(player, matchPath);
  await tapButton(page, 'Report result');
  for (let goalIndex = 0; goalIndex < 3; goalIndex += 1) {
    await tapButton(page, "Increase Dani's goals");
  }
  await tapButton(page, 'Increase Río Rovers score');
  await tapButton(page, 'Send result');
  await expect(getVisibleText(page, /^Reported$/)).toBeVisible();

  await advanceClock(48 * HOUR_SECONDS);

  await expect(getVisibleText(page, /^Confirmed$/)).toBeVisible();
  await expect(getVisibleText(page, '3 goals')).toBeVisible();
  await page.goto(tournamentPath);
  await expect(
    getButton(page, /^1\. North Wolves, 3 points.*goal difference 2$/),
  ).toBeVisible();
});

test("the other captain disputes, and the reporter accepts that captain's version", async ({
  openApp,
  region,
  player,
  owner,
}) => {
  const opponent = await createUser(region, { nickname: 'Marta' });
  const { matchPath } = await createPlayedFixture(owner, [player, opponent]);
  await player.post(`${matchPath}/result`, { homeScore: 0, awayScore: 0 });
  const opponentPage = await openApp(opponent, matchPath);

  await tapButton(opponentPage, 'Dispute');
  await tapButton(opponentPage, "Increase Marta's goals");
  await opponentPage.getByRole('textbox').fill('I scored at the end.');
  await tapButton(opponentPage, 'Send dispute');
  const page = await openApp(player, matchPath);
  await expect(getVisibleText(page, 'I scored at the end.')).toBeVisible();
  await tapButton(page, 'Accept their version');
  await tapButton(page, 'Confirm result');

  await expect(getVisibleText(opponentPage, /^Confirmed$/)).toBeVisible();
  await expect(getVisibleText(opponentPage, '1 goal')).toBeVisible();
});

test('an edited profile stays readable offline', async ({
  openApp,
  player,
}) => {
  const page = await openApp(player, '/profile');
  await tapButton(page, 'Edit profile');
  await page.getByRole('radio', { name: 'Midfielder' }).click();
  await page.getByRole('radio', { name: 'Left foot' }).click();
  await page.getByRole('textbox', { name: 'Bio' }).fill('Will pass.');
  await tapButton(page, 'Save');
  await expect(getVisibleText(page, 'Midfielder · Left foot')).toBeVisible();
  await tapTab(page, 'Home');

  await page.route(`${API_URL}/**`, route => route.abort());
  await page.goto('/profile');

  await expect(getVisibleText(page, 'Will pass.')).toBeVisible();
  await expect(getVisibleText(page, 'Fair play')).toBeVisible();
});
