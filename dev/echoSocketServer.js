import { once } from 'node:events';
import { WebSocketServer } from 'ws';

const UNAUTHORIZED_CLOSE_CODE = 4401;

/** A local stand-in for the API's socket. It checks the bearer header, then echoes every frame. */
export async function startEchoSocketServer(validToken) {
  const server = new WebSocketServer({ host: '127.0.0.1', port: 0 });
  server.on('connection', (socket, request) => {
    if (request.headers.authorization !== `Bearer ${validToken}`) {
      socket.close(UNAUTHORIZED_CLOSE_CODE);
      return;
    }
    socket.on('message', frame => socket.send(String(frame)));
    socket.send(JSON.stringify({ type: 'connected', data: null }));
  });
  await once(server, 'listening');

  const dropConnections = () =>
    server.clients.forEach(socket => socket.terminate());
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    dropConnections,
    /** Keeps the connections open, but reads nothing from them. */
    pauseConnections: () => server.clients.forEach(socket => socket.pause()),
    stopServer() {
      dropConnections();
      return new Promise(resolve => server.close(resolve));
    },
  };
}
