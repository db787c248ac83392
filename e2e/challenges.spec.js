import { advanceClock, decidePayment, findSaturdaySlot } from './support/api';
import { getSlotTile, openSlotDay } from './support/booking';
import { createCaptain, postChallenge } from './support/challenges';
import { expect, test as base } from './support/fixtures';
import {
  decideOnProcessorPage,
  expectText,
  getVisibleText,
  tapButton,
  tapTab,
} from './support/screens';

const test = base.extend({
  poster: async ({ region }, use) =>
    use(await createCaptain(region, { name: 'North Wolves' })),
  opponent: async ({ region }, use) =>
    use(await createCaptain(region, { name: 'Río Rovers', color: 'red' })),
});

async function acceptNearbyChallenge(page) {
  await tapButton(page, 'Accept the challenge of North Wolves');
  await tapButton(page, 'Accept and pay €81.00');
}

test('acceptance 6: both halves are approved, and each team is charged half', async ({
  openApp,
  poster,
  opponent,
  field,
}) => {
  const slot = await findSaturdaySlot(poster, field);
  const posterPage = await openApp(poster);
  const opponentPage = await openApp(opponent);
  await tapTab(posterPage, 'Challenges');
  await tapButton(posterPage, 'New challenge');
  await posterPage.getByRole('radio', { name: 'Pro' }).click();
  await posterPage.getByLabel('Note (optional)').fill('We bring the bibs');
  await tapButton(posterPage, 'Field and time: Pick a slot');
  await getVisibleText(posterPage, '% deposit').first().click();
  await openSlotDay(posterPage, slot);
  await getSlotTile(posterPage, '19:00, €').click();
  await tapButton(posterPage, 'Continue');
  await expectText(posterPage, '€81.00');
  await tapButton(posterPage, 'Post challenge');
  await decideOnProcessorPage(posterPage, 'Approve');
  await expectText(posterPage, 'Pays automatically');
  await expectText(posterPage, 'We bring the bibs');

  await acceptNearbyChallenge(opponentPage);
  await decideOnProcessorPage(opponentPage, 'Approve');

  await expectText(opponentPage, 'Payment confirmed');
  await expectText(posterPage, /^Match on$/);
  await expect(getVisibleText(posterPage, /^Paid$/)).toHaveCount(2);
  const [booking] = (await opponent.get('/bookings')).items;
  expect(booking.status).toBe('confirmed');
  expect(booking.payments).toEqual(
    expect.arrayContaining(
      [poster, opponent].map(({ id }) =>
        expect.objectContaining({
          payerId: id,
          amount: 8100,
          status: 'approved',
        }),
      ),
    ),
  );
});

test("acceptance 7: a rejected half reopens the challenge and refunds the poster's", async ({
  openApp,
  poster,
  opponent,
  field,
}) => {
  const challenge = await postChallenge(poster, field);
  const posterPage = await openApp(poster, `/challenges/${challenge.id}`);
  const opponentPage = await openApp(opponent);
  await acceptNearbyChallenge(opponentPage);
  await expectText(posterPage, /^Paid$/);

  await decideOnProcessorPage(opponentPage, 'Decline');

  await expectText(opponentPage, "Your team's half wasn't paid");
  await expectText(posterPage, 'Anything you paid is refunded');
  await expectText(posterPage, 'left to accept');
  await advanceClock(1);
  await expect
    .poll(
      async () =>
        (await poster.get(`/bookings/${challenge.bookingId}`)).payments,
    )
    .toMatchObject([
      { status: 'refunded', refunds: [{ amount: 8100, isCompleted: true }] },
    ]);
});

test('the accepting captain sees the refund, then cancels', async ({
  openApp,
  poster,
  opponent,
  field,
}) => {
  const { id } = await postChallenge(poster, field);
  const half = await opponent.post(`/challenges/${id}/accept`, {
    teamId: opponent.team.id,
  });
  await decidePayment(half, 'approve');
  const page = await openApp(opponent, `/challenges/${id}`);

  await tapButton(page, 'Cancel booking');
  await expectText(page, 'The other team gets its €81.00 back');
  await tapButton(page, 'Yes, cancel it');

  await expectText(page, 'A captain cancelled this challenge');
  await expect(getVisibleText(page, /^Refunded$/)).toHaveCount(2);
});
