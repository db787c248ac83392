import { createPaidBooking, createUser, findSaturdaySlot } from './support/api';
import { getComposer, interceptSocket, sendMessage } from './support/chat';
import { expect, test } from './support/fixtures';
import { getVisibleText, tapButton } from './support/screens';
import { createTeam, getBookingMatch } from './support/teams';

/** The inverted list has its newest message first in the page. */
const expectMessages = (page, texts) =>
  expect(
    page.getByRole('button', { name: /^(You|Dani|Marta): / }),
  ).toContainText(texts.toReversed());

const expectMessageCount = (page, count) =>
  expect(page.getByRole('button', { name: /^(You|Dani|Marta): / })).toHaveCount(
    count,
  );

test('two members chat across a reconnect, until one is removed', async ({
  openApp,
  player,
  region,
}) => {
  const marta = await createUser(region, { nickname: 'Marta' });
  const team = await createTeam(player, { members: [marta] });
  const daniPage = await openApp(player, `/teams/${team.id}`);
  const martaPage = await openApp(marta);

  await tapButton(daniPage, 'Team chat');
  await sendMessage(daniPage, 'Saturday at seven?');
  await tapButton(martaPage, 'Teams and chats, 1 new');
  await tapButton(martaPage, /1 unread, Dani: Saturday at seven/);
  await sendMessage(martaPage, 'Count me in');
  await expectMessages(daniPage, ['Saturday at seven?', 'Count me in']);

  await getComposer(martaPage).fill('Which field?');
  await martaPage.context().setOffline(true);
  await expect(getComposer(martaPage)).not.toBeEditable();
  await sendMessage(daniPage, 'Bring bibs');
  await sendMessage(daniPage, 'And a ball');
  await martaPage.context().setOffline(false);
  await tapButton(martaPage, 'Send');

  for (const page of [daniPage, martaPage]) {
    await expectMessages(page, [
      'Saturday at seven?',
      'Count me in',
      'Bring bibs',
      'And a ball',
      'Which field?',
    ]);
    await expectMessageCount(page, 5);
  }
  await expect
    .poll(() => marta.get('/chats/unread-count'))
    .toEqual({ unreadCount: 0 });

  await player.delete(`/teams/${team.id}/members/${marta.id}`);
  await expect(getVisibleText(martaPage, 'Not available')).toBeVisible();
});

test('a lost message and a draft survive leaving the chat and a restart', async ({
  openApp,
  player,
}) => {
  const team = await createTeam(player);
  const page = await openApp(player, `/chats/${team.id}`);
  const { loseNextMessage } = await interceptSocket(page);

  loseNextMessage();
  await sendMessage(page, 'Anyone there?');
  await expect(getVisibleText(page, 'Not sent. Tap to retry')).toBeVisible();
  await getComposer(page).fill('Half a thought');
  await tapButton(page, 'Back');
  await expect(
    page.getByRole('button', { name: /^Teams and chats/ }),
  ).toBeVisible();
  await page.goto(`/chats/${team.id}`);
  await tapButton(page, /Tap to retry/);

  await expect(
    page.getByRole('button', { name: /^You: Anyone there.*Sent$/ }),
  ).toBeVisible();
  await expectMessageCount(page, 1);
  await expect(getComposer(page)).toHaveValue('Half a thought');
});

test('a match chat pages back through more missed messages than one page holds', async ({
  openApp,
  player,
  region,
  field,
}) => {
  const marta = await createUser(region, { nickname: 'Marta' });
  const team = await createTeam(player, { members: [marta] });
  const slot = await findSaturdaySlot(player, field);
  const booking = await createPaidBooking(player, field, slot, {
    teamId: team.id,
  });
  const match = await getBookingMatch(player, booking);
  const texts = Array.from({ length: 70 }, (_, index) => `Update ${index}.`);
  const page = await openApp(marta, `/matches/${match.id}`);
  await tapButton(page, 'Match chat');
  await sendMessage(page, 'Any news?');

  await page.context().setOffline(true);
  await expect(getComposer(page)).not.toBeEditable();
  await player.post(`/dev/chats/${match.id}/messages`, texts);
  await page.context().setOffline(false);

  await expect(getVisibleText(page, 'Update 69.')).toBeInViewport();
  await page.mouse.move(200, 400);
  await expect(async () => {
    await page.mouse.wheel(0, -2000);
    await expect(getVisibleText(page, 'Any news?')).toBeInViewport({
      timeout: 200,
    });
  }).toPass();
  await expectMessages(page, ['Any news?', ...texts]);
  await tapButton(page, 'Go to the latest message');
  await expect(getVisibleText(page, 'Update 69.')).toBeInViewport();
});
