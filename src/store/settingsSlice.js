import { createSlice } from '@reduxjs/toolkit';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: { themePreference: 'system' },
  reducers: {
    setThemePreference: (state, { payload }) => {
      state.themePreference = payload;
    },
  },
  selectors: { selectThemePreference: state => state.themePreference },
});

export const { setThemePreference } = settingsSlice.actions;
export const { selectThemePreference } = settingsSlice.selectors;
