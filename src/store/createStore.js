import {
  combineSlices,
  configureStore,
  createListenerMiddleware,
} from '@reduxjs/toolkit';
import { createMigrate, persistReducer, persistStore } from 'redux-persist';
import { api } from '../api';
import { chatSlice } from '../features/chat/chatSlice';
import { connectivitySlice } from './connectivitySlice';
import { offlineCacheSlice } from './offlineCacheSlice';
import { isSessionEnd, selectToken, sessionSlice } from './sessionSlice';
import { settingsSlice } from './settingsSlice';
import { toastSlice } from './toastSlice';

// When a persisted shape changes, raise the version and add a migration under that number.
const PERSISTED_VERSION = 1;
const MIGRATIONS = {};

const rootReducer = combineSlices(
  api,
  chatSlice,
  connectivitySlice,
  offlineCacheSlice,
  sessionSlice,
  settingsSlice,
  toastSlice,
);

function createSignOutMiddleware() {
  const listener = createListenerMiddleware();
  listener.startListening({
    predicate: (action, _, previousState) =>
      isSessionEnd(action) && selectToken(previousState) !== null,
    effect: (_, { dispatch }) => {
      dispatch(api.util.resetApiState());
    },
  });
  return listener.middleware;
}

export function createStore(services) {
  const persistConfig = {
    key: 'kickslot',
    version: PERSISTED_VERSION,
    migrate: createMigrate(MIGRATIONS),
    storage: services.cacheStorage,
    whitelist: [chatSlice.name, offlineCacheSlice.name, settingsSlice.name],
    // The default timeout would replace a slow read with the initial state.
    timeout: 0,
  };
  const store = configureStore({
    reducer: persistReducer(persistConfig, rootReducer),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // redux-persist's actions carry functions.
        serializableCheck: false,
        immutableCheck: false,
      }).concat(api.middleware, createSignOutMiddleware()),
  });
  return { store, persistor: persistStore(store) };
}
