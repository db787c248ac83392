import { createMemoryStorage } from '../../jest/renderWithProviders';
import { createStore } from './createStore';
import { saveResponse, selectSavedResponse } from './offlineCacheSlice';
import {
  endSession,
  restoreSession,
  setPosition,
  setToken,
} from './sessionSlice';
import { selectThemePreference, setThemePreference } from './settingsSlice';

const STORAGE_KEY = 'persist:kickslot';
let services;

/** Starts a store on the shared storage, as a launch of the app does. */
async function launchStore() {
  const { store, persistor } = createStore(services);
  await new Promise(resolve => persistor.subscribe(resolve));
  await store.dispatch(restoreSession());
  return { store, persistor };
}

async function persistSession(...finalActions) {
  const { store, persistor } = await launchStore();
  [
    setToken('token-1'),
    setPosition({ lat: 40.4168, lng: -3.7 }),
    setThemePreference('dark'),
    saveResponse({ key: 'bookings', data: ['booking-1'], savedAt: 1 }),
    ...finalActions,
  ].forEach(action => store.dispatch(action));
  await persistor.flush();
}

const readStorage = () => services.cacheStorage.getItem(STORAGE_KEY);

beforeEach(() => {
  services = {
    cacheStorage: createMemoryStorage(),
    tokenStorage: { loadToken: async () => 'token-1', clearToken: jest.fn() },
  };
});

test('a saved response is restored after a restart', async () => {
  await persistSession();

  const { store } = await launchStore();

  expect(selectSavedResponse(store.getState(), 'bookings').data).toEqual([
    'booking-1',
  ]);
});

test('the cache holds neither the token nor the position', async () => {
  await persistSession();

  expect(await readStorage()).not.toMatch(/token-1|40\.4168/);
});

test('the cache is stored with its version', async () => {
  await persistSession();

  const { _persist: metadata } = JSON.parse(await readStorage());

  expect(JSON.parse(metadata).version).toBe(1);
});

test('sign-out purges the saved responses from storage', async () => {
  await persistSession(endSession());

  expect(await readStorage()).not.toMatch('booking-1');
});

test('sign-out keeps the theme', async () => {
  await persistSession(endSession());

  const { store } = await launchStore();

  expect(selectThemePreference(store.getState())).toBe('dark');
});

test('a launch without a readable token purges the saved responses', async () => {
  await persistSession();
  services.tokenStorage.loadToken = () => Promise.reject(new Error('locked'));

  const { store } = await launchStore();

  expect(selectSavedResponse(store.getState(), 'bookings')).toBeUndefined();
});
