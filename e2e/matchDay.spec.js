import { advanceClock, createUser, findSaturdaySlot } from './support/api';
import { getCheckoutPath, payDeposit } from './support/booking';
import { test } from './support/fixtures';
import { createInvitableMatch } from './support/matchDay';
import {
  decideOnProcessorPage,
  expectText,
  getVisibleText,
  tapButton,
} from './support/screens';
import { signUpThroughScreens } from './support/signUp';

const tapReply = (page, name) =>
  page.getByRole('radio', { name, exact: true }).click();

async function payShare(page, expectedAmount) {
  await tapButton(page, /^Your share/);
  await tapButton(page, 'Pay my share');
  await decideOnProcessorPage(page, 'Approve');
  await expectText(page, `You paid ${expectedAmount}.`);
  await tapButton(page, 'View booking');
}

test('three players book, reply, fill a vacancy, share the cost and are refunded', async ({
  openApp,
  region,
  player,
  field,
}) => {
  test.slow();
  const booker = await openApp(
    player,
    getCheckoutPath(field, await findSaturdaySlot(player, field)),
  );
  let friend;
  let guest;

  await test.step('book and invite', async () => {
    await payDeposit(booker);
    await tapButton(booker, 'Invite');
    await tapButton(booker, 'Create a link');
    const url = await getVisibleText(booker, /\/play\//).textContent();
    await tapButton(booker, 'Close');
    await tapButton(booker, /See the match and line-up/);
    friend = await openApp(
      await createUser(region, { nickname: 'Marta' }),
      new URL(url).pathname,
    );
    await tapButton(friend, "I'm in");
    await expectText(booker, '2 of 7 in');
  });

  await test.step('reply', async () => {
    await tapReply(friend, 'Out');
    await expectText(booker, '1 of 7 in');
    await tapReply(friend, "I'm in");
    await expectText(booker, '2 of 7 in');
  });

  await test.step('fill a vacancy', async () => {
    await tapButton(booker, /Find guest players/);
    await booker.getByLabel('Cost per player').fill('20,00');
    await tapButton(booker, 'Publish');
    await expectText(booker, '€20.00 per player');
    guest = await openApp(await createUser(region, { nickname: 'Kike' }));
    await tapButton(guest, /Dani's match/);
    await tapButton(guest, 'Ask to join');
    await tapButton(booker, 'Accept Kike');
    await tapButton(guest, 'Open match');
    await expectText(guest, '3 of 7 in');
    await tapButton(booker, 'Back');
  });

  await test.step('pay shares', async () => {
    await tapButton(booker, /^Split the cost/);
    await tapButton(booker, 'Request payment');
    await payShare(friend, '€71.00');
    await payShare(guest, '€20.00');
    await expectText(booker, '2 of 2 teammates paid');
  });

  await test.step('cancel', async () => {
    await tapButton(booker, 'Back');
    await tapButton(booker, /Booking and payments/);
    await tapButton(booker, 'Cancel booking');
    await expectText(booker, 'Your teammates get €91.00');
    await tapButton(booker, 'Yes, cancel it');
    await expectText(booker, /Booking cancelled/);
    await advanceClock(1);
  });

  for (const [page, amount] of [
    [booker, '48.60'],
    [friend, '71.00'],
    [guest, '20.00'],
  ]) {
    await page.goto('/notifications');
    await expectText(page, `€${amount} is on its way back to you`);
  }
});

test('a match code is typed after installing', async ({
  openApp,
  region,
  player,
  field,
}) => {
  const { code } = await createInvitableMatch(player, field);
  const page = await openApp(await createUser(region), '/teams');

  await tapButton(page, 'Join with a code');
  await page.getByLabel('Invite code').fill(` ${code.toLowerCase()} `);
  await tapButton(page, 'Find the match');
  await tapButton(page, "I'm in");

  await expectText(page, '2 of 7 in');
});

test('an invitation link survives sign-up', async ({
  openApp,
  region,
  player,
  field,
}) => {
  const { code } = await createInvitableMatch(player, field);
  const page = await openApp(null, `/play/${code}`);

  await signUpThroughScreens(page, { region });
  await tapButton(page, "I'm in");
  await expectText(page, '2 of 7 in');
  await tapButton(page, 'Back');
  await tapReply(page, 'Out');

  await expectText(page, '1 of 7 in');
});
