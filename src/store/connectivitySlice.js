import { createSlice } from '@reduxjs/toolkit';

export const connectivitySlice = createSlice({
  name: 'connectivity',
  initialState: { isNetworkConnected: true, isApiReachable: true },
  reducers: {
    setNetworkConnected: (state, { payload }) => {
      state.isNetworkConnected = payload;
    },
    setApiReachable: (state, { payload }) => {
      state.isApiReachable = payload;
    },
  },
  selectors: {
    selectIsOffline: state =>
      !state.isNetworkConnected || !state.isApiReachable,
  },
});

export const { setApiReachable, setNetworkConnected } =
  connectivitySlice.actions;
export const { selectIsOffline } = connectivitySlice.selectors;
