import { once } from 'node:events';
import { createServer } from 'node:http';
import { createMemoryStorage } from '../../jest/renderWithProviders';
import { selectIsOffline, setApiReachable } from '../store/connectivitySlice';
import { createStore } from '../store/createStore';
import { selectToken, setToken } from '../store/sessionSlice';
import { baseQuery } from './baseQuery';

let server;
let services;
let store;

function sendRequest() {
  const { dispatch, getState } = store;
  return baseQuery({ url: '/me' }, { dispatch, getState, extra: services });
}

async function sendAndRespond(status, body, beforeResponse) {
  const result = sendRequest();
  const [request, response] = await once(server, 'request');
  beforeResponse?.();
  response.writeHead(status).end(body);
  return { request, ...(await result) };
}

beforeEach(async () => {
  server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  services = {
    apiBaseUrl: `http://127.0.0.1:${server.address().port}`,
    cacheStorage: createMemoryStorage(),
    tokenStorage: { clearToken: jest.fn() },
  };
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
  ({ store } = createStore(services));
  store.dispatch(setToken('token-1'));
});

afterEach(() => {
  jest.useRealTimers();
  server.close().closeAllConnections();
});

test('a request carries the bearer header', async () => {
  const { request } = await sendAndRespond(200, '{}');

  expect(request.headers.authorization).toBe('Bearer token-1');
});

test("a refusal returns the server's message", async () => {
  const body = { code: 'slot_taken', message: 'Someone just took this slot.' };

  const { error } = await sendAndRespond(409, JSON.stringify(body));

  expect(error).toEqual({ ...body, status: 409 });
});

test("a proxy's error page returns the generic message", async () => {
  const { error } = await sendAndRespond(502, '<h1>Bad Gateway</h1>');

  expect(error.message).toBe('Something went wrong. Try again.');
});

test('a response just before 15 s succeeds', async () => {
  const { data } = await sendAndRespond(200, '{"id":1}', () =>
    jest.advanceTimersByTime(14999),
  );

  expect(data).toEqual({ id: 1 });
});

test('a request times out after 15 s and leaves the app online', async () => {
  const { error } = await sendAndRespond(200, '{}', () =>
    jest.advanceTimersByTime(15000),
  );

  expect(error.code).toBe('timeout');
  expect(selectIsOffline(store.getState())).toBe(false);
});

test('401 ends the session', async () => {
  await sendAndRespond(401);

  expect(selectToken(store.getState())).toBeNull();
  expect(services.tokenStorage.clearToken).toHaveBeenCalled();
});

test('401 for an earlier token keeps the current session', async () => {
  await sendAndRespond(401, '', () => store.dispatch(setToken('token-2')));

  expect(selectToken(store.getState())).toBe('token-2');
});

test('an unreachable API puts the app offline', async () => {
  server.close();

  const { error } = await sendRequest();

  expect(error.code).toBe('unreachable');
  expect(selectIsOffline(store.getState())).toBe(true);
});

test('one dropped request leaves the app online', async () => {
  server.on('request', (request, response) =>
    request.url === '/me' ? request.destroy() : response.end('{}'),
  );

  await sendRequest();

  expect(selectIsOffline(store.getState())).toBe(false);
});

test('a response puts the app online again', async () => {
  store.dispatch(setApiReachable(false));

  await sendAndRespond(200, '{}');

  expect(selectIsOffline(store.getState())).toBe(false);
});
