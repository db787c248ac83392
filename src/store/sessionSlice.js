import { createSlice } from '@reduxjs/toolkit';

export const sessionSlice = createSlice({
  name: 'session',
  initialState: { token: null, position: null },
  reducers: {
    setToken: (state, { payload: token }) => ({
      token,
      position: null,
    }),
    /** The device's position while it is inside the user's region. It is never persisted. */
    setPosition: (state, { payload }) => {
      state.position = payload;
    },
  },
  selectors: {
    selectToken: state => state.token,
    selectPosition: state => state.position,
  },
});

export const { setPosition, setToken } = sessionSlice.actions;
export const { selectPosition, selectToken } = sessionSlice.selectors;

export const restoreSession = () => async (dispatch, _, services) => {
  // A keychain that cannot be read, as after a restore to a new phone, means signed out.
  const token = await services.tokenStorage.loadToken().catch(() => null);
  dispatch(setToken(token));
};

export const startSession = token => async (dispatch, _, services) => {
  await services.tokenStorage.saveToken(token);
  dispatch(setToken(token));
};

export const endSession = () => async (dispatch, _, services) => {
  dispatch(setToken(null));
  await services.tokenStorage.clearToken();
};

export const isSessionEnd = action =>
  setToken.match(action) && action.payload === null;
