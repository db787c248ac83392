import { createSlice, nanoid } from '@reduxjs/toolkit';
import { isSessionEnd } from './sessionSlice';

export const toastSlice = createSlice({
  name: 'toast',
  initialState: null,
  reducers: {
    showToast: {
      /** With a `link`, the toast has an action that opens that screen. */
      prepare: (message, link) => ({
        payload: { id: nanoid(), message, link },
      }),
      reducer: (state, { payload }) => payload,
    },
    hideToast: () => null,
  },
  extraReducers: builder => builder.addMatcher(isSessionEnd, () => null),
});

export const { hideToast, showToast } = toastSlice.actions;
export const selectToast = state => state.toast;
