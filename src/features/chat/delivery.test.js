import { REHYDRATE } from 'redux-persist';
import { createMemoryStorage } from '../../../jest/renderWithProviders';
import { SocketClient } from '../../services/socket/SocketClient';
import { createStore } from '../../store/createStore';
import { setToken } from '../../store/sessionSlice';
import { chatSlice, selectOutbox } from './chatSlice';
import {
  ACKNOWLEDGEMENT_TIMEOUT_MS,
  deliverMessage,
  sendNewMessage,
} from './delivery';

function startDelivery() {
  const frames = [];
  const socket = new SocketClient(() => ({
    send: frame => frames.push(JSON.parse(frame)),
    close: () => {},
  }));
  const connectSocket = () => {
    socket.connect();
    socket.handleEvent({ type: 'connected' });
  };
  connectSocket();
  const { store } = createStore({ cacheStorage: createMemoryStorage() });
  const delivery = store.dispatch(sendNewMessage(socket, 'team-1', 'Hello'));
  const getMessage = () => selectOutbox(store.getState())[0];
  return { frames, socket, store, delivery, connectSocket, getMessage };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
  ['chat.accepted', { sequence: 7 }, { status: 'sent', sequence: 7 }],
  ['chat.rejected', { message: 'Wait.' }, { status: 'failed', error: 'Wait.' }],
])('%s settles the message', async (type, data, expected) => {
  const { socket, delivery, getMessage } = startDelivery();

  socket.emitEvent(type, { ...data, clientId: getMessage().clientId });
  await delivery;

  expect(getMessage()).toMatchObject(expected);
});

test('a message without its own acknowledgement times out', async () => {
  const { socket, delivery, getMessage } = startDelivery();

  socket.emitEvent('chat.accepted', { clientId: 'other', sequence: 1 });
  jest.advanceTimersByTime(ACKNOWLEDGEMENT_TIMEOUT_MS);
  await delivery;

  expect(getMessage().status).toBe('failed');
});

test('a retry after a reconnect repeats the client id', async () => {
  const { frames, socket, store, delivery, connectSocket, getMessage } =
    startDelivery();
  socket.disconnect();
  await delivery;
  connectSocket();

  store.dispatch(deliverMessage(socket, getMessage()));

  expect(frames).toEqual([frames[0], frames[0]]);
  expect(getMessage().status).toBe('sending');
});

test('a message that was being sent is failed after a restart', () => {
  const { store } = startDelivery();

  const state = chatSlice.reducer(undefined, {
    type: REHYDRATE,
    payload: store.getState(),
  });

  expect(state.outbox).toMatchObject([{ text: 'Hello', status: 'failed' }]);
});

test('signing out deletes unsent messages', () => {
  const { store, getMessage } = startDelivery();

  store.dispatch(setToken(null));

  expect(getMessage()).toBeUndefined();
});
