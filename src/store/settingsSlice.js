import { createSlice } from '@reduxjs/toolkit';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: { themePreference: 'system', complexId: null },
  reducers: {
    setThemePreference: (state, { payload }) => {
      state.themePreference = payload;
    },
    setComplexId: (state, { payload }) => {
      state.complexId = payload;
    },
  },
  selectors: {
    selectThemePreference: state => state.themePreference,
    selectComplexId: state => state.complexId,
  },
});

export const { setComplexId, setThemePreference } = settingsSlice.actions;
export const { selectComplexId, selectThemePreference } =
  settingsSlice.selectors;
