import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useMarkConversationReadMutation } from '../../api';
import {
  useIsSocketConnected,
  useSocket,
} from '../../services/socket/socketHooks';
import { useAccount } from '../account/useAccount';
import { removeOutboxMessage, selectOutbox } from './chatSlice';
import { deliverMessage, sendNewMessage } from './delivery';
import { buildRows, findFirstUnreadMessage, isMessageSynced } from './timeline';
import { useMessageHistory } from './useMessageHistory';

function useReadMarker(conversationId, sequence, isReading) {
  const [markConversationRead] = useMarkConversationReadMutation();
  useEffect(() => {
    if (isReading && sequence) {
      markConversationRead({ conversationId, chatReadRequest: { sequence } });
    }
  }, [conversationId, isReading, markConversationRead, sequence]);
}

/** Returns the conversation's outbox messages that `timeline` lacks, and removes the others. */
function useUnsyncedMessages(conversationId, timeline) {
  const dispatch = useDispatch();
  const outbox = useSelector(selectOutbox);
  const messages = useMemo(
    () => outbox.filter(message => message.conversationId === conversationId),
    [conversationId, outbox],
  );
  useEffect(() => {
    messages
      .filter(message => isMessageSynced(message, timeline))
      .forEach(({ clientId }) => dispatch(removeOutboxMessage(clientId)));
  }, [dispatch, messages, timeline]);
  return messages.filter(message => !isMessageSynced(message, timeline));
}

/** `rows` are newest first. A message with a `status` comes from the outbox. */
export function useChat(conversationId) {
  const dispatch = useDispatch();
  const account = useAccount();
  const socket = useSocket();
  const isConnected = useIsSocketConnected();
  const isFocused = useIsFocused();
  const { query, timeline } = useMessageHistory(conversationId, isFocused);
  const outboxMessages = useUnsyncedMessages(conversationId, timeline)
    .map(message => ({ ...message, sender: account }))
    .reverse();
  const lastIncomingMessage = timeline.messages.find(
    ({ sender }) => sender.id !== account.id,
  );
  useReadMarker(
    conversationId,
    lastIncomingMessage?.sequence,
    isFocused && isConnected,
  );

  return {
    query,
    isConnected,
    rows: buildRows(
      [...outboxMessages, ...timeline.messages],
      findFirstUnreadMessage(query.currentData, account.id),
    ),
    sendMessage: text => dispatch(sendNewMessage(socket, conversationId, text)),
    retryMessage: message => dispatch(deliverMessage(socket, message)),
    discardMessage: message => dispatch(removeOutboxMessage(message.clientId)),
  };
}
