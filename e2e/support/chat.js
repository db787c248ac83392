import { getVisibleText, tapButton } from './screens';
import { expect } from './fixtures';

export const getComposer = page =>
  page.getByRole('textbox', { name: 'Message' });

export async function sendMessage(page, text) {
  await getComposer(page).fill(text);
  await tapButton(page, 'Send');
  await expect(getVisibleText(page, text)).toBeVisible();
}

/**
 * Puts a proxy before the socket, and reloads `page`. `loseNextMessage()` closes the socket in
 * place of forwarding the next chat message.
 */
export async function interceptSocket(page) {
  let isLosingMessage = false;
  await page.routeWebSocket(/\/socket$/, socket => {
    const server = socket.connectToServer();
    socket.onMessage(frame => {
      if (isLosingMessage && JSON.parse(frame).type === 'chat.send') {
        isLosingMessage = false;
        socket.close();
      } else {
        server.send(frame);
      }
    });
  });
  await page.reload();
  return {
    loseNextMessage: () => {
      isLosingMessage = true;
    },
  };
}
