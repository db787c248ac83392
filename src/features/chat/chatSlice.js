// Text that the server does not have yet. It is persisted, and deleted at sign-out.
import { createSlice } from '@reduxjs/toolkit';
import { REHYDRATE } from 'redux-persist';
import { isSessionEnd } from '../../store/sessionSlice';

const initialState = {
  // By conversation id.
  drafts: {},
  // `{clientId, conversationId, text, createdAt, status, sequence?, error?}`, oldest first.
  outbox: [],
};

/** No acknowledgement can arrive for a message that was being sent when the app stopped. */
const failInterruptedMessage = message =>
  message.status === 'sending' ? { ...message, status: 'failed' } : message;

export const chatSlice = createSlice({
  name: 'chat',
  initialState,
  reducers: {
    saveDraft: (state, { payload: { conversationId, text } }) => {
      if (text) {
        state.drafts[conversationId] = text;
      } else {
        delete state.drafts[conversationId];
      }
    },
    addOutboxMessage: (state, { payload }) => {
      state.outbox.push(payload);
    },
    updateOutboxMessage: (state, { payload }) => {
      const message = state.outbox.find(
        ({ clientId }) => clientId === payload.clientId,
      );
      if (message) {
        Object.assign(message, payload);
      }
    },
    removeOutboxMessage: (state, { payload: clientId }) => {
      state.outbox = state.outbox.filter(
        message => message.clientId !== clientId,
      );
    },
  },
  extraReducers: builder =>
    builder
      .addCase(REHYDRATE, (state, { payload }) =>
        payload?.chat
          ? {
              ...payload.chat,
              outbox: payload.chat.outbox.map(failInterruptedMessage),
            }
          : state,
      )
      .addMatcher(isSessionEnd, () => initialState),
  selectors: {
    selectDraft: (state, conversationId) => state.drafts[conversationId] ?? '',
    selectOutbox: state => state.outbox,
  },
});

export const {
  addOutboxMessage,
  removeOutboxMessage,
  saveDraft,
  updateOutboxMessage,
} = chatSlice.actions;
export const { selectDraft, selectOutbox } = chatSlice.selectors;
