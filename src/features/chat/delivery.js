import { nanoid } from '@reduxjs/toolkit';
import { addOutboxMessage, updateOutboxMessage } from './chatSlice';

export const ACKNOWLEDGEMENT_TIMEOUT_MS = 15000;

/** Resolves to the message's new status. It outlives the screen that sent the message. */
function sendMessageFrame(socket, { conversationId, clientId, text }) {
  return new Promise(resolve => {
    const timer = setTimeout(failDelivery, ACKNOWLEDGEMENT_TIMEOUT_MS);
    const addReplyListener = (type, listener) =>
      socket.addListener(
        type,
        data => data.clientId === clientId && listener(data),
      );
    const cleanups = [
      addReplyListener('chat.accepted', ({ sequence }) =>
        settleDelivery({ status: 'sent', sequence }),
      ),
      addReplyListener('chat.rejected', ({ message }) => failDelivery(message)),
      socket.addListener('disconnected', () => failDelivery()),
    ];

    function settleDelivery(result) {
      clearTimeout(timer);
      cleanups.forEach(removeListener => removeListener());
      resolve(result);
    }

    function failDelivery(error) {
      settleDelivery({ status: 'failed', error });
    }

    if (!socket.sendFrame('chat.send', { conversationId, clientId, text })) {
      failDelivery();
    }
  });
}

/** Safe to repeat: the server stores one message per `clientId`. */
export const deliverMessage = (socket, message) => async dispatch => {
  const { clientId } = message;
  dispatch(
    updateOutboxMessage({ clientId, status: 'sending', error: undefined }),
  );
  const result = await sendMessageFrame(socket, message);
  dispatch(updateOutboxMessage({ clientId, ...result }));
};

export const sendNewMessage = (socket, conversationId, text) => dispatch => {
  const message = {
    clientId: nanoid(),
    conversationId,
    text,
    createdAt: new Date().toISOString(),
    status: 'sending',
  };
  dispatch(addOutboxMessage(message));
  return dispatch(deliverMessage(socket, message));
};
