import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { WebSocket } from 'ws';
import { startEchoSocketServer } from '../../../dev/echoSocketServer';
import { renderWithProviders } from '../../../jest/renderWithProviders';
import { selectToken, setToken } from '../../store/sessionSlice';
import { SocketClient } from './SocketClient';
import { useSocket } from './socketHooks';
import { SocketProvider } from './SocketProvider';

const VALID_TOKEN = 'token-1';
let server;
let client;

const createSocket = jest.fn((url, token) =>
  new WebSocket(url, { headers: { Authorization: `Bearer ${token}` } })
    // Unlike a phone's WebSocket, `ws` throws an error event that has no listener.
    .on('error', () => {}),
);

const waitForEvent = type =>
  new Promise(resolve => client.addListener(type, resolve));

function connectClient(token = VALID_TOKEN) {
  client = new SocketClient(() => createSocket(server.url, token));
  client.connect();
  return waitForEvent(token === VALID_TOKEN ? 'connected' : 'unauthorized');
}

function dropConnection() {
  server.dropConnections();
  return waitForEvent('disconnected');
}

/** Runs the pending retry timer, and returns its delay in milliseconds. */
function runRetryTimer() {
  const startTime = Date.now();
  jest.advanceTimersToNextTimer();
  return Date.now() - startTime;
}

beforeEach(async () => {
  server = await startEchoSocketServer(VALID_TOKEN);
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
  createSocket.mockClear();
});

afterEach(async () => {
  client.disconnect();
  jest.useRealTimers();
  await server.stopServer();
});

describe('SocketClient', () => {
  test('a frame reaches the listeners of its echo', async () => {
    await connectClient();

    client.sendFrame('chat.message', { text: 'Olé' });

    expect(await waitForEvent('chat.message')).toEqual({ text: 'Olé' });
  });

  test('no frame is sent while disconnected', async () => {
    await connectClient();

    await dropConnection();

    expect(client.sendFrame('ping')).toBe(false);
  });

  test('the retry delay doubles up to 30 s', async () => {
    await connectClient();
    const random = jest.spyOn(Math, 'random').mockReturnValue(1);
    server.stopServer();
    const delays = [];

    while (delays.length < 7) {
      await waitForEvent('disconnected');
      delays.push(runRetryTimer());
    }

    random.mockRestore();
    expect(delays).toEqual([1000, 2000, 4000, 8000, 16000, 30000, 30000]);
  });

  test('a reconnection restores only the current subscriptions', async () => {
    await connectClient();
    const unsubscribe = client.subscribeToChannel('field:1');
    client.subscribeToChannel('field:2');
    unsubscribe();
    await waitForEvent('unsubscribe');
    await dropConnection();

    runRetryTimer();

    expect(await waitForEvent('subscribe')).toEqual({ channel: 'field:2' });
  });

  test('a reconnection emits resync', async () => {
    await connectClient();
    const listener = jest.fn();
    client.addListener('resync', listener);
    await dropConnection();

    runRetryTimer();
    await waitForEvent('connected');

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('an answered heartbeat keeps the connection', async () => {
    await connectClient();

    jest.advanceTimersByTime(20000);
    await waitForEvent('ping');
    jest.advanceTimersByTime(20000);

    expect(client.isConnected).toBe(true);
  });

  test('an unanswered heartbeat opens a new connection', async () => {
    await connectClient();
    server.pauseConnections();

    jest.advanceTimersByTime(41000);
    await waitForEvent('connected');

    expect(createSocket).toHaveBeenCalledTimes(2);
  });

  test('the close code 4401 is not retried', async () => {
    await connectClient('revoked');

    jest.advanceTimersByTime(60000);

    expect(createSocket).toHaveBeenCalledTimes(1);
  });
});

describe('SocketProvider', () => {
  function ClientProbe() {
    client = useSocket();
    return null;
  }

  async function renderProvider(token) {
    const tokenStorage = { clearToken: jest.fn() };
    const { store } = renderWithProviders(
      <SocketProvider>
        <ClientProbe />
      </SocketProvider>,
      { apiBaseUrl: server.url, createSocket, tokenStorage },
    );
    act(() => store.dispatch(setToken(token)));
    await act(() =>
      waitForEvent(token === VALID_TOKEN ? 'connected' : 'unauthorized'),
    );
    return store;
  }

  const changeAppState = appState =>
    AppState.addEventListener.mock.lastCall[1](appState);

  test('the socket closes in the background', async () => {
    await renderProvider(VALID_TOKEN);

    changeAppState('background');

    expect(client.isConnected).toBe(false);
  });

  test('the socket reconnects in the foreground without a delay', async () => {
    await renderProvider(VALID_TOKEN);
    changeAppState('background');

    changeAppState('active');
    await act(() => waitForEvent('connected'));

    expect(client.isConnected).toBe(true);
  });

  test('a refused token ends the session', async () => {
    const store = await renderProvider('revoked');

    expect(selectToken(store.getState())).toBeNull();
  });
});
