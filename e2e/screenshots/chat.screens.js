import { getComposer, interceptSocket, sendMessage } from '../support/chat';
import { test } from '../support/fixtures';
import { getVisibleText, tapButton } from '../support/screens';
import { createTeam } from '../support/teams';
import { captureWithText, signInDemoUser } from './capture';

test('chats of a player', async ({ openApp }) => {
  const page = await openApp(await signInDemoUser('dani'), '/teams?tab=chats');
  await captureWithText(page, /Save one for me/, 'chat-list');

  await tapButton(page, /North Wolves, Team chat/);
  await captureWithText(page, 'Two free seats', 'chat-team');

  await getVisibleText(page, 'Two free seats').click({ delay: 700 });
  await captureWithText(page, 'View profile', 'chat-message-menu');
  await tapButton(page, 'Close');

  await tapButton(page, 'View team');
  await tapButton(page, /^Team chat/);
  await tapButton(page, 'Back');
  await tapButton(page, /North Wolves vs Río Rovers, Match/);
  await captureWithText(page, /no bibs needed/, 'chat-match');
});

test('chat states', async ({ openApp, player }) => {
  const page = await openApp(player, '/teams?tab=chats');
  await captureWithText(page, 'No chats yet', 'chat-list-empty');

  const team = await createTeam(player, {
    name: 'Asociación Deportiva Veteranos del Pilar',
  });
  await page.goto(`/chats/${team.id}`);
  const { loseNextMessage } = await interceptSocket(page);
  await captureWithText(page, 'No messages yet', 'chat-empty');

  await sendMessage(page, `Welcome, everyone! G${'o'.repeat(40)}al!`);
  loseNextMessage();
  await sendMessage(
    page,
    'Our first match is on Saturday. Who can bring a ball?',
  );
  await getComposer(page).fill('Goal! '.repeat(170));
  await captureWithText(page, /at most 1,000 characters/, 'chat-failed');

  await getComposer(page).fill('I can bring the bibs');
  await page.context().setOffline(true);
  await captureWithText(page, /^Not connected/, 'chat-offline');
});
