// The responses that stay readable offline. RTK Query's own cache cannot hold them: it removes
// an entry that is invalidated while no screen shows it.
import { createSlice } from '@reduxjs/toolkit';
import { isSessionEnd } from './sessionSlice';

const MAX_ENTRY_COUNT = 150;

export const offlineCacheSlice = createSlice({
  name: 'offlineCache',
  initialState: {},
  reducers: {
    saveResponse: (state, { payload: { key, data, savedAt } }) => {
      state[key] = { data, savedAt };
      const keysByRecency = Object.keys(state).sort(
        (first, second) => state[second].savedAt - state[first].savedAt,
      );
      keysByRecency.slice(MAX_ENTRY_COUNT).forEach(oldKey => {
        delete state[oldKey];
      });
    },
  },
  extraReducers: builder => builder.addMatcher(isSessionEnd, () => ({})),
  selectors: { selectSavedResponse: (state, key) => state[key] },
});

export const { saveResponse } = offlineCacheSlice.actions;
export const { selectSavedResponse } = offlineCacheSlice.selectors;
