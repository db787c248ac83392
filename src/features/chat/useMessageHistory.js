import { useEffect, useMemo, useState } from 'react';
import { useListChatMessagesInfiniteQuery } from '../../api';
import {
  useSocketChannels,
  useSocketEvent,
} from '../../services/socket/socketHooks';
import { mergeMessages } from './timeline';

const PAGE_SIZE = 50;

/**
 * A conversation's stored messages: fetched pages, extended by socket events. While `isOpen`, the
 * server sends this user no notification for it.
 */
export function useMessageHistory(conversationId, isOpen) {
  const query = useListChatMessagesInfiniteQuery({
    conversationId,
    limit: PAGE_SIZE,
  });
  const { currentData: history, isFetching, isError, refetch } = query;
  const [liveMessages, setLiveMessages] = useState({});
  const [latestSequence, setLatestSequence] = useState(0);
  const channel = `chat:${conversationId}`;

  const recordSequence = sequence =>
    setLatestSequence(current => Math.max(current, sequence));

  function addLiveMessage(message) {
    if (message.conversationId === conversationId) {
      setLiveMessages(current => ({ ...current, [message.sequence]: message }));
      recordSequence(message.sequence);
    }
  }

  useSocketEvent('chat.message', addLiveMessage);
  useSocketEvent('chat.accepted', addLiveMessage);
  useSocketEvent('subscribed', data => {
    if (data.channel === channel) {
      recordSequence(data.lastSequence);
    }
  });
  useSocketChannels(isOpen ? [channel] : []);

  const timeline = useMemo(
    () => mergeMessages(history, liveMessages),
    [history, liveMessages],
  );
  const hasGap = Boolean(history) && latestSequence > timeline.syncedSequence;
  const shouldRefetch = hasGap && !isFetching && !isError;

  useEffect(() => {
    if (shouldRefetch) {
      refetch();
    }
  }, [history, refetch, shouldRefetch]);

  return { query, timeline };
}
