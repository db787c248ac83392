import { getComposer, interceptSocket, sendMessage } from '../support/chat';
import { expect, test } from '../support/fixtures';
import { getVisibleText, tapButton } from '../support/screens';
import { createTeam } from '../support/teams';
import { captureScreen, signInDemoUser } from './capture';

async function captureChat(page, text, name) {
  await expect(getVisibleText(page, text)).toBeVisible();
  await captureScreen(page, `chat-${name}`);
}

test('chats of a player', async ({ openApp }) => {
  const page = await openApp(await signInDemoUser('dani'), '/teams?tab=chats');
  await captureChat(page, /Save one for me/, 'list');

  await tapButton(page, /North Wolves, Team chat/);
  await captureChat(page, 'Two free seats', 'team');

  await getVisibleText(page, 'Two free seats').click({ delay: 700 });
  await captureChat(page, 'View profile', 'message-menu');
  await tapButton(page, 'Close');

  await tapButton(page, 'View team');
  await captureChat(page, 'Dani (you)', 'team-button');
  await tapButton(page, /^Team chat/);
  await tapButton(page, 'Back');
  await tapButton(page, /North Wolves vs Río Rovers, Match/);
  await captureChat(page, /no bibs needed/, 'match');
});

test('chat states', async ({ openApp, player }) => {
  const page = await openApp(player, '/teams?tab=chats');
  await captureChat(page, 'No chats yet', 'list-empty');

  const team = await createTeam(player, {
    name: 'Asociación Deportiva Veteranos del Pilar',
  });
  await page.goto(`/chats/${team.id}`);
  const { loseNextMessage } = await interceptSocket(page);
  await captureChat(page, 'No messages yet', 'empty');

  await sendMessage(page, `Welcome, everyone! G${'o'.repeat(40)}al!`);
  loseNextMessage();
  await sendMessage(
    page,
    'Our first match is on Saturday. Who can bring a ball?',
  );
  await getComposer(page).fill('Goal! '.repeat(170));
  await captureChat(page, /at most 1,000 characters/, 'failed');

  await getComposer(page).fill('I can bring the bibs');
  await page.context().setOffline(true);
  await captureChat(page, /^Not connected/, 'offline');
});
